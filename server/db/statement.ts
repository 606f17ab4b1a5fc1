import {
  PostgresIntrospector,
  sql,
  type AliasedRawBuilder,
  type CompiledQuery,
  type Expression,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
} from "kysely";
import type { Queries, Tables } from "./tables";

export type ColumnTypes<Row> = {
  [Name in keyof Row]?: NonNullable<Row[Name]> extends number ? "bigint" : "text";
};

/** A parameter that is filled in each time its statement runs. */
class Slot<Input> {
  constructor(readonly fill: (input: Input) => unknown) {}
}

/** Half of a surrogate pair, which PostgreSQL refuses in JSON, becomes U+FFFD as in any other parameter. */
const storable = (value: unknown): unknown => (typeof value === "string" ? value.toWellFormed() : value);

/**
 * The parts of a statement that come from its input. A list of any length is one parameter, and its length is hidden from
 * PostgreSQL's planner, which would otherwise plan the statement anew for each short list.
 */
export class Slots<Input> {
  constructor(private readonly isPostgres: boolean) {}

  value<Value>(fill: (input: Input) => Value): RawBuilder<Value> {
    return sql<Value>`${new Slot(fill)}`;
  }

  isAmong(column: string, listOf: (input: Input) => readonly string[]): RawBuilder<boolean> {
    return this.isPostgres
      ? sql`${sql.ref(column)} = any((select ${this.value(listOf)}::text[])::text[])`
      : sql`${sql.ref(column)} in (select value from json_each(${this.value((input) => JSON.stringify(listOf(input).map(storable)))}))`;
  }

  /**
   * Rows as a table called `given`. SQLite needs a `where` between this and an `on conflict`. Reach a partial index from
   * it by a `left join` inside a `select distinct`, or PostgreSQL may take the index for empty and read all of it first.
   */
  given<Row extends object, const Types extends ColumnTypes<Row>>(
    rowsOf: (input: Input) => readonly Row[],
    types: Types,
  ): AliasedRawBuilder<Pick<Row, keyof Types & keyof Row>, "given"> {
    const names = Object.keys(types) as (keyof Row & string)[];
    const columns = names.map((name, index) => `cast(value ->> ${index} as ${types[name]}) as "${name}"`);
    const json = this.value((input) =>
      JSON.stringify(rowsOf(input).map((row) => names.map((name) => storable(row[name])))),
    );
    // Each limit keeps the JSON from being read again wherever a column is used.
    const source = this.isPostgres
      ? sql`jsonb_array_elements(${json}) limit (select null::bigint)`
      : sql`jsonb_each(${json}) limit -1 offset 0`;
    return sql<Pick<Row, keyof Types & keyof Row>>`(select ${sql.raw(columns.join(", "))} from ${source})`.as(
      "given",
    );
  }

  /** Inserts such rows, or those of them that meet `condition`, into the columns that `types` names. */
  insertGiven<Table extends keyof Tables, Row extends Tables[Table]>(
    db: Queries,
    table: Table,
    rowsOf: (input: Input) => readonly Row[],
    types: ColumnTypes<Row>,
    condition: Expression<boolean> = everyRow,
  ): InsertQueryBuilder<Tables, Table, InsertResult> {
    return db
      .insertInto(table)
      .columns(Object.keys(types) as (keyof Tables[Table] & string)[])
      .expression(sql`select * from ${this.given(rowsOf, types)} where ${condition}`);
  }
}

export const everyRow = sql<boolean>`true`;

const knownToBePostgres = new WeakMap<Queries, boolean>();

/** Remembered, since Kysely builds an introspector each time it is asked for one. */
export function isPostgres(db: Queries): boolean {
  if (!knownToBePostgres.has(db)) knownToBePostgres.set(db, db.introspection instanceof PostgresIntrospector);
  return knownToBePostgres.get(db)!;
}

export type Statement<Input, Row> = (db: Queries, input: Input) => Promise<Row[]>;

/** A query that is built once, for busy paths and long lists. Building a small query costs as much as running it. */
export function statement<Input, Row>(
  build: (slots: Slots<Input>, db: Queries) => { compile(db: Queries): CompiledQuery<Row> },
): Statement<Input, Row> {
  const byEngine = new Map<boolean, CompiledQuery<Row>>();
  return async (db, input) => {
    const onPostgres = isPostgres(db);
    let query = byEngine.get(onPostgres);
    if (!query) byEngine.set(onPostgres, (query = build(new Slots(onPostgres), db).compile(db)));
    const parameters = query.parameters.map((each) => (each instanceof Slot ? each.fill(input) : each));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
