import type { Ticket } from "@business-messaging/contract";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { TicketDetails } from "@/components/tickets/TicketDetails";
import { AssigneeSheet, DepartmentSheet, StatusSheet } from "@/components/tickets/TicketSheets";
import { TicketSummary } from "@/components/tickets/TicketSummary";
import { TicketThread } from "@/components/tickets/TicketThread";
import {
  EmptyState,
  ErrorState,
  FixedScreen,
  IconButton,
  LoadingState,
  QueryView,
  Sheet,
} from "@/components/ui";
import { navigate, useHeader, type ScreenProps } from "@/core/navigation";
import { makeStyles, space, useLayout } from "@/core/theme";
import { useTicketActions } from "@/hooks/useTicketActions";
import { useTicketWords } from "@/hooks/useTicketWords";
import { failureOf } from "@/services/api";
import { ticketsApi } from "@/services/tickets";
import { selectIsOnline } from "@/store/connection";
import { useAppSelector } from "@/store/hooks";
import { selectTicket } from "@/store/tickets";

const detailsWidth = 360;
const sideBySideWidth = 960;

function OpenTicket({ ticket, messageId }: { ticket: Ticket; messageId?: string }): ReactNode {
  const { t } = useTranslation("tickets");
  const styles = useStyles();
  const isSideBySide = useLayout().width >= sideBySideWidth;
  const { isOwn, department, requester } = useTicketWords(ticket);
  const actions = useTicketActions(ticket);
  const mayChange = useAppSelector(selectIsOnline) && ticket.mayWork && ticket.status !== "closed";
  const [open, setOpen] = useState<"status" | "assignee" | "department" | "details" | null>(null);
  // Fetched ahead, so that the picker opens filled.
  ticketsApi.useAssigneesQuery(ticket.id, { skip: !mayChange });
  const close = () => setOpen(null);
  const changing = mayChange && open;
  const sheetProps = { ticket, actions, onClose: close };

  useHeader({
    title: t("title", { number: ticket.number }),
    subtitle: isOwn ? department : `${department} · ${requester}`,
    actions: useMemo(
      () =>
        !isSideBySide && (
          <IconButton
            icon="information-circle-outline"
            label={t("detail.details")}
            onPress={() => setOpen("details")}
          />
        ),
      [isSideBySide, t],
    ),
  });

  const details = (
    <TicketDetails ticket={ticket} onMove={mayChange ? () => setOpen("department") : undefined} />
  );
  return (
    <FixedScreen>
      <View style={styles.panes}>
        <View style={styles.thread}>
          <TicketSummary ticket={ticket} onChange={mayChange ? setOpen : undefined} />
          <TicketThread ticket={ticket} messageId={messageId} />
        </View>
        {isSideBySide && (
          <ScrollView
            tabIndex={0}
            aria-label={t("detail.details")}
            role="region"
            style={styles.side}
            contentContainerStyle={styles.details}
          >
            {details}
          </ScrollView>
        )}
      </View>
      <Sheet visible={open === "details"} title={t("detail.details")} onClose={close}>
        {details}
      </Sheet>
      {changing === "status" && <StatusSheet {...sheetProps} />}
      {changing === "assignee" && <AssigneeSheet {...sheetProps} />}
      {changing === "department" && <DepartmentSheet {...sheetProps} />}
    </FixedScreen>
  );
}

export function TicketScreen({ route }: ScreenProps<"Ticket">): ReactNode {
  const { t } = useTranslation("tickets");
  const { ticketId, messageId } = route.params;
  const { error, isFetching, refetch } = ticketsApi.useTicketQuery(ticketId);
  const ticket = useAppSelector((state) => selectTicket(state, ticketId));
  if (ticket) return <OpenTicket key={ticketId} ticket={ticket} messageId={messageId} />;
  if (isFetching) return <LoadingState />;
  if (error && failureOf(error).code !== "not_found") return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t("detail.gone")}
      hint={t("detail.goneHint")}
      action={{ label: t("detail.backToTickets"), variant: "secondary", onPress: () => navigate("Tickets") }}
    />
  );
}

export function TicketThreadScreen({ route }: ScreenProps<"TicketThread">): ReactNode {
  const { channelId, messageId } = route.params;
  const query = ticketsApi.useTicketOfThreadQuery(channelId);
  return (
    <QueryView query={query}>
      {({ id }) => <TicketScreen route={{ params: { ticketId: id, messageId } }} />}
    </QueryView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  thread: { flex: 1, minWidth: 0 },
  side: { width: detailsWidth, flexGrow: 0, borderStartWidth: 1, borderColor: colors.border },
  details: { padding: space.lg, gap: space.lg },
}));
