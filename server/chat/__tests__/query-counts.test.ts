import { createOrganization } from "../../__tests__/support";
import { useServer } from "./support";

const held = useServer();

/** Chat's own statements while `act` runs. Background work on other tables is left out. */
async function statementsOf(act: () => Promise<unknown>) {
  await held.server.settled();
  held.server.queries.length = 0;
  await act();
  await held.server.settled();
  return held.server.queries.filter((sql) => /\b(messages|conversations|readCursors|recipients)\b/.test(sql))
    .length;
}

async function createSite(channelCount: number) {
  // The search indexer would add statements of its own.
  await held.server.app.subjects.chat.stop!();
  const { ada, addUser } = await createOrganization(held.server);
  const tom = await addUser("Tom");
  const socket = await ada.connect();
  const channelIds: string[] = [];
  for (let index = 0; index < channelCount; index++) {
    const { id } = await ada.post("/admin/channels", {
      name: `Store ${index}`,
      kind: "location",
      memberIds: [ada.id, tom.id],
    });
    await socket.send(id, "Answer", { replyToId: (await socket.send(id, "Question")).id });
    channelIds.push(id);
  }
  return { tom, socket, channelIds };
}

test.each([1, 12])("reads take the same statements with %i channels", async (channelCount) => {
  const { tom, channelIds } = await createSite(channelCount);
  const channels = channelIds.map((channelId) => ({ channelId, version: 0 }));
  expect({
    list: await statementsOf(() => tom.get("/channels")),
    history: await statementsOf(() => tom.get(`/channels/${channelIds[0]}/messages`)),
    catchUp: await statementsOf(() => tom.post("/catch-up", { channels })),
  }).toEqual({ list: 5, history: 2, catchUp: 3 });
});

test("a send takes three statements, and sends that arrive together share them", async () => {
  const { socket, channelIds } = await createSite(3);
  expect(await statementsOf(() => socket.send(channelIds[0]!, "One"))).toBe(3);
  const burst = await statementsOf(async () => {
    for (let index = 0; index < 60; index++)
      socket.write({
        type: "message.send",
        clientId: `burst-${index}`,
        channelId: channelIds[index % 3],
        body: "More",
      });
    await socket.waitFor("message.ack", ({ clientId }) => clientId === "burst-59");
  });
  expect(burst).toBeLessThan(60);
});
