import type { Queries } from "../db/tables";
import { minute } from "../platform/clock";

const failuresBeforeLock = 5;
const failureWindow = 15 * minute;
const lockDuration = 15 * minute;

export interface LockState {
  failures: number[];
  lockedUntil: number;
}

export function afterFailure(state: LockState, now: number): LockState {
  const failures = [...state.failures.filter((time) => time > now - failureWindow), now];
  return failures.length < failuresBeforeLock
    ? { ...state, failures }
    : { failures: [], lockedUntil: now + lockDuration };
}

/** Takes the account's row until the transaction ends, so that guesses on any node are judged one after another. */
export async function holdLockState(db: Queries, account: string, now: number): Promise<LockState> {
  const { failures, lockedUntil } = await db
    .insertInto("signInLocks")
    .values({ account, failures: "[]", lockedUntil: 0, updatedAt: now })
    .onConflict((conflict) => conflict.column("account").doUpdateSet({ updatedAt: now }))
    .returning(["failures", "lockedUntil"])
    .executeTakeFirstOrThrow();
  return { failures: JSON.parse(failures), lockedUntil };
}

export async function saveLockState(db: Queries, account: string, state: LockState): Promise<void> {
  await db
    .updateTable("signInLocks")
    .set({ ...state, failures: JSON.stringify(state.failures) })
    .where("account", "=", account)
    .execute();
}

export async function unlock(db: Queries, accounts: readonly string[]): Promise<void> {
  await db.deleteFrom("signInLocks").where("account", "in", accounts).execute();
}

export async function forgetOldFailures(db: Queries, now: number): Promise<void> {
  const cutoff = now - Math.max(failureWindow, lockDuration);
  await db.deleteFrom("signInLocks").where("updatedAt", "<", cutoff).execute();
}
