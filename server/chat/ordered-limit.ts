import { sql, type RawBuilder } from "kysely";

/**
 * A limit for reading a conversation's messages in index order. PostgreSQL takes every conversation to be of average size,
 * and would sort all of a large one to fill a limit that it can see. For one that it cannot, it walks the index.
 */
export function orderedLimit(count: number | RawBuilder<number>): RawBuilder<number> {
  return sql<number>`(select cast(${count} as integer))`;
}
