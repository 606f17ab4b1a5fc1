/** An ISO 8601 time in UTC. */
export type IsoTime = string;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type TranslationState = "not_needed" | "pending" | "done" | "unavailable";

/** A text as one reader gets it. */
export interface Translatable {
  /** The original words. */
  body: string;
  sourceLang: string;
  /** Holds the reader's language, under its base tag, once it is there. */
  translations: Record<string, string>;
  translationState: TranslationState;
  /** Made by Apertium rather than by a model. */
  rough?: true;
}

/** A name that an admin typed, and how it reads in the reader's language. */
export interface Named {
  id: string;
  name: string;
  localName: string;
}

/** Makes text comparable whatever its case, accents or spacing. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f\u064b-\u065f\u0640]/g, "")
    .toLowerCase()
    .replace(/đ/g, "d")
    .replace(/ß/g, "ss")
    .replace(/\s+/g, " ")
    .trim();
}

export const imageLimits = { megabytes: 15, megapixels: 210 } as const;
