import { setTimeout as sleep } from "node:timers/promises";
import { eventually } from "../../__tests__/support";
import { createChatCompany, quiet, refusal, useServer } from "./support";

const held = useServer();

describe("sending", () => {
  test("a message is never acknowledged into a channel that is being deleted", async () => {
    const { ada, tom } = await createChatCompany(held.server);
    const { core, subjects } = held.server.app;
    const addChannel = async () =>
      (await ada.post("/admin/channels", { name: "Pop-up", memberIds: [tom.id] })).id;

    const channelId = await addChannel();
    const roster = await core.rosters.current((await tom.get("/me")).orgId);
    await ada.delete(`/admin/channels/${channelId}`);
    const draft = { clientId: "late", channelId, body: "Anyone here?" };
    await expect(
      core.transact((tx) => subjects.chat.post(tx, { user: roster.users.get(tom.id), roster }, draft)),
    ).rejects.toMatchObject({ body: { code: "channel_not_found" } });

    const socket = await tom.connect();
    for (let round = 0; round < 15; round++) {
      const id = await addChannel();
      const [deletion, answer] = await Promise.all([
        ada.request("DELETE", `/admin/channels/${id}`),
        sleep(round).then(() => socket.send(id, "Anyone here?")),
      ]);
      expect(answer.type).toBe(deletion.status === 204 ? "message.rejected" : "message.ack");
    }
  });

  test("each member gets a message once, and then its translation", async () => {
    const { ines, tom, channelId, history, summary } = await createChatCompany(held.server);
    const [writer, reader] = [await ines.connect(), await tom.connect()];
    const { id } = await writer.send(channelId, "La reunión es mañana");

    const { message: translated } = await reader.waitFor("message.updated");
    expect(translated).toMatchObject({
      id,
      translations: { en: "[en] La reunión es mañana" },
      translationState: "done",
    });
    const arrivals = reader.ofType("message.new").map(({ message }) => message);
    expect(arrivals).toMatchObject([
      { id, senderName: "Ines", sourceLang: "es", translationState: "pending" },
    ]);
    expect(translated.version).toBeGreaterThan(arrivals[0].version);
    expect((await summary(tom)).lastMessage.translations).toEqual(translated.translations);
    expect(await history(ines)).toMatchObject([{ translations: {}, translationState: "not_needed" }]);
  });

  test("a retry after a restart is acknowledged with the same id, and posts and notifies once", async () => {
    const { lea, tom, say, bodies, notices, toMembers } = await createChatCompany(held.server);
    const id = await say(lea, "Inventaire ce soir", { clientId: "c-17", ...toMembers });
    await held.server.restart();
    expect(await say(lea, "Inventaire ce soir", { clientId: "c-17", ...toMembers })).toBe(id);
    expect(await bodies(tom)).toEqual(["Inventaire ce soir"]);
    expect(await notices(tom)).toEqual(["message.targeted"]);
  });

  test("a retry is acknowledged even after its sender has left the channel", async () => {
    const { ada, tom, channelId, say } = await createChatCompany(held.server);
    const id = await say(tom, "Bye", { clientId: "last" });
    await ada.patch(`/admin/users/${tom.id}`, { roleIds: [] });
    expect(await say(tom, "Bye", { clientId: "last" })).toBe(id);
    expect(await (await tom.connect()).send(channelId, "Hello?")).toMatchObject({
      code: "channel_not_found",
    });
  });

  test("a burst keeps its order, with one answer each, repeats and refusals included", async () => {
    const { tom, omar, channelId, bodies } = await createChatCompany(held.server);
    const socket = await tom.connect();
    const sends = ["a", "b", "b", " ", "/celebrate", "c", "/shrug", "a"];
    for (const body of sends) socket.write({ type: "message.send", clientId: body, channelId, body });
    const answers = () => socket.frames.filter(({ clientId }) => clientId);
    await eventually(() => expect(answers().map(({ clientId }) => clientId)).toEqual(sends));
    expect(answers()[1].id).toBe(answers()[2].id);
    expect(answers().flatMap(({ code }) => code ?? [])).toEqual(["message_empty", "command_needs_app"]);
    expect(await bodies(omar)).toEqual(["a", "b", "c", "/shrug"]);
  });

  test("two people may use the same clientId", async () => {
    const { tom, omar, say } = await createChatCompany(held.server);
    expect(await say(tom, "one", { clientId: "1" })).not.toBe(await say(omar, "two", { clientId: "1" }));
  });

  test("an answer follows its question when the server's clock steps back", async () => {
    const { ines, tom, say, bodies, unread } = await createChatCompany(held.server);
    await say(ines, "¿Quién cierra?");
    held.server.clock.advance(-2000);
    await say(tom, "I do");
    expect(await bodies(ines)).toEqual(["¿Quién cierra?", "I do"]);
    expect(await unread(ines)).toBe(1);
  });

  test("text is kept as typed, up to 4,000 characters of any kind", async () => {
    const { tom, channelId, say, bodies } = await createChatCompany(held.server);
    const texts = ["Tasks:\n\n- sweep\n", `'; "\\u0000" </b> $1 ?`, "123", "null", "🚚".repeat(4000)];
    for (const text of texts) await say(tom, text);
    await say(tom, "half \ud83d");
    expect(await bodies(tom)).toEqual([...texts, "half \ufffd"]);
    const socket = await tom.connect();
    expect(await socket.send(channelId, "x".repeat(4001))).toMatchObject({
      code: "message_too_long",
      max: 4000,
    });
    expect(await socket.send(channelId, "\u200b \n")).toMatchObject({ code: "message_empty" });
  });

  test("another organization's channel and messages do not exist", async () => {
    const { tom, channelId, say } = await createChatCompany(held.server);
    const { ada: stranger } = await createChatCompany(held.server);
    const id = await say(tom, "Ours");
    expect(await (await stranger.connect()).send(channelId, "Hi")).toMatchObject({
      code: "channel_not_found",
    });
    expect(await refusal(stranger, "GET", `/channels/${channelId}/messages`)).toBe("404 channel_not_found");
    expect(await refusal(stranger, "DELETE", `/messages/${id}`)).toBe("404 not_found");
    expect(await refusal(stranger, "POST", "/channels/dm", { userId: tom.id })).toBe("404 not_found");
  });
});

