import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import {
  createOrganization,
  eventually,
  TestClient,
  testPassword,
  TestServer,
} from "../../__tests__/support";
import { day, hour, minute } from "../../platform/clock";
import { mailLine } from "../../platform/wording";

const mails: { to: string; subject: string; code: string }[] = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    const { subject, text } = await simpleParser(stream);
    mails.push({ to: envelope.rcptTo[0].address, subject, code: /\d{8}/.exec(text)[0] });
    done();
  },
});

let server: TestServer;
let ada, ines, addUser;
beforeAll(async () => {
  await new Promise<void>((resolve) => smtp.listen(0, "127.0.0.1", resolve));
  const SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  server = await TestServer.start({
    env: { SMTP_URL, SMTP_FROM: "chat@example.com", RATE_LIMIT_FACTOR: undefined },
  });
});
afterAll(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});
beforeEach(async () => {
  mails.length = 0;
  ({ ada, addUser } = await createOrganization(server));
  ines = await addUser("Ines", { language: "es" });
});

const askForCode = (email: string) => server.anonymous.request("POST", "/auth/code", { email });
const enter = (code: string, email = ines.email) =>
  server.anonymous.request("POST", "/auth/code", { email, code });
async function mailedCode() {
  mails.length = 0;
  await askForCode(ines.email);
  await eventually(() => expect(mails).toHaveLength(1));
  return mails[0].code;
}

test("a mailed code comes in the member's language, works once, and is never logged", async () => {
  const code = await mailedCode();
  expect(mails[0]).toMatchObject({
    to: ines.email,
    subject: mailLine("es", "codeSubject", { organization: "Test Kitchen" }),
  });
  const answers = await Promise.all([enter(code), enter(code), enter(code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  const stored = await server.app.core.db.selectFrom("signInAttempts").selectAll().execute();
  expect(JSON.stringify([server.logLines, stored])).not.toContain(code);
});

test("a code works for its own user alone, until it expires or is replaced", async () => {
  const replaced = await mailedCode();
  const code = await mailedCode();
  expect([(await enter(replaced)).status, (await enter(code, ada.email)).status]).toEqual([401, 401]);
  server.clock.advance(10 * minute);
  expect((await enter(code)).body.code).toBe("wrong_code");
});

test("wrong codes count toward the lockout", async () => {
  const code = await mailedCode();
  for (const wrong of ["1", "22", "", "4444", "55555"]) expect((await enter(wrong)).status).toBe(401);
  expect((await enter(code)).status).toBe(423);
});

test("asking answers alike for any address, mails only active members, and is limited by mailbox", async () => {
  await ada.patch(`/admin/users/${ines.id}`, { status: "deactivated" });
  for (const email of [ines.email, `not.${ines.email}`]) {
    const answers = [];
    while (answers.length < 6) answers.push((await askForCode(email)).body);
    expect(answers).toMatchObject([...Array(5).fill({ byEmail: true }), { code: "rate_limited" }]);
  }
  await askForCode(ada.email);
  await server.restart();
  expect(mails.map(({ to }) => to)).toEqual([ada.email]);
});

test("a server with no SMTP server says so", async () => {
  const plain = await TestServer.start();
  const answer = await plain.anonymous.post("/auth/code", { email: ines.email });
  await plain.close();
  expect(answer).toEqual({ byEmail: false });
});

test("an admin's code is logged and told, outlives a mailed one, and lets the member choose a password once", async () => {
  const { code } = await ada.post(`/admin/users/${ines.id}/code`);
  await mailedCode();
  const phone = new TestClient(server, (await enter(` ${code.slice(0, 4)}-${code.slice(4)}`)).body.token);
  expect((await phone.get("/notifications")).items).toMatchObject([
    { kind: "account.code_issued", actorName: "Ada" },
  ]);
  expect((await ada.get(`/admin/users/${ines.id}/account`)).adminActions).toMatchObject([
    { action: "code_issued" },
  ]);
  await phone.put("/me/password", { password: testPassword });
  expect((await phone.get("/me")).hasPassword).toBe(true);
  expect((await phone.request("PUT", "/me/password", { password: "another password" })).status).toBe(400);
  expect((await enter(mails[0].code)).status).toBe(401);
});

test("a code does not survive a change of address, or a deactivation", async () => {
  const path = `/admin/users/${ines.id}`;
  const mailed = await mailedCode();
  const { email } = await ada.patch(path, { email: `new.${ines.email}` });
  expect((await enter(mailed, email)).status).toBe(401);
  const { code } = await ada.post(`${path}/code`);
  await ada.patch(path, { status: "deactivated" });
  expect((await ada.request("POST", `${path}/code`)).status).toBe(403);
  await ada.patch(path, { status: "active" });
  expect((await enter(code, email)).status).toBe(401);
});

test("first codes go to a location's people who have never signed in, and last 7 days", async () => {
  const { id: locationId } = await ada.post("/admin/locations", { name: "Harbour" });
  const add = (displayName: string, fields = {}) =>
    ada.post("/admin/users", { displayName, email: `${displayName}.${ada.email}`, locationId, ...fields });
  await Promise.all([
    add("Zoe"),
    add("Kim"),
    add("Elsewhere", { locationId: null }),
    add("Set", { password: testPassword }),
  ]);
  await addUser("Seen", { locationId });
  expect((await ada.get("/admin/first-codes")).items).toEqual(
    expect.arrayContaining([
      { locationId, count: 2 },
      { locationId: null, count: 1 },
    ]),
  );
  const { items } = await ada.post("/admin/first-codes", { locationId });
  expect(items.map(({ displayName }) => displayName)).toEqual(["Kim", "Zoe"]);
  server.clock.advance(7 * day - hour);
  expect((await enter(items[0].code, items[0].email)).body.user).toMatchObject({
    displayName: "Kim",
    hasPassword: false,
  });
  server.clock.advance(hour);
  expect((await enter(items[1].code, items[1].email)).status).toBe(401);
});
