import {
  agentsTurnStatuses,
  isFinished,
  missesToEscalate,
  queueFilters,
  ticketLimits,
  type Page,
  type QueueFilter,
  type TicketCounts,
  type TicketListQuery,
  type TicketWithThread,
} from "@business-messaging/contract";
import { sql, type Expression, type SqlBool } from "kysely";
import type { Caller } from "../http/route";
import { hour } from "../platform/clock";
import { pageOf, readCursor } from "../platform/paging";
import { Refusal } from "../platform/refusal";
import type { Roster } from "../roster/roster";
import type { Desk } from "./desk";
import { presentWithThreads } from "./reading";
import { bigint } from "./sql-values";
import { mayWork } from "./staffing";

type Condition = Expression<SqlBool>;

// Partial indexes are chosen only for conditions that are written as literals.
export const isUnresolved = sql<SqlBool>`"dueFrom" is not null`;
const isAgentsTurn = sql<SqlBool>`"status" in (${sql.join(agentsTurnStatuses.map((status) => sql.lit(status)))})`;
export const isEscalated = sql<SqlBool>`"missCount" >= ${sql.lit(missesToEscalate)}`;

export function isOverdueAt(roster: Roster, now: number): Condition {
  const dueSince = now - roster.organization.followUpHours * hour;
  return sql`(${isAgentsTurn} and ("missCount" > 0 or "dueFrom" <= ${dueSince}))`;
}

function filterCondition({ user, roster }: Caller, filter: QueueFilter, now: number): Condition {
  const mine = sql<SqlBool>`"assigneeId" = ${user.id}`;
  const unassigned = sql<SqlBool>`"assigneeId" is null`;
  const overdue = isOverdueAt(roster, now);
  const isOwed = sql`("unansweredSince" is not null or ${overdue})`;
  const waitsForReader = sql`(${unassigned} and ${isAgentsTurn}) or (${mine} and ${isOwed})`;
  return {
    all: sql<SqlBool>`1 = 1`,
    attention: sql<SqlBool>`(${waitsForReader} or ${user.isAdmin ? isEscalated : sql`1 = 0`})`,
    mine,
    unassigned,
    overdue,
    escalated: isEscalated,
  }[filter];
}

/** The parts of a reader's queue. Each is one range of an index, so a page costs the same at any size. */
function queueParts({ user, roster }: Caller, departmentId?: string, everyDepartment = false): Condition[] {
  const worksOwn = roster.activeAdmins.length === 1 && user.isAdmin;
  const notOwn = sql`"requesterId" <> ${user.id}`;
  const ofDepartment = (id: string): Condition => {
    const own = mayWork(roster, { departmentId: id, requesterId: user.id }, user.id);
    return own ? sql`"departmentId" = ${id}` : sql`"departmentId" = ${id} and ${notOwn}`;
  };
  const allDepartments = [...roster.structure.departments.keys()];
  const ownDepartments = roster.departmentsOf(user);
  if (departmentId) {
    if (!(user.isAdmin ? allDepartments : ownDepartments).includes(departmentId))
      throw new Refusal("not_found", { field: "departmentId" });
    return [ofDepartment(departmentId)];
  }
  if (!user.isAdmin) return ownDepartments.map(ofDepartment);
  if (everyDepartment) return allDepartments.map(ofDepartment);
  // A lone admin's own request shows too: nobody else is left to hear that it was escalated.
  const forAdmins = sql<SqlBool>`"orgId" = ${user.orgId} and "shownToAdmins" = 1`;
  return [...ownDepartments.map(ofDepartment), worksOwn ? forAdmins : sql`${forAdmins} and ${notOwn}`];
}

interface Place {
  number: number;
  dueFrom: number | null;
}

interface Order {
  keyOf(place: Place): [number, number];
  sort: Expression<unknown>[];
  after(key: readonly [number, number]): Condition;
}

const orders: Record<TicketListQuery["sort"], Order> = {
  due: {
    keyOf: ({ dueFrom, number }) => [dueFrom ?? 0, number],
    sort: [sql`"dueFrom"`, sql`"number"`],
    after: ([dueFrom, number]) => sql`("dueFrom", "number") > (${bigint(dueFrom)}, ${bigint(number)})`,
  },
  age: {
    keyOf: ({ number }) => [0, number],
    sort: [sql`"number"`],
    after: ([, number]) => sql`"number" > ${bigint(number)}`,
  },
  newest: {
    keyOf: ({ number }) => [0, -number],
    sort: [sql`"number" desc`],
    after: ([, negated]) => sql`"number" < ${bigint(-negated)}`,
  },
};

