import { setImmediate as nextTurn } from "node:timers/promises";
import type { SentenceEngine, SentenceRequest } from "../sentence-engine";

/** Lets each sentence be awaited on its own, while those asked for together reach the engine in one call. */
export function batchSentences(
  engine: SentenceEngine,
  request: Omit<SentenceRequest, "sentences">,
): (sentence: string) => Promise<string | null> {
  let open: { sentences: string[]; results: Promise<(string | null)[]> } | undefined;
  return async (sentence) => {
    if (!open) {
      const sentences: string[] = [];
      const results = nextTurn().then(() => {
        open = undefined;
        return engine.translate({ ...request, sentences });
      });
      open = { sentences, results };
    }
    const { sentences, results } = open;
    const position = sentences.push(sentence) - 1;
    return (await results)[position] ?? null;
  };
}
