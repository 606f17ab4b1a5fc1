export const ticketStatuses = ["open", "in_progress", "waiting_requester", "resolved", "closed"] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

export type TicketMove =
  "assign" | "agent_reply" | "requester_reply" | "work" | "ask" | "resolve" | "close" | "time_out";

/** Where each move leads from each status. A move that is not listed is not allowed. */
const moves: Record<TicketStatus, Partial<Record<TicketMove, TicketStatus>>> = {
  open: {
    assign: "in_progress",
    agent_reply: "in_progress",
    requester_reply: "open",
    work: "in_progress",
    ask: "waiting_requester",
    resolve: "resolved",
  },
  in_progress: {
    assign: "in_progress",
    agent_reply: "in_progress",
    requester_reply: "in_progress",
    ask: "waiting_requester",
    resolve: "resolved",
  },
  waiting_requester: {
    assign: "waiting_requester",
    agent_reply: "waiting_requester",
    requester_reply: "in_progress",
    work: "in_progress",
    ask: "waiting_requester",
    resolve: "resolved",
    time_out: "closed",
  },
  resolved: {
    assign: "resolved",
    agent_reply: "resolved",
    requester_reply: "in_progress",
    work: "in_progress",
    ask: "waiting_requester",
    close: "closed",
    time_out: "closed",
  },
  closed: {},
};

/** The move that an agent makes by choosing a status. */
export const moveToStatus: Partial<Record<TicketStatus, TicketMove>> = {
  in_progress: "work",
  waiting_requester: "ask",
  resolved: "resolve",
  closed: "close",
};

/** A ticket closes by itself after this many days in a status. */
export const daysUntilClosed: Partial<Record<TicketStatus, number>> = { waiting_requester: 7, resolved: 3 };

export const missesToEscalate = 2;

export function statusAfter(status: TicketStatus, move: TicketMove): TicketStatus | undefined {
  return moves[status][move];
}

/** The other statuses that an agent may choose. */
export function statusChoices(status: TicketStatus): TicketStatus[] {
  return ticketStatuses.filter((choice) => {
    const move = moveToStatus[choice];
    return choice !== status && move !== undefined && statusAfter(status, move) === choice;
  });
}

/** The statuses in which the next step is the agents', so that falling due is a miss. */
export const agentsTurnStatuses: readonly TicketStatus[] = ["open", "in_progress"];

export function isFinished(status: TicketStatus): boolean {
  return status === "resolved" || status === "closed";
}
