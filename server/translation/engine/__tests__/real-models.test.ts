import { existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { memoryMegabytes } from "../../../../bench/support/usage";
import { chrF2 } from "../../../../bench/translation/chrf";
import { startStock } from "../../../../bench/translation/stock";
import { startEngine, temporaryFolder } from "./support";

const modelsDir = process.env.TEST_MODELS_DIR;
// Model-written Portuguese lines and their English.
const pairs = readFileSync(path.join(__dirname, "workplace-sentences.tsv"), "utf8")
  .trim()
  .split("\n")
  .map((line) => line.split("\t"));
const lines = { pt: pairs.map(([pt]) => pt), en: pairs.map(([, en]) => en) };
const fromPortuguese = { from: "pt" };

test("chrF2 weighs recall over precision", () => {
  expect(chrF2(["the same"], ["thesame"])).toBeCloseTo(100);
  expect(chrF2(["abc"], ["xyz"])).toBe(0);
  // Precision is 1, and recall the mean of 2/3 and 1/2.
  expect(chrF2(["ab"], ["abc"])).toBeCloseTo(63.64);
});

(modelsDir ? describe : describe.skip)("with the Portuguese test models", () => {
  // Both directions are scored together: over so few lines, a handful of synonyms moves one alone by half a point.
  test("scores within 0.5 chrF of the stock engine", async () => {
    const { translate } = startEngine({ modelsDir });
    const [ours, stocks, references] = [[], [], []];
    for (const [from, to] of [
      ["pt", "en"],
      ["en", "pt"],
    ]) {
      const stock = await startStock(modelsDir, from, to);
      stocks.push(...(await stock.translate(lines[from]).finally(stock.close)));
      ours.push(...(await translate(lines[from], { from, to })));
      references.push(...lines[to]);
    }
    expect(chrF2(stocks, references)).toBeGreaterThan(70);
    expect(chrF2(ours, references)).toBeGreaterThan(chrF2(stocks, references) - 0.5);
  });

  test("a sentence reads the same alone as in any batch", async () => {
    const { translate } = startEngine({ modelsDir });
    const sentences = ["Olá equipe", "\u200b", ...lines.pt.slice(0, 30)];
    const alone = [];
    for (const sentence of sentences) alone.push(...(await translate([sentence], fromPortuguese)));
    expect(alone.slice(0, 2)).toEqual(["Hello team", "\u200b"]);
    expect(await translate(sentences, fromPortuguese)).toEqual(alone);
  });

  test("a sentence of hundreds of words keeps its content, and a mashed keyboard is refused", async () => {
    const runOn = (sentences) => sentences.map((sentence) => sentence.slice(0, -1).toLowerCase()).join(", ");
    const results = await startEngine({ modelsDir }).translate(
      [runOn(lines.pt), "kq".repeat(2000)],
      fromPortuguese,
    );
    expect(chrF2([results[0].toLowerCase()], [runOn(lines.en)])).toBeGreaterThan(70);
    expect(results[1]).toBeNull();
  });

  (existsSync("/proc/self/status") ? test : test.skip)(
    "18 models stay loaded within 900 MB, and more languages take no more",
    async () => {
      const folder = temporaryFolder();
      const languages = [..."abcdefghijklmnopqrstuv"].map((letter) => `qa${letter}`);
      const links = languages.map((from) => path.join(folder, `${from}-en`));
      for (const link of links) symlinkSync(path.resolve(modelsDir, "pt-en"), link);
      const { engine, translate } = startEngine({ modelsDir: folder });
      const pids = new Set();
      for (const from of languages) {
        expect(await translate(["Olá equipe"], { from })).toEqual(["Hello team"]);
        expect(memoryMegabytes(engine.childPids()[0], "VmHWM")).toBeLessThan(900);
        if (from <= languages[17]) pids.add(engine.childPids()[0]);
        if (from === languages[17])
          expect(memoryMegabytes(engine.childPids()[0], "VmRSS")).toBeGreaterThan(18 * 30);
      }
      expect(pids.size).toBe(1);
    },
    90_000,
  );
});
