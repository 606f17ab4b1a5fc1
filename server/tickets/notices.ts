import type { TicketHappening, TicketLineCode, TicketStatus } from "@business-messaging/contract";
import type { SystemLineDraft } from "../chat/chat";
import type { TicketState } from "../db/tables/tickets";
import type { Push, PushPayload } from "../notifications/push-gateway";
import type { Member } from "../roster/roster";
import type { Moment, Revision } from "./revision";
import { adminsOf, nameOf, responsibleFor } from "./staffing";

/** Nobody is told of what they did themselves. */
export function pushAbout(
  { id, orgId, channelId, number }: TicketState,
  { actorId }: Moment,
  to: readonly Member[],
  notice: Pick<PushPayload, "kind" | "messageId" | "values" | "at">,
): Push[] {
  const userIds = to.map((user) => user.id).filter((userId) => userId !== actorId);
  const values = { number, ...notice.values };
  const payload = { ...notice, orgId, ticketId: id, channelId, values, actorId: actorId ?? undefined };
  return userIds.length > 0 ? [{ userIds, payload }] : [];
}

/** Who is told of a change. */
export function pushesFor({ after: ticket, moment, happenings, reply }: Revision): Push[] {
  const { roster, actorId } = moment;
  const requester = roster.activeAmong([ticket.requesterId]);
  const responsible = responsibleFor(roster, ticket);
  const tell = pushAbout.bind(null, ticket, moment);

  // A reply's own notification stands for the change of status that it made.
  if (reply)
    return tell(actorId === ticket.requesterId ? responsible : requester, {
      kind: "ticket.reply",
      messageId: reply.id,
      at: reply.createdAt,
    });

  const escalatedTo = happenings.some(({ kind }) => kind === "escalated") ? adminsOf(roster, ticket) : [];
  const queued = (reason: string): Push[] =>
    ticket.assigneeId || ticket.dueFrom === null
      ? []
      : tell(responsible, { kind: "ticket.created", values: { reason } });
  const remind = (to: readonly Member[], waitingOn: string): Push[] =>
    tell(to, { kind: "ticket.follow_up", values: { waitingOn } });
  const others = (than: readonly Member[]): Member[] => responsible.filter((user) => !than.includes(user));

  return happenings.flatMap((happening): Push[] => {
    switch (happening.kind) {
      case "created":
        return queued("new");
      case "moved":
      case "returned":
        return queued(happening.kind);
      case "assigned":
        return happening.assigneeId ? tell(responsible, { kind: "ticket.assigned" }) : queued("returned");
      case "status":
        return happening.status === ticket.status
          ? tell(requester, { kind: "ticket.status", values: { status: ticket.status } })
          : [];
      case "reminded":
        return happening.audience === "both_sides"
          ? [...remind(requester, "you"), ...remind(others(requester), "requester")]
          : remind(others(escalatedTo), "agents");
      case "escalated":
        return tell(escalatedTo, { kind: "ticket.escalated", values: { missCount: happening.missCount } });
    }
  });
}

const statusLines: Partial<Record<TicketStatus, TicketLineCode>> = {
  in_progress: "ticket_in_progress",
  waiting_requester: "ticket_waiting",
  resolved: "ticket_resolved",
  closed: "ticket_closed",
};

/** What the thread says of a change. Reminders stay out of it, so that they never make it unread. */
export function linesFor({ after: ticket, moment, happenings, reply }: Revision): SystemLineDraft[] {
  const { roster, actorId } = moment;
  const codeOf = (happening: TicketHappening): TicketLineCode | undefined => {
    if (happening.kind === "moved") return "ticket_moved";
    if (happening.kind === "assigned" && happening.assigneeId) return "ticket_assigned";
    if (happening.kind !== "status" || reply) return undefined;
    return happening.move === "assign" ? undefined : statusLines[happening.status];
  };
  return happenings.flatMap((happening) => {
    const code = codeOf(happening);
    if (!code) return [];
    const values = { name: nameOf(roster, actorId) ?? "", assignee: nameOf(roster, ticket.assigneeId) ?? "" };
    return [{ orgId: ticket.orgId, channelId: ticket.channelId, actorId, line: { code, values } }];
  });
}
