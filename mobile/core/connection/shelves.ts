import type { DeviceStorage } from "./platform";

/** Runs storage work in the order it was asked for, so that a late write can never follow a wipe. */
export class Shelves {
  private last: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: DeviceStorage) {}

  /** What is stored under a prefix, by the rest of its key. Something unreadable counts as absent. */
  read(prefix: string): Promise<Map<string, unknown>> {
    return this.inTurn(async () => {
      const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const values = new Map<string, unknown>();
      for (const [key, json] of keys.length > 0 ? await this.storage.multiGet(keys) : []) {
        try {
          if (json) values.set(key.slice(prefix.length), JSON.parse(json));
        } catch {
          await this.storage.multiRemove([key]);
        }
      }
      return values;
    }).catch(() => new Map());
  }

  /** Removes those whose value is undefined, first, which makes room for the rest. */
  write(prefix: string, changes: readonly (readonly [string, unknown])[]): Promise<void> {
    return this.inTurn(async () => {
      const removed = changes.filter(([, value]) => value === undefined).map(([name]) => prefix + name);
      const pairs = changes
        .filter(([, value]) => value !== undefined)
        .map(([name, value]): [string, string] => [prefix + name, JSON.stringify(value)]);
      if (removed.length > 0) await this.storage.multiRemove(removed);
      if (pairs.length > 0) await this.storage.multiSet(pairs);
    });
  }

  wipe(isDoomed: (key: string) => boolean): Promise<void> {
    return this.inTurn(async () => {
      const keys = (await this.storage.getAllKeys()).filter(isDoomed);
      if (keys.length > 0) await this.storage.multiRemove(keys);
    });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(work);
    this.last = result.catch(() => undefined);
    return result;
  }
}
