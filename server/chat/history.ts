import type { MessagePage, PageQuery } from "@business-messaging/contract";
import type { Queries } from "../db/tables";
import type { MessageRow } from "../db/tables/chat";
import type { Caller } from "../http/route";
import { pageOf, readCursor } from "../platform/paging";
import { Refusal } from "../platform/refusal";
import type { ChatContext } from "./context";
import { requireVisible } from "./message-rows";
import { orderedLimit } from "./ordered-limit";
import { presentTo } from "./present";
import { openConversation, visibleTo, type Access } from "./visibility";

/** So many messages before a time, and so many from it on. */
interface Window {
  time: number;
  older: number;
  newer: number;
}

/** One statement, so that a page is one moment's truth and its highest version is safe to catch up from. */
async function loadWindow(
  db: Queries,
  access: Access,
  { time, older, newer }: Window,
): Promise<MessageRow[]> {
  const visible = db
    .selectFrom("messages")
    .selectAll()
    .where("channelId", "=", access.channelId)
    .where(visibleTo(access));
  const before = visible
    .where("createdAt", "<", time)
    .orderBy("createdAt", "desc")
    .limit(orderedLimit(older + 1));
  if (time === Number.MAX_SAFE_INTEGER) return before.execute();
  const after = visible
    .where("createdAt", ">=", time)
    .orderBy("createdAt")
    .limit(orderedLimit(newer + 1));
  const rows = await db
    .selectFrom(before.as("older"))
    .selectAll()
    .unionAll(db.selectFrom(after.as("newer")).selectAll())
    .execute();
  return rows.sort((a, b) => b.createdAt - a.createdAt);
}

export async function readPage(
  context: ChatContext,
  reader: Caller,
  access: Access,
  window: Window,
): Promise<MessagePage> {
  const rows = await loadWindow(context.db, access, window);
  const newerCount = rows.filter(({ createdAt }) => createdAt >= window.time).length;
  const first = Math.max(newerCount - window.newer, 0);
  const { items, nextCursor } = pageOf(
    rows.slice(first),
    newerCount - first + window.older,
    ({ createdAt }) => ["older", createdAt],
  );
  // Turned round, the same rows give the cursor that leads the other way.
  const upward = rows.slice(0, first + items.length).reverse();
  const { nextCursor: newerCursor } = pageOf(upward, items.length, ({ createdAt }) => [
    "newer",
    createdAt + 1,
  ]);
  return {
    items: await presentTo(context, reader, items),
    nextCursor,
    newerCursor,
    language: reader.user.readsLanguage,
  };
}

export function newestWindow(limit: number): Window {
  return { time: Number.MAX_SAFE_INTEGER, older: limit, newer: 0 };
}

export async function readHistory(
  context: ChatContext,
  reader: Caller,
  channelId: string,
  { cursor, limit, around, aroundTime }: PageQuery & { around?: string; aroundTime?: number },
): Promise<MessagePage> {
  const { access } = await openConversation(context.db, reader, channelId);
  const [direction, time] = readCursor(cursor, ["string", "number"]) ?? [];
  const halves = { older: Math.floor(limit / 2), newer: Math.ceil(limit / 2) };
  let window = newestWindow(limit);
  if (time !== undefined) {
    window = direction === "newer" ? { time, older: 0, newer: limit } : { time, older: limit, newer: 0 };
  } else if (around) {
    const { row } = await requireVisible(context.db, reader, around);
    if (row.channelId !== channelId) throw new Refusal("not_found");
    window = { time: row.createdAt, ...halves };
  } else if (aroundTime !== undefined) {
    window = { time: aroundTime + 1, ...halves };
  }
  return readPage(context, reader, access, window);
}
