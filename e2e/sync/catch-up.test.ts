import { createCompany, eventually, TestServer, type Company } from "../../server/__tests__/support";
import { nextTurn, useDevices } from "./device";
import { expectFreshState, wholeHistory } from "./fresh-state";

let server: TestServer;
let company: Company;
let channelId: string;
const deviceOf = useDevices(() => server);
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.close());
beforeEach(async () => {
  company = await createCompany(server);
  channelId = company.channel.id;
});

async function sendNumbered(count: number, from = 1) {
  const socket = await company.omar.connect();
  socket.ws.setMaxListeners(0);
  return Promise.all(
    Array.from({ length: count }, (_, index) => socket.send(channelId, `Note ${from + index}`)),
  );
}

describe("unread counts", () => {
  test("a send clears both of its sender's devices, and is never counted on either", async () => {
    const devices = [await deviceOf(company.tom), await deviceOf(company.tom)];
    await sendNumbered(2);
    await eventually(() => expect(devices.map((device) => device.unread(channelId))).toEqual([2, 2]));
    const counts = new Set();
    for (const device of devices) device.store.subscribe(() => counts.add(device.unread(channelId)));

    await devices[0]!.open(channelId);
    devices[0]!.run("sendMessage", { channelId, body: "On my way" });

    for (const device of devices) await eventually(() => expectFreshState(device, company.tom));
    expect([...counts].sort()).toEqual([0, 2]);
    expect(devices.map((device) => device.unread(channelId))).toEqual([0, 0]);
  });

  test("what arrived while a message waited offline stays unread", async () => {
    await sendNumbered(2);
    const device = await deviceOf(company.tom);
    await device.open(channelId);
    device.setNetwork(false);
    device.run("sendMessage", { channelId, body: "On my way" });
    await sendNumbered(3, 3);
    device.setNetwork(true);
    await eventually(() => expectFreshState(device, company.tom));
    expect(device.unread(channelId)).toBe(3);
  });

  test("there is no badge for a message to other roles, and none is left for a lost channel", async () => {
    const { lea, omar, tom, ada, roles } = company;
    const [omars, toms] = [await deviceOf(omar), await deviceOf(tom)];
    await (await lea.connect()).send(channelId, "Inventory zq1x", { targetRoleIds: [roles.member.id] });
    await eventually(() =>
      expect([toms.select("selectTotalUnread"), toms.select("selectUnreadNotificationCount")]).toEqual([
        1, 1,
      ]),
    );

    await ada.patch(`/admin/users/${tom.id}`, { roleIds: [] });

    await eventually(() => expect(toms.everything).not.toContain("zq1x"));
    expect([toms.select("selectTotalUnread"), toms.select("selectUnreadNotificationCount")]).toEqual([0, 0]);
    expect(omars.select("selectTotalUnread")).toBe(0);
    expect(JSON.stringify(omars.received)).not.toContain("zq1x");
  });

  test("a read that the server could not take is sent again", async () => {
    await sendNumbered(1);
    const device = await deviceOf(company.tom);
    await device.open(channelId);
    device.passOutgoing = (_frame, answer) => {
      device.passOutgoing = () => true;
      answer({ type: "error", code: "rate_limited" });
      return false;
    };
    device.run("markRead", device.select("selectMessages", channelId)[0]);
    await eventually(async () =>
      expect((await company.tom.get(`/channels/${channelId}`)).unreadCount).toBe(0),
    );
  });

  test("reading offline survives a restart, and many reads make few frames", async () => {
    await sendNumbered(10);
    const device = await deviceOf(company.tom, { timings: { readCursorMs: 60_000 } });
    await device.open(channelId);
    for (const message of device.select("selectMessages", channelId)) device.run("markRead", message);
    expect(device.unread(channelId)).toBe(0);
    expect(device.sent.filter(({ type }) => type === "cursor.set")).toHaveLength(1);

    device.setNetwork(false);
    device.setForeground(false);
    await nextTurn();
    await device.relaunch();
    expect(device.unread(channelId)).toBe(0);
    device.setNetwork(true);
    await eventually(async () =>
      expect((await company.tom.get(`/channels/${channelId}`)).unreadCount).toBe(0),
    );
  });
});

