import { keepsQuantities } from "./quantities";
import { hasLetters, wordsOf } from "./scripts";
import { swapsUnits } from "./units";

/**
 * `padding` (a short sentence gains a doubled word or an aside) is only a reason to try again: "had had" is English.
 * The others must never be shown.
 */
export type Fault = "pieces" | "quantities" | "units" | "empty" | "loop" | "length" | "padding";

/** The most times that one phrase of up to eight words follows itself. */
function longestRepetition(words: string[]): number {
  let longest = 1;
  for (let period = 1; period <= 8 && period * 2 <= words.length; period++) {
    let run = 0;
    for (let position = period; position < words.length; position++) {
      run = words[position] === words[position - period] ? run + 1 : 0;
      longest = Math.max(longest, Math.floor(run / period) + 1);
    }
  }
  return longest;
}

/** A length that is comparable across scripts: one Chinese or Korean character says as much as about three letters. */
function weightOf(words: string[]): number {
  const letters = words.join("");
  return letters.length + 2 * (letters.match(/[\u3040-\u9fff\uac00-\ud7af]/g)?.length ?? 0);
}

const aside = / \([\p{L} ]{4,}\)/u;
const stutteredLetters = /(\p{L}{1,6}?)\1{5,}|([^\s\d])\2{7,}/u;

/** Compares a sentence with its translation, both without their stand-ins. */
export function findFault(source: string, from: string, translation: string, to: string): Fault | null {
  const sourceWords = wordsOf(source.toLowerCase());
  const words = wordsOf(translation.toLowerCase());
  if (words.length === 0 || (!hasLetters(translation) && sourceWords.length > 2)) return "empty";

  const [allowed, repeated] = [longestRepetition(sourceWords), longestRepetition(words)];
  if (repeated > allowed + 1 && repeated > allowed * 1.5) return "loop";
  if (stutteredLetters.test(translation) && !stutteredLetters.test(source)) return "loop";

  const [sourceWeight, weight] = [weightOf(sourceWords), weightOf(words)];
  if (weight > sourceWeight * 2.2 + 24 || weight < sourceWeight * 0.45 - 8) return "length";
  if (!keepsQuantities(source, from, translation, to)) return "quantities";
  if (swapsUnits(source, from, translation, to)) return "units";
  const gainsAside = aside.test(translation) && !source.includes("(");
  return sourceWords.length <= 4 && (repeated > allowed || gainsAside) ? "padding" : null;
}

export function withoutPadding(translation: string, source: string): string {
  const text = source.includes("(") ? translation : translation.replace(aside, "");
  return text.replace(/^([\p{L} ]+)[,.!]? \1(?=[.!?]?$)/iu, "$1");
}
