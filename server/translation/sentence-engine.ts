/** Live messages overtake the backlog of history and names. */
export type Priority = "live" | "backlog";

export interface SentenceRequest {
  sentences: string[];
  from: string;
  to: string;
  priority: Priority;
}

/** Translates plain sentences in one direction. Languages are base tags (see `baseLanguage`). */
export interface SentenceEngine {
  /** Whether this very direction can be translated now. Going through English is the caller's job. */
  supports(from: string, to: string): boolean;
  /**
   * One result a sentence; null where it could not be translated (the output cap was reached, or it is not language).
   * Rejects when the engine crashed or hung, in which case a later try may succeed.
   */
  translate(request: SentenceRequest): Promise<(string | null)[]>;
  close(): Promise<void>;
}
