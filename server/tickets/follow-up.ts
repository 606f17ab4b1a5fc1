import { setTimeout as sleep } from "node:timers/promises";
import type { Transaction } from "../db/transaction";
import { hour } from "../platform/clock";
import { saveRevisions, stateColumns, takeTurn, type Desk } from "./desk";
import { Revision } from "./revision";

/** Small enough that a send never waits long behind one. On SQLite it waits for the whole transaction. */
const batchSizes = { sqlite: 50, postgres: 100 };
/** A send takes several turns of the event loop, and this lets it have them all between two batches. */
const restMs = 2;

export interface FollowUpRun {
  reminded: number;
  closed: number;
}

/**
 * Closes what has waited too long, and only then reminds about what is due. A batch commits its tickets, timeline and
 * notifications together, so a crash neither loses nor doubles a reminder.
 */
async function handleBatch(
  desk: Desk,
  tx: Transaction,
  orgId: string,
  startedAt: number,
): Promise<FollowUpRun & { isLast: boolean }> {
  const ticketsPerBatch = batchSizes[desk.core.engine];
  const moment = await takeTurn(desk, tx, orgId, null);

  async function handle(
    column: "closesAt" | "dueFrom",
    passed: number,
    limit: number,
    change: (revision: Revision) => Revision,
  ): Promise<number> {
    const tickets = await tx.db
      .selectFrom("tickets")
      .select(stateColumns)
      .where("orgId", "=", orgId)
      .where(column, "<=", passed)
      .orderBy(column)
      .limit(limit)
      .execute();
    const revisions = tickets.map((ticket) => change(new Revision(ticket, moment)));
    await saveRevisions(desk, tx, revisions);
    return tickets.length;
  }

  const dueSince = startedAt - moment.roster.organization.followUpHours * hour;
  const closed = await handle("closesAt", startedAt, ticketsPerBatch, (revision) => revision.timeOut());
  const reminded = await handle("dueFrom", dueSince, ticketsPerBatch - closed, (revision) =>
    revision.fallDue(),
  );
  const isLast = closed + reminded < ticketsPerBatch;
  if (isLast)
    await tx.db.updateTable("ticketDesks").set({ lastRunAt: startedAt }).where("orgId", "=", orgId).execute();
  return { closed, reminded, isLast };
}

/** Any number of runs and nodes may overlap. One organization's failure does not keep the others waiting. */
export async function runFollowUp(desk: Desk, stopping?: AbortSignal): Promise<FollowUpRun> {
  const { db, clock, transact, log } = desk.core;
  const run: FollowUpRun = { reminded: 0, closed: 0 };

  async function followUp(orgId: string): Promise<void> {
    const startedAt = clock.now();
    while (!stopping?.aborted) {
      const batch = await transact((tx) => handleBatch(desk, tx, orgId, startedAt));
      run.closed += batch.closed;
      run.reminded += batch.reminded;
      if (batch.isLast) return;
      await sleep(restMs);
    }
  }

  const failures: unknown[] = [];
  for (const { id } of await db.selectFrom("organizations").select("id").execute())
    await followUp(id).catch((error: unknown) => failures.push(error));
  if (run.reminded + run.closed > 0) log.info(run, "tickets followed up");
  if (failures.length > 0) throw failures[0];
  return run;
}
