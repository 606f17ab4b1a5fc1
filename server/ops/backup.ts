import { existsSync } from "node:fs";
import { chmod, copyFile, mkdir, mkdtemp, open, rename, rm } from "node:fs/promises";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import type { Config } from "../config";
import { lockDataDir } from "../db/data-dir-lock";
import { openDatabase, sqlitePath, type DatabaseLocation } from "../db/database";
import { formatOf } from "../db/migrate";
import type { Queries } from "../db/tables";
import { createLog } from "../platform/log";
import { OperatorError } from "../platform/operator-error";
import { copyTables, recordTables } from "./copy-tables";

// A backup is a SQLite database, whichever engine it was taken from.

type Use = (db: Queries) => Promise<void>;

async function withDatabase(location: DatabaseLocation, use: Use, format?: number): Promise<void> {
  const { db } = await openDatabase(location, createLog("warn"), { format });
  await use(db).finally(() => db.destroy());
}

function withSqlite(dataDir: string, use: Use, format?: number): Promise<void> {
  return withDatabase({ dataDir, databaseUrl: null }, use, format);
}

/** Work is done beside its destination and renamed into place, so that a failure leaves nothing half-written there. */
async function withScratchFolder(parent: string, use: (folder: string) => Promise<void>): Promise<void> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(path.join(parent, ".unfinished-"));
  await use(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

async function putInPlace(finished: string, destination: string): Promise<void> {
  await chmod(finished, 0o600);
  const file = await open(finished, "r+");
  await file.sync().finally(() => file.close());
  await rename(finished, destination);
}

async function whileServerIsStopped(dataDir: string, work: () => Promise<void>): Promise<void> {
  const unlock = lockDataDir(dataDir);
  await work().finally(unlock);
}

async function refuseUnlessEmpty(db: Queries): Promise<void> {
  if (await db.selectFrom("organizations").select("id").limit(1).executeTakeFirst()) {
    throw new OperatorError(
      "The target already holds an organization, so nothing was changed. Use an empty DATA_DIR or database.",
    );
  }
}

function requireSqliteFile(dataDir: string): string {
  if (!existsSync(sqlitePath(dataDir)))
    throw new OperatorError(`There is no database in ${dataDir}. Check DATA_DIR.`);
  return sqlitePath(dataDir);
}

function checkBackup(file: string): void {
  try {
    const backup = new Sqlite(file, { fileMustExist: true });
    try {
      const verdict = backup.pragma("quick_check(1)", { simple: true });
      if (verdict !== "ok") throw new Error(String(verdict));
      backup.prepare("select 1 from migrations, organizations");
    } finally {
      backup.close();
    }
  } catch (error) {
    throw new OperatorError(`This is not a whole backup: ${(error as Error).message}`);
  }
}

function fillPostgres(config: Config, sqlite: Queries): Promise<void> {
  return withDatabase(config, (postgres) =>
    postgres.transaction().execute(async (target) => {
      await refuseUnlessEmpty(target);
      await copyTables(await recordTables(sqlite), sqlite, target);
    }),
  );
}

function copyPostgres(postgres: Queries, dataDir: string): Promise<void> {
  return postgres
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (snapshot) => {
      // Writing out a large copy leaves this transaction idle for long.
      await sql`set local idle_in_transaction_session_timeout = 0`.execute(snapshot);
      const format = await formatOf(snapshot);
      if (format === 0) throw new OperatorError("The database is empty. Check DATABASE_URL.");
      const fill: Use = async (copy) => {
        const tables = await recordTables(copy);
        await copy.transaction().execute((target) => copyTables(tables, snapshot, target));
      };
      await withSqlite(dataDir, fill, format);
    });
}

/** Copies one moment's state, and holds up no writer. It migrates nothing, since an older release may be serving. */
export async function backUp(config: Config, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
  await withScratchFolder(path.dirname(file), async (scratch) => {
    if (config.databaseUrl) {
      await withDatabase(config, (postgres) => copyPostgres(postgres, scratch), 0);
    } else {
      const live = new Sqlite(requireSqliteFile(config.dataDir));
      live.prepare("vacuum into ?").run(sqlitePath(scratch));
      live.close();
    }
    await putInPlace(sqlitePath(scratch), file);
  });
}

export async function restore(config: Config, file: string): Promise<void> {
  if (!existsSync(file)) throw new OperatorError(`There is no file at ${file}.`);
  await withScratchFolder(config.dataDir, async (scratch) => {
    // An older backup is migrated as it opens, so a copy is opened.
    await copyFile(file, sqlitePath(scratch));
    await chmod(sqlitePath(scratch), 0o600);
    checkBackup(sqlitePath(scratch));
    await withSqlite(scratch, async (backup) =>
      config.databaseUrl ? fillPostgres(config, backup) : undefined,
    );
    if (config.databaseUrl) return;
    await whileServerIsStopped(config.dataDir, async () => {
      await withDatabase(config, refuseUnlessEmpty);
      await putInPlace(sqlitePath(scratch), sqlitePath(config.dataDir));
    });
  });
}

export async function moveToPostgres(config: Config): Promise<void> {
  if (!config.databaseUrl)
    throw new OperatorError("Set DATABASE_URL to the empty PostgreSQL database to move to.");
  requireSqliteFile(config.dataDir);
  await whileServerIsStopped(config.dataDir, () =>
    withSqlite(config.dataDir, (sqlite) => fillPostgres(config, sqlite)),
  );
}
