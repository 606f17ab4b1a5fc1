import {
  createCompany,
  eventually,
  TestServer,
  type Company,
  type TestClient,
} from "../../__tests__/support";
import { hour } from "../../platform/clock";
import { notified, numbersIn, pathOf, raise, reply } from "./support";

let server: TestServer;
let company: Company;
let ticket: any;
beforeAll(async () => void (server = await TestServer.start()));
beforeEach(async () => {
  company = await createCompany(server);
  ticket = await raise(company.ines, company.it, {
    subject: "El escáner no funciona",
    description: "No enciende desde esta mañana.",
  });
});
afterAll(() => server.close());

const statusNow = async () => (await company.ines.get(pathOf(ticket))).status;
const refusalOf = async (user: TestClient, change: object) =>
  (await user.request("PATCH", pathOf(ticket), change)).body.code;
const timeline = async () => (await company.ines.get(pathOf(ticket, "/timeline"))).items.toReversed();

describe("working a ticket", () => {
  it("follows replies over the socket and HTTP alike, and records who did what", async () => {
    const { ines, omar, priya } = company;
    const [requester, agent] = [await ines.connect(), await omar.connect()];
    await requester.send(ticket.channelId, "¿Alguna novedad?");
    expect(await statusNow()).toBe("open");
    await agent.send(ticket.channelId, "Looking at it now");
    expect(await statusNow()).toBe("in_progress");
    await priya.patch(pathOf(ticket), { assigneeId: omar.id });
    await reply(omar, ticket, "Which scanner is it?", { asksForAnswer: true });
    expect(await statusNow()).toBe("waiting_requester");
    await requester.send(ticket.channelId, "El de la caja dos");
    expect(await omar.patch(pathOf(ticket), { status: "resolved" })).toMatchObject({
      dueAt: null,
      resolvedAt: expect.any(String),
    });
    await reply(ines, ticket, "Sigue sin funcionar");
    expect(await ines.get(pathOf(ticket))).toMatchObject({
      status: "in_progress",
      resolvedAt: null,
      closesAt: null,
    });

    expect(
      (await timeline()).map((event: any) => `${event.actorName} ${event.status ?? event.kind}`),
    ).toEqual([
      "Ines created",
      "Omar in_progress",
      "Priya assigned",
      "Omar waiting_requester",
      "Ines in_progress",
      "Omar resolved",
      "Ines in_progress",
    ]);
    expect(await notified(omar, "ticket.assigned")).toHaveLength(1);
    expect(await notified(ines, "ticket.reply")).toHaveLength(2);
    expect(await notified(ines, "ticket.status")).toMatchObject([{ values: { status: "resolved" } }]);
    expect(await notified(priya, "ticket.reply")).toHaveLength(1);
  });

  it("is for its agents and admins", async () => {
    const { ines, tom, omar, ada } = company;
    const outsider = (await createCompany(server)).ada;
    for (const stranger of [tom, outsider]) {
      for (const rest of ["", "/notes", "/timeline", "/assignees"])
        expect((await stranger.request("GET", pathOf(ticket, rest))).status).toBe(404);
      expect(await refusalOf(stranger, { status: "resolved" })).toBe("not_found");
      expect((await stranger.request("POST", pathOf(ticket, "/notes"), { body: "Hi" })).status).toBe(404);
    }
    expect(await refusalOf(ines, { status: "resolved" })).toBe("ticket_agents_only");
    expect(await refusalOf(omar, { assigneeId: tom.id })).toBe("assignee_not_an_agent");
    expect(await refusalOf(omar, { assigneeId: omar.id, status: "closed" })).toBe("ticket_move_not_allowed");
    expect(await omar.get(pathOf(ticket))).toMatchObject({ assigneeId: null, version: ticket.version });
    expect((await omar.get(pathOf(ticket, "/assignees"))).items.map((each: any) => each.displayName)).toEqual(
      ["Omar", "Priya", "Ada"],
    );

    await omar.patch(pathOf(ticket), { assigneeId: ada.id });
    expect(await numbersIn(ada, "view=queue&filter=mine")).toEqual([1]);
  });

  it("takes nothing more once it is closed", async () => {
    const { ines, omar } = company;
    await omar.patch(pathOf(ticket), { status: "resolved" });
    await omar.patch(pathOf(ticket), { status: "closed" });
    expect(await (await ines.connect()).send(ticket.channelId, "Una cosa más")).toMatchObject({
      code: "ticket_closed",
    });
    expect(
      (await omar.request("POST", pathOf(ticket, "/notes"), { body: "Late", internal: true })).status,
    ).toBe(409);
    expect(await refusalOf(omar, { status: "in_progress" })).toBe("ticket_closed");
    expect((await omar.get(pathOf(ticket, "/notes"))).items).toEqual([]);
  });

  it("moves to another department with its thread", async () => {
    const { ada, omar, priya, lea } = company;
    const payroll = await ada.post("/admin/departments", {
      name: "Payroll",
      acceptsTickets: true,
      agentIds: [lea.id],
    });
    await omar.patch(pathOf(ticket), { assigneeId: omar.id });
    const socket = await priya.connect();
    expect(await omar.patch(pathOf(ticket), { departmentId: payroll.id })).toMatchObject({
      assigneeId: null,
      mayWork: false,
    });

    await socket.waitFor("ticket.removed", ({ ticketId }) => ticketId === ticket.id);
    expect([await numbersIn(omar), await numbersIn(lea)]).toEqual([[], [1]]);
    expect((await omar.request("GET", `/channels/${ticket.channelId}/messages`)).status).toBe(404);
    expect((await lea.get(`/channels/${ticket.channelId}/messages`)).items.at(-1).body).toBe(
      ticket.description,
    );
    expect(await notified(lea, "ticket.created")).toMatchObject([{ values: { reason: "moved" } }]);
  });

  it("stores a resent note once", async () => {
    const send = () => reply(company.omar, ticket, "On it", { clientId: "n-1" });
    expect((await send()).id).toBe((await send()).id);
    expect(await notified(company.ines, "ticket.reply")).toHaveLength(1);
  });

  it("ends in one state, which the timeline and the last frame agree with, when two agents act at once", async () => {
    const { ines, omar, priya } = company;
    const socket = await ines.connect();
    await Promise.all([
      omar.patch(pathOf(ticket), { assigneeId: omar.id }),
      priya.patch(pathOf(ticket), { assigneeId: priya.id }),
      omar.patch(pathOf(ticket), { status: "resolved" }),
      priya.patch(pathOf(ticket), { status: "resolved" }),
    ]);
    const events = await timeline();
    const final = await ines.get(pathOf(ticket));
    expect(events.filter((event: any) => event.status === "resolved")).toHaveLength(1);
    expect(final).toMatchObject({
      status: "resolved",
      dueAt: null,
      version: ticket.version + 3,
      assigneeId: events.findLast((event: any) => event.kind === "assigned").assigneeId,
    });
    expect(final).toMatchObject(
      (await socket.waitFor("ticket.updated", (frame) => frame.ticket.version === final.version)).ticket,
    );
  });

  it("is in progress, or resolved after the reply, when the requester writes as an agent resolves", async () => {
    const { ines, omar } = company;
    const socket = await ines.connect();
    for (let round = 0; round < 5; round++) {
      await omar.patch(pathOf(ticket), { status: "in_progress" });
      await Promise.all([
        socket.send(ticket.channelId, "Sigue igual"),
        omar.patch(pathOf(ticket), { status: "resolved" }),
      ]);
      const { status, lastMessage } = await ines.get(pathOf(ticket));
      expect(status).toBe(lastMessage.system ? "resolved" : "in_progress");
    }
  });

  it("shows someone who was offline the reply, its translation and the new status", async () => {
    const { ines, omar, priya } = company;
    const { items } = await omar.get(`/channels/${ticket.channelId}/messages`);
    await reply(ines, ticket, "Ahora tampoco imprime la caja");
    await reply(priya, ticket, "I replaced the cable");
    await priya.patch(pathOf(ticket), { status: "resolved" });

    await eventually(async () => {
      const { channels } = await omar.post("/catch-up", {
        channels: [{ channelId: ticket.channelId, version: items[0].version }],
      });
      const texts = channels[0].messages.map(
        (message: any) => message.translations.en ?? message.system?.code ?? message.body,
      );
      expect(texts).toEqual(
        expect.arrayContaining([
          "[en] Ahora tampoco imprime la caja",
          "I replaced the cable",
          "ticket_resolved",
        ]),
      );
    });
    expect((await omar.get(pathOf(ticket))).status).toBe("resolved");
  });
});

