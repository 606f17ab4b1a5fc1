/** For use inside a character class: the scripts written with no space between words. */
export const unspaced = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u30fc\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;

/** A pattern for one letter, accent or digit of a script that puts spaces between words. */
export const wordCharacter = String.raw`(?:(?![${unspaced}])[\p{L}\p{M}\p{N}])`;

const wordPattern = new RegExp(String.raw`[${unspaced}]|${wordCharacter}+`, "gu");

/** Each character of an unspaced script counts as a word. */
export function findWords(text: string): RegExpExecArray[] {
  return [...text.matchAll(wordPattern)];
}

export function wordsOf(text: string): string[] {
  return text.match(wordPattern) ?? [];
}

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function startsWithCapital(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}

export function capitalise(text: string): string {
  return text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** Locale scripts that Unicode knows under other names, or that are in use side by side. */
const unicodeScripts: Record<string, string[]> = {
  Latf: ["Latn"],
  Latg: ["Latn"],
  Hans: ["Han"],
  Hant: ["Han"],
  Jpan: ["Han", "Hiragana", "Katakana"],
  Kore: ["Hangul", "Han"],
};

export interface Writing {
  isLatin: boolean;
  /** Whether sentences follow each other with no space. */
  isUnspaced: boolean;
  fullStop: string;
  ownLetters: RegExp;
  /** Runs of letters that are neither the language's own nor Latin. */
  foreignRuns: RegExp;
}

const writings = new Map<string, Writing>();

export function writingOf(language: string): Writing {
  let writing = writings.get(language);
  if (!writing) {
    const script = new Intl.Locale(language).maximize().script ?? "Latn";
    const names = unicodeScripts[script] ?? [script];
    const own = names.map((name) => String.raw`\p{scx=${name}}`).join("");
    const foreign = String.raw`[^\P{L}${own}\p{sc=Latin}\p{sc=Common}µ]`;
    const isUnspaced = names[0] === "Han";
    writing = {
      isLatin: names[0] === "Latn",
      isUnspaced,
      fullStop: isUnspaced ? "。" : script === "Deva" || script === "Beng" ? "।" : ".",
      ownLetters: new RegExp(`[${own}]`, "gu"),
      foreignRuns: new RegExp(String.raw`${foreign}(?:\p{M}| ?${foreign})*`, "gu"),
    };
    writings.set(language, writing);
  }
  return writing;
}