test("an answer follows its question when the server's clock steps back", async () => {
  const { ines, tom } = company;
  const [asker, answerer] = [await deviceOf(ines), await deviceOf(tom)];
  for (const device of [asker, answerer]) await device.open(channelId);
  asker.run("sendMessage", { channelId, body: "¿Quién cierra?" });
  await eventually(() => expect(answerer.bodies(channelId)).toHaveLength(1));
  server.clock.advance(-2000);
  answerer.run("sendMessage", { channelId, body: "I do" });

  for (const device of [asker, answerer])
    await eventually(() => expect(device.bodies(channelId)).toEqual(["¿Quién cierra?", "I do"]));
  expect(asker.unread(channelId)).toBe(1);
});

test("a ticket's reply, status line and translation from a gap are there after it", async () => {
  const { ines, omar, priya, it } = company;
  const ticket = await ines.post("/tickets", {
    clientId: "t1",
    departmentId: it.id,
    subject: "Impresora",
    description: "No imprime",
  });
  const device = await deviceOf(omar);
  await device.open(ticket.channelId);
  device.setNetwork(false);
  await (await ines.connect()).send(ticket.channelId, "La impresora de la cocina sigue sin funcionar");
  await (await priya.connect()).send(ticket.channelId, "Replaced the cable");
  await priya.patch(`/tickets/${ticket.id}`, { status: "resolved" });
  server.clock.advance(10 * 60_000);
  device.setNetwork(true);

  await eventually(async () => {
    const messages = device.select("selectMessages", ticket.channelId);
    expect(messages.map(({ id }: any) => id).reverse()).toEqual(
      (await omar.get(`/channels/${ticket.channelId}/messages`)).items.map(({ id }: any) => id),
    );
    expect(messages.find(({ body }: any) => body.includes("cocina"))?.translations.en).toMatch(/^\[en\]/);
  });
  expect(device.bodies(ticket.channelId)).toContain("Replaced the cable");
});

test("after a gap too long to replay, history is whole again from the newest page back", async () => {
  await sendNumbered(3);
  const device = await deviceOf(company.tom);
  await device.open(channelId);
  device.setNetwork(false);
  await sendNumbered(220, 4);
  device.setNetwork(true);
  await eventually(() => expect(device.bodies(channelId).at(-1)).toBe("Note 223"));
  while (device.select("selectHistory", channelId).hasOlder) await device.run("loadOlder", channelId);
  expect(device.bodies(channelId)).toEqual(Array.from({ length: 223 }, (_, index) => `Note ${index + 1}`));
  expect(device.unread(channelId)).toBe(223);
});

test("cached chats open with no server, are bounded, and page on from where the copy ends", async () => {
  const device = await deviceOf(company.tom);
  await device.open(channelId);
  await sendNumbered(70);
  await eventually(() => expect([...device.storage.values()].join().match(/Note 70/g)).toHaveLength(2));
  device.setNetwork(false);
  await device.relaunch();
  expect(device.bodies(channelId)).toHaveLength(50);
  expect(device.select("selectChannels")).toMatchObject([
    { unreadCount: 70, lastMessage: { body: "Note 70" } },
  ]);
  expect(device.state.directory.organization.name).toBe("Test Kitchen");

  device.setNetwork(true);
  await device.run("loadOlder", channelId);
  expect(device.bodies(channelId)).toEqual(Array.from({ length: 70 }, (_, index) => `Note ${index + 1}`));
});

test("damaged storage does not keep the app from starting", async () => {
  const device = await deviceOf(company.tom);
  await eventually(() => expect(device.storage.size).toBeGreaterThan(2));
  device.kill();
  await nextTurn();
  for (const key of device.storage.keys()) device.storage.set(key, '{"cut sho');
  await device.launch();
  await eventually(() => expectFreshState(device, company.tom));
});

test("an old message opens in its own stretch of history, which stays live and leads back to the newest", async () => {
  const acks = await sendNumbered(130);
  const device = await deviceOf(company.tom);
  await device.open(channelId);
  expect(await device.run("revealMessage", channelId, acks[4].id)).toBe(true);
  expect(device.select("selectHistory", channelId)).toMatchObject({ hasNewer: true });
  await company.omar.patch(`/messages/${acks[4].id}`, { body: "Corrected" });
  await sendNumbered(1, 131);
  await eventually(() => expect(device.bodies(channelId)).toContain("Corrected"));
  expect(device.bodies(channelId)).not.toContain("Note 131");

  while (device.select("selectHistory", channelId).hasNewer) await device.run("loadNewer", channelId);
  expect(device.bodies(channelId)).toHaveLength(131);
  expect(await device.run("revealMessage", channelId, "no-such-message")).toBe(false);
});

