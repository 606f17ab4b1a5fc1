import {
  createOrganization,
  eventually,
  postgresUrl,
  TestServer,
  type TestServerOptions,
} from "../../__tests__/support";
import type { Job } from "../queue/job";
import { Scheduler } from "../queue/scheduler";
import type { Priority } from "../sentence-engine";
import { ScriptedEngine } from "./scripted-engine";

const inEnglish = (sentence: string) => sentence.replace("Entrada a las", "Start at");
const never = () => new Promise<string>(() => {});
const servers: TestServer[] = [];
afterEach(async () => {
  for (const server of servers.splice(0).reverse()) await server.close();
});

async function startNode(engine: ScriptedEngine, options: TestServerOptions = {}) {
  const server = await TestServer.start({ translation: { engine }, ...options });
  servers.push(server);
  return server;
}

async function setUp(answer: ScriptedEngine["answer"] = inEnglish) {
  const engine = new ScriptedEngine(answer);
  const server = await startNode(engine);
  const { orgId } = await createOrganization(server);
  const service = () => server.app.subjects.translations;
  const textOf = (textId: string, body: string) => ({
    kind: "message" as const,
    textId,
    orgId,
    body,
    sourceLang: "es",
  });
  const heard: string[] = [];
  service().onSettled("message", async (_tx, settled) => {
    heard.push(...settled.map(({ translations, translationState }) => translations.en ?? translationState));
  });
  const write = (id: string, body: string, priority: Priority = "live") =>
    server.app.core.transact(async (tx) => {
      await service().forget(tx, [id]);
      await service().owe(tx, [{ ...textOf(id, body), languages: ["es", "en"] }], priority);
    });
  const read = async (id: string, body: string, language = "en") =>
    (await service().read([textOf(id, body)], language))[0]!;
  const reads = (id: string, body: string, expected: object) =>
    eventually(async () => expect(await read(id, body)).toMatchObject(expected));
  return { engine, server, service, textOf, heard, write, read, reads };
}

const startAt8 = { translationState: "done", translations: { en: "Start at 8" } };

test("a text that cannot be stored holds back no other", async () => {
  const { server, service, textOf, reads } = await setUp();
  service().onSettled("message", async (_tx, settled) => {
    if (settled.some(({ textId }) => textId === "faulty")) throw new Error("Refused");
  });
  const owed = ["faulty", "sound"].map((id) => ({ ...textOf(id, "Entrada a las 8"), languages: ["en"] }));
  await server.app.core.transact((tx) => service().owe(tx, owed, "live"));
  await reads("sound", "Entrada a las 8", startAt8);
});

test("a text costs one insert and one update, and nothing where no translation is needed", async () => {
  const { server, write, heard } = await setUp();
  server.queries.length = 0;
  await write("emoji", "👍 @Tom");
  await write("words", "Entrada a las 8");
  await eventually(() => expect(heard).toEqual(["Start at 8"]));
  const statements = server.queries.filter(
    (sql) => sql.includes("translations") && !sql.startsWith("delete"),
  );
  expect(statements.map((sql) => /insert|update/.exec(sql)?.[0])).toEqual(["insert", "update"]);
});

test("a rolled-back text is never translated", async () => {
  const { server, service, textOf, write, heard, engine } = await setUp();
  const rolledBack = server.app.core.transact(async (tx) => {
    await service().owe(tx, [{ ...textOf("lost", "Entrada a las 7"), languages: ["en"] }], "live");
    throw new Error("refused");
  });
  await expect(rolledBack).rejects.toThrow("refused");
  await write("kept", "Entrada a las 8");
  await eventually(() => expect(heard).toEqual(["Start at 8"]));
  expect(engine.sentences).toHaveLength(1);
});

test("the late translation of an edited text is discarded", async () => {
  let finishFirst!: () => void;
  const { engine, write, read, heard } = await setUp((sentence) =>
    sentence.includes("8")
      ? new Promise((resolve) => (finishFirst = () => resolve(inEnglish(sentence))))
      : inEnglish(sentence),
  );
  await write("a", "Entrada a las 8");
  await eventually(() => expect(engine.sentences).toHaveLength(1));
  await write("a", "Entrada a las 9");
  await eventually(() => expect(heard).toEqual(["Start at 9"]));
  finishFirst();
  // A reader who fetched the old words just before the edit does not bring them back either.
  await read("a", "Entrada a las 8");
  await write("b", "Entrada a las 10");
  await eventually(() => expect(heard).toEqual(["Start at 9", "Start at 10"]));
  expect((await read("a", "Entrada a las 9")).translations).toEqual({ en: "Start at 9" });
});

