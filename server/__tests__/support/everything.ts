import sharp from "sharp";
import { eventually, TestClient } from "./client";
import { createCompany, testPassword } from "./company";
import type { TestServer } from "./server";

export async function formWithPicture(fields: Record<string, string>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set(
    "file",
    new Blob([
      await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
        .png()
        .toBuffer(),
    ]),
  );
  return form;
}

/** An invented company with at least one of every kind of record. */
export async function createBusyCompany(server: TestServer) {
  const company = await createCompany(server);
  const { ada, tom, ines, lea, omar, channel, roles, it } = company;
  const area = await ada.post("/admin/areas", { name: "North" });
  const location = await ada.post("/admin/locations", { name: "Harbor", areaId: area.id });
  await ada.patch(`/admin/users/${tom.id}`, { locationId: location.id });
  const term = await ada.post("/admin/glossary", {
    term: "equipo",
    language: "es",
    translations: { en: "team" },
  });
  await server.anonymous.post("/auth/login", {
    email: ada.email,
    password: testPassword,
    device: "Test phone",
  });

  const [inesSocket, leaSocket, tomSocket] = await Promise.all(
    [ines, lea, tom].map((user) => user.connect()),
  );
  const message = await inesSocket.send(channel.id, "Llegó el camión, @Tom");
  await tomSocket.send(channel.id, "On it", { replyToId: message.id });
  await tom.post(`/messages/${message.id}/reactions`, { emoji: "👍" });
  const targeted = await leaSocket.send(channel.id, "Réunion demain matin", {
    targetRoleIds: [roles.member.id],
    asksConfirmation: true,
  });
  await tom.post(`/messages/${targeted.id}/confirm`);
  const dm = await ines.post("/channels/dm", { userId: lea.id });
  const direct = await inesSocket.send(dm.id, "Necesito el sábado libre");
  await Promise.all([inesSocket, leaSocket, tomSocket].map((socket) => socket.close()));

  const ticket = await ines.post(
    "/tickets",
    await formWithPicture({
      clientId: "ticket",
      departmentId: it.id,
      subject: "Escáner roto",
      description: "No enciende",
    }),
  );
  const note = await omar.post(`/tickets/${ticket.id}/notes`, { body: "Check the warranty", internal: true });
  await omar.patch(`/tickets/${ticket.id}`, { assigneeId: omar.id });

  await lea.post("/awards", {
    clientId: "award",
    channelId: channel.id,
    recipientId: tom.id,
    message: "Merci pour ton aide",
    amount: 50,
  });
  const item = await ada.post(
    "/admin/items",
    await formWithPicture({ name: "Cap", priceCoins: "20", stock: "3" }),
  );
  const order = await tom.post("/orders", { clientId: "order", lines: [{ itemId: item.id, qty: 1 }] });
  const newcomer = await company.addUser("Noor");
  return {
    ...company,
    newcomer,
    area,
    location,
    term,
    message,
    targeted,
    dm,
    direct,
    ticket,
    note,
    item,
    order,
  };
}

/** Gives each member's token. */
export async function fillWithEverything(server: TestServer): Promise<Record<string, string>> {
  const { ada, tom, ines, lea, omar } = await createBusyCompany(server);
  return { ada: ada.token!, tom: tom.token!, ines: ines.token!, lea: lea.token!, omar: omar.token! };
}

const memberPaths = [
  "/me",
  "/directory",
  "/channels",
  "/tickets?view=mine",
  "/tickets?view=queue",
  "/notifications",
  "/coins",
  "/orders",
  "/depot/items",
];
const adminPaths = [
  "users",
  "roles",
  "areas",
  "locations",
  "departments",
  "channels",
  "items",
  "orders",
  "glossary",
].map((list) => `/admin/${list}`);

async function readAs(client: TestClient, paths: string[]) {
  const answers: Record<string, unknown> = {};
  const unread = [...paths];
  for (const path of unread) {
    const { body } = await client.request("GET", path);
    answers[path] = Buffer.isBuffer(body) ? body.toString("base64") : body;
    for (const record of body.items ?? []) {
      if (path === "/channels") unread.push(`/channels/${record.id}/messages`);
      if (path.startsWith("/tickets?"))
        unread.push(`/channels/${record.channelId}/messages`, record.photoUrl);
      if (path === "/depot/items") unread.push(record.imageUrl);
    }
  }
  return answers;
}

/** All that these members can read, once every translation that reading asks for has been made. */
export function readEverything(
  server: TestServer,
  tokens: Record<string, string>,
): Promise<Record<string, unknown>> {
  let previous = "";
  return eventually(async () => {
    const answers: Record<string, unknown> = {};
    for (const [name, token] of Object.entries(tokens)) {
      answers[name] = await readAs(
        new TestClient(server, token),
        name === "ada" ? [...memberPaths, ...adminPaths] : memberPaths,
      );
    }
    const current = JSON.stringify(answers);
    const isSteady = current === previous && (await server.app.subjects.translations.backlog()) === 0;
    previous = current;
    if (!isSteady) throw new Error("Translations are still arriving");
    return answers;
  }, 60_000);
}
