import { randomInt } from "node:crypto";
import type { Queries } from "../db/tables";
import { day, hour, minute } from "../platform/clock";
import { digest } from "./secrets";

/** A code that lasts longer can be guessed at for longer, so it has more digits. */
export const codeKinds = {
  mailed: { origin: "mail", digits: 8, lifetime: 10 * minute },
  onScreen: { origin: "admin", digits: 8, lifetime: hour },
  firstSignIn: { origin: "admin", digits: 12, lifetime: 7 * day },
} as const;
export type CodeKind = keyof typeof codeKinds;

const hashCode = (userId: string, code: string): string =>
  digest(`${userId}:${code.normalize("NFKC").replace(/[\s-]/g, "")}`);

/** Makes a code for each user, in place of their earlier one of the same origin. */
export async function replaceCodes<User extends { id: string }>(
  db: Queries,
  users: readonly User[],
  kind: CodeKind,
  now: number,
): Promise<{ user: User; code: string; expiresAt: number }[]> {
  const { origin, digits, lifetime } = codeKinds[kind];
  const expiresAt = now + lifetime;
  const codes = users.map((user) => ({
    user,
    code: String(randomInt(10 ** digits)).padStart(digits, "0"),
    expiresAt,
  }));
  await db
    .insertInto("signInCodes")
    .values(
      codes.map(({ user, code }) => ({
        userId: user.id,
        origin,
        codeHash: hashCode(user.id, code),
        expiresAt,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "origin"])
        .doUpdateSet((row) => ({ codeHash: row.ref("excluded.codeHash"), expiresAt })),
    )
    .execute();
  return codes;
}

/** Whether the code was good. It is not good again. */
export async function spendCode(db: Queries, userId: string, code: string, now: number): Promise<boolean> {
  const spent = await db
    .deleteFrom("signInCodes")
    .where("userId", "=", userId)
    .where("codeHash", "=", hashCode(userId, code))
    .where("expiresAt", ">", now)
    .returning("userId")
    .execute();
  return spent.length > 0;
}

export async function cancelCodes(db: Queries, userId: string): Promise<void> {
  await db.deleteFrom("signInCodes").where("userId", "=", userId).execute();
}
