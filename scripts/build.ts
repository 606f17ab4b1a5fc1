import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { buildSync } from "esbuild";
import { dependencies, optionalDependencies } from "../package.json";
import { exportApp } from "./support/expo";
import { filesUnder } from "./support/files";

function buildServer(): void {
  buildSync({
    entryPoints: { cli: "server/cli.ts", "engine-child": "server/translation/engine/engine-child.ts" },
    outdir: "dist",
    bundle: true,
    platform: "node",
    target: "node20",
    external: [...Object.keys({ ...dependencies, ...optionalDependencies }), "tsx"],
    logLevel: "warning",
  });
}

function buildWebApp(): void {
  exportApp("web", "dist/web");
  for (const file of filesUnder("dist/web", null).filter((name) => /\.(js|css|html|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

const targets = {
  server: { build: buildServer, sources: ["server", "contract"], output: "dist/cli.js" },
  web: { build: buildWebApp, sources: ["mobile", "contract"], output: "dist/web/index.html" },
};

// Builds the targets named on the command line, or both; each only if its sources have changed.
const wanted = process.argv.slice(2);
for (const [name, { build, sources, output }] of Object.entries(targets)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const hash = createHash("sha256");
  for (const file of ["package-lock.json", __filename, ...sources.flatMap((folder) => filesUnder(folder))]) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest("hex");
  const record = `.cache/built-${name}`;
  if (existsSync(output) && existsSync(record) && readFileSync(record, "utf8") === fingerprint) continue;
  build();
  mkdirSync(".cache", { recursive: true });
  writeFileSync(record, fingerprint);
}
