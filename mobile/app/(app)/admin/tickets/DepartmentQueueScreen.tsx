import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueueList } from "@/components/tickets/QueueList";
import { useHeader, type ScreenProps } from "@/core/navigation";
import { useDepartmentName } from "@/hooks/useTicketWords";

export function DepartmentQueueScreen({ route }: ScreenProps<"DepartmentQueue">): ReactNode {
  const { t } = useTranslation("tickets");
  const { departmentId } = route.params;
  useHeader({ title: useDepartmentName()(departmentId), subtitle: t("list.queue") });
  return <QueueList departmentId={departmentId} />;
}
