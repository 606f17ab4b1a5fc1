import type { Area } from "@/core/navigation";
import { AdminScreen } from "./AdminScreen";
import { adminPages } from "./pages";

declare module "@/core/navigation/routes" {
  interface Routes {
    Admin: undefined;
  }
}

export const adminArea: Area = {
  tab: "Admin",
  isFor: (user) => user.isAdmin,
  screens: { Admin: { component: AdminScreen, path: "admin" }, ...adminPages },
};
