import { eventually, postgresUrl, TestServer } from "../../__tests__/support";
import { createChatCompany, useServer } from "./support";

(postgresUrl ? describe : describe.skip)("two nodes", () => {
  let other: TestServer;
  afterAll(() => other.close());
  const held = useServer();
  beforeAll(async () => void (other = await TestServer.start({ beside: held.server })));

  test("sends to both have one order, and a reader who keeps catching up misses none", async () => {
    const { tom, omar, priya, channelId } = await createChatCompany(held.server);
    const sockets = [await tom.connect(), await omar.on(other).connect()];
    let isSending = true;
    const sending = Promise.all(
      sockets.map(async (socket) => {
        for (let index = 0; index < 40; index++) await socket.send(channelId, String(index));
      }),
    ).finally(() => (isSending = false));

    const caughtUp = new Set<string>();
    for (let version = 0, isLast = false; !isLast;) {
      isLast = !isSending;
      const { channels } = await priya.post("/catch-up", { channels: [{ channelId, version }] });
      for (const message of channels[0]?.messages ?? []) {
        caughtUp.add(message.id);
        version = Math.max(version, message.version);
      }
    }
    await sending;
    expect(caughtUp.size).toBe(80);
    for (const socket of sockets) {
      await eventually(() => expect(socket.ofType("message.new")).toHaveLength(80));
      expect(new Set(socket.ofType("message.new").map(({ message }) => message.createdAt)).size).toBe(80);
    }
  });

  test("one clientId sent to both at once is stored once", async () => {
    const { tom, channelId, bodies } = await createChatCompany(held.server);
    const sockets = [await tom.connect(), await tom.on(other).connect()];
    const [first, second] = await Promise.all(
      sockets.map((socket) => socket.send(channelId, "Once", { clientId: "c-17" })),
    );
    expect(first).toEqual(second);
    expect(await bodies(tom)).toEqual(["Once"]);
  });

  test("translations, reach, search and deactivation cross nodes", async () => {
    const { ada, tom, lea, channelId, toMembers } = await createChatCompany(held.server);
    const [leader, member] = [await lea.connect(), await tom.on(other).connect()];
    const { id } = await leader.send(channelId, "Inventaire ce soir", toMembers);
    await member.waitFor("message.updated", ({ message }) => message.translationState === "done");
    member.write({ type: "cursor.set", channelId, messageId: id });
    await leader.waitFor("reach.updated", ({ readCount }) => readCount === 1);
    expect((await tom.on(other).get("/search?q=inventaire")).items).toMatchObject([{ id }]);
    await ada.patch(`/admin/users/${tom.id}`, { status: "deactivated" });
    expect(await member.closed).toBe(4401);
  });
});
