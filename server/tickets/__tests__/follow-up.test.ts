import { createCompany, eventually, postgresUrl, TestServer, type Company } from "../../__tests__/support";
import { day, hour, minute } from "../../platform/clock";
import { runFollowUp } from "../follow-up";
import { createRaising } from "../raising";
import { deskOf, notified, numbersIn, pathOf, raise, reply } from "./support";

let server: TestServer;
let company: Company;
let ticket: any;
beforeAll(async () => void (server = await TestServer.start()));
beforeEach(async () => {
  company = await createCompany(server);
  ticket = await raise(company.ines, company.it);
});
afterAll(() => server.close());

const runJob = () => server.app.subjects.tickets.runFollowUp();
const current = () => company.ines.get(pathOf(ticket));
const change = (fields: object) => company.omar.patch(pathOf(ticket), fields);

async function runAfter(milliseconds: number) {
  server.clock.advance(milliseconds);
  await runJob();
}

/** How many of a kind each of Omar, Priya, Ada and Ines has. */
async function tally(kind = "ticket.follow_up") {
  const { omar, priya, ada, ines } = company;
  return Promise.all([omar, priya, ada, ines].map(async (user) => (await notified(user, kind)).length));
}

describe("reminders", () => {
  it("reach the assignee once and move the date, however often the job runs", async () => {
    const before = await change({ assigneeId: company.omar.id });
    await runAfter(23 * hour);
    expect(await tally()).toEqual([0, 0, 0, 0]);

    server.clock.advance(2 * hour);
    await Promise.all([runJob(), runJob()]);
    await runAfter(hour);
    expect(await tally()).toEqual([1, 0, 0, 0]);
    const after = await current();
    expect(after).toMatchObject({ missCount: 1, escalated: false, unreadCount: 1 });
    expect(Date.parse(after.nextFollowUpAt) - Date.parse(before.nextFollowUpAt)).toBeGreaterThanOrEqual(
      25 * hour,
    );
    expect(await notified(company.omar, "ticket.follow_up")).toMatchObject([
      { ticketId: ticket.id, values: { number: 1 } },
    ]);
  });

  it("go to the department at start-up, as one miss, after three days of downtime", async () => {
    await server.stop();
    server.clock.advance(3 * day);
    await server.resume();
    await eventually(async () => expect(await tally()).toEqual([1, 1, 0, 0]));
    await runJob();
    expect(await current()).toMatchObject({ missCount: 1 });
  });

  it("escalate on the second miss, until an agent acts", async () => {
    const { ada, ines, omar } = company;
    await change({ assigneeId: omar.id });
    await runAfter(25 * hour);
    await runAfter(25 * hour);
    expect([await tally(), await tally("ticket.escalated")]).toEqual([
      [2, 0, 0, 0],
      [0, 0, 1, 0],
    ]);
    expect(await numbersIn(ada)).toEqual([1]);
    expect((await ada.get("/admin/follow-up")).departments).toMatchObject([
      { open: 1, overdue: 1, escalated: 1, oldestUnanswered: { number: 1, since: ticket.createdAt } },
    ]);

    await reply(ines, ticket, "¿Hola?");
    await reply(omar, ticket, "Waiting for the part", { internal: true });
    expect(await current()).toMatchObject({ escalated: true });
    await reply(omar, ticket, "Sorry for the wait");
    expect(await current()).toMatchObject({ escalated: false, missCount: 0 });
    expect(await numbersIn(ada)).toEqual([]);
    const overview = await ada.get("/admin/follow-up");
    expect(overview.departments).toMatchObject([
      { open: 1, overdue: 0, escalated: 0, oldestUnanswered: null },
    ]);
    expect(server.clock.now() - Date.parse(overview.lastRunAt)).toBeLessThan(hour);
  });

  it("come again after a reply, without escalating", async () => {
    await company.ada.patch("/admin/organization", { followUpHours: 2 });
    await change({ assigneeId: company.omar.id });
    await runAfter(2 * hour);
    server.clock.advance(30 * minute);
    await reply(company.omar, ticket, "Ordering a new one");
    await runAfter(90 * minute);
    expect(await tally()).toEqual([1, 0, 0, 0]);
    await runAfter(hour);
    expect([await tally(), await tally("ticket.escalated")]).toEqual([
      [2, 0, 0, 0],
      [0, 0, 0, 0],
    ]);
  });

  it("are not postponed by asking for news, or by passing the ticket around", async () => {
    server.clock.advance(20 * hour);
    await reply(company.ines, ticket, "¿Alguna novedad?");
    const { dueAt, nextFollowUpAt } = await change({ assigneeId: company.priya.id });
    expect(dueAt).toBe(ticket.dueAt);
    expect(nextFollowUpAt > dueAt).toBe(true);
    await runAfter(5 * hour);
    expect(await tally()).toEqual([0, 1, 0, 0]);
  });

  it("go to both sides, as no miss, while the requester is awaited", async () => {
    await change({ assigneeId: company.omar.id, status: "waiting_requester" });
    await runAfter(25 * hour);
    await runAfter(25 * hour);
    expect(await tally()).toEqual([2, 0, 0, 2]);
    expect((await notified(company.ines, "ticket.follow_up"))[0].values.waitingOn).toBe("you");
    expect(await current()).toMatchObject({ missCount: 0 });
  });

  it("are neither lost nor doubled when a run fails halfway", async () => {
    const { tom, omar, orgId, it: department } = company;
    const desk = deskOf(server);
    const roster = await desk.core.rosters.current(orgId);
    const raising = createRaising(desk);
    await runAfter(25 * hour);
    for (let index = 0; index < 120; index++)
      await raising.fromForm(
        { roster, user: roster.users.get(tom.id)! },
        { clientId: `c-${index}`, departmentId: department.id, subject: "Broken", description: "Broken" },
      );
    const remindersOfTom = async () =>
      (await notified(omar, "ticket.follow_up"))
        .map(({ ticketId }) => ticketId)
        .filter((id) => id !== ticket.id);
    const socket = await omar.connect();
    server.clock.advance(25 * hour);

    let batches = 0;
    const send: typeof desk.push.send = async (tx, pushes) => {
      await desk.push.send(tx, pushes);
      if (pushes[0]?.payload.orgId === orgId && ++batches === 2) throw new Error("Power cut");
    };
    await expect(runFollowUp({ ...desk, push: { ...desk.push, send } })).rejects.toThrow("Power cut");
    expect((await remindersOfTom()).length).toBeLessThan(120);
    await runJob();
    const reminded = await remindersOfTom();
    expect([reminded.length, new Set(reminded).size]).toEqual([120, 120]);
    await socket.waitFor("tickets.changed");
  });
});