describe("unread counts", () => {
  test("a user's own message is never unread, on any of their devices", async () => {
    const { ines, tom, channelId, say, unread } = await createChatCompany(held.server);
    await say(ines, "uno");
    await say(ines, "dos");
    expect(await unread(tom)).toBe(2);
    const devices = [await tom.connect(), await tom.connect()];
    await devices[0]!.send(channelId, "On my way");
    await quiet(held.server, ...devices);
    for (const device of devices)
      expect(device.ofType("cursor.updated")).toMatchObject([{ channelId, unreadCount: 0 }]);
    expect(await unread(tom)).toBe(0);
    await say(tom, "Here");
    expect(await unread(tom)).toBe(0);
  });

  test("a queued message leaves unread what came after it was written", async () => {
    const { ines, tom, channelId, say, unread, history } = await createChatCompany(held.server);
    await say(ines, "visto");
    const [{ createdAt: seenThrough }] = await history(tom);
    for (const body of ["uno", "dos", "tres"]) await say(ines, body);
    const socket = await tom.connect();
    await socket.send(channelId, "Written with nothing seen", { seenThrough: null });
    expect(await unread(tom)).toBe(4);
    await socket.send(channelId, "On my way", { seenThrough });
    expect(await socket.waitFor("cursor.updated")).toMatchObject({ lastReadAt: seenThrough, unreadCount: 3 });
    expect(await unread(tom)).toBe(3);
  });

  test("a cursor moves only forward, by request or by frame, and only to a message of its channel", async () => {
    const { ines, tom, channelId, say, unread } = await createChatCompany(held.server);
    const ids = [await say(ines, "uno"), await say(ines, "dos"), await say(ines, "tres")];
    const path = `/channels/${channelId}/cursor`;
    expect(await tom.put(path, { messageId: ids[1] })).toMatchObject({ unreadCount: 1 });
    expect(await tom.put(path, { messageId: ids[0] })).toMatchObject({ unreadCount: 1 });
    const elsewhere = await say(ines, "hola", {}, (await ines.post("/channels/dm", { userId: tom.id })).id);
    expect(await refusal(tom, "PUT", path, { messageId: elsewhere })).toBe("404 not_found");
    const socket = await tom.connect();
    socket.write({ type: "cursor.set", channelId, messageId: ids[2] });
    await socket.waitFor("cursor.updated", ({ unreadCount }) => unreadCount === 0);
    expect(await unread(tom)).toBe(0);
  });
});

