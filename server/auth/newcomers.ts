import type { AwaitingFirstSignIn } from "@business-messaging/contract";
import type { Queries } from "../db/tables";
import type { Member, Roster } from "../roster/roster";

/** Active users who have never signed in and have no password. */
function newcomers(db: Queries, { organization }: Roster) {
  return db
    .selectFrom("users")
    .where("orgId", "=", organization.id)
    .where("lastSeenAt", "is", null)
    .where("passwordHash", "is", null)
    .where("deactivatedAt", "is", null);
}

export function countNewcomers(db: Queries, roster: Roster): Promise<AwaitingFirstSignIn[]> {
  return newcomers(db, roster)
    .select(({ fn }) => ["locationId", fn.countAll<number>().as("count")])
    .groupBy("locationId")
    .execute();
}

export async function newcomersAt(db: Queries, roster: Roster, locationId: string | null): Promise<Member[]> {
  const rows = await newcomers(db, roster)
    .select("id")
    .where("locationId", locationId === null ? "is" : "=", locationId)
    .execute();
  return roster
    .activeAmong(rows.map(({ id }) => id))
    .sort((one, other) => one.displayName.localeCompare(other.displayName));
}
