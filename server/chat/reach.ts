import {
  chatLimits,
  type Page,
  type Reach,
  type ReachCounts,
  type Reminded,
  type Rendition,
} from "@business-messaging/contract";
import { sql } from "kysely";
import type { Queries } from "../db/tables";
import type { Caller } from "../http/route";
import { minute } from "../platform/clock";
import { Refusal } from "../platform/refusal";
import type { ChatContext } from "./context";
import { takeTimes } from "./conversations";
import {
  detailsOf,
  loadAudiences,
  loadMessages,
  requireVisible,
  sourceTextOf,
  type VisibleMessage,
} from "./message-rows";
import { noticeOf } from "./notices";
import { byLanguage, viewersOf } from "./visibility";

function recipientsOf(db: Queries, messageId: string) {
  return db.selectFrom("recipients").where("messageId", "=", messageId).whereRef("userId", "<>", "senderId");
}

async function requireOwn(db: Queries, caller: Caller, messageId: string): Promise<VisibleMessage> {
  const message = await requireVisible(db, caller, messageId);
  if (message.row.senderId !== caller.user.id) throw new Refusal("not_found");
  return message;
}

async function requireOwnTargeted(db: Queries, caller: Caller, messageId: string): Promise<VisibleMessage> {
  const message = await requireOwn(db, caller, messageId);
  if (message.row.audienceId !== messageId) throw new Refusal("not_found");
  return message;
}

export function countReach(db: Queries, messageId: string): Promise<ReachCounts> {
  return recipientsOf(db, messageId)
    .select([
      sql<number>`count(*)`.as("recipientCount"),
      sql<number>`sum(1 - unread)`.as("readCount"),
      sql<number>`sum(confirmed)`.as("confirmedCount"),
    ])
    .executeTakeFirstOrThrow();
}

export async function readReach({ db }: ChatContext, caller: Caller, messageId: string): Promise<Reach> {
  await requireOwnTargeted(db, caller, messageId);
  const rows = await recipientsOf(db, messageId).select(["userId", "unread", "confirmed"]).execute();
  const recipients = rows.map(({ userId, unread, confirmed }) => {
    const { displayName = "", locationId = null } = caller.roster.users.get(userId) ?? {};
    return { userId, displayName, locationId, read: unread === 0, confirmed: confirmed === 1 };
  });
  return {
    recipientCount: recipients.length,
    readCount: recipients.filter(({ read }) => read).length,
    confirmedCount: recipients.filter(({ confirmed }) => confirmed).length,
    recipients,
  };
}

export function confirm({ transact }: ChatContext, caller: Caller, messageId: string): Promise<void> {
  const { id: userId, orgId } = caller.user;
  return transact(async (tx) => {
    const { row } = await requireVisible(tx.db, caller, messageId);
    if (row.deletedAt !== null) throw new Refusal("message_deleted");
    if (!detailsOf(row).asksConfirmation || row.senderId === userId)
      throw new Refusal("confirmation_not_asked");
    const confirmed = await tx.db
      .updateTable("recipients")
      .set({ awaiting: 0, confirmed: 1, unread: 0 })
      .where("messageId", "=", messageId)
      .where("userId", "=", userId)
      .where("confirmed", "=", 0)
      .returning(["messageId", "senderId"])
      .execute();
    if (confirmed.length === 0) return;
    tx.publish({ type: "chat.reach", messages: confirmed });
    tx.publish({
      type: "chat.summaries",
      change: "channel",
      orgId,
      channelId: row.channelId,
      userIds: [userId],
    });
  });
}

export function remindTheRest(context: ChatContext, caller: Caller, messageId: string): Promise<Reminded> {
  return context.transact(async (tx) => {
    const { conversation } = await requireOwnTargeted(tx.db, caller, messageId);
    // For the lock: a second tap, or a deletion, waits its turn.
    await takeTimes(context, tx, [conversation]);
    const row = (await loadMessages(tx.db, [messageId])).get(messageId)!;
    if (row.deletedAt !== null) throw new Refusal("message_deleted");
    const now = context.clock.now();
    const waitMs = (row.remindedAt ?? 0) + chatLimits.reminderMinutes * minute - now;
    if (waitMs > 0) throw new Refusal("reminded_recently", { minutes: Math.ceil(waitMs / minute) });

    const rest = await recipientsOf(tx.db, messageId)
      .select("userId")
      .where(detailsOf(row).asksConfirmation ? "awaiting" : "unread", "=", 1)
      .execute();
    const reminded = viewersOf(caller.roster, conversation, row, new Set(rest.map(({ userId }) => userId)));
    if (reminded.length > 0) {
      await tx.db.updateTable("messages").set({ remindedAt: now }).where("id", "=", messageId).execute();
      await context.push.send(tx, noticeOf("message.reminder", conversation.orgId, row, reminded, now));
    }
    return { remindedCount: reminded.length };
  });
}

/** How the caller's message reads in each language of its readers, the commonest first. */
export async function readRenditions(
  { db, translations }: ChatContext,
  caller: Caller,
  messageId: string,
): Promise<Page<Rendition>> {
  const { row, conversation } = await requireOwn(db, caller, messageId);
  const viewers = viewersOf(
    caller.roster,
    conversation,
    row,
    (await loadAudiences(db, [row])).get(row.audienceId),
  );
  const readers = row.body ? viewers.filter(({ id }) => id !== caller.user.id) : [];
  const items: Rendition[] = [];
  for (const [language, userIds] of byLanguage(readers)) {
    const [text] = await translations.read([sourceTextOf(conversation.orgId, row)], language);
    items.push({ language, readerCount: userIds.length, ...text! });
  }
  return { items: items.sort((a, b) => b.readerCount - a.readerCount), nextCursor: null };
}
