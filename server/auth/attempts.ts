import type { SignInAttempt } from "@business-messaging/contract";
import type { Queries, Tables } from "../db/tables";
import { day, toIso } from "../platform/clock";
import { newId } from "../platform/ids";

const keptFor = 90 * day;
const keptPerUser = 200;
const keptOfUnknownAddresses = 10_000;

function newestFirst(db: Queries, userId: string | null) {
  return db
    .selectFrom("signInAttempts")
    .where("userId", userId === null ? "is" : "=", userId)
    .orderBy("at", "desc");
}

/** Logs an attempt and drops the oldest past the limit, so that guessing cannot fill the disk. */
export async function logAttempt(db: Queries, attempt: Omit<Tables["signInAttempts"], "id">): Promise<void> {
  const { userId } = attempt;
  await db
    .insertInto("signInAttempts")
    .values({ ...attempt, id: newId() })
    .execute();
  const kept = userId === null ? keptOfUnknownAddresses : keptPerUser;
  const oldestKept = newestFirst(db, userId)
    .select("at")
    .limit(1)
    .offset(kept - 1);
  await db
    .deleteFrom("signInAttempts")
    .where("userId", userId === null ? "is" : "=", userId)
    .where("at", "<", oldestKept)
    .execute();
}

export async function recentAttempts(db: Queries, userId: string, count: number): Promise<SignInAttempt[]> {
  const rows = await newestFirst(db, userId).orderBy("id", "desc").selectAll().limit(count).execute();
  return rows.map((row) => ({
    ...row,
    at: toIso(row.at),
    success: row.reason === "password" || row.reason === "code",
  }));
}

export async function forgetOldAttempts(db: Queries, now: number): Promise<void> {
  await db
    .deleteFrom("signInAttempts")
    .where("at", "<", now - keptFor)
    .execute();
}
