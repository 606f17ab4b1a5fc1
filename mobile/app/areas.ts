import type { ComponentType } from "react";
import type { Area, RouteName, ScreenEntry } from "@/core/navigation/routes";
import { adminArea } from "./(app)/admin/area";
import { chatsArea } from "./(app)/chats/area";
import { depotArea } from "./(app)/depot/area";
import { notificationsArea } from "./(app)/notifications/area";
import { profileArea } from "./(app)/profile/area";
import { ticketsArea } from "./(app)/tickets/area";

/** In the order of their tabs. */
export const areas: Area[] = [chatsArea, ticketsArea, depotArea, profileArea, adminArea, notificationsArea];

export interface ListedScreen extends Omit<ScreenEntry<RouteName>, "component"> {
  name: string;
  area: Area;
  /** Its area has checked the params that it takes. */
  component: ComponentType;
}

export function screensOf(someAreas: readonly Area[]): ListedScreen[] {
  return someAreas.flatMap((area) =>
    Object.entries(area.screens).map(([name, entry]) => ({ ...entry, name, area }) as ListedScreen),
  );
}
