import { foldWord } from "./phrase-index";
import { anyMarker, markers, type Masked } from "./pieces";
import { hasLetters } from "./scripts";
import { followsSubject, isAbbreviation } from "./word-lists";

/** A sentence, or what stands between sentences and is copied as it is. */
export interface Part extends Masked {
  isSentence: boolean;
}

const { mention, symbol, opaque, term } = markers;

/** Models decay past about 100 tokens. */
const longestSentence = 400;

const possibleBreaks = new RegExp(
  [
    String.raw`(?<![.!?…])(?<stop>[.!?…؟।۔]+)(?<closer>["”’»)\]*]*)(?<space>\s*)`,
    String.raw`[。！？]+[”’」』）]*`,
    String.raw`\t+| \| `,
    String.raw`(?<emoji>[${symbol}${opaque}]) *`,
  ].join("|"),
  "gu",
);

const endsThought = /\S \S*(?!the|uma|una|une)[\p{L}\p{N}\ue000-\ue006]{3},? ?$/u;

function endsSentence(line: string, match: RegExpExecArray, language: string): boolean {
  const { stop, closer, space, emoji } = match.groups!;
  const before = line.slice(Math.max(0, match.index - 24), match.index);
  const after = line.slice(match.index + match[0].length, match.index + match[0].length + 24);
  const opensWithCapital = /^["“¿¡]?\p{Lu}/u.test(after);
  if (emoji === opaque) return opensWithCapital;
  // People end a thought with an emoji, but also use one as a word ("I ❤️ it", "the 🔥 oven").
  if (emoji)
    return (
      opensWithCapital ||
      /^[\p{Lo}\ue000]/u.test(after) ||
      (endsThought.test(before) && /^\S+ \S/.test(after))
    );
  if (!stop) return true;
  if (!space) {
    if (closer) return false;
    return stop === "."
      ? /\p{Ll}{2}$/u.test(before) && /^\p{Lu}\p{Ll}/u.test(after)
      : /[!?؟।]/.test(stop) && hasLetters(after[0] ?? "");
  }
  if (closer || /\.\.|…/.test(stop)) return !/^\p{Ll}/u.test(after);
  if (stop !== ".") return true;
  const word = /[\p{L}\p{N}.]*$/u.exec(before)![0];
  if (/^(?:etc|\d*[ap]\.m)$/i.test(word)) return opensWithCapital;
  if (/^(?:\p{Lu}|(?:\p{L}{1,2}\.)+\p{L}{1,2})$/u.test(word)) return false;
  if (/^(?:n[or]?|p|art|r)$/i.test(word) && /^\d/.test(after)) return false;
  if (language === "de" && /^\d{1,2}$/.test(word)) return false;
  return !isAbbreviation(language, foldWord(word));
}

/** Cuts an over-long sentence as near its middle as a clause, or failing that a word, allows. */
function shorten(sentence: string): string[] {
  if (sentence.length <= longestSentence) return [sentence];
  const middle = sentence.length / 2;
  const nearestToMiddle = (pause: RegExp): number | undefined =>
    [...sentence.matchAll(pause)]
      .map((match) => match.index + match[0].length)
      .filter((end) => Math.abs(end - middle) < middle * 0.7)
      .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))[0];
  const cut =
    nearestToMiddle(/[,;:] |[，；、،]/g) ?? nearestToMiddle(/(?<!\d) (?!\d)/g) ?? nearestToMiddle(/\P{N}/gu);
  return cut ? [...shorten(sentence.slice(0, cut)), ...shorten(sentence.slice(cut))] : [sentence];
}

function sentencesOf(line: string, language: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of line.matchAll(possibleBreaks)) {
    if (!endsSentence(line, match, language)) continue;
    const end = match.index + match[0].length;
    sentences.push(line.slice(start, end));
    start = end;
  }
  return [...sentences, line.slice(start)].flatMap(shorten);
}

const bullet =
  /^\s*(?:(?:\d{1,3}[.)]|\(\d{1,3}\)|[a-zA-Z]\)|\[[ xX]?\]|\d{1,2} ?[-–](?= \D))\s+|\d{1,2}[.)](?=\p{L}))/u;
const decoration = String.raw`[\s${symbol}•·‣◦>|.,;:!…\u200b-\u200f\ufeff]|[-–—+=#]+(?![\d\p{Sc}])|[*_~]+(?=\s)`;
const leading = new RegExp(String.raw`^(?:${decoration}|${opaque}(?=\s*[-–:]\s))*`, "u");
const addressees = new RegExp(String.raw`^(?:${mention}(?!['’])(?:${decoration})*)+`, "u");
const trailingCharacter = new RegExp(String.raw`[\s${symbol}|,;，；、،\u200b-\u200f\ufeff–—-]`);
const afterLabel = new RegExp(String.raw`(?<=[:：])[\s${opaque}${mention}]+$`);

/** Splits off what a model should not see: decoration at either end, and whoever is being spoken to. */
function trimEdges(text: string, language: string): [lead: string, sentence: string, trail: string] {
  let start = leading.exec(text)![0].length;
  const spokenTo = addressees.exec(text.slice(start))?.[0] ?? "";
  const verb = /^\p{L}+/u.exec(text.slice(start + spokenTo.length))?.[0] ?? "";
  const isSubject =
    spokenTo === `${mention} ` && !text.includes("?") && followsSubject(language, foldWord(verb));
  if (!isSubject) start += spokenTo.length;

  let end = text.length;
  while (end > start && trailingCharacter.test(text[end - 1]!)) end--;
  end -= afterLabel.exec(text.slice(start, end))?.[0].length ?? 0;

  const wrapped = /^(?:([*_~]{1,3})[^*_~]+\1|(\()[^()]+\))$/.exec(text.slice(start, end));
  const wrapping = (wrapped?.[1] ?? wrapped?.[2] ?? "").length;
  return [
    text.slice(0, start + wrapping),
    text.slice(start + wrapping, end - wrapping),
    text.slice(end - wrapping),
  ];
}

/** Cuts a text into parts which, joined again, are that text. */
export function splitIntoParts({ text, pieces }: Masked, language: string): Part[] {
  const parts: Part[] = [];
  let used = 0;
  const add = (partText: string, isSentence = false): void => {
    if (!partText) return;
    const count = partText.match(anyMarker)?.length ?? 0;
    parts.push({ text: partText, pieces: pieces.slice(used, (used += count)), isSentence });
  };
  for (const line of text.split(/([\r\n\u2028\u2029]+)/)) {
    const listMark = bullet.exec(line)?.[0] ?? "";
    add(listMark);
    for (const stretch of sentencesOf(line.slice(listMark.length), language)) {
      const [lead, sentence, trail] = trimEdges(stretch, language);
      add(lead);
      add(sentence, hasLetters(sentence) || sentence.includes(term));
      add(trail);
    }
  }
  return parts;
}
