import type { SignedIn, SignInReason } from "@business-messaging/contract";
import type { Core } from "../core";
import type { Queries } from "../db/tables";
import type { Transaction } from "../db/transaction";
import { toIso } from "../platform/clock";
import { found, Refusal } from "../platform/refusal";
import { describeUser } from "./accounts";
import { logAttempt } from "./attempts";
import { spendCode } from "./codes";
import { afterFailure, holdLockState, saveLockState, unlock } from "./lockout";
import { isPassword } from "./secrets";
import type { Sessions } from "./sessions";

export interface Claim {
  email: string;
  device: string;
}

interface Account {
  id: string;
  orgId: string;
  passwordHash: string | null;
  deactivatedAt: number | null;
}

interface Proof {
  method: "password" | "code";
  holds(db: Queries, account: Account): boolean | Promise<boolean>;
}

/** A refusal is returned, not thrown, since the attempt must stay in the log. */
type Verdict = { reason: SignInReason } & ({ refusal: Refusal } | { token: string });

/** What the attempt log shows: the app's own description, or else its program's. */
export function deviceOf(body: { device?: string }, client: { userAgent: string }): string {
  return body.device || client.userAgent.slice(0, 200);
}

export function findAccount(db: Queries, email: string): Promise<Account | undefined> {
  return db
    .selectFrom("users")
    .select(["id", "orgId", "passwordHash", "deactivatedAt"])
    .where("email", "=", email)
    .executeTakeFirst();
}

export class SignIn {
  constructor(
    private readonly core: Core,
    private readonly sessions: Sessions,
  ) {}

  async withPassword(claim: Claim, password: string): Promise<SignedIn> {
    const account = await findAccount(this.core.db, claim.email);
    const matches = await isPassword(account?.passwordHash, password);
    return this.settle(claim, account, {
      method: "password",
      // The password may have been replaced while it was being checked.
      holds: (_db, current) => matches && current.passwordHash === account?.passwordHash,
    });
  }

  async withCode(claim: Claim, code: string): Promise<SignedIn> {
    return this.settle(claim, await findAccount(this.core.db, claim.email), {
      method: "code",
      holds: (db, { id }) => spendCode(db, id, code, this.core.clock.now()),
    });
  }

  private async settle(claim: Claim, account: Account | undefined, proof: Proof): Promise<SignedIn> {
    const verdict = await this.core.transact(async (tx) => {
      const outcome = await this.judge(tx, claim.email, account?.id, proof);
      const at = this.core.clock.now();
      await logAttempt(tx.db, { ...claim, userId: account?.id ?? null, at, reason: outcome.reason });
      return outcome;
    });
    if ("refusal" in verdict) throw verdict.refusal;
    const { id, orgId } = found(account);
    const roster = await this.core.rosters.current(orgId);
    return { token: verdict.token, user: await describeUser(this.core, roster.users.get(id)) };
  }

  private async judge(
    tx: Transaction,
    email: string,
    userId: string | undefined,
    proof: Proof,
  ): Promise<Verdict> {
    const now = this.core.clock.now();
    const lockKey = userId ?? email;
    // An update that changes nothing, to wait out a password change or a deactivation that is under way.
    const account = await tx.db
      .updateTable("users")
      .set((row) => ({ lastSeenAt: row.ref("lastSeenAt") }))
      .where("id", "=", lockKey)
      .returning(["id", "orgId", "passwordHash", "deactivatedAt"])
      .executeTakeFirst();
    const lock = await holdLockState(tx.db, lockKey, now);
    if (lock.lockedUntil > now)
      return {
        reason: "locked",
        refusal: new Refusal("account_locked", { unlockAt: toIso(lock.lockedUntil) }),
      };

    if (!account || !(await proof.holds(tx.db, account))) {
      await saveLockState(tx.db, lockKey, afterFailure(lock, now));
      return {
        reason: account ? `wrong_${proof.method}` : "unknown_email",
        refusal: new Refusal(proof.method === "code" ? "wrong_code" : "wrong_credentials"),
      };
    }
    if (account.deactivatedAt !== null)
      return { reason: "deactivated", refusal: new Refusal("account_deactivated") };

    await unlock(tx.db, [lockKey]);
    return { reason: proof.method, token: await this.sessions.open(tx, account.id, proof.method === "code") };
  }
}
