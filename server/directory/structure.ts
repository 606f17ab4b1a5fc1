import {
  areaSchema,
  audienceRuleSchema,
  channelSchema,
  departmentSchema,
  locationSchema,
  roleSchema,
  type AdminChannel,
  type AdminDepartment,
  type RulePreview,
  type AudienceRuleInput,
} from "@business-messaging/contract";
import { channelConversation, takeTimes } from "../chat/conversations";
import type { Core } from "../core";
import { toFlag } from "../db/columns";
import { route, type Caller, type Route } from "../http/route";
import { found, Refusal } from "../platform/refusal";
import { toPerson, type AudienceRule, type Member, type Roster, type TypedName } from "../roster/roster";
import type { Translations } from "../translation/translations";
import { everyoneByName, searchByName } from "./name-search";
import { recordRoutes } from "./record-routes";
import { knownId, knownIds } from "./references";

const previewedMembers = 30;
export const defaultRank = 1;

function refuseIfHeld({ users }: Roster, holds: (user: Member) => boolean): void {
  const count = [...users.values()].filter(holds).length;
  if (count > 0) throw new Refusal("used_by_people", { count });
}

function refuseIfUsed<Item extends { name: string }>(
  records: ReadonlyMap<string, Item>,
  uses: (record: Item) => boolean,
): void {
  const record = [...records.values()].find(uses);
  if (record) throw new Refusal("used_by_record", { name: record.name });
}

function knownRule({ structure, users }: Roster, rule: AudienceRuleInput): AudienceRule {
  return {
    audienceRoleIds: knownIds(structure.roles, rule.audienceRoleIds, "audienceRoleIds"),
    audienceLocationIds: knownIds(structure.locations, rule.audienceLocationIds, "audienceLocationIds"),
    memberIds: knownIds(users, rule.memberIds, "memberIds"),
  };
}

function namesOf({ users }: Roster, userIds: readonly string[]): Record<string, string> {
  return Object.fromEntries(userIds.map((id) => [id, users.get(id)?.displayName ?? ""]));
}

export function structureRoutes(core: Core, translations: Translations): Route[] {
  /** A name keeps its language until it is changed. */
  function typedName(
    input: { name?: string },
    stored: TypedName | undefined,
    { user, roster }: Caller,
  ): { name: string; nameLang: string } {
    const name = found(input.name ?? stored?.name);
    const nameLang =
      name === stored?.name ? stored.nameLang : translations.detect(roster, name, user.language);
    return { name, nameLang };
  }

  return [
    ...recordRoutes(core, {
      table: "roles",
      schema: roleSchema,
      toRow: (input, stored, editor) => ({
        ...typedName(input, stored, editor),
        rank: input.rank ?? stored?.rank ?? defaultRank,
      }),
      checkUnused(id, roster) {
        refuseIfHeld(roster, (user) => user.roleIds.includes(id));
        refuseIfUsed(roster.structure.channels, (channel) => channel.audienceRoleIds.includes(id));
      },
      present: (roles, { user }) => translations.withLocalNames(roles, user.language),
    }),

    ...recordRoutes(core, {
      table: "areas",
      schema: areaSchema,
      toRow: (input, stored) => ({ name: found(input.name ?? stored?.name) }),
      checkUnused: (id, { structure }) =>
        refuseIfUsed(structure.locations, (location) => location.areaId === id),
      present: (areas) => areas,
    }),

    ...recordRoutes(core, {
      table: "locations",
      schema: locationSchema,
      toRow(input, stored, { roster }) {
        const { name, areaId } = { ...stored, ...input };
        return { name: found(name), areaId: knownId(roster.structure.areas, areaId, "areaId") };
      },
      checkUnused(id, roster) {
        refuseIfHeld(roster, (user) => user.locationId === id);
        refuseIfUsed(roster.structure.channels, (channel) => channel.audienceLocationIds.includes(id));
      },
      present: (locations) => locations,
    }),

    ...recordRoutes(core, {
      table: "departments",
      schema: departmentSchema,
      toRow(input, stored, editor) {
        const { acceptsTickets = true, agentIds } = { ...stored, ...input };
        return {
          ...typedName(input, stored, editor),
          acceptsTickets: toFlag(acceptsTickets),
          agentIds: JSON.stringify(knownIds(editor.roster.users, agentIds, "agentIds")),
        };
      },
      checkUnused: (id, roster) => refuseIfHeld(roster, (user) => user.departmentId === id),
      present: async (departments, { user, roster }): Promise<AdminDepartment[]> =>
        (await translations.withLocalNames(departments, user.language)).map((department) => ({
          ...department,
          peopleNames: namesOf(roster, department.agentIds),
        })),
    }),

    ...recordRoutes(core, {
      table: "channels",
      schema: channelSchema,
      toRow(input, stored, editor) {
        const rule = knownRule(editor.roster, { ...stored, ...input });
        const keptKind = input.audienceLocationIds ? undefined : stored?.kind;
        return {
          ...typedName(input, stored, editor),
          kind: input.kind ?? keptKind ?? (rule.audienceLocationIds.length > 0 ? "location" : "role"),
          audienceRoleIds: JSON.stringify(rule.audienceRoleIds),
          audienceLocationIds: JSON.stringify(rule.audienceLocationIds),
          memberIds: JSON.stringify(rule.memberIds),
        };
      },
      async checkUnused(id, { organization }, tx) {
        // For the lock: a send is either stored by now, or will find the channel gone.
        await takeTimes(core, tx, [channelConversation(organization.id, id)]);
        const message = await tx.db
          .selectFrom("messages")
          .select("id")
          .where("channelId", "=", id)
          .limit(1)
          .executeTakeFirst();
        if (message) throw new Refusal("has_history");
      },
      present: async (channels, { user, roster }): Promise<AdminChannel[]> =>
        (await translations.withLocalNames(channels, user.language)).map((channel) => ({
          ...channel,
          memberCount: roster.membersOf(found(roster.structure.channels.get(channel.id))).length,
          peopleNames: namesOf(roster, channel.memberIds),
        })),
    }),

    route("POST", "/admin/channels/preview", {
      access: "admin",
      body: audienceRuleSchema,
      async handle({ caller: { roster }, body }): Promise<RulePreview> {
        const audience = new Set(roster.audienceOf(knownRule(roster, body)));
        const where = (user: Member): boolean => audience.has(user);
        const { items } = searchByName(everyoneByName(roster), { limit: previewedMembers }, { where });
        return { memberCount: audience.size, members: items.map(toPerson) };
      },
    }),
  ];
}
