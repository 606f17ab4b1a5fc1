import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { chatLimits } from "@business-messaging/contract";
import { eventually, TestServer, TestSocket } from "../../__tests__/support";
import { createChatCompany, quiet, useServer } from "../../chat/__tests__/support";
import { acceptSockets } from "../sockets";

const held = useServer();

describe("signing in", () => {
  test("a bad token, or a send before any, is refused and the socket closed", async () => {
    const [guesser, sender] = [
      await TestSocket.open(held.server.url),
      await TestSocket.open(held.server.url),
    ];
    guesser.write({ type: "auth", token: "wrong" });
    expect(await sender.send("channel", "Hi")).toMatchObject({
      type: "message.rejected",
      code: "signed_out",
    });
    expect([await guesser.closed, await sender.closed]).toEqual([4401, 4401]);
  });

  test("a send right behind the token waits for it", async () => {
    const { tom, channelId } = await createChatCompany(held.server);
    const socket = await TestSocket.open(held.server.url);
    socket.write({ type: "auth", token: tom.token });
    expect(await socket.send(channelId, "Hi")).toMatchObject({ type: "message.ack" });
    expect(socket.frames[0]).toEqual({ type: "ready" });
  });
});

describe("the end of a session", () => {
  test("a deactivated user's socket closes before any further frame", async () => {
    const { ada, ines, tom, say, bodies } = await createChatCompany(held.server);
    await say(tom, "Earlier");
    const socket = await tom.connect();
    await ada.patch(`/admin/users/${tom.id}`, { status: "deactivated" });
    await say(ines, "@Tom nuevo código de la puerta");
    expect(await socket.closed).toBe(4401);
    expect(JSON.stringify(socket.frames)).not.toContain("código");
    const again = await TestSocket.open(held.server.url);
    again.write({ type: "auth", token: tom.token });
    expect(await again.closed).toBe(4401);
    expect(await bodies(ines)).toContain("Earlier");
  });

  test("signing out closes that session's socket and no other", async () => {
    const { tom, omar } = await createChatCompany(held.server);
    const [leaving, staying] = [await tom.connect(), await omar.connect()];
    await tom.post("/auth/logout");
    expect(await leaving.closed).toBe(4401);
    await staying.flush();
  });
});

test("a change to one user tells that user, and a change of structure tells everyone", async () => {
  const { ada, tom, omar } = await createChatCompany(held.server);
  const [changed, other] = [await tom.connect(), await omar.connect()];
  await ada.patch(`/admin/users/${tom.id}`, { roleIds: [] });
  await changed.waitFor("directory.changed");
  await quiet(held.server, other);
  expect(other.ofType("directory.changed")).toEqual([]);
  await ada.post("/admin/areas", { name: "North" });
  await other.waitFor("directory.changed");
});

test("missed events close every socket, so that apps catch up", async () => {
  const socket = await (await createChatCompany(held.server)).tom.connect();
  held.server.app.core.bus.deliver([{ type: "bus.gap" }]);
  expect(await socket.closed).toBe(1012);
});

describe("bad frames", () => {
  test("each malformed one is refused with its cause, and the socket carries on", async () => {
    const { tom, channelId } = await createChatCompany(held.server);
    const socket = await tom.connect();
    const frames = [
      "{",
      "null",
      "[]",
      Buffer.from("{}"),
      '{"type":"dance"}',
      '{"type":"message.send"}',
      '{"type":"cursor.set"}',
      '{"type":"auth"}',
    ];
    for (const frame of frames) socket.ws.send(frame);
    await socket.flush();
    expect(socket.ofType("error").map(({ code }) => code)).toEqual(frames.map(() => "malformed_frame"));

    const fields = {
      body: "a\0b",
      channelId: 7,
      targetRoleIds: "all",
      replyToId: {},
      seenThrough: "soon",
      asksConfirmation: 1,
    };
    for (const [field, value] of Object.entries(fields))
      expect(await socket.send(channelId, "Hi", { [field]: value })).toMatchObject({
        code: "malformed_frame",
        message: expect.stringContaining(field),
      });
    expect(
      await socket.send(channelId, "Hi", { internal: true, celebration: { amount: 100 } }),
    ).toMatchObject({ type: "message.ack" });
    expect((await socket.waitFor("message.new")).message.kind).toBe("text");
  });

  test("an oversized one closes its own socket only", async () => {
    const { tom, omar, channelId } = await createChatCompany(held.server);
    const [sender, other] = [await tom.connect(), await omar.connect()];
    expect(await sender.send(channelId, "x".repeat(100_000))).toMatchObject({ code: "message_too_long" });
    sender.ws.send("x".repeat(chatLimits.frameBytes + 1));
    expect(await sender.closed).toBe(1009);
    await other.flush();
  });
});

