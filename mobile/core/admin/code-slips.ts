import { interfaceLanguageOf, type InterfaceLanguage, type IssuedCode } from "@business-messaging/contract";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { createInstance } from "i18next";
import { loadLanguagePack, type LanguagePack } from "@/locales";
import { english } from "@/locales/en";
import { groupDigits } from "./code-text";

export interface CodeSheet {
  organization: string;
  location: string;
  /** Where the app is. */
  address: string;
  codes: readonly IssuedCode[];
}

const style = `
  body { margin: 0; font: 10pt/1.4 system-ui, sans-serif; }
  section { display: inline-block; box-sizing: border-box; width: 50%; min-height: 58mm; padding: 6mm; vertical-align: top;
    border: 1px dashed; break-inside: avoid; overflow-wrap: anywhere; }
  h2 { margin: 1mm 0 0; font-size: 13pt; }
  p { margin: 1mm 0; }
  .code { margin: 3mm 0; font: bold 19pt monospace; }`;

const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Slips are worded apart from the interface, which stays in the admin's language. */
async function slipWriter(
  sheet: CodeSheet,
  language: InterfaceLanguage,
): Promise<(person: IssuedCode) => string> {
  const { dateLocale, catalogues }: LanguagePack =
    language === "en" ? { dateLocale: enUS, catalogues: english } : await loadLanguagePack(language);
  const words = createInstance();
  const resources = { en: english, [language]: catalogues };
  await words.init({ lng: language, fallbackLng: "en", resources, interpolation: { escapeValue: false } });
  const t = words.getFixedT(language, ["admin", "auth"]);
  const line = (text: string): string => `<p>${escapeHtml(text)}</p>`;
  return (person) =>
    [
      `<section lang="${language}" dir="${words.dir(language)}">`,
      line(`${sheet.organization} · ${sheet.location}`),
      `<h2>${escapeHtml(person.displayName)}</h2>`,
      line(person.email),
      `<p class="code"><span dir="ltr">${escapeHtml(groupDigits(person.code))}</span></p>`,
      line(t("codes.slip.steps", { address: sheet.address, button: t("auth:useCode") })),
      line(t("codes.slip.expires", { date: format(person.expiresAt, "PPp", { locale: dateLocale }) })),
      "</section>",
    ].join("");
}

/** A page of slips to cut apart, each in its own reader's language. */
export async function codeSlipsPage(sheet: CodeSheet): Promise<string> {
  const writers = new Map<InterfaceLanguage, (person: IssuedCode) => string>();
  let slips = "";
  for (const person of sheet.codes) {
    const language = interfaceLanguageOf(person.language);
    const write = writers.get(language) ?? (await slipWriter(sheet, language));
    writers.set(language, write);
    slips += write(person);
  }
  const head = `<meta charset="utf-8"><title>${escapeHtml(sheet.location)}</title><style>${style}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${slips}</body></html>`;
}
