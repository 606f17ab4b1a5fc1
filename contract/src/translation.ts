import { languageField, nameField, yup } from "./fields";
import { languageTagPattern } from "./language";

export const translationLimits = {
  glossaryEntries: 2000,
  /** In one glossary entry, or one request to install. */
  languages: 80,
  trialText: 1000,
} as const;

export const translationErrors = {
  term_exists: [409, "The glossary already has this term."],
  term_needs_translation: [400, "Give this term's wording in at least one other language."],
  term_needs_letters: [400, "A term needs at least one letter or digit."],
  glossary_full: [409, "The glossary is full. It holds at most {{max}} terms."],
} as const;

export interface GlossaryInput {
  term: string;
  /** The term's own language. Null for a term that is left alone in every language. */
  language: string | null;
  /** Fixed wordings by language. They also apply in the other direction. */
  translations: Record<string, string>;
}

export interface GlossaryEntry extends GlossaryInput {
  id: string;
}

const wordingsField = yup.lazy((wordings: unknown) => {
  const languages = Object.keys(wordings ?? {}).filter((key) => languageTagPattern.test(key));
  return yup
    .object(
      Object.fromEntries(languages.slice(0, translationLimits.languages).map((key) => [key, nameField])),
    )
    .default(undefined);
});

export const glossaryChangeSchema = yup.object({
  term: nameField.min(1),
  language: languageField.nullable(),
  /** A blank wording is no wording. */
  translations: wordingsField,
});
export type GlossaryChange = yup.InferType<typeof glossaryChangeSchema>;

export const glossaryEntrySchema = glossaryChangeSchema.shape({ term: nameField.required() });

/** Only `failed_checks` is final: the others are tried again once a model is there or the engine is back. */
export type TranslationFailure = "no_model" | "engine_error" | "failed_checks";

export type TranslationOutcome =
  { ok: true; text: string; rough: boolean } | { ok: false; reason: TranslationFailure };

export const translationTrialSchema = yup.object({
  text: yup.string().trim().required().max(translationLimits.trialText),
  from: languageField.required(),
  to: languageField.required(),
});
export type TranslationTrial = yup.InferType<typeof translationTrialSchema>;

export type NameKind = "channel" | "role" | "department" | "item";

/** A name that an admin typed, in each of the organization's other languages. */
export interface TranslatedName {
  id: string;
  kind: NameKind;
  name: string;
  nameLang: string;
  /** `text` is null while there is no translation. */
  translations: { language: string; text: string | null; corrected: boolean }[];
}

/** By language. A blank name goes back to the automatic translation. */
export const nameCorrectionsSchema = yup.object({ names: wordingsField });
export type NameCorrections = yup.InferType<typeof nameCorrectionsSchema>;

/** `one_way`: a model to English or from it, not both. `rough`: no model, but Apertium has a pair with a language in use. */
export type LanguageSupport = "ready" | "one_way" | "rough" | "none";

export type InstallFailureReason =
  | "disabled"
  | "unreachable"
  | "bad_registry"
  | "not_offered"
  | "missing_file"
  | "interrupted"
  | "corrupt"
  | "disk";

export type ModelInstall =
  | { state: "installing"; doneBytes: number; totalBytes: number }
  | { state: "failed"; reason: InstallFailureReason };

export interface LanguageUse {
  language: string;
  memberCount: number;
  /** Texts waiting to be translated into it. */
  backlog: number;
  failures: Record<TranslationFailure, number>;
}

export interface TranslationStatus {
  /** The host that models come from; null where downloads are turned off. */
  source: string | null;
  inUse: LanguageUse[];
  /** By base tag. A language that is not listed has no support. */
  support: Record<string, LanguageSupport>;
  /** By base tag: downloads under way, and those that failed. */
  installs: Record<string, ModelInstall>;
}

export type ModelAvailability = "installed" | "offered" | "none";

export interface ModelOffer {
  language: string;
  toEnglish: ModelAvailability;
  fromEnglish: ModelAvailability;
  /** Still to install, unpacked. */
  bytes: number;
}

export type ModelOffers =
  { ok: true; source: string; offers: ModelOffer[] } | { ok: false; reason: InstallFailureReason };

export const languageListSchema = yup.object({
  languages: yup.array(languageField.required()).required().min(1).max(translationLimits.languages),
});
