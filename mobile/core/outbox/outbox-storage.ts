import type { Shelves } from "@/core/connection/shelves";
import type { AppStore } from "@/store";
import { entriesFound, savingFailed, type OutboxEntry } from "@/store/outbox";

export const outboxPrefix = (owner: string): string => `outbox|${owner}|`;

/** Keeps each unsent message under a key of its own, so that two tabs never write over each other's. */
export class OutboxStorage {
  private saved = new Map<string, OutboxEntry>();
  private seen: OutboxEntry[] | null = null;
  /** Every entry that this tab has held, so that one it has just let go is not read back. */
  private readonly known = new Set<string>();
  private readonly writing = new Set<string>();
  private stopped = false;

  constructor(
    private readonly store: AppStore,
    private readonly shelves: Shelves,
    private readonly prefix: string,
    private readonly onWritten: () => void,
  ) {}

  isBeingWritten(clientId: string): boolean {
    return this.writing.has(clientId);
  }

  /** Takes over what an earlier run or another tab left. If both tabs send one, the server keeps it once. */
  async adopt(): Promise<void> {
    const stored = [...(await this.shelves.read(this.prefix)).values()] as OutboxEntry[];
    const found = stored.filter(({ clientId }) => !this.known.has(clientId));
    if (this.stopped || found.length === 0) return;
    for (const entry of found) {
      this.known.add(entry.clientId);
      this.saved.set(entry.clientId, entry);
    }
    this.store.dispatch(entriesFound(found));
  }

  save(): void {
    const { entries } = this.store.getState().outbox;
    if (entries === this.seen) return;
    this.seen = entries;
    const unsent = new Map(
      entries.filter(({ status }) => status !== "sent").map((entry) => [entry.clientId, entry]),
    );
    const changes = [...new Set([...unsent.keys(), ...this.saved.keys()])]
      .filter((clientId) => unsent.get(clientId) !== this.saved.get(clientId))
      .map((clientId) => [clientId, unsent.get(clientId)] as const);
    this.saved = unsent;
    if (changes.length > 0) void this.write(changes);
  }

  stop(): void {
    this.stopped = true;
  }

  private async write(changes: (readonly [string, OutboxEntry | undefined])[]): Promise<void> {
    for (const [clientId] of changes) {
      this.known.add(clientId);
      this.writing.add(clientId);
    }
    const failed = await this.shelves.write(this.prefix, changes).then(
      () => false,
      () => true,
    );
    for (const [clientId] of changes) this.writing.delete(clientId);
    if (this.stopped) return;
    // A message that could not be stored is still sent, and the member is warned until the outbox is empty.
    const unsaved = this.saved.size > 0 && (failed || this.store.getState().outbox.unsaved);
    if (unsaved !== this.store.getState().outbox.unsaved) this.store.dispatch(savingFailed(unsaved));
    this.onWritten();
  }
}
