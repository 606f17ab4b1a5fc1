import sharp from "sharp";
import { createOrganization, TestServer } from "./support";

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

test("an overlong list is refused before it is checked, and a route's room for a file is none for JSON", async () => {
  const { ada } = await createOrganization(server);
  expect(await ada.request("POST", "/catch-up", { channels: Array(5000).fill({}) })).toMatchObject({
    status: 400,
    body: { code: "bad_request", field: "channels" },
  });
  expect(await ada.request("POST", "/tickets", { subject: "x".repeat(2 ** 20) })).toMatchObject({
    status: 413,
    body: { megabytes: 1 },
  });
});

test("a small file that would unpack into a huge picture is refused", async () => {
  const { ada } = await createOrganization(server);
  const gif = await sharp({ create: { width: 1, height: 1, channels: 3, background: "red" } })
    .gif()
    .toBuffer();
  // The width and height of its screen, and then of its frame.
  for (const at of [6, 8, gif.indexOf(",") + 5, gif.indexOf(",") + 7]) gif.writeUInt16LE(10_000, at);
  const form = new FormData();
  for (const [name, value] of Object.entries({ name: "Cap", priceCoins: "1", stock: "1" }))
    form.set(name, value);
  form.set("file", new Blob([new Uint8Array(gif)]));
  expect(await ada.request("POST", "/admin/items", form)).toMatchObject({
    status: 413,
    body: { code: "image_too_large", megapixels: 51 },
  });
});
