import { existsSync, readFileSync } from "node:fs";

/** One of the app's catalogues, for finding controls on a screen that is not in English. */
export function wordsOf(language: string, namespace: string): any {
  const file = [language, "en"]
    .map((folder) => `mobile/locales/${folder}/${namespace}.json`)
    .find(existsSync);
  return JSON.parse(readFileSync(file!, "utf8"));
}
