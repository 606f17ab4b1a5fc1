import type { TicketStatus } from "@business-messaging/contract";
import { setImmediate as nextTurn } from "node:timers/promises";
import fc from "fast-check";
import { createOrganization, TestServer } from "../../__tests__/support";
import { day, hour } from "../../platform/clock";
import { groupBy } from "../../platform/collections";
import { createRaising } from "../raising";
import { addNote, changeTicket } from "../working";
import { deskOf } from "./support";

const ticketCount = 1000;
const days = 60;
const period = 24 * hour;

/** What the test itself saw happen to a ticket. It knows nothing of how the server keeps its clocks. */
interface Story {
  id: string;
  requesterId: string;
  departmentId: string;
  status: TicketStatus;
  statusSince: number;
  /** Each activity, with how things stood after it. */
  activity: { at: number; isAgentsTurn: boolean; isUnanswered: boolean; isFinished: boolean }[];
}

let server: TestServer;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.close());

it("forgets no ticket and repeats no reminder over 60 days of replies, nagging, staff changes and downtime", async () => {
  const dice = fc.sample(fc.noBias(fc.nat(2 ** 30)), { seed: 2027, numRuns: 50_000 });
  const random = () => dice.pop()! / (2 ** 30 + 1);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)]!;
  const start = Date.now();
  let now = start;
  server.clock.now = () => now;

  const { orgId, ada, addUser } = await createOrganization(server);
  const addPeople = async (name: string, count: number) => {
    const ids: string[] = [];
    for (let index = 0; index < count; index++) ids.push((await addUser(`${name} ${index}`)).id);
    return ids;
  };
  const agents = await addPeople("Agent", 5);
  const requesters = [...(await addPeople("Member", 10)), ...agents];
  const departments = new Map<string, string[]>();
  for (const agentIds of [agents.slice(0, 3), agents.slice(2, 4), agents.slice(4), []]) {
    const name = `Department ${departments.size}`;
    departments.set(
      (await ada.post("/admin/departments", { name, acceptsTickets: true, agentIds })).id,
      agentIds,
    );
  }

  const stories: Story[] = [];
  const absences: { userId: string; from: number; to: number }[] = [];
  const downtimes: { from: number; to: number }[] = [];
  const isActive = (userId: string, at = now) =>
    !absences.some((each) => each.userId === userId && each.from <= at && at < each.to);
  const workersOf = (story: Story) => {
    const own = departments.get(story.departmentId)!.filter((id) => isActive(id) && id !== story.requesterId);
    return own.length > 0 ? own : [ada.id];
  };
  let desk = deskOf(server);
  let raising = createRaising(desk);
  let roster = await desk.core.rosters.current(orgId);
  const as = (userId: string) => ({ roster, user: roster.users.get(userId)! });

  function record(story: Story, status: TicketStatus, isUnanswered = story.activity.at(-1)!.isUnanswered) {
    if (status !== story.status) Object.assign(story, { status, statusSince: now });
    const isAgentsTurn = status === "open" || status === "in_progress";
    story.activity.push({
      at: now,
      isAgentsTurn,
      isUnanswered: isUnanswered && isAgentsTurn,
      isFinished: status === "resolved",
    });
  }

  async function raiseOne() {
    const requesterId = pick(requesters.filter((id) => isActive(id)));
    const departmentId = pick([...departments.keys()]);
    const request = {
      clientId: `t-${stories.length}`,
      departmentId,
      subject: "Help",
      description: "Please help",
    };
    const { id } = await raising.fromForm(as(requesterId), request);
    const story: Story = { id, requesterId, departmentId, status: "open", statusSince: now, activity: [] };
    record(story, "open", true);
    stories.push(story);
  }

  async function actOn(story: Story) {
    const agent = as(pick(workersOf(story)));
    const change = async (fields: object) => {
      const before = await desk.core.db
        .selectFrom("tickets")
        .select("version")
        .where("id", "=", story.id)
        .executeTakeFirst();
      const after = await changeTicket(desk, agent, story.id, fields);
      story.departmentId = after.departmentId;
      if (after.version !== before!.version) record(story, after.status);
    };
    const roll = random();
    if (roll < 0.25 && isActive(story.requesterId)) {
      await addNote(desk, as(story.requesterId), story.id, { body: "Any news?" });
      record(story, story.status === "open" ? "open" : "in_progress", true);
    } else if (roll < 0.45) {
      const asksForAnswer = roll < 0.35;
      await addNote(desk, agent, story.id, { body: "Looking", asksForAnswer });
      record(
        story,
        asksForAnswer ? "waiting_requester" : story.status === "open" ? "in_progress" : story.status,
        false,
      );
    } else if (roll < 0.5) await addNote(desk, agent, story.id, { body: "Note", internal: true });
    else if (roll < 0.68) await change({ assigneeId: pick(workersOf(story)) });
    else if (roll < 0.73) await change({ departmentId: pick([...departments.keys()]) });
    else await change({ status: "resolved" });
  }

  async function toggleAgent() {
    const userId = pick(agents);
    const absence = absences.find((each) => each.userId === userId && each.to === Infinity);
    await ada.patch(`/admin/users/${userId}`, { status: absence ? "active" : "deactivated" });
    if (absence) absence.to = now;
    else absences.push({ userId, from: now, to: Infinity });
    roster = await desk.core.rosters.current(orgId);
  }

  async function runJob() {
    const run = () => server.app.subjects.tickets.runFollowUp();
    await Promise.all(random() < 0.1 ? [run(), run()] : [run()]);
    for (const story of stories) {
      const limit =
        story.status === "resolved" ? 3 * day : story.status === "waiting_requester" ? 7 * day : Infinity;
      if (now - story.statusSince < limit) continue;
      story.status = "closed";
      story.activity.push({ at: now, isAgentsTurn: false, isUnanswered: false, isFinished: true });
    }
  }

  while (now < start + days * day || stories.length < ticketCount) {
    const hourStart = now;
    const tick = () => (now += 1 + Math.floor(random() * 5 * 60_000));
    const owed = Math.min(ticketCount, ((now - start) / ((days - 2) * day)) * ticketCount) - stories.length;
    for (let count = Math.min(owed, 3); count > 0; count--) await (tick(), raiseOne());
    // Recent tickets get most of the attention, so some are left to the job for weeks.
    const recent = stories.slice(-60).filter(({ status }) => status !== "closed");
    if (recent.length > 0) await (tick(), actOn(pick(recent)));
    if (random() < 0.02) await (tick(), toggleAgent());
    now = hourStart + hour;
    if (random() < 0.005) {
      await server.stop();
      downtimes.push({ from: now, to: (now += Math.floor(random() * 3 * day)) });
      await server.resume();
      desk = deskOf(server);
      raising = createRaising(desk);
    }
    await runJob();
    // SQLite never yields, and the HTTP client must get to see that a restart closed its connection.
    await nextTurn();
  }

  const { db } = desk.core;
  const stored = await db.selectFrom("tickets").select(["id", "status"]).orderBy("number").execute();
  expect(stored).toEqual(stories.map(({ id, status }) => ({ id, status })));
  const reminders = await db
    .selectFrom("notifications")
    .select(["ticketId", "userId", "createdAt"])
    .where("kind", "in", ["ticket.follow_up", "ticket.escalated"])
    .orderBy("createdAt")
    .execute();
  expect(reminders.filter(({ userId, createdAt }) => !isActive(userId, createdAt))).toEqual([]);

  const uptime = (from: number, to: number) =>
    downtimes.reduce(
      (left, down) => left - Math.max(0, Math.min(to, down.to) - Math.max(from, down.from)),
      to - from,
    );
  const remindersByTicket = groupBy(reminders, ({ ticketId }) => ticketId);
  const faults: string[] = [];
  for (const [index, story] of stories.entries()) {
    const fault = (what: string, at: number) =>
      faults.push(`#${index + 1} ${what} on day ${(at - start) / day}`);
    const own = remindersByTicket.get(story.id) ?? [];
    for (const toOne of groupBy(own, ({ userId }) => userId).values())
      for (const [place, { createdAt }] of toOne.entries())
        if (place > 0 && createdAt - toOne[place - 1]!.createdAt < period) fault("reminded twice", createdAt);

    const remindedAt = new Set(
      own.filter(({ userId }) => userId !== story.requesterId).map(({ createdAt }) => createdAt),
    );
    const moments = [
      ...story.activity.map((state) => ({ at: state.at, state })),
      ...[...remindedAt, now].map((at) => ({ at, state: null })),
    ].sort((one, other) => one.at - other.at);
    let standing = story.activity[0]!;
    let clockStart = standing.at;
    for (const { at, state } of moments) {
      if (standing.isAgentsTurn && uptime(clockStart, at) > period + hour) fault("forgotten", at);
      if (!state && remindedAt.has(at) && (standing.isFinished || at - clockStart < period) && at !== now)
        fault("reminded early", at);
      // While the requester is owed an answer, only a reminder restarts the clock.
      if (!(state?.isUnanswered && standing.isUnanswered)) clockStart = at;
      standing = state ?? standing;
    }
  }
  expect(faults).toEqual([]);

  // The run must have met what it claims to cover.
  expect(new Set(stories.map(({ status }) => status)).size).toBe(5);
  expect(reminders.length).toBeGreaterThan(ticketCount);
  expect([stories.length, downtimes.length > 2, absences.length > 5]).toEqual([ticketCount, true, true]);
}, 240_000);
