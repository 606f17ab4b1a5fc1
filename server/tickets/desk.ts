import type { Chat } from "../chat/chat";
import type { Core } from "../core";
import { rowsPerStatement } from "../db/columns";
import type { TicketState } from "../db/tables/tickets";
import type { Transaction } from "../db/transaction";
import type { PushGateway } from "../notifications/push-gateway";
import { chunked, groupBy } from "../platform/collections";
import type { Hub } from "../realtime/hub";
import type { Translations } from "../translation/translations";
import { linesFor, pushesFor } from "./notices";
import type { Moment, Revision } from "./revision";

declare module "../db/bus" {
  interface BusEvents {
    /** `formerDepartmentId` is set where a ticket moved; `language` where only that translation of its subject is new. */
    "tickets.changed": { orgId: string; ticketIds: string[]; formerDepartmentId?: string; language?: string };
  }
}

/** What the ticket functions work with. */
export interface Desk {
  core: Core;
  hub: Hub;
  chat: Chat;
  push: PushGateway;
  translations: Translations;
}

export const stateColumns = [
  "id",
  "orgId",
  "number",
  "requesterId",
  "channelId",
  "departmentId",
  "assigneeId",
  "status",
  "activityAt",
  "dueFrom",
  "unansweredSince",
  "missCount",
  "closesAt",
  "resolvedAt",
  "shownToAdmins",
  "version",
] as const satisfies (keyof TicketState)[];

/**
 * Makes an organization's ticket changes take turns, on every node, until the transaction ends. Agents, the follow-up job
 * and changes of staff all call it before they read, so each sees what the one before it wrote.
 */
export async function takeTurn(
  { core }: Desk,
  tx: Transaction,
  orgId: string,
  actorId: string | null,
): Promise<Moment> {
  await tx.db
    .insertInto("ticketDesks")
    .values({ orgId, lastNumber: 0, lastRunAt: null })
    .onConflict((conflict) =>
      conflict.column("orgId").doUpdateSet((row) => ({ lastNumber: row.ref("ticketDesks.lastNumber") })),
    )
    .execute();
  return { roster: await core.rosters.current(orgId, tx), now: core.clock.now(), actorId };
}

function changedColumns({ before, after }: Revision): Partial<TicketState> {
  return Object.fromEntries(
    stateColumns.filter((name) => after[name] !== before[name]).map((name) => [name, after[name]]),
  );
}

/** Stores changes to one organization's tickets, with their timeline, system lines and notifications, in a few statements. */
export async function saveRevisions(
  { chat, push }: Desk,
  tx: Transaction,
  revisions: readonly Revision[],
): Promise<void> {
  const changes = revisions
    .map((revision) => ({ revision, columns: changedColumns(revision) }))
    .filter(
      ({ revision, columns }) => revision.reply || revision.happenings.length || Object.keys(columns).length,
    );
  const saved = changes.map(({ revision }) => revision);
  const [first] = saved;
  if (!first) return;

  for (const alike of groupBy(changes, ({ columns }) => JSON.stringify(columns)).values()) {
    for (const some of chunked(alike, rowsPerStatement)) {
      const ids = some.map(({ revision }) => revision.before.id);
      await tx.db
        .updateTable("tickets")
        .set((row) => ({ ...some[0]?.columns, version: row("version", "+", 1) }))
        .where("id", "in", ids)
        .execute();
    }
  }

  const events = saved.flatMap(({ before, moment, happenings }) =>
    happenings.map((happening, step) => ({
      ticketId: before.id,
      version: before.version + 1,
      step,
      actorId: moment.actorId,
      happening: JSON.stringify(happening),
      createdAt: moment.now,
    })),
  );
  for (const rows of chunked(events, rowsPerStatement))
    await tx.db.insertInto("ticketEvents").values(rows).execute();

  const moved = changes.find(({ columns }) => columns.departmentId)?.revision;
  if (moved) await chat.moveThread(tx, moved.before.channelId, moved.after.departmentId);
  await chat.postSystemLines(tx, saved.flatMap(linesFor));
  await push.send(tx, saved.flatMap(pushesFor));
  tx.publish({
    type: "tickets.changed",
    orgId: first.before.orgId,
    ticketIds: saved.map(({ before }) => before.id),
    formerDepartmentId: moved?.before.departmentId,
  });
}
