import { createCompany, eventually, TestServer, type Company } from "../../server/__tests__/support";
import { nextTurn, useDevices } from "./device";
import { wholeHistory } from "./fresh-state";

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

const stored = async () => (await wholeHistory(company.ada, channelId)).map(({ body }) => body);
const isSend = (frame: any) => frame.type === "message.send";
const outboxKeys = (storage: Map<string, string>) =>
  [...storage.keys()].filter((key) => key.startsWith("outbox"));

test("a message is on the device's storage before it is sent, and its bubble never disappears or doubles", async () => {
  const device = await deviceOf(company.tom);
  await device.open(channelId);
  let keysAtSend: string[] = [];
  device.passOutgoing = (frame) => (isSend(frame) && (keysAtSend = outboxKeys(device.storage)), true);
  const bubbleCounts = new Set<number>();
  device.store.subscribe(() =>
    bubbleCounts.add(device.bodies(channelId).length + device.select("selectOutbox", channelId).length),
  );

  device.run("sendMessage", { channelId, body: "Doors are open" });

  await eventually(() =>
    expect([device.bodies(channelId), outboxKeys(device.storage)]).toEqual([["Doors are open"], []]),
  );
  expect(keysAtSend).toHaveLength(1);
  expect([...bubbleCounts]).toEqual([1]);
});

test("a lost acknowledgement and a server restart still make one message and one notification", async () => {
  const { tom, ines } = company;
  const device = await deviceOf(tom);
  const direct = await device.run("openDirectMessage", ines.id);
  device.passIncoming = () => false;
  device.run("sendMessage", { channelId: direct.id, body: "Can you swap?" });
  await eventually(async () => expect(await wholeHistory(ines, direct.id)).toHaveLength(1));

  await server.stop();
  await eventually(() => expect(device.select("selectIsOnline")).toBe(false));
  device.passIncoming = () => true;
  await server.resume();

  await eventually(() =>
    expect(device.received.filter(({ type }) => type === "message.ack")).toHaveLength(1),
  );
  const [message, ...others] = await wholeHistory(ines, direct.id);
  expect(others).toEqual([]);
  expect(device.received.find(({ type }) => type === "message.ack").id).toBe(message.id);
  expect(device.select("selectUnsentCount")).toBe(0);
  expect((await ines.get("/notifications")).items).toHaveLength(1);
});

test("a send that gets no answer on a socket that never closes goes again on a new one", async () => {
  const device = await deviceOf(company.tom, { timings: { answerMs: 500 } });
  let attempts = 0;
  device.passOutgoing = (frame) => !isSend(frame) || ++attempts > 1;
  device.run("sendMessage", { channelId, body: "Anyone there?" });
  await eventually(async () => expect(await stored()).toEqual(["Anyone there?"]));
  expect(device.state.connection.epoch).toBeGreaterThan(1);
});

test.each(["server_error", "rate_limited"])(
  "nothing overtakes a message whose first attempt meets %s",
  async (code) => {
    const device = await deviceOf(company.tom);
    device.setNetwork(false);
    for (const body of ["first", "second", "third"]) device.run("sendMessage", { channelId, body });
    let attempts = 0;
    device.passOutgoing = (frame, answer) => {
      if (!isSend(frame) || ++attempts > 1) return true;
      answer({ type: "message.rejected", clientId: frame.clientId, code, retryAfterMs: 50 });
      return false;
    };
    device.setNetwork(true);
    await eventually(async () => expect(await stored()).toEqual(["first", "second", "third"]));
    expect(device.sent.filter(isSend).map(({ body }) => body)).toEqual(["first", "first", "second", "third"]);
  },
);

test.each([false, true])(
  "a queue leaves by itself when the network returns (app killed meanwhile: %s)",
  async (isKilled) => {
    const device = await deviceOf(company.tom);
    device.setNetwork(false);
    const bodies = ["Running late", "Ten minutes", "Sorry"];
    for (const body of bodies) device.run("sendMessage", { channelId, body });
    await nextTurn();
    if (isKilled) await device.relaunch();
    expect(device.select("selectOutbox", channelId)).toMatchObject(
      bodies.map((body) => ({ body, status: "queued" })),
    );

    device.setNetwork(true);
    await eventually(() => expect(device.select("selectUnsentCount")).toBe(0));
    expect(await stored()).toEqual(bodies);
  },
);

