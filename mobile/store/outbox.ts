import { chatLimits, type Message, type SendRequest } from "@business-messaging/contract";
import { createSelector, createSlice, nanoid, type PayloadAction } from "@reduxjs/toolkit";
import type { Failure } from "@/services/api";
import type { AppThunk, RootState } from ".";
import type { Draft } from "./drafts";
import { changesFetched, frameReceived, pageFetched } from "./events";

export interface OutboxEntry extends SendRequest {
  /** Strictly rises, so that it gives the order after a restart. */
  queuedAt: number;
  /** `sent` lasts from the acknowledgement until the message itself arrives. */
  status: "queued" | "sent" | "failed";
  /** Why it was refused or, on a queued one, why the last attempt failed. */
  failure?: Failure;
}

export interface OutboxState {
  /** In the order of sending. */
  entries: OutboxEntry[];
  /** The device's storage refused an entry, so closing the app would lose it. */
  unsaved: boolean;
}

const initialState: OutboxState = { entries: [], unsaved: false };

const nextPlace = ({ entries }: OutboxState, time: number): number =>
  Math.max(time, (entries.at(-1)?.queuedAt ?? 0) + 1);

function remove(state: OutboxState, clientId: string): OutboxEntry | undefined {
  const index = state.entries.findIndex((entry) => entry.clientId === clientId);
  return index < 0 ? undefined : state.entries.splice(index, 1)[0];
}

function removeDelivered(state: OutboxState, messages: Message[], readerId: string): void {
  for (const { senderId, clientId } of messages) if (senderId === readerId) remove(state, clientId);
}

/** Refused here, because a frame far too large would close the socket instead of getting an answer. */
function enqueue(state: OutboxState, entry: OutboxEntry): void {
  const max = chatLimits.messageLength;
  const isTooLong = entry.body.length > 2 * max;
  state.entries.push({
    ...entry,
    queuedAt: nextPlace(state, entry.queuedAt),
    status: isTooLong ? "failed" : "queued",
    failure: isTooLong ? { code: "message_too_long", status: 400, max } : undefined,
  });
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    /** Also clears the draft and closes any excerpt, in one action so that every selector runs once. */
    messageQueued: (state, { payload }: PayloadAction<OutboxEntry>) => enqueue(state, payload),
    /** From an earlier run of the app, or from another tab. */
    entriesFound(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.entries = [...state.entries, ...payload].sort((a, b) => a.queuedAt - b.queuedAt);
    },
    entryChanged(state, { payload }: PayloadAction<Pick<OutboxEntry, "clientId" | "status" | "failure">>) {
      const entry = state.entries.find(({ clientId }) => clientId === payload.clientId);
      if (entry) Object.assign(entry, { status: payload.status, failure: payload.failure });
    },
    retryMessage(state, { payload: clientId }: PayloadAction<string>) {
      const entry = state.entries.find((each) => each.clientId === clientId);
      if (entry?.status !== "failed") return;
      remove(state, clientId);
      enqueue(state, entry);
    },
    discardMessage(state, { payload: clientId }: PayloadAction<string>) {
      remove(state, clientId);
    },
    savingFailed(state, { payload }: PayloadAction<boolean>) {
      state.unsaved = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(frameReceived, (state, { payload: frame, meta }) => {
        if (frame.type === "message.new") removeDelivered(state, [frame.message], meta.readerId);
      })
      .addCase(pageFetched, (state, { payload }) =>
        removeDelivered(state, payload.answer.items, payload.readerId),
      )
      .addCase(changesFetched, (state, { payload }) => {
        for (const changes of payload.answer)
          if (changes.outcome !== "gone") removeDelivered(state, changes.messages, payload.readerId);
      }),
});

export const { messageQueued, entriesFound, entryChanged, retryMessage, discardMessage, savingFailed } =
  outboxSlice.actions;

export function sendMessage(message: Draft & { channelId: string }): AppThunk {
  return (dispatch, getState) => {
    const { channelId } = message;
    const { messages, channels } = getState();
    const conversation = messages.conversations[channelId];
    const newestSeen = conversation
      ? conversation.byId[conversation.ids.at(-1) ?? ""]
      : channels.byId[channelId]?.lastMessage;
    dispatch(
      messageQueued({
        ...message,
        clientId: nanoid(),
        // Always sent: even a send that seems immediate can sit in a dead connection while others write.
        seenThrough: newestSeen?.createdAt ?? null,
        queuedAt: Date.now(),
        status: "queued",
      }),
    );
  };
}

const selectEntries = (state: RootState): OutboxEntry[] => state.outbox.entries;

const noEntries: OutboxEntry[] = [];
/** One empty list for all, so that a message draws nothing again where it does not belong. */
const orNone = (entries: OutboxEntry[]): OutboxEntry[] => (entries.length > 0 ? entries : noEntries);

export const selectOutbox = createSelector(
  [selectEntries, (_state: RootState, channelId: string) => channelId],
  (entries, channelId): OutboxEntry[] => orNone(entries.filter((entry) => entry.channelId === channelId)),
);

export const selectUnsentCount = (state: RootState): number =>
  selectEntries(state).filter(({ status }) => status !== "sent").length;

/** Refused messages whose conversation is no longer there to show them. */
export const selectStrandedEntries = createSelector([selectEntries], (entries): OutboxEntry[] =>
  orNone(entries.filter(({ failure }) => failure?.code === "channel_not_found")),
);
