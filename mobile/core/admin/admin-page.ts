import type { TFunction } from "i18next";
import type { IconName } from "@/components/ui";
import type { RouteName, ScreenEntry } from "@/core/navigation/routes";

/** In the menu's order. */
export const adminGroups = ["people", "structure", "tickets", "translation", "depot"] as const;
export type AdminGroup = (typeof adminGroups)[number];

export interface MenuEntry {
  group: AdminGroup;
  icon: IconName;
  hint: (t: TFunction) => string;
}

/** Admin screens by route name. One with a `menu` entry gets a tile, and must open without params. */
export type AdminPages = {
  [Name in RouteName]?: ScreenEntry<Name> & { title: (t: TFunction) => string; menu?: MenuEntry };
};
