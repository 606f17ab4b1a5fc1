import { mayAnnounce, previewOf, type AppNotification, type Message } from "@business-messaging/contract";
import { addListener, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import type { Stop, Timings } from "@/core/connection/platform";
import { Timer } from "@/core/connection/timer";
import type { AppStore, RootState } from "@/store";
import { announcementsQueued, bannerRaised, recordedIn, type Announcement } from "@/store/banner";
import { frameReceived } from "@/store/events";
import { selectIsOnScreen } from "@/store/messages";
import { announced, markNotificationsSeen, summaryFetched } from "@/store/notifications";

/** Other messages come with a notification of their own, which has its own switch in the settings. */
function isOrdinary({ channels, session }: RootState, message: Message): boolean {
  const [myId, channel] = [session.user?.id, channels.byId[message.channelId]];
  return (
    channel !== undefined &&
    channel.kind !== "dm" &&
    message.kind !== "system" &&
    message.senderId !== myId &&
    (!message.targetRoleIds || message.inheritsAudience === true) &&
    !message.mentions?.some(({ userId }) => userId === myId) &&
    message.celebration?.recipientId !== myId
  );
}

function fromMessage(message: Message): Announcement {
  const { id, createdAt, channelId, senderName: actorName } = message;
  const preview = previewOf(message);
  return { id, kind: "message.channel", createdAt, channelId, messageId: id, actorName, values: {}, preview };
}

/** The message's translation, edit or deletion may have arrived before its notification did. */
function withHeldText({ messages, channels }: RootState, notification: AppNotification): Announcement[] {
  const { channelId = "", messageId = "" } = notification;
  const held = messages.conversations[channelId]?.byId[messageId] ?? channels.byId[channelId]?.lastMessage;
  if (held?.id !== messageId) return [notification];
  return held.deletedAt ? [] : [{ ...notification, preview: previewOf(held) }];
}

function candidatesOf(state: RootState, action: UnknownAction): Announcement[] {
  if (summaryFetched.match(action)) return recordedIn(action.payload.answer, action.payload.raced);
  const frame = frameReceived.match(action) ? action.payload : null;
  if (frame?.type === "notification.new")
    return frame.notifications.flatMap((each) => withHeldText(state, each));
  return frame?.type === "message.new" && isOrdinary(state, frame.message)
    ? [fromMessage(frame.message)]
    : [];
}

/** Decides what raises the banner and when, and marks as seen the notifications of the conversation on screen. */
export function startAnnouncer({ dispatch, getState, subscribe }: AppStore, timings: Timings): Stop {
  const [gather, patience, seeing] = [new Timer(), new Timer(), new Timer()];
  const seenOnScreen = new Set<string>();

  function hear(action: UnknownAction): void {
    const state = getState();
    const { settings, announcedIds, clearedIds } = state.notifications;
    // With no settings yet nothing may sound; the summary that brings them also brings what is unread.
    if (!settings) return;
    const candidates = new Map(candidatesOf(state, action).map((each) => [each.id, each]));
    for (const id of [...announcedIds, ...clearedIds]) candidates.delete(id);
    const fresh = [...candidates.values()];
    const recordedIds = fresh.filter(({ kind }) => kind !== "message.channel").map(({ id }) => id);
    if (recordedIds.length > 0) dispatch(announced(recordedIds));

    const timeZone = state.directory?.organization.timeZone ?? "UTC";
    const wanted = fresh.filter(
      (each) =>
        !selectIsOnScreen(state, each.channelId ?? "") && mayAnnounce(settings, each, Date.now(), timeZone),
    );
    if (wanted.length === 0) return;
    if (state.banner.waiting.length === 0) {
      gather.set(timings.gatherMs, raiseWhenReady);
      patience.set(timings.translationMs, raiseWhenReady);
    }
    dispatch(
      announcementsQueued({
        announcements: wanted,
        raced: summaryFetched.match(action) ? action.payload.raced : [],
      }),
    );
  }

  function raiseWhenReady(): void {
    const { waiting } = getState().banner;
    const isTranslating =
      patience.isSet && waiting.some(({ preview }) => preview?.translationState === "pending");
    if (waiting.length > 0 && !gather.isSet && !isTranslating) dispatch(bannerRaised());
  }

  /** Reading the messages clears most by itself, so this waits a moment. It is needed for reminders, which are no message. */
  function noteSeenOnScreen(): void {
    const state = getState();
    if (state.connection.status !== "online") return seenOnScreen.clear();
    for (const { id, channelId = "" } of state.notifications.unread) {
      if (seenOnScreen.has(id) || !selectIsOnScreen(state, channelId)) continue;
      seenOnScreen.add(id);
      if (!seeing.isSet) seeing.set(timings.readCursorMs, reportSeen);
    }
  }

  function reportSeen(): void {
    const ids = getState()
      .notifications.unread.map(({ id }) => id)
      .filter((id) => seenOnScreen.has(id));
    seenOnScreen.clear();
    // After a failure they stay unread, and are reported again while the conversation is open.
    if (ids.length > 0) dispatch(markNotificationsSeen(ids)).catch(() => undefined);
  }

  const stops = [
    dispatch(addListener({ matcher: isAnyOf(frameReceived, summaryFetched), effect: hear })),
    subscribe(raiseWhenReady),
    subscribe(noteSeenOnScreen),
  ];
  return () => {
    for (const stop of stops) stop();
    for (const timer of [gather, patience, seeing]) timer.clear();
  };
}
