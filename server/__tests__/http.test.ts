import { TestServer } from "./support";

let server: TestServer;
beforeAll(async () => (server = await TestServer.start()));
afterAll(() => server.close());

test("answers /health without sign-in, also after a restart", async () => {
  await server.restart();
  expect(await server.anonymous.get("/health")).toEqual({ status: "ok" });
});

test("an unknown address gets the usual error shape", async () => {
  expect(await server.anonymous.request("GET", "/nowhere")).toMatchObject({
    status: 404,
    body: { code: "not_found" },
  });
});

test("a field of the wrong shape is named", async () => {
  expect(
    await server.anonymous.request("POST", "/auth/login", { email: ["a"], password: "b" }),
  ).toMatchObject({ status: 400, body: { code: "invalid", field: "email" } });
});
