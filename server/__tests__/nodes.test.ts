import { runTrial } from "../../bench/faults/trial";
import { spawnServer, type ServerProcess } from "../../scripts/support/server-process";
import { createApp } from "../app";
import { loadConfig } from "../config";
import { openCore } from "../core";
import { createCompany, createStorage, eventually, postgresUrl, queryPostgres, TestServer } from "./support";

test("after kill -9 under load, every acknowledged message is there once, in order and translated", async () => {
  const storage = await createStorage();
  const env = { ...storage.env, TRANSLATOR: "tagged", MODELS_URL: "off", RATE_LIMIT_FACTOR: "1000" };
  const core = await openCore(loadConfig(env));
  const started: ServerProcess[] = [];
  const serve = async () => started[started.push(await spawnServer(env)) - 1];
  try {
    const plan = { app: createApp(core), serve, members: 10, pauseMs: 50, nodeCount: postgresUrl ? 2 : 1 };
    const { acknowledged, reconnects } = await runTrial(plan, ({ killAndReplace }) => killAndReplace(0));
    expect(acknowledged).toBeGreaterThanOrEqual(20);
    expect(reconnects).toBeGreaterThan(0);
  } finally {
    await Promise.all(started.map((server) => server.stop("SIGKILL")));
    await core.close();
    await storage.remove();
  }
}, 180_000);

if (postgresUrl) {
  describe("two nodes", () => {
    let first: TestServer;
    let second: TestServer;
    beforeAll(async () => {
      first = await TestServer.start();
      second = await TestServer.start({ beside: first });
    });
    afterAll(async () => {
      await second.close();
      await first.close();
    });

    test("editing a person or a department does not wait for a ticket that is being stored", async () => {
      const { ada, omar, it } = await createCompany(first);
      await second.app.core.transact(async ({ db }) => {
        // The locks that a new row takes on those it refers to.
        await db.selectFrom("users").select("id").where("id", "=", omar.id).forKeyShare().execute();
        await db.selectFrom("departments").select("id").where("id", "=", it.id).forKeyShare().execute();
        expect(await ada.patch(`/admin/users/${omar.id}`, { language: "ar" })).toMatchObject({
          language: "ar",
        });
        expect(await ada.patch(`/admin/departments/${it.id}`, { agentIds: [] })).toMatchObject({
          agentIds: [],
        });
      });
    });

    test("an event far larger than one notification crosses whole", async () => {
      const { tom, omar, channel } = await createCompany(first);
      const [sender, reader] = [await tom.connect(), await omar.on(second).connect()];
      const body = '漢😀"\\ '.repeat(600).trim();
      await sender.send(channel.id, body);
      expect((await reader.waitFor("message.new")).message.body).toBe(body);
    });

    test("a node that loses its listener has its clients catch up, and hears events again", async () => {
      const { tom, omar, channel } = await createCompany(first);
      const reader = await omar.on(second).connect();
      await queryPostgres(
        first.storage.env.DATABASE_URL!,
        "select pg_terminate_backend(pid) from pg_stat_activity where application_name like '%listener' and datname = current_database()",
      );
      expect(await reader.closed).toBe(1012);

      await eventually(async () => {
        const [sender, back] = [await tom.connect(), await omar.on(second).connect()];
        await sender.send(channel.id, "Still there?");
        expect((await back.waitFor("message.new")).message.body).toBe("Still there?");
      }, 40_000);
    }, 60_000);
  });
}
