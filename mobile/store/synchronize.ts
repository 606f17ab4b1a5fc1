import type { ServerFrame } from "@business-messaging/contract";
import { ApiError } from "@/services/api";
import { fetchMe } from "@/services/auth";
import { fetchAllChannels, fetchCatchUp } from "@/services/chat";
import { fetchDirectory } from "@/services/directory";
import { fetchNotificationSummary } from "@/services/notifications";
import type { AppThunk } from ".";
import { channelsFetched, selectChannels } from "./channels";
import { directoryLoaded } from "./directory";
import { changesFetched, channelLost } from "./events";
import { fetchInStep, fetchMessagesInStep, inSession, selectReaderLanguage } from "./fetch-in-step";
import { loadLatest } from "./history";
import { keepIfSame } from "./message-window";
import { heldLimits, selectHistory } from "./messages";
import { summaryFetched } from "./notifications";
import { userUpdated } from "./session";

type Step = AppThunk<Promise<void>>;

/** Enough of the busiest chats is fetched ahead for them to open at once, and with no server. */
const prefetched = { channels: 8, messages: 20 };

/** The member's own record and the organization's structure. */
export const loadAccount: Step = async (dispatch, getState) => {
  const [user, directory] = await inSession(() =>
    Promise.all([fetchMe(), fetchDirectory(getState().directory)]),
  );
  dispatch(userUpdated(keepIfSame(getState().session.user ?? undefined, user)));
  dispatch(directoryLoaded(directory));
};

function activeChannelId(frame: ServerFrame): string[] {
  if (frame.type === "message.new") return [frame.message.channelId];
  return frame.type === "channel.updated" ? [frame.channel.id] : [];
}

const loadChannels: Step = async (dispatch, getState) => {
  const fetched = await dispatch(fetchInStep(fetchAllChannels));
  // A channel that was opened, or moved up the list, while its pages were read is missing from them but not lost.
  const kept = new Set([...fetched.answer.map(({ id }) => id), ...fetched.raced.flatMap(activeChannelId)]);
  for (const id of Object.keys(getState().channels.byId)) if (!kept.has(id)) dispatch(channelLost(id));
  dispatch(channelsFetched(fetched));
};

const loadChanges: Step = async (dispatch, getState) => {
  const heldVersions = (): { channelId: string; version: number }[] =>
    Object.entries(getState().messages.conversations).map(([channelId, { version }]) => ({
      channelId,
      version,
    }));
  if (heldVersions().length === 0) return;
  const { answer, ...fetched } = await dispatch(fetchMessagesInStep(() => fetchCatchUp(heldVersions())));
  dispatch(changesFetched({ ...fetched, answer: answer.channels }));
  for (const { outcome, channelId } of answer.channels)
    if (outcome === "gone") dispatch(channelLost(channelId));
};

/** Conversations on screen that could not be loaded, then those held in a language that the reader has left. */
const reloadOutdated: Step = async (dispatch, getState) => {
  const { views, conversations } = getState().messages;
  const onScreen = Object.keys(views).filter((channelId) => views[channelId]?.screens);
  for (const channelId of new Set([...onScreen, ...Object.keys(conversations)])) {
    if (getState().messages.conversations[channelId]?.language === selectReaderLanguage(getState())) continue;
    await inSession(() => dispatch(loadLatest(channelId)));
    const { failure } = selectHistory(getState(), channelId);
    if (failure) throw new ApiError(failure);
  }
};

const loadNotifications: Step = async (dispatch) => {
  dispatch(summaryFetched(await dispatch(fetchInStep(fetchNotificationSummary))));
};

/** Brings everything held level with the server. It rejects if any part could not be. */
export const synchronize: Step = async (dispatch) => {
  // The reader's language comes first, since the rest is read in it.
  await dispatch(loadAccount);
  await Promise.all([loadChannels, loadChanges, loadNotifications].map((step) => dispatch(step)));
  await dispatch(reloadOutdated);
};

export const prefetchConversations: Step = async (dispatch, getState) => {
  for (const { id } of selectChannels(getState()).slice(0, prefetched.channels)) {
    if (Object.keys(getState().messages.conversations).length >= heldLimits.conversations) return;
    const { loaded, loading } = selectHistory(getState(), id);
    if (!loaded && !loading) await inSession(() => dispatch(loadLatest(id, prefetched.messages)));
  }
};
