import type { ReactNode } from "react";
import { Screen } from "@/components/ui";
import { AdminMenu } from "@/components/admin/AdminMenu";
import { adminPages } from "./pages";

export function AdminScreen(): ReactNode {
  return (
    <Screen width="wide">
      <AdminMenu pages={adminPages} />
    </Screen>
  );
}
