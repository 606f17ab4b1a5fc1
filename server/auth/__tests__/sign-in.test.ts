import fc from "fast-check";
import {
  createOrganization,
  eventually,
  postgresUrl,
  TestClient,
  testPassword,
  TestServer,
} from "../../__tests__/support";
import { day, minute } from "../../platform/clock";
import { logAttempt } from "../attempts";
import { afterFailure } from "../lockout";

let server: TestServer;
let ada, tom, addUser;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.close());
beforeEach(async () => {
  ({ ada, addUser } = await createOrganization(server));
  tom = await addUser("Tom", { password: testPassword });
});

const logIn = (email: string, password: string, node = server) =>
  node.anonymous.request("POST", "/auth/login", { email, password, device: "Till 2" });
const statusOfMe = async (client: TestClient) => (await client.request("GET", "/me")).status;
async function fail(times: number, email = tom.email) {
  const answers = [];
  while (answers.length < times) answers.push(await logIn(email, "not the password"));
  return answers;
}

describe("signing in with a password", () => {
  test("gives a token whatever the address's case, and stores neither secret", async () => {
    const { body } = await logIn(` ${tom.email.toUpperCase()} `, testPassword);
    expect(await new TestClient(server, body.token).get("/me")).toEqual(body.user);
    const { db } = server.app.core;
    const user = await db.selectFrom("users").selectAll().where("id", "=", tom.id).executeTakeFirst();
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
    const stored = JSON.stringify([await db.selectFrom("sessions").selectAll().execute(), server.logLines]);
    expect(stored).not.toContain(body.token);
    expect(stored).not.toContain(testPassword);
  });

  test("answers an unknown address, and an account with no password, as it does a wrong password", async () => {
    const outline = (answers) => answers.map(({ status, body }) => [status, body.code]);
    const known = outline(await fail(6));
    expect(known).toEqual([...Array(5).fill([401, "wrong_credentials"]), [423, "account_locked"]]);
    expect(outline(await fail(6, `not.${tom.email}`))).toEqual(known);
    expect(outline(await fail(6, (await addUser("Ines")).email))).toEqual(known);
  });

  test("logs every attempt, newest first", async () => {
    await fail(1);
    await logIn(tom.email, testPassword);
    expect((await ada.get(`/admin/users/${tom.id}/account`)).attempts).toMatchObject([
      { success: true, reason: "password", device: "Till 2", email: tom.email },
      { success: false, reason: "wrong_password" },
    ]);
  });

  test("keeps a bounded log", async () => {
    const { transact, db, clock } = server.app.core;
    const attempt = { userId: tom.id, email: tom.email, reason: "locked", device: "" } as const;
    const start = clock.now();
    await transact(async (tx) => {
      for (let index = 0; index < 205; index++) await logAttempt(tx.db, { ...attempt, at: start + index });
    });
    const kept = await db
      .selectFrom("signInAttempts")
      .select("at")
      .where("userId", "=", tom.id)
      .orderBy("at")
      .execute();
    expect([kept.length, kept[0].at]).toEqual([200, start + 5]);
  });

  test("lets fifty phones at one address in under the default limits", async () => {
    const store = await TestServer.start({ env: { RATE_LIMIT_FACTOR: undefined } });
    const { ada: admin } = await createOrganization(store);
    const answers = await Promise.all(
      Array.from({ length: 50 }, () => logIn(admin.email, testPassword, store)),
    );
    await store.close();
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
  });
});

describe("the lockout", () => {
  test("stops sign-ins for 15 minutes, but not open sessions", async () => {
    await fail(5);
    const { status, body } = await logIn(tom.email, testPassword);
    expect(status).toBe(423);
    expect(Math.round((Date.parse(body.unlockAt) - server.clock.now()) / minute)).toBe(15);
    expect((await tom.get("/me")).status).toBe("locked");
    server.clock.advance(14 * minute);
    expect((await fail(1))[0].body.unlockAt).toBe(body.unlockAt);
    server.clock.advance(minute);
    expect((await logIn(tom.email, testPassword)).body.user.status).toBe("active");
  });

  test("forgets failures after a success, and after 15 minutes", async () => {
    await fail(4);
    await logIn(tom.email, testPassword);
    await fail(4);
    server.clock.advance(15 * minute);
    await fail(4);
    expect((await logIn(tom.email, testPassword)).status).toBe(200);
  });

  test("is lifted by an admin", async () => {
    await fail(5);
    expect((await ada.get("/admin/users?q=tom")).items[0].status).toBe("locked");
    expect((await ada.patch(`/admin/users/${tom.id}`, { status: "active" })).status).toBe("active");
    expect((await logIn(tom.email, testPassword)).status).toBe(200);
  });

  test("judges only five of many simultaneous attempts, on any number of nodes", async () => {
    const nodes = postgresUrl ? [server, await TestServer.start({ beside: server })] : [server];
    const answers = await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        logIn(tom.email, `wrong ${index}`, nodes[index % nodes.length]),
      ),
    );
    await nodes[1]?.close();
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(401),
      ...Array(11).fill(423),
    ]);
  });

  test("never lets more than five failures be judged in any 15 minutes", () => {
    const gaps = fc.array(fc.integer({ min: 0, max: 6 * minute }), { maxLength: 60, size: "max" });
    const property = fc.property(gaps, (waits) => {
      let state = { failures: [], lockedUntil: 0 };
      let now = 0;
      const judged = [];
      for (const wait of waits) {
        now += wait;
        if (state.lockedUntil > now) continue;
        state = afterFailure(state, now);
        judged.push(now);
        const recent = judged.filter((time) => time > now - 15 * minute).length;
        expect(recent).toBeLessThanOrEqual(5);
        expect(state.lockedUntil > now).toBe(recent === 5);
      }
    });
    fc.assert(property, { seed: 15 });
  });
});

