import type { MessageRow } from "../db/tables/chat";
import type { Roster } from "../roster/roster";
import type { Conversation } from "./conversations";
import type { Access } from "./visibility";

export interface MessageChange {
  id: string;
  channelId: string;
  /** Where only translations changed: whose readers need to hear. */
  languages?: string[];
  /** Its sender's cursor now stands on it, so nothing needs counting. */
  caughtUp?: true;
}

export interface MessagesEvent {
  change: "posted" | "changed";
  orgId: string;
  messages: MessageChange[];
}

/** What delivering an event's messages needs, by id. */
export interface EventContents {
  roster: Roster;
  rows: ReadonlyMap<string, MessageRow>;
  conversations: ReadonlyMap<string, Conversation>;
}

/** Events carry only ids between nodes. The node that stored the messages still has the rest, and need not read it back. */
export const contentsAtHand = new WeakMap<MessagesEvent, EventContents>();

export type SummariesChanged =
  | { change: "cursors"; readers: Access[] }
  /** Without `userIds`, for all its members. */
  | { change: "unread" | "channel"; orgId: string; channelId: string; userIds?: string[] };

// Events of one type are handled in order, which is why several changes share each type.
declare module "../db/bus" {
  interface BusEvents {
    "chat.messages": MessagesEvent;
    "chat.summaries": SummariesChanged;
    "chat.reach": { messages: { messageId: string; senderId: string }[] };
  }
}
