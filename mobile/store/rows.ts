import type { ReachCounts, UserCard } from "@business-messaging/contract";
import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { RootState } from ".";
import { frameReceived } from "./events";

export type CommandResult = { clientId: string; channelId: string } & (
  { card: UserCard } | { ticket: { id: string; number: number } }
);

/** What belongs to one row of a list. Rows are recycled, so it cannot live in them. Never stored on the device. */
export interface RowsState {
  showingOriginal: Record<string, true>;
  reach: Record<string, ReachCounts>;
  commandResults: CommandResult[];
}

const initialState: RowsState = { showingOriginal: {}, reach: {}, commandResults: [] };
const commandResultsKept = 20;

export const rowsSlice = createSlice({
  name: "rows",
  initialState,
  reducers: {
    originalToggled({ showingOriginal }, { payload: id }: PayloadAction<string>) {
      if (showingOriginal[id]) delete showingOriginal[id];
      else showingOriginal[id] = true;
    },
    commandAnswered(state, { payload }: PayloadAction<CommandResult>) {
      state.commandResults = [...state.commandResults, payload].slice(-commandResultsKept);
    },
    commandResultDismissed(state, { payload: clientId }: PayloadAction<string>) {
      state.commandResults = state.commandResults.filter((result) => result.clientId !== clientId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(frameReceived, (state, { payload: frame }) => {
      if (frame.type !== "reach.updated") return;
      const { messageId, recipientCount, readCount, confirmedCount } = frame;
      state.reach[messageId] = { recipientCount, readCount, confirmedCount };
    }),
});

export const { originalToggled, commandAnswered, commandResultDismissed } = rowsSlice.actions;

export const selectShowsOriginal = (state: RootState, id: string): boolean =>
  id in state.rows.showingOriginal;
export const selectReach = (state: RootState, messageId: string): ReachCounts | undefined =>
  state.rows.reach[messageId];

export const selectCommandResults = createSelector(
  [(state: RootState) => state.rows.commandResults, (_state: RootState, channelId: string) => channelId],
  (results, channelId): CommandResult[] => results.filter((result) => result.channelId === channelId),
);
