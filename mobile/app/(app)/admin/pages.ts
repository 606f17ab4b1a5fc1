import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import type { IconName } from "@/components/ui";
import type { AdminGroup, AdminPages, MenuEntry } from "@/core/admin/admin-page";
import type { english } from "@/locales/en";
import { ChannelsScreen } from "./ChannelsScreen";
import { CodesScreen } from "./CodesScreen";
import { depotPages } from "./depot/pages";
import { ImportScreen } from "./ImportScreen";
import { OrganizationScreen } from "./OrganizationScreen";
import { AreasScreen, DepartmentsScreen, LocationsScreen, RolesScreen } from "./StructureScreens";
import { ticketPages } from "./tickets/pages";
import { translationPages } from "./translation/pages";
import { UsersScreen } from "./UsersScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    AdminUsers: undefined;
    AdminImport: undefined;
    AdminCodes: undefined;
    AdminRoles: undefined;
    AdminAreas: undefined;
    AdminLocations: undefined;
    AdminDepartments: undefined;
    AdminChannels: undefined;
    AdminOrganization: undefined;
  }
}

function page(
  name: keyof typeof english.admin.pages,
  component: () => ReactNode,
  group: AdminGroup,
  icon: IconName,
): { component: () => ReactNode; path: string; title: (t: TFunction) => string; menu: MenuEntry } {
  return {
    component,
    path: `admin/${name}`,
    title: (t) => t(`pages.${name}.title`, { ns: "admin" }),
    menu: { group, icon, hint: (t) => t(`pages.${name}.hint`, { ns: "admin" }) },
  };
}

/** The one list behind the Admin tab's menu, routes and access. */
export const adminPages: AdminPages = {
  AdminUsers: page("users", UsersScreen, "people", "people-outline"),
  AdminChannels: page("channels", ChannelsScreen, "people", "chatbubbles-outline"),
  AdminImport: page("import", ImportScreen, "people", "cloud-upload-outline"),
  AdminCodes: page("codes", CodesScreen, "people", "key-outline"),
  AdminRoles: page("roles", RolesScreen, "structure", "ribbon-outline"),
  AdminLocations: page("locations", LocationsScreen, "structure", "storefront-outline"),
  AdminAreas: page("areas", AreasScreen, "structure", "map-outline"),
  AdminOrganization: page("organization", OrganizationScreen, "structure", "settings-outline"),
  AdminDepartments: page("departments", DepartmentsScreen, "tickets", "briefcase-outline"),
  ...ticketPages,
  ...translationPages,
  ...depotPages,
};
