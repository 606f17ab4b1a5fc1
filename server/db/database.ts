import { mkdirSync } from "node:fs";
import path from "node:path";
import { Kysely } from "kysely";
import type { Logger } from "pino";
import type { Config } from "../config";
import { OperatorError } from "../platform/operator-error";
import { migrate } from "./migrate";
import { postgresDialect } from "./postgres-driver";
import { sqliteDialect } from "./sqlite-driver";
import type { Engine, Queries, Tables } from "./tables";

export interface Database {
  db: Queries;
  engine: Engine;
}

export type DatabaseLocation = Pick<Config, "dataDir" | "databaseUrl">;

export function sqlitePath(dataDir: string): string {
  return path.join(dataDir, "messaging.sqlite");
}

export interface OpenOptions {
  /** The format to bring it up to, where not this release's. With 0 it is left as it is. */
  format?: number;
  /** Hears each statement. */
  onQuery?: (sql: string) => void;
}

/** Opens the database and brings it up to this release's format. */
export async function openDatabase(
  { dataDir, databaseUrl }: DatabaseLocation,
  log: Logger,
  { format, onQuery }: OpenOptions = {},
): Promise<Database> {
  try {
    if (!databaseUrl) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const db = new Kysely<Tables>({
      dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(sqlitePath(dataDir)),
      log: onQuery && (({ query }) => onQuery(query.sql)),
    });
    const database: Database = { db, engine: databaseUrl ? "postgres" : "sqlite" };
    await migrate(database, format).catch(async (error: unknown) => {
      await db.destroy();
      throw error;
    });
    return database;
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot open the database in ${databaseUrl ? "DATABASE_URL" : "DATA_DIR"}: ${message || code}`,
    );
  }
}
