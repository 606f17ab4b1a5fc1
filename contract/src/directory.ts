import type { IsoTime, Named } from "./common";
import { idField, pageQuerySchema, yup } from "./fields";
import { importErrors } from "./staff-import";

export * from "./admin";
export * from "./staff-import";

export const directoryErrors = {
  email_taken: [409, "Someone already uses {{email}}."],
  last_admin: [409, "The last active admin cannot be removed."],
  unknown_record: [400, "This does not exist in your organization."],
  used_by_people: [409, "People still have this ({{count}}). Change them first."],
  used_by_record: [409, "This is still used by {{name}}. Change that first."],
  has_history: [409, "This has messages or tickets, which would be lost. Rename it or empty it instead."],
  user_command_name_missing: [400, "Add a name or an e-mail address after /user."],
  user_command_no_match: [404, "Nobody matches “{{query}}”."],
  user_command_ambiguous: [409, "Several people match. Use an e-mail address: {{choices}}"],
  user_command_forbidden: [403, "Only admins can view user details."],
  ...importErrors,
} as const;

export interface Organization {
  id: string;
  name: string;
  defaultLanguage: string;
  timeZone: string;
  followUpHours: number;
  monthlyAwardCap: number;
  /** The demo's sample company, which the app marks as such. */
  isSample: boolean;
}

export type UserStatus = "active" | "deactivated" | "locked";

/** What colleagues see of each other. GET /people?q=&channelId= → Page<Person> */
export interface Person {
  id: string;
  displayName: string;
  roleIds: string[];
  locationId: string | null;
  language: string;
}

export const peopleQuerySchema = pageQuerySchema.shape({ q: yup.string().max(300), channelId: idField });

/** GET /me, and the admin's view of anyone. */
export interface User extends Person {
  orgId: string;
  email: string;
  departmentId: string | null;
  status: UserStatus;
  coinBalance: number;
  isAdmin: boolean;
  /** False until someone who signed in with a code has chosen one. */
  hasPassword: boolean;
  createdAt: IsoTime;
}

export interface Role extends Named {
  orgId: string;
  /** Higher is more senior. */
  rank: number;
}

export interface Area {
  id: string;
  orgId: string;
  name: string;
}

export interface Location {
  id: string;
  orgId: string;
  name: string;
  areaId: string | null;
}

export interface Department extends Named {
  orgId: string;
  acceptsTickets: boolean;
  agentIds: string[];
}

/** GET /directory: the organization's structure, named in the reader's language. */
export interface Directory {
  organization: Organization;
  roles: Role[];
  areas: Area[];
  locations: Location[];
  departments: Department[];
  /** Changes whenever any of the above does. */
  version: string;
}

export const directoryQuerySchema = yup.object({ version: yup.string().max(100) });

/** The reader's own record, the structure, a name or their channels changed: fetch them again. */
export type DirectoryFrame = { type: "directory.changed" };
