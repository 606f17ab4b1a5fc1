import { chatLimits, type ReadState } from "@business-messaging/contract";
import { sql } from "kysely";
import { statement, type Slots } from "../db/statement";
import { toIso } from "../platform/clock";
import type { ChatContext } from "./context";
import { orderedLimit } from "./ordered-limit";
import { accessColumns, visibleToGiven, type Access } from "./visibility";

const selectReadStates = statement((slots: Slots<readonly Access[]>) => {
  const lastReadAt = sql`(
    select "lastReadAt" from "readCursors"
    where "readCursors"."channelId" = given."channelId" and "readCursors"."userId" = given."userId")`;
  const visible = sql`messages where messages."channelId" = given."channelId" and ${visibleToGiven}`;
  return sql<{ lastReadAt: number | null; unreadCount: number; newest: string | null }>`
    select ${lastReadAt} as "lastReadAt",
      (select count(*) from (
        select 1 from ${visible}
          and messages."createdAt" > coalesce(${lastReadAt}, 0)
          and coalesce(messages."senderId", '') <> given."userId" and messages."deletedAt" is null
        order by messages."createdAt" desc limit ${orderedLimit(chatLimits.unreadCount)}
      ) as unread) as "unreadCount",
      (select messages."createdAt" || ' ' || messages.id from ${visible}
        order by messages."createdAt" desc limit 1) as newest
    from ${slots.given((readers) => readers, accessColumns)}`;
});

/** The spec's unread rule for each reader, in order, from one statement. */
export async function loadReadStates(
  { db }: ChatContext,
  readers: readonly Access[],
): Promise<{ state: ReadState; lastMessageId: string | null }[]> {
  if (readers.length === 0) return [];
  const rows = await selectReadStates(db, readers);
  return rows.map(({ lastReadAt, unreadCount, newest }) => {
    const [createdAt, lastMessageId = null] = newest?.split(" ") ?? [];
    const countedThrough = createdAt ? toIso(Number(createdAt)) : null;
    return { state: { lastReadAt: toIso(lastReadAt), unreadCount, countedThrough }, lastMessageId };
  });
}
