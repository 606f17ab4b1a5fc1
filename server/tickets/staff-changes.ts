import type { Transaction } from "../db/transaction";
import { sql, type SqlBool } from "kysely";
import { missesToEscalate } from "@business-messaging/contract";
import type { Roster } from "../roster/roster";
import type { RosterChange } from "../roster/rosters";
import { saveRevisions, stateColumns, takeTurn, type Desk } from "./desk";
import { Revision } from "./revision";
import { mayWork } from "./staffing";

function agentIds(roster: Roster, departmentId: string): string[] {
  return roster.activeAgents(departmentId).map(({ id }) => id);
}

function adminIds(roster: Roster): string[] {
  return roster.activeAdmins.map(({ id }) => id);
}

/** Those who are in only one of the lists. */
function differing(before: readonly string[], after: readonly string[]): string[] {
  return [...before, ...after].filter((id) => before.includes(id) !== after.includes(id));
}

/** `isShownToAdmins`, for a whole department in one statement, since a queue can be long. */
async function reroute(tx: Transaction, roster: Roster, departmentId: string): Promise<void> {
  const agents = agentIds(roster, departmentId);
  const [first] = agents;
  const shown = first
    ? sql<SqlBool>`"missCount" >= ${missesToEscalate} or "assigneeId" not in (${sql.join(agents)})
        or "requesterId" = ${agents.length === 1 ? first : null}`
    : sql<SqlBool>`1 = 1`;
  const flag = sql<0 | 1>`case when ${shown} then 1 else 0 end`;
  await tx.db
    .updateTable("tickets")
    .set({ shownToAdmins: flag })
    .where("departmentId", "=", departmentId)
    .where("status", "in", ["open", "in_progress", "waiting_requester", "resolved"])
    .where("shownToAdmins", "<>", flag)
    .execute();
}

/** Returns to the queue what was held by someone who can no longer work it, and keeps the admins' queue in step. */
export async function followStaffChange(
  desk: Desk,
  tx: Transaction,
  { before, after }: RosterChange,
): Promise<void> {
  const orgId = after.organization.id;
  const restaffed = [...before.structure.departments.keys()]
    .map((id) => ({ id, changed: differing(agentIds(before, id), agentIds(after, id)) }))
    .filter(({ changed }) => changed.length > 0);
  const changedAdmins = differing(adminIds(before), adminIds(after));
  const changedStaff = [...changedAdmins, ...restaffed.flatMap(({ changed }) => changed)];
  const periodChanged = before.organization.followUpHours !== after.organization.followUpHours;
  if (changedStaff.length === 0 && !periodChanged) return;

  // Admins are always looked at, as a new colleague takes away a lone admin's right to work their own request.
  const staff = [...new Set([...changedStaff, ...adminIds(before), ...adminIds(after)])];
  const moment = await takeTurn(desk, tx, orgId, null);
  const held = await tx.db
    .selectFrom("tickets")
    .select(stateColumns)
    .where("assigneeId", "in", staff)
    .where(sql<SqlBool>`"status" <> 'closed'`)
    .execute();
  const orphaned = held.filter((ticket) => {
    const assigneeId = ticket.assigneeId ?? "";
    const left =
      agentIds(before, ticket.departmentId).includes(assigneeId) &&
      !agentIds(after, ticket.departmentId).includes(assigneeId);
    return left || !mayWork(after, ticket, assigneeId);
  });
  const returned = orphaned.map((ticket) => new Revision(ticket, moment).returnToQueue());
  await saveRevisions(desk, tx, returned);
  for (const { id } of restaffed) await reroute(tx, after, id);

  const agents = [...after.structure.departments.keys()].flatMap((id) => agentIds(after, id));
  tx.publish({
    type: "frame",
    userIds: [...new Set([...staff, ...agents])],
    frame: { type: "tickets.changed" },
  });
}
