import type { TicketStatus } from "@business-messaging/contract";
import type { Flag, Json } from "../columns";

/** What a ticket's rules read and change. */
export interface TicketState {
  id: string;
  orgId: string;
  number: number;
  requesterId: string;
  channelId: string;
  departmentId: string;
  assigneeId: string | null;
  status: TicketStatus;
  /** The last activity or reminder. */
  activityAt: number;
  /**
   * When the earlier of the two follow-up clocks started; null once resolved. Starts are stored rather than ends, so that a
   * change of `followUpHours` applies to every ticket at once.
   */
  dueFrom: number | null;
  unansweredSince: number | null;
  missCount: number;
  closesAt: number | null;
  resolvedAt: number | null;
  /** In the admins' queue, escalated, or held by an admin from outside the department. */
  shownToAdmins: Flag;
  version: number;
}

export interface TicketRow extends TicketState {
  clientId: string;
  subject: string;
  subjectLang: string;
  description: string;
  photoId: string | null;
  createdAt: number;
}

export interface TicketsTables {
  /** One row an organization. Every change to a ticket locks it first. */
  ticketDesks: { orgId: string; lastNumber: number; lastRunAt: number | null };
  tickets: TicketRow;
  ticketEvents: {
    ticketId: string;
    /** The version of the ticket that the change made, and the event's place in that change. */
    version: number;
    step: number;
    actorId: string | null;
    happening: Json;
    createdAt: number;
  };
}
