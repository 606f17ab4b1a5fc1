import type { AnnouncementKind, AppNotification } from "@business-messaging/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { RootState } from ".";
import { channelLost, frameReceived } from "./events";
import { conversationOpened } from "./messages";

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

export const bannerSlice = createSlice({
  name: "banner",
  initialState,
  reducers: {
    announcementsQueued(state, { payload }: PayloadAction<Announcement[]>) {
      state.waiting = [...state.waiting, ...payload].slice(-mostHeld);
    },
    bannerRaised: ({ waiting, shown }) => ({ waiting: [], shown: [...shown, ...waiting].slice(-mostHeld) }),
    bannerDismissed(state) {
      state.shown = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(frameReceived, (state, { payload: frame }) => {
        if (frame.type === "notification.cleared") withdraw(state, ({ id }) => frame.ids.includes(id));
        if (frame.type !== "message.updated") return;
        const { message } = frame;
        if (message.deletedAt) withdraw(state, ({ messageId }) => messageId === message.id);
        for (const each of [...state.waiting, ...state.shown])
          if (each.messageId === message.id) each.preview = message;
      })
      .addCase(channelLost, (state, { payload }) => withdraw(state, ({ channelId }) => channelId === payload))
      .addCase(conversationOpened, (state, { payload }) =>
        withdraw(state, ({ channelId }) => channelId === payload),
      ),
});

export const { announcementsQueued, bannerRaised, bannerDismissed } = bannerSlice.actions;

export const selectBanner = (state: RootState): Announcement[] => state.banner.shown;
