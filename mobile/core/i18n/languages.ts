import { baseLanguage, interfaceLanguages, languageNames } from "@business-messaging/contract";

/** A language under its own name. */
export function languageName(tag: string): string {
  return languageNames[baseLanguage(tag)] ?? tag;
}

const optionFor = (tag: string) => ({ value: tag, label: languageName(tag) });

export const interfaceLanguageOptions = interfaceLanguages.map(optionFor);

/** Every language that a member may read in, those with a translated interface first. */
export const languageOptions = [...new Set([...interfaceLanguages, ...Object.keys(languageNames)])].map(
  optionFor,
);
