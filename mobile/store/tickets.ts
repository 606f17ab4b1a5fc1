import { createSlice } from "@reduxjs/toolkit";
import type { StartListening } from ".";

export type TicketsState = Record<never, never>;

export const ticketsSlice = createSlice({ name: "tickets", initialState: {} as TicketsState, reducers: {} });

/** What is kept on the device. */
export const storedTickets = (state: TicketsState): TicketsState => state;

export function listenForTickets(_listen: StartListening): void {}
