import { randomBytes } from "node:crypto";
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createModelInstaller } from "../model-installer";
import { createModelStore } from "../model-store";
import { startLoopbackRegistry } from "./loopback-registry";

const MODEL_BYTES = 300_000;
const PUBLISHED = {
  "es-en": ["model.esen.intgemm.alphas.bin", "vocab.esen.spm", "lex.50.50.esen.s2t.bin"],
  "en-es": ["model.enes.intgemm.alphas.bin", "vocab.enes.spm"],
  "en-zh_hant": ["model.enzh.intgemm.alphas.bin", "srcvocab.enzh.spm", "trgvocab.enzh.spm"],
};

let root, published, registry, store, installer;

beforeEach(async () => {
  root = mkdtempSync(path.join(tmpdir(), "installer-"));
  published = path.join(root, "published");
  for (const [folder, names] of Object.entries(PUBLISHED)) {
    mkdirSync(path.join(published, folder), { recursive: true });
    for (const name of names) writeFileSync(path.join(published, folder, name), randomBytes(MODEL_BYTES));
  }
  registry = await startLoopbackRegistry({ modelsDir: published });
  store = createModelStore(path.join(root, "models"));
  installer = createModelInstaller({ store, modelsUrl: registry.url });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await installer.close();
  await registry.close();
  rmSync(root, { recursive: true });
});

test("calls nobody until asked, then says what is offered and how large it is", async () => {
  expect(registry.requests).toEqual([]);
  expect(installer.source).toBe(new URL(registry.url).host);
  expect(await installer.offers(["en", "es", "zh-Hant", "ht"])).toEqual([
    { language: "es", toEnglish: "offered", fromEnglish: "offered", bytes: 2 * MODEL_BYTES },
    { language: "zh-Hant", toEnglish: "none", fromEnglish: "offered", bytes: MODEL_BYTES },
    { language: "ht", toEnglish: "none", fromEnglish: "none", bytes: 0 },
  ]);
});

test("installs both directions under their own names, with progress, and only once", async () => {
  const progress = [];
  await Promise.all([installer.install("es"), installer.install("es", (step) => progress.push(step))]);
  await installer.install("es");

  expect(store.has("es", "en") && store.has("en", "es")).toBe(true);
  expect(readdirSync(store.folder)).toEqual(["en-es", "es-en"]);
  const names = PUBLISHED["es-en"].slice(0, 2);
  expect(readdirSync(path.join(store.folder, "es-en"))).toEqual(names);
  for (const name of names) {
    const read = (folder) => readFileSync(path.join(folder, "es-en", name));
    expect(read(store.folder).equals(read(published))).toBe(true);
  }
  expect(progress.length).toBeGreaterThan(2);
  expect(progress.at(-1)).toEqual({ doneBytes: 2 * MODEL_BYTES, totalBytes: 2 * MODEL_BYTES });
  expect(registry.requests).toHaveLength(5);
  expect(await installer.offers(["es"])).toMatchObject([{ toEnglish: "installed", bytes: 0 }]);
});

test("installs a language that has one direction, two vocabularies and a script in its code", async () => {
  await installer.install("zh-Hant");
  expect(store.directions()).toEqual([{ from: "en", to: "zh-Hant" }]);
  expect(store.filesOf({ from: "en", to: "zh-Hant" })).toMatchObject({
    sourceVocabulary: expect.stringMatching(/srcvocab.enzh.spm$/),
    targetVocabulary: expect.stringMatching(/trgvocab.enzh.spm$/),
  });
});

test("takes released entries only, base-memory first", async () => {
  const [entry] = registry.listing.models["es-en"];
  const variant = (architecture, releaseStatus, uncompressedSize) => ({
    architecture,
    releaseStatus,
    files: { ...entry.files, model: { ...entry.files.model, uncompressedSize } },
  });
  registry.listing.models["en-es"] = [
    variant("base-memory", "Nightly", 1),
    variant("base", null, 2),
    null,
    {},
  ];
  registry.listing.models["es-en"] = [
    variant("new-kind", "Release", 3),
    variant("base", "Release Desktop", 4),
    variant("base-memory", "Nightly", 5),
    variant("base-memory", "Release Android", 6),
  ];
  expect(await installer.offers(["es"])).toMatchObject([
    { toEnglish: "offered", fromEnglish: "none", bytes: 6 },
  ]);
});

test.each([
  ["cut", "interrupted"],
  ["corrupt", "corrupt"],
  ["garbled", "corrupt"],
  ["missing", "missing_file"],
  ["down", "unreachable"],
])("a %s download fails as %s, leaves nothing behind, and can be tried again", async (fault, reason) => {
  mkdirSync(store.folder);
  registry.fault = fault;
  await expect(installer.install("es")).rejects.toMatchObject({ reason });
  expect(readdirSync(store.folder)).toEqual([]);

  registry.fault = null;
  await installer.install("es");
  expect(store.has("es", "en")).toBe(true);
});

test("stops a file that unpacks to more than the registry says", async () => {
  registry.listing.models["es-en"][0].files.model.uncompressedSize = 10;
  await expect(installer.install("es")).rejects.toMatchObject({ reason: "corrupt" });
});

test("names the other causes of failure", async () => {
  await expect(installer.install("ht")).rejects.toMatchObject({ reason: "not_offered" });
  await expect(installer.install("../es")).rejects.toMatchObject({ reason: "not_offered" });
  await expect(createModelInstaller({ store, modelsUrl: null }).install("es")).rejects.toMatchObject({
    reason: "disabled",
  });

  writeFileSync(store.folder, "a file where the folder should be");
  await expect(installer.install("es")).rejects.toMatchObject({ reason: "disk" });

  registry.listing = "<html>Sign in to this network</html>";
  await expect(installer.install("es")).rejects.toMatchObject({ reason: "bad_registry" });
});

test("reads a mirror whose baseUrl is relative", async () => {
  registry.listing.baseUrl = "..";
  await installer.install("es");
  expect(store.has("es", "en")).toBe(true);
});

test("closing ends a download and leaves nothing behind", async () => {
  const install = installer.install("es", ({ doneBytes }) => doneBytes > 0 && void installer.close());
  await expect(install).rejects.toBeDefined();
  expect(readdirSync(store.folder)).toEqual([]);
});

test("the store notices a folder that is copied in, but not an incomplete one", () => {
  expect(store.directions()).toEqual([]);
  cpSync(published, store.folder, { recursive: true });
  rmSync(path.join(store.folder, "en-es", "vocab.enes.spm"));
  jest.spyOn(performance, "now").mockReturnValue(performance.now() + 1001);
  expect(store.directions()).toEqual([
    { from: "en", to: "zh-Hant" },
    { from: "es", to: "en" },
  ]);
});
