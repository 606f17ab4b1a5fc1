import path from "node:path";
import { writeModelFolder } from "./generated-model";
import { referenceLogits } from "./reference-network";
import { startEngine, temporaryFolder } from "./support";

/** How far below the best logit rounding to bytes may put a choice. A wrong graph misses by about 1. */
const TOLERANCE = 0.08;
const SOURCES = [[5], [39, 2, 17, 17, 250], [120, 31]];

test.each([
  [
    "384 wide with 4 decoder layers and two vocabularies",
    { width: 384, decoderDepth: 4, feedForward: 512, sourceWords: 300, targetWords: 700, endBias: 3 },
  ],
  [
    "512 wide with shared embeddings",
    { width: 512, decoderDepth: 2, feedForward: 256, sourceWords: 600, endBias: 1 },
  ],
])("a model %s chooses what plain arithmetic chooses", async (_, shape) => {
  const modelsDir = temporaryFolder();
  const { values } = writeModelFolder(path.join(modelsDir, "es-en"), shape);
  const { translate } = startEngine({ modelsDir });

  const results = await translate(SOURCES.map((source) => source.map((token) => `s${token}`).join(" ")));

  SOURCES.forEach((source, index) => {
    expect(results[index]).toMatch("targetWords" in shape ? /^t\d+( t\d+){2,}$/ : /^s\d+( s\d+){2,}$/);
    const output = results[index].split(" ").map((word) => Number(word.slice(1)));
    referenceLogits(values, shape, source, output).forEach((logits, step) => {
      const bestKnown = Math.max(...logits.toSpliced(1, 1));
      expect(Math.abs(bestKnown - logits[output[step] ?? 0])).toBeLessThan(TOLERANCE);
    });
  });
});
