import { sql, type Kysely } from "kysely";
import { rowsPerStatement } from "../db/columns";
import type { Queries } from "../db/tables";

type AnyTables = Kysely<Record<string, Record<string, unknown>>>;

export interface TableShape {
  name: string;
  columns: string[];
  key: string[];
}

/** Pictures are large, so fewer are held at once. */
const imagesPerStatement = 20;

/**
 * The tables that hold records, in the order in which they were made, so that each comes after those it refers to.
 * Read from a SQLite database, which is one end of every copy. The search index differs by engine, and rebuilds itself.
 */
export async function recordTables(sqlite: Queries): Promise<TableShape[]> {
  const { rows: tables } = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table' and name not like 'sqlite%' and name not like '%search%' and name <> 'migrations' order by rowid
  `.execute(sqlite);
  const shapes: TableShape[] = [];
  for (const { name } of tables) {
    const { rows } = await sql<{
      name: string;
      pk: number;
    }>`select name, pk from pragma_table_info(${name}) order by pk`.execute(sqlite);
    shapes.push({
      name,
      columns: rows.map((column) => column.name),
      key: rows.filter(({ pk }) => pk > 0).map((column) => column.name),
    });
  }
  return shapes;
}

/** Copies a page at a time, so that memory does not grow with the data. */
export async function copyTables(tables: TableShape[], from: Queries, to: Queries): Promise<void> {
  const [source, target] = [from, to] as unknown as [AnyTables, AnyTables];
  for (const { name, columns, key } of tables) {
    if (key.length === 0) throw new Error(`${name} has no primary key to copy it by.`);
    const keyColumns = sql.join(key.map((column) => sql.ref(column)));
    const firstPage = source
      .selectFrom(name)
      .select(columns)
      .orderBy(keyColumns)
      .limit(name === "images" ? imagesPerStatement : rowsPerStatement);
    let rows = await firstPage.execute();
    while (rows.length > 0) {
      await target.insertInto(name).values(rows).execute();
      const lastKey = key.map((column) => rows.at(-1)?.[column]);
      rows = await firstPage.where(sql<boolean>`(${keyColumns}) > (${sql.join(lastKey)})`).execute();
    }
  }
}
