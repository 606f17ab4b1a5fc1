import type { Channel, IsoTime, Message, ServerFrame } from "@business-messaging/contract";
import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { RootState } from ".";
import { channelLost, frameReceived, type Fetched } from "./events";
import { keepIfSame } from "./message-window";
import { countUnread, isAfter, startTally, tallyCount, tallyMessage, type UnreadTally } from "./unread";

export interface ChannelsState {
  loaded: boolean;
  /** Each with its true `unreadCount`. Tickets' threads are not here. */
  byId: Record<string, Channel>;
  tallies: Record<string, UnreadTally>;
  /** How far this device has read where the server has not yet confirmed it. */
  pendingReads: Record<string, { messageId: string; createdAt: IsoTime }>;
}

const initialState: ChannelsState = { loaded: false, byId: {}, tallies: {}, pendingReads: {} };

function recount(state: ChannelsState, channelId: string): void {
  const { byId, tallies, pendingReads } = state;
  const [channel, tally] = [byId[channelId], tallies[channelId]];
  if (!channel || !tally) return;
  settleRead(state, channelId, tally.counted.lastReadAt);
  const readHere = pendingReads[channelId]?.createdAt ?? null;
  channel.unreadCount = countUnread(tally, readHere);
  channel.lastReadAt = readHere ?? tally.counted.lastReadAt;
}

function settleRead({ pendingReads }: ChannelsState, channelId: string, lastReadAt: IsoTime | null): void {
  if (!isAfter(pendingReads[channelId]?.createdAt ?? null, lastReadAt)) delete pendingReads[channelId];
}

function laterOf(held: Message | null, next: Message | null): Message | null {
  if (!held || !next) return held ?? next;
  const isLater = held.id === next.id ? next.version > held.version : next.createdAt > held.createdAt;
  return isLater ? next : held;
}

function noteMessage(channel: Channel, message: Message): void {
  channel.lastMessage = laterOf(channel.lastMessage, message);
  if (!channel.awaitingConfirmation.some(({ id }) => id === message.id)) return;
  channel.awaitingConfirmation = channel.awaitingConfirmation
    .map((held) => (held.id === message.id && message.version > held.version ? message : held))
    .filter(({ deletedAt }) => !deletedAt);
}

function mergeChannel(state: ChannelsState, channel: Channel): void {
  const held = state.byId[channel.id];
  const heldById = new Map(held?.awaitingConfirmation.map((message) => [message.id, message]));
  state.byId[channel.id] = {
    ...channel,
    lastMessage: laterOf(channel.lastMessage, held?.lastMessage ?? null),
    awaitingConfirmation: channel.awaitingConfirmation.map(
      (message) => laterOf(message, heldById.get(message.id) ?? null) ?? message,
    ),
  };
  tallyCount((state.tallies[channel.id] ??= startTally(channel)), channel);
  recount(state, channel.id);
}

function applyFrame(state: ChannelsState, frame: ServerFrame, readerId: string): void {
  if (frame.type === "channel.updated") mergeChannel(state, frame.channel);
  if (frame.type === "cursor.updated") {
    const tally = state.tallies[frame.channelId];
    if (tally) tallyCount(tally, frame);
    settleRead(state, frame.channelId, frame.lastReadAt);
    recount(state, frame.channelId);
  }
  if (frame.type === "message.new" || frame.type === "message.updated") {
    const { message } = frame;
    const [channel, tally] = [state.byId[message.channelId], state.tallies[message.channelId]];
    if (!channel || !tally) return;
    noteMessage(channel, message);
    if (message.senderId !== readerId && (frame.type === "message.new" || message.deletedAt))
      tallyMessage(tally, message);
    recount(state, channel.id);
  }
}

export const channelsSlice = createSlice({
  name: "channels",
  initialState,
  reducers: {
    channelsFetched(state, { payload: { answer, raced, readerId } }: PayloadAction<Fetched<Channel[]>>) {
      state.loaded = true;
      for (const channel of answer) {
        state.byId[channel.id] = keepIfSame(state.byId[channel.id], { ...channel });
        state.tallies[channel.id] = startTally(channel);
        recount(state, channel.id);
      }
      for (const frame of raced) applyFrame(state, frame, readerId);
    },
    /** The reader has this message on screen. */
    markRead(state, { payload }: PayloadAction<Pick<Message, "id" | "channelId" | "createdAt">>) {
      const { id, channelId, createdAt } = payload;
      const readSoFar = state.pendingReads[channelId]?.createdAt ?? state.byId[channelId]?.lastReadAt ?? null;
      if (!isAfter(createdAt, readSoFar)) return;
      state.pendingReads[channelId] = { messageId: id, createdAt };
      recount(state, channelId);
    },
    confirmationGiven(state, { payload }: PayloadAction<Pick<Message, "id" | "channelId">>) {
      const channel = state.byId[payload.channelId];
      if (channel)
        channel.awaitingConfirmation = channel.awaitingConfirmation.filter(({ id }) => id !== payload.id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(frameReceived, (state, { payload, meta }) => applyFrame(state, payload, meta.readerId))
      .addCase(channelLost, (state, { payload: channelId }) => {
        for (const part of [state.byId, state.tallies, state.pendingReads]) delete part[channelId];
      }),
});

export const { channelsFetched, markRead, confirmationGiven } = channelsSlice.actions;

const selectById = (state: RootState): ChannelsState["byId"] => state.channels.byId;

export const selectChannelsLoaded = (state: RootState): boolean => state.channels.loaded;
export const selectChannel = (state: RootState, id: string): Channel | undefined => state.channels.byId[id];

/** Latest activity first; those with no message yet come last, by name. */
export const selectChannels = createSelector([selectById], (byId): Channel[] =>
  Object.values(byId).sort((a, b) => {
    const [first, second] = [a.lastMessage?.createdAt ?? "", b.lastMessage?.createdAt ?? ""];
    return first === second ? a.localName.localeCompare(b.localName) : first > second ? -1 : 1;
  }),
);

export const selectTotalUnread = createSelector([selectById], (byId): number =>
  Object.values(byId).reduce((total, channel) => total + channel.unreadCount, 0),
);
