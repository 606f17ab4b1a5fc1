import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createModelEngine, type ModelEngine, type ModelEngineOptions } from "../model-engine";

const engines: ModelEngine[] = [];
const folders: string[] = [];

afterEach(() => Promise.all(engines.splice(0).map((engine) => engine.close())));
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

export function temporaryFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), "engine-")));
  return folders.at(-1)!;
}

/** An engine that is closed after the test. It translates from `es` to `en` unless told otherwise. */
export function startEngine(options: Omit<ModelEngineOptions, "log">) {
  const log = { warn: jest.fn() };
  const engine = createModelEngine({ maxChildren: 1, log, ...options });
  engines.push(engine);
  const translate = (sentences: string[], request = {}) =>
    engine.translate({ sentences, from: "es", to: "en", priority: "live", ...request });
  return { engine, translate, log };
}
