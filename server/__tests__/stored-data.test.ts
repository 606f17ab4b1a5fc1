import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { migrations } from "../migrations";
import { createStorage, runCli, TestServer } from "./support";
import { fillWithEverything, readEverything } from "./support/everything";

jest.setTimeout(120_000);

// For each format there is a backup of an invented company, and all that its members could read at the time.
// After adding a migration, run this file once with WRITE_FIXTURE=1. Never rewrite a released format's files.
const folder = path.join(__dirname, "fixtures");
const fixture = (format: number | string, ending: string) =>
  path.join(folder, `format-${format}.${ending}.gz`);
const formats = readdirSync(folder).flatMap((name) => /^format-(\d+)\.sqlite/.exec(name)?.[1] ?? []);

async function writeFixture() {
  const server = await TestServer.start();
  const tokens = await fillWithEverything(server);
  const answers = await readEverything(server, tokens);
  const backup = `${server.storage.env.DATA_DIR}/backup`;
  runCli(["backup", backup], server.storage.env);
  writeFileSync(fixture(migrations.length, "sqlite"), gzipSync(readFileSync(backup)));
  writeFileSync(
    fixture(migrations.length, "json"),
    gzipSync(JSON.stringify({ writtenAt: Date.now(), tokens, answers })),
  );
  await server.close();
}

test("the present format has a fixture", async () => {
  if (process.env.WRITE_FIXTURE) await writeFixture();
  expect(readdirSync(folder)).toContain(`format-${migrations.length}.sqlite.gz`);
});

for (const format of formats) {
  test(`data of format ${format} opens whole`, async () => {
    const { writtenAt, tokens, answers } = JSON.parse(
      String(gunzipSync(readFileSync(fixture(format, "json")))),
    );
    const storage = await createStorage();
    const backup = `${storage.env.DATA_DIR}/backup`;
    writeFileSync(backup, gunzipSync(readFileSync(fixture(format, "sqlite"))));
    expect(runCli(["restore", backup], storage.env)).toMatchObject({ status: 0, stderr: "" });

    const server = await TestServer.start({ storage, startAt: writtenAt });
    try {
      // A later release may add fields, but must keep these.
      expect(await readEverything(server, tokens)).toMatchObject(answers);
    } finally {
      await server.close();
    }
  });
}
