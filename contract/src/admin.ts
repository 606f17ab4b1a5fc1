import { passwordField } from "./auth";
import type { Named } from "./common";
import type { Department, Person } from "./directory";
import {
  emailField,
  idField,
  idListField,
  languageField,
  nameField,
  pageQuerySchema,
  timeZoneField,
  wholeNumberField,
  yup,
} from "./fields";

// Each schema is the body of POST /admin/<records>. PATCH takes any of the same fields.

export const userSchema = yup.object({
  displayName: nameField.required(),
  email: emailField.required(),
  roleIds: idListField,
  locationId: idField.nullable(),
  departmentId: idField.nullable(),
  language: languageField,
  isAdmin: yup.boolean(),
  password: passwordField,
});
export type UserInput = yup.InferType<typeof userSchema>;

/** The status `active` reactivates and unlocks. */
export const userChangeSchema = userSchema
  .partial()
  .shape({ status: yup.string().oneOf(["active", "deactivated"] as const) });
export type UserChange = yup.InferType<typeof userChangeSchema>;

export const roleSchema = yup.object({ name: nameField.required(), rank: wholeNumberField(0, 1000) });

export const areaSchema = yup.object({ name: nameField.required() });

export const locationSchema = yup.object({ name: nameField.required(), areaId: idField.nullable() });

export const departmentSchema = yup.object({
  name: nameField.required(),
  acceptsTickets: yup.boolean(),
  agentIds: idListField,
});

/** POST /admin/channels/preview → RulePreview */
export const audienceRuleSchema = yup.object({
  audienceRoleIds: idListField,
  audienceLocationIds: idListField,
  memberIds: idListField,
});
export type AudienceRuleInput = yup.InferType<typeof audienceRuleSchema>;

export const channelSchema = audienceRuleSchema.shape({
  name: nameField.required(),
  kind: yup.string().oneOf(["role", "location"] as const),
});

/** PATCH /admin/organization takes any of these. */
export const organizationSchema = yup.object({
  name: nameField.required(),
  defaultLanguage: languageField.required(),
  timeZone: timeZoneField.required(),
  followUpHours: wholeNumberField(1, 24 * 90).required(),
  monthlyAwardCap: wholeNumberField(0, 1_000_000).required(),
});

export const adminListQuerySchema = pageQuerySchema.shape({ q: yup.string().max(300) });

/** POST /admin/first-codes → {items: IssuedCode[]}. A null location means those who have none. */
export const firstCodesSchema = yup.object({ locationId: idField.nullable().defined() });

/** GET /admin/first-codes → {items}: how many people have never signed in, by location. */
export interface AwaitingFirstSignIn {
  locationId: string | null;
  count: number;
}

/** The names of the people that a record lists, by id. */
export interface WithPeopleNames {
  peopleNames: Record<string, string>;
}

export type AdminDepartment = Department & WithPeopleNames;

export interface AdminChannel extends Named, WithPeopleNames {
  orgId: string;
  kind: "role" | "location";
  audienceRoleIds: string[];
  audienceLocationIds: string[];
  /** Those added by name. */
  memberIds: string[];
  memberCount: number;
}

export interface RulePreview {
  memberCount: number;
  /** The first few, by name. */
  members: Person[];
}

/** GET /admin/overview */
export type OrganizationCounts = Record<
  "users" | "roles" | "areas" | "locations" | "departments" | "channels" | "awaitingFirstSignIn",
  number
>;
