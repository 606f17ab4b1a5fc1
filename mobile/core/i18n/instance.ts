import "./plural-rules";
import type { InterfaceLanguage } from "@business-messaging/contract";
import type { Locale } from "date-fns";
import { enUS } from "date-fns/locale/en-US";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { loadLanguagePack } from "@/locales";
import { english } from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  ns: Object.keys(english),
  resources: { en: english },
  initAsync: false,
  // React shows values as text, so escaping them would show the escapes.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

const dateLocales = new Map<string, Locale>([["en", enUS]]);
let wanted: InterfaceLanguage = "en";

export function dateLocaleOf(language: string): Locale {
  return dateLocales.get(language) ?? enUS;
}

async function loadLanguage(language: InterfaceLanguage): Promise<void> {
  if (language === "en" || dateLocales.has(language)) return;
  const { dateLocale, catalogues } = await loadLanguagePack(language);
  for (const [namespace, catalogue] of Object.entries(catalogues)) {
    i18n.addResourceBundle(language, namespace, catalogue);
  }
  dateLocales.set(language, dateLocale);
}

/** Loads a language if need be and switches to it, unless another was asked for meanwhile. */
export async function applyLanguage(language: InterfaceLanguage): Promise<void> {
  wanted = language;
  await loadLanguage(language);
  if (wanted === language && i18n.language !== language) await i18n.changeLanguage(language);
}
