/**
 * What must come through a translation exactly is taken out of the text and replaced by a marker,
 * one private-use character for each kind, so that the rest can be cut up and tidied as a plain string.
 */
export const markers = {
  mention: "\ue000",
  person: "\ue001",
  /** Emoji and the like, which can stand between sentences. */
  symbol: "\ue002",
  /** Links, addresses and whatever else a model must not see. */
  opaque: "\ue003",
  /** Short identifiers, which a model usually copies. */
  code: "\ue004",
  term: "\ue005",
  /** Words in a script that the source language does not use. */
  foreign: "\ue006",
} as const;

export const anyMarker = /[\ue000-\ue006]/g;

export interface Piece {
  kind: keyof typeof markers;
  text: string;
  /** A glossary term's fixed wording in each language that has one. */
  wordings?: ReadonlyMap<string, string>;
}

/** `pieces` are in the order of their markers in `text`. */
export interface Masked {
  text: string;
  pieces: Piece[];
}

export interface Span {
  start: number;
  end: number;
}

export type PieceSpan = Span & Omit<Piece, "text">;

export function replacePieces(
  { text, pieces }: Masked,
  write: (piece: Piece, offset: number) => string,
): string {
  let next = 0;
  return text.replace(anyMarker, (_marker, offset: number) => write(pieces[next++]!, offset));
}
