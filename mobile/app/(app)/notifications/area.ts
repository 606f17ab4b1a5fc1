import type { Area } from "@/core/navigation";
import { useAppSelector } from "@/store/hooks";
import { selectUnreadNotificationCount } from "@/store/notifications";
import { NotificationBanner } from "./NotificationBanner";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";
import { NotificationsScreen } from "./NotificationsScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsArea: Area = {
  screens: {
    Notifications: {
      component: NotificationsScreen,
      path: "notifications",
      title: (t) => t("notifications"),
    },
    NotificationSettings: {
      component: NotificationSettingsScreen,
      path: "notifications/settings",
      title: (t) => t("notificationSettings", { ns: "profile" }),
    },
  },
  useBadge: () => useAppSelector(selectUnreadNotificationCount),
  Resident: NotificationBanner,
};
