import type { Message, MessagePage, ServerFrame } from "@business-messaging/contract";
import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Failure } from "@/services/api";
import type { RootState } from ".";
import { changesFetched, channelLost, frameReceived, pageFetched, type PagePlace } from "./events";
import { extendWindow, newestOf, putMessage, windowOf, type MessageWindow } from "./message-window";
import { messageQueued } from "./outbox";

/** The newest messages of a channel or a ticket's thread. */
export interface Conversation extends MessageWindow {
  /** Every change up to this one is held. Only fetches raise it, since frames can overtake each other. */
  version: number;
  /** The base tag that it was read in, or null once it holds more than one. */
  language: string | null;
  openedAt: number;
}

interface View {
  /** How many screens show it. */
  screens: number;
  loading: PagePlace | null;
  failure: Failure | null;
  gone: boolean;
}

export interface MessagesState {
  conversations: Record<string, Conversation>;
  /** History around a quoted or found message, shown in place of the conversation. */
  excerpts: Record<string, MessageWindow>;
  views: Record<string, View>;
}

export const heldLimits = { conversations: 30, messagesOffScreen: 200 } as const;

const initialState: MessagesState = { conversations: {}, excerpts: {}, views: {} };
const idleView: View = { screens: 0, loading: null, failure: null, gone: false };

const viewOf = (state: MessagesState, channelId: string): View =>
  (state.views[channelId] ??= { ...idleView });
const highestVersion = (messages: Message[], from = 0): number =>
  Math.max(from, ...messages.map(({ version }) => version));

function put(state: MessagesState, message: Message, source: "frame" | "fetch"): void {
  for (const window of [state.conversations[message.channelId], state.excerpts[message.channelId]])
    if (window) putMessage(window, message, source);
}

function applyFrames(state: MessagesState, frames: ServerFrame[]): void {
  for (const frame of frames)
    if (frame.type === "message.new" || frame.type === "message.updated") put(state, frame.message, "frame");
}

function startOver(state: MessagesState, channelId: string, page: MessagePage, language: string): void {
  const openedAt = state.conversations[channelId]?.openedAt ?? 0;
  state.conversations[channelId] = {
    ...windowOf(page),
    version: highestVersion(page.items),
    language,
    openedAt,
  };
  delete state.excerpts[channelId];
}

/** A mixed conversation is read afresh, even if its reader has gone back to the first language by then. */
function noteLanguage(conversation: Conversation | undefined, language: string): void {
  if (conversation && conversation.language !== language) conversation.language = null;
}

/** Bounds what is held of conversations that nobody is looking at. */
function trim(state: MessagesState, channelId: string): void {
  const conversation = state.conversations[channelId];
  const isLong = conversation && conversation.ids.length > heldLimits.messagesOffScreen;
  if (isLong && !state.views[channelId]?.screens)
    state.conversations[channelId] = newestOf(conversation, heldLimits.messagesOffScreen / 2);
}

function forgetLeastRecent({ conversations, views }: MessagesState): void {
  const byRecency = Object.entries(conversations).sort(([, a], [, b]) => b.openedAt - a.openedAt);
  for (const [channelId] of byRecency.slice(heldLimits.conversations))
    if (!views[channelId]?.screens) delete conversations[channelId];
}

