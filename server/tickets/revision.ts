import {
  agentsTurnStatuses,
  daysUntilClosed,
  isFinished,
  missesToEscalate,
  moveToStatus,
  statusAfter,
  type TicketHappening,
  type TicketMove,
  type TicketStatus,
} from "@business-messaging/contract";
import type { Posted } from "../chat/chat";
import { toFlag } from "../db/columns";
import type { TicketState } from "../db/tables/tickets";
import { day } from "../platform/clock";
import { Refusal } from "../platform/refusal";
import type { Roster } from "../roster/roster";
import { isInAdminQueue, isShownToAdmins, mayWork } from "./staffing";

export interface Moment {
  roster: Roster;
  now: number;
  /** Null where the server acts by itself. */
  actorId: string | null;
}

export type Reply = Pick<Posted, "id" | "createdAt">;

export function refuseUnlessTakingTickets(roster: Roster, departmentId: string): void {
  const department = roster.structure.departments.get(departmentId);
  if (!department) throw new Refusal("not_found", { field: "departmentId" });
  if (!department.acceptsTickets) throw new Refusal("department_takes_no_tickets", { field: "departmentId" });
}

/** One change to a ticket, worked out in memory: the status table, the two follow-up clocks and the timeline. */
export class Revision {
  readonly happenings: TicketHappening[] = [];
  /** The message that this change came with, if any. */
  reply: Reply | null = null;
  private readonly draft: TicketState;

  constructor(
    readonly before: TicketState,
    readonly moment: Moment,
  ) {
    this.draft = { ...before };
  }

  get after(): TicketState {
    return { ...this.draft, shownToAdmins: toFlag(isShownToAdmins(this.moment.roster, this.draft)) };
  }

  /** Restarts the activity clock only. The other runs from the oldest unanswered message, so asking again postpones nothing. */
  requesterReplies(reply: Reply): this {
    const { draft } = this;
    this.move("requester_reply");
    this.reply = reply;
    draft.activityAt = this.moment.now;
    if (draft.unansweredSince === null) draft.dueFrom = draft.unansweredSince = this.moment.now;
    return this;
  }

  agentReplies(reply: Reply, asksForAnswer: boolean): this {
    this.move(asksForAnswer ? "ask" : "agent_reply");
    this.reply = reply;
    this.draft.unansweredSince = null;
    return this.agentActed();
  }

  setStatus(status: TicketStatus): this {
    if (status === this.draft.status) return this;
    this.move(moveToStatus[status]);
    return this.agentActed();
  }

  assign(assigneeId: string | null): this {
    if (assigneeId === this.draft.assigneeId) return this;
    this.refuseIfClosed();
    if (assigneeId && !mayWork(this.moment.roster, this.draft, assigneeId))
      throw new Refusal("assignee_not_an_agent", { field: "assigneeId" });
    this.draft.assigneeId = assigneeId;
    this.happenings.push({ kind: "assigned", assigneeId });
    if (assigneeId) this.move("assign");
    return this.agentActed();
  }

  moveTo(departmentId: string): this {
    if (departmentId === this.draft.departmentId) return this;
    this.refuseIfClosed();
    refuseUnlessTakingTickets(this.moment.roster, departmentId);
    Object.assign(this.draft, { departmentId, assigneeId: null });
    this.happenings.push({ kind: "moved", departmentId });
    return this.agentActed();
  }

  /** Nobody worked on it, so the clocks run on. */
  returnToQueue(): this {
    const { assigneeId } = this.draft;
    if (assigneeId) this.happenings.push({ kind: "returned", assigneeId });
    this.draft.assigneeId = null;
    return this;
  }

  fallDue(): this {
    const { draft } = this;
    const { roster, now } = this.moment;
    draft.activityAt = draft.dueFrom = now;
    const isMiss = agentsTurnStatuses.includes(draft.status);
    const queue = isInAdminQueue(roster, draft) ? "admins" : "agents";
    this.happenings.push({
      kind: "reminded",
      assigneeId: draft.assigneeId,
      audience: isMiss ? queue : "both_sides",
    });
    if (isMiss && ++draft.missCount >= missesToEscalate)
      this.happenings.push({ kind: "escalated", missCount: draft.missCount });
    return this;
  }

  timeOut(): this {
    this.move("time_out");
    return this;
  }

  refuseIfClosed(): void {
    if (this.draft.status === "closed") throw new Refusal("ticket_closed");
  }

  private move(move: TicketMove | undefined): void {
    const { draft } = this;
    const { now } = this.moment;
    this.refuseIfClosed();
    const status = move && statusAfter(draft.status, move);
    if (!move || !status) throw new Refusal("ticket_move_not_allowed", { from: draft.status });
    if (status === draft.status) return;
    const days = daysUntilClosed[status];
    draft.status = status;
    draft.closesAt = days === undefined ? null : now + days * day;
    if (status !== "closed") draft.resolvedAt = status === "resolved" ? now : null;
    if (!agentsTurnStatuses.includes(status)) draft.unansweredSince = null;
    if (isFinished(status)) draft.dueFrom = null;
    this.happenings.push({ kind: "status", status, move });
  }

  private agentActed(): this {
    const { draft } = this;
    draft.missCount = 0;
    draft.activityAt = this.moment.now;
    if (draft.unansweredSince === null) draft.dueFrom = isFinished(draft.status) ? null : this.moment.now;
    return this;
  }
}
