import { createCompany, eventually, TestServer, type Company } from "../../__tests__/support";
import { day } from "../../platform/clock";
import { createPushGateway, type Push } from "../push-gateway";
import { removeOldNotifications } from "../retention";

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.close());
beforeEach(async () => void (company = await createCompany(server)));

const push = (pushes: Push[]) =>
  server.app.core.transact((tx) => createPushGateway(server.app.core).send(tx, pushes));
const grant = (userIds: string[], amount = 5): Push => ({
  userIds,
  payload: { orgId: company.orgId, kind: "coins.granted", actorId: company.ada.id, values: { amount } },
});
const targetMembers = async (body: string) =>
  (await company.ada.connect()).send(company.channel.id, body, { targetRoleIds: [company.roles.member.id] });

test("only recipients are notified, each in their own language", async () => {
  const { tom, ines, omar, channel } = company;
  const [toms, iness, omars] = [await tom.connect(), await ines.connect(), await omar.connect()];
  const { id } = await targetMembers("Count the stock tonight");

  const common = {
    kind: "message.targeted",
    messageId: id,
    channelId: channel.id,
    actorName: "Ada",
    readAt: null,
  };
  expect((await toms.waitFor("notification.new")).notifications).toMatchObject([
    { ...common, preview: { translationState: "not_needed" } },
  ]);
  expect((await iness.waitFor("notification.new")).notifications[0].preview.translationState).toMatch(
    /pending|done/,
  );
  await eventually(async () =>
    expect((await ines.get("/notifications")).items).toMatchObject([
      { ...common, preview: { translations: { es: "[es] Count the stock tonight" } } },
    ]),
  );
  await omars.flush();
  expect(omars.ofType("notification.new")).toEqual([]);
  expect((await omar.get("/notifications")).items).toEqual([]);
});

test("several from one transaction share a frame, and a rolled-back one leaves nothing", async () => {
  const { tom, ines } = company;
  const socket = await tom.connect();
  const failing = server.app.core.transact(async (tx) => {
    await createPushGateway(server.app.core).send(tx, [grant([tom.id], 1)]);
    throw new Error("rolled back");
  });
  await expect(failing).rejects.toThrow("rolled back");
  await push([grant([tom.id, ines.id, tom.id], 2), grant([tom.id], 3), grant([ines.id], 4)]);

  const { notifications } = await socket.waitFor("notification.new");
  expect(notifications.map(({ values }: any) => values.amount)).toEqual([2, 3]);
  expect((await tom.get("/notifications")).items).toHaveLength(2);
});

test("a push to 5,000 people takes one statement", async () => {
  server.queries.length = 0;
  await push([grant(Array.from({ length: 5000 }, (_, index) => `user-${index}`))]);
  expect(server.queries.filter((sql) => sql.includes('insert into "notifications"')).length).toBe(1);
});

