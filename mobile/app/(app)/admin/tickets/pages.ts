import type { AdminPages } from "@/core/admin/admin-page";
import { DepartmentQueueScreen } from "./DepartmentQueueScreen";
import { FollowUpScreen } from "./FollowUpScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    AdminFollowUp: undefined;
    DepartmentQueue: { departmentId: string };
  }
}

export const ticketPages: AdminPages = {
  AdminFollowUp: {
    component: FollowUpScreen,
    path: "admin/follow-up",
    title: (t) => t("followUp.title", { ns: "tickets" }),
    menu: { group: "tickets", icon: "alarm-outline", hint: (t) => t("followUp.summary", { ns: "tickets" }) },
  },
  DepartmentQueue: {
    component: DepartmentQueueScreen,
    path: "admin/follow-up/:departmentId",
    title: (t) => t("list.queue", { ns: "tickets" }),
  },
};
