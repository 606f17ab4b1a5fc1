import { readFileSync, statSync, writeFileSync } from "node:fs";
import { loadConfig } from "../config";
import { openDatabase } from "../db/database";
import { formatOf } from "../db/migrate";
import { backUp, restore } from "../ops/backup";
import { createLog } from "../platform/log";
import {
  createStorage,
  eventually,
  postgresUrl,
  runCli,
  TestClient,
  TestServer,
  type Storage,
} from "./support";
import { fillWithEverything, readEverything } from "./support/everything";

jest.setTimeout(120_000);

let original: TestServer;
let tokens: Record<string, string>;
let expected: Record<string, unknown>;
let backup: string;
const targets: Storage[] = [];

beforeAll(async () => {
  original = await TestServer.start();
  tokens = await fillWithEverything(original);
  expected = await readEverything(original, tokens);
  backup = `${original.storage.env.DATA_DIR}/backup.sqlite`;
  expect(runCli(["backup", backup], original.storage.env)).toMatchObject({ status: 0, stderr: "" });
});
afterAll(async () => {
  await original.close();
  for (const target of targets) await target.remove();
});

const emptyStorage = async (serverUrl?: string | null) =>
  targets[targets.push(await createStorage(serverUrl)) - 1];

async function expectWhole(storage: Storage) {
  const server = await TestServer.start({ storage });
  try {
    expect(await readEverything(server, tokens)).toEqual(expected);
    await eventually(async () =>
      expect((await new TestClient(server, tokens.tom).get("/search?q=camion")).items).toHaveLength(1),
    );
  } finally {
    await server.stop();
  }
}

test("a backup taken while serving is private, and restores whole", async () => {
  expect(statSync(backup).mode & 0o077).toBe(0);
  const target = await emptyStorage();
  expect(runCli(["restore", backup], target.env)).toMatchObject({ status: 0, stderr: "" });
  await expectWhole(target);
});

test("nothing is overwritten, and a cut or foreign file is refused", async () => {
  expect(runCli(["backup", backup], original.storage.env).stderr).toContain("exists already");
  await original.stop();
  expect(runCli(["restore", backup], original.storage.env).stderr).toContain("already holds an organization");

  const target = await emptyStorage();
  const broken = `${target.env.DATA_DIR}/broken`;
  for (const bytes of [
    readFileSync(backup).subarray(0, 100_000),
    Buffer.from("name,email\n"),
    Buffer.alloc(0),
  ]) {
    writeFileSync(broken, bytes);
    expect(runCli(["restore", broken], target.env)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("not a whole backup"),
    });
  }
});

test("a backup of a database that was never served is refused", async () => {
  const { env } = await emptyStorage();
  expect(runCli(["backup", `${env.DATA_DIR}/nothing`], env)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/Check (DATA_DIR|DATABASE_URL)/),
  });
});

test("a backup leaves an older database in its format", async () => {
  const config = loadConfig((await emptyStorage()).env);
  const { db } = await openDatabase(config, createLog("silent"), { format: 3 });
  try {
    await backUp(config, `${config.dataDir}/older`);
    expect(await formatOf(db)).toBe(3);
  } finally {
    await db.destroy();
  }
  await restore(loadConfig((await emptyStorage()).env), `${config.dataDir}/older`);
});

if (postgresUrl) {
  test("a company goes from PostgreSQL to SQLite by a backup, and back with one command", async () => {
    const sqlite = await emptyStorage(null);
    expect(runCli(["restore", backup], sqlite.env).status).toBe(0);
    await expectWhole(sqlite);

    const postgres = await emptyStorage();
    expect(runCli(["move-to-postgres"], { ...postgres.env, DATA_DIR: sqlite.env.DATA_DIR })).toMatchObject({
      status: 0,
      stderr: "",
    });
    await expectWhole(postgres);
  });
}