test("a refused message keeps its text and its reason across a restart, and holds up no other", async () => {
  const device = await deviceOf(company.tom);
  const [long, huge] = ["a".repeat(4001), "b".repeat(300_000)];
  device.run("sendMessage", { channelId, body: "For leaders", targetRoleIds: [company.roles.leader.id] });
  for (const body of [long, huge, "Fine"]) device.run("sendMessage", { channelId, body });
  await eventually(() =>
    expect(outboxKeys(device.storage).length === 3 && device.select("selectUnsentCount")).toBe(3),
  );
  await device.relaunch();

  expect(await stored()).toEqual(["Fine"]);
  const entries = device.select("selectOutbox", channelId);
  expect(entries).toMatchObject([
    { body: "For leaders", status: "failed", failure: { code: "may_not_target" } },
    { body: long, status: "failed", failure: { code: "message_too_long", max: 4000 } },
    { body: huge, status: "failed", failure: { code: "message_too_long", max: 4000 } },
  ]);

  await company.ada.patch(`/admin/users/${company.tom.id}`, { roleIds: [company.roles.leader.id] });
  device.run("retryMessage", entries[0].clientId);
  await eventually(async () => expect(await wholeHistory(company.lea, channelId)).toHaveLength(2));
});

test("two tabs keep each other's queued messages, and one sends those of a tab that was closed", async () => {
  const first = await deviceOf(company.tom);
  const second = await deviceOf(company.tom, { storage: first.storage });
  for (const tab of [first, second]) tab.setNetwork(false);
  first.run("sendMessage", { channelId, body: "From the first" });
  second.run("sendMessage", { channelId, body: "From the second" });
  await nextTurn();
  first.kill();

  second.setNetwork(true);
  await eventually(() => expect(outboxKeys(second.storage)).toEqual([]));
  expect((await stored()).sort()).toEqual(["From the first", "From the second"]);
});

test("with the storage full, the member is warned and the message is still sent", async () => {
  const device = await deviceOf(company.tom);
  device.setNetwork(false);
  device.isStorageFull = true;
  device.run("sendMessage", { channelId, body: "Still goes" });
  await eventually(() => expect(device.state.outbox.unsaved).toBe(true));
  device.setNetwork(true);
  await eventually(() => expect(device.state.outbox.unsaved).toBe(false));
  expect(await stored()).toEqual(["Still goes"]);
});

test("the card of /user is shown but never stored", async () => {
  const device = await deviceOf(company.ada);
  device.run("sendMessage", { channelId, body: "/user Tom" });
  await eventually(() =>
    expect(device.select("selectCommandResults", channelId)).toMatchObject([
      { card: { user: { id: company.tom.id } } },
    ]),
  );
  device.setForeground(false);
  await nextTurn();
  expect([...device.storage.values()].join()).not.toContain(company.tom.email);
  expect(device.select("selectUnsentCount")).toBe(0);
});

describe("a shared phone", () => {
  async function phoneWithTomsWork() {
    const device = await deviceOf(company.tom);
    const direct = await device.run("openDirectMessage", company.lea.id);
    await device.open(direct.id);
    device.run("sendMessage", { channelId: direct.id, body: "private-sent" });
    await eventually(() => expect(device.bodies(direct.id)).toEqual(["private-sent"]));
    device.setNetwork(false);
    device.run("sendMessage", { channelId, body: "private-queued" });
    device.run("draftChanged", { channelId, body: "private-draft" });
    await eventually(() => expect([...device.storage.values()].join()).toContain("private-draft"));
    return device;
  }

  test("signing out leaves nothing", async () => {
    const device = await phoneWithTomsWork();
    device.leave("signedOut");
    await nextTurn();
    expect(device.storage.size).toBe(0);
    expect(device.everything).not.toContain("private-");
  });

  test("a session that ends keeps only the outbox, which the next person neither sees nor sends", async () => {
    const device = await phoneWithTomsWork();
    device.leave("sessionEnded");
    device.setNetwork(true);
    await device.signIn(company.ines);
    await device.untilInStep();
    expect(JSON.stringify(device.state)).not.toContain("private-");
    expect(device.everything.match(/private-\w+/g)).toEqual(["private-queued"]);
    device.leave("signedOut");
    expect(await stored()).toEqual([]);

    await device.signIn(company.tom);
    await eventually(async () =>
      expect(await wholeHistory(company.ada, channelId)).toMatchObject([
        { body: "private-queued", senderId: company.tom.id },
      ]),
    );
  });

  test("an answer that arrives after its reader has left never reaches the next person", async () => {
    const device = await phoneWithTomsWork();
    const directId = device.select("selectChannels").find(({ kind }: any) => kind === "dm").id;
    const held: (() => void)[] = [];
    device.setNetwork(true);
    device.holdAnswer = (url) => url.includes(directId) && new Promise<void>((resolve) => held.push(resolve));
    const loading = device.run("loadLatest", directId);
    await eventually(() => expect(held).toHaveLength(1));
    device.leave("signedOut");
    await device.signIn(company.ines);
    held[0]!();
    await loading;
    expect(device.everything).not.toContain("private-");
  });
});
