export type TicketsTables = Record<never, never>;
