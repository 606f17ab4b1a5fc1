import { createHash } from "node:crypto";
import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { gzipSync } from "node:zlib";

/**
 * cut: a model's connection drops half way. corrupt: a model unpacks, but to other bytes. garbled: a vocabulary fails
 * gzip's checksum. missing: a vocabulary is 404. down: everything is 503.
 */
export type RegistryFault = "cut" | "corrupt" | "garbled" | "missing" | "down";

export interface LoopbackRegistry {
  /** For MODELS_URL. */
  url: string;
  /** What `models.json` answers; a test may change it. */
  listing: { baseUrl: string; models: Record<string, any[]> };
  requests: string[];
  fault: RegistryFault | null;
  close(): Promise<void>;
}

const ROLES = {
  model: "model",
  vocab: "vocab",
  srcvocab: "srcVocab",
  trgvocab: "trgVocab",
  lex: "lexicalShortlist",
};

/** Serves the folders of `modelsDir` in the shape of Mozilla's registry. `aliases` offers one under another name too. */
export async function startLoopbackRegistry({
  modelsDir,
  aliases = {},
}: {
  modelsDir: string;
  aliases?: Record<string, string>;
}): Promise<LoopbackRegistry> {
  const contents = new Map<string, Buffer>();
  const models: Record<string, any[]> = {};
  for (const folder of readdirSync(modelsDir)) {
    const files: Record<string, object> = {};
    for (const name of readdirSync(path.join(modelsDir, folder))) {
      const role = ROLES[name.split(".")[0] as keyof typeof ROLES];
      const bytes = readFileSync(path.join(modelsDir, folder, name));
      const remotePath = `models/${folder}/exported/${name}.gz`;
      contents.set(`/bucket/${remotePath}`, bytes);
      const hash = createHash("sha256").update(bytes).digest("hex");
      files[role] = {
        path: remotePath,
        ...(role === "model" && { uncompressedSize: bytes.length, uncompressedHash: hash }),
      };
    }
    models[folder] = [{ architecture: "tiny", releaseStatus: "Release", files }];
  }
  for (const [alias, folder] of Object.entries(aliases)) models[alias] = structuredClone(models[folder]!);

  const server = createServer(({ url = "" }, response) => {
    registry.requests.push(url);
    const { fault } = registry;
    if (fault === "down") return response.writeHead(503).end();
    if (url === "/bucket/db/models.json") return response.end(JSON.stringify(registry.listing));
    const bytes = contents.get(url);
    const isModel = url.includes("/model.");
    if (!bytes || (fault === "missing" && !isModel)) return response.writeHead(404).end();

    const packed = gzipSync(fault === "corrupt" && isModel ? Buffer.from(bytes).reverse() : bytes, {
      level: 0,
    });
    if (fault === "garbled" && !isModel) packed[packed.length >> 1]! ^= 0xff;
    response.writeHead(200, { "content-length": packed.length });
    if (fault === "cut" && isModel)
      response.write(packed.subarray(0, packed.length >> 1), () => response.destroy());
    else response.end(packed);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/bucket`;
  const registry: LoopbackRegistry = {
    url: `${baseUrl}/db/models.json`,
    listing: { baseUrl, models },
    requests: [],
    fault: null,
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return registry;
}
