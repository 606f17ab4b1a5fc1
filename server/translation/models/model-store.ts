import { readdirSync, statSync } from "node:fs";
import path from "node:path";
import { type Direction, directionName, parseDirectionName } from "./directions";

export interface ModelFiles {
  model: string;
  modelBytes: number;
  sourceVocabulary: string;
  targetVocabulary: string;
}

/** The directions that are present in a folder of models. */
export interface ModelStore {
  readonly folder: string;
  has(from: string, to: string): boolean;
  filesOf(direction: Direction): ModelFiles | undefined;
  directions(): Direction[];
  /** Forgets what was read, so that the next question sees the folder as it is now. */
  refresh(): void;
}

const LISTING_LIFETIME_MS = 1000;

/** A folder that is absent or unreadable holds no models. */
function listFolder(folder: string): string[] {
  try {
    return readdirSync(folder).sort();
  } catch {
    return [];
  }
}

export function findModelFiles(folder: string): ModelFiles | undefined {
  const names = listFolder(folder);
  const find = (pattern: RegExp): string | undefined => {
    const name = names.find((candidate) => pattern.test(candidate));
    return name && path.join(folder, name);
  };
  const model = find(/^model\..*bin$/);
  const sourceVocabulary = find(/^(src)?vocab\..*spm$/);
  const targetVocabulary = find(/^(trg)?vocab\..*spm$/);
  const modelBytes = model && statSync(model, { throwIfNoEntry: false })?.size;
  if (!model || !modelBytes || !sourceVocabulary || !targetVocabulary) return undefined;
  return { model, modelBytes, sourceVocabulary, targetVocabulary };
}

export function createModelStore(modelsDir: string): ModelStore {
  const folder = path.resolve(modelsDir);
  const listing = new Map<string, { direction: Direction; files: ModelFiles }>();
  let listedAt = -Infinity;

  function present(): typeof listing {
    if (performance.now() - listedAt < LISTING_LIFETIME_MS) return listing;
    listing.clear();
    for (const name of listFolder(folder)) {
      const direction = parseDirectionName(name);
      const files = direction && findModelFiles(path.join(folder, name));
      if (files) listing.set(name, { direction, files });
    }
    listedAt = performance.now();
    return listing;
  }

  return {
    folder,
    has: (from, to) => present().has(directionName({ from, to })),
    filesOf: (direction) => present().get(directionName(direction))?.files,
    directions: () => [...present().values()].map(({ direction }) => direction),
    refresh: () => {
      listedAt = -Infinity;
    },
  };
}
