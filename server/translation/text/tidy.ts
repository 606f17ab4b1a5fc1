import { foldWord } from "./phrase-index";
import { anyMarker } from "./pieces";
import { capitalise, writingOf } from "./scripts";
import { spellOut } from "./shorthand";
import { clarifyTimes } from "./spoken-times";
import { isProperWord, isStressedWord } from "./word-lists";

/** A sentence as a model likes it, and the way to give its translation the writer's style back. */
export interface Tidied {
  text: string;
  isShouted: boolean;
  isCapitalised: boolean;
  restyle(translation: string, language: string): string;
}

const ending = /(?<![\s.!?…。！？؟।۔])[\s.!?…。！？؟।۔]+$/u;
const endsInsideQuotes = /(?:[.!?…。！？]["”’»)」]+|[:：])$/u;
const endsWithAbbreviation = /(?:\b\p{L}\.\p{L}|\betc)\.$/u;
const firstLetter = /^([¿¡"“«'(]*)(\p{L}[\p{L}'’]*)/u;
const capitalWord = /(?<![\p{L}\p{N}])\p{Lu}+(?:['’]\p{Lu}+)?(?![\p{L}\p{N}$])/gu;
const capitalRun = /(?<![\p{L}\p{N}])\p{Lu}[\p{Lu}'’]*(?: \p{Lu}[\p{Lu}'’]*)*(?![\p{L}\p{N}$])/gu;

const openQuestions: Record<string, RegExp> = {
  en: /^(?:(?:can|could|will|would|should|did|does|is|are|was|were|has) (?:you|we|I|he|she|they|it|there|anyone|someone|anybody)|(?:do|have) (?:you|we|I|they)|(?:who|what|where|when|why|how)(?:'s| (?:is|are|do|does|did|can|will|time|many|much|long)))\b/i,
  es: /^(?:¿|(?:quién|dónde|cuándo|cuánt[oa]s?|cuál|cómo|por qué|a qué hora) )/i,
  fr: /^(?:est-ce |qu'est-ce |pourquoi |combien |\p{L}+-(?:tu|il|on) )/iu,
  pt: /^(?:(?:onde|qual|quais|quant[oa]s|por que|que horas|a que horas) |(?:quem|alguém) (?:pode|sabe|viu) )/i,
};

/** An acronym on its own ("IT", "RH", "POS") is a label: tidied, it would be read as a word. */
export function isLabel(sentence: string, language: string): boolean {
  return (
    /^(?:[A-Z]{1,3}|[B-DF-HJ-NP-TV-Z]{4,5})$/.test(sentence) && !isStressedWord(language, foldWord(sentence))
  );
}

/** Lower-cases words stressed with capitals, and lists them in case they were acronyms after all. */
function calm(sentence: string, language: string, lowered: Set<string>): string {
  const isWord = (word: string): boolean =>
    /^(?=.*[AEIOUY]).{4,}|[^A-Z]/.test(word) || isStressedWord(language, foldWord(word));
  return sentence.replace(capitalRun, (run) => {
    const words = run.split(" ");
    if (run.length < 2 || !words.some(isWord)) return run;
    for (const word of words) if (word.length > 2) lowered.add(word.toLowerCase());
    return run.toLowerCase();
  });
}

function restoreCapitals(sentence: string, language: string): string {
  return sentence.replace(/(?<!\p{L})\p{Ll}{3,}/gu, (word) =>
    isProperWord(language, foldWord(word)) ? capitalise(word) : word,
  );
}

function lowerFirst(translation: string, language: string): string {
  // German nouns keep their capital, and so do "I" and names such as "McCoy".
  if (language === "de") return translation;
  return translation.replace(firstLetter, (whole, opener: string, word: string) =>
    /^.+\p{Lu}/u.test(word) ||
    isProperWord(language, foldWord(word)) ||
    (language === "en" && /^I(?:$|['’])/.test(word))
      ? whole
      : opener + word.toLowerCase(),
  );
}

/** Models leave a lone quotation mark at a sentence's edge, and spaces inside *emphasis*. */
function mendMarks(translation: string, source: string): string {
  const hasLoneQuote = translation.match(/["“”]/g)?.length === 1 && !/["“”„«»「」]/.test(source);
  const text = hasLoneQuote ? translation.replace(/^["“”] ?|["“”](?=[.!?]?$)/, "") : translation;
  return /\*\S[^*]*\*/.test(source) ? text.replace(/\* ?([^*]+?) ?\*/g, "*$1*") : text;
}

export function tidy(sentence: string, language: string): Tidied {
  const cleaned = sentence
    .normalize()
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\u00ad]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replace(/(?<=\p{L})[’´](?=\p{L})/gu, "'")
    .replace(/([¡¿])\1+/g, "$1");
  const typedEnding = ending.exec(cleaned)?.[0] ?? "";
  const body = cleaned.slice(0, cleaned.length - typedEnding.length);

  const capitals = body.match(capitalWord) ?? [];
  const isShouted =
    !/[\p{Ll}\p{Lo}]/u.test(body.replace(/\d\p{Ll}+|[ßºª]/gu, "")) && capitals.join("").length > 1;
  const lowered = new Set<string>();
  const calmed = isShouted
    ? body.replace(/\p{L}+(?![\p{L}$])/gu, (word) => word.toLowerCase())
    : calm(body, language, lowered);
  const spelled = restoreCapitals(clarifyTimes(spellOut(calmed, language), language), language);
  const startsLower = /^[¿¡"“«'(]*\p{Ll}/u.test(body);

  let stop = typedEnding.trim();
  const isPlainEnding = stop.length === 1 || (!stop && endsInsideQuotes.test(body));
  if (!isPlainEnding) {
    const asks = /[?？؟]/.test(stop) || (!stop && openQuestions[language]?.test(spelled));
    stop = asks ? "?" : /[!！]/.test(stop) ? "!" : writingOf(language).fullStop;
  }

  return {
    text:
      spelled.replace(firstLetter, (_whole, opener: string, word: string) => opener + capitalise(word)) +
      stop,
    isShouted,
    isCapitalised: !startsLower,
    restyle(translation, target) {
      let text = mendMarks(translation, body);
      if (!isPlainEnding && (typedEnding || stop !== "?") && !endsWithAbbreviation.test(text)) {
        text = text.replace(ending, "") + typedEnding;
      }
      if (isShouted) return text.toLocaleUpperCase(target);
      if (lowered.size > 0) {
        text = text.replace(/\p{L}+/gu, (word) =>
          lowered.has(word.toLowerCase()) ? word.toUpperCase() : word,
        );
      }
      return startsLower && text.search(anyMarker) !== 0 ? lowerFirst(text, target) : text;
    },
  };
}
