import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";

/** A PostgreSQL server on which tests may create databases. Without it they use SQLite. */
export const postgresUrl = process.env.TEST_DATABASE_URL || undefined;

export async function queryPostgres(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

export interface Storage {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

/** An empty data folder and, given a PostgreSQL server, an empty database. */
export async function createStorage(serverUrl: string | null = postgresUrl ?? null): Promise<Storage> {
  const env: Storage["env"] = { DATA_DIR: mkdtempSync(path.join(tmpdir(), "messaging-test-")) };
  const name = `test_${randomBytes(8).toString("hex")}`;
  if (serverUrl) {
    await queryPostgres(serverUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(serverUrl), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (serverUrl) await queryPostgres(serverUrl, `drop database ${name} with (force)`);
    },
  };
}
