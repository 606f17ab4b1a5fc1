import { sql, type Expression } from "kysely";

/** For a number from a cursor, which PostgreSQL would otherwise read as the narrower type of the column beside it. */
export function bigint(value: number): Expression<number> {
  return sql`cast(${value} as bigint)`;
}
