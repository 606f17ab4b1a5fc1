import fc from "fast-check";
import { TestServer } from "./support";
import { accessTable, addressOf } from "./support/access-table";
import { createBusyCompany } from "./support/everything";

jest.setTimeout(180_000);

let server: TestServer;
let company: Awaited<ReturnType<typeof createBusyCompany>>;
beforeEach(async () => {
  server = await TestServer.start();
  company = await createBusyCompany(server);
});
afterEach(() => server.close());

const seed = Number(process.env.SEED ?? 20270106);
const awkward = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.constantFrom<unknown>(
      null,
      "",
      " ",
      "\0",
      "\ud800",
      "'\"%_\\*:&|(",
      "__proto__",
      "constructor",
      "x".repeat(5000),
      "😀".repeat(60),
      -1,
      0,
      0.5,
      2 ** 31,
      2 ** 53,
      1e308,
      true,
      [],
      [null],
      [[]],
      ["constructor"],
      {},
      { constructor: "x" },
      { toString: 1 },
      [{}],
    ),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);
const asText = (value: unknown) =>
  encodeURIComponent((typeof value === "string" ? value : JSON.stringify(value)).toWellFormed());
const errorsLogged = () => server.logLines.filter((line) => JSON.parse(line).level >= 50).slice(0, 5);

test("no malformed request gives a 500", async () => {
  const faults: string[] = [];
  const table = accessTable(company).filter(
    ({ route, allowed }) => allowed.length > 0 && route !== "POST /auth/logout",
  );
  for (const [index, row] of table.entries()) {
    const route = server.app.routes.find(({ method, path }) => `${method} ${path}` === row.route)!;
    const client = company[row.allowed.findLast((name) => name !== "outsider") as "ada"];
    const fieldsOf = (schema: any) => Object.keys(schema?.fields ?? {});
    const mutations = [
      ...fieldsOf(route.body).map((field) => (value: unknown) => ({
        ...row,
        body: { ...row.body, [field]: value },
      })),
      ...fieldsOf(route.query).map((field) => (value: unknown) => ({
        ...row,
        query: `${field}=${asText(value)}`,
      })),
      ...(fieldsOf(route.query).includes("cursor")
        ? [
            (value: unknown) => ({
              ...row,
              query: `${row.query ?? ""}&cursor=${Buffer.from(JSON.stringify([value])).toString("base64url")}`,
            }),
          ]
        : []),
      ...(row.id ? [(value: unknown) => ({ ...row, id: asText(value) })] : []),
      ...(route.method === "GET"
        ? []
        : [
            (value: any) => ({ ...row, body: value }),
            (value: unknown) => ({ ...row, body: Buffer.from(asText(value)) }),
          ]),
    ];
    for (const [position, mutate] of mutations.entries()) {
      for (const value of fc.sample(awkward, {
        seed: seed + index * 100 + position,
        numRuns: Number(process.env.RUNS ?? 4),
      })) {
        const request = mutate(value);
        const { status, body } = await client.request(...addressOf(request), request.body);
        if (status >= 500 || (status >= 400 && !(body.code && body.message)))
          faults.push(
            `${status} ${addressOf(request).join(" ").slice(0, 200)} ${JSON.stringify(request.body)?.slice(0, 200)}`,
          );
      }
    }
  }
  expect(faults.slice(0, 20)).toEqual([]);
  expect(errorsLogged()).toEqual([]);
});

test("no malformed frame gives a server error, and the socket carries on", async () => {
  const { lea, channel, roles, message, area } = company;
  const send = {
    type: "message.send",
    channelId: channel.id,
    body: "Salut",
    targetRoleIds: [roles.member.id],
    targetAreaId: area.id,
    asksConfirmation: true,
    seenThrough: null,
  };
  const frames = [
    send,
    { type: "message.send", channelId: channel.id, body: "Oui", replyToId: message.id },
    { type: "cursor.set", channelId: channel.id, messageId: message.id },
    { type: "auth", token: lea.token },
  ];
  const socket = await lea.connect();

  for (const [index, value] of fc.sample(awkward, { seed, numRuns: 40 }).entries()) {
    socket.write(value as object);
    socket.ws.send(asText(value), { binary: index % 2 === 0 });
    for (const command of ["/ticket", "/ticket IT", "/user", "@"])
      socket.write({
        type: "message.send",
        clientId: `${command}${index}`,
        channelId: channel.id,
        body: `${command} ${typeof value === "string" ? value : asText(value)}`,
      });
    for (const frame of frames) {
      for (const field of [...Object.keys(frame), "clientId"])
        socket.write({ ...frame, clientId: `${field}${index}`, [field]: value });
    }
  }

  expect(await socket.send(channel.id, "Toujours là")).toMatchObject({ type: "message.ack" });
  expect(socket.frames.filter((frame) => frame.code === "server_error")).toEqual([]);
  expect(errorsLogged()).toEqual([]);
});
