import type { ModelFiles } from "../models/model-store";
import { splitToFit, translateInParts } from "./long-sentences";
import { loadNetwork } from "./network";
import type { Runtime } from "./runtime";
import { MAX_SENTENCE_TOKENS } from "./tokens";
import { loadVocabulary } from "./vocabulary";

/** Language takes about 0.3. Far more is a mashed keyboard or a script the model never saw, on which it loops at length. */
const MAX_TOKENS_PER_BYTE = 0.7;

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

  /** Null for a long text that is not language. */
  function tokenizeInParts(sentence: string): number[][] | null {
    const tokens = source.encode(sentence);
    if (
      tokens.length > MAX_SENTENCE_TOKENS &&
      tokens.length > Buffer.byteLength(sentence) * MAX_TOKENS_PER_BYTE
    )
      return null;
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
      const translated = await translateInParts(
        parts.map((own) => own ?? []),
        targetLanguage,
        async (batch) => (await network.translate(batch)).map((tokens) => tokens && target.decode(tokens)),
      );
      return parts.map((own, index) => {
        if (!own) return null;
        // Given no tokens, such as for a zero-width space, a model would make something up.
        return (own.length === 0 ? sentences : translated)[index] ?? null;
      });
    },
    release: network.release,
  };
}