test("after a passing failure, nothing overtakes the send that met it", async () => {
  const { tom, omar, channelId, bodies } = await createChatCompany(held.server);
  const socket = await tom.connect();
  const send = (body: string) => socket.send(channelId, body, { clientId: body });
  const fault = jest
    .spyOn(held.server.app.subjects.chat, "send")
    .mockRejectedValueOnce(new Error("connection lost"));
  const failures = [...(await Promise.all([send("first"), send("second")])), await send("third")];
  fault.mockRestore();
  expect(failures).toMatchObject(Array(3).fill({ code: "server_error", retryAfterMs: expect.any(Number) }));
  await Promise.all(["first", "second", "third"].map(send));
  expect(await bodies(omar)).toEqual(["first", "second", "third"]);
});

test("a reader who stalls is dropped, and others are served", async () => {
  const { tom, omar } = await createChatCompany(held.server);
  const [stalled, other] = [await tom.connect(), await omar.connect()];
  const { hub } = held.server.app;
  stalled.ws.pause();
  await eventually(() => {
    hub.send([tom.id], { type: "error", code: "filler", message: "x".repeat(1_000_000) });
    expect(hub.isConnected(tom.id)).toBe(false);
  });
  await other.flush();
  await stalled.close();
});

test("sockets that never sign in or stop answering are closed, and a quiet live one stays", async () => {
  const { tom, omar } = await createChatCompany(held.server);
  const { core, hub, subjects } = held.server.app;
  const http = createServer().listen(0, "127.0.0.1");
  await once(http, "listening");
  const sockets = acceptSockets(core, http, { hub, ...subjects }, 250);
  const node = { url: `http://127.0.0.1:${(http.address() as AddressInfo).port}` };
  const [live, dead] = [await tom.on(node).connect(), await omar.on(node).connect({ autoPong: false })];
  const stranger = await TestSocket.open(node.url);
  expect([await stranger.closed, await dead.closed]).toEqual([4408, 1006]);
  await live.flush();
  await sockets.close();
  http.close();
});

describe("with the default rate limits", () => {
  let server: TestServer;
  beforeAll(async () => void (server = await TestServer.start({ env: { RATE_LIMIT_FACTOR: "1" } })));
  afterAll(() => server.close());

  test("a flood of sends is cut off in order, with a time to retry, and others carry on", async () => {
    const { tom, omar, channelId, say } = await createChatCompany(server);
    const socket = await tom.connect();
    for (let index = 0; index < 300; index++)
      socket.write({ type: "message.send", clientId: `${index}`, channelId, body: "1" });
    const last = await socket.waitFor("message.rejected", ({ clientId }) => clientId === "299");
    expect(last).toMatchObject({ code: "rate_limited", retryAfterMs: expect.any(Number) });
    expect(socket.ofType("message.ack").map(({ clientId }) => Number(clientId))).toEqual([
      ...Array(100).keys(),
    ]);
    await say(omar, "Still here");
  });

  test("a flood of any frames closes the socket", async () => {
    const socket = await (await createChatCompany(server)).tom.connect();
    for (let index = 0; index < 11_000; index++) socket.write({ type: "ping" });
    expect(await socket.closed).toBe(4429);
    expect(socket.frames.at(-1)).toMatchObject({ type: "error", code: "rate_limited" });
  });

  test("shutting down answers the sends under way first", async () => {
    const { tom, channelId } = await createChatCompany(server);
    const socket = await tom.connect();
    const { chat } = server.app.subjects;
    const { send } = chat;
    let stopped: Promise<void> | undefined;
    jest.spyOn(chat, "send").mockImplementationOnce((...request) => {
      stopped = server.stop();
      return send(...request);
    });
    expect(await socket.send(channelId, "Last one")).toMatchObject({ type: "message.ack" });
    expect(await socket.closed).toBe(1001);
    await stopped;
  });
});
