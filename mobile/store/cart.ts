import { createSlice } from "@reduxjs/toolkit";
import type { StartListening } from ".";

export type CartState = Record<never, never>;

export const cartSlice = createSlice({ name: "cart", initialState: {} as CartState, reducers: {} });

/** What is kept on the device. */
export const storedCart = (state: CartState): CartState => state;

export function listenForCart(_listen: StartListening): void {}
