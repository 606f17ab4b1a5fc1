import {
  foldText,
  interfaceLanguages,
  languageNames,
  languageTagPattern,
} from "@business-messaging/contract";

const regionalTags = [
  "en-US",
  "en-GB",
  "es-MX",
  "es-ES",
  "es-419",
  "fr-CA",
  "pt-BR",
  "pt-PT",
  "zh-CN",
  "zh-TW",
  "zh-Hans",
];
const everydayNames = { Mandarin: "zh", Filipino: "tl", Farsi: "fa", Castellano: "es", Norwegian: "nb" };

let tagsByName: Map<string, string> | undefined;

/** Each language under its own name, and under its names in the interface's languages. */
function listNames(): Map<string, string> {
  const tags = [...regionalTags, ...Object.keys(languageNames)];
  const names = new Map<string, string>();
  for (const locale of interfaceLanguages) {
    for (const languageDisplay of ["dialect", "standard"] as const) {
      const display = new Intl.DisplayNames(locale, { type: "language", languageDisplay });
      for (const tag of tags) names.set(foldText(display.of(tag) ?? tag), tag);
    }
  }
  for (const [tag, name] of Object.entries(languageNames)) names.set(foldText(name), tag);
  for (const [name, tag] of Object.entries(everydayNames)) names.set(foldText(name), tag);
  for (const tag of tags) names.set(foldText(tag), tag);
  return names;
}

const englishNames = new Intl.DisplayNames("en", { type: "language", fallback: "none" });

function realTag(text: string): string | undefined {
  if (!languageTagPattern.test(text)) return undefined;
  try {
    const { baseName, language } = new Intl.Locale(text);
    return englishNames.of(language) && baseName;
  } catch {
    return undefined;
  }
}

/** The tag for "es", "pt_BR", "Spanish" or "Español". */
export function languageTagOf(text: string): string | undefined {
  tagsByName ??= listNames();
  const name = foldText(text).replaceAll("_", "-");
  return tagsByName.get(name) ?? realTag(name);
}
