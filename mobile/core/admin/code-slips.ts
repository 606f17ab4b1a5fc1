import { interfaceLanguageOf, type InterfaceLanguage, type IssuedCode } from "@business-messaging/contract";
import { format } from "date-fns/format";
import { i18n } from "@/core/i18n";
import { dateLocaleOf, loadLanguage } from "@/core/i18n/instance";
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

function slip(sheet: CodeSheet, person: IssuedCode, language: InterfaceLanguage): string {
  const t = i18n.getFixedT(language, ["admin", "auth"]);
  const date = format(person.expiresAt, "PPp", { locale: dateLocaleOf(language) });
  const line = (text: string): string => `<p>${escapeHtml(text)}</p>`;
  return [
    `<section lang="${language}" dir="${i18n.dir(language)}">`,
    line(`${sheet.organization} · ${sheet.location}`),
    `<h2>${escapeHtml(person.displayName)}</h2>`,
    line(person.email),
    `<p class="code"><span dir="ltr">${escapeHtml(groupDigits(person.code))}</span></p>`,
    line(t("codes.slip.steps", { address: sheet.address, button: t("auth:useCode") })),
    line(t("codes.slip.expires", { date })),
    "</section>",
  ].join("");
}

/** A page of slips to cut apart, each in its own reader's language. */
export async function codeSlipsPage(sheet: CodeSheet): Promise<string> {
  const languageOf = (person: IssuedCode): InterfaceLanguage => interfaceLanguageOf(person.language);
  await Promise.all([...new Set(sheet.codes.map(languageOf))].map(loadLanguage));
  const slips = sheet.codes.map((person) => slip(sheet, person, languageOf(person))).join("");
  const head = `<meta charset="utf-8"><title>${escapeHtml(sheet.location)}</title><style>${style}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${slips}</body></html>`;
}
