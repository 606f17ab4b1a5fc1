import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { createCompany, eventually, postgresUrl, TestServer, type Company } from "../../__tests__/support";
import { day, hour, minute } from "../../platform/clock";
import { mailLine } from "../../platform/wording";
import { mailRetryMs, sendDigests } from "../digest";
import { createPushGateway, type PushPayload } from "../push-gateway";

let mails: { to: string; subject: string; text: string }[];
let isRefusing = false;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onRcptTo: (_address, _session, done) => done(isRefusing ? new Error("Try later") : undefined),
  async onData(stream, { envelope }, done) {
    const { subject, text } = await simpleParser(stream);
    mails.push({ to: envelope.rcptTo[0].address, subject, text });
    done();
  },
});

let server: TestServer;
let company: Company;
let env: Record<string, string>;
beforeAll(async () => {
  await new Promise<void>((resolve) => smtp.listen(0, "127.0.0.1", resolve));
  const { port } = smtp.server.address() as AddressInfo;
  env = {
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    SMTP_FROM: "chat@example.com",
    PUBLIC_URL: "https://chat.example.com",
  };
  server = await TestServer.start({ env });
});
afterAll(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});
beforeEach(async () => {
  mails = [];
  company = await createCompany(server, { timeZone: "Asia/Tokyo" });
});

const run = (node = server) => sendDigests(node.app.core, node.app.subjects.chat);
async function runAfter(milliseconds: number) {
  server.clock.advance(milliseconds);
  await run();
}

function remind(userId: string, numbers: number[], kind: PushPayload["kind"] = "ticket.follow_up") {
  const pushes = numbers.map((number) => ({
    userIds: [userId],
    payload: { orgId: company.orgId, kind, values: { number } },
  }));
  return server.app.core.transact((tx) => createPushGateway(server.app.core).send(tx, pushes));
}

const targetMembers = async (body: string) =>
  (await company.ada.connect()).send(company.channel.id, body, { targetRoleIds: [company.roles.member.id] });

test("after 15 minutes a person gets one e-mail in their language, with numbers and a link and no text", async () => {
  const { ines, tom, channel } = company;
  await remind(ines.id, [12, 7, 12]);
  await remind(ines.id, [9], "ticket.escalated");
  await remind(ines.id, [55], "ticket.assigned");
  const { id } = await targetMembers("The safe code is zebra");
  await tom.put(`/channels/${channel.id}/cursor`, { messageId: id });

  await runAfter(14 * minute);
  expect(mails).toEqual([]);
  await runAfter(minute);
  await runAfter(hour);

  expect(mails).toMatchObject([
    { to: ines.email, subject: mailLine("es", "digestSubject", { organization: "Test Kitchen" }) },
  ]);
  expect(mails[0]!.text.trim().split("\n\n")).toEqual([
    mailLine("es", "digestEscalations", { numbers: "#9" }),
    mailLine("es", "digestFollowUps", { numbers: "#7, #12" }),
    mailLine("es", "digestMessages", { count: 1 }),
    mailLine("es", "digestLink", { link: "https://chat.example.com/app/notifications" }),
  ]);
});

test("a real ticket's reminder reaches its agents by number", async () => {
  const { tom, omar, priya, it } = company;
  const ticket = await tom.post("/tickets", {
    clientId: "t1",
    departmentId: it.id,
    subject: "Printer zebra",
    description: "Jammed",
  });
  server.clock.advance(25 * hour);
  // The follow-up job also runs at start-up.
  await server.restart();
  await eventually(async () =>
    expect((await omar.get("/notifications")).items[0].kind).toBe("ticket.follow_up"),
  );
  await runAfter(15 * minute);
  expect(mails.map(({ to }) => to).sort()).toEqual([omar.email, priya.email].sort());
  expect(mails[0]!.text).toContain(`#${ticket.number}`);
  expect(JSON.stringify(mails)).not.toContain("zebra");
  await omar.patch(`/tickets/${ticket.id}`, { status: "resolved" });
});

test("nothing goes out for what was seen, muted or deleted, or to someone deactivated", async () => {
  const { omar, priya, lea, tom, ines, ada, channel } = company;
  for (const { id } of [omar, priya, lea]) await remind(id, [1]);
  await omar.post("/notifications/read", {});
  await priya.patch("/notifications/settings", { mutedTopics: ["followUps"] });
  await ada.patch(`/admin/users/${lea.id}`, { status: "deactivated" });
  await ada.delete(`/messages/${(await targetMembers("Wrong chat")).id}`);
  await runAfter(15 * minute);
  await targetMembers("Stock count");
  await tom.put(`/notifications/settings/channels/${channel.id}`, { muted: true });
  await ada.patch(`/admin/users/${ines.id}`, { roleIds: [] });
  await runAfter(15 * minute);
  expect(mails).toEqual([]);
});

test("quiet hours, in the organization's time zone, put the e-mail off until they end", async () => {
  const { omar } = company;
  await omar.patch("/notifications/settings", { quietHours: { start: "22:00", end: "06:00" } });
  const elevenAtNightInTokyo = Math.ceil(server.clock.now() / day) * day + 14 * hour;
  server.clock.set(elevenAtNightInTokyo);
  await remind(omar.id, [3]);
  await runAfter(15 * minute);
  await runAfter(6 * hour);
  expect(mails).toEqual([]);
  await runAfter(hour);
  expect(mails).toMatchObject([{ to: omar.email }]);
});

test("when the mail server refuses, it is tried again later and sent once", async () => {
  await remind(company.omar.id, [3]);
  isRefusing = true;
  await runAfter(15 * minute);
  isRefusing = false;
  expect(mails).toEqual([]);
  await runAfter(mailRetryMs);
  await runAfter(mailRetryMs);
  expect(mails).toHaveLength(1);
});

test("runs at the same moment, on two nodes where the database allows, send it once", async () => {
  const other = postgresUrl ? await TestServer.start({ beside: server, env }) : server;
  await remind(
    company.omar.id,
    Array.from({ length: 600 }, (_, index) => index + 1),
  );
  server.clock.advance(15 * minute);
  await Promise.all([run(), run(other), run(), run(other)]);
  if (other !== server) await other.close();
  expect(mails).toHaveLength(1);
  expect(mails[0]!.text).toContain("#50 (+550)");
});
