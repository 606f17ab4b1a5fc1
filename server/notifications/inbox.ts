import type { AppNotification, Page, PageQuery } from "@business-messaging/contract";
import type { Chat } from "../chat/chat";
import type { Core } from "../core";
import type { Caller } from "../http/route";
import { pageOf, readCursor } from "../platform/paging";
import { present } from "./present";
import { announceCleared } from "./push-gateway";

/** Newest first. What the reader may no longer see is left out, so a page can be short and still have a next one. */
export async function listNotifications(
  { db }: Core,
  chat: Chat,
  reader: Caller,
  { cursor, limit, unread }: PageQuery & { unread: boolean },
): Promise<Page<AppNotification>> {
  const after = readCursor(cursor, ["number", "string"]);
  let query = db.selectFrom("notifications").selectAll().where("userId", "=", reader.user.id);
  if (unread) query = query.where("readAt", "is", null);
  if (after) query = query.where((eb) => eb(eb.refTuple("createdAt", "id"), "<", eb.tuple(...after)));
  const rows = await query
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(rows, limit, (row) => [row.createdAt, row.id]);
  return { items: await present(chat, reader, items), nextCursor };
}

/** Without `ids`, all of them. */
export async function markSeen(core: Core, userId: string, ids?: readonly string[]): Promise<void> {
  if (ids?.length === 0) return;
  await core.transact(async (tx) => {
    const unread = tx.db
      .updateTable("notifications")
      .set({ readAt: core.clock.now(), mailDueAt: null })
      .where("userId", "=", userId)
      .where("readAt", "is", null);
    announceCleared(
      tx,
      await (ids ? unread.where("id", "in", ids) : unread).returning(["userId", "id"]).execute(),
    );
  });
}
