import { fieldLimits, type IsoTime } from "@business-messaging/contract";
import { failureOf } from "@/services/api";
import { fetchMessages } from "@/services/chat";
import type { AppThunk } from ".";
import { channelLost, pageFetched, type PagePlace } from "./events";
import { fetchMessagesInStep, selectReaderLanguage } from "./fetch-in-step";
import {
  conversationClosed,
  conversationOpened,
  excerptClosed,
  pageFailed,
  pageRequested,
  selectHistory,
  selectMessage,
  selectWindow,
} from "./messages";

type PageParams = Parameters<typeof fetchMessages>[1];

function loadPage(
  channelId: string,
  place: PagePlace,
  params?: PageParams,
  edgeId?: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(pageRequested({ channelId, place }));
    try {
      const fetched = await dispatch(fetchMessagesInStep(() => fetchMessages(channelId, params)));
      dispatch(pageFetched({ ...fetched, channelId, place, edgeId }));
    } catch (error) {
      const failure = failureOf(error);
      const isLost = place === "latest" && failure.status === 404 && failure.code !== "unreachable";
      dispatch(isLost ? channelLost(channelId) : pageFailed({ channelId, failure }));
    }
  };
}

/** Reads the newest page afresh, in place of what is held. */
export function loadLatest(channelId: string, limit?: number): AppThunk<Promise<void>> {
  return loadPage(channelId, "latest", { limit });
}

export function loadOlder(channelId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const window = selectWindow(getState(), channelId);
    if (!window?.hasOlder || selectHistory(getState(), channelId).loading) return;
    const [oldestId] = window.ids;
    const params = window.olderCursor
      ? { cursor: window.olderCursor }
      : { around: oldestId, limit: 2 * fieldLimits.defaultPageSize };
    await dispatch(loadPage(channelId, "older", params, oldestId));
  };
}

export function loadNewer(channelId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const window = selectWindow(getState(), channelId);
    if (!window?.newerCursor || selectHistory(getState(), channelId).loading) return;
    await dispatch(loadPage(channelId, "newer", { cursor: window.newerCursor }, window.ids.at(-1)));
  };
}

/** Shows an excerpt from around that time or, without one, from the conversation's start. */
export function loadAroundTime(channelId: string, time?: IsoTime): AppThunk<Promise<void>> {
  return loadPage(channelId, "around", { aroundTime: time ? Date.parse(time) : 0 });
}

/** Held, and in the reader's present language. */
function isHeld(channelId: string): AppThunk<boolean> {
  return (_dispatch, getState) =>
    getState().messages.conversations[channelId]?.language === selectReaderLanguage(getState());
}

/** Resolves to true once the message is among those shown. */
export function revealMessage(channelId: string, messageId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const isShown = (): boolean => selectMessage(getState(), channelId, messageId) !== undefined;
    // Catch-up keeps an excerpt true only alongside its conversation.
    if (!dispatch(isHeld(channelId))) await dispatch(loadLatest(channelId));
    if (isShown()) return true;
    const conversation = getState().messages.conversations[channelId];
    if (conversation?.byId[messageId]) dispatch(excerptClosed(channelId));
    else if (conversation) await dispatch(loadPage(channelId, "around", { around: messageId }));
    return isShown();
  };
}

/** For as long as a conversation is on screen. Gives the function that closes it. */
export function openConversation(channelId: string): AppThunk<() => void> {
  return (dispatch) => {
    dispatch(conversationOpened(channelId));
    if (!dispatch(isHeld(channelId))) void dispatch(loadLatest(channelId));
    return () => void dispatch(conversationClosed({ channelId, at: Date.now() }));
  };
}
