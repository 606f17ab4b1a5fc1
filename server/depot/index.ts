import {
  checkoutSchema,
  imageLimits,
  itemChangeSchema,
  itemSchema,
  orderQuerySchema,
  pageQuerySchema,
  settleOrderSchema,
} from "@business-messaging/contract";
import type { Core } from "../core";
import { route, type Subject } from "../http/route";
import { placeOrder, settleOrder } from "./checkout";
import type { DepotUses } from "./context";
import { changeItem, createItem, listItems, readItem, readItemImage } from "./items";
import { listOrders, presentOrder } from "./orders";

export function createDepot(core: Core, uses: DepotUses): Subject {
  const context = { ...core, ...uses };
  uses.translations.listNames("item", (orgId) =>
    core.db
      .selectFrom("items")
      .select(["id", "orgId", "name", "nameLang"])
      .where("orgId", "=", orgId)
      .execute(),
  );
  return {
    routes: [
      route("GET", "/depot/items", {
        access: "member",
        query: pageQuerySchema,
        handle: ({ caller, query }) => listItems(context, caller, { ...query, withArchived: false }),
      }),
      route("GET", "/depot/items/:id", {
        access: "member",
        handle: ({ caller, params }) => readItem(context, caller, params.id),
      }),
      route("GET", "/depot/items/:id/image", {
        access: "member",
        handle: ({ caller, params }) => readItemImage(context, caller, params.id),
      }),
      route("GET", "/orders", {
        access: "member",
        query: orderQuerySchema,
        handle: ({ caller, query }) => listOrders(context, caller, "own", query),
      }),
      route("POST", "/orders", {
        access: "member",
        body: checkoutSchema,
        handle: async ({ caller, body }) =>
          presentOrder(context, caller, await placeOrder(context, caller, body)),
      }),
      route("GET", "/admin/items", {
        access: "admin",
        query: pageQuerySchema,
        handle: ({ caller, query }) => listItems(context, caller, { ...query, withArchived: true }),
      }),
      route("POST", "/admin/items", {
        access: "admin",
        body: itemSchema,
        upload: imageLimits,
        handle: ({ caller, body, file }) => createItem(context, caller, body, file),
      }),
      route("PATCH", "/admin/items/:id", {
        access: "admin",
        body: itemChangeSchema,
        upload: imageLimits,
        handle: ({ caller, params, body, file }) => changeItem(context, caller, params.id, body, file),
      }),
      route("GET", "/admin/orders", {
        access: "admin",
        query: orderQuerySchema,
        handle: ({ caller, query }) => listOrders(context, caller, "all", query),
      }),
      route("PATCH", "/admin/orders/:id", {
        access: "admin",
        body: settleOrderSchema,
        handle: async ({ caller, params, body }) =>
          presentOrder(context, caller, await settleOrder(context, caller, params.id, body.status)),
      }),
    ],
  };
}
