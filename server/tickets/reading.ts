import {
  missesToEscalate,
  type Page,
  type PageQuery,
  type Ticket,
  type TicketEvent,
  type TicketHappening,
  type TicketWithThread,
} from "@business-messaging/contract";
import type { Queries } from "../db/tables";
import type { TicketRow } from "../db/tables/tickets";
import type { Caller } from "../http/route";
import { hour, toIso } from "../platform/clock";
import { pageOf, readCursor } from "../platform/paging";
import { found } from "../platform/refusal";
import type { Roster } from "../roster/roster";
import type { SourceText } from "../translation/translations";
import type { Desk } from "./desk";
import { bigint } from "./sql-values";
import { isInAdminQueue, mayWork, nameOf } from "./staffing";

export function subjectText({ id, orgId, subject, subjectLang, channelId }: TicketRow): SourceText {
  return { kind: "ticket", textId: id, orgId, body: subject, sourceLang: subjectLang, lane: channelId };
}

/** A ticket that the caller may open: its requester, its department's agents and admins may. */
export async function findTicket(db: Queries, { user, roster }: Caller, id: string): Promise<TicketRow> {
  const row = await db
    .selectFrom("tickets")
    .selectAll()
    .where("id", "=", id)
    .where("orgId", "=", user.orgId)
    .executeTakeFirst();
  return found(row && (row.requesterId === user.id || mayWork(roster, row, user.id)) ? row : null);
}

export async function ticketIdOfThread(db: Queries, channelId: string): Promise<string> {
  return found(
    await db.selectFrom("tickets").select("id").where("channelId", "=", channelId).executeTakeFirst(),
  ).id;
}

/** Tickets as any reader of one language gets them. */
export async function presentTickets(
  { translations }: Desk,
  roster: Roster,
  rows: readonly TicketRow[],
  language: string,
): Promise<Omit<Ticket, "mayWork">[]> {
  const subjects = await translations.read(rows.map(subjectText), language);
  const period = roster.organization.followUpHours * hour;
  return rows.map((row, index) => ({
    id: row.id,
    orgId: row.orgId,
    number: row.number,
    requesterId: row.requesterId,
    requesterName: nameOf(roster, row.requesterId) ?? "",
    requesterLocationId: roster.users.get(row.requesterId)?.locationId ?? null,
    departmentId: row.departmentId,
    assigneeId: row.assigneeId,
    assigneeName: nameOf(roster, row.assigneeId),
    subject: row.subject,
    localSubject: subjects[index] ?? translations.untranslated(subjectText(row), language),
    description: row.description,
    photoUrl: row.photoId && `/tickets/${row.id}/photo`,
    status: row.status,
    channelId: row.channelId,
    nextFollowUpAt: toIso(row.activityAt + period),
    dueAt: row.dueFrom === null ? null : toIso(row.dueFrom + period),
    unansweredSince: toIso(row.unansweredSince),
    missCount: row.missCount,
    escalated: row.missCount >= missesToEscalate,
    inAdminQueue: isInAdminQueue(roster, row),
    closesAt: toIso(row.closesAt),
    createdAt: toIso(row.createdAt),
    resolvedAt: toIso(row.resolvedAt),
    version: row.version,
  }));
}

/** What someone gets who has just moved a ticket out of their own reach. */
const noThread = { lastMessage: null, lastReadAt: null, unreadCount: 0, countedThrough: null };

export async function presentWithThreads(
  desk: Desk,
  caller: Caller,
  rows: readonly TicketRow[],
): Promise<TicketWithThread[]> {
  const { user, roster } = caller;
  const channelIds = rows.map((row) => row.channelId);
  const [tickets, threads] = await Promise.all([
    presentTickets(desk, roster, rows, user.readsLanguage),
    desk.chat.summarize(caller, channelIds),
  ]);
  return tickets.map((ticket) => ({
    ...ticket,
    mayWork: mayWork(roster, ticket, user.id),
    ...(threads.get(ticket.channelId) ?? noThread),
  }));
}

export async function presentOne(desk: Desk, caller: Caller, row: TicketRow): Promise<TicketWithThread> {
  return found((await presentWithThreads(desk, caller, [row]))[0]);
}

export async function readTimeline(
  { core }: Desk,
  caller: Caller,
  ticketId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TicketEvent>> {
  await findTicket(core.db, caller, ticketId);
  const after = readCursor(cursor, ["number", "number"]);
  let query = core.db.selectFrom("ticketEvents").selectAll().where("ticketId", "=", ticketId);
  if (after)
    query = query.where((row) =>
      row(row.refTuple("version", "step"), "<", row.tuple(bigint(after[0]), bigint(after[1]))),
    );
  const rows = await query
    .orderBy("version", "desc")
    .orderBy("step", "desc")
    .limit(limit + 1)
    .execute();
  const page = pageOf(rows, limit, ({ version, step }) => [version, step]);
  const items = page.items.map((row): TicketEvent => {
    const happening: TicketHappening = JSON.parse(row.happening);
    return {
      ...happening,
      id: `${row.version}.${row.step}`,
      createdAt: toIso(row.createdAt),
      actorId: row.actorId,
      actorName: nameOf(caller.roster, row.actorId),
      assigneeName: nameOf(caller.roster, "assigneeId" in happening ? happening.assigneeId : null),
    };
  });
  return { ...page, items };
}
