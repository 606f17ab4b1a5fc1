import { sql, type Kysely } from "kysely";
import { migrations } from "../migrations";
import { OperatorError } from "../platform/operator-error";
import type { Database } from "./database";

const migrationLockId = 727_001;

/** All or nothing on both engines, which Kysely's own migrator is not on SQLite. */
export async function migrate({ db, engine }: Database): Promise<void> {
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
      const applied = (await tx.selectFrom("migrations").select("version").execute()).length;
      if (applied > migrations.length) {
        throw new OperatorError(
          `This database has format ${applied}, and this release knows formats up to ${migrations.length}. Upgrade the server, or restore an older backup.`,
        );
      }
      for (const [index, change] of migrations.entries()) {
        if (index < applied) continue;
        await change(tx as unknown as Kysely<unknown>, engine);
        await tx
          .insertInto("migrations")
          .values({ version: index + 1 })
          .execute();
      }
    });
}