describe("an internal note", () => {
  it("leaves no trace in anything that the requester can get", async () => {
    const { ines, omar, priya } = company;
    const paths = [
      "/tickets",
      "/tickets/counts",
      "/notifications",
      "/channels",
      "/search?q=zebra",
      pathOf(ticket),
      pathOf(ticket, "/notes"),
      pathOf(ticket, "/timeline"),
      `/channels/${ticket.channelId}`,
      `/channels/${ticket.channelId}/messages`,
    ];
    const everything = () => Promise.all(paths.map(ines.get));
    const settle = (body: string) =>
      eventually(async () => {
        const { items } = await priya.get(`/channels/${ticket.channelId}/messages`);
        expect(items[0].body).toBe(body);
        expect(JSON.stringify([items, await priya.get(pathOf(ticket))])).not.toContain("pending");
        await server.settled();
      });
    await settle(ticket.description);
    await eventually(async () => expect(JSON.stringify(await everything())).toContain("[es] Everyone"));
    const before = await everything();
    const socket = await ines.connect();

    server.clock.advance(hour);
    const note = await reply(omar, ticket, "@Ines zebra-41 check the warranty", { internal: true });
    await (await priya.connect()).send(ticket.channelId, "zebra-41 is covered", { replyToId: note.id });
    await settle("zebra-41 is covered");
    await socket.flush();
    expect(socket.frames.map(({ type }) => type).filter((type) => type !== "directory.changed")).toEqual([
      "ready",
      "pong",
    ]);
    expect(await everything()).toEqual(before);
    expect((await priya.get(pathOf(ticket, "/notes"))).items).toMatchObject([
      { internal: true },
      { authorId: omar.id, internal: true },
    ]);

    await omar.patch(pathOf(ticket), { status: "resolved" });
    await socket.waitFor("ticket.updated", (frame) => frame.ticket.status === "resolved");
    expect(JSON.stringify([socket.frames, await everything()])).not.toContain("zebra");
  });

  it("is hidden from an agent on their own request, and announced to the assignee", async () => {
    const { ada, omar, priya } = company;
    const own = await raise(omar, company.it);
    await priya.patch(pathOf(own), { assigneeId: priya.id });
    await reply(ada, own, "zebra-41", { internal: true });
    expect((await omar.get(pathOf(own, "/notes"))).items).toEqual([]);
    expect((await omar.request("POST", pathOf(own, "/notes"), { body: "Mine", internal: true })).status).toBe(
      403,
    );
    expect(await numbersIn(omar)).toEqual([ticket.number]);
    expect(await notified(priya, "ticket.reply")).toMatchObject([{ values: { internal: 1 } }]);
  });
});