test("history is translated as it is read, once, behind live messages", async () => {
  const { engine, read, reads } = await setUp();
  expect((await read("old", "Entrada a las 8", "es-MX")).translationState).toBe("not_needed");
  const first = await Promise.all([read("old", "Entrada a las 8"), read("old", "Entrada a las 8", "en-GB")]);
  expect(first[0].translationState).toBe("pending");
  await reads("old", "Entrada a las 8", startAt8);
  expect(engine.requests.map(({ priority }) => priority)).toEqual(["backlog"]);
});

test("a live message overtakes a backlog that is stuck", async () => {
  const { service, textOf, write, heard } = await setUp((sentence, { priority }) =>
    priority === "live" ? inEnglish(sentence) : never(),
  );
  await service().read(
    Array.from({ length: 600 }, (_, index) => textOf(`old-${index}`, `Limpia la mesa ${index}`)),
    "en",
  );
  await write("new", "Entrada a las 8");
  await eventually(() => expect(heard).toEqual(["Start at 8"]));
  expect(await service().backlog()).toBe(600);
});

test("one crash goes unnoticed; a longer fault reads as unavailable until the engine is back", async () => {
  let crashes = 1;
  const { server, write, heard } = await setUp((sentence) =>
    crashes-- > 0 ? Promise.reject(new Error("crashed")) : inEnglish(sentence),
  );
  await write("a", "Entrada a las 7");
  await eventually(() => expect(heard).toEqual(["Start at 7"]));

  crashes = 4;
  await write("b", "Entrada a las 8");
  await eventually(() => {
    server.clock.advance(200);
    expect(heard).toEqual(["Start at 7", "unavailable", "Start at 8"]);
  });
  expect(server.logLines.join()).not.toContain("Entrada");
});

test("a result that fails its checks is final", async () => {
  const { service, write, reads } = await setUp(() => "");
  await write("a", "Entrada a las 8");
  await reads("a", "Entrada a las 8", { translationState: "unavailable", translations: {} });
  expect(await service().backlog()).toBe(0);
});

test("a restart finishes what was under way, and what had no model", async () => {
  const { engine, server, service, write, reads, heard } = await setUp(never);
  await write("under way", "Entrada a las 8");
  await eventually(() => expect(engine.sentences).toHaveLength(1));
  engine.supports = () => false;
  await write("no model", "Entrada a las 9");
  await eventually(() => expect(heard).toEqual(["unavailable"]));

  Object.assign(engine, { answer: inEnglish, supports: () => true });
  await server.restart();
  await eventually(async () => expect(await service().backlog()).toBe(0));
  await reads("under way", "Entrada a las 8", startAt8);
  await reads("no model", "Entrada a las 9", { translations: { en: "Start at 9" } });
});

test("the claim of a node that died runs out", async () => {
  const { engine, server, write, reads } = await setUp(never);
  await write("a", "Entrada a las 8");
  await eventually(() => expect(engine.sentences).toHaveLength(1));
  await server.app.core.db.updateTable("translations").set({ claim: "a dead node's" }).execute();
  engine.answer = inEnglish;
  server.clock.advance(60_000);
  await reads("a", "Entrada a las 8", startAt8);
});

(postgresUrl ? test : test.skip)("two nodes share a backlog and translate each text once", async () => {
  const { engine, server, service, textOf } = await setUp(never);
  await service().read(
    Array.from({ length: 500 }, (_, index) => textOf(`old-${index}`, `Entrada a las ${index}`)),
    "en",
  );
  await eventually(() => expect(engine.sentences).not.toEqual([]));
  await server.stop();
  const engines = [new ScriptedEngine(inEnglish), new ScriptedEngine(inEnglish)];
  const [node] = await Promise.all(engines.map((own) => startNode(own, { beside: server })));
  await eventually(async () => expect(await node!.app.subjects.translations.backlog()).toBe(0));

  expect(engines.flatMap((own) => own.sentences)).toHaveLength(500);
});

test("channels take turns, and a busy one leaves room for the others", async () => {
  const started: string[] = [];
  const finish: (() => void)[] = [];
  const scheduler = new Scheduler({ total: 8000, lane: 4000 }, (job) => {
    started.push(job.textId);
    return new Promise((resolve) => finish.push(resolve));
  });
  const job = (textId: string, length: number) =>
    ({ textId, lane: textId[0], body: "x".repeat(length), targets: [{}] }) as Job;
  scheduler.add([job("a1", 4000), job("a2", 4000), job("a3", 4000)]);
  scheduler.add([job("b1", 10)]);
  scheduler.add([job("c1", 4000), job("c2", 4000), job("d1", 10)]);
  expect(started).toEqual(["a1", "b1", "c1"]);
  while (finish.length > 0) await Promise.resolve(finish.shift()!()).then(() => {});
  expect(started.slice(3)).toEqual(["a2", "d1", "c2", "a3"]);
});
