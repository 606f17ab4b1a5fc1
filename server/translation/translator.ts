import type { TranslationOutcome } from "@business-messaging/contract";
import type { Priority } from "./sentence-engine";
import type { Terminology } from "./text/terminology";

/** How a pair of languages is served: by the models, by Apertium ("rough"), or not at all. */
export type Coverage = "model" | "rough" | "none";

export interface TranslationRequest {
  text: string;
  from: string;
  to: string[];
  terminology: Terminology;
  priority: Priority;
}

/** Translates whole texts. Languages are base tags (see `baseLanguage`). */
export interface Translator {
  coverage(from: string, to: string): Coverage;
  /** One outcome for each language of `to`. */
  translate(request: TranslationRequest): Promise<Map<string, TranslationOutcome>>;
  close(): Promise<void>;
}
