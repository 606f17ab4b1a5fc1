import type { MessageRow } from "../db/tables/chat";
import type { Conversation } from "./conversations";
import type { Access } from "./visibility";

export interface MessagesPosted {
  change: "posted";
  orgId: string;
  rosterVersion: number;
  conversations: Conversation[];
  rows: MessageRow[];
  /** Cursors that now stand on their user's new message, so that nothing needs counting. */
  caughtUp: { userId: string; channelId: string; lastReadAt: number }[];
}

export interface MessagesChanged {
  change: "changed";
  orgId: string;
  /** Where only translations changed, `languages` says whose readers need to hear. */
  messages: { id: string; channelId: string; languages?: string[] }[];
}

export type SummariesChanged =
  | { change: "cursors"; readers: Access[] }
  /** Without `userIds`, for all its members. */
  | { change: "unread" | "channel"; orgId: string; channelId: string; userIds?: string[] };

// Events of one type are handled in order, which is why several changes share each type.
declare module "../db/bus" {
  interface BusEvents {
    "chat.messages": MessagesPosted | MessagesChanged;
    "chat.summaries": SummariesChanged;
    "chat.reach": { messages: { messageId: string; senderId: string }[] };
  }
}
