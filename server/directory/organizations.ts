import {
  organizationSchema,
  setupSchema,
  type NewOrganization,
  type OrganizationCounts,
  type SignedIn,
} from "@business-messaging/contract";
import type { Auth } from "../auth";
import { describeUser } from "../auth/accounts";
import { logAttempt } from "../auth/attempts";
import { countNewcomers } from "../auth/newcomers";
import { hashPassword } from "../auth/secrets";
import { spendSetupToken } from "../auth/setup-tokens";
import { deviceOf } from "../auth/sign-in";
import type { Core } from "../core";
import { toFlag } from "../db/columns";
import type { Transaction } from "../db/transaction";
import { route, type Route } from "../http/route";
import { newId } from "../platform/ids";
import { found } from "../platform/refusal";
import type { Member } from "../roster/roster";
import { blankProfile, saveProfiles } from "./profiles";

/** Creates an empty organization and gives its first admin. `permit` may refuse, inside the same transaction. */
export async function foundOrganization(
  core: Core,
  organization: NewOrganization & { isSample?: boolean },
  permit?: (tx: Transaction) => Promise<void>,
): Promise<Member> {
  const { name, language, timeZone, adminName, adminEmail, password, isSample } = organization;
  const passwordHash = await hashPassword(password);
  return core.transact(async (tx) => {
    await permit?.(tx);
    const id = newId();
    const createdAt = core.clock.now();
    await tx.db
      .insertInto("organizations")
      .values({ id, name, defaultLanguage: language, timeZone, isSample: toFlag(isSample), createdAt })
      .execute();
    const { after } = await core.rosters.change(tx, id, async (before, version) => {
      const email = adminEmail.toLowerCase();
      const admin = { ...blankProfile(before, createdAt), displayName: adminName, email, isAdmin: true };
      await saveProfiles(tx.db, before, version, [admin]);
      await tx.db.updateTable("users").set({ passwordHash }).where("id", "=", admin.id).execute();
    });
    return found(after.activeAdmins[0]);
  });
}

export function organizationRoutes(core: Core, auth: Auth): Route[] {
  return [
    route("POST", "/setup", {
      access: "public",
      body: setupSchema,
      async handle({ body, client }): Promise<SignedIn> {
        const admin = await foundOrganization(core, body, (tx) => spendSetupToken(tx, body.token));
        const attempt = { userId: admin.id, email: admin.email, device: deviceOf(body, client) };
        await core.transact(({ db }) =>
          logAttempt(db, { ...attempt, at: core.clock.now(), reason: "password" }),
        );
        return { token: await auth.openSession(admin.id), user: await describeUser(core, admin) };
      },
    }),
    route("GET", "/admin/organization", {
      access: "admin",
      handle: async ({ caller }) => caller.roster.organization,
    }),
    route("PATCH", "/admin/organization", {
      access: "admin",
      body: organizationSchema.partial(),
      async handle({ caller, body }) {
        const { id } = caller.roster.organization;
        const { after } = await core.transact((tx) =>
          core.rosters.change(tx, id, ({ organization: { name } }) =>
            tx.db
              .updateTable("organizations")
              .set({ name, ...body })
              .where("id", "=", id)
              .execute(),
          ),
        );
        return after.organization;
      },
    }),
    route("GET", "/admin/overview", {
      access: "admin",
      async handle({ caller: { roster } }): Promise<OrganizationCounts> {
        const { roles, areas, locations, departments, channels } = roster.structure;
        return {
          users: roster.activeUsers.length,
          roles: roles.size,
          areas: areas.size,
          locations: locations.size,
          departments: departments.size,
          channels: channels.size,
          awaitingFirstSignIn: (await countNewcomers(core.db, roster)).reduce(
            (sum, { count }) => sum + count,
            0,
          ),
        };
      },
    }),
  ];
}
