import type { Generated } from "kysely";
import type { Flag, Json } from "../columns";

interface NamedRow {
  id: string;
  orgId: string;
  name: string;
}

interface TranslatedNameRow extends NamedRow {
  /** The language that `name` was typed in. */
  nameLang: string;
}

export interface DirectoryTables {
  organizations: {
    id: string;
    name: string;
    defaultLanguage: string;
    timeZone: string;
    followUpHours: Generated<number>;
    monthlyAwardCap: Generated<number>;
    isSample: Generated<Flag>;
    /** Rises with each change to what the roster holds. */
    rosterVersion: Generated<number>;
    createdAt: number;
  };
  users: {
    id: string;
    orgId: string;
    displayName: string;
    /** In lower case. */
    email: string;
    roleIds: Json;
    locationId: string | null;
    departmentId: string | null;
    language: string;
    isAdmin: Flag;
    deactivatedAt: number | null;
    createdAt: number;
    /** The roster version at which a column above last changed. Those below are not in the roster. */
    rosterVersion: number;
    passwordHash: string | null;
    lastSeenAt: number | null;
    coinBalance: Generated<number>;
  };
  roles: TranslatedNameRow & { rank: number };
  areas: NamedRow;
  locations: NamedRow & { areaId: string | null };
  departments: TranslatedNameRow & { acceptsTickets: Flag; agentIds: Json };
  /** The channels that admins make. Direct messages and ticket threads are not here. */
  channels: TranslatedNameRow & {
    kind: "role" | "location";
    audienceRoleIds: Json;
    audienceLocationIds: Json;
    memberIds: Json;
  };
}
