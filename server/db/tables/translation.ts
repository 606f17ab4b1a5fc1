import type { TranslationFailure } from "@business-messaging/contract";
import type { Flag, Json } from "../columns";

/** One text in one language: owed while `dueAt` is set, readable once `text` is. */
export interface TranslationRow {
  textId: string;
  language: string;
  orgId: string;
  kind: "message" | "ticket" | "name";
  lane: string;
  sourceLang: string;
  /** Tells whether the row was made from the words that the text has now. */
  sourceHash: string;
  /** Kept only while another try may follow. */
  source: string | null;
  text: string | null;
  rough: Flag;
  /** An admin wrote `text`. */
  corrected: Flag;
  /** A rough translation has `no_model` too, so that a model replaces it once there is one. */
  failure: TranslationFailure | null;
  attempts: number;
  isLive: Flag;
  /** The token of the work under way. A result is stored only if the row still has it. */
  claim: string | null;
  /** When any node may take the row: the end of a claim, or the time of the next try. */
  dueAt: number | null;
  owedAt: number;
}

export interface TranslationTables {
  translations: TranslationRow;
  glossary: {
    id: string;
    orgId: string;
    term: string;
    foldedTerm: string;
    /** Empty for a term that is left alone in every language. */
    language: string;
    translations: Json;
  };
}
