import path from "node:path";
import { type InferType, number, object, string } from "yup";
import { type Direction, directionName } from "./directions";
import { type RemoteFile, request } from "./download";
import { ModelInstallError } from "./install-error";

/** What must be downloaded for one direction. */
export interface Release {
  direction: Direction;
  files: RemoteFile[];
  bytes: number;
}

export type Registry = (direction: Direction) => Release | undefined;

const REGISTRY_TIMEOUT_MS = 20_000;
/** Best first. `base-memory` translates about as well as `base` in less memory. */
const ARCHITECTURES = ["base-memory", "base", "tiny"];

const fileSchema = object({ path: string().required() });
const releaseSchema = object({
  architecture: string().required(),
  releaseStatus: string()
    .required()
    .matches(/^Release/),
  files: object({
    model: fileSchema
      .shape({ uncompressedSize: number().required(), uncompressedHash: string().required() })
      .required(),
    vocab: fileSchema.optional(),
    srcVocab: fileSchema.optional(),
    trgVocab: fileSchema.optional(),
  })
    .required()
    .test((files) => Boolean(files?.vocab ?? (files?.srcVocab && files.trgVocab))),
}).required();
const registrySchema = object({ baseUrl: string().defined(), models: object().required() }).required();
type Entry = InferType<typeof releaseSchema>;

const isRelease = (entry: unknown): entry is Entry => releaseSchema.isValidSync(entry, { strict: true });
const rank = ({ architecture }: Entry): number => [...ARCHITECTURES, architecture].indexOf(architecture);

/** Mozilla's own name for a file, where that is one by which the store will find it. */
function localName(remotePath: string, role: string, extension: string): string {
  const name = path.posix.basename(remotePath, ".gz");
  return new RegExp(`^${role}\\.([\\w.-]+\\.)?${extension}$`).test(name) ? name : `${role}.${extension}`;
}

function filesOf({ files }: Entry, base: URL): RemoteFile[] {
  const remote = ({ path: remotePath }: { path: string }, role: string, extension: string): RemoteFile => ({
    url: new URL(`./${remotePath}`, base),
    name: localName(remotePath, role, extension),
  });
  const { model, vocab, srcVocab, trgVocab } = files;
  const vocabularies = Object.entries(
    srcVocab && trgVocab ? { srcvocab: srcVocab, trgvocab: trgVocab } : { vocab },
  );
  return [
    { ...remote(model, "model", "bin"), bytes: model.uncompressedSize, sha256: model.uncompressedHash },
    ...vocabularies.flatMap(([role, file]) => (file ? remote(file, role, "spm") : [])),
  ];
}

/** Reads a `models.json` in the shape of Mozilla's. A mirror may give a `baseUrl` relative to that file. */
export async function fetchRegistry(url: URL, signal: AbortSignal): Promise<Registry> {
  const response = await request(url, AbortSignal.any([signal, AbortSignal.timeout(REGISTRY_TIMEOUT_MS)]));
  try {
    const { baseUrl, models } = registrySchema.validateSync(await response.json(), { strict: true });
    const base = new URL(`${baseUrl.replace(/\/$/, "") || "."}/`, url);
    return (direction) => {
      const entries = (models as Record<string, unknown>)[directionName(direction)];
      const [best] = (Array.isArray(entries) ? entries : [])
        .filter(isRelease)
        .sort((a, b) => rank(a) - rank(b));
      return best && { direction, files: filesOf(best, base), bytes: best.files.model.uncompressedSize };
    };
  } catch (error) {
    throw new ModelInstallError("bad_registry", `${url.host} did not answer with a list of models`, error);
  }
}
