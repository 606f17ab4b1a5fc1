import { sql } from "kysely";
import { v5 as nameBasedId } from "uuid";
import { inLockOrder } from "../db/lock-order";
import { lookup } from "../db/lookup";
import { statement, type Slots } from "../db/statement";
import type { Queries } from "../db/tables";
import type { ConversationRow } from "../db/tables/chat";
import type { Transaction } from "../db/transaction";
import { groupBy } from "../platform/collections";
import { newId } from "../platform/ids";
import type { Roster } from "../roster/roster";
import type { ChatContext } from "./context";

export type Conversation = Omit<ConversationRow, "clock">;

const columnTypes = {
  id: "text",
  orgId: "text",
  kind: "text",
  firstUserId: "text",
  secondUserId: "text",
  departmentId: "text",
  clock: "bigint",
} as const;
const nobody = { firstUserId: null, secondUserId: null, departmentId: null };
const threadPrefix = "thread-";

export function channelConversation(orgId: string, id: string): Conversation {
  return { id, orgId, kind: "channel", ...nobody };
}

/** Two people have one id between them, whoever asks and however often. */
export function directConversation(orgId: string, userIds: [string, string]): Conversation {
  const [firstUserId, secondUserId] = userIds.toSorted() as [string, string];
  const id = `dm-${nameBasedId(`${firstUserId} ${secondUserId}`, nameBasedId.URL)}`;
  return { id, orgId, kind: "dm", ...nobody, firstUserId, secondUserId };
}

export function newThread(orgId: string, requesterId: string, departmentId: string): Conversation {
  return {
    id: threadPrefix + newId(),
    orgId,
    kind: "ticket",
    ...nobody,
    firstUserId: requesterId,
    departmentId,
  };
}

export function isThreadId(channelId: string): boolean {
  return channelId.startsWith(threadPrefix);
}

export const selectConversations = lookup("id", (slots, db) =>
  db
    .selectFrom("conversations")
    .selectAll()
    .where(slots.isAmong("id", (ids) => ids)),
);

/** Those that exist in the roster's organization, by id. Admin-made channels cost no query. */
export async function findConversations(
  db: Queries,
  roster: Roster,
  ids: Iterable<string>,
): Promise<Map<string, Conversation>> {
  const orgId = roster.organization.id;
  const conversations = new Map<string, Conversation>();
  const stored: string[] = [];
  for (const id of new Set(ids)) {
    if (roster.structure.channels.has(id)) conversations.set(id, channelConversation(orgId, id));
    else stored.push(id);
  }
  for (const { clock: _, ...row } of await selectConversations(db, stored))
    if (row.orgId === orgId) conversations.set(row.id, row);
  return conversations;
}

/** Each wanted clock is `before` plus the number of times to take. */
const advanceClocks = statement((slots: Slots<{ wanted: ConversationRow[]; before: number }>, db) => {
  const advanced = sql<number>`conversations.clock + excluded.clock - ${slots.value(({ before }) => before)}`;
  return slots
    .insertGiven(db, "conversations", ({ wanted }) => wanted, columnTypes)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet({
        clock: sql`case when ${advanced} > excluded.clock then ${advanced} else excluded.clock end`,
      }),
    )
    .returning(["id", "clock"]);
});

/**
 * Gives one time for each entry, rising within a conversation whatever the wall clock does. The rows stay locked until the
 * commit, so on any number of nodes the order of these times is the order of commits. A missing row is made here.
 */
export async function takeTimes(
  { clock }: Pick<ChatContext, "clock">,
  tx: Transaction,
  entries: readonly Conversation[],
): Promise<number[]> {
  if (entries.length === 0) return [];
  const before = clock.now() - 1;
  const groups = groupBy(entries, ({ id }) => id);
  const wanted = [...groups.values()].map((group) => ({ ...group[0]!, clock: before + group.length }));
  const rows = await advanceClocks(tx.db, { wanted: inLockOrder(wanted, ({ id }) => id), before });
  const last = new Map(rows.map(({ id, clock }) => [id, clock - groups.get(id)!.length]));
  return entries.map(({ id }) => {
    const time = last.get(id)! + 1;
    last.set(id, time);
    return time;
  });
}
