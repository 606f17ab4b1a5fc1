import { sql } from "kysely";
import { eventually, type TestClient } from "../../__tests__/support";
import { ScriptedEngine } from "../../translation/__tests__/scripted-engine";
import { createChatCompany, refusal, useServer } from "./support";

const engine = new ScriptedEngine((sentence) =>
  sentence.replace("médica", "medical").replace("congelador", "freezer"),
);
const held = useServer({ translation: { engine } });

const search = (searcher: TestClient, q: string, more = "") =>
  searcher.get(`/search?q=${encodeURIComponent(q)}${more}`);
const found = async (searcher: TestClient, q: string, more = "") =>
  (await search(searcher, q, more)).items.map(({ id }: any) => id);

test("finds a message by its original or its translation, whatever the case and accents", async () => {
  const { ines, tom, say } = await createChatCompany(held.server);
  const id = await say(ines, "Llegó el congelador nuevo");
  for (const q of ["LLEGO", "nuevo congelador", "congel"]) expect(await found(tom, q)).toEqual([id]);
  await eventually(async () => expect(await found(tom, "Freezer")).toEqual([id]));
  expect((await search(tom, "llegó")).items).toMatchObject([
    { channelKind: "role", translationState: "done" },
  ]);
  expect(await found(tom, "congelador viejo")).toEqual([]);
});

test.each([
  ["明天的会议改到九点", ["会议", "会议改到", "九"], ["会九"]],
  ["请用iPad结账", ["ipad", "结账"], ["账结"]],
  ["Морозильник сломан", ["МОРОЗИЛЬНИК"], ["исправен"]],
  ["الاجتماع غدًا", ["غدا"], ["اليوم"]],
  ["कल बैठक है", ["बैठक"], ["बैठो"]],
  ["Đóng cửa lúc 9 giờ", ["dong cua"], ["10"]],
])("finds words in %s", async (body, hits, misses) => {
  const { tom, say } = await createChatCompany(held.server);
  const id = await say(tom, body);
  for (const q of hits) expect([q, await found(tom, q)]).toEqual([q, [id]]);
  for (const q of misses) expect([q, await found(tom, q)]).toEqual([q, []]);
});

test("gives no hit, snippet or count of what the searcher may not see", async () => {
  const { ada, ines, tom, lea, omar, roles, say, post, openThread } = await createChatCompany(held.server);
  const outsider = await createChatCompany(held.server);
  await ada.post("/admin/departments", { name: "HR", acceptsTickets: true, agentIds: [tom.id] });
  const channelId = await openThread(ines.id);
  const request = (await post(ines.id, { channelId, body: "Baja médica" })).id;
  const note = (await post(omar.id, { channelId, body: "Check the medical form", internal: true })).id;
  const targeted = await say(lea, "Visite medical", { targetRoleIds: [roles.agent.id] });
  const direct = await say(ines, "Cita médica", {}, (await ines.post("/channels/dm", { userId: lea.id })).id);

  await eventually(async () => expect(await found(ines, "medical")).toEqual([direct, request]));
  expect(await found(omar, "medical")).toEqual([targeted, note, request]);
  expect(await found(ada, "medical")).toEqual([note, request]);
  expect(await found(lea, "medical")).toEqual([direct, targeted]);
  expect(await found(omar, "medical", `&channelId=${channelId}`)).toEqual([note, request]);
  for (const searcher of [tom, outsider.ada])
    for (const q of ["médica", "medical"])
      expect(await search(searcher, q, "&limit=1")).toEqual({ items: [], nextCursor: null });
  expect((await search(ines, "form", "&limit=1")).items).toEqual([]);
  expect(await refusal(tom, "GET", `/search?q=baja&channelId=${channelId}`)).toBe("404 channel_not_found");
});

test("follows edits, deletions and changes of membership", async () => {
  const { ada, tom, omar, say } = await createChatCompany(held.server);
  const [edited, deleted] = [await say(tom, "apples"), await say(tom, "apples too")];
  expect(await found(omar, "apples")).toEqual([deleted, edited]);
  await tom.patch(`/messages/${edited}`, { body: "pears" });
  await tom.delete(`/messages/${deleted}`);
  expect([await found(omar, "apples"), await found(omar, "pears")]).toEqual([[], [edited]]);
  await ada.patch(`/admin/users/${omar.id}`, { roleIds: [] });
  expect(await found(omar, "pears")).toEqual([]);
});

test("pages newest first across conversations", async () => {
  const { tom, omar, channelId, say } = await createChatCompany(held.server);
  const direct = (await tom.post("/channels/dm", { userId: omar.id })).id;
  const ids = [];
  for (const id of [channelId, direct, channelId, direct, direct])
    ids.unshift(await say(tom, "stock", {}, id));
  const paged = [];
  for (let cursor: string | null = ""; cursor !== null;) {
    const page = await search(omar, "stock", `&limit=2&cursor=${cursor}`);
    paged.push(...page.items.map(({ id }: any) => id));
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(ids);
});

test("takes query syntax as plain text", async () => {
  const { tom, say } = await createChatCompany(held.server);
  const id = await say(tom, "salt or pepper");
  for (const q of [`"salt" OR`, "salt:* & !(pepper'", "salt\\ -pepper*"])
    expect(await found(tom, q)).toEqual([id]);
  for (const q of ["%", "§", "👍", "x".repeat(200)]) expect(await found(tom, q)).toEqual([]);
  expect(await refusal(tom, "GET", "/search?q=")).toBe("400 required");
});

test("an emptied index is rebuilt at start", async () => {
  const { tom, say } = await createChatCompany(held.server);
  const id = await say(tom, "447");
  await held.server.app.subjects.chat.indexMessages();
  await held.server.app.core.transact(async ({ db }) => {
    await sql`delete from "messageSearch"`.execute(db);
    await db.deleteFrom("searchProgress").execute();
  });
  expect(await found(tom, "447")).toEqual([]);
  await held.server.restart();
  await eventually(async () => expect(await found(tom, "447")).toEqual([id]));
});
