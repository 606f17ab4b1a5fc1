import { setImmediate as nextTurn } from "node:timers/promises";
import { chunked } from "./collections";

/** Hands out a long list a part at a time, and lets other requests run between the parts. */
export async function* inSlices<Item>(items: readonly Item[], size = 500): AsyncGenerator<Item[]> {
  for (const [index, slice] of chunked(items, size).entries()) {
    if (index > 0) await nextTurn();
    yield slice;
  }
}
