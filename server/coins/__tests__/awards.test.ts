import { randomUUID } from "node:crypto";
import {
  createCompany,
  createOrganization,
  TestServer,
  type Company,
  type TestUser,
} from "../../__tests__/support";

let server: TestServer;
let company: Company;
beforeAll(async () => (server = await TestServer.start()));
beforeEach(async () => (company = await createCompany(server, { timeZone: "America/Chicago" })));
afterAll(() => server.close());

const award = (from: TestUser, to: { id: string }, amount: unknown, fields = {}) =>
  from.request("POST", "/awards", {
    clientId: randomUUID(),
    channelId: company.channel.id,
    recipientId: to.id,
    message: "Great shift",
    amount,
    ...fields,
  });
const balanceOf = async (user: TestUser) => (await user.get("/me")).coinBalance;

test("an award posts a translated card, credits the recipient and tells them, once however often it is retried", async () => {
  const { tom, ines, channel } = company;
  const socket = await ines.connect();
  const answers = await Promise.all([1, 2, 3].map(() => award(tom, ines, 25, { clientId: "same" })));

  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  expect(await socket.waitFor("coins.updated")).toMatchObject({ coinBalance: 25 });
  await socket.waitFor("message.updated", ({ message }) => message.translations.es === "[es] Great shift");
  expect((await ines.get(`/channels/${channel.id}/messages`)).items).toMatchObject([
    { kind: "celebration", celebration: { recipientName: "Ines", amount: 25 } },
  ]);
  expect(await ines.get("/coins")).toMatchObject({
    balance: 25,
    items: [{ amount: 25, reason: "award", actorName: "Tom" }],
  });
  expect((await ines.get("/notifications")).items).toMatchObject([{ kind: "coins.awarded" }]);
  expect(await tom.get("/coins")).toMatchObject({ balance: 0, remainingAllowance: 275 });
});

test("the cap holds to the coin, and starts again with the month in the organization's time zone", async () => {
  const { tom, ines } = company;
  server.clock.set(
    Date.UTC(
      new Date(server.clock.now()).getUTCFullYear(),
      new Date(server.clock.now()).getUTCMonth() + 1,
      1,
      3,
    ),
  );
  for (const amount of [100, 100, 80]) await award(tom, ines, amount);

  expect(await award(tom, ines, 30)).toMatchObject({
    status: 422,
    body: { code: "award_cap_reached", cap: 300, remaining: 20 },
  });
  expect((await award(tom, ines, 20)).status).toBe(200);
  expect((await award(tom, ines, 0)).status).toBe(200);
  expect(await balanceOf(ines)).toBe(300);

  // 03:00 UTC was still the month before in Chicago; 07:00 is not.
  server.clock.advance(4 * 3_600_000);
  expect((await tom.get("/coins")).remainingAllowance).toBe(300);
});

test("a refused award leaves no card and moves no coins", async () => {
  const { ada, tom, ines, omar, lea, channel, it } = company;
  const stranger = (await createOrganization(server)).ada;
  const closedToTom = await ines.post("/channels/dm", { userId: lea.id });
  const ticket = await tom.post("/tickets", {
    clientId: "t",
    departmentId: it.id,
    subject: "Scanner",
    description: "It is dead",
  });
  await ada.patch(`/admin/users/${omar.id}`, { status: "deactivated" });

  for (const amount of [-1, 1.5, 101, 1e308, "many", null])
    expect(await award(tom, ines, amount)).toMatchObject({ status: 400, body: { field: "amount" } });
  expect((await award(tom, ines, 5, { message: "x".repeat(501) })).body).toMatchObject({
    code: "too_long",
    field: "message",
  });
  expect((await award(tom, tom, 5)).body.code).toBe("self_award");
  for (const recipient of [stranger, omar]) expect((await award(tom, recipient, 5)).status).toBe(404);
  for (const channelId of [closedToTom.id, ticket.channelId])
    expect((await award(tom, ines, 5, { channelId })).status).toBe(404);

  expect(await balanceOf(ines)).toBe(0);
  expect((await tom.get("/coins")).remainingAllowance).toBe(300);
  expect((await tom.get(`/channels/${channel.id}/messages`)).items).toEqual([]);
});

test("grants are credited once, and the history pages newest first", async () => {
  const { ada, tom } = company;
  for (const amount of [1, 2, 3, 3]) {
    server.clock.advance(1000);
    await ada.post("/admin/grants", { clientId: `grant-${amount}`, userId: tom.id, amount });
  }
  for (const amount of [0, -5, 0.5, 1e9])
    expect((await ada.request("POST", "/admin/grants", { userId: tom.id, amount })).status).toBe(400);

  const first = await tom.get("/coins?limit=2");
  const second = await tom.get(`/coins?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((entry) => entry.amount)).toEqual([3, 2, 1]);
  expect(second).toMatchObject({ balance: 6, nextCursor: null });
});
