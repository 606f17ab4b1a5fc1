import type { UserCard } from "./auth";
import type { IsoTime, Named, Page, Translatable } from "./common";
import type { Person } from "./directory";
import { idField, pageQuerySchema, yup } from "./fields";

export const chatLimits = {
  messageLength: 4000,
  frameBytes: 256 * 1024,
  targetRoles: 200,
  searchLength: 200,
  /** The least time between two reminders about one message. */
  reminderMinutes: 5,
  /** Unread counts stop here, so that a long absence costs no more than this to count. */
  unreadCount: 1000,
  /** Channels in one catch-up request. */
  catchUpChannels: 200,
  /** Past this many changes in a channel, catch-up answers with its newest page instead. */
  catchUpChanges: 200,
} as const;

export const chatErrors = {
  message_empty: [400, "Write something first."],
  message_too_long: [400, "A message can have at most {{max}} characters."],
  malformed_frame: [400, "The frame is not valid: {{cause}}"],
  channel_not_found: [404, "This conversation does not exist, or you are not in it."],
  may_not_target: [403, "You may not send to these roles."],
  no_recipients: [422, "Nobody in this channel would receive this message."],
  may_not_target_area: [403, "You may send only to your own area."],
  targeting_needs_channel: [422, "Roles can be targeted only in a channel."],
  confirmation_needs_roles: [422, "Choose the roles that should confirm."],
  quote_not_found: [404, "The message that you are replying to is not here."],
  not_your_message: [403, "You may change only your own messages."],
  message_deleted: [409, "This message was deleted."],
  message_not_editable: [409, "This kind of message cannot be changed."],
  confirmation_not_asked: [409, "This message does not ask you to confirm."],
  reminded_recently: [429, "You can remind them again in {{minutes}} min."],
  dm_with_self: [422, "Choose someone other than yourself."],
  recipient_deactivated: [409, "This person's account is deactivated."],
  command_needs_app: [422, "Use /{{command}} from the app, which opens a form for it."],
} as const;

export const reactionEmoji = ["👍", "❤️", "😂", "🎉", "🙏", "👀"] as const;
export type ReactionEmoji = (typeof reactionEmoji)[number];

export type ChannelKind = "role" | "location" | "dm" | "ticket";
export type MessageKind = "text" | "celebration" | "system" | "command";

/** What the server says in a conversation. The app words it in the reader's language. */
export interface SystemLine {
  code: string;
  values: Record<string, string | number>;
}

export interface Celebration {
  recipientId: string;
  recipientName: string;
  amount: number;
}

export interface Quote extends Translatable {
  id: string;
  senderId: string | null;
  senderName: string;
  deleted?: true;
}

export interface Mention {
  userId: string;
  /** As it stands in the body and in every translation, with its "@". */
  text: string;
}

/** The same for every reader of one language. The app shows senders their own `body`. */
export interface Message extends Translatable {
  id: string;
  channelId: string;
  /** Null on a system line that no person caused. */
  senderId: string | null;
  senderName: string;
  clientId: string;
  kind: MessageKind;
  status: "sent";
  /** Strictly rises within a channel, so it alone gives the order. */
  createdAt: IsoTime;
  /**
   * Rises within a channel with each change to any message: an edit, a reaction, a translation. It is a time,
   * not a count, so that gaps tell nothing of messages that the reader may not see.
   */
  version: number;
  targetRoleIds?: string[];
  targetAreaId?: string;
  /** A reply that went to the audience of the targeted message it answers. It has no reach of its own. */
  inheritsAudience?: true;
  asksConfirmation?: true;
  /** An agents' note in a ticket's thread. */
  internal?: true;
  system?: SystemLine;
  celebration?: Celebration;
  replyTo?: Quote;
  mentions?: Mention[];
  /** Who reacted, by emoji. */
  reactions?: Partial<Record<ReactionEmoji, string[]>>;
  editedAt?: IsoTime;
  /** A deleted message has no text and is never unread. */
  deletedAt?: IsoTime;
}

export interface ReadState {
  lastReadAt: IsoTime | null;
  unreadCount: number;
  /** `unreadCount` covers messages up to this time. The app adds later ones as they arrive. */
  countedThrough: IsoTime | null;
}

export interface ConversationSummary extends ReadState {
  lastMessage: Message | null;
}

/** GET /channels → Page<Channel> (ticket threads are not listed), GET /channels/:id, POST /channels/dm */
export interface Channel extends Named, ConversationSummary {
  orgId: string;
  kind: ChannelKind;
  audienceRoleIds: string[];
  audienceLocationIds: string[];
  /** The two people of a direct message, or those added by name. GET /channels/:id/members → Page<Person> has everyone. */
  memberIds: string[];
  /** Targeted messages that stay pinned until this reader confirms them. */
  awaitingConfirmation: Message[];
  memberCount: number;
}

export const openDirectMessageSchema = yup.object({ userId: idField.required() });

/** GET /channels/:id/members, by name. */
export interface MemberPage extends Page<Person> {
  total: number;
}

