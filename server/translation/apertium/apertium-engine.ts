import type { Priority, SentenceEngine } from "../sentence-engine";
import { createModeFinder, runApertium } from "./apertium-program";

const MAX_RUNS = 2;
/** Apertium takes an empty line for the end of a sentence, and keeps it. */
const SENTENCE_BREAK = "\n\n";

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}\uffff]+/gu, " ").trim();

/** Translates with the direct pairs of Apertium that are installed. Without the program it supports nothing. */
export function createApertiumEngine(): SentenceEngine {
  const findMode = createModeFinder();
  const closing = new AbortController();
  const waiting: Record<Priority, (() => void)[]> = { live: [], backlog: [] };
  let freeRuns = MAX_RUNS;

  async function inTurn<Result>(priority: Priority, work: () => Promise<Result>): Promise<Result> {
    if (freeRuns > 0) freeRuns--;
    else await new Promise<void>((start) => waiting[priority].push(start));
    try {
      return await work();
    } finally {
      const startNext = waiting.live.shift() ?? waiting.backlog.shift();
      if (startNext) startNext();
      else freeRuns++;
    }
  }

  async function translateLines(mode: string, lines: string[]): Promise<(string | null)[]> {
    if (lines.length === 0) return [];
    const output = await runApertium(mode, lines.join(SENTENCE_BREAK), closing.signal);
    const results = lines.length === 1 ? [output] : output.split(SENTENCE_BREAK);
    if (results.length === lines.length) return results.map((result) => oneLine(result) || null);
    // A rule moved or dropped a break, so the results cannot be matched to their sentences.
    const half = Math.ceil(lines.length / 2);
    return [
      ...(await translateLines(mode, lines.slice(0, half))),
      ...(await translateLines(mode, lines.slice(half))),
    ];
  }

  return {
    supports: (from, to) => findMode(from, to) !== undefined,

    async translate({ sentences, from, to, priority }) {
      const mode = findMode(from, to);
      if (!mode) throw new Error(`Apertium has no ${from}-${to} pair`);
      const lines = sentences.map(oneLine);
      const results = await inTurn(priority, () => translateLines(mode, lines.filter(Boolean)));
      return sentences.map((sentence, index) => (lines[index] ? (results.shift() ?? null) : sentence));
    },

    async close() {
      closing.abort(new Error("The Apertium engine is closed"));
    },
  };
}
