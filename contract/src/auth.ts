import type { IsoTime } from "./common";
import type { User } from "./directory";
import { emailField, languageField, nameField, timeZoneField, yup } from "./fields";

export const authErrors = {
  wrong_credentials: [401, "The e-mail address or password is wrong."],
  wrong_code: [401, "The code is wrong or has expired."],
  account_deactivated: [403, "This account is deactivated. Ask an admin."],
  account_locked: [423, "Too many failed attempts. This account is locked until {{unlockAt}}."],
  wrong_password: [400, "The current password is wrong."],
  setup_link_invalid: [403, "This set-up link is not valid. Use the newest link that the server printed."],
} as const;

export const passwordField = yup.string().min(8).max(200);
const deviceField = yup.string().trim().max(200);

/** POST /auth/login → SignedIn */
export const loginSchema = yup.object({
  email: emailField.required(),
  password: yup.string().max(200).required(),
  device: deviceField,
});

/** POST /auth/code → CodeRequested without `code`, SignedIn with it */
export const codeSchema = yup.object({
  email: emailField.required(),
  code: yup.string().trim().max(40),
  device: deviceField,
});

/** PUT /me/password. `currentPassword` is needed unless the session began with a one-time code. */
export const changePasswordSchema = yup.object({
  currentPassword: yup.string().max(200),
  password: passwordField.required(),
});

/** PATCH /me → User */
export const updateMeSchema = yup.object({ language: languageField });

export const newOrganizationSchema = yup.object({
  name: nameField.required(),
  adminName: nameField.required(),
  adminEmail: emailField.required(),
  password: passwordField.required(),
  language: languageField.default("en"),
  timeZone: timeZoneField.default("UTC"),
});
export type NewOrganization = yup.InferType<typeof newOrganizationSchema>;

/** POST /setup → SignedIn */
export const setupSchema = newOrganizationSchema.shape({
  token: yup.string().max(200).required(),
  device: deviceField,
});

export interface SignedIn {
  token: string;
  user: User;
}

/** The same for every address, known or not. */
export interface CodeRequested {
  /** False where the server has no SMTP server, so that an admin has to issue the code. */
  byEmail: boolean;
}

export type SignInReason =
  "password" | "code" | "wrong_password" | "wrong_code" | "unknown_email" | "locked" | "deactivated";

export interface SignInAttempt {
  id: string;
  userId: string | null;
  email: string;
  at: IsoTime;
  success: boolean;
  reason: SignInReason;
  device: string;
}

/** The result of /user. */
export interface UserCard {
  kind: "user";
  user: User;
  lastSeenAt: IsoTime | null;
  attempts: SignInAttempt[];
}

/** POST /admin/users/:id/code */
export interface IssuedCode {
  userId: string;
  displayName: string;
  email: string;
  language: string;
  code: string;
  expiresAt: IsoTime;
}

export type AccountAction = "code_issued" | "password_set" | "email_changed";

/** GET /admin/users/:id/account */
export interface AccountHistory extends UserCard {
  /** What admins did to the account, newest first. */
  adminActions: { action: AccountAction; adminName: string; at: IsoTime }[];
}