describe("lists", () => {
  it("page the timeline, and take any cursor of the right shape", async () => {
    const { omar } = company;
    await omar.patch(pathOf(ticket), { assigneeId: omar.id });
    const first = await omar.get(pathOf(ticket, "/timeline?limit=1"));
    const rest = await omar.get(pathOf(ticket, `/timeline?cursor=${first.nextCursor}`));
    expect([...first.items, ...rest.items].map(({ kind }) => kind)).toEqual([
      "status",
      "assigned",
      "created",
    ]);
    const cursor = Buffer.from(JSON.stringify([2 ** 50, 2 ** 50])).toString("base64url");
    expect((await omar.get(pathOf(ticket, `/timeline?cursor=${cursor}`))).items).toHaveLength(3);
    expect(await numbersIn(omar, `view=queue&cursor=${cursor}`)).toEqual([]);
  });

  it("sort, filter and count the queue", async () => {
    const { ines, tom, omar, priya, it: department } = company;
    const [second, third, fourth] = [
      await raise(tom, department),
      await raise(tom, department),
      await raise(ines, department),
    ];
    server.clock.advance(20 * hour);
    await omar.patch(pathOf(ticket), { assigneeId: omar.id, status: "waiting_requester" });
    await omar.patch(pathOf(second), { assigneeId: priya.id });
    await omar.patch(pathOf(fourth), { status: "resolved" });
    server.clock.advance(5 * hour);

    const queue = (query: string) => numbersIn(omar, `view=queue&${query}`);
    expect(await queue("sort=due")).toEqual([2, 3, 1]);
    expect(await queue("sort=age")).toEqual([1, 2, 3]);
    expect(await queue("filter=mine")).toEqual([1]);
    expect(await queue("filter=unassigned")).toEqual([third.number]);
    expect(await queue("filter=overdue")).toEqual([2, 3]);
    expect(await queue("status=resolved")).toEqual([4]);
    expect(await queue("number=4")).toEqual([4]);
    expect(await numbersIn(tom, "view=queue&number=4")).toEqual([]);
    expect(await numbersIn(company.ada, `view=queue&departmentId=${department.id}`)).toEqual([2, 3, 1]);
    expect((await tom.request("GET", `/tickets?view=queue&departmentId=${department.id}`)).status).toBe(404);
    expect(await numbersIn(ines, "view=mine")).toEqual([4, 1]);
    expect(await numbersIn(ines, "view=mine&status=waiting_requester")).toEqual([1]);
    expect((await omar.get("/tickets/counts")).queue).toEqual({
      all: 3,
      attention: 1,
      mine: 1,
      unassigned: 1,
      overdue: 2,
      escalated: 0,
    });
    expect(await ines.get("/tickets/counts")).toEqual({ requests: 2, queue: null });
  });

  it.each(["due", "age", "newest"])(
    "page by %s through several departments without a gap or a repeat",
    async (sort) => {
      const { ada, tom, omar, it: department } = company;
      const payroll = await ada.post("/admin/departments", {
        name: "Payroll",
        acceptsTickets: true,
        agentIds: [omar.id],
      });
      for (const each of [payroll, department, payroll, payroll, department, payroll]) await raise(tom, each);
      const numbers = [];
      let cursor = "";
      do {
        const page = await omar.get(`/tickets?view=queue&sort=${sort}&limit=2&cursor=${cursor}`);
        numbers.push(...page.items.map((each: any) => each.number));
        cursor = page.nextCursor;
      } while (cursor);
      expect(sort === "newest" ? numbers.toReversed() : numbers).toEqual([1, 2, 3, 4, 5, 6, 7]);
    },
  );
});
