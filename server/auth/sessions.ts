import type { Core } from "../core";
import { rowsPerStatement, toFlag } from "../db/columns";
import { lookup } from "../db/lookup";
import type { Transaction } from "../db/transaction";
import type { SessionCaller } from "../http/route";
import { day, minute } from "../platform/clock";
import { byId } from "../platform/collections";
import { newId } from "../platform/ids";
import { inSlices } from "../platform/slices";
import { digest, newToken } from "./secrets";

const idleLimit = 90 * day;
const lastUsePrecision = 5 * minute;

const selectSessions = lookup("tokenHash", (slots, db) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .innerJoin("organizations", "organizations.id", "users.orgId")
    .select(["sessions.id", "tokenHash", "userId", "lastUsedAt", "orgId", "organizations.rosterVersion"])
    .where(slots.isAmong("tokenHash", (hashes) => hashes)),
);

export class Sessions {
  /** Uses that are not written yet, by session id. They are saved together, so a request never waits for a write. */
  private readonly unsavedUses = new Map<string, { userId: string; at: number }>();

  constructor(private readonly core: Core) {}

  async open({ db }: Transaction, userId: string, mayChoosePassword = false): Promise<string> {
    const token = newToken();
    const now = this.core.clock.now();
    await db.updateTable("users").set({ lastSeenAt: now }).where("id", "=", userId).execute();
    await db
      .insertInto("sessions")
      .values({
        id: newId(),
        tokenHash: digest(token),
        userId,
        mayChoosePassword: toFlag(mayChoosePassword),
        lastUsedAt: now,
      })
      .execute();
    return token;
  }

  async authenticate(token: string): Promise<SessionCaller | null> {
    const [session] = await selectSessions(this.core.db, [digest(token)]);
    if (!session) return null;
    const now = this.core.clock.now();
    const idleFor = now - Math.max(session.lastUsedAt, this.unsavedUses.get(session.id)?.at ?? 0);
    if (idleFor >= idleLimit) return null;
    const roster = await this.core.rosters.atLeast(session.orgId, session.rosterVersion);
    const user = roster.users.get(session.userId);
    if (!user?.active) return null;
    if (idleFor > lastUsePrecision) this.unsavedUses.set(session.id, { userId: user.id, at: now });
    return { user, roster, sessionId: session.id };
  }

  /**
   * An open socket makes no requests, yet it is a use of its session. This also finds sessions that ended unheard, as when
   * the command line resets a password in a SQLite file.
   */
  async followSockets(sockets: Iterable<{ sessionId: string }>): Promise<void> {
    const { db, bus, clock } = this.core;
    const open = new Set(Array.from(sockets, ({ sessionId }) => sessionId));
    for await (const ids of inSlices([...open], rowsPerStatement)) {
      const sessions = byId(
        await db
          .selectFrom("sessions")
          .select(["id", "userId", "lastUsedAt"])
          .where("id", "in", ids)
          .execute(),
      );
      const at = clock.now();
      for (const { id, userId, lastUsedAt } of sessions.values())
        if (at - lastUsedAt > lastUsePrecision) this.unsavedUses.set(id, { userId, at });
      const sessionIds = ids.filter((id) => !sessions.has(id));
      if (sessionIds.length > 0) bus.deliver([{ type: "sessions.ended", sessionIds }]);
    }
  }

  async saveUses(): Promise<void> {
    for await (const uses of inSlices([...this.unsavedUses], rowsPerStatement)) {
      const sessionIds = uses.map(([sessionId]) => sessionId);
      const userIds = uses.map(([, use]) => use.userId);
      const at = Math.max(...uses.map(([, use]) => use.at));
      await this.core.transact(async ({ db }) => {
        await db.updateTable("users").set({ lastSeenAt: at }).where("id", "in", userIds).execute();
        await db.updateTable("sessions").set({ lastUsedAt: at }).where("id", "in", sessionIds).execute();
      });
      for (const sessionId of sessionIds) this.unsavedUses.delete(sessionId);
    }
  }

  end(tx: Transaction, sessionId: string): Promise<void> {
    return this.remove(tx, (sessions) => sessions.where("id", "=", sessionId));
  }

  endAllOf(tx: Transaction, userId: string, keptSessionId = ""): Promise<void> {
    return this.remove(tx, (sessions) =>
      sessions.where("userId", "=", userId).where("id", "!=", keptSessionId),
    );
  }

  async endIdle(tx: Transaction): Promise<void> {
    const cutoff = this.core.clock.now() - idleLimit;
    await this.remove(tx, (sessions) => sessions.where("lastUsedAt", "<=", cutoff));
  }

  private async remove(tx: Transaction, choose: (sessions: Deletion) => Deletion): Promise<void> {
    const ended = await choose(startDeletion(tx)).execute();
    if (ended.length > 0) tx.publish({ type: "sessions.ended", sessionIds: ended.map(({ id }) => id) });
  }
}

const startDeletion = ({ db }: Transaction) => db.deleteFrom("sessions").returning("id");
type Deletion = ReturnType<typeof startDeletion>;