describe("an assignee who leaves", () => {
  it("is replaced by the department, and the department by the admins", async () => {
    const { ada, omar, priya } = company;
    await change({ assigneeId: omar.id });
    await ada.patch(`/admin/users/${omar.id}`, { status: "deactivated" });
    expect(await current()).toMatchObject({ assigneeId: null, inAdminQueue: false });
    await runAfter(25 * hour);
    expect(await notified(priya, "ticket.follow_up")).toHaveLength(1);

    await priya.patch(pathOf(ticket), { assigneeId: priya.id });
    await ada.patch(`/admin/departments/${company.it.id}`, { agentIds: [] });
    expect((await ada.get("/tickets?view=queue")).items).toMatchObject([
      { assigneeId: null, inAdminQueue: true },
    ]);
    await runAfter(25 * hour);
    expect(await notified(ada, "ticket.follow_up")).toHaveLength(1);

    await ada.patch(`/admin/departments/${company.it.id}`, { agentIds: [priya.id] });
    expect([await numbersIn(ada), await numbersIn(priya)]).toEqual([[], [1]]);
  });

  it("never keeps a ticket that was being assigned at that moment", async () => {
    const { ada, omar, priya } = company;
    await Promise.all([
      priya.request("PATCH", pathOf(ticket), { assigneeId: omar.id }),
      ada.patch(`/admin/users/${omar.id}`, { status: "deactivated" }),
    ]);
    expect(await current()).toMatchObject({ assigneeId: null });
  });
});

describe("closing", () => {
  it("comes seven days after the wait began, unless the requester answers first", async () => {
    const answered = await raise(company.ines, company.it);
    await runAfter(10 * day);
    for (const each of [ticket, answered])
      await company.omar.patch(pathOf(each), { status: "waiting_requester" });
    await runAfter(7 * day - hour);
    expect(await current()).toMatchObject({ status: "waiting_requester" });
    server.clock.advance(59 * minute);
    await reply(company.ines, answered, "Es el de la caja dos");
    await runAfter(minute);
    expect(await current()).toMatchObject({ status: "closed", dueAt: null });
    expect(await company.ines.get(pathOf(answered))).toMatchObject({ status: "in_progress", closesAt: null });
  });

  it("comes three days after resolving, with one notice and no reminder or new ticket", async () => {
    await change({ status: "resolved" });
    await runAfter(3 * day - hour);
    expect(await current()).toMatchObject({ status: "resolved" });
    await runAfter(hour);
    await runAfter(30 * hour);
    const { items } = await company.ines.get(`/channels/${ticket.channelId}/messages`);
    expect(items.filter((message: any) => message.system?.code === "ticket_closed")).toHaveLength(1);
    expect((await company.ines.get("/tickets")).items).toMatchObject([
      { status: "closed", resolvedAt: expect.any(String) },
    ]);
    expect(await tally()).toEqual([0, 0, 0, 0]);
  });
});

(postgresUrl ? describe : describe.skip)("two nodes", () => {
  it("remind once between them, and tell readers on either", async () => {
    const second = await TestServer.start({ beside: server });
    try {
      const socket = await company.priya.on(second).connect();
      await change({ assigneeId: company.omar.id });
      await socket.waitFor("ticket.updated", (frame) => frame.ticket.assigneeId === company.omar.id);
      server.clock.advance(25 * hour);
      await Promise.all([runJob(), second.app.subjects.tickets.runFollowUp()]);
      expect(await tally()).toEqual([1, 0, 0, 0]);
      await socket.waitFor("ticket.updated", (frame) => frame.ticket.missCount === 1);
    } finally {
      await second.close();
    }
  });
});
