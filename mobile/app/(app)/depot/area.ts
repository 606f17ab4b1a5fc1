import type { Area } from "@/core/navigation";
import { CartScreen } from "./CartScreen";
import { CoinHistoryScreen } from "./CoinHistoryScreen";
import { DepotScreen } from "./DepotScreen";
import { ItemScreen } from "./ItemScreen";
import { OrdersScreen } from "./OrdersScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    Depot: undefined;
    DepotItem: { itemId: string };
    Cart: undefined;
    Orders: undefined;
    CoinHistory: undefined;
  }
}

export const depotArea: Area = {
  tab: "Depot",
  screens: {
    Depot: { component: DepotScreen, path: "depot" },
    DepotItem: {
      component: ItemScreen,
      path: "depot/items/:itemId",
      title: (t) => t("item", { ns: "depot" }),
    },
    Cart: { component: CartScreen, path: "depot/cart", title: (t) => t("cart.title", { ns: "depot" }) },
    Orders: {
      component: OrdersScreen,
      path: "depot/orders",
      title: (t) => t("orders.title", { ns: "depot" }),
    },
    CoinHistory: { component: CoinHistoryScreen, path: "coins", title: (t) => t("coins", { ns: "profile" }) },
  },
};
