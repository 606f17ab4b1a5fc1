import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Command } from "commander";
import { startLoopbackRegistry } from "../../translation/models/__tests__/loopback-registry";
import { addModelsCommands } from "../models";

let root, registry, printed;

async function models(...args) {
  const program = new Command();
  addModelsCommands(program);
  printed = [];
  await program.parseAsync(["models", ...args], { from: "user" });
  return printed.join("\n");
}

beforeEach(async () => {
  root = mkdtempSync(path.join(tmpdir(), "models-command-"));
  const folder = path.join(root, "published/es-en");
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, "model.esen.bin"), Buffer.alloc(2_000_000));
  writeFileSync(path.join(folder, "vocab.esen.spm"), "words");
  registry = await startLoopbackRegistry({ modelsDir: path.dirname(folder), aliases: { "en-es": "es-en" } });
  jest.replaceProperty(process, "env", { MODELS_DIR: path.join(root, "models"), MODELS_URL: registry.url });
  jest.spyOn(console, "log").mockImplementation((line) => printed.push(line));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await registry.close();
  rmSync(root, { recursive: true });
});

test("adds a language with progress, and lists it", async () => {
  expect(await models("list")).toContain("No models");
  expect(await models("add", "es-MX")).toMatch(
    /es: 50% of 4 MB from 127[^]*100%[^]*ready, to and from English/,
  );
  expect(await models("list")).toMatch(/en-es +2 MB\n +es-en +2 MB/);
});

test("carries on past a language that fails, then names the cause and the ways on", async () => {
  await expect(models("add", "ht", "es")).rejects.toThrow(/no released model for ht[^]*MODELS_URL/);
  expect(await models("list")).toContain("es-en");
  await expect(models("add", "Spanish")).rejects.toThrow("not a language code");
});
