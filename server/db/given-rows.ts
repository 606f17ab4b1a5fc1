import { sql, type AliasedRawBuilder } from "kysely";
import type { Engine } from "./tables";

type ColumnTypes<Row> = { [Name in keyof Row]?: NonNullable<Row[Name]> extends number ? "bigint" : "text" };

/**
 * Any number of rows as a table called `given`, passed in one parameter. The statement's text is then the same for every
 * batch, so it is cheap to build and to prepare. SQLite needs a `where` between this and an `on conflict`.
 */
export function givenRows<Row extends object, const Types extends ColumnTypes<Row>>(
  engine: Engine,
  rows: readonly Row[],
  types: Types,
): AliasedRawBuilder<Pick<Row, keyof Types & keyof Row>, "given"> {
  const names = Object.keys(types) as (keyof Row & string)[];
  const columns = names.map((name, index) => `cast(value ->> ${index} as ${types[name]}) as "${name}"`);
  const json = JSON.stringify(rows.map((row) => names.map((name) => row[name])));
  // The limit tells PostgreSQL's planner how few rows there are.
  const source =
    engine === "sqlite" ? sql`jsonb_each(${json})` : sql`jsonb_array_elements(${json}) limit ${rows.length}`;
  return sql<Pick<Row, keyof Types & keyof Row>>`(select ${sql.raw(columns.join(", "))} from ${source})`.as(
    "given",
  );
}

export const everyRow = sql<boolean>`true`;

/** Transactions that lock rows in one order cannot deadlock. */
export function inLockOrder<Row>(rows: Iterable<Row>, keyOf: (row: Row) => string): Row[] {
  return [...rows]
    .map((row) => ({ row, key: keyOf(row) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ row }) => row);
}
