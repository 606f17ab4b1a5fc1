import {
  adminListQuerySchema,
  updateMeSchema,
  userChangeSchema,
  userSchema,
  type User,
  type UserChange,
} from "@business-messaging/contract";
import type { Auth } from "../auth";
import { describeUser, describeUsers } from "../auth/accounts";
import { unlock } from "../auth/lockout";
import { hashPassword } from "../auth/secrets";
import type { Core } from "../core";
import { route, type Route, type SessionCaller } from "../http/route";
import { createRateLimit } from "../platform/rate-limit";
import { found, Refusal } from "../platform/refusal";
import type { Roster } from "../roster/roster";
import { everyoneByName, searchByName } from "./name-search";
import { blankProfile, saveProfiles, type Profile } from "./profiles";
import { knownId, knownIds } from "./references";

function withKnownReferences({ structure }: Roster, profile: Profile): Profile {
  return {
    ...profile,
    roleIds: knownIds(structure.roles, profile.roleIds, "roleIds"),
    locationId: knownId(structure.locations, profile.locationId, "locationId"),
    departmentId: knownId(structure.departments, profile.departmentId, "departmentId"),
  };
}

export function userRoutes(core: Core, { credentials }: Auth): Route[] {
  // Each change makes every node work out its channels' members again.
  const limitOwnChanges = createRateLimit(core.config, { count: 30, seconds: 60 });

  /** Changes a user, or adds one where `userId` is null. */
  async function save(caller: SessionCaller, userId: string | null, change: UserChange): Promise<User> {
    const { password, status, ...fields } = change;
    const passwordHash = password && (await hashPassword(password));
    const saved = await core.transact(async (tx) => {
      const now = core.clock.now();
      const {
        before,
        after,
        result: id,
      } = await core.rosters.change(tx, caller.user.orgId, async (roster, version) => {
        const current = userId === null ? blankProfile(roster, now) : found(roster.users.get(userId));
        await saveProfiles(tx.db, roster, version, [withKnownReferences(roster, { ...current, ...fields })]);
        if (status) {
          const deactivatedAt = status === "deactivated" ? now : null;
          await tx.db.updateTable("users").set({ deactivatedAt }).where("id", "=", current.id).execute();
          await unlock(tx.db, [current.id]);
        }
        return current.id;
      });
      if (after.activeAdmins.length === 0) throw new Refusal("last_admin");
      if (userId !== null && before.users.get(id)?.email !== after.users.get(id)?.email)
        await credentials.noteNewEmail(tx, caller, id);
      if (passwordHash && userId !== null) await credentials.setPasswordFor(tx, caller, id, passwordHash);
      else if (passwordHash) {
        // A new user learns the first password from the admin, so it is logged without a notification.
        await credentials.replacePassword(tx, id, passwordHash);
        await credentials.logAction(tx, caller, [id], "password_set");
      }
      return after.users.get(id);
    });
    return describeUser(core, saved);
  }

  return [
    route("GET", "/me", { access: "member", handle: ({ caller }) => describeUser(core, caller.user) }),
    route("PATCH", "/me", {
      access: "member",
      body: updateMeSchema,
      async handle({ caller, body: { language = caller.user.language } }) {
        if (language === caller.user.language) return describeUser(core, caller.user);
        await limitOwnChanges(caller.user.id);
        return save(caller, caller.user.id, { language });
      },
    }),
    route("GET", "/admin/users", {
      access: "admin",
      query: adminListQuerySchema,
      async handle({ caller, query }) {
        const page = searchByName(everyoneByName(caller.roster), query, { otherText: (user) => user.email });
        return { ...page, items: await describeUsers(core, page.items) };
      },
    }),
    route("GET", "/admin/users/:id", {
      access: "admin",
      handle: ({ caller, params }) => describeUser(core, caller.roster.users.get(params.id)),
    }),
    route("POST", "/admin/users", {
      access: "admin",
      body: userSchema,
      handle: ({ caller, body }) => save(caller, null, body),
    }),
    route("PATCH", "/admin/users/:id", {
      access: "admin",
      body: userChangeSchema,
      handle: ({ caller, params, body }) => save(caller, params.id, body),
    }),
  ];
}
