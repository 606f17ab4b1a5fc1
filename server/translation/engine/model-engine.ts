import { availableParallelism } from "node:os";
import { directionName } from "../models/directions";
import { createModelStore, type ModelStore } from "../models/model-store";
import type { SentenceEngine } from "../sentence-engine";
import { ChildPool, type EngineLog, MEGABYTE } from "./child-pool";
import { splitToFit, translateInParts } from "./long-sentences";
import { WorkQueue } from "./work-queue";

export const DEFAULT_MEMORY_CAP_MB = 900;
const DEFAULT_HANG_TIMEOUT_MS = 30_000;
/** Longer sentences are split before they are queued, so that no single one makes a long batch. */
const MAX_QUEUED_CHARACTERS = 700;

export interface ModelEngineOptions {
  modelsDir: string;
  log: EngineLog;
  /** Give the installer's store, so that a new model is used the moment it is in place. */
  store?: ModelStore;
  /** By default, one a core. The memory cap may allow fewer. */
  maxChildren?: number;
  /** Over all children together. */
  memoryCapMb?: number;
  hangTimeoutMs?: number;
}

export interface ModelEngine extends SentenceEngine {
  /** The running children, the main one first. None starts before the first translation. */
  childPids(): number[];
}

/** Translates with the Firefox Translations models in a folder. */
export function createModelEngine({
  modelsDir,
  log,
  store = createModelStore(modelsDir),
  maxChildren = availableParallelism(),
  memoryCapMb = DEFAULT_MEMORY_CAP_MB,
  hangTimeoutMs = DEFAULT_HANG_TIMEOUT_MS,
}: ModelEngineOptions): ModelEngine {
  const queue = new WorkQueue();
  const pool = new ChildPool(queue, {
    log,
    maxChildren,
    hangTimeoutMs,
    memoryCapBytes: memoryCapMb * MEGABYTE,
  });
  let closed = false;

  return {
    supports: store.has,
    childPids: () => pool.pids(),

    async translate({ sentences, from, to, priority }) {
      if (closed) throw new Error("The translation engine is closed");
      const name = directionName({ from, to });
      const files = store.filesOf({ from, to });
      if (!files) throw new Error(`No ${name} model is installed`);
      const parts = sentences.map((sentence) =>
        splitToFit(sentence, ({ length }) => length <= MAX_QUEUED_CHARACTERS),
      );
      return translateInParts(parts, to, (texts) => {
        // Deferred, so that requests made together share a batch.
        queueMicrotask(() => pool.dispatch());
        return queue.add({ name, files, targetLanguage: to }, texts, priority);
      });
    },

    async close() {
      closed = true;
      queue.failAll(new Error("The translation engine is closed"));
      await pool.close();
    },
  };
}
