import {
  changePasswordSchema,
  codeSchema,
  firstCodesSchema,
  loginSchema,
} from "@business-messaging/contract";
import type { Core } from "../core";
import { route, type Route } from "../http/route";
import { found, Refusal } from "../platform/refusal";
import { readAccountHistory } from "./accounts";
import type { CodeMail } from "./code-mail";
import type { Credentials } from "./credentials";
import { countNewcomers, newcomersAt } from "./newcomers";
import type { Sessions } from "./sessions";
import { deviceOf, SignIn } from "./sign-in";

export function authRoutes(
  core: Core,
  sessions: Sessions,
  credentials: Credentials,
  codeMail: CodeMail,
): Route[] {
  const signIn = new SignIn(core, sessions);
  return [
    route("POST", "/auth/login", {
      access: "public",
      body: loginSchema,
      handle: ({ body, client }) =>
        signIn.withPassword({ email: body.email, device: deviceOf(body, client) }, body.password),
    }),
    route("POST", "/auth/code", {
      access: "public",
      body: codeSchema,
      handle: ({ body, client }) =>
        body.code === undefined
          ? codeMail.request(body.email)
          : signIn.withCode({ email: body.email, device: deviceOf(body, client) }, body.code),
    }),
    route("POST", "/auth/logout", {
      access: "member",
      handle: ({ caller }) => core.transact((tx) => sessions.end(tx, caller.sessionId)),
    }),
    route("PUT", "/me/password", {
      access: "member",
      body: changePasswordSchema,
      handle: ({ caller, body }) => credentials.changeOwnPassword(caller, body),
    }),
    route("GET", "/admin/users/:id/account", {
      access: "admin",
      handle: async ({ caller, params }) =>
        readAccountHistory(core, found(caller.roster.users.get(params.id))),
    }),
    route("POST", "/admin/users/:id/code", {
      access: "admin",
      async handle({ caller, params }) {
        const member = found(caller.roster.users.get(params.id));
        if (!member.active) throw new Refusal("account_deactivated");
        const [issued] = await credentials.issueCodes(caller, [member], "onScreen");
        return issued;
      },
    }),
    route("GET", "/admin/first-codes", {
      access: "admin",
      handle: async ({ caller }) => ({
        items: await countNewcomers(core.db, caller.roster),
        nextCursor: null,
      }),
    }),
    route("POST", "/admin/first-codes", {
      access: "admin",
      body: firstCodesSchema,
      async handle({ caller, body: { locationId } }) {
        if (locationId !== null) found(caller.roster.structure.locations.get(locationId));
        const members = await newcomersAt(core.db, caller.roster, locationId);
        return { items: await credentials.issueCodes(caller, members, "firstSignIn"), nextCursor: null };
      },
    }),
  ];
}
