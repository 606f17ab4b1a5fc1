import { ticketStatuses, type TicketStatus } from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FilterChips, QueryList } from "@/components/ui";
import { space } from "@/core/theme";
import { useTicketList } from "@/hooks/useTicketList";
import { ownRequests } from "@/services/tickets";
import { TicketCard } from "./TicketCard";

/** The member's own tickets, newest first. */
export function RequestList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation("tickets");
  const [shown, setShown] = useState<TicketStatus | "all">("all");
  const list = useTicketList(shown === "all" ? ownRequests : { ...ownRequests, status: shown });
  const hasNone = shown === "all" && list.data?.pages[0]?.items.length === 0;
  const options = [
    { value: "all" as const, label: t("list.filters.all") },
    ...ticketStatuses.map((value) => ({
      value,
      label: t(`status.${value === "waiting_requester" ? "waiting_you" : value}`),
    })),
  ];
  return (
    <QueryList
      query={list}
      gap={space.md}
      renderItem={({ id }) => <TicketCard ticketId={id} />}
      header={
        <>
          {header}
          {!hasNone && (
            <FilterChips label={t("list.filter")} options={options} value={shown} onChange={setShown} />
          )}
        </>
      }
      empty={
        shown === "all"
          ? { icon: "help-buoy-outline", title: t("list.noRequests"), hint: t("list.noRequestsHint") }
          : { icon: "filter-outline", title: t("list.noMatches"), hint: t("list.noMatchesHint") }
      }
    />
  );
}
