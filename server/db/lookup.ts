import { createBatcher } from "../platform/batcher";
import { groupBy } from "../platform/collections";
import { rowsPerStatement } from "./columns";
import { isPostgres, statement, type Statement } from "./statement";
import type { Queries } from "./tables";

type Keys = readonly string[];

/**
 * A statement that finds rows by a list of values of their `key`. On PostgreSQL a round trip costs more than such a query, so
 * calls outside transactions that come together share one, which starts after each of them. Callers must not change the rows.
 */
export function lookup<Key extends string, Row extends Record<Key, string | null>>(
  key: Key,
  build: Parameters<typeof statement<Keys, Row>>[0],
): Statement<Keys, Row> {
  const select = statement(build);
  const batchers = new WeakMap<Queries, (keys: Keys) => Promise<Row[]>>();

  async function selectForAll(db: Queries, lists: Keys[]): Promise<Row[][]> {
    const found = groupBy(await select(db, [...new Set(lists.flat())]), (row): string | null => row[key]);
    return lists.map((keys) => [...new Set(keys)].flatMap((each) => found.get(each) ?? []));
  }

  return async (db, keys) => {
    if (keys.length === 0) return [];
    if (db.isTransaction || !isPostgres(db)) return select(db, keys);
    let share = batchers.get(db);
    if (!share) {
      share = createBatcher((lists: Keys[]) => selectForAll(db, lists), {
        capacity: rowsPerStatement,
        weightOf: ({ length }) => length,
      });
      batchers.set(db, share);
    }
    return share(keys);
  };
}
