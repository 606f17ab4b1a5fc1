import type { User } from "@business-messaging/contract";
import type { TFunction } from "i18next";
import type { ComponentType } from "react";

/** Every screen's name and params. Each area adds its own with `declare module "@/core/navigation/routes"`. */
export interface Routes {
  SignIn: undefined;
  Setup: { token?: string };
}

export type RouteName = keyof Routes;

export const tabNames = ["Chats", "Tickets", "Depot", "Profile", "Admin"] as const;
export type TabName = (typeof tabNames)[number];

export interface ScreenProps<Name extends RouteName> {
  route: { params: Routes[Name] };
}

export interface ScreenEntry<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Under /app/, such as `tickets/:ticketId`. Params arrive from an address as strings. */
  path: string;
  /** For the header and the browser's tab, until the screen calls `useHeader`. */
  title?: (t: TFunction) => string;
}

/** What one part of the app brings to the frame. */
export interface Area {
  /** The tab that its screens belong to. The screen of that name is the tab's own. */
  tab?: TabName;
  screens: { [Name in RouteName]?: ScreenEntry<Name> };
  /** The count on its tab or, for notifications, on the bell. */
  useBadge?: () => number;
  /** Without it, everyone who is signed in has the area. */
  isFor?: (user: User) => boolean;
  /** Mounted above the screens for as long as a member is signed in. */
  Resident?: ComponentType;
}

export function isTabName(name: string): name is TabName {
  return tabNames.some((tab) => tab === name);
}
