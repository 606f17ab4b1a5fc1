import { chatLimits, messageBodyField, type ConversationSummary } from "./chat";
import type { IsoTime, Translatable } from "./common";
import { idField, pageQuerySchema, wholeNumberField, yup } from "./fields";
import { agentsTurnStatuses, ticketStatuses, type TicketMove, type TicketStatus } from "./ticket-status";

export * from "./ticket-command";
export * from "./ticket-status";

export const ticketLimits = {
  shortestSubject: 3,
  longestSubject: 120,
  description: chatLimits.messageLength,
  /** Counts stop here, and the app shows "99+". */
  count: 100,
  /** A photo's longest side, in pixels. */
  photoSide: 1600,
} as const;

export const ticketErrors = {
  ticket_closed: [409, "This ticket is closed. Make a new request instead."],
  ticket_move_not_allowed: [409, "The ticket cannot go to that status from its present one."],
  ticket_agents_only: [403, "Only this ticket's agents can do this."],
  assignee_not_an_agent: [422, "Choose an active agent of this department, or an admin."],
  department_takes_no_tickets: [422, "This department does not take requests."],
  no_ticket_departments: [422, "No department takes requests yet. Ask an admin to add one."],
  ticket_department_unknown: [422, "Name a department after /ticket: {{choices}}."],
  ticket_department_ambiguous: [422, "That name fits more than one department: {{choices}}."],
  ticket_text_missing: [422, "Say what you need after the department's name."],
} as const;

/** An internal note changes nothing here, so every field is safe for the requester. */
export interface Ticket {
  id: string;
  orgId: string;
  /** Counts from 1 in each organization. */
  number: number;
  requesterId: string;
  requesterName: string;
  requesterLocationId: string | null;
  departmentId: string;
  assigneeId: string | null;
  assigneeName: string | null;
  subject: string;
  localSubject: Translatable;
  /** Also the thread's first message, which is where it is translated. */
  description: string;
  photoUrl: string | null;
  status: TicketStatus;
  channelId: string;
  /** The last activity or reminder, plus `followUpHours`. */
  nextFollowUpAt: IsoTime;
  /** The earlier of `nextFollowUpAt` and the time by which the requester is owed an answer. Null once resolved. */
  dueAt: IsoTime | null;
  /** The requester's oldest message that no agent has answered. */
  unansweredSince: IsoTime | null;
  /** Follow-ups missed since an agent last acted. */
  missCount: number;
  escalated: boolean;
  /** The department has no active agent but the requester. */
  inAdminQueue: boolean;
  /** When it closes by itself, while it is waiting or resolved. */
  closesAt: IsoTime | null;
  createdAt: IsoTime;
  resolvedAt: IsoTime | null;
  /** Rises with each change, so that a late frame or answer can be told from a new one. */
  version: number;
  /** The reader may assign it, move it and change its status. */
  mayWork: boolean;
}

/** A ticket as HTTP gives it: with its thread's unread count and last message, for this reader. */
export type TicketWithThread = Ticket & ConversationSummary;

/** A reminder moves the due time, so a ticket that missed one stays overdue until an agent acts. */
export function isOverdue({ status, missCount, dueAt }: Ticket, now: number): boolean {
  return (
    agentsTurnStatuses.includes(status) && (missCount > 0 || (dueAt !== null && Date.parse(dueAt) <= now))
  );
}

/** A subject for a request that has only a text: its first line, cut at a word where it is too long. */
export function subjectFrom(text: string): string {
  const { shortestSubject, longestSubject } = ticketLimits;
  const [firstLine = ""] = text.trim().split("\n");
  const line = (firstLine.trim().length < shortestSubject ? text : firstLine).replace(/\s+/g, " ").trim();
  if (line.length <= longestSubject) return line;
  const start = line.slice(0, longestSubject - 1).replace(/[\ud800-\udbff]$/, "");
  const lastSpace = start.lastIndexOf(" ");
  return `${lastSpace > longestSubject / 2 ? start.slice(0, lastSpace) : start}…`;
}

export const ticketFormSchema = yup.object({
  departmentId: idField.required(),
  subject: yup.string().trim().required().min(ticketLimits.shortestSubject).max(ticketLimits.longestSubject),
  // A multipart form sends each line break as CR LF.
  description: messageBodyField
    .transform((text: unknown) => (typeof text === "string" ? text.replace(/\r\n/g, "\n") : text))
    .required(),
});
export type TicketForm = yup.InferType<typeof ticketFormSchema>;