export const messagesSlice = createSlice({
  name: "messages",
  initialState,
  reducers: {
    conversationOpened(state, { payload: channelId }: PayloadAction<string>) {
      viewOf(state, channelId).screens += 1;
    },
    conversationClosed(
      state,
      { payload: { channelId, at } }: PayloadAction<{ channelId: string; at: number }>,
    ) {
      const [view, conversation] = [state.views[channelId], state.conversations[channelId]];
      if (!view || --view.screens > 0) return;
      view.screens = 0;
      if (conversation) conversation.openedAt = at;
      delete state.excerpts[channelId];
      forgetLeastRecent(state);
    },
    excerptClosed(state, { payload: channelId }: PayloadAction<string>) {
      delete state.excerpts[channelId];
    },
    pageRequested(state, { payload }: PayloadAction<{ channelId: string; place: PagePlace }>) {
      Object.assign(viewOf(state, payload.channelId), { loading: payload.place, failure: null });
    },
    pageFailed(state, { payload }: PayloadAction<{ channelId: string; failure: Failure }>) {
      const view = state.views[payload.channelId];
      if (view) Object.assign(view, { loading: null, failure: payload.failure });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(frameReceived, (state, { payload: frame }) => {
        applyFrames(state, [frame]);
        if (frame.type === "message.new") trim(state, frame.message.channelId);
      })
      .addCase(pageFetched, (state, { payload: { channelId, place, edgeId, answer, raced, language } }) => {
        const view = viewOf(state, channelId);
        Object.assign(view, {
          loading: view.loading === place ? null : view.loading,
          failure: null,
          gone: false,
        });
        noteLanguage(state.conversations[channelId], language);
        if (place === "latest") startOver(state, channelId, answer, language);
        else if (place === "around") state.excerpts[channelId] = windowOf(answer);
        else {
          const window = state.excerpts[channelId] ?? state.conversations[channelId];
          // The window may have been replaced since the page was asked for.
          if (window && window.ids.at(place === "older" ? 0 : -1) === edgeId)
            extendWindow(window, answer, place);
        }
        applyFrames(state, raced);
      })
      .addCase(changesFetched, (state, { payload: { answer, raced, language } }) => {
        for (const changes of answer) {
          const conversation = state.conversations[changes.channelId];
          if (!conversation || changes.outcome === "gone") continue;
          if (changes.outcome === "reset") {
            const page = {
              items: changes.messages,
              nextCursor: changes.nextCursor,
              newerCursor: null,
              language,
            };
            startOver(state, changes.channelId, page, language);
          } else {
            noteLanguage(conversation, language);
            for (const message of changes.messages) put(state, message, "fetch");
            conversation.version = highestVersion(changes.messages, conversation.version);
            trim(state, changes.channelId);
          }
        }
        applyFrames(state, raced);
      })
      .addCase(messageQueued, (state, { payload }) => {
        delete state.excerpts[payload.channelId];
      })
      .addCase(channelLost, (state, { payload: channelId }) => {
        delete state.conversations[channelId];
        delete state.excerpts[channelId];
        const view = state.views[channelId];
        if (view) Object.assign(view, { loading: null, failure: null, gone: true });
      }),
});

export const { conversationOpened, conversationClosed, excerptClosed, pageRequested, pageFailed } =
  messagesSlice.actions;

const noIds: string[] = [];

export function selectWindow({ messages }: RootState, channelId: string): MessageWindow | undefined {
  return messages.excerpts[channelId] ?? messages.conversations[channelId];
}

export const selectMessageIds = (state: RootState, channelId: string): string[] =>
  selectWindow(state, channelId)?.ids ?? noIds;

export const selectMessage = (state: RootState, channelId: string, id: string): Message | undefined =>
  selectWindow(state, channelId)?.byId[id];

export const selectMessages = createSelector(
  [selectWindow],
  (window): Message[] => window?.ids.flatMap((id) => window.byId[id] ?? []) ?? [],
);

export interface History extends Omit<View, "screens"> {
  loaded: boolean;
  hasOlder: boolean;
  hasNewer: boolean;
}

export const selectHistory = createSelector(
  [
    (state: RootState, channelId: string) => state.messages.views[channelId] ?? idleView,
    (state: RootState, channelId: string) => selectWindow(state, channelId) !== undefined,
    (state: RootState, channelId: string) => selectWindow(state, channelId)?.hasOlder ?? false,
    (state: RootState, channelId: string) => Boolean(selectWindow(state, channelId)?.newerCursor),
  ],
  ({ loading, failure, gone }, loaded, hasOlder, hasNewer): History => ({
    loading,
    failure,
    gone,
    loaded,
    hasOlder,
    hasNewer,
  }),
);

export const selectIsOnScreen = (state: RootState, channelId: string): boolean =>
  state.connection.inForeground && Boolean(state.messages.views[channelId]?.screens);
