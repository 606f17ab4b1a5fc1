import { readdirSync } from "node:fs";
import path from "node:path";

const notSource = /^(node_modules|__tests__|dist|\..*)$/;

/** Every file under a folder, in a stable order. */
export function filesUnder(folder: string, skip: RegExp | null = notSource): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skip?.test(entry.name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(path.join(folder, entry.name), skip) : [path.join(folder, entry.name)],
    )
    .sort();
}
