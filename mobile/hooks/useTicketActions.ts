import type { Ticket, TicketChange, TicketStatus } from "@business-messaging/contract";
import { useTranslation } from "react-i18next";
import { confirm, toast, toastError } from "@/components/ui";
import { navigate } from "@/core/navigation";
import { ticketsApi } from "@/services/tickets";
import { useDepartmentName } from "./useTicketWords";

export interface TicketActions {
  assign: (assigneeId: string | null) => Promise<unknown>;
  setStatus: (status: TicketStatus) => Promise<void>;
  moveTo: (departmentId: string) => Promise<void>;
}

/** An agent's changes. Those that cannot be undone ask first. */
export function useTicketActions({ id, number }: Ticket): TicketActions {
  const { t } = useTranslation("tickets");
  const departmentName = useDepartmentName();
  const [send] = ticketsApi.useChangeTicketMutation();

  async function change(fields: TicketChange): Promise<Ticket | undefined> {
    const { data, error } = await send({ id, ...fields });
    if (error) toastError(error);
    return data;
  }

  return {
    assign: (assigneeId) => change({ assigneeId }),
    async setStatus(status) {
      const question = {
        title: t("move.closeTitle"),
        message: t("move.hints.closed"),
        confirmLabel: t("move.closeConfirm"),
      };
      if (status !== "closed" || (await confirm(question))) await change({ status });
    },
    async moveTo(departmentId) {
      const department = departmentName(departmentId);
      const isSure = await confirm({
        title: t("move.departmentTitle", { department }),
        message: t("move.departmentMessage"),
        confirmLabel: t("move.departmentConfirm"),
      });
      const moved = isSure && (await change({ departmentId }));
      if (!moved) return;
      toast(t("move.moved", { number, department }));
      if (!moved.mayWork) navigate("Tickets");
    },
  };
}
