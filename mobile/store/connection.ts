import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Failure } from "@/services/api";
import type { RootState } from ".";
import { caughtUp } from "./events";

export interface ConnectionState {
  /** `connecting` is only the first attempt, while nothing is known yet. */
  status: "connecting" | "online" | "offline";
  /** Counts sockets that became ready. Frames may be missing between one and the next. */
  epoch: number;
  hasNetwork: boolean;
  inForeground: boolean;
  /** The device's copy is being read, so screens should wait. */
  restoring: boolean;
  /** Why the last catch-up failed, until one succeeds. */
  syncFailure: Failure | null;
}

const initialState: ConnectionState = {
  status: "connecting",
  epoch: 0,
  hasNetwork: true,
  inForeground: true,
  restoring: false,
  syncFailure: null,
};

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    socketReady(state) {
      state.status = "online";
      state.epoch += 1;
    },
    connectionChanged: (state, { payload }: PayloadAction<Partial<ConnectionState>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(caughtUp, (state) => {
      state.syncFailure = null;
    }),
});

export const { socketReady, connectionChanged } = connectionSlice.actions;

/** Asks for a catch-up now, reconnecting first if need be. */
export const syncRequested = createAction("connection/syncRequested");

export const selectIsOnline = (state: RootState): boolean => state.connection.status !== "offline";
export const selectIsRestoring = (state: RootState): boolean => state.connection.restoring;
export const selectSyncFailure = (state: RootState): Failure | null => state.connection.syncFailure;
