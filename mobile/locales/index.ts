import type { InterfaceLanguage } from "@business-messaging/contract";
import type { Locale } from "date-fns";

// Each is its own chunk on the web, and takes in every JSON file of its folder.
const folders = {
  ar: () => import("./ar"),
  de: () => import("./de"),
  es: () => import("./es"),
  fr: () => import("./fr"),
  hi: () => import("./hi"),
  pt: () => import("./pt"),
  ru: () => import("./ru"),
  vi: () => import("./vi"),
  zh: () => import("./zh"),
};

export interface LanguagePack {
  dateLocale: Locale;
  /** By namespace. */
  catalogues: Record<string, object>;
}

export async function loadLanguagePack(language: Exclude<InterfaceLanguage, "en">): Promise<LanguagePack> {
  const { dateLocale, files, replies } = await folders[language]();
  const catalogues = files
    .keys()
    .map((file) => [file.slice("./".length, -".json".length), files<object>(file)]);
  return { dateLocale, catalogues: { ...Object.fromEntries(catalogues), replies } };
}
