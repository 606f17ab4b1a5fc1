import { isDeepStrictEqual } from "node:util";
import type { Bus } from "../db/bus";
import { statement, type Slots } from "../db/statement";
import type { Queries } from "../db/tables";
import type { Transaction } from "../db/transaction";
import { found } from "../platform/refusal";
import { loadRoster } from "./load";
import type { Roster } from "./roster";

declare module "../db/bus" {
  interface BusEvents {
    "roster.changed": {
      orgId: string;
      version: number;
      /** Users whose own record changed. */
      userIds: string[];
      /** The organization, or a role, area, location, department or channel changed. */
      structureChanged: boolean;
    };
  }
}

export interface RosterChange {
  before: Roster;
  after: Roster;
  /** Users whose own record changed. */
  userIds: string[];
}

type ChangeHook = (tx: Transaction, change: RosterChange) => Promise<void>;

const selectVersion = statement((slots: Slots<string>, db) =>
  db
    .selectFrom("organizations")
    .select("rosterVersion")
    .where(
      "id",
      "=",
      slots.value((orgId) => orgId),
    ),
);

/** Keeps each organization's roster in memory, checked against the version in the database. */
export class Rosters {
  private readonly cached = new Map<string, Roster>();
  private readonly loading = new Map<string, Promise<Roster>>();
  /** What a transaction changed stays out of the cache, since it may yet roll back. */
  private readonly uncommitted = new WeakMap<Transaction, Roster>();
  private readonly hooks: ChangeHook[] = [];

  constructor(
    private readonly db: Queries,
    bus: Bus,
  ) {
    bus.on("roster.changed", async ({ orgId, version }) => void (await this.atLeast(orgId, version)));
  }

  /** The roster as it stands now, for one small query. Inside a transaction, pass it. */
  async current(orgId: string, tx?: Transaction): Promise<Roster> {
    const [organization] = await selectVersion(tx?.db ?? this.db, orgId);
    return this.atLeast(orgId, found(organization).rosterVersion, tx);
  }

  /** For a caller that knows the version, from its own query or from an event. Costs no query when the cache is that new. */
  async atLeast(orgId: string, version: number, tx?: Transaction): Promise<Roster> {
    const changed = tx && this.uncommitted.get(tx);
    if (changed?.organization.id === orgId) return changed;
    for (;;) {
      const cached = this.cached.get(orgId);
      if (cached && cached.version >= version) return cached;
      // A transaction reads for itself: waiting for a load that needs a pooled connection could starve the pool.
      if (tx) return this.remember(await loadRoster(tx.db, orgId, cached));
      const shared = this.loading.get(orgId);
      if (!shared) return this.loadForAll(orgId, cached);
      await shared;
    }
  }

  /**
   * The only way to write what a roster holds. Changes to one organization run one after another.
   * `write` must set `rosterVersion` to the given version on each user that it adds or changes.
   */
  async change<Result>(
    tx: Transaction,
    orgId: string,
    write: (before: Roster, version: number) => Promise<Result>,
  ): Promise<RosterChange & { result: Result }> {
    const { rosterVersion: version } = await tx.db
      .updateTable("organizations")
      .set((row) => ({ rosterVersion: row("rosterVersion", "+", 1) }))
      .where("id", "=", orgId)
      .returning("rosterVersion")
      .executeTakeFirstOrThrow();
    const known = this.uncommitted.get(tx) ?? this.cached.get(orgId);
    const base = known?.organization.id === orgId ? known : undefined;
    const before = base?.version === version - 1 ? base : await loadRoster(tx.db, orgId, base);
    this.uncommitted.set(tx, before);
    const result = await write(before, version);
    // `before` may have been read under the new version number, so users are compared from the one before it.
    const after = await loadRoster(tx.db, orgId, before, version - 1);
    this.uncommitted.set(tx, after);

    const userIds: string[] = [];
    for (const [id, user] of after.users) if (user !== before.users.get(id)) userIds.push(id);
    const change: RosterChange = { before, after, userIds };
    for (const hook of this.hooks) await hook(tx, change);
    tx.publish({
      type: "roster.changed",
      orgId,
      version,
      userIds,
      structureChanged: !isDeepStrictEqual(before.structure, after.structure),
    });
    return { ...change, result };
  }

  /** Lets another subject keep its own rows in step, inside the transaction that made the change. */
  onChange(hook: ChangeHook): void {
    this.hooks.push(hook);
  }

  private loadForAll(orgId: string, previous: Roster | undefined): Promise<Roster> {
    const load = loadRoster(this.db, orgId, previous)
      .then((roster) => this.remember(roster))
      .finally(() => this.loading.delete(orgId));
    this.loading.set(orgId, load);
    return load;
  }

  private remember(roster: Roster): Roster {
    const cached = this.cached.get(roster.organization.id);
    if (cached && cached.version >= roster.version) return cached;
    this.cached.set(roster.organization.id, roster);
    return roster;
  }
}
