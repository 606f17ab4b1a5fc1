import { foldText } from "@business-messaging/contract";
import type { Span } from "./pieces";
import { findWords, wordsOf } from "./scripts";

export interface Word extends Span {
  text: string;
  folded: string;
  /** What stands between this word and the one before. */
  gap: string;
}

export function foldWord(word: string): string {
  return /^\w*$/.test(word) ? word.toLowerCase() : foldText(word);
}

export function readWords(text: string): Word[] {
  let end = 0;
  return findWords(text).map(({ 0: word, index: start }) => {
    const gap = text.slice(end, start);
    end = start + word.length;
    return { text: word, folded: foldWord(word), start, end, gap };
  });
}

const gapInsidePhrase = /^(?:[ \u00a0]*|[-'’./·]| ?& ?)$/;

/** Finds known phrases whatever their case and accents, in a time that does not depend on how many there are. */
export class PhraseIndex<Value> {
  /** The beginning of a phrase is present too, with no value. */
  private readonly phrases = new Map<string, Value | undefined>();

  /** The first value given for a phrase is kept. */
  add(phrase: string, value: Value): void {
    let key = "";
    for (const word of wordsOf(phrase)) {
      if (key && !this.phrases.has(key)) this.phrases.set(key, undefined);
      key += ` ${foldWord(word)}`;
    }
    if (key) this.phrases.set(key, this.phrases.get(key) ?? value);
  }

  longestAt(words: Word[], first: number): { last: number; value: Value } | undefined {
    let found: { last: number; value: Value } | undefined;
    let key = "";
    for (let last = first; last < words.length; last++) {
      const word = words[last]!;
      key += ` ${word.folded}`;
      if (!this.phrases.has(key)) break;
      const followsInitial = word.gap === ". " && words[last - 1]?.text.length === 1;
      if (last > first && !followsInitial && !gapInsidePhrase.test(word.gap)) break;
      const value = this.phrases.get(key);
      if (value !== undefined) found = { last, value };
    }
    return found;
  }
}