/** GET /channels/:id/messages → MessagePage. */
export const historyQuerySchema = pageQuerySchema.shape({
  /** A message id, which the page then has in its middle. */
  around: idField,
  /** Milliseconds since 1970. The first message after that time is in the page's middle. */
  aroundTime: yup.number().integer().min(0).max(8.64e15),
});

/** Always newest first. Pass either cursor as `cursor`: `nextCursor` leads to older messages. */
export interface MessagePage extends Page<Message> {
  /** Null when the page reaches the newest message. */
  newerCursor: string | null;
  /** The base tag that the messages were read in. */
  language: string;
}

/** PUT /channels/:id/cursor → ReadState */
export const cursorSchema = yup.object({ messageId: idField.required() });

const targetRolesField = yup.array(idField.required()).max(chatLimits.targetRoles);

/** POST /channels/:id/audience → AudiencePreview. It refuses as the send would, but for a count of 0. */
export const audienceSchema = yup.object({
  targetRoleIds: targetRolesField.min(1).required(),
  targetAreaId: idField.nullable(),
});

export interface AudiencePreview {
  recipientCount: number;
  /** The area that the message would be kept to: the one asked for, or the sender's own. */
  targetAreaId: string | null;
}

/** The `message.send` frame, less its type. */
export interface SendRequest {
  clientId: string;
  channelId: string;
  body: string;
  targetRoleIds?: string[];
  targetAreaId?: string;
  asksConfirmation?: boolean;
  replyToId?: string;
  /** On a message that waited in the outbox: the newest message its sender had seen when writing it, or null for none. */
  seenThrough?: IsoTime | null;
}

export const messageBodyField = yup.string().trim().max(chatLimits.messageLength);

/** PATCH /messages/:id → Message. The body is held to the same rules as a send's. */
export const editMessageSchema = yup.object({ body: yup.string().strict().defined() });

/** POST /messages/:id/reactions → Message. `reacted: false` takes the reaction back. */
export const reactionSchema = yup.object({
  emoji: yup.string().oneOf(reactionEmoji).required(),
  reacted: yup.boolean().default(true),
});

/** GET /search → Page<SearchHit>, newest first. Every word must be there; the last may be unfinished. */
export const searchQuerySchema = pageQuerySchema.shape({
  q: yup.string().trim().max(chatLimits.searchLength).required(),
  channelId: idField,
});

export interface SearchHit extends Message {
  channelKind: ChannelKind;
}

/**
 * POST /catch-up → CatchUp. `version` is the highest that the app got for the channel from a newest page of history or
 * an earlier catch-up; never from a live frame, since frames from several servers can overtake each other.
 */
export const catchUpSchema = yup.object({
  channels: yup
    .array(
      yup.object({
        channelId: idField.required(),
        version: yup.number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required(),
      }),
    )
    .max(chatLimits.catchUpChannels)
    .required(),
});

export type ChannelCatchUp =
  | { channelId: string; outcome: "changes"; messages: Message[] }
  /** Too much changed: drop what is held, and start again from this newest page. */
  | { channelId: string; outcome: "reset"; messages: Message[]; nextCursor: string | null }
  /** The reader may no longer open it. */
  | { channelId: string; outcome: "gone" };

/** Channels where nothing changed are left out. */
export interface CatchUp {
  channels: ChannelCatchUp[];
  /** The base tag that the messages were read in. */
  language: string;
}

export interface ReachCounts {
  recipientCount: number;
  readCount: number;
  confirmedCount: number;
}

export interface ReachRecipient {
  userId: string;
  displayName: string;
  locationId: string | null;
  read: boolean;
  confirmed: boolean;
}

/** GET /messages/:id/reach */
export interface Reach extends ReachCounts {
  recipients: ReachRecipient[];
}

/** POST /messages/:id/remind: notifies those who have not confirmed or, where that was not asked, not read. */
export interface Reminded {
  remindedCount: number;
}

/** GET /messages/:id/translations → Page<Rendition>: for its sender, a message in each language of its readers. */
export interface Rendition extends Translatable {
  language: string;
  readerCount: number;
}

export type ClientFrame =
  | { type: "auth"; token: string }
  | { type: "ping" }
  | ({ type: "message.send" } & SendRequest)
  /** Does what PUT /channels/:id/cursor does, for far less. `cursor.updated` follows. */
  | { type: "cursor.set"; channelId: string; messageId: string };

export type ChatFrame =
  | { type: "ready" }
  | { type: "pong" }
  /** Answers a frame that is not a send. */
  | { type: "error"; code: string; message: string }
  /** For /ticket, `id` is the ticket's. */
  | { type: "message.ack"; clientId: string; id: string; ticket?: { id: string; number: number } }
  | { type: "message.rejected"; clientId: string; code: string; message: string; [detail: string]: unknown }
  | { type: "message.new"; message: Message }
  | { type: "message.updated"; message: Message }
  | { type: "command.result"; clientId: string; result: UserCard }
  | ({ type: "cursor.updated"; channelId: string } & ReadState)
  /** A direct message was opened, or what awaits the reader's confirmation changed. */
  | { type: "channel.updated"; channel: Channel }
  | ({ type: "reach.updated"; messageId: string } & ReachCounts);

/** The close code for a socket whose session is not valid. After any other, the app reconnects. */
export const sessionEndedCloseCode = 4401;
