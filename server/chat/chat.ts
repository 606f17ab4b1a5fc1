import type {
  Celebration,
  CommandName,
  ConversationSummary,
  Message,
  Page,
  PageQuery,
  SendRequest,
  SystemLine,
  UserCard,
} from "@business-messaging/contract";
import type { Transaction } from "../db/transaction";
import type { Caller } from "../http/route";
import type { Refusal } from "../platform/refusal";

export interface Draft {
  clientId: string;
  channelId: string;
  /** May be empty only on a celebration. */
  body: string;
  /** In a ticket's thread: hidden from the requester. */
  internal?: boolean;
  celebration?: Celebration;
}

export interface Posted {
  id: string;
  channelId: string;
  senderId: string;
  createdAt: number;
  internal: boolean;
  /** This clientId had been stored before, so nothing was written. */
  duplicate: boolean;
}

export interface SystemLineDraft {
  orgId: string;
  channelId: string;
  /** Who caused it; it is never unread for them. */
  actorId: string | null;
  line: SystemLine;
  internal?: boolean;
}

export type CommandOutcome = { ticket: { id: string; number: number } } | { result: UserCard };
export type CommandHandler = (
  caller: Caller,
  command: { clientId: string; channelId: string; argument: string },
) => Promise<CommandOutcome>;

export type ThreadReplyHook = (tx: Transaction, sender: Caller, reply: Posted) => Promise<void>;

/** Whose socket it is. What they may do is checked afresh for each frame. */
export interface Identity {
  orgId: string;
  userId: string;
}

export type SendOutcome = { id: string } | CommandOutcome | Refusal;

/** What sockets ask of chat. */
export interface ChatInbox {
  /** Carries out the first request, and as many after it as can share its commit. Gives one outcome for each of those. */
  send(sender: Identity, requests: readonly [SendRequest, ...SendRequest[]]): Promise<SendOutcome[]>;
  markRead(reader: Identity, channelId: string, messageId: string): Promise<unknown>;
}

/** What other subjects may ask of chat. */
export interface Chat {
  /** Posts as a socket's send does, with the same checks and de-duplication, but parses no command and runs no thread hook. */
  post(tx: Transaction, sender: Caller, draft: Draft): Promise<Posted>;
  /** Any number, across channels, in a few statements. */
  postSystemLines(tx: Transaction, drafts: readonly SystemLineDraft[]): Promise<void>;
  /**
   * Opens a ticket's thread and gives its channel id. The requester, the department's agents and admins may open it;
   * internal messages are for the last two, and never for the requester.
   */
  openThread(
    tx: Transaction,
    thread: { orgId: string; requesterId: string; departmentId: string },
  ): Promise<string>;
  moveThread(tx: Transaction, channelId: string, departmentId: string): Promise<void>;
  /** Runs ahead of a socket's send to a ticket's thread, in its transaction, for locks that come before the conversation's. */
  beforeThreadReply(hook: (tx: Transaction, sender: Caller) => Promise<void>): void;
  /** Runs in the transaction of a socket's new send to a ticket's thread. A Refusal rejects that send alone. */
  onThreadReply(hook: ThreadReplyHook): void;
  /** A command is never posted. A Refusal becomes `message.rejected`. */
  onCommand(name: CommandName, handler: CommandHandler): void;
  /** Those of the messages that the reader may see, by id, in the reader's language. */
  readMessages(reader: Caller, messageIds: readonly string[]): Promise<Map<string, Message>>;
  /** Newest first. */
  history(reader: Caller, channelId: string, query: PageQuery): Promise<Page<Message>>;
  /** Unread count and last message of those of the channels that the reader may open. */
  summarize(reader: Caller, channelIds: readonly string[]): Promise<Map<string, ConversationSummary>>;
}
