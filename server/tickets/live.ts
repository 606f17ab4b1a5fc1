import type { BusEvent } from "../db/bus";
import type { TicketRow } from "../db/tables/tickets";
import { rowsPerStatement } from "../db/columns";
import { chunked, groupBy } from "../platform/collections";
import type { Member } from "../roster/roster";
import type { Desk } from "./desk";
import { presentTickets } from "./reading";
import { mayWork, workersOf } from "./staffing";

/** Past this many changes at once, a reader is told to fetch their list again instead. */
const framesPerReader = 10;

/** Tells the readers connected to this node of tickets that changed. */
export async function deliverChanges(
  desk: Desk,
  { orgId, ticketIds, formerDepartmentId, language }: BusEvent<"tickets.changed">,
): Promise<void> {
  const { core, hub } = desk;
  const [anyone] = hub.connectedUserIds(orgId);
  if (!anyone) return;
  const roster = await core.rosters.current(orgId);
  const rows: TicketRow[] = [];
  for (const ids of chunked(ticketIds, rowsPerStatement))
    rows.push(...(await core.db.selectFrom("tickets").selectAll().where("id", "in", ids).execute()));

  const deliveries: { reader: Member; row: TicketRow }[] = [];
  for (const row of rows) {
    const readers = new Set([...roster.activeAmong([row.requesterId]), ...workersOf(roster, row)]);
    for (const reader of readers)
      if (hub.isConnected(reader.id) && (!language || reader.readsLanguage === language))
        deliveries.push({ reader, row });
    if (!formerDepartmentId) continue;
    const shutOut = roster.activeAgents(formerDepartmentId).filter((agent) => !readers.has(agent));
    const userIds = shutOut.map(({ id }) => id);
    hub.send(userIds, { type: "ticket.removed", ticketId: row.id });
  }

  const byReader = groupBy(deliveries, ({ reader }) => reader.id);
  const swamped = new Set([...byReader].filter(([, own]) => own.length > framesPerReader).map(([id]) => id));
  hub.send(swamped, { type: "tickets.changed" });

  const single = deliveries.filter(({ reader }) => !swamped.has(reader.id));
  for (const [readsLanguage, ofLanguage] of groupBy(single, ({ reader }) => reader.readsLanguage)) {
    const byTicket = groupBy(ofLanguage, ({ row }) => row);
    const readersById = new Map(
      [...byTicket].map(([row, each]) => [row.id, each.map(({ reader }) => reader.id)]),
    );
    for (const ticket of await presentTickets(desk, roster, [...byTicket.keys()], readsLanguage)) {
      const readerIds = readersById.get(ticket.id) ?? [];
      for (const [works, userIds] of groupBy(readerIds, (id) => mayWork(roster, ticket, id)))
        hub.send(userIds, { type: "ticket.updated", ticket: { ...ticket, mayWork: works } });
    }
  }
}