test("the list pages without gaps, and the unread count stops at 100", async () => {
  const { tom } = company;
  await push(Array.from({ length: 120 }, (_, index) => grant([tom.id], index)));
  const first = await tom.get("/notifications?limit=70");
  const second = await tom.get(`/notifications?limit=70&cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(120);
  expect(second.nextCursor).toBeNull();
  expect((await tom.get("/notifications/summary")).unreadCount).toBe(100);
});

test("marking as read changes only the caller's own, and reaches their other devices", async () => {
  const { tom, ines } = company;
  const socket = await tom.connect();
  await push([grant([tom.id, ines.id]), grant([tom.id, ines.id])]);
  const [{ id }] = (await tom.get("/notifications")).items;

  await tom.post("/notifications/read", { ids: [id] });
  expect((await socket.waitFor("notification.cleared")).ids).toEqual([id]);
  expect((await tom.get("/notifications?unread=true")).items).toHaveLength(1);
  await tom.post("/notifications/read", {});
  expect((await tom.get("/notifications/summary")).unreadCount).toBe(0);
  expect((await ines.get("/notifications/summary")).unreadCount).toBe(2);
});

test("reading a conversation marks its notifications seen, as far as it was read", async () => {
  const { tom, channel } = company;
  const [first, second] = [await targetMembers("First"), await targetMembers("Second")];
  await tom.put(`/channels/${channel.id}/cursor`, { messageId: first.id });
  expect((await tom.get("/notifications/summary")).unread).toMatchObject([{ messageId: second.id }]);
});

test("a notification follows its message: edited, deleted, or in a channel that the reader has lost", async () => {
  const { tom, ada } = company;
  const [edited, deleted] = [await targetMembers("Start at 8"), await targetMembers("Wrong chat")];
  await ada.patch(`/messages/${edited.id}`, { body: "Start at 9" });
  await ada.delete(`/messages/${deleted.id}`);
  expect((await tom.get("/notifications")).items).toMatchObject([{ preview: { body: "Start at 9" } }]);

  await ada.patch(`/admin/users/${tom.id}`, { roleIds: [] });
  expect((await tom.get("/notifications")).items).toEqual([]);
  expect((await tom.get("/notifications/summary")).unreadCount).toBe(0);
});

test("an agent who leaves a department no longer sees its tickets' notifications", async () => {
  const { tom, omar, priya, ada, it } = company;
  await tom.post("/tickets", {
    clientId: "t1",
    departmentId: it.id,
    subject: "Printer",
    description: "Jammed",
  });
  expect((await omar.get("/notifications")).items).toMatchObject([{ kind: "ticket.created" }]);
  await ada.patch(`/admin/departments/${it.id}`, { agentIds: [priya.id] });
  expect((await omar.get("/notifications")).items).toEqual([]);
});

test("settings change one part at a time, and reach the member's other devices", async () => {
  const { tom, channel } = company;
  const socket = await tom.connect();
  const quietHours = { start: "22:00", end: "06:00" };
  await tom.patch("/notifications/settings", { quietHours });
  await tom.patch("/notifications/settings", { mutedTopics: ["coins"] });
  await tom.put(`/notifications/settings/channels/${channel.id}`, { muted: true });
  const settings = { quietHours, mutedTopics: ["coins"], mutedChannelIds: [channel.id] };
  expect(await tom.get("/notifications/settings")).toEqual(settings);
  expect(
    (await socket.waitFor("notification.settings", (frame) => frame.settings.mutedChannelIds.length))
      .settings,
  ).toEqual(settings);

  await tom.put(`/notifications/settings/channels/${channel.id}`, { muted: false });
  expect(await tom.patch("/notifications/settings", { quietHours: null })).toEqual({
    quietHours: null,
    mutedTopics: ["coins"],
    mutedChannelIds: [],
  });
});

test.each([
  [{ quietHours: { start: "24:00", end: "06:00" } }, "quietHours.start"],
  [{ quietHours: { start: "06:00", end: "06:00" } }, "quietHours.end"],
  [{ quietHours: { start: "06:00" } }, "quietHours.end"],
  [{ mutedTopics: ["weather"] }, "mutedTopics[0]"],
])("the settings %j are refused by name", async (change, field) => {
  expect(await company.tom.request("PATCH", "/notifications/settings", change)).toMatchObject({
    status: 400,
    body: { field },
  });
});

test("a conversation that the caller is not in cannot be muted", async () => {
  const direct = await company.ines.post("/channels/dm", { userId: company.lea.id });
  expect(
    (await company.tom.request("PUT", `/notifications/settings/channels/${direct.id}`, { muted: true }))
      .status,
  ).toBe(404);
});

test("a device's token belongs to whoever registered it last, and a member keeps only their newest", async () => {
  const { tom, ines } = company;
  const tokensOf = (userId: string) =>
    server.app.core.db.selectFrom("pushDevices").select("token").where("userId", "=", userId).execute();
  for (const user of [tom, ines]) await user.post("/notifications/register", { token: "shared-phone" });
  expect([await tokensOf(tom.id), await tokensOf(ines.id)]).toEqual([[], [{ token: "shared-phone" }]]);
  for (let index = 0; index < 22; index++)
    await tom.post("/notifications/register", { token: `phone-${index}` });
  expect(await tokensOf(tom.id)).toHaveLength(20);
});

test("notifications are removed after 90 days", async () => {
  const { tom } = company;
  await push([grant([tom.id], 1)]);
  server.clock.advance(50 * day);
  await tom.get("/me");
  await push([grant([tom.id], 2)]);
  server.clock.advance(41 * day);
  await removeOldNotifications(server.app.core);
  expect((await tom.get("/notifications")).items).toMatchObject([{ values: { amount: 2 } }]);
});
