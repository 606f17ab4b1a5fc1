/** Where to cut, best first: after a sentence's end, after a clause, between words, between characters. */
const BREAKS = [/[.!?…]\s+|[。！？]/gu, /[,;:،–—]\s+|[，、；：]/gu, /\s+/gu, /./gsu];
const WRITTEN_WITHOUT_SPACES = new Set(["zh", "zh-Hant", "ja"]);

/** The best break in the middle three fifths of the text, nearest to its centre. */
function findCut(text: string): number | undefined {
  const offCentre = (index: number): number => Math.abs(index - text.length / 2);
  for (const pattern of BREAKS) {
    const cuts = Array.from(text.matchAll(pattern), (match) => match.index + match[0].length);
    const [best] = cuts
      .filter((cut) => offCentre(cut) <= text.length * 0.3)
      .sort((a, b) => offCentre(a) - offCentre(b));
    if (best !== undefined) return best;
  }
  return undefined;
}

/** Halves a text at natural breaks until every part fits. The parts, end to end, are the text. */
export function splitToFit(text: string, fits: (part: string) => boolean): string[] {
  const cut = fits(text) ? undefined : findCut(text);
  if (cut === undefined) return [text];
  return [...splitToFit(text.slice(0, cut), fits), ...splitToFit(text.slice(cut), fits)];
}

/** Translates the parts of all sentences in one call, and joins them. A sentence fails if any of its parts does. */
export async function translateInParts<Part>(
  partsBySentence: Part[][],
  targetLanguage: string,
  translate: (parts: Part[]) => Promise<(string | null)[]>,
): Promise<(string | null)[]> {
  const translated = await translate(partsBySentence.flat());
  const separator = WRITTEN_WITHOUT_SPACES.has(targetLanguage) ? "" : " ";
  let end = 0;
  return partsBySentence.map(({ length }) => {
    end += length;
    const parts = translated.slice(end - length, end);
    return parts.includes(null) ? null : parts.join(separator);
  });
}
