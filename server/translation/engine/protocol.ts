import type { ModelFiles } from "../models/model-store";

export interface ModelReference {
  /** The direction's name. */
  name: string;
  targetLanguage: string;
  files: ModelFiles;
}

/** A child gets one task at a time. A task with no sentences only loads its model. */
export interface ChildTask {
  model: ModelReference;
  sentences: string[];
  /** Names of models to release first. */
  unload: string[];
}

export type ChildReply = { residentBytes: number } & (
  { translations: (string | null)[] } | { error: string }
);
