import { baseLanguage, type LanguageSupport, type TranslationStatus } from "@business-messaging/contract";
import type { TFunction } from "i18next";
import type { Option } from "@/components/ui";
import { languageOptions } from "@/core/i18n";
import type { Tone } from "@/core/theme";

export const supportTones: Record<LanguageSupport, Tone> = {
  ready: "green",
  one_way: "amber",
  rough: "amber",
  none: "red",
};

export function supportOf(status: TranslationStatus, language: string): LanguageSupport {
  return status.support[baseLanguage(language)] ?? "none";
}

export function languagesInUse(status: TranslationStatus): string[] {
  return status.inUse.map(({ language }) => language);
}

/** Those that lack a model. People who all share one language need none. */
export function lackingModels(status: TranslationStatus, languages: readonly string[]): string[] {
  const distinct = [...new Set(languages.map(baseLanguage))];
  return distinct.length < 2 ? [] : distinct.filter((language) => supportOf(status, language) !== "ready");
}

/** Every language, each marked where it has no model. */
export function markedLanguageOptions(
  status: TranslationStatus | undefined,
  t: TFunction<"translation">,
): Option[] {
  return languageOptions.map((option) => {
    const support = status ? supportOf(status, option.value) : "ready";
    return support === "ready" ? option : { ...option, description: t(`support.${support}`) };
  });
}
