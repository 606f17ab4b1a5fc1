import { readdirSync } from "node:fs";
import { errorMessages, languageNames } from "@business-messaging/contract";
import { wordsOf } from "../support/words";

const latinWords = (text: string) => text.toLowerCase().match(/\p{Script=Latin}{2,}/gu) ?? [];
const namespaces = readdirSync("mobile/locales/en").flatMap((file) => /^(.*)\.json$/.exec(file)?.[1] ?? []);

function textsOf(catalogue: object): string[] {
  return Object.values(catalogue).flatMap((value) =>
    typeof value === "string" ? value.replace(/{{.*?}}/g, "") : textsOf(value),
  );
}

const english = new Set(textsOf([errorMessages, ...namespaces.map((name) => wordsOf("en", name))]));
const englishWords = new Set([...english].flatMap(latinWords));

/**
 * Gives a function that lists the English words in a text. In French those are the words that only the English
 * catalogues have. In Arabic, any other word in Latin letters counts too, so text that bypasses the catalogues shows.
 */
export function englishFinder(language: string): (text: string) => string[] {
  const own = textsOf([...namespaces, "errors"].map((name) => wordsOf(language, name)))
    // A phrase left as it is in English vouches for nothing.
    .filter((text) => !english.has(text) || latinWords(text).length < 2);
  const known = new Set([...own, ...Object.values(languageNames)].flatMap(latinWords));
  return (text) =>
    latinWords(text).filter((word) => !known.has(word) && (language === "ar" || englishWords.has(word)));
}
