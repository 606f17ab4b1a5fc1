import type { DepartmentLoad, FollowUpOverview } from "@business-messaging/contract";
import { sql } from "kysely";
import { toIso } from "../platform/clock";
import type { Roster } from "../roster/roster";
import type { Desk } from "./desk";
import { isEscalated, isOverdueAt, isUnresolved } from "./queue";

async function loadOf({ core }: Desk, roster: Roster, departmentId: string): Promise<DepartmentLoad> {
  const tickets = core.db.selectFrom("tickets").where("departmentId", "=", departmentId);
  const counts = await tickets
    .select([
      sql<number>`count(*)`.as("open"),
      sql<number>`count(*) filter (where ${isOverdueAt(roster, core.clock.now())})`.as("overdue"),
      sql<number>`count(*) filter (where ${isEscalated})`.as("escalated"),
    ])
    .where(isUnresolved)
    .executeTakeFirstOrThrow();
  const oldest = await tickets
    .select(["id", "number", "unansweredSince"])
    .where("unansweredSince", "is not", null)
    .$narrowType<{ unansweredSince: number }>()
    .orderBy("unansweredSince")
    .limit(1)
    .executeTakeFirst();
  return {
    departmentId,
    activeAgents: roster.activeAgents(departmentId).length,
    ...counts,
    oldestUnanswered: oldest
      ? { ticketId: oldest.id, number: oldest.number, since: toIso(oldest.unansweredSince) }
      : null,
  };
}

/** Each department that takes requests, or still has some. */
export async function readOverview(desk: Desk, roster: Roster): Promise<FollowUpOverview> {
  const { id: orgId, followUpHours } = roster.organization;
  const departments: DepartmentLoad[] = [];
  for (const { id, acceptsTickets } of roster.structure.departments.values()) {
    const load = await loadOf(desk, roster, id);
    if (acceptsTickets || load.open > 0) departments.push(load);
  }
  const job = await desk.core.db
    .selectFrom("ticketDesks")
    .select("lastRunAt")
    .where("orgId", "=", orgId)
    .executeTakeFirst();
  return { followUpHours, lastRunAt: toIso(job?.lastRunAt ?? null), departments };
}
