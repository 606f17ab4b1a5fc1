import type { GlossaryInput } from "@business-messaging/contract";
import { NameIndex } from "./names";
import { foldWord, PhraseIndex } from "./phrase-index";

export interface Term {
  spelling: string;
  /** Absent for a term that is left alone in every language. */
  wordings?: ReadonlyMap<string, string>;
}

/** One organization's own words, indexed: its glossary and its people's and places' names. */
export class Terminology {
  private readonly termsByLanguage = new Map<string, PhraseIndex<Term>>();

  constructor(
    /** Keeps one organization's cached sentences from another's. */
    readonly scope: string = "",
    private readonly glossary: GlossaryInput[] = [],
    readonly names: NameIndex = new NameIndex([]),
    private readonly places: string[] = [],
  ) {}

  termsIn(language: string): PhraseIndex<Term> {
    let index = this.termsByLanguage.get(language);
    if (!index) {
      index = this.indexTerms(language);
      this.termsByLanguage.set(language, index);
    }
    return index;
  }

  /** A fixed translation works in both directions, but an entry made for this language comes first. */
  private indexTerms(language: string): PhraseIndex<Term> {
    const index = new PhraseIndex<Term>();
    const isOwn = (entry: GlossaryInput): boolean => entry.language === language;
    for (const entry of [...this.glossary.filter(isOwn), ...this.glossary.filter((entry) => !isOwn(entry))]) {
      if (entry.language === null) {
        for (const spelling of [entry.term, `${entry.term}s`]) index.add(spelling, { spelling });
        continue;
      }
      const wordings = new Map([...Object.entries(entry.translations), [entry.language, entry.term]]);
      const spelling = wordings.get(language);
      if (spelling) index.add(spelling, { spelling, wordings });
    }
    // A place called "Kitchen" or "Centro" is more often just that word.
    for (const place of this.places) if (place.includes(" ")) index.add(place, { spelling: place });
    return index;
  }
}

/** Accents may be left off, but other accents make another word (Vietnamese "bàn" and "bán"). */
export function spellsTerm(typed: string, { spelling }: Term): boolean {
  const letters = (text: string): string =>
    text
      .normalize()
      .toLowerCase()
      .replace(/[^\p{L}\p{M}]/gu, "");
  const [found, wanted] = [letters(typed), letters(spelling)];
  return found === wanted || found === foldWord(found) || wanted === foldWord(wanted);
}
