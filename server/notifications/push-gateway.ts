import {
  notificationLimits,
  type AppNotification,
  type NotificationFrame,
  type NotificationKind,
} from "@business-messaging/contract";
import { sql } from "kysely";
import type { Core } from "../core";
import { statement, type Slots } from "../db/statement";
import type { NotificationRow } from "../db/tables/notifications";
import type { Transaction } from "../db/transaction";
import { minute } from "../platform/clock";
import { groupBy } from "../platform/collections";
import { newId } from "../platform/ids";

export interface PushPayload extends Pick<AppNotification, "kind" | "channelId" | "messageId" | "ticketId"> {
  orgId: string;
  actorId?: string;
  values?: AppNotification["values"];
  /** The time of the message that it announces, so that reading up to that message marks it seen. Otherwise now. */
  at?: number;
}

export interface Push {
  userIds: readonly string[];
  payload: PushPayload;
}

/** How far someone has read a conversation. */
export interface Read {
  userId: string;
  channelId: string;
  through: number;
}

export const readColumns = { userId: "text", channelId: "text", through: "bigint" } as const;

export interface PushGateway {
  /** Notes a device's token for a user. */
  register(userId: string, token: string): Promise<void>;
  /** Records a notification for each user in the caller's transaction, so that none is lost or doubled, and delivers after it. */
  send(tx: Transaction, pushes: readonly Push[]): Promise<void>;
  /** Removes the notifications of a deleted message. */
  withdraw(tx: Transaction, messageId: string): Promise<void>;
  /** Marks as seen a user's notifications about a channel (or a ticket's thread) that they have read up to a time. */
  markRead(tx: Transaction, reads: readonly Read[]): Promise<void>;
}

/** What all the recipients of one push have in common. */
export type Notice = Omit<NotificationRow, "userId" | "mailDueAt">;

export interface RecordedPush {
  userIds: string[];
  notice: Notice;
}

declare module "../db/bus" {
  interface BusEvents {
    "notifications.recorded": { pushes: RecordedPush[] };
  }
}

const mailedKinds: readonly NotificationKind[] = [
  "ticket.follow_up",
  "ticket.escalated",
  "message.targeted",
  "message.reminder",
];

const rowColumns = {
  userId: "text",
  id: "text",
  orgId: "text",
  kind: "text",
  actorId: "text",
  channelId: "text",
  messageId: "text",
  ticketId: "text",
  details: "text",
  createdAt: "bigint",
  mailDueAt: "bigint",
} as const;

const insertNotifications = statement((slots: Slots<NotificationRow[]>, db) =>
  slots.insertGiven(db, "notifications", (rows) => rows, rowColumns),
);

const markSeenThrough = statement(
  (slots: Slots<{ reads: readonly Read[]; now: number }>) => sql<{ userId: string; id: string }>`
    update notifications set "readAt" = ${slots.value(({ now }) => now)}, "mailDueAt" = null
    from (
      select distinct seen."userId", seen."createdAt", seen.id
      from ${slots.given(({ reads }) => reads, readColumns)}
      left join notifications as seen on seen."readAt" is null and seen."userId" = given."userId"
        and seen."channelId" = given."channelId" and seen."createdAt" <= given.through
    ) as found
    where notifications."userId" = found."userId" and notifications."createdAt" = found."createdAt"
      and notifications.id = found.id
    returning notifications."userId", notifications.id`,
);

/** Tells each user's devices which of their notifications no longer count as unread. */
export function announceCleared(tx: Transaction, rows: readonly { userId: string; id: string }[]): void {
  const byUser = [...groupBy(rows, (row) => row.userId)].map(([userId, own]) => ({
    userId,
    ids: own.map((row) => row.id),
  }));
  for (const alike of groupBy(byUser, ({ ids }) => ids.join()).values()) {
    const frame: NotificationFrame = { type: "notification.cleared", ids: alike[0]?.ids ?? [] };
    tx.publish({ type: "frame", userIds: alike.map(({ userId }) => userId), frame });
  }
}

function toNotice(payload: PushPayload, now: number): Notice {
  return {
    id: newId(),
    orgId: payload.orgId,
    kind: payload.kind,
    actorId: payload.actorId ?? null,
    channelId: payload.channelId ?? null,
    messageId: payload.messageId ?? null,
    ticketId: payload.ticketId ?? null,
    details: JSON.stringify(payload.values ?? {}),
    createdAt: payload.at ?? now,
    readAt: null,
  };
}

/** The gateway with no vendor: it records notifications, and they reach the app over its own socket. */
export function createPushGateway(core: Core): PushGateway {
  return {
    register: (userId, token) =>
      core.transact(async ({ db }) => {
        const owner = { userId, registeredAt: core.clock.now() };
        await db
          .insertInto("pushDevices")
          .values({ token, ...owner })
          .onConflict((conflict) => conflict.column("token").doUpdateSet(owner))
          .execute();
        const newest = db
          .selectFrom("pushDevices")
          .select("token")
          .where("userId", "=", userId)
          .orderBy("registeredAt", "desc")
          .limit(notificationLimits.devices);
        await db
          .deleteFrom("pushDevices")
          .where("userId", "=", userId)
          .where("token", "not in", newest)
          .execute();
      }),

    async send(tx, pushes) {
      const now = core.clock.now();
      const recorded = pushes
        .filter(({ userIds }) => userIds.length > 0)
        .map(({ userIds, payload }) => ({ userIds: [...new Set(userIds)], notice: toNotice(payload, now) }));
      if (recorded.length === 0) return;
      const rows = recorded.flatMap(({ userIds, notice }) => {
        const isMailed = core.mailer !== null && mailedKinds.includes(notice.kind);
        const mailDueAt = isMailed ? now + notificationLimits.digestAfterMinutes * minute : null;
        return userIds.map((userId) => ({ ...notice, userId, mailDueAt }));
      });
      await insertNotifications(tx.db, rows);
      tx.publish({ type: "notifications.recorded", pushes: recorded });
    },

    async withdraw(tx, messageId) {
      const removed = await tx.db
        .deleteFrom("notifications")
        .where("messageId", "=", messageId)
        .returning(["userId", "id"])
        .execute();
      announceCleared(tx, removed);
    },

    async markRead(tx, reads) {
      announceCleared(tx, await markSeenThrough(tx.db, { reads, now: core.clock.now() }));
    },
  };
}
