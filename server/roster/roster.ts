import {
  baseLanguage,
  type Area,
  type Location,
  type Organization,
  type Person,
} from "@business-messaging/contract";
import { groupBy } from "../platform/collections";

export interface Member extends Person {
  orgId: string;
  email: string;
  departmentId: string | null;
  /** The base tag of `language`, which translations are kept under. */
  readsLanguage: string;
  isAdmin: boolean;
  /** Not deactivated. A sign-in lock changes nothing here. */
  active: boolean;
  createdAt: number;
}

export interface TypedName {
  id: string;
  orgId: string;
  name: string;
  nameLang: string;
}

export interface RosterRole extends TypedName {
  rank: number;
}

export interface RosterDepartment extends TypedName {
  acceptsTickets: boolean;
  agentIds: string[];
}

export interface AudienceRule {
  audienceRoleIds: string[];
  audienceLocationIds: string[];
  /** Those added by name. */
  memberIds: string[];
}

export interface RosterChannel extends TypedName, AudienceRule {
  kind: "role" | "location";
}

export interface Structure {
  organization: Organization;
  roles: ReadonlyMap<string, RosterRole>;
  areas: ReadonlyMap<string, Area>;
  locations: ReadonlyMap<string, Location>;
  departments: ReadonlyMap<string, RosterDepartment>;
  channels: ReadonlyMap<string, RosterChannel>;
}

/** Any listed role and any listed location. An empty list does not restrict; two match nobody. */
function matchesRule(
  { audienceRoleIds: roleIds, audienceLocationIds: locationIds }: AudienceRule,
  user: Member,
): boolean {
  return (
    roleIds.length + locationIds.length > 0 &&
    (roleIds.length === 0 || user.roleIds.some((id) => roleIds.includes(id))) &&
    (locationIds.length === 0 || (user.locationId !== null && locationIds.includes(user.locationId)))
  );
}

/**
 * One organization's people and structure at one version. It never changes, so what is derived from it is worked out once.
 * Channel membership is derived too, which is why it follows a change of role or location at once.
 */
export class Roster {
  private readonly derived = new Map<unknown, unknown>();

  constructor(
    readonly version: number,
    readonly structure: Structure,
    /** Deactivated users too, since their messages remain. */
    readonly users: ReadonlyMap<string, Member>,
  ) {}

  get organization(): Organization {
    return this.structure.organization;
  }

  /** Keeps a value for as long as this version is in use. */
  memo<Value>(key: unknown, compute: () => Value): Value {
    if (!this.derived.has(key)) this.derived.set(key, compute());
    return this.derived.get(key) as Value;
  }

  get activeUsers(): readonly Member[] {
    return this.memo("activeUsers", () => [...this.users.values()].filter((user) => user.active));
  }

  get activeAdmins(): readonly Member[] {
    return this.memo("activeAdmins", () => this.activeUsers.filter((user) => user.isAdmin));
  }

  /** The base tags of the organization's default language and of every active member's. */
  get languages(): readonly string[] {
    return this.memo("languages", () => [
      ...new Set([
        baseLanguage(this.organization.defaultLanguage),
        ...this.activeUsers.map((user) => user.readsLanguage),
      ]),
    ]);
  }

  activeAmong(userIds: readonly string[]): Member[] {
    return userIds.map((id) => this.users.get(id)).filter((user): user is Member => user?.active === true);
  }

  areaOf({ locationId }: Member): string | null {
    return (locationId && this.structure.locations.get(locationId)?.areaId) || null;
  }

  activeAgents(departmentId: string): Member[] {
    return this.activeAmong(this.structure.departments.get(departmentId)?.agentIds ?? []);
  }

  /** The ids of the departments whose tickets a user works on as an agent. */
  departmentsOf(user: Member): string[] {
    return [...this.structure.departments.values()]
      .filter(({ agentIds }) => agentIds.includes(user.id))
      .map(({ id }) => id);
  }

  isInChannel(channel: AudienceRule, user: Member): boolean {
    return user.active && (matchesRule(channel, user) || channel.memberIds.includes(user.id));
  }

  channelsOf(user: Member): RosterChannel[] {
    return [...this.structure.channels.values()].filter((channel) => this.isInChannel(channel, user));
  }

  /** The active members of a saved channel. */
  membersOf(channel: RosterChannel): readonly Member[] {
    return this.memo(channel, () => this.audienceOf(channel));
  }

  /** Who a rule would take in, saved or not. */
  audienceOf(rule: AudienceRule): Member[] {
    const byLocation = this.memo("byLocation", () => groupBy(this.activeUsers, (user) => user.locationId));
    const candidates =
      rule.audienceLocationIds.length > 0
        ? rule.audienceLocationIds.flatMap((id) => byLocation.get(id) ?? [])
        : this.activeUsers;
    return [
      ...new Set([
        ...candidates.filter((user) => matchesRule(rule, user)),
        ...this.activeAmong(rule.memberIds),
      ]),
    ];
  }
}

export function toPerson({ id, displayName, roleIds, locationId, language }: Member): Person {
  return { id, displayName, roleIds, locationId, language };
}
