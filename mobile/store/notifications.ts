import {
  defaultNotificationSettings,
  notificationLimits,
  type AppNotification,
  type NotificationSettings,
  type NotificationSettingsChange,
  type NotificationSummary,
  type ServerFrame,
} from "@business-messaging/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { patchNotificationSettings, postNotificationsRead, putChannelMuted } from "@/services/notifications";
import type { AppThunk, RootState } from ".";
import { channelLost, frameReceived, type Fetched } from "./events";
import { inSession } from "./fetch-in-step";

/** No text is held, so a deleted message leaves nothing behind here. */
export type UnreadNotification = Pick<AppNotification, "id" | "channelId">;

export interface NotificationsState {
  /** Newest first. */
  unread: UnreadNotification[];
  /** Lately seen. A notification's frame can arrive after the one that clears it. */
  clearedIds: string[];
  /** Notifications that this device has announced, or has passed over for good. */
  announcedIds: string[];
  /** Null until first fetched. */
  settings: NotificationSettings | null;
}

const initialState: NotificationsState = { unread: [], clearedIds: [], announcedIds: [], settings: null };

function addUnread(state: NotificationsState, newestFirst: AppNotification[]): void {
  const known = new Set([...state.clearedIds, ...state.unread.map(({ id }) => id)]);
  const fresh = newestFirst
    .filter(({ id }) => !known.has(id))
    .map(({ id, channelId }) => ({ id, channelId }));
  state.unread = [...fresh, ...state.unread].slice(0, notificationLimits.unread);
}

function clear(state: NotificationsState, ids: string[]): void {
  const cleared = new Set(ids);
  state.unread = state.unread.filter(({ id }) => !cleared.has(id));
  state.clearedIds = [...new Set([...state.clearedIds, ...ids])].slice(-notificationLimits.unread);
}

function applyFrame(state: NotificationsState, frame: ServerFrame): void {
  if (frame.type === "notification.new") addUnread(state, [...frame.notifications].reverse());
  if (frame.type === "notification.cleared") clear(state, frame.ids);
  if (frame.type === "notification.settings") state.settings = frame.settings;
}

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    summaryFetched(state, { payload: { answer, raced } }: PayloadAction<Fetched<NotificationSummary>>) {
      state.settings = answer.settings;
      state.unread = [];
      addUnread(state, answer.unread);
      for (const frame of raced) applyFrame(state, frame);
    },
    notificationsSeen: (state, { payload }: PayloadAction<string[]>) => clear(state, payload),
    settingsSaved(state, { payload }: PayloadAction<NotificationSettings>) {
      state.settings = payload;
    },
    announced(state, { payload: ids }: PayloadAction<string[]>) {
      const stillUnread = new Set(state.unread.map(({ id }) => id));
      const all = [...new Set([...state.announcedIds, ...ids])];
      const firstRecent = all.length - notificationLimits.unread;
      state.announcedIds = all.filter((id, index) => index >= firstRecent || stillUnread.has(id));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(frameReceived, (state, { payload }) => applyFrame(state, payload))
      .addCase(channelLost, (state, { payload }) => {
        state.unread = state.unread.filter(({ channelId }) => channelId !== payload);
      }),
});

export const { summaryFetched, notificationsSeen, settingsSaved, announced } = notificationsSlice.actions;

export const selectUnreadNotificationCount = (state: RootState): number => state.notifications.unread.length;
export const selectNotificationSettings = (state: RootState): NotificationSettings =>
  state.notifications.settings ?? defaultNotificationSettings;
export const selectIsChannelMuted = (state: RootState, channelId: string): boolean =>
  selectNotificationSettings(state).mutedChannelIds.includes(channelId);

/** Without `ids`, all of them. */
export function markNotificationsSeen(ids?: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const seen = ids ?? getState().notifications.unread.map(({ id }) => id);
    await inSession(() => postNotificationsRead(ids));
    dispatch(notificationsSeen(seen));
  };
}

export function changeNotificationSettings(change: NotificationSettingsChange): AppThunk<Promise<void>> {
  return async (dispatch) =>
    void dispatch(settingsSaved(await inSession(() => patchNotificationSettings(change))));
}

export function setChannelMuted(channelId: string, muted: boolean): AppThunk<Promise<void>> {
  return async (dispatch) =>
    void dispatch(settingsSaved(await inSession(() => putChannelMuted(channelId, muted))));
}
