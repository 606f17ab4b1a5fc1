import { statusChoices, type Ticket } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Picker, QueryView, Sheet, type Option } from "@/components/ui";
import { useDirectory } from "@/hooks/useDirectory";
import { useMe } from "@/hooks/useMe";
import type { TicketActions } from "@/hooks/useTicketActions";
import { ticketsApi } from "@/services/tickets";
import { statusLooks } from "./status-looks";

export interface TicketSheetProps {
  ticket: Ticket;
  actions: TicketActions;
  onClose: () => void;
}

export function StatusSheet({ ticket, actions, onClose }: TicketSheetProps): ReactNode {
  const { t } = useTranslation("tickets");
  return (
    <Sheet visible layout="rows" title={t("move.title")} onClose={onClose}>
      {statusChoices(ticket.status).map(
        (status) =>
          status !== "open" && (
            <ListRow
              key={status}
              icon={statusLooks[status].icon}
              tone={statusLooks[status].tone}
              title={t(`status.${status}`)}
              subtitle={t(`move.hints.${status}`)}
              trailing={null}
              onPress={() => {
                onClose();
                void actions.setStatus(status);
              }}
            />
          ),
      )}
    </Sheet>
  );
}

const nobody = "";

export function AssigneeSheet({ ticket, actions, onClose }: TicketSheetProps): ReactNode {
  const { t } = useTranslation("tickets");
  const me = useMe();
  const query = ticketsApi.useAssigneesQuery(ticket.id);
  if (!query.data)
    return (
      <Sheet visible title={t("detail.assignee")} onClose={onClose}>
        <QueryView query={query}>{() => null}</QueryView>
      </Sheet>
    );
  const options: Option[] = [
    { value: me.id, label: t("detail.you", { name: me.displayName }), icon: "person" },
    ...query.data.items
      .filter(({ id }) => id !== me.id)
      .map(({ id, displayName }) => ({ value: id, label: displayName, avatar: true })),
    { value: nobody, label: t("unassigned"), icon: "people-outline" },
  ];
  return (
    <Picker
      visible
      title={t("detail.assignee")}
      options={options}
      selected={[ticket.assigneeId ?? nobody]}
      onPick={({ value }) => void actions.assign(value || null)}
      onClose={onClose}
    />
  );
}

export function DepartmentSheet({ ticket, actions, onClose }: TicketSheetProps): ReactNode {
  const { t } = useTranslation("tickets");
  const others = useDirectory()?.departments.filter(
    ({ id, acceptsTickets }) => acceptsTickets && id !== ticket.departmentId,
  );
  return (
    <Picker
      visible
      title={t("move.department")}
      options={others?.map(({ id, localName }) => ({
        value: id,
        label: localName,
        icon: "briefcase-outline",
      }))}
      onPick={({ value }) => void actions.moveTo(value)}
      onClose={onClose}
    />
  );
}
