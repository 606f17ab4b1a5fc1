export const ticketErrors = {} as const;

export const ticketStatuses = ["open", "in_progress", "waiting_requester", "resolved", "closed"] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

export interface Ticket {
  id: string;
  number: number;
  channelId: string;
  status: TicketStatus;
}

export type TicketFrame = { type: "ticket.updated"; ticket: Ticket };
