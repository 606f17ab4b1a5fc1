import { isOverdue, textFor, type Ticket } from "@business-messaging/contract";
import { useTranslation } from "react-i18next";
import { statusLooks } from "@/components/tickets/status-looks";
import type { PillProps } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { useDirectory } from "./useDirectory";
import { useMe } from "./useMe";
import { useNow } from "./useNow";

export interface TicketWords {
  isOwn: boolean;
  /** In the reader's language, unless they wrote it. */
  subject: string;
  department: string;
  /** With their location, where they have one. */
  requester: string;
  assignee: string;
  status: PillProps;
  /** What happens next by itself, or that it is late. Null once closed. */
  due: PillProps | null;
}

export function useDepartmentName(): (departmentId: string) => string {
  const directory = useDirectory();
  return (departmentId) => directory?.departments.find(({ id }) => id === departmentId)?.localName ?? "";
}

/** How a ticket reads to this member, the same on its card and its screen. */
export function useTicketWords(ticket: Ticket): TicketWords {
  const { t } = useTranslation("tickets");
  const format = useFormat();
  const me = useMe();
  const now = useNow();
  const departmentName = useDepartmentName();
  const location = useDirectory()?.locations.find(({ id }) => id === ticket.requesterLocationId);
  const isOwn = ticket.requesterId === me.id;
  const status = isOwn && ticket.status === "waiting_requester" ? "waiting_you" : ticket.status;

  function due(): PillProps | null {
    if (ticket.escalated) return { label: t("due.escalated"), tone: "red", icon: "flame" };
    if (isOverdue(ticket, now)) return { label: t("due.overdue"), tone: "red", icon: "alarm" };
    const { closesAt, dueAt } = ticket;
    if (closesAt)
      return { label: t("due.closes", { when: format.relative(closesAt) }), icon: "hourglass-outline" };
    return dueAt ? { label: t("due.next", { when: format.relative(dueAt) }), icon: "alarm-outline" } : null;
  }

  return {
    isOwn,
    subject: isOwn ? ticket.subject : textFor(ticket.localSubject, me.language),
    department: departmentName(ticket.departmentId),
    requester: [ticket.requesterName, location?.name].filter(Boolean).join(" · "),
    assignee: ticket.assigneeName ?? t(ticket.inAdminQueue ? "adminQueue" : "unassigned"),
    status: { ...statusLooks[ticket.status], label: t(`status.${status}`) },
    due: due(),
  };
}
