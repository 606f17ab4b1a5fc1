import { baseLanguage } from "@business-messaging/contract";
import type { Queries } from "../db/tables";
import { byId } from "../platform/collections";
import { Roster, type Member, type Structure } from "./roster";

const parseIds = (json: string): string[] => JSON.parse(json);

async function loadUsersChangedSince(db: Queries, orgId: string, version: number): Promise<Member[]> {
  const rows = await db
    .selectFrom("users")
    .select([
      "id",
      "displayName",
      "email",
      "roleIds",
      "locationId",
      "departmentId",
      "language",
      "isAdmin",
      "deactivatedAt",
      "createdAt",
    ])
    .where("orgId", "=", orgId)
    .where("rosterVersion", ">", version)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    orgId,
    displayName: row.displayName,
    email: row.email,
    roleIds: parseIds(row.roleIds),
    locationId: row.locationId,
    departmentId: row.departmentId,
    language: row.language,
    readsLanguage: baseLanguage(row.language),
    isAdmin: row.isAdmin === 1,
    active: row.deactivatedAt === null,
    createdAt: row.createdAt,
  }));
}

/** Reads the whole structure, which is small, but only the users that changed since `previous`. */
export async function loadRoster(
  db: Queries,
  orgId: string,
  previous: Roster | undefined,
  since = previous?.version ?? -1,
): Promise<Roster> {
  // The version is read first, so the rest is at least that new.
  const { rosterVersion, isSample, ...organization } = await db
    .selectFrom("organizations")
    .select([
      "id",
      "name",
      "defaultLanguage",
      "timeZone",
      "followUpHours",
      "monthlyAwardCap",
      "isSample",
      "rosterVersion",
    ])
    .where("id", "=", orgId)
    .executeTakeFirstOrThrow();
  const structure: Structure = {
    organization: { ...organization, isSample: isSample === 1 },
    roles: byId(await db.selectFrom("roles").selectAll().where("orgId", "=", orgId).orderBy("id").execute()),
    areas: byId(await db.selectFrom("areas").selectAll().where("orgId", "=", orgId).orderBy("id").execute()),
    locations: byId(
      await db.selectFrom("locations").selectAll().where("orgId", "=", orgId).orderBy("id").execute(),
    ),
    departments: byId(
      (await db.selectFrom("departments").selectAll().where("orgId", "=", orgId).orderBy("id").execute()).map(
        (row) => ({
          ...row,
          acceptsTickets: row.acceptsTickets === 1,
          agentIds: parseIds(row.agentIds),
        }),
      ),
    ),
    channels: byId(
      (await db.selectFrom("channels").selectAll().where("orgId", "=", orgId).orderBy("id").execute()).map(
        (row) => ({
          ...row,
          audienceRoleIds: parseIds(row.audienceRoleIds),
          audienceLocationIds: parseIds(row.audienceLocationIds),
          memberIds: parseIds(row.memberIds),
        }),
      ),
    ),
  };
  const users = new Map(previous?.users);
  for (const user of await loadUsersChangedSince(db, orgId, since)) users.set(user.id, user);
  return new Roster(rosterVersion, structure, users);
}