/** The first places in an order, across parts that may overlap. */
async function firstPlaces(
  { core }: Desk,
  parts: readonly Condition[],
  conditions: readonly Condition[],
  order: Order,
  limit: number,
): Promise<Place[]> {
  const found = await Promise.all(
    parts.map((part) =>
      core.db
        .selectFrom("tickets")
        .select(["number", "dueFrom"])
        .where((row) => row.and([part, ...conditions]))
        .orderBy(sql.join(order.sort))
        .limit(limit)
        .execute(),
    ),
  );
  const places = [...new Map(found.flat().map((place) => [place.number, place])).values()];
  return places
    .sort((one, other) => {
      const [a, b] = [order.keyOf(one), order.keyOf(other)];
      return a[0] - b[0] || a[1] - b[1];
    })
    .slice(0, limit);
}

export async function listTickets(
  desk: Desk,
  caller: Caller,
  query: TicketListQuery,
): Promise<Page<TicketWithThread>> {
  const { view, status, filter, departmentId, number, cursor, limit } = query;
  const { db, clock } = desk.core;
  const isQueue = view === "queue";
  const unresolvedOnly = isQueue && (status ? !isFinished(status) : number === undefined);
  const hasNoDueTime = !isQueue || (query.sort === "due" && !unresolvedOnly);
  const order = orders[hasNoDueTime ? "newest" : query.sort];
  const after = readCursor(cursor, ["number", "number"]);

  const conditions: Condition[] = [];
  if (unresolvedOnly) conditions.push(isUnresolved);
  if (isQueue) conditions.push(filterCondition(caller, filter, clock.now()));
  if (status) conditions.push(sql`"status" = ${status}`);
  if (number) conditions.push(sql`"orgId" = ${caller.user.orgId} and "number" = ${number}`);
  if (after) conditions.push(order.after(after));
  const parts = isQueue
    ? queueParts(caller, departmentId, number !== undefined)
    : [sql<SqlBool>`"requesterId" = ${caller.user.id}`];

  const page = pageOf(await firstPlaces(desk, parts, conditions, order, limit + 1), limit, order.keyOf);
  const numbers = page.items.map((place) => place.number);
  if (numbers.length === 0) return { items: [], nextCursor: null };
  const rows = await db
    .selectFrom("tickets")
    .selectAll()
    .where("orgId", "=", caller.user.orgId)
    .where("number", "in", numbers)
    .execute();
  // Checked again on the rows themselves, as a ticket may have moved since it was found.
  const readable = rows
    .filter((row) => row.requesterId === caller.user.id || mayWork(caller.roster, row, caller.user.id))
    .sort((one, other) => numbers.indexOf(one.number) - numbers.indexOf(other.number));
  return { items: await presentWithThreads(desk, caller, readable), nextCursor: page.nextCursor };
}

async function countOwnRequests({ core, chat }: Desk, caller: Caller): Promise<number> {
  const requests = await core.db
    .selectFrom("tickets")
    .select(["channelId", "status"])
    .where("requesterId", "=", caller.user.id)
    .where("status", "<>", "closed")
    .orderBy("number", "desc")
    .limit(ticketLimits.count)
    .execute();
  const channelIds = requests.map(({ channelId }) => channelId);
  const threads = await chat.summarize(caller, channelIds);
  return requests.filter(
    ({ channelId, status }) => status === "waiting_requester" || threads.get(channelId)?.unreadCount,
  ).length;
}

export async function countTickets(desk: Desk, caller: Caller): Promise<TicketCounts> {
  const requests = await countOwnRequests(desk, caller);
  const parts = queueParts(caller);
  if (parts.length === 0) return { requests, queue: null };
  const queue = {} as Record<QueueFilter, number>;
  for (const filter of queueFilters) {
    const conditions = [isUnresolved, filterCondition(caller, filter, desk.core.clock.now())];
    queue[filter] = (await firstPlaces(desk, parts, conditions, orders.due, ticketLimits.count)).length;
  }
  return { requests, queue };
}
