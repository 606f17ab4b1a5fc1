import type { Area } from "@/core/navigation";
import { ticketsApi } from "@/services/tickets";
import { useAppSelector } from "@/store/hooks";
import { selectTicketCounts } from "@/store/tickets";
import { NewRequestScreen } from "./NewRequestScreen";
import { TicketScreen, TicketThreadScreen } from "./TicketScreen";
import { TicketsScreen } from "./TicketsScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    Tickets: undefined;
    Ticket: { ticketId: string; messageId?: string };
    /** For a search hit, which knows only the thread. */
    TicketThread: { channelId: string; messageId?: string };
    /** Filled in from a message or a closed ticket. Ids only, as params show in the browser's address. */
    NewRequest: { channelId?: string; messageId?: string; ticketId?: string } | undefined;
  }
}

/** Holds the counts' query open, so that they are fetched again with the lists. */
function CountsWatcher(): null {
  ticketsApi.useTicketCountsQuery(undefined, { selectFromResult: () => ({}) });
  return null;
}

function useTicketBadge(): number {
  const counts = useAppSelector(selectTicketCounts);
  return (counts?.requests ?? 0) + (counts?.queue?.attention ?? 0);
}

export const ticketsArea: Area = {
  tab: "Tickets",
  useBadge: useTicketBadge,
  Resident: CountsWatcher,
  screens: {
    Tickets: { component: TicketsScreen, path: "tickets" },
    NewRequest: {
      component: NewRequestScreen,
      path: "tickets/new",
      title: (t) => t("form.title", { ns: "tickets" }),
    },
    TicketThread: { component: TicketThreadScreen, path: "tickets/thread/:channelId" },
    Ticket: { component: TicketScreen, path: "tickets/:ticketId" },
  },
};
