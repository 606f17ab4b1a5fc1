import { LoadingState } from "@/components/ui";
import type { Area } from "@/core/navigation";

declare module "@/core/navigation/routes" {
  interface Routes {
    Tickets: undefined;
    Ticket: { ticketId: string };
  }
}

export const ticketsArea: Area = {
  tab: "Tickets",
  screens: {
    Tickets: { component: LoadingState, path: "tickets" },
    Ticket: { component: LoadingState, path: "tickets/:ticketId" },
  },
};
