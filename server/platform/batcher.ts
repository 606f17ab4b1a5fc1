import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface BatcherOptions<Item> {
  /** A batch takes no more once its items weigh this much. */
  capacity: number;
  weightOf?(item: Item): number;
  /** A rest after each batch, which makes the next one larger. */
  restMs?: number;
}

/**
 * Group commit: what arrives while one batch runs forms the next, so an idle server adds no delay.
 * `run` gives one result an item, and must be safe to repeat.
 */
export function createBatcher<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
  { capacity, weightOf = () => 1, restMs }: BatcherOptions<Item>,
): (item: Item) => Promise<Result> {
  const waiting: Waiting<Item, Result>[] = [];
  let draining = false;

  async function settle(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results[index]!));
    } catch (error) {
      if (batch.length === 1) return batch[0]!.reject(error);
      // One item's fault must not fail the others.
      await Promise.all(batch.map((entry) => settle([entry])));
    }
  }

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      await nextTurn();
      let count = 0;
      for (let weight = 0; count < waiting.length && weight < capacity; count++)
        weight += weightOf(waiting[count]!.item);
      await settle(waiting.splice(0, count));
      if (restMs && waiting.length < capacity) await sleep(restMs);
    }
    draining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!draining) void drain();
    });
}
