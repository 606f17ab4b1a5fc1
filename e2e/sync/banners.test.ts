import { textFor } from "@business-messaging/contract";
import {
  createCompany,
  eventually,
  TestServer,
  type Company,
  type TestUser,
} from "../../server/__tests__/support";
import { nextTurn, useDevices, type TestDevice } from "./device";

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

const say = async (user: TestUser, body: string, extra = {}, where = channelId) =>
  (await user.connect()).send(where, body, extra);
const shown = (device: TestDevice) =>
  device.select("selectBanner").map(({ kind, preview }: any) => [kind, textFor(preview, "en")]);

/** A direct message sent last shows that all before it has been dealt with. */
async function expectNothingAnnounced(device: TestDevice) {
  const direct = await company.priya.post("/channels/dm", { userId: company.tom.id });
  await say(company.priya, "Last", {}, direct.id);
  await eventually(() => expect(shown(device)).toEqual([["message.direct", "Last"]]));
}

test("the banner and the preview wait for the translation, and the original is never shown first", async () => {
  const device = await deviceOf(company.tom);
  const seen = new Set<string>();
  device.store.subscribe(() => shown(device).forEach(([, text]: string[]) => seen.add(text!)));
  await say(company.ines, "La reunión es mañana");
  await eventually(() => expect([...seen]).toEqual(["[en] La reunión es mañana"]));
  expect(textFor(device.select("selectChannel", channelId).lastMessage, "en")).toBe(
    "[en] La reunión es mañana",
  );
});

test("when no translation comes, both show the original", async () => {
  const device = await deviceOf(company.tom, { timings: { translationMs: 100 } });
  device.passIncoming = ({ type }) => type !== "message.updated";
  await say(company.ines, "La reunión es mañana");
  await eventually(() => expect(shown(device)).toEqual([["message.channel", "La reunión es mañana"]]));
  expect(textFor(device.select("selectChannel", channelId).lastMessage, "en")).toBe("La reunión es mañana");
});

test("a targeted message and a mention are each announced once, and not again after a reconnect or a restart", async () => {
  const device = await deviceOf(company.tom);
  await say(company.ada, "Stock count", { targetRoleIds: [company.roles.member.id] });
  await say(company.ada, "@Tom see me");
  await eventually(() =>
    expect(shown(device)).toEqual([
      ["message.targeted", "Stock count"],
      ["message.mention", "@Tom see me"],
    ]),
  );
  device.setForeground(false);
  await nextTurn();
  await device.relaunch();
  await device.untilInStep();
  await expectNothingAnnounced(device);
  expect(device.select("selectUnreadNotificationCount")).toBe(3);
});

test("what came while the app was closed is announced together when it opens", async () => {
  const device = await deviceOf(company.tom);
  device.kill();
  for (const body of ["One thing", "Another thing"])
    await say(company.ada, body, { targetRoleIds: [company.roles.member.id] });
  await device.launch();
  await eventually(() => expect(shown(device)).not.toEqual([]));
  expect(shown(device).map(([, text]: string[]) => text)).toEqual(["One thing", "Another thing"]);
});

test("nothing is announced for the conversation on screen or one's own messages, and its notifications become seen", async () => {
  const device = await deviceOf(company.tom);
  await say(company.tom, "From my other phone");
  await device.open(channelId);
  await say(company.ada, "@Tom see me");
  await expectNothingAnnounced(device);
  await eventually(async () => expect((await company.tom.get("/notifications/summary")).unreadCount).toBe(1));
});

test("an open conversation is announced while the app is in the background", async () => {
  const device = await deviceOf(company.tom);
  await device.open(channelId);
  device.setForeground(false);
  await say(company.ada, "Doors open at six");
  await eventually(() => expect(shown(device)).toEqual([["message.channel", "Doors open at six"]]));
});

test("muted topics, muted channels and quiet hours raise no banner, and stay in the counts", async () => {
  const { tom, ada, roles } = company;
  const device = await deviceOf(tom);
  const target = async (expectedCount: number) => {
    await say(ada, "Stock count", { targetRoleIds: [roles.member.id] });
    await eventually(() => expect(device.select("selectUnreadNotificationCount")).toBe(expectedCount));
  };
  const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString().slice(11, 16);

  await device.run("changeNotificationSettings", { mutedTopics: ["targeted"] });
  await target(1);
  await device.run("changeNotificationSettings", {
    mutedTopics: [],
    quietHours: { start: inHours(-1), end: inHours(1) },
  });
  await target(2);
  await device.run("changeNotificationSettings", { quietHours: null });
  await device.run("setChannelMuted", channelId, true);
  await target(3);

  await expectNothingAnnounced(device);
  expect(device.unread(channelId)).toBe(3);
});

test("a deleted message leaves the banner and the bell", async () => {
  const device = await deviceOf(company.tom);
  const { id } = await say(company.ada, "@Tom wrong chat");
  await eventually(() => expect(shown(device)).toHaveLength(1));
  await company.ada.delete(`/messages/${id}`);
  await eventually(() => expect(device.everything).not.toContain("wrong chat"));
  await eventually(() =>
    expect([device.select("selectUnreadNotificationCount"), device.unread(channelId)]).toEqual([0, 0]),
  );
});
