import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AdminMenu } from "@/components/admin/AdminMenu";
import { isBeingSetUp, SetupChecklist } from "@/components/admin/SetupChecklist";
import { LoadingState, Notice, Screen } from "@/components/ui";
import { navigate } from "@/core/navigation";
import { adminApi } from "@/services/admin";
import { adminPages } from "./pages";
import { StaffLanguages } from "./translation/StaffLanguages";

export function AdminScreen(): ReactNode {
  const { t } = useTranslation("admin");
  const { data: counts, isLoading, refetch } = adminApi.useOrganizationCountsQuery();
  // The menu waits, so that no tile moves away under a finger.
  if (isLoading) return <LoadingState />;
  return (
    <Screen width="wide" onRefresh={refetch}>
      {counts && isBeingSetUp(counts) && <SetupChecklist counts={counts} firstStep={<StaffLanguages />} />}
      {counts && counts.awaitingFirstSignIn > 0 && (
        <Notice
          icon="key"
          text={t("checklist.awaiting", { count: counts.awaitingFirstSignIn })}
          action={{ label: t("codes.make"), onPress: () => navigate("AdminCodes") }}
        />
      )}
      <AdminMenu pages={adminPages} />
    </Screen>
  );
}