test("an edit that overtakes the page it is on is not undone by that page", async () => {
  const [{ id }] = await sendNumbered(1);
  const device = await deviceOf(company.tom);
  await eventually(() => expect(device.bodies(channelId)).toEqual(["Note 1"]));
  device.holdAnswer = async (url) => {
    if (!url.endsWith("/messages")) return;
    device.holdAnswer = () => {};
    await company.omar.patch(`/messages/${id}`, { body: "Corrected" });
    await eventually(() => expect(device.bodies(channelId)).toEqual(["Corrected"]));
  };
  await device.run("loadLatest", channelId);
  expect(device.bodies(channelId)).toEqual(["Corrected"]);
});

test("a new message, its translation and a reconnect leave every other message's object as it was", async () => {
  const device = await deviceOf(company.tom);
  await device.open(channelId);
  await sendNumbered(5);
  await eventually(() => expect(device.bodies(channelId)).toHaveLength(5));
  const before = device.select("selectMessages", channelId);

  await (await company.ines.connect()).send(channelId, "Buenos días a todo el equipo");
  await eventually(() =>
    expect(device.select("selectMessages", channelId)[5]?.translationState).toBe("done"),
  );
  before.forEach((message: object, index: number) =>
    expect(device.select("selectMessages", channelId)[index]).toBe(message),
  );

  device.dropSocket();
  await eventually(() => expect(device.state.messages.conversations[channelId].version).toBeGreaterThan(0));
  before.forEach((message: object, index: number) =>
    expect(device.select("selectMessages", channelId)[index]).toBe(message),
  );
});

test("a change of language by an admin re-reads what is cached", async () => {
  await sendNumbered(2);
  const device = await deviceOf(company.tom);
  (await device.open(channelId))();
  await company.ada.patch(`/admin/users/${company.tom.id}`, { language: "de" });
  await eventually(() =>
    expect(
      device.select("selectMessages", channelId).map(({ translations }: any) => translations.de),
    ).toEqual(["[de] Note 1", "[de] Note 2"]),
  );
});

test("a change of language that is undone after a drop leaves nothing in the other language", async () => {
  const device = await deviceOf(company.tom);
  await eventually(() => expect(device.select("selectHistory", channelId).loaded).toBe(true));
  device.holdAnswer = (url) => url.endsWith("/messages") && device.setNetwork(false);
  await sendNumbered(1);
  await company.tom.patch("/me", { language: "fr" });
  await eventually(() => expect(device.select("selectIsOnline")).toBe(false));
  await company.tom.patch("/me", { language: "en" });
  device.holdAnswer = () => {};
  device.setNetwork(true);
  await eventually(() => expectFreshState(device, company.tom));
});

test("a page read during a change of language that the app never saw is read again", async () => {
  await sendNumbered(1);
  const device = await deviceOf(company.tom);
  await eventually(() => expect(device.select("selectHistory", channelId).loaded).toBe(true));
  device.passIncoming = () => false;
  await company.tom.patch("/me", { language: "fr" });
  await eventually(async () =>
    expect((await wholeHistory(company.tom, channelId))[0].translationState).toBe("done"),
  );
  device.holdAnswer = (url) => url.endsWith("/messages") && company.tom.patch("/me", { language: "en" });
  await device.run("loadLatest", channelId);
  device.holdAnswer = () => {};
  await eventually(() => expectFreshState(device, company.tom));
});

test("a silent connection is found by the heartbeat, and what it swallowed is fetched", async () => {
  const device = await deviceOf(company.tom, { timings: { heartbeatMs: 200, answerMs: 500 } });
  await device.open(channelId);
  device.passIncoming = () => false;
  await sendNumbered(1);
  await eventually(() => expect(device.select("selectIsOnline")).toBe(false));
  device.passIncoming = () => true;
  await eventually(() => expect(device.bodies(channelId)).toEqual(["Note 1"]));
});

test("a deactivated member's device is signed out and emptied, and hears nothing more", async () => {
  const { tom, ines, ada } = company;
  await sendNumbered(1);
  const device = await deviceOf(tom);
  await device.open(channelId);
  await ada.patch(`/admin/users/${tom.id}`, { status: "deactivated" });
  await (await ines.connect()).send(channelId, "@Tom nuevo código de la puerta");

  await eventually(() => expect([device.state.session.status, device.storage.size]).toEqual(["ended", 0]));
  expect(JSON.stringify(device.received)).not.toContain("puerta");
  expect(device.everything).not.toContain("Note 1");
});
