import type { Translatable } from "./common";

/** The languages that pickers offer, by base tag, under their own names. The server accepts any BCP-47 tag. */
export const languageNames: Record<string, string> = {
  am: "አማርኛ",
  ar: "العربية",
  az: "Azərbaycanca",
  be: "Беларуская",
  bg: "Български",
  bn: "বাংলা",
  bs: "Bosanski",
  ca: "Català",
  cs: "Čeština",
  da: "Dansk",
  de: "Deutsch",
  el: "Ελληνικά",
  en: "English",
  es: "Español",
  et: "Eesti",
  fa: "فارسی",
  fi: "Suomi",
  fr: "Français",
  gu: "ગુજરાતી",
  he: "עברית",
  hi: "हिन्दी",
  hr: "Hrvatski",
  ht: "Kreyòl ayisyen",
  hu: "Magyar",
  id: "Bahasa Indonesia",
  is: "Íslenska",
  it: "Italiano",
  ja: "日本語",
  kn: "ಕನ್ನಡ",
  ko: "한국어",
  lt: "Lietuvių",
  lv: "Latviešu",
  ml: "മലയാളം",
  ms: "Bahasa Melayu",
  nb: "Norsk bokmål",
  ne: "नेपाली",
  nl: "Nederlands",
  pa: "ਪੰਜਾਬੀ",
  pl: "Polski",
  pt: "Português",
  ro: "Română",
  ru: "Русский",
  sk: "Slovenčina",
  sl: "Slovenščina",
  so: "Soomaali",
  sq: "Shqip",
  sr: "Српски",
  sv: "Svenska",
  sw: "Kiswahili",
  ta: "தமிழ்",
  te: "తెలుగు",
  th: "ไทย",
  tl: "Tagalog",
  tr: "Türkçe",
  uk: "Українська",
  ur: "اردو",
  vi: "Tiếng Việt",
  zh: "简体中文",
  "zh-Hant": "繁體中文",
};

/** The languages that the app's own words exist in. */
export const interfaceLanguages = ["en", "es", "fr", "pt", "de", "zh", "vi", "ar", "ru", "hi"] as const;
export type InterfaceLanguage = (typeof interfaceLanguages)[number];

export const languageTagPattern = /^[a-z]{2,3}(-[a-z0-9]{2,8}){0,3}$/i;

const synonyms = new Map([
  ["fil", "tl"],
  ["iw", "he"],
  ["in", "id"],
  ["no", "nb"],
]);

/** The tag that translations are kept under: regional variants share one, but Chinese's two scripts do not. */
export function baseLanguage(tag: string): string {
  const [primary = "", ...rest] = tag.toLowerCase().split("-");
  if (
    primary === "zh" &&
    !rest.includes("hans") &&
    rest.some((part) => ["hant", "tw", "hk", "mo"].includes(part))
  ) {
    return "zh-Hant";
  }
  return synonyms.get(primary) ?? primary;
}

export function interfaceLanguageOf(tag: string): InterfaceLanguage {
  const [primary] = baseLanguage(tag).split("-");
  return interfaceLanguages.find((language) => language === primary) ?? "en";
}

/** The translation for this reader if it is there, else the original. */
export function textFor(text: Translatable, readerLanguage: string): string {
  return text.translations[baseLanguage(readerLanguage)] ?? text.body;
}
