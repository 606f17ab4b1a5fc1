import sharp from "sharp";
import {
  createCompany,
  createOrganization,
  eventually,
  TestServer,
  type Company,
} from "../../__tests__/support";
import { notified, numbersIn, pathOf, raise } from "./support";

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await TestServer.start()));
beforeEach(async () => void (company = await createCompany(server)));
afterAll(() => server.close());

function formWith(file: Buffer) {
  const form = new FormData();
  const fields = {
    clientId: "with-photo",
    departmentId: company.it.id,
    subject: "Cracked screen",
    description: "See the photo",
  };
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", new Blob([new Uint8Array(file)], { type: "image/jpeg" }), "photo.jpg");
  return form;
}

describe("a new request", () => {
  it("is open in the department's queue, with a thread for the requester", async () => {
    const { ines, omar, tom, ada, it: department } = company;
    const socket = await omar.connect();
    const ticket = await raise(ines, department, {
      subject: "El escáner no funciona",
      description: "No enciende desde esta mañana.",
    });

    expect(ticket).toMatchObject({
      number: 1,
      status: "open",
      requesterId: ines.id,
      assigneeId: null,
      unreadCount: 0,
      mayWork: false,
    });
    expect(Date.parse(ticket.nextFollowUpAt) - Date.parse(ticket.createdAt)).toBe(24 * 3600_000);
    expect((await omar.get("/tickets?view=queue")).items).toMatchObject([
      { id: ticket.id, unreadCount: 1, mayWork: true },
    ]);
    expect((await ines.get(`/channels/${ticket.channelId}/messages`)).items).toMatchObject([
      { body: ticket.description },
    ]);
    expect(await notified(omar, "ticket.created")).toMatchObject([
      { ticketId: ticket.id, values: { number: 1 } },
    ]);
    expect(await ines.get(`/channels/${ticket.channelId}/ticket`)).toMatchObject({ id: ticket.id });
    expect([await numbersIn(ines, "view=mine"), await numbersIn(tom), await numbersIn(ada)]).toEqual([
      [1],
      [],
      [],
    ]);

    const frame = await socket.waitFor(
      "ticket.updated",
      (each) => each.ticket.localSubject.translationState === "done",
    );
    expect(frame.ticket.localSubject.translations).toEqual({ en: "[en] El escáner no funciona" });
    await socket.close();
  });

  it("goes to the admins' queue when the department has no agent but the requester", async () => {
    const { ada, omar, tom } = company;
    const payroll = await ada.post("/admin/departments", {
      name: "Payroll",
      acceptsTickets: true,
      agentIds: [omar.id],
    });
    expect(await raise(tom, payroll)).toMatchObject({ number: 1, inAdminQueue: false });
    expect(await raise(omar, payroll)).toMatchObject({ number: 2, inAdminQueue: true, mayWork: false });
    expect([await numbersIn(omar), await numbersIn(ada)]).toEqual([[1], [2]]);
    expect(await notified(ada, "ticket.created")).toHaveLength(1);
  });

  it("can be worked by the admin who made it while nobody else could", async () => {
    const { ada, addUser } = await createOrganization(server);
    const ticket = await raise(
      ada,
      await ada.post("/admin/departments", { name: "HR", acceptsTickets: true }),
    );
    expect(await numbersIn(ada)).toEqual([1]);
    expect(await ada.patch(pathOf(ticket), { assigneeId: ada.id })).toMatchObject({ status: "in_progress" });

    const bea = await addUser("Bea", { isAdmin: true });
    expect(await ada.get(pathOf(ticket))).toMatchObject({ mayWork: false, assigneeId: null });
    expect([await numbersIn(ada), await numbersIn(bea)]).toEqual([[], [1]]);
  });

  it("is made once for a clientId, and numbered without gaps, however many arrive at once", async () => {
    const { tom, lea, it: department } = company;
    const tickets = await Promise.all(
      [tom, tom, tom, lea].map((user) => raise(user, department, { clientId: "same" })),
    );
    expect(new Set(tickets.map(({ id }) => id)).size).toBe(2);
    expect(await numbersIn(company.omar, "view=queue&sort=age")).toEqual([1, 2]);
  });

  it("is refused with the field at fault", async () => {
    const { ada, tom, it: department } = company;
    const kitchen = await ada.post("/admin/departments", { name: "Kitchen", acceptsTickets: false });
    const elsewhere = (await createCompany(server)).it;
    const valid = { clientId: "c", departmentId: department.id, subject: "abc", description: "Help" };
    for (const [fields, code, field] of [
      [{ subject: " ab " }, "too_short", "subject"],
      [{ subject: "a".repeat(121) }, "too_long", "subject"],
      [{ description: " " }, "required", "description"],
      [{ departmentId: kitchen.id }, "department_takes_no_tickets", "departmentId"],
      [{ departmentId: elsewhere.id }, "not_found", "departmentId"],
    ] as const)
      expect((await tom.request("POST", "/tickets", { ...valid, ...fields })).body).toMatchObject({
        code,
        field,
      });
    expect(await numbersIn(tom, "view=mine")).toEqual([]);
  });
});

