import type { AdminPages } from "@/core/admin/admin-page";
import { GrantScreen } from "./GrantScreen";
import { ItemsScreen } from "./ItemsScreen";
import { OrderQueueScreen } from "./OrderQueueScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    AdminItems: undefined;
    AdminOrders: undefined;
    AdminGrants: undefined;
  }
}

export const depotPages: AdminPages = {
  AdminItems: {
    component: ItemsScreen,
    path: "admin/items",
    title: (t) => t("admin.items", { ns: "depot" }),
    menu: { group: "depot", icon: "gift", hint: (t) => t("admin.itemsHint", { ns: "depot" }) },
  },
  AdminOrders: {
    component: OrderQueueScreen,
    path: "admin/orders",
    title: (t) => t("orders.title", { ns: "depot" }),
    menu: { group: "depot", icon: "receipt", hint: (t) => t("admin.ordersHint", { ns: "depot" }) },
  },
  AdminGrants: {
    component: GrantScreen,
    path: "admin/grants",
    title: (t) => t("grant.title", { ns: "coins" }),
    menu: { group: "depot", icon: "sparkles", hint: (t) => t("grant.hint", { ns: "coins" }) },
  },
};
