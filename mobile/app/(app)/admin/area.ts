import { LoadingState } from "@/components/ui";
import type { Area } from "@/core/navigation";

declare module "@/core/navigation/routes" {
  interface Routes {
    Admin: undefined;
  }
}

export const adminArea: Area = {
  tab: "Admin",
  isFor: (user) => user.isAdmin,
  screens: {
    Admin: { component: LoadingState, path: "admin" },
  },
};
