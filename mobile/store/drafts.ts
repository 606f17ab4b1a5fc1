import type { SendRequest } from "@business-messaging/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { RootState } from ".";
import { channelLost } from "./events";
import { messageQueued } from "./outbox";

export type Draft = Omit<SendRequest, "clientId" | "channelId" | "seenThrough">;

const emptyDraft: Draft = { body: "" };

export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftChanged(
      state,
      { payload: { channelId, ...changes } }: PayloadAction<{ channelId: string } & Partial<Draft>>,
    ) {
      const draft = { ...emptyDraft, ...state[channelId], ...changes };
      if (draft.body || draft.replyToId || draft.targetRoleIds?.length) state[channelId] = draft;
      else delete state[channelId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(messageQueued, (state, { payload }) => {
        delete state[payload.channelId];
      })
      .addCase(channelLost, (state, { payload: channelId }) => {
        // A conversation can have further drafts, such as `<id>:note`.
        for (const draftId of Object.keys(state)) if (draftId.startsWith(channelId)) delete state[draftId];
      }),
});

export const { draftChanged } = draftsSlice.actions;

export const selectDraft = (state: RootState, channelId: string): Draft =>
  state.drafts[channelId] ?? emptyDraft;
