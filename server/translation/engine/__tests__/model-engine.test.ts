import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, truncateSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createModelStore } from "../../models/model-store";
import { writeModelFolder } from "./generated-model";
import { startEngine, temporaryFolder } from "./support";

const SHAPE = { width: 64, decoderDepth: 1, feedForward: 64, sourceWords: 50, endBias: 1.5 };
const WORDS = expect.stringMatching(/^s\d+( s\d+)*$/);
const modelsDir = temporaryFolder();
const many = (count) => Array.from({ length: count }, (_, index) => `s${2 + (index % 48)} s3 s4 s5 s6`);

beforeAll(() => {
  for (const name of ["es-en", "fr-en", "de-en"]) writeModelFolder(path.join(modelsDir, name), SHAPE);
  writeModelFolder(path.join(modelsDir, "it-en"), { ...SHAPE, endBias: -50 });
});

test("starts no child until there is work, and leaves none after closing", async () => {
  const { engine, translate } = startEngine({ modelsDir });
  expect([engine.supports("es", "en"), engine.supports("en", "es")]).toEqual([true, false]);
  expect(await translate([])).toEqual([]);
  await expect(translate(["s2"], { from: "ht" })).rejects.toThrow("No ht-en model");
  expect(engine.childPids()).toEqual([]);

  expect(await translate(["", "s2 s3", " "])).toEqual(["", WORDS, " "]);
  expect(await translate(["s2", "s3 s4"], { from: "it" })).toEqual([null, null]);

  const [pid] = engine.childPids();
  const cutOff = expect(translate(many(500))).rejects.toThrow("closed");
  await engine.close();
  await cutOff;
  expect(() => process.kill(pid, 0)).toThrow("ESRCH");
  await expect(translate(["s2"])).rejects.toThrow("closed");
});

test("a crash fails the work under way, and what was waiting is done by a new child", async () => {
  const { engine, translate, log } = startEngine({ modelsDir });
  await translate(["s2"]);
  const [pid] = engine.childPids();
  process.kill(pid, "SIGKILL");

  const [lost, waiting] = await Promise.allSettled([
    translate(["s7 s8"]),
    translate(["s2"], { priority: "backlog" }),
  ]);
  expect(lost).toMatchObject({ reason: { message: expect.stringContaining("ended") } });
  expect(waiting).toMatchObject({ value: [WORDS] });
  expect(engine.childPids()).not.toContain(pid);
  expect(JSON.stringify(log.warn.mock.calls)).toMatch(/^(?!.*s7).*es-en/);
});

test("a child that hangs is replaced", async () => {
  const { engine, translate } = startEngine({ modelsDir });
  const before = await translate(["s2"]);
  process.kill(engine.childPids()[0], "SIGSTOP");

  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "performance"] });
  const hung = expect(translate(["s2"])).rejects.toThrow("stopped answering");
  await jest.advanceTimersByTimeAsync(30_000);
  jest.useRealTimers();
  await hung;
  expect(await translate(["s2"])).toEqual(before);
});

test("a damaged model fails its own direction only, and works once mended", async () => {
  const folder = temporaryFolder();
  cpSync(modelsDir, folder, { recursive: true });
  truncateSync(path.join(folder, "fr-en/model.test.bin"), 20_000);
  writeFileSync(path.join(folder, "de-en/vocab.test.spm"), "not a vocabulary");
  writeFileSync(path.join(folder, "it-en/model.test.bin"), "<html>Not found</html>");
  const store = createModelStore(folder);
  const { translate } = startEngine({ modelsDir: folder, store });

  await expect(translate(["s2"], { from: "fr" })).rejects.toThrow(/fr-en.*cut short/);
  await expect(translate(["s2"], { from: "de" })).rejects.toThrow(/de-en.*vocabulary/);
  await expect(translate(["s2"], { from: "it" })).rejects.toThrow(/it-en.*format/);
  expect(await translate(["s2"])).toEqual([WORDS]);

  cpSync(modelsDir, folder, { recursive: true });
  expect(await translate(["s2"], { from: "fr" })).toEqual([WORDS]);
});

test("a pile of work starts a second child, which gives way when its memory is needed", async () => {
  const { engine, translate } = startEngine({ modelsDir, maxChildren: 4, memoryCapMb: 335 });
  const sentences = many(1500);
  const results = await translate(sentences, { priority: "backlog" });
  expect(results).toEqual(sentences.map(() => WORDS));
  expect(engine.childPids()).toHaveLength(2);

  await translate(["s2"], { from: "fr" });
  expect(engine.childPids()).toHaveLength(1);
});

test("with room for one model only, languages take turns", async () => {
  const { translate } = startEngine({ modelsDir, memoryCapMb: 170 });
  const results = await Promise.all(["es", "fr", "es"].map((from) => translate(["s2"], { from })));
  expect([...results, await translate(["s2"])]).toEqual(Array(4).fill([WORDS]));
});

test("translates on the WebAssembly runtime where the native one is not installed", async () => {
  const hideNative = path.join(temporaryFolder(), "hide-native.cjs");
  writeFileSync(
    hideNative,
    `const Module = require("node:module"), load = Module._load;
     Module._load = (name, ...rest) => load(name === "onnxruntime-node" ? "not-installed" : name, ...rest);`,
  );
  const native = await startEngine({ modelsDir }).translate(many(3));
  const environment = jest.replaceProperty(process, "env", {
    ...process.env,
    NODE_OPTIONS: `--require "${hideNative}"`,
  });
  const portable = await startEngine({ modelsDir }).translate(many(3)).finally(environment.restore);
  expect(portable).toEqual(native);
});

test("the child exits when its parent is killed", async () => {
  const script = `require(${JSON.stringify(path.join(__dirname, "../model-engine"))})
    .createModelEngine({ modelsDir: ${JSON.stringify(modelsDir)}, log: console })
    .translate({ sentences: ["s2"], from: "es", to: "en", priority: "live" })
    .then(() => process.kill(process.pid, "SIGKILL"))`;
  const parent = spawn(process.execPath, ["--require", "tsx/cjs", "--eval", script]);
  parent.stderr.resume();
  // The child shares its parent's standard error, which closes only when both are gone.
  expect(await once(parent, "close")).toEqual([null, "SIGKILL"]);
});
