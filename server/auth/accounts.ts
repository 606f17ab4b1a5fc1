import type { AccountHistory, User, UserCard } from "@business-messaging/contract";
import type { Core } from "../core";
import { lookup } from "../db/lookup";
import { toIso } from "../platform/clock";
import { byId } from "../platform/collections";
import { found } from "../platform/refusal";
import { toPerson, type Member } from "../roster/roster";
import { recentAttempts } from "./attempts";

const entriesShown = 10;

const selectAccounts = lookup("id", (slots, db) =>
  db
    .selectFrom("users")
    .leftJoin("signInLocks", "account", "id")
    .select(["id", "coinBalance", "passwordHash", "lockedUntil"])
    .where(slots.isAmong("id", (ids) => ids)),
);

/** Adds to a page of members what the roster does not hold: the lock, the balance and whether there is a password. */
export async function describeUsers({ db, clock }: Core, members: readonly Member[]): Promise<User[]> {
  const ids = members.map(({ id }) => id);
  const accounts = byId(await selectAccounts(db, ids));
  return members.map((member) => {
    const { coinBalance, passwordHash, lockedUntil } = found(accounts.get(member.id));
    const lockStatus = (lockedUntil ?? 0) > clock.now() ? "locked" : "active";
    return {
      ...toPerson(member),
      orgId: member.orgId,
      email: member.email,
      departmentId: member.departmentId,
      status: member.active ? lockStatus : "deactivated",
      coinBalance,
      isAdmin: member.isAdmin,
      hasPassword: passwordHash !== null,
      createdAt: toIso(member.createdAt),
    };
  });
}

export async function describeUser(core: Core, member: Member | undefined): Promise<User> {
  return found((await describeUsers(core, [found(member)]))[0]);
}

export async function readUserCard(core: Core, member: Member): Promise<UserCard> {
  const { lastSeenAt } = await core.db
    .selectFrom("users")
    .select("lastSeenAt")
    .where("id", "=", member.id)
    .executeTakeFirstOrThrow();
  return {
    kind: "user",
    user: await describeUser(core, member),
    lastSeenAt: toIso(lastSeenAt),
    attempts: await recentAttempts(core.db, member.id, entriesShown),
  };
}

export async function readAccountHistory(core: Core, member: Member): Promise<AccountHistory> {
  const actions = await core.db
    .selectFrom("accountActions")
    .innerJoin("users", "users.id", "adminId")
    .select(["action", "displayName as adminName", "at"])
    .where("userId", "=", member.id)
    .orderBy("at", "desc")
    .limit(entriesShown)
    .execute();
  return {
    ...(await readUserCard(core, member)),
    adminActions: actions.map((action) => ({ ...action, at: toIso(action.at) })),
  };
}
