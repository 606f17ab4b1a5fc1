import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** A language's catalogues in mobile/locales, by namespace. */
export function readCatalogues(language: string): Record<string, object> {
  const folder = path.join(__dirname, "../locales", language);
  const files = readdirSync(folder).filter((file) => file.endsWith(".json"));
  return Object.fromEntries(
    files.map((file) => [
      path.basename(file, ".json"),
      JSON.parse(readFileSync(path.join(folder, file), "utf8")),
    ]),
  );
}
