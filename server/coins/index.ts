import { awardSchema, grantSchema, pageQuerySchema } from "@business-messaging/contract";
import type { Core } from "../core";
import { route, type Subject } from "../http/route";
import { award, grant, type GivingContext } from "./giving";
import { ledger, type Ledger } from "./ledger";
import { readWallet } from "./wallet";

export function createCoins(
  core: Core,
  uses: Pick<GivingContext, "chat" | "push">,
): Subject & { ledger: Ledger } {
  const context = { ...core, ...uses };
  return {
    ledger,
    routes: [
      route("GET", "/coins", {
        access: "member",
        query: pageQuerySchema,
        handle: ({ caller, query }) => readWallet(core, caller, query),
      }),
      route("POST", "/awards", {
        access: "member",
        body: awardSchema,
        handle: ({ caller, body }) => award(context, caller, body),
      }),
      route("POST", "/admin/grants", {
        access: "admin",
        body: grantSchema,
        handle: ({ caller, body }) => grant(context, caller, body),
      }),
    ],
  };
}
