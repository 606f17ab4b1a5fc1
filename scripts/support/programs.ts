import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

export function findProgram(name: string, alsoIn: string[] = []): string | undefined {
  const folders = [...alsoIn, ...(process.env.PATH ?? "").split(path.delimiter)];
  return folders.map((folder) => path.join(folder, name)).find(existsSync);
}

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    findProgram("chromium") ??
    findProgram("chromium-browser") ??
    findProgram("google-chrome")
  );
}

/** Debian keeps PostgreSQL's server programs off the PATH. */
export function findPostgresProgram(name: string): string | undefined {
  const root = "/usr/lib/postgresql";
  return findProgram(
    name,
    existsSync(root) ? readdirSync(root).map((version) => path.join(root, version, "bin")) : [],
  );
}
