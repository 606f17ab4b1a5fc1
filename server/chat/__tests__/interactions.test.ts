import { eventually } from "../../__tests__/support";
import { ScriptedEngine } from "../../translation/__tests__/scripted-engine";
import { createChatCompany, quiet, refusal, useServer } from "./support";

const translate = (sentence: string) => sentence.replace("Entrada a las", "Start at");
const engine = new ScriptedEngine(translate);
const held = useServer({ translation: { engine } });

describe("editing", () => {
  test("an edit made while the first translation runs ends with the new words", async () => {
    const { ines, tom, say, history } = await createChatCompany(held.server);
    let release!: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    engine.answer = (sentence) => released.then(() => translate(sentence));
    const socket = await tom.connect();
    const id = await say(ines, "Entrada a las 8");
    await eventually(() => expect(engine.sentences.join()).toContain("Entrada a las"));
    const edited = await ines.patch(`/messages/${id}`, { body: "Entrada a las 9" });
    release();

    expect(edited).toMatchObject({ body: "Entrada a las 9", editedAt: expect.any(String) });
    await socket.waitFor("message.updated", ({ message }) => message.translations.en === "Start at 9");
    expect(await history(tom)).toMatchObject([{ translations: { en: "Start at 9" } }]);
    expect(JSON.stringify(socket.frames)).not.toContain("Start at 8");
  });

  test("keeps a celebration within its own limit", async () => {
    const { tom, omar, channelId, history } = await createChatCompany(held.server);
    await tom.post("/awards", {
      clientId: "award",
      channelId,
      recipientId: omar.id,
      message: "Thanks",
      amount: 5,
    });
    const [{ id }] = await history(tom);
    expect(await refusal(tom, "PATCH", `/messages/${id}`, { body: "x".repeat(501) })).toBe(
      "400 message_too_long",
    );
  });

  test("is refused for another's message, a deleted one and bad text", async () => {
    const { ada, tom, omar, say } = await createChatCompany(held.server);
    const path = `/messages/${await say(tom, "Mine")}`;
    expect(await refusal(omar, "PATCH", path, { body: "x" })).toBe("403 not_your_message");
    expect(await refusal(ada, "PATCH", path, { body: "x" })).toBe("403 not_your_message");
    expect(await refusal(omar, "DELETE", path)).toBe("403 not_your_message");
    expect(await refusal(tom, "PATCH", path, { body: " " })).toBe("400 message_empty");
    expect(await refusal(tom, "PATCH", path, { body: "x".repeat(4001) })).toBe("400 message_too_long");
    expect((await tom.patch(path, { body: "Mine" })).editedAt).toBeUndefined();
    await ada.delete(path);
    expect(await refusal(tom, "PATCH", path, { body: "x" })).toBe("409 message_deleted");
    expect(await refusal(tom, "POST", `${path}/reactions`, { emoji: "👍" })).toBe("409 message_deleted");
  });
});

test("a quote follows its original's edit, translation and deletion", async () => {
  const { ines, tom, omar, say } = await createChatCompany(held.server);
  const socket = await omar.connect();
  const replyToId = await say(ines, "Entrada a las 6");
  const id = await say(tom, "Noted", { replyToId });
  const quoteBecomes = (fits: (quote: any) => unknown) =>
    socket.waitFor("message.updated", ({ message }) => message.id === id && fits(message.replyTo));
  await ines.patch(`/messages/${replyToId}`, { body: "Entrada a las 7" });
  await quoteBecomes((quote) => quote.translations.en === "Start at 7" && quote.senderName === "Ines");
  await ines.delete(`/messages/${replyToId}`);
  await quoteBecomes((quote) => quote.deleted && quote.body === "");
});

test("deleted text leaves history, previews, quotes, notifications, translations and unread counts", async () => {
  const { ines, tom, omar, channelId, say, history, unread } = await createChatCompany(held.server);
  const socket = await tom.connect();
  const id = await say(ines, "Entrada a las 5 zebra @Tom");
  await socket.waitFor("message.updated");
  await say(omar, "Noted", { replyToId: id });
  expect(await unread(tom)).toBe(2);
  await ines.delete(`/messages/${id}`);

  await socket.waitFor("cursor.updated", ({ unreadCount }) => unreadCount === 1);
  const everything = [
    await history(tom),
    await tom.get("/channels"),
    await tom.get("/notifications"),
    await tom.get("/search?q=zebra"),
    await tom.post("/catch-up", { channels: [{ channelId, version: 0 }] }),
    await held.server.app.subjects.translations
      .stored(held.server.app.core.db, [id])
      .then((texts) => [...texts]),
  ];
  expect(JSON.stringify(everything)).not.toContain("zebra");
  expect(everything[0][1]).toMatchObject({ id, body: "", deletedAt: expect.any(String) });
});

