import { LoadingState } from "@/components/ui";
import type { Area } from "@/core/navigation";

declare module "@/core/navigation/routes" {
  interface Routes {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsArea: Area = {
  screens: {
    Notifications: { component: LoadingState, path: "notifications", title: (t) => t("notifications") },
    NotificationSettings: {
      component: LoadingState,
      path: "notifications/settings",
      title: (t) => t("notificationSettings", { ns: "profile" }),
    },
  },
};