describe("a session", () => {
  test("counts as used while its socket is open, which closes even if its end was not announced", async () => {
    const { core, subjects } = server.app;
    const socket = await tom.connect();
    server.clock.advance(day);
    await subjects.auth.keepSessionsCurrent();
    const { lastSeenAt } = await ada.get(`/admin/users/${tom.id}/account`);
    expect(server.clock.now() - Date.parse(lastSeenAt)).toBeLessThan(5 * minute);

    await core.db.deleteFrom("sessions").where("userId", "=", tom.id).execute();
    await subjects.auth.keepSessionsCurrent();
    expect(await socket.closed).toBe(4401);
  });

  test("costs one query to check", async () => {
    await tom.get("/me");
    server.queries.length = 0;
    await server.app.subjects.auth.authenticate(tom.token);
    expect(
      server.queries.filter((sql) => /^select .*"(sessions|users|organizations)"/.test(sql)),
    ).toHaveLength(1);
  });

  test("ends with its socket on signing out, and leaves the user's other ones", async () => {
    const phone = new TestClient(server, (await logIn(tom.email, testPassword)).body.token);
    const socket = await phone.connect();
    await phone.post("/auth/logout");
    await socket.closed;
    expect([await statusOfMe(phone), await statusOfMe(tom)]).toEqual([401, 200]);
  });

  test("ends after 90 days unused, and each use counts as being seen", async () => {
    const forgotten = new TestClient(server, await server.app.subjects.auth.openSession(tom.id));
    server.clock.advance(89 * day);
    await Promise.all([tom.get("/me"), ada.get("/me")]);
    await server.restart();
    server.clock.advance(2 * day);
    // The first call after a restart can meet a connection that was kept alive.
    const { lastSeenAt } = await eventually(() => ada.get(`/admin/users/${tom.id}/account`));
    expect(Math.round((server.clock.now() - Date.parse(lastSeenAt)) / day)).toBe(2);
    expect([await statusOfMe(tom), await statusOfMe(forgotten)]).toEqual([200, 401]);
  });

  test("ends for good on deactivation, and sign-in gives 403 until reactivation", async () => {
    const socket = await tom.connect();
    await ada.patch(`/admin/users/${tom.id}`, { status: "deactivated" });
    await socket.closed;
    expect((await logIn(tom.email, testPassword)).status).toBe(403);
    expect((await fail(1))[0].status).toBe(401);
    await ada.patch(`/admin/users/${tom.id}`, { status: "active" });
    expect(await statusOfMe(tom)).toBe(401);
    expect((await logIn(tom.email, testPassword)).status).toBe(200);
  });
});

describe("a new password", () => {
  const password = "a café on the corner";

  test("needs the current one, and ends the user's other sessions", async () => {
    const other = new TestClient(server, await server.app.subjects.auth.openSession(tom.id));
    for (const currentPassword of [undefined, "not the password"])
      expect((await tom.request("PUT", "/me/password", { currentPassword, password })).body.code).toBe(
        "wrong_password",
      );
    await tom.put("/me/password", { currentPassword: testPassword, password });
    expect([await statusOfMe(tom), await statusOfMe(other)]).toEqual([200, 401]);
    expect((await logIn(tom.email, testPassword)).status).toBe(401);
    expect((await logIn(tom.email, password.normalize("NFD"))).status).toBe(200);
  });

  test("from an admin is logged, signs the member out, and they are told", async () => {
    await ada.patch(`/admin/users/${tom.id}`, { password });
    expect(await statusOfMe(tom)).toBe(401);
    const again = new TestClient(server, (await logIn(tom.email, password)).body.token);
    expect((await again.get("/notifications")).items).toMatchObject([
      { kind: "account.password_set", actorName: "Ada" },
    ]);
    const { adminActions } = await ada.get(`/admin/users/${tom.id}/account`);
    expect(adminActions).toMatchObject(Array(2).fill({ action: "password_set", adminName: "Ada" }));
  });

  test("can be got round by a new e-mail address, so that is logged and told as well", async () => {
    await ada.patch(`/admin/users/${tom.id}`, { email: tom.email.toUpperCase() });
    await ada.patch(`/admin/users/${tom.id}`, { email: `new.${tom.email}` });
    expect((await tom.get("/notifications")).items).toMatchObject([
      { kind: "account.email_changed", actorName: "Ada" },
    ]);
    expect((await ada.get(`/admin/users/${tom.id}/account`)).adminActions).toContainEqual(
      expect.objectContaining({ action: "email_changed" }),
    );
  });

  test("from the command line lifts the lock", async () => {
    await fail(5, ada.email);
    await server.app.subjects.auth.resetPassword(ada.email, password);
    expect([await statusOfMe(ada), (await logIn(ada.email, password)).status]).toEqual([401, 200]);
    await expect(server.app.subjects.auth.resetPassword("nobody@example.com", password)).rejects.toThrow(
      "Nobody has",
    );
  });
});
