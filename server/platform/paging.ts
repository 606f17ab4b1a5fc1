import type { Page } from "@business-messaging/contract";
import { Refusal } from "./refusal";

type CursorKey = readonly (string | number)[];

/** Makes a page from a query that asked for `limit + 1` rows. `keyOf` gives the values that the rows are sorted by. */
export function pageOf<Row>(rows: readonly Row[], limit: number, keyOf: (row: Row) => CursorKey): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") : null };
}

type KeyOf<Shape extends readonly ("string" | "number")[]> = {
  [Index in keyof Shape]: Shape[Index] extends "string" ? string : number;
};

/** The key of the last row of the page before, or null for the first page. */
export function readCursor<const Shape extends readonly ("string" | "number")[]>(
  cursor: string | undefined,
  shape: Shape,
): KeyOf<Shape> | null {
  if (!cursor) return null;
  const fits = (value: unknown, index: number): boolean =>
    shape[index] === "number"
      ? Number.isSafeInteger(value)
      : typeof value === "string" && !value.includes("\0");
  try {
    const key: unknown[] = JSON.parse(Buffer.from(cursor, "base64url").toString());
    if (key.length === shape.length && key.every(fits)) return key as KeyOf<Shape>;
  } catch {
    // Refused below, like any other cursor that this server did not make.
  }
  throw new Refusal("invalid", { field: "cursor" });
}
