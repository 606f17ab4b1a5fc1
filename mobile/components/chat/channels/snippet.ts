import { foldText } from "@business-messaging/contract";

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

const leadIn = 30;
const snippetLength = 200;

/** The stretch of a text around its first match, with the searched words marked whatever their case or accents. */
export function snippetOf(text: string, query: string): SnippetPart[] {
  const letters = [...text.replace(/\s+/g, " ")];
  const folds = letters.map((letter) => (letter === " " ? letter : foldText(letter)));
  const folded = folds.join("");
  const letterAt = folds.flatMap((fold, index) => Array<number>(fold.length).fill(index));
  const matched = new Set<number>();
  for (const word of foldText(query).split(" ").filter(Boolean)) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      // Within a word of an alphabet, a search matches only its beginning.
      if (/[a-z0-9]/.test(folded.charAt(at - 1)) && /^[a-z0-9]/.test(word)) continue;
      letterAt.slice(at, at + word.length).forEach((index) => matched.add(index));
    }
  }

  const first = matched.size > 0 ? Math.min(...matched) : 0;
  const start = first > 2 * leadIn ? first - leadIn : 0;
  const parts: SnippetPart[] = start > 0 ? [{ text: "…", isMatch: false }] : [];
  letters.slice(start, start + snippetLength).forEach((letter, offset) => {
    const isMatch = matched.has(start + offset);
    const last = parts.at(-1);
    if (last?.isMatch === isMatch) last.text += letter;
    else parts.push({ text: letter, isMatch });
  });
  return parts;
}
