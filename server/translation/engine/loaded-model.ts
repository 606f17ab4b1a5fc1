import type { ModelFiles } from "../models/model-store";
import { splitToFit, translateInParts } from "./long-sentences";
import { loadNetwork } from "./network";
import type { Runtime } from "./runtime";
import { MAX_SENTENCE_TOKENS } from "./tokens";
import { loadVocabulary } from "./vocabulary";

/** A model at the level of text. */
export interface LoadedModel {
  translate(sentences: string[]): Promise<(string | null)[]>;
  release(): Promise<void>;
}

export async function loadModel(
  runtime: Runtime,
  files: ModelFiles,
  targetLanguage: string,
): Promise<LoadedModel> {
  const source = await loadVocabulary(files.sourceVocabulary);
  const target =
    files.targetVocabulary === files.sourceVocabulary ? source : await loadVocabulary(files.targetVocabulary);
  const network = await loadNetwork(runtime, files.model);

  function tokenizeInParts(sentence: string): number[][] {
    const tokens = source.encode(sentence);
    const parts =
      tokens.length <= MAX_SENTENCE_TOKENS
        ? [tokens]
        : splitToFit(sentence, (part) => source.encode(part).length <= MAX_SENTENCE_TOKENS).map(
            source.encode,
          );
    return parts.filter(({ length }) => length > 0);
  }

  return {
    async translate(sentences) {
      const parts = sentences.map(tokenizeInParts);
      const translated = await translateInParts(parts, targetLanguage, async (batch) =>
        (await network.translate(batch)).map((tokens) => tokens && target.decode(tokens)),
      );
      // Given no tokens, such as for a zero-width space, a model would make something up.
      return sentences.map((sentence, index) =>
        parts[index]?.length ? (translated[index] ?? null) : sentence,
      );
    },
    release: network.release,
  };
}
