import { LoadingState } from "@/components/ui";
import type { Area } from "@/core/navigation";

declare module "@/core/navigation/routes" {
  interface Routes {
    Depot: undefined;
    CoinHistory: undefined;
  }
}

export const depotArea: Area = {
  tab: "Depot",
  screens: {
    Depot: { component: LoadingState, path: "depot" },
    CoinHistory: { component: LoadingState, path: "coins", title: (t) => t("coins", { ns: "profile" }) },
  },
};
