import {
  previewOf,
  type AnnouncementKind,
  type AppNotification,
  type NotificationSummary,
  type ServerFrame,
} from "@business-messaging/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { RootState } from ".";
import { socketReady } from "./connection";
import { channelLost, frameReceived } from "./events";
import { conversationOpened } from "./messages";
import { summaryFetched } from "./notifications";

/** A notification, or an ordinary channel message, that the member is to be told of. */
export interface Announcement extends Omit<AppNotification, "kind" | "readAt"> {
  kind: AnnouncementKind;
}

export interface BannerState {
  /** Held briefly, for their translations and for others to share the banner with. */
  waiting: Announcement[];
  /** All in one banner, oldest first. */
  shown: Announcement[];
}

const initialState: BannerState = { waiting: [], shown: [] };
const mostHeld = 500;

function withdraw(state: BannerState, isMoot: (announcement: Announcement) => boolean): void {
  for (const list of ["waiting", "shown"] as const)
    if (state[list].some(isMoot)) state[list] = state[list].filter((each) => !isMoot(each));
}

const allOf = ({ waiting, shown }: BannerState): Announcement[] => [...waiting, ...shown];

function applyFrame(state: BannerState, frame: ServerFrame): void {
  if (frame.type === "notification.cleared") withdraw(state, ({ id }) => frame.ids.includes(id));
  if (frame.type !== "message.updated") return;
  const { message } = frame;
  if (message.deletedAt) withdraw(state, ({ messageId }) => messageId === message.id);
  for (const each of allOf(state)) if (each.messageId === message.id) each.preview = previewOf(message);
}

/** A summary's notifications and those that came while it was fetched, oldest first. */
export function recordedIn({ unread }: NotificationSummary, raced: ServerFrame[]): AppNotification[] {
  const later = raced.flatMap((frame) => (frame.type === "notification.new" ? frame.notifications : []));
  return [...[...unread].reverse(), ...later];
}

export const bannerSlice = createSlice({
  name: "banner",
  initialState,
  reducers: {
    announcementsQueued(
      state,
      { payload }: PayloadAction<{ announcements: Announcement[]; raced: ServerFrame[] }>,
    ) {
      state.waiting = [...state.waiting, ...payload.announcements].slice(-mostHeld);
      for (const frame of payload.raced) applyFrame(state, frame);
    },
    bannerRaised: ({ waiting, shown }) => ({ waiting: [], shown: [...shown, ...waiting].slice(-mostHeld) }),
    bannerDismissed(state) {
      state.shown = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(frameReceived, (state, { payload }) => applyFrame(state, payload))
      // What was edited, deleted or seen while there was no socket must not stay on show.
      .addCase(socketReady, (state) => {
        for (const each of allOf(state)) if (each.kind === "message.channel") delete each.preview;
      })
      .addCase(summaryFetched, (state, { payload: { answer, raced } }) => {
        const unread = new Map(recordedIn(answer, raced).map((each) => [each.id, each]));
        withdraw(state, ({ id, kind }) => kind !== "message.channel" && !unread.has(id));
        for (const each of allOf(state)) each.preview = (unread.get(each.id) ?? each).preview;
        for (const frame of raced) applyFrame(state, frame);
      })
      .addCase(channelLost, (state, { payload }) => withdraw(state, ({ channelId }) => channelId === payload))
      .addCase(conversationOpened, (state, { payload }) =>
        withdraw(state, ({ channelId }) => channelId === payload),
      ),
});

export const { announcementsQueued, bannerRaised, bannerDismissed } = bannerSlice.actions;

export const selectBanner = (state: RootState): Announcement[] => state.banner.shown;
