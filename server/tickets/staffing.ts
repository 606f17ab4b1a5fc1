import { missesToEscalate } from "@business-messaging/contract";
import type { TicketState } from "../db/tables/tickets";
import type { Member, Roster } from "../roster/roster";

type Routed = Pick<TicketState, "departmentId" | "requesterId">;

/** Nobody is the agent of their own request. */
export function agentsOf(roster: Roster, { departmentId, requesterId }: Routed): Member[] {
  return roster.activeAgents(departmentId).filter((agent) => agent.id !== requesterId);
}

/** An admin works their own request only where there is nobody else to do it. */
export function adminsOf(roster: Roster, ticket: Routed): readonly Member[] {
  const others = roster.activeAdmins.filter((admin) => admin.id !== ticket.requesterId);
  return others.length > 0 || agentsOf(roster, ticket).length > 0 ? others : roster.activeAdmins;
}

/** Everyone who may assign the ticket, hold it and change its status. */
export function workersOf(roster: Roster, ticket: Routed): Member[] {
  return [...new Set([...agentsOf(roster, ticket), ...adminsOf(roster, ticket)])];
}

export function mayWork(roster: Roster, ticket: Routed, userId: string): boolean {
  return workersOf(roster, ticket).some((worker) => worker.id === userId);
}

export function isInAdminQueue(roster: Roster, ticket: Routed): boolean {
  return agentsOf(roster, ticket).length === 0;
}

/** Who hears about it: the assignee, else the department, else the admins. */
export function responsibleFor(roster: Roster, ticket: TicketState): readonly Member[] {
  if (ticket.assigneeId) return roster.activeAmong([ticket.assigneeId]);
  const agents = agentsOf(roster, ticket);
  return agents.length > 0 ? agents : adminsOf(roster, ticket);
}

export function isShownToAdmins(roster: Roster, ticket: TicketState): boolean {
  const agents = agentsOf(roster, ticket);
  const heldOutside = ticket.assigneeId !== null && !agents.some((agent) => agent.id === ticket.assigneeId);
  return agents.length === 0 || heldOutside || ticket.missCount >= missesToEscalate;
}

export function nameOf(roster: Roster, userId: string | null): string | null {
  return (userId && roster.users.get(userId)?.displayName) || null;
}
