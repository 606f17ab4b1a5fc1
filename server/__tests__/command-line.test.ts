import { version } from "../../package.json";
import { freePort } from "../../scripts/support/ports";
import { spawnServer, type ServerProcess } from "../../scripts/support/server-process";
import { openDatabase } from "../db/database";
import { loadConfig } from "../config";
import { createLog } from "../platform/log";
import { createStorage, postgresUrl, runCli, TestClient, testPassword, type Storage } from "./support";

jest.setTimeout(90_000);

let storage: Storage;
let servers: ServerProcess[];
beforeEach(async () => {
  storage = await createStorage();
  servers = [];
});
afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop("SIGKILL")));
  await storage.remove();
});

async function serve(env = {}) {
  const server = await spawnServer({ ...storage.env, TRANSLATOR: "tagged", ...env });
  servers.push(server);
  return server;
}
const createOrg = (password: string, ...more: string[]) =>
  runCli(
    [
      "create-org",
      "--name",
      "Test Kitchen",
      "--admin-name",
      "Ada",
      "--admin-email",
      "Ada@Example.com",
      ...more,
    ],
    storage.env,
    password,
  );
const signIn = (server: ServerProcess, password: string) =>
  new TestClient(server).request("POST", "/auth/login", { email: "ada@example.com", password });

test("it has help and a version, and names a bad setting in one line", () => {
  expect(runCli(["--help"]).stdout).toMatch(/serve[^]*create-org[^]*backup/);
  expect(runCli(["--version"]).stdout.trim()).toBe(version);
  expect(runCli(["serve"], { PORT: "many" })).toMatchObject({
    status: 1,
    stderr: "PORT must be a port number from 0 to 65535.\n",
  });
});

test("an organization is created, and its locked-out admin gets back in, while the server runs", async () => {
  const server = await serve();
  expect(createOrg("short")).toMatchObject({ status: 1, stderr: "password: Use at least 8 characters.\n" });
  expect(createOrg(`${testPassword}\r\n`, "--language", "fr", "--time-zone", "Europe/Paris").status).toBe(0);
  expect((await signIn(server, testPassword)).body.user).toMatchObject({ isAdmin: true, language: "fr" });

  for (let attempt = 0; attempt < 5; attempt++) await signIn(server, "a wrong guess");
  expect((await signIn(server, testPassword)).status).toBe(423);
  expect(runCli(["reset-password", "ada@example.com"], storage.env, "a brand new password").status).toBe(0);
  expect((await signIn(server, "a brand new password")).status).toBe(200);
});

test("a server reports metrics apart, stops cleanly, and logs no text, token or password", async () => {
  const metricsPort = await freePort();
  const server = await serve({ METRICS_PORT: String(metricsPort), LOG_LEVEL: "debug" });
  const anonymous = new TestClient(server);
  await anonymous.get("/health");
  const setupToken = /\/app\/setup\?token=(\S+)/.exec(server.output.join("\n"))![1];
  const { token, user } = await anonymous.post("/setup", {
    token: setupToken,
    name: "Test Kitchen",
    adminName: "Ada",
    adminEmail: "ada@example.com",
    password: testPassword,
  });
  const ada = new TestClient(server, token);
  const channel = await ada.post("/admin/channels", { name: "Notes", memberIds: [user.id] });
  const socket = await ada.connect();
  await socket.send(channel.id, "the safe code is zebra");
  await ada.get("/search?q=zebra");

  const metrics = String(await new TestClient({ url: `http://127.0.0.1:${metricsPort}` }).get("/metrics"));
  expect(metrics).toMatch(/^messaging_sockets 1$/m);
  expect(metrics).toContain('route="/search"');
  expect((await ada.request("GET", "/metrics")).status).toBe(404);

  expect(await server.stop()).toBe(0);
  expect(await socket.closed).toBe(1001);
  const logged = server.output.filter((line) => line.startsWith("{"));
  expect(logged.map((line) => JSON.parse(line).msg)).toContain("stopping");
  for (const secret of ["zebra", token, setupToken, testPassword])
    expect(logged.join() + metrics).not.toContain(secret);
});

test(
  postgresUrl ? "servers that start at once migrate once" : "a second server on the same folder is refused",
  async () => {
    const outcomes = await Promise.allSettled([serve(), serve()]);
    const refusals = outcomes.flatMap((outcome) =>
      outcome.status === "rejected" ? [outcome.reason.message] : [],
    );
    expect(refusals).toEqual(postgresUrl ? [] : [expect.stringContaining("A server is running on")]);
    for (const server of servers) await new TestClient(server).get("/health");
  },
);

test("a database from a newer release is refused", async () => {
  const { db } = await openDatabase(loadConfig(storage.env), createLog("silent"));
  await db
    .insertInto("migrations" as any)
    .values({ version: 9999 })
    .execute();
  await db.destroy();
  await expect(serve()).rejects.toThrow("Upgrade the server");
});
