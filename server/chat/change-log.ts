import { sql, type Expression } from "kysely";
import type { Queries } from "../db/tables";
import { orderedLimit } from "./ordered-limit";

export interface Changes {
  channelId: string;
  /** The time at which each message was posted or, if later, changed; by message id. */
  versions: Map<string, number>;
  /** Every change up to this time is there. */
  through: number;
  /** The limit cut the list short. */
  isPartial: boolean;
}

/**
 * What happened in each conversation of `given` after its `version`, oldest first, from one statement.
 * At most `limit` new messages and `limit` changed ones are listed for each.
 */
export async function listChanges(
  db: Queries,
  given: { expression: Expression<{ channelId: string; version: number }> },
  limit: number,
  condition: Expression<boolean> = sql`true`,
): Promise<Changes[]> {
  const listBy = (column: string) => sql`(
    select string_agg(id || ' ' || stamp, ',') from (
      select messages.id, ${sql.ref(column)} as stamp from messages
      where messages."channelId" = given."channelId" and ${sql.ref(column)} > given.version and ${condition}
      order by ${sql.ref(column)} limit ${orderedLimit(limit)}
    ) as listed)`;
  const { rows } = await sql<{
    channelId: string;
    clock: number | null;
    posted: string | null;
    changed: string | null;
  }>`
    select "channelId", (select clock from conversations where conversations.id = given."channelId") as clock,
      ${listBy("messages.createdAt")} as posted, ${listBy("messages.changedAt")} as changed
    from ${given.expression} as given`.execute(db);

  return rows.map(({ channelId, clock, posted, changed }) => {
    const changes: Changes = { channelId, versions: new Map(), through: clock ?? 0, isPartial: false };
    for (const list of [posted, changed]) {
      const entries = list?.split(",").map((entry) => entry.split(" ") as [string, string]) ?? [];
      for (const [id, stamp] of entries) changes.versions.set(id, Number(stamp));
      if (entries.length < limit) continue;
      changes.isPartial = true;
      changes.through = Math.min(changes.through, Math.max(...entries.map(([, stamp]) => Number(stamp))));
    }
    return changes;
  });
}
