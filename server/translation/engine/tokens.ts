export const END_TOKEN = 0;
export const UNKNOWN_TOKEN = 1;

/** The models lose their way in longer sentences, so those are split. */
export const MAX_SENTENCE_TOKENS = 100;

/** An output that has not ended by this many tokens is a loop, not a translation. */
export function outputCap(sourceTokens: number): number {
  return Math.ceil(sourceTokens * 2.5) + 10;
}
