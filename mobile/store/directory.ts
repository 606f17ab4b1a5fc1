import type { Directory } from "@business-messaging/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const directorySlice = createSlice({
  name: "directory",
  initialState: null as Directory | null,
  reducers: { directoryLoaded: (_state, { payload }: PayloadAction<Directory>) => payload },
});

export const { directoryLoaded } = directorySlice.actions;