/** POST /tickets, as JSON, or as a multipart form with the photo as `file`. */
export const newTicketSchema = ticketFormSchema.shape({ clientId: idField.required() });
export type NewTicket = yup.InferType<typeof newTicketSchema>;

/** PATCH /tickets/:id. A null `assigneeId` returns the ticket to the queue. */
export const ticketChangeSchema = yup.object({
  departmentId: idField,
  assigneeId: idField.nullable(),
  status: yup.string().oneOf(ticketStatuses),
});
export type TicketChange = yup.InferType<typeof ticketChangeSchema>;

/** POST /tickets/:id/notes */
export const newNoteSchema = yup.object({
  clientId: idField,
  body: messageBodyField.required(),
  internal: yup.boolean(),
  /** On an agent's reply: the ticket then waits on the requester. */
  asksForAnswer: yup.boolean(),
});
export type NewNote = yup.InferType<typeof newNoteSchema>;

/** A reply or internal note. Its id is that of its message in the thread. */
export interface TicketNote extends Translatable {
  id: string;
  ticketId: string;
  authorId: string | null;
  authorName: string;
  internal: boolean;
  createdAt: IsoTime;
}

/** `attention` is what waits for the reader: not yet taken, theirs and unanswered or overdue, or escalated to them. */
export const queueFilters = ["all", "attention", "mine", "unassigned", "overdue", "escalated"] as const;
export type QueueFilter = (typeof queueFilters)[number];

export const queueSorts = ["due", "age", "newest"] as const;
export type QueueSort = (typeof queueSorts)[number];

/** GET /tickets → Page<TicketWithThread>. With no `status` or `number`, the queue holds unresolved tickets only. */
export const ticketListSchema = pageQuerySchema.shape({
  view: yup
    .string()
    .oneOf(["mine", "queue"] as const)
    .default("mine"),
  status: yup.string().oneOf(ticketStatuses),
  filter: yup.string().oneOf(queueFilters).default("all"),
  sort: yup.string().oneOf(queueSorts).default("due"),
  departmentId: idField,
  number: wholeNumberField(1, 2 ** 31 - 1),
});
export type TicketListQuery = yup.InferType<typeof ticketListSchema>;

/** GET /tickets/counts */
export interface TicketCounts {
  /** The reader's own requests that wait for their answer or hold something unread. */
  requests: number;
  /** Null for someone who is neither an agent nor an admin. */
  queue: Record<QueueFilter, number> | null;
}

export type TicketHappening =
  | { kind: "created" | "moved"; departmentId: string }
  | { kind: "assigned"; assigneeId: string | null }
  /** Its assignee was deactivated or left the department. */
  | { kind: "returned"; assigneeId: string }
  | { kind: "status"; status: TicketStatus; move: TicketMove }
  | { kind: "reminded"; assigneeId: string | null; audience: "agents" | "admins" | "both_sides" }
  | { kind: "escalated"; missCount: number };

/** GET /tickets/:id/timeline → Page<TicketEvent>, newest first. */
export type TicketEvent = TicketHappening & {
  id: string;
  createdAt: IsoTime;
  /** Null where the server acted by itself. */
  actorId: string | null;
  actorName: string | null;
  assigneeName: string | null;
};

/** The codes of the system lines in a thread. `name` is who acted, and `assignee` who was chosen. */
export type TicketLineCode =
  | "ticket_assigned"
  | "ticket_moved"
  | "ticket_waiting"
  | "ticket_in_progress"
  | "ticket_resolved"
  | "ticket_closed";

export interface DepartmentLoad {
  departmentId: string;
  activeAgents: number;
  /** Not resolved or closed. */
  open: number;
  overdue: number;
  escalated: number;
  oldestUnanswered: { ticketId: string; number: number; since: IsoTime } | null;
}

/** GET /admin/follow-up */
export interface FollowUpOverview {
  followUpHours: number;
  lastRunAt: IsoTime | null;
  departments: DepartmentLoad[];
}

export type TicketFrame =
  | { type: "ticket.updated"; ticket: Ticket }
  /** It moved to a department that the reader does not work for. */
  | { type: "ticket.removed"; ticketId: string }
  /** Too many changed at once to send each: fetch them again. */
  | { type: "tickets.changed" };
