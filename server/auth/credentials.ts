import type { AccountAction, IssuedCode } from "@business-messaging/contract";
import type { Core } from "../core";
import { rowsPerStatement } from "../db/columns";
import type { Transaction } from "../db/transaction";
import type { Caller, SessionCaller } from "../http/route";
import type { PushGateway } from "../notifications/push-gateway";
import { toIso } from "../platform/clock";
import { chunked } from "../platform/collections";
import { newId } from "../platform/ids";
import { createRateLimit, type RateLimit } from "../platform/rate-limit";
import { Refusal } from "../platform/refusal";
import type { Member } from "../roster/roster";
import { cancelCodes, replaceCodes, type CodeKind } from "./codes";
import { unlock } from "./lockout";
import { hashPassword, isPassword } from "./secrets";
import type { Sessions } from "./sessions";

/** Changes to what someone signs in with, by themselves or by an admin. */
export class Credentials {
  private readonly limitOwnChanges: RateLimit;

  constructor(
    private readonly core: Core,
    private readonly sessions: Sessions,
    private readonly push: PushGateway,
  ) {
    this.limitOwnChanges = createRateLimit(core.config, { count: 10, seconds: 15 * 60 });
  }

  /** Also lifts the lock, and ends every other way into the account. */
  async replacePassword(
    tx: Transaction,
    userId: string,
    passwordHash: string,
    keptSessionId?: string,
  ): Promise<void> {
    await tx.db.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
    await unlock(tx.db, [userId]);
    await cancelCodes(tx.db, userId);
    await this.sessions.endAllOf(tx, userId, keptSessionId);
  }

  async changeOwnPassword(
    { user, sessionId }: SessionCaller,
    { password, currentPassword = "" }: { password: string; currentPassword?: string },
  ): Promise<void> {
    await this.limitOwnChanges(user.id);
    const session = await this.core.db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .select(["mayChoosePassword", "passwordHash"])
      .where("sessions.id", "=", sessionId)
      .executeTakeFirst();
    if (!session?.mayChoosePassword && !(await isPassword(session?.passwordHash, currentPassword)))
      throw new Refusal("wrong_password", { field: "currentPassword" });
    const passwordHash = await hashPassword(password);
    await this.core.transact(async (tx) => {
      await this.replacePassword(tx, user.id, passwordHash, sessionId);
      const { numUpdatedRows } = await tx.db
        .updateTable("sessions")
        .set({ mayChoosePassword: 0 })
        .where("id", "=", sessionId)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) throw new Refusal("signed_out");
    });
  }

  async setPasswordFor(
    tx: Transaction,
    admin: SessionCaller,
    userId: string,
    passwordHash: string,
  ): Promise<void> {
    await this.replacePassword(tx, userId, passwordHash, admin.sessionId);
    await this.logAndTell(tx, admin, [userId], "password_set");
  }

  /** Codes are mailed to the address, so whoever changes it could sign in as the member. */
  async noteNewEmail(tx: Transaction, admin: Caller, userId: string): Promise<void> {
    await cancelCodes(tx.db, userId);
    await this.logAndTell(tx, admin, [userId], "email_changed");
  }

  /** Lifts their locks too, or the codes could not be used. */
  issueCodes(admin: Caller, members: readonly Member[], kind: CodeKind): Promise<IssuedCode[]> {
    return this.core.transact(async (tx) => {
      const issued: IssuedCode[] = [];
      for (const users of chunked(members, rowsPerStatement)) {
        const userIds = users.map(({ id }) => id);
        await unlock(tx.db, userIds);
        await this.logAndTell(tx, admin, userIds, "code_issued");
        for (const { user, code, expiresAt } of await replaceCodes(
          tx.db,
          users,
          kind,
          this.core.clock.now(),
        )) {
          const { id: userId, displayName, email, language } = user;
          issued.push({ userId, displayName, email, language, code, expiresAt: toIso(expiresAt) });
        }
      }
      return issued;
    });
  }

  async logAction(tx: Transaction, admin: Caller, userIds: string[], action: AccountAction): Promise<void> {
    const at = this.core.clock.now();
    await tx.db
      .insertInto("accountActions")
      .values(userIds.map((userId) => ({ id: newId(), userId, adminId: admin.user.id, action, at })))
      .execute();
  }

  private async logAndTell(
    tx: Transaction,
    admin: Caller,
    userIds: string[],
    action: AccountAction,
  ): Promise<void> {
    const { id: actorId, orgId } = admin.user;
    await this.logAction(tx, admin, userIds, action);
    await this.push.send(tx, [
      {
        userIds: userIds.filter((id) => id !== actorId),
        payload: { kind: `account.${action}`, orgId, actorId },
      },
    ]);
  }
}
