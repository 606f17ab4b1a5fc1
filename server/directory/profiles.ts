import { rowsPerStatement, toFlag } from "../db/columns";
import type { Queries } from "../db/tables";
import { inSlices } from "../platform/slices";
import { newId } from "../platform/ids";
import { Refusal } from "../platform/refusal";
import type { Member, Roster } from "../roster/roster";
import { refusingBreach } from "./references";

/** What the user editor and the import write. */
export type Profile = Omit<Member, "readsLanguage" | "active">;

export function blankProfile({ organization }: Roster, now: number): Profile {
  return {
    id: newId(),
    orgId: organization.id,
    displayName: "",
    email: "",
    roleIds: [],
    locationId: null,
    departmentId: null,
    language: organization.defaultLanguage,
    isAdmin: false,
    createdAt: now,
  };
}

/**
 * Not the address. Naming a unique column in an upsert makes PostgreSQL lock out every row that refers to the user, such as a
 * new ticket, and the two deadlock.
 */
const editedColumns = [
  "displayName",
  "roleIds",
  "locationId",
  "departmentId",
  "language",
  "isAdmin",
  "rosterVersion",
] as const;

/** Someone who moves away from a department stops being its agent. */
async function dropAgentsWhoMoved(db: Queries, before: Roster, profiles: readonly Profile[]): Promise<void> {
  const leftDepartment = new Map<string, string>();
  for (const { id, departmentId } of profiles) {
    const previous = before.users.get(id)?.departmentId;
    if (previous && previous !== departmentId) leftDepartment.set(id, previous);
  }
  for (const { id, agentIds } of before.structure.departments.values()) {
    const staying = agentIds.filter((agentId) => leftDepartment.get(agentId) !== id);
    if (staying.length === agentIds.length) continue;
    await db
      .updateTable("departments")
      .set({ agentIds: JSON.stringify(staying) })
      .where("id", "=", id)
      .execute();
  }
}

/** Adds or updates users, inside `rosters.change`. */
export async function saveProfiles(
  db: Queries,
  before: Roster,
  rosterVersion: number,
  profiles: readonly Profile[],
): Promise<void> {
  const taken = profiles.length === 1 ? profiles[0]?.email : "one of these addresses";
  const refusingTaken = (write: Promise<unknown>): Promise<unknown> =>
    refusingBreach("unique", () => new Refusal("email_taken", { field: "email", email: taken }), write);

  for await (const chunk of inSlices(profiles, rowsPerStatement)) {
    const rows = chunk.map((profile) => ({
      id: profile.id,
      orgId: profile.orgId,
      displayName: profile.displayName,
      email: profile.email,
      roleIds: JSON.stringify(profile.roleIds),
      locationId: profile.locationId,
      departmentId: profile.departmentId,
      language: profile.language,
      isAdmin: toFlag(profile.isAdmin),
      createdAt: profile.createdAt,
      rosterVersion,
    }));
    await refusingTaken(
      db
        .insertInto("users")
        .values(rows)
        .onConflict((conflict) =>
          conflict
            .column("id")
            .doUpdateSet((row) =>
              Object.fromEntries(editedColumns.map((name) => [name, row.ref(`excluded.${name}`)])),
            ),
        )
        .execute(),
    );
  }
  for (const { id, email } of profiles) {
    if ((before.users.get(id)?.email ?? email) !== email)
      await refusingTaken(db.updateTable("users").set({ email }).where("id", "=", id).execute());
  }
  await dropAgentsWhoMoved(db, before, profiles);
}
