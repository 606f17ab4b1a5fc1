import type { MessageKind } from "@business-messaging/contract";
import type { Flag, Json } from "../columns";

export interface ConversationRow {
  id: string;
  orgId: string;
  /** Who is in a `channel` comes from the roster. */
  kind: "channel" | "dm" | "ticket";
  /** One of a direct message's two people, or a ticket's requester. */
  firstUserId: string | null;
  secondUserId: string | null;
  departmentId: string | null;
  /** The time given to the latest message or change. */
  clock: number;
}

export interface MessageRow {
  id: string;
  channelId: string;
  createdAt: number;
  /** The conversation's clock at the latest change of any kind. */
  changedAt: number | null;
  senderId: string | null;
  clientId: string;
  kind: MessageKind;
  body: string;
  sourceLang: string;
  internal: Flag;
  /** The targeted message whose recipients alone may see this one: itself, or the one it answers. */
  audienceId: string | null;
  replyToId: string | null;
  /** MessageDetails, which most messages have none of. */
  details: Json | null;
  editedAt: number | null;
  deletedAt: number | null;
  remindedAt: number | null;
}

/** One of the audience of a targeted message, its sender included. */
export interface RecipientRow {
  messageId: string;
  userId: string;
  senderId: string;
  channelId: string;
  createdAt: number;
  unread: Flag;
  awaiting: Flag;
  confirmed: Flag;
}

export interface ChatTables {
  conversations: ConversationRow;
  messages: MessageRow;
  recipients: RecipientRow;
  readCursors: {
    userId: string;
    channelId: string;
    lastReadAt: number;
    /** Lets the statement that moves a cursor tell what it passed. */
    previousReadAt: number;
  };
  /** How far the search index has followed each conversation. Derived: without a row, it is indexed from the start. */
  searchProgress: { channelId: string; indexedThrough: number };
}