describe("a photo", () => {
  it("is resized, loses its location, and is served only to those who may open the ticket", async () => {
    const { ines, omar, ada, tom } = company;
    const original = await sharp({ create: { width: 3200, height: 2400, channels: 3, background: "teal" } })
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
      .jpeg()
      .toBuffer();
    const { photoUrl } = await ines.post("/tickets", formWith(original));

    for (const reader of [ines, omar, ada]) {
      const { width, height, exif } = await sharp(await reader.get(photoUrl)).metadata();
      expect({ width, height, exif }).toEqual({ width: 1600, height: 1200, exif: undefined });
    }
    expect((await tom.request("GET", photoUrl)).status).toBe(404);
    expect((await server.anonymous.request("GET", photoUrl)).status).toBe(401);
  });

  it("that is no image, or over 15 MB, is refused and makes no ticket", async () => {
    const { ines } = company;
    expect((await ines.request("POST", "/tickets", formWith(Buffer.from("<svg/>")))).body.code).toBe(
      "not_an_image",
    );
    const tooLarge = await ines.request("POST", "/tickets", formWith(Buffer.alloc(15 * 2 ** 20 + 1)));
    expect(tooLarge.body).toMatchObject({ code: "request_too_large", megabytes: 15 });
    expect(await numbersIn(ines, "view=mine")).toEqual([]);
  });
});

describe("/ticket", () => {
  it("makes one ticket and one notification when resent after a restart, and posts nothing in the chat", async () => {
    const { tom, omar, lea, channel } = company;
    const send = async () =>
      (await tom.connect()).send(channel.id, "/ticket IT scanner is dead", { clientId: "c-17" });
    const first = await send();
    await server.restart();
    expect(first).toMatchObject({ type: "message.ack", ticket: { number: 1 } });
    expect(await send()).toEqual(first);

    expect((await omar.get("/tickets?view=queue")).items).toMatchObject([
      { id: first.id, subject: "scanner is dead" },
    ]);
    expect(await notified(omar, "ticket.created")).toHaveLength(1);
    expect((await lea.get(`/channels/${channel.id}/messages`)).items).toEqual([]);
  });

  it("knows a department by the name that the sender's app shows", async () => {
    const { ada, ines, channel } = company;
    const { id } = await ada.post("/admin/departments", { name: "Human Resources", acceptsTickets: true });
    await eventually(async () =>
      expect((await ines.get("/directory")).departments).toContainEqual(
        expect.objectContaining({ localName: "[es] Human Resources" }),
      ),
    );
    const socket = await ines.connect();
    for (const name of ["[es] Human Resources", "HÚMAN resources"]) {
      const ack = await socket.send(channel.id, `/ticket ${name} necesito un día libre`);
      expect(await ines.get(pathOf(ack))).toMatchObject({
        departmentId: id,
        description: "necesito un día libre",
      });
    }
  });

  it("lists the choices for an unknown name, and asks for a missing text", async () => {
    const { tom, channel } = company;
    const socket = await tom.connect();
    expect(await socket.send(channel.id, "/ticket Legal I need advice")).toMatchObject({
      type: "message.rejected",
      code: "ticket_department_unknown",
      message: "Name a department after /ticket: IT.",
    });
    expect(await socket.send(channel.id, "/ticket IT")).toMatchObject({ code: "ticket_text_missing" });
    expect(await numbersIn(tom, "view=mine")).toEqual([]);
  });
});
