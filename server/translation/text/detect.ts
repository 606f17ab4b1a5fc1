import { replacePieces } from "./pieces";
import { protect } from "./protect";
import { findReply } from "./replies";
import { hasLetters, writingOf } from "./scripts";
import { spellOut } from "./shorthand";
import type { Terminology } from "./terminology";

export type Detector = (
  text: string,
  authorLanguage: string,
  /** The languages that the organization's members use. */
  candidates: readonly string[],
  terminology: Terminology,
) => string;

/** How far another language must lead the author's own. Short texts are weak evidence. */
function leadNeeded(wordCount: number): number {
  if (wordCount < 2) return Infinity;
  return wordCount === 2 ? 0.2 : wordCount <= 5 ? 0.05 : 0.02;
}

/** A poor match is no evidence, however far it leads. eld does not know Vietnamese typed without its accents. */
function scoreNeeded(wordCount: number, prose: string, authorLanguage: string): number {
  if (authorLanguage === "vi" && !/[\u00c0-\u1eff]/.test(prose)) return 0.7;
  return wordCount === 2 ? 0.68 : 0.55;
}

const eldCodes: Record<string, string> = { "zh-Hant": "zh", nb: "no" };
const eldCodeOf = (language: string): string => eldCodes[language] ?? language;

/** Roughly how many letters of the text are in the language's script. */
function lettersIn(text: string, language: string): number {
  const { ownLetters, isUnspaced } = writingOf(language);
  return (text.match(ownLetters)?.length ?? 0) * (isUnspaced ? 3 : 1);
}

/** The author's language is assumed unless the text clearly is in another that the organization uses. */
export async function loadDetector(): Promise<Detector> {
  const { eld } = await import("eld/extrasmall");
  const knownCodes = new Set(Object.values(eld.info().Languages));

  return (text, authorLanguage, candidates, terminology) => {
    const masked = protect(text, terminology, authorLanguage);
    // Names and brands say nothing of the language, but house terms and other scripts do.
    const prose = replacePieces(masked, (piece) =>
      piece.kind === "foreign" || piece.wordings ? piece.text : " ",
    );
    const others = candidates.filter((language) => language !== authorLanguage);
    if (!hasLetters(prose) || findReply(prose, authorLanguage)) return authorLanguage;

    const scoresOf = (sample: string): ((language: string) => number) => {
      const scores = eld.detect(sample).getScores();
      return (language) => scores[eldCodeOf(language)] ?? 0;
    };
    const best = (languages: string[], score: (language: string) => number): string =>
      languages.reduce((leader, language) => (score(language) > score(leader) ? language : leader));

    // Latin words turn up in every script, so they must be all there is to outweigh the author's own.
    const ownLetters = lettersIn(prose, authorLanguage);
    const inOtherScript = others.filter((language) =>
      writingOf(language).isLatin
        ? ownLetters === 0 && lettersIn(prose, language) > 0
        : lettersIn(prose, language) > ownLetters * 1.5,
    );
    if (inOtherScript.length > 0) {
      const score = scoresOf(prose);
      return best(
        inOtherScript,
        (language) => lettersIn(prose, language) + score(language) + (findReply(prose, language) ? 1 : 0),
      );
    }
    if (!knownCodes.has(eldCodeOf(authorLanguage))) return authorLanguage;

    const wordCount = prose.match(/\p{L}[\p{L}\p{M}'’]*/gu)?.length ?? 0;
    const needed = leadNeeded(wordCount);
    if (needed === Infinity) return authorLanguage;
    const sameScript = others.filter(
      (language) => writingOf(language).isLatin === writingOf(authorLanguage).isLatin,
    );
    if (sameScript.length === 0) return authorLanguage;
    const score = scoresOf(prose);
    const rival = best(sameScript, score);
    if (score(rival) - score(authorLanguage) <= needed) return authorLanguage;
    if (score(rival) < scoreNeeded(wordCount, prose, authorLanguage)) return authorLanguage;
    // Chat spellings look foreign until they are written out.
    const secondScore = scoresOf(spellOut(prose.toLowerCase(), authorLanguage));
    return secondScore(rival) - secondScore(authorLanguage) > needed ? rival : authorLanguage;
  };
}
