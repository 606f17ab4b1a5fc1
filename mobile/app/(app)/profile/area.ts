import type { Area } from "@/core/navigation";
import { ProfileScreen } from "./ProfileScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    Profile: undefined;
  }
}

export const profileArea: Area = {
  tab: "Profile",
  screens: { Profile: { component: ProfileScreen, path: "profile" } },
};