describe("direct messages", () => {
  test("two people share one, which admins cannot open", async () => {
    const { ada, ines, tom, say, summary, notices } = await createChatCompany(held.server);
    const socket = await tom.connect();
    const [mine, theirs] = await Promise.all([
      ines.post("/channels/dm", { userId: tom.id }),
      tom.post("/channels/dm", { userId: ines.id }),
    ]);
    expect(theirs).toMatchObject({ id: mine.id, kind: "dm", name: "Ines" });
    expect((await socket.waitFor("channel.updated")).channel.id).toBe(mine.id);
    const id = await say(ines, "Hola @Tom", {}, mine.id);
    expect(await summary(tom, mine.id)).toMatchObject({ unreadCount: 1, lastMessage: { id } });
    expect(await notices(tom)).toEqual(["message.direct"]);
    expect(await refusal(ada, "GET", `/channels/${mine.id}/messages`)).toBe("404 channel_not_found");
    expect(await refusal(ada, "DELETE", `/messages/${id}`)).toBe("404 not_found");
  });

  test("not with oneself, nor to someone deactivated, whose past messages remain", async () => {
    const { ada, ines, tom, say, bodies } = await createChatCompany(held.server);
    expect(await refusal(tom, "POST", "/channels/dm", { userId: tom.id })).toBe("422 dm_with_self");
    const { id } = await ines.post("/channels/dm", { userId: tom.id });
    await say(tom, "Goodbye", {}, id);
    await ada.patch(`/admin/users/${tom.id}`, { status: "deactivated" });
    expect(await (await ines.connect()).send(id, "¿Tom?")).toMatchObject({ code: "recipient_deactivated" });
    expect(await refusal(ada, "POST", "/channels/dm", { userId: tom.id })).toBe("409 recipient_deactivated");
    expect(await bodies(ines, id)).toEqual(["Goodbye"]);
  });
});

describe("history and catch-up", () => {
  async function withMessages(count: number) {
    const company = await createChatCompany(held.server);
    const socket = await company.tom.connect();
    const numbers = Array.from({ length: count }, (_, index) => String(index));
    for (const body of numbers)
      socket.write({ type: "message.send", clientId: body, channelId: company.channelId, body });
    await eventually(() => expect(socket.ofType("message.ack")).toHaveLength(count));
    return { ...company, ids: socket.ofType("message.ack").map(({ id }) => id) };
  }
  const numbersOn = (page: any) => page.items.map(({ body }: any) => Number(body));

  test("pages lead both ways from any message", async () => {
    const { omar, channelId, ids } = await withMessages(12);
    const page = (query: string) => omar.get(`/channels/${channelId}/messages?limit=4&${query}`);
    const newest = await page("");
    expect([numbersOn(newest), newest.newerCursor]).toEqual([[11, 10, 9, 8], null]);
    const around = await page(`around=${ids[5]}`);
    expect(numbersOn(around)).toEqual([6, 5, 4, 3]);
    expect(await page(`aroundTime=${Date.parse(around.items[2].createdAt)}`)).toEqual(around);
    const older = await page(`cursor=${around.nextCursor}`);
    expect([numbersOn(older), older.nextCursor]).toEqual([[2, 1, 0], null]);
    expect(numbersOn(await page(`cursor=${older.newerCursor}`))).toEqual([6, 5, 4, 3]);
    const newer = await page(`cursor=${around.newerCursor}`);
    expect(numbersOn(newer)).toEqual([10, 9, 8, 7]);
    const last = await page(`cursor=${newer.newerCursor}`);
    expect([numbersOn(last), last.newerCursor]).toEqual([[11], null]);
    expect(await refusal(omar, "GET", `/channels/${channelId}/messages?cursor=x`)).toBe("400 invalid");
  });

  test("catch-up brings new messages and changes to old ones, and says what is gone", async () => {
    const { omar, tom, channelId, ids, say, history } = await withMessages(3);
    const [{ version }] = await history(omar);
    const catchUp = async (...channels: object[]) => (await omar.post("/catch-up", { channels })).channels;
    expect(await catchUp({ channelId, version })).toEqual([]);
    await tom.patch(`/messages/${ids[0]}`, { body: "10" });
    await say(tom, "3");
    expect(await catchUp({ channelId, version }, { channelId: "other", version: 0 })).toMatchObject([
      { channelId: "other", outcome: "gone" },
      { channelId, outcome: "changes", messages: [{ body: "3" }, { body: "10" }] },
    ]);
  });

  test("after a long absence, counts stop at 1,000 and catch-up starts again from the newest page", async () => {
    const { omar, channelId, unread } = await withMessages(1001);
    expect(await unread(omar)).toBe(1000);
    const { channels } = await omar.post("/catch-up", { channels: [{ channelId, version: 0 }] });
    expect(channels).toMatchObject([{ outcome: "reset", nextCursor: expect.any(String) }]);
    expect(channels[0].messages[0].body).toBe("1000");
  });
});
