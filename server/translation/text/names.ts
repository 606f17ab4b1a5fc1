import { foldWord, PhraseIndex, type Word } from "./phrase-index";
import { startsWithCapital, wordsOf } from "./scripts";
import {
  followsSubject,
  followsVerb,
  introducesPerson,
  isArticle,
  isCommonGivenName,
  isEverydayWord,
  jobWords,
  precedesDate,
} from "./word-lists";

/** Shorter ones ("Do", "An", "Li") are words in too many languages to be told apart on their own. */
const shortestLoneName = 3;

const isCapitalised = (word: Word | undefined): boolean =>
  word !== undefined && /^\p{Lu}.*\p{Ll}/u.test(word.text);

/** Recognises colleagues by their full names, and by one name where the context allows. */
export class NameIndex {
  private readonly fullNames = new PhraseIndex<true>();
  private readonly givenNames = new Set<string>();
  private readonly otherNames = new Set<string>();
  private readonly people = new Set<string>();

  constructor(people: Iterable<string>) {
    for (const name of people) this.add(name);
  }

  /**
   * The index of these people. Indexing ten thousand names takes over 100 ms, so this one is extended and used again
   * unless many of its names are gone.
   */
  updatedFor(people: readonly string[]): NameIndex {
    for (const name of people) this.add(name);
    return this.people.size > people.length * 1.1 ? new NameIndex(people) : this;
  }

  private add(name: string): void {
    if (this.people.has(name)) return;
    this.people.add(name);
    const words = wordsOf(name);
    if (words.every((word) => jobWords.has(foldWord(word)) || /^\d+$/.test(word))) return;
    if (words.length > 1) this.fullNames.add(name, true);
    if (words.length > 2) {
      this.fullNames.add(`${words[0]} ${words.at(-1)}`, true);
      if (words[1]!.length > 3) this.fullNames.add(`${words[0]} ${words[1]}`, true);
    }
    words.forEach((word, position) => {
      if (word.length < shortestLoneName || jobWords.has(foldWord(word))) return;
      if (position > 0 && !startsWithCapital(word)) return;
      (position === 0 ? this.givenNames : this.otherNames).add(foldWord(word));
    });
  }

  /** The position of the last word of a full name that starts at `first`. */
  fullNameAt(words: Word[], first: number): number | undefined {
    return this.fullNames.longestAt(words, first)?.last;
  }

  /** The position of the last word of any name that starts at `first`. */
  nameAt(words: Word[], first: number, language: string): number | undefined {
    const last = this.fullNameAt(words, first);
    if (last !== undefined && !readsAsWords(words.slice(first, last + 1), language)) return last;
    return this.isLoneName(words, first, language) || isWellKnownName(words, first, language)
      ? first
      : undefined;
  }

  private isLoneName(words: Word[], position: number, language: string): boolean {
    const word = words[position]!;
    const isGiven = this.givenNames.has(word.folded);
    if (!isGiven && !this.otherNames.has(word.folded)) return false;

    const opensSentence = position === 0 || /[.!?:\n¿¡]/.test(word.gap);
    const before = opensSentence ? undefined : words[position - 1]?.folded;
    const next = words[position + 1];
    const isEveryday = isEverydayWord(language, word.folded);
    const isIntroduced =
      introducesPerson(language, before) ||
      (isArticle(language, before) && introducesPerson(language, words[position - 2]?.folded));

    if (!isCapitalised(word)) {
      if (!isGiven) return false;
      if (isIntroduced) return !(isEveryday && followsVerb(language, next?.folded));
      return opensSentence && !isEveryday && followsSubject(language, next?.folded);
    }
    if (opensSentence) {
      if (!isGiven) return false;
      if (!isEveryday || /^[,:]/.test(next?.gap ?? "")) return true;
      return followsSubject(language, next?.folded);
    }
    // German capitalises every noun, and many surnames are nouns.
    if (language === "de") return isIntroduced || (isGiven && !isEveryday);
    const isDate = precedesDate(language, before) || /^\d/.test(next?.text ?? "") || /^\d/.test(before ?? "");
    if (isEveryday && isDate) return false;
    // A surname inside a longer title ("Black Friday", "Casa Branca") is not that colleague.
    const isInTitle =
      (next?.gap === " " && isCapitalised(next)) || (position > 1 && isCapitalised(words[position - 1]));
    return isGiven || isIntroduced || !isInTitle;
  }
}

/** A guest's or a supplier's first name, which a model would translate ("Tiago", "James"). Not that of "San Diego" or "King George". */
function isWellKnownName(words: Word[], position: number, language: string): boolean {
  const [before, word] = [words[position - 1], words[position]!];
  if (!isCommonGivenName(language, word.folded) || !isCapitalised(word)) return false;
  const followsTitle = word.gap === " " && isCapitalised(before) && position > 1;
  return !followsTitle && !/^(?:sao|san|santa|santo|saint|st)$/.test(before?.folded ?? "");
}

/** "will do" and "an long" are not people, whoever works here. */
function readsAsWords(words: Word[], language: string): boolean {
  const [first, ...rest] = words;
  if (!/\p{Ll}/u.test(first!.text) || rest.some(isCapitalised)) return false;
  return words.every(({ folded }) => folded.length < shortestLoneName || isEverydayWord(language, folded));
}
