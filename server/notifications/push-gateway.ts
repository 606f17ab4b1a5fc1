import type { AppNotification } from "@business-messaging/contract";
import type { Core } from "../core";
import type { Transaction } from "../db/transaction";

export interface PushPayload extends Pick<AppNotification, "kind" | "channelId" | "messageId" | "ticketId"> {
  orgId: string;
  actorId?: string;
  values?: AppNotification["values"];
}

export interface Push {
  userIds: readonly string[];
  payload: PushPayload;
}

export interface PushGateway {
  /** Notes a device's token for a user. */
  register(userId: string, token: string): Promise<void>;
  /** Records a notification for each user in the caller's transaction, so that none is lost or doubled, and delivers after it. */
  send(tx: Transaction, pushes: readonly Push[]): Promise<void>;
  /** Removes the notifications of a deleted message. */
  withdraw(tx: Transaction, messageId: string): Promise<void>;
  /** Marks as seen a user's notifications about a channel (or a ticket's thread) that they have read up to a time. */
  markRead(
    tx: Transaction,
    reads: readonly { userId: string; channelId: string; through: number }[],
  ): Promise<void>;
}

export function createPushGateway(_core: Core): PushGateway {
  return {
    register: async () => {},
    send: async () => {},
    withdraw: async () => {},
    markRead: async () => {},
  };
}