test("reactions made at once are all kept, once each, and can be taken back", async () => {
  const { ines, tom, lea, omar, say, history } = await createChatCompany(held.server);
  const path = `/messages/${await say(tom, "Done")}/reactions`;
  await Promise.all([ines, lea, omar, omar].map((user) => user.post(path, { emoji: "❤️" })));
  expect((await history(tom))[0].reactions["❤️"].sort()).toEqual([ines.id, lea.id, omar.id].sort());
  for (const user of [ines, lea, omar, tom]) await user.post(path, { emoji: "❤️", reacted: false });
  expect((await history(tom))[0].reactions).toBeUndefined();
  expect(await refusal(tom, "POST", path, { emoji: "💩" })).toBe("400 invalid");
});

test("mentions resolve names with spaces and accents, among the channel's members", async () => {
  const { ada, tom, omar, roles, addUser, say, notices } = await createChatCompany(held.server);
  const add = (name: string) => addUser(name, { roleIds: [roles.member.id] });
  const [rosa, otherRosa, zoe, wei] = [
    await add("Rosa Blanco"),
    await add("Rosa Díaz"),
    await add("Zoë O'Neil"),
    await add("王伟"),
  ];
  const outsider = await addUser("Kim");
  const mentionsIn = async (body: string) =>
    (await ada.get(`/messages/${await say(ada, body)}`)).mentions?.map(({ userId, text }: any) => [
      userId,
      text,
    ]) ?? [];

  expect(await mentionsIn("@Rosa.Blanco revisa la caja con @Tom.")).toEqual([
    [rosa.id, "@Rosa.Blanco"],
    [tom.id, "@Tom"],
  ]);
  expect(await mentionsIn("(@rosa diaz) and @Zoë O'Neil's keys")).toEqual([
    [otherRosa.id, "@rosa diaz"],
    [zoe.id, "@Zoë O'Neil"],
  ]);
  expect(await mentionsIn("请@王伟关门")).toEqual([[wei.id, "@王伟"]]);
  expect(await mentionsIn("@Rosa @Kim @Tommy me@Omar https://example.com/@Omar")).toEqual([]);
  expect([await notices(rosa), await notices(outsider), await notices(omar)]).toEqual([
    ["message.mention"],
    [],
    [],
  ]);

  await ada.patch(`/messages/${await say(ada, "@Rosa Blanco")}`, { body: "@Rosa Blanco and @Omar" });
  expect([(await notices(rosa)).length, (await notices(omar)).length]).toEqual([2, 1]);
});

test("a channel lists its members by name, with their roles and languages", async () => {
  const { tom, roles, channelId, addUser } = await createChatCompany(held.server);
  const page = await tom.get(`/channels/${channelId}/members?limit=2`);
  expect(page).toMatchObject({
    total: 6,
    items: [{ displayName: "Ada" }, { language: "es", roleIds: [roles.member.id] }],
  });
  expect(await refusal(await addUser("Kim"), "GET", `/channels/${channelId}/members`)).toBe(
    "404 channel_not_found",
  );
});

test("a ticket's thread is for its requester, agents and admins, and its notes never reach the requester", async () => {
  const { ada, ines, tom, omar, priya, post, openThread, bodies, summary } = await createChatCompany(
    held.server,
  );
  const channelId = await openThread(priya.id);
  const [requester, agent] = [await priya.connect(), await omar.connect()];
  await post(priya.id, { channelId, body: "My scanner" });
  const note = await post(omar.id, { channelId, body: "zebra-41 @Priya", internal: true });
  await quiet(held.server, requester, agent);

  expect(JSON.stringify(requester.frames)).not.toContain(note.id);
  expect(agent.ofType("message.new")).toHaveLength(2);
  expect([await bodies(priya, channelId), (await bodies(ada, channelId)).length]).toEqual([
    ["My scanner"],
    2,
  ]);
  expect(await priya.get(`/channels/${channelId}`)).toMatchObject({
    unreadCount: 0,
    lastMessage: { body: "My scanner" },
  });
  expect(await summary(priya, channelId)).toBeUndefined();
  expect(await refusal(priya, "GET", `/messages/${note.id}`)).toBe("404 not_found");
  expect(await requester.send(channelId, "?", { replyToId: note.id })).toMatchObject({
    code: "quote_not_found",
  });
  await expect(post(priya.id, { channelId, body: "Mine", internal: true })).rejects.toThrow("may not");
  expect(await refusal(omar, "DELETE", `/messages/${note.id}`)).toBe("409 message_not_editable");
  for (const user of [ines, tom])
    expect(await refusal(user, "GET", `/channels/${channelId}/messages`)).toBe("404 channel_not_found");
});
