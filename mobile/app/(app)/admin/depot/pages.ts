import type { AdminPages } from "@/core/admin/admin-page";

export const depotPages: AdminPages = {};
