import { sql, type Kysely } from "kysely";
import { migrations } from "../migrations";
import { OperatorError } from "../platform/operator-error";
import type { Database } from "./database";
import type { Queries } from "./tables";

const migrationLockId = 727_001;

export async function formatOf(db: Queries): Promise<number> {
  return (await sql`select version from migrations`.execute(db)).rows.length;
}

/** All or nothing on both engines, which Kysely's own migrator is not on SQLite. */
export async function migrate({ db, engine }: Database, format = migrations.length): Promise<void> {
  await db
    .withTables<{ migrations: { version: number } }>()
    .transaction()
    .execute(async (tx) => {
      if (engine === "postgres") await sql`select pg_advisory_xact_lock(${migrationLockId})`.execute(tx);
      await tx.schema
        .createTable("migrations")
        .ifNotExists()
        .addColumn("version", "integer", (column) => column.primaryKey())
        .execute();
      const applied = await formatOf(tx as unknown as Queries);
      if (applied > migrations.length) {
        throw new OperatorError(
          `This database has format ${applied}, and this release knows formats up to ${migrations.length}. Upgrade the server, or restore an older backup.`,
        );
      }
      for (const [index, change] of migrations.slice(0, format).entries()) {
        if (index < applied) continue;
        await change(tx as unknown as Kysely<unknown>, engine);
        await tx
          .insertInto("migrations")
          .values({ version: index + 1 })
          .execute();
      }
    });
}
