import { chmod, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import path from "node:path";
import { type Direction, directionName } from "./directions";
import { asInstallError, downloadFile } from "./download";
import { ModelInstallError } from "./install-error";
import { findModelFiles, type ModelStore } from "./model-store";
import { fetchRegistry, type Registry, type Release } from "./registry";

export type Availability = "installed" | "offered" | "none";

export interface LanguageOffer {
  language: string;
  toEnglish: Availability;
  fromEnglish: Availability;
  /** Still to install, unpacked. */
  bytes: number;
}

export interface InstallProgress {
  doneBytes: number;
  totalBytes: number;
}

type ProgressListener = (progress: InstallProgress) => void;

/** Calls the registry only when one of its methods is called. Those reject with a `ModelInstallError`. */
export interface ModelInstaller {
  /** The registry's host, or null where downloads are turned off. */
  readonly source: string | null;
  offers(languages: string[]): Promise<LanguageOffer[]>;
  /** Installs the directions to and from English that are offered and missing. Joins an install already under way. */
  install(language: string, onProgress?: ProgressListener): Promise<void>;
  close(): Promise<void>;
}

const directionsOf = (language: string): [Direction, Direction] => [
  { from: language, to: "en" },
  { from: "en", to: language },
];
const totalBytesOf = (releases: Release[]): number => releases.reduce((total, { bytes }) => total + bytes, 0);

export function createModelInstaller({
  store,
  modelsUrl,
}: {
  store: ModelStore;
  modelsUrl: string | null;
}): ModelInstaller {
  const url = modelsUrl === null ? null : new URL(modelsUrl);
  const closing = new AbortController();
  const underWay = new Map<string, { done: Promise<void>; listeners: ProgressListener[] }>();
  const isInstalled = ({ from, to }: Direction): boolean => store.has(from, to);

  async function openRegistry(): Promise<Registry> {
    if (!url) throw new ModelInstallError("disabled", "Downloading models is turned off (MODELS_URL is off)");
    return fetchRegistry(url, closing.signal);
  }

  const missingReleases = (registry: Registry, language: string): Release[] =>
    directionsOf(language).flatMap((direction) =>
      isInstalled(direction) ? [] : (registry(direction) ?? []),
    );

  /** The folder takes the direction's name only when it is whole. */
  async function installRelease(
    { direction, files }: Release,
    onModelBytes: (count: number) => void,
  ): Promise<void> {
    const name = directionName(direction);
    const target = path.join(store.folder, name);
    await mkdir(store.folder, { recursive: true });
    const partial = await mkdtemp(path.join(store.folder, `.partial-${name}-`));
    try {
      for (const file of files) {
        await downloadFile(
          file,
          path.join(partial, file.name),
          closing.signal,
          file.bytes ? onModelBytes : () => {},
        );
      }
      // The command line may have installed it meanwhile.
      if (findModelFiles(target)) return;
      await rm(target, { recursive: true, force: true });
      await chmod(partial, 0o755);
      await rename(partial, target);
    } finally {
      await rm(partial, { recursive: true, force: true });
      store.refresh();
    }
  }

  async function installLanguage(language: string, report: ProgressListener): Promise<void> {
    store.refresh();
    if (language === "en" || directionsOf(language).every(isInstalled)) return;
    const releases = missingReleases(await openRegistry(), language);
    if (releases.length === 0 && !directionsOf(language).some(isInstalled)) {
      throw new ModelInstallError("not_offered", `The registry has no released model for ${language}`);
    }
    const totalBytes = totalBytesOf(releases);
    let doneBytes = 0;
    report({ doneBytes, totalBytes });
    for (const release of releases) {
      await installRelease(release, (count) => report({ doneBytes: (doneBytes += count), totalBytes })).catch(
        (error) => {
          throw asInstallError(error, directionName(release.direction));
        },
      );
    }
  }

  return {
    source: url?.host ?? null,

    async offers(languages) {
      const registry = await openRegistry();
      const availability = (direction: Direction): Availability => {
        if (isInstalled(direction)) return "installed";
        return registry(direction) ? "offered" : "none";
      };
      return languages
        .filter((language) => language !== "en")
        .map((language) => {
          const [toEnglish, fromEnglish] = directionsOf(language);
          const bytes = totalBytesOf(missingReleases(registry, language));
          return {
            language,
            toEnglish: availability(toEnglish),
            fromEnglish: availability(fromEnglish),
            bytes,
          };
        });
    },

    install(language, onProgress) {
      let install = underWay.get(language);
      if (!install) {
        const listeners: ProgressListener[] = [];
        const done = installLanguage(language, (progress) =>
          listeners.forEach((listener) => listener(progress)),
        );
        install = { listeners, done: done.finally(() => underWay.delete(language)) };
        underWay.set(language, install);
      }
      if (onProgress) install.listeners.push(onProgress);
      return install.done;
    },

    async close() {
      closing.abort();
      await Promise.allSettled([...underWay.values()].map(({ done }) => done));
    },
  };
}
