import { setTimeout as sleep } from "node:timers/promises";
import type { Transaction } from "../db/transaction";
import { hour } from "../platform/clock";
import { saveRevisions, stateColumns, takeTurn, type Desk } from "./desk";
import { Revision } from "./revision";

/** Small enough that a send never waits long behind one. */
const ticketsPerBatch = 50;
/** A send takes several turns of the event loop, and this lets it have them all between two batches. */
const restMs = 2;

export interface FollowUpRun {
  reminded: number;
  closed: number;
}

/** A batch commits its tickets, timeline and notifications together, so a crash neither loses nor doubles a reminder. */
async function handleBatch(
  desk: Desk,
  tx: Transaction,
  orgId: string,
  outcome: keyof FollowUpRun,
  startedAt: number,
): Promise<number> {
  const moment = await takeTurn(desk, tx, orgId, null);
  const [column, passed] =
    outcome === "closed"
      ? (["closesAt", startedAt] as const)
      : (["dueFrom", startedAt - moment.roster.organization.followUpHours * hour] as const);
  const tickets = await tx.db
    .selectFrom("tickets")
    .select(stateColumns)
    .where("orgId", "=", orgId)
    .where(column, "<=", passed)
    .orderBy(column)
    .limit(ticketsPerBatch)
    .execute();
  const revisions = tickets.map((ticket) => new Revision(ticket, moment));
  for (const revision of revisions) {
    if (outcome === "closed") revision.timeOut();
    else revision.fallDue();
  }
  await saveRevisions(desk, tx, revisions);
  return tickets.length;
}

/** Closes what has waited too long, then reminds about what is due. Any number of runs and nodes may overlap. */
export async function runFollowUp(desk: Desk, stopping?: AbortSignal): Promise<FollowUpRun> {
  const { db, clock, transact, log } = desk.core;
  const run: FollowUpRun = { reminded: 0, closed: 0 };

  async function followUp(orgId: string): Promise<void> {
    const startedAt = clock.now();
    for (const outcome of ["closed", "reminded"] as const) {
      let handled: number;
      do {
        if (stopping?.aborted) return;
        handled = await transact((tx) => handleBatch(desk, tx, orgId, outcome, startedAt));
        run[outcome] += handled;
        if (handled === ticketsPerBatch) await sleep(restMs);
      } while (handled === ticketsPerBatch);
    }
    await db.updateTable("ticketDesks").set({ lastRunAt: startedAt }).where("orgId", "=", orgId).execute();
  }

  const failures: unknown[] = [];
  for (const { id } of await db.selectFrom("organizations").select("id").execute())
    await followUp(id).catch((error: unknown) => failures.push(error));
  if (run.reminded + run.closed > 0) log.info(run, "tickets followed up");
  if (failures.length > 0) throw failures[0];
  return run;
}
