import { sql, type Expression } from "kysely";
import { statement, type ColumnTypes, type Slots } from "../db/statement";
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

export interface Since {
  channelId: string;
  version: number;
}

interface ChangesRow {
  channelId: string;
  clock: number | null;
  posted: string | null;
  changed: string | null;
}

function toChanges({ channelId, clock, posted, changed }: ChangesRow, limit: number): Changes {
  const changes: Changes = { channelId, versions: new Map(), through: clock ?? 0, isPartial: false };
  for (const list of [posted, changed]) {
    const entries = list?.split(",").map((entry) => entry.split(" ") as [string, string]) ?? [];
    for (const [id, stamp] of entries) changes.versions.set(id, Number(stamp));
    if (entries.length < limit) continue;
    changes.isPartial = true;
    changes.through = Math.min(changes.through, Math.max(...entries.map(([, stamp]) => Number(stamp))));
  }
  return changes;
}

/**
 * Lists what happened in each conversation after its `version`, oldest first, from one statement: at most `limit` new
 * messages and `limit` changed ones for each. `condition` may use `messages`, and the `columns` of `given`.
 */
export function changeLister<Asked extends Since>(
  columns: ColumnTypes<Asked> = {},
  condition: Expression<boolean> = sql`true`,
): (db: Queries, asked: readonly Asked[], limit: number) => Promise<Changes[]> {
  const select = statement((slots: Slots<{ asked: readonly Asked[]; limit: number }>) => {
    const listBy = (column: string) => sql`(
      select string_agg(id || ' ' || stamp, ',') from (
        select messages.id, ${sql.ref(column)} as stamp from messages
        where messages."channelId" = given."channelId" and ${sql.ref(column)} > given.version and ${condition}
        order by ${sql.ref(column)} limit ${orderedLimit(slots.value(({ limit }) => limit))}
      ) as listed)`;
    return sql<ChangesRow>`
      select "channelId", (select clock from conversations where conversations.id = given."channelId") as clock,
        ${listBy("messages.createdAt")} as posted, ${listBy("messages.changedAt")} as changed
      from ${slots.given(({ asked }) => asked, { ...columns, channelId: "text", version: "bigint" })}`;
  });
  return async (db, asked, limit) => (await select(db, { asked, limit })).map((row) => toChanges(row, limit));
}
