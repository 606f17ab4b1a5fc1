import { interfaceLanguageOf } from "@business-messaging/contract";
import type english from "@business-messaging/contract/locales/en/mail.json";

export function fillTemplate(template: string, values: Record<string, unknown>): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
}

/** Words a line of an e-mail in its reader's language. */
export function mailLine(
  language: string,
  key: keyof typeof english,
  values: Record<string, unknown> = {},
): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the bundler takes in every file of this pattern
  const lines: typeof english = require(`../../contract/locales/${interfaceLanguageOf(language)}/mail.json`);
  return fillTemplate(lines[key], values);
}
