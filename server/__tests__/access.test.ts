import { createOrganization, TestServer, TestSocket, type TestClient } from "./support";
import { accessTable, addressOf, callers, type CallerName } from "./support/access-table";
import { createBusyCompany } from "./support/everything";

jest.setTimeout(120_000);

let server: TestServer;
let company: Awaited<ReturnType<typeof createBusyCompany>>;
let clients: Record<CallerName, TestClient>;

beforeAll(async () => {
  server = await TestServer.start();
  company = await createBusyCompany(server);
  const { tom, ines, lea, omar, ada, priya } = company;
  await ada.patch(`/admin/users/${priya.id}`, { status: "deactivated" });
  const outsider = (await createOrganization(server)).ada;
  clients = { signedOut: server.anonymous, deactivated: priya, outsider, tom, ines, lea, omar, ada };
  await server.app.subjects.chat.indexMessages();
});
afterAll(() => server.close());

/** Words from the company's records, and who alone may ever be sent them. */
const secrets: Record<string, CallerName[]> = {
  warranty: ["omar", "ada"],
  sábado: ["ines", "lea"],
  Réunion: ["lea", "ines", "tom"],
  enciende: ["ines", "omar", "ada"],
  "camión|Harbor|Omar|equipo": ["tom", "ines", "lea", "omar", "ada"],
  "argon2|passwordHash": [],
};

function leaksIn(answer: unknown, caller: CallerName) {
  const text = JSON.stringify(answer);
  return Object.entries(secrets).flatMap(([word, knowers]) =>
    !knowers.includes(caller) && new RegExp(word).test(text) ? [`was sent "${word}"`] : [],
  );
}

const hasNoSession = (caller: CallerName) => caller === "signedOut" || caller === "deactivated";

test("every route has a row in the access table", () => {
  const tabled = new Set(accessTable(company).map((row) => row.route));
  expect([...tabled].sort()).toEqual(server.app.routes.map(({ method, path }) => `${method} ${path}`).sort());
});

test("every frame is taken only from those who may send it", async () => {
  const { channel, dm, ticket, roles, direct, targeted } = company;
  const staff = ["tom", "ines", "lea", "omar", "ada"];
  const sends: [allowed: string[], channelId: string, body: string, extra?: Record<string, unknown>][] = [
    [staff, channel.id, "Hello"],
    [["ines", "lea"], dm.id, "Hello"],
    [["ines", "omar", "ada"], ticket.channelId, "Hello"],
    [["ada"], channel.id, "Hello", { targetRoleIds: [roles.leader.id] }],
    [["ines", "lea", "tom"], channel.id, "Hello", { replyToId: targeted.id }],
    [[], channel.id, "Hello", { replyToId: direct.id }],
    [["ada"], channel.id, "/user Tom"],
    [staff, channel.id, "/ticket IT the printer is jammed"],
  ];
  const faults: string[] = [];
  const sockets = new Map<CallerName, TestSocket>();
  for (const caller of callers) {
    if (!hasNoSession(caller)) {
      sockets.set(caller, await clients[caller].connect());
      continue;
    }
    for (const frame of [
      { type: "message.send", clientId: "a", channelId: channel.id, body: "Hi" },
      { type: "cursor.set", channelId: dm.id, messageId: direct.id },
    ]) {
      const socket = await TestSocket.open(server.url);
      if (clients[caller].token) socket.write({ type: "auth", token: clients[caller].token });
      socket.write(frame);
      expect(await socket.closed).toBe(4401);
      expect(socket.frames).toMatchObject([{ code: "signed_out" }]);
    }
  }
  for (const [caller, socket] of sockets) {
    for (const [allowed, channelId, body, extra] of sends) {
      const answer = await socket.send(channelId, body, extra);
      if ((answer.type !== "message.rejected") !== allowed.includes(caller))
        faults.push(`${caller} ${body} ${JSON.stringify(extra)}: ${answer.code ?? answer.type}`);
    }
    socket.write({ type: "cursor.set", channelId: dm.id, messageId: direct.id });
    if (caller !== "ines" && caller !== "lea")
      expect((await socket.waitFor("error")).code).toMatch(/not_found/);
  }
  await server.settled();
  for (const [caller, socket] of sockets) {
    await socket.flush();
    faults.push(...leaksIn(socket.frames, caller).map((leak) => `${caller} ${leak}`));
  }
  expect(faults).toEqual([]);
});

test("every route answers those who may call it, refuses the rest, and leaks nothing", async () => {
  const faults: string[] = [];
  for (const row of accessTable(company)) {
    const refusedFirst = callers.toSorted(
      (a, b) => Number(row.allowed.includes(a)) - Number(row.allowed.includes(b)),
    );
    for (const caller of refusedFirst) {
      const { status, body } = await clients[caller].request(...addressOf(row), row.body);
      // A body that names another organization's record is a bad field rather than a missing page.
      const refusals = hasNoSession(caller)
        ? [401]
        : caller === "outsider" && row.body && !row.id
          ? [400, 404]
          : (row.refusedWith ?? [403, 404]);
      const expected = row.allowed.includes(caller) ? (row.status ? [row.status] : [200, 204]) : refusals;
      const problems = [
        ...(expected.includes(status) ? [] : [`got ${status} ${body.code ?? ""}`]),
        ...leaksIn(body, caller),
      ];
      faults.push(...problems.map((problem) => `${row.route}: ${caller} ${problem}`));
    }
  }
  expect(faults).toEqual([]);
});
