import { sql } from "kysely";
import { inLockOrder } from "../db/lock-order";
import { everyRow, statement, type Slots } from "../db/statement";
import type { Transaction } from "../db/transaction";
import { readColumns, type Read } from "../notifications/push-gateway";
import { createBatcher } from "../platform/batcher";
import { groupBy } from "../platform/collections";
import { Refusal } from "../platform/refusal";
import type { Identity } from "./chat";
import type { Composed } from "./compose";
import type { ChatContext } from "./context";
import { findConversations } from "./conversations";
import { accessColumns, accessOf, visibleToGiven, type Access } from "./visibility";

export const placeKey = ({ channelId, userId }: Omit<Read, "through">): string => `${channelId} ${userId}`;

/** The furthest read of each cursor, since one statement may change a row only once. */
function furthest<Each extends Read>(reads: readonly Each[]): Each[] {
  const latest = new Map<string, Each>();
  for (const read of reads) {
    const key = placeKey(read);
    if (read.through > (latest.get(key)?.through ?? 0)) latest.set(key, read);
  }
  return inLockOrder(latest, ([key]) => key).map(([, read]) => read);
}

const upsertCursors = statement(
  (slots: Slots<readonly Read[]>) => sql<Read & { passed: 1 | null }>`
    insert into "readCursors" ("userId", "channelId", "lastReadAt", "previousReadAt")
    select *, 0 from ${slots.given((reads) => reads, readColumns)} where ${everyRow}
    on conflict ("channelId", "userId") do update
      set "lastReadAt" = excluded."lastReadAt", "previousReadAt" = "readCursors"."lastReadAt"
      where excluded."lastReadAt" > "readCursors"."lastReadAt"
    returning "userId", "channelId", "lastReadAt" as through, (
      select 1 from messages
      where messages."channelId" = "readCursors"."channelId"
        and messages."createdAt" > "previousReadAt" and messages."createdAt" <= "lastReadAt"
        and coalesce(messages."senderId", '') <> "userId"
      order by messages."createdAt" limit 1
    ) as passed`,
);

/** Moves cursors forward, never back. Answers with those that passed someone else's message. */
async function storeCursors(tx: Transaction, reads: readonly Read[]): Promise<Read[]> {
  if (reads.length === 0) return [];
  const rows = await upsertCursors(tx.db, reads);
  return rows.filter(({ passed }) => passed).map(({ passed: _, ...read }) => read);
}

const markRecipientsRead = statement(
  (slots: Slots<readonly Read[]>) => sql<{ messageId: string; senderId: string }>`
    update recipients set unread = 0
    from (
      select distinct covered."messageId", covered."userId" from ${slots.given((reads) => reads, readColumns)}
      left join recipients as covered on covered.unread = 1 and covered."userId" = given."userId"
        and covered."channelId" = given."channelId" and covered."createdAt" <= given.through
    ) as found
    where recipients."messageId" = found."messageId" and recipients."userId" = found."userId"
    returning recipients."messageId", "senderId"`,
);

/** Counts the targeted messages that these reads cover toward their reach. */
async function countReads(tx: Transaction, reads: readonly Read[]): Promise<void> {
  if (reads.length === 0) return;
  const rows = await markRecipientsRead(tx.db, reads);
  const messages = [...new Map(rows.map((row) => [row.messageId, row])).values()];
  if (messages.length > 0) tx.publish({ type: "chat.reach", messages });
}

/**
 * Sending reads everything before the message or, where it waited in the outbox, only what its sender had seen.
 * Answers with the ids of the messages that their senders' cursors now stand on.
 */
export async function moveSendersCursors(
  context: ChatContext,
  tx: Transaction,
  stored: readonly Composed[],
): Promise<Set<string>> {
  const reads = furthest(
    stored.map(({ access, row: { id, createdAt }, seenThrough }) => {
      const seen = seenThrough === undefined ? createdAt : seenThrough === null ? 0 : Date.parse(seenThrough);
      return { ...access, through: Math.min(seen, createdAt), standsOn: seen >= createdAt ? id : undefined };
    }),
  );
  const passed = await storeCursors(tx, reads);
  await countReads(tx, passed);
  if (passed.length > 0) await context.push.markRead(tx, passed);
  const behind = reads.filter(({ standsOn }) => !standsOn);
  if (behind.length > 0) tx.publish({ type: "chat.summaries", change: "cursors", readers: behind });
  return new Set(reads.flatMap(({ standsOn }) => standsOn ?? []));
}

interface ReadRequest extends Identity {
  channelId: string;
  messageId: string;
}

type AllowedRead = Access & { index: number; messageId: string };

const selectTimesRead = statement(
  (slots: Slots<AllowedRead[]>) => sql<Access & { index: number; through: number | null }>`
    select "userId", "channelId", "seesInternal", "index", (
      select case when messages."channelId" = given."channelId" then messages."createdAt" end
      from messages where messages.id = given."messageId" and ${visibleToGiven}
    ) as through
    from ${slots.given((reads) => reads, { ...accessColumns, index: "bigint", messageId: "text" })}`,
);

async function markAllRead(
  context: ChatContext,
  tx: Transaction,
  requests: ReadRequest[],
): Promise<(Access | Refusal)[]> {
  const allowed: AllowedRead[] = [];
  const numbered = requests.map((request, index) => ({ ...request, index }));
  for (const [orgId, own] of groupBy(numbered, (request) => request.orgId)) {
    const roster = await context.rosters.current(orgId, tx);
    const conversations = await findConversations(
      tx.db,
      roster,
      own.map(({ channelId }) => channelId),
    );
    for (const { userId, channelId, messageId, index } of own) {
      const access = accessOf({ user: roster.users.get(userId)!, roster }, conversations.get(channelId));
      if (access) allowed.push({ ...access, index, messageId });
    }
  }
  const rows = await selectTimesRead(tx.db, allowed);

  const reads = furthest(
    rows.map(({ index: _, through, ...access }) => ({ ...access, through: through ?? 0 })),
  );
  if (reads.length > 0) {
    await countReads(tx, await storeCursors(tx, reads));
    await context.push.markRead(tx, reads);
    tx.publish({ type: "chat.summaries", change: "cursors", readers: reads });
  }
  const outcomes = new Map(
    rows.map((row) => [row.index, row.through === null ? new Refusal("not_found") : row]),
  );
  return requests.map((_, index) => outcomes.get(index) ?? new Refusal("channel_not_found"));
}

/** Every reader of every message sends one of these, so they wait a little to share a commit. */
export function createMarkRead(
  context: ChatContext,
): (reader: Identity, channelId: string, messageId: string) => Promise<Access> {
  const submit = createBatcher(
    (requests: ReadRequest[]) => context.transact((tx) => markAllRead(context, tx, requests)),
    { capacity: 500, restMs: 25 },
  );
  return async ({ orgId, userId }, channelId, messageId) => {
    const outcome = await submit({ orgId, userId, channelId, messageId });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  };
}
