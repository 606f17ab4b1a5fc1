import type { Message, MessagePage } from "@business-messaging/contract";

/** A stretch of one conversation with no holes in it. */
export interface MessageWindow {
  /** Oldest first. */
  ids: string[];
  byId: Record<string, Message>;
  hasOlder: boolean;
  /** Null with `hasOlder` once the window was trimmed: its oldest message then leads on. */
  olderCursor: string | null;
  /** Null when the window reaches the newest message, and so grows with each new one. */
  newerCursor: string | null;
}

/** A translation into someone else's language raises a message's version and changes nothing for this reader. */
const contentOf = (value: unknown): string =>
  JSON.stringify(value, (key, part: unknown) => (key === "version" ? undefined : part));

/** Keeps an object's identity, and so its row's rendering, when a fetch brings nothing new. */
export function keepIfSame<Value>(held: Value | undefined, fetched: Value): Value {
  return held !== undefined && contentOf(held) === contentOf(fetched) ? held : fetched;
}

function timeAt({ ids, byId }: MessageWindow, index: number): string {
  return byId[ids.at(index) ?? ""]?.createdAt ?? "";
}

function covers(window: MessageWindow, { createdAt }: Message): boolean {
  const isTooOld = window.hasOlder && createdAt < timeAt(window, 0);
  const isTooNew = window.newerCursor !== null && createdAt > timeAt(window, -1);
  return !isTooOld && !isTooNew;
}

/** Takes in a new or changed message, unless it lies outside the window or a later version is held. */
export function putMessage(window: MessageWindow, message: Message, source: "frame" | "fetch"): void {
  const held = window.byId[message.id];
  if (held) {
    // At one version a fetch wins, since it is sure to be in the reader's present language.
    if (source === "fetch" && message.version >= held.version)
      window.byId[message.id] = keepIfSame(held, message);
    else if (message.version > held.version) window.byId[message.id] = message;
  } else if (covers(window, message)) {
    let index = window.ids.length;
    while (index > 0 && timeAt(window, index - 1) > message.createdAt) index -= 1;
    window.ids.splice(index, 0, message.id);
    window.byId[message.id] = message;
  }
}

export function windowOf({ items, nextCursor, newerCursor }: MessagePage): MessageWindow {
  return {
    ids: items.map(({ id }) => id).reverse(),
    byId: Object.fromEntries(items.map((message) => [message.id, message])),
    hasOlder: nextCursor !== null,
    olderCursor: nextCursor,
    newerCursor,
  };
}

/** Adds a page that continues from one end. It may overlap the window. */
export function extendWindow(window: MessageWindow, page: MessagePage, end: "older" | "newer"): void {
  const edge = timeAt(window, end === "older" ? 0 : -1);
  const beyond = page.items.filter(({ createdAt }) =>
    end === "older" ? createdAt < edge : createdAt > edge,
  );
  const ids = beyond.map(({ id }) => id).reverse();
  for (const message of beyond) window.byId[message.id] = message;
  if (end === "older") {
    window.ids = [...ids, ...window.ids];
    window.hasOlder = page.nextCursor !== null;
    window.olderCursor = page.nextCursor;
  } else {
    window.ids = [...window.ids, ...ids];
    window.newerCursor = page.newerCursor;
  }
}

/** The window with only its newest messages. */
export function newestOf<Window extends MessageWindow>(window: Window, count: number): Window {
  if (window.ids.length <= count) return window;
  const ids = window.ids.slice(-count);
  const byId = Object.fromEntries(ids.map((id) => [id, window.byId[id]]));
  return { ...window, ids, byId, hasOlder: true, olderCursor: null };
}
