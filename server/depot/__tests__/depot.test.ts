import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { createCompany, eventually, TestServer, type Company, type TestUser } from "../../__tests__/support";

let server: TestServer;
let company: Company;
let cap: any;
beforeAll(async () => (server = await TestServer.start()));
beforeEach(async () => {
  company = await createCompany(server);
  cap = await company.ada.post("/admin/items", {
    name: "Red cap",
    description: "One size",
    priceCoins: 30,
    stock: 2,
  });
  for (const user of [company.tom, company.ines])
    await company.ada.post("/admin/grants", { userId: user.id, amount: 50 });
});
afterAll(() => server.close());

const order = (buyer: TestUser, lines: object[], clientId: string = randomUUID()) =>
  buyer.request("POST", "/orders", { clientId, lines });
const stateOf = async (user: TestUser) => ({
  balance: (await user.get("/coins")).balance,
  stock: (await user.get(`/depot/items/${cap.id}`)).stock,
  orders: (await user.get("/orders")).items.length,
});
const untouched = { balance: 50, stock: 2, orders: 0 };

test("checkout takes stock and coins once, and cancelling gives both back once", async () => {
  const { ada, tom } = company;
  const [placed, retried] = await Promise.all(
    [1, 2].map(() => order(tom, [{ itemId: cap.id, qty: 1 }], "same")),
  );
  expect(placed.body).toMatchObject({
    number: 1,
    status: "placed",
    totalCoins: 30,
    lines: [{ itemId: cap.id, qty: 1, priceCoins: 30 }],
  });
  expect(retried.body).toEqual(placed.body);
  expect(await stateOf(tom)).toEqual({ balance: 20, stock: 1, orders: 1 });

  const path = `/admin/orders/${placed.body.id}`;
  await Promise.all([1, 2].map(() => ada.patch(path, { status: "cancelled" })));
  expect(await stateOf(tom)).toEqual({ ...untouched, orders: 1 });
  expect(await ada.request("PATCH", path, { status: "fulfilled" })).toMatchObject({
    status: 409,
    body: { code: "order_settled" },
  });
  expect((await ada.get("/admin/orders?status=placed")).items).toEqual([]);
  expect((await company.ines.get("/orders")).items).toEqual([]);
});

test("a failed checkout names its reason and changes nothing", async () => {
  const { ada, tom } = company;
  const archived = await ada.post("/admin/items", {
    name: "Old mug",
    priceCoins: 1,
    stock: 5,
    archived: true,
  });
  const one = { itemId: cap.id, qty: 1 };

  expect(await order(tom, [{ ...one, qty: 2 }])).toMatchObject({
    status: 409,
    body: { message: "Insufficient coins" },
  });
  expect(await order(tom, [one, one, one])).toMatchObject({
    status: 409,
    body: { message: "Out of stock", itemId: cap.id },
  });
  expect((await order(tom, [{ ...one, priceCoins: 25 }])).body).toMatchObject({
    code: "price_changed",
    priceCoins: 30,
  });
  expect((await order(tom, [one, { itemId: archived.id, qty: 1 }])).body).toMatchObject({
    code: "item_unavailable",
    itemId: archived.id,
  });
  for (const qty of [0, -1, 0.5, 1e12])
    expect(await order(tom, [{ ...one, qty }])).toMatchObject({
      status: 400,
      body: { field: "lines[0].qty" },
    });
  expect((await order(tom, [])).status).toBe(400);

  expect(await stateOf(tom)).toEqual(untouched);
  expect((await tom.get("/depot/items")).items.map((item) => item.id)).toEqual([cap.id]);
});

test("of two buyers of the last item, exactly one gets it", async () => {
  await company.ada.patch(`/admin/items/${cap.id}`, { stock: 1 });
  const answers = await Promise.all(
    [company.tom, company.ines].map((buyer) => order(buyer, [{ itemId: cap.id, qty: 1 }])),
  );
  expect(answers.map(({ body }) => body.message ?? body.status).sort()).toEqual(["Out of stock", "placed"]);
});

test("names and descriptions are shown in the reader's language, and follow an edit", async () => {
  const readAsInes = (expected: object) =>
    eventually(async () => expect(await company.ines.get(`/depot/items/${cap.id}`)).toMatchObject(expected));
  await readAsInes({ name: "Red cap", localName: "[es] Red cap", localDescription: "[es] One size" });
  await company.ada.patch(`/admin/items/${cap.id}`, { name: "Blue cap" });
  await readAsInes({ localName: "[es] Blue cap", stock: 2 });
});

test("an uploaded picture is resized, replaced and removed, and anything else is refused", async () => {
  const { ada, tom } = company;
  const upload = (bytes: Buffer) => {
    const form = new FormData();
    form.set("file", new Blob([bytes]));
    return ada.request("PATCH", `/admin/items/${cap.id}`, form);
  };
  const png = await sharp({ create: { width: 2000, height: 1000, channels: 3, background: "red" } })
    .png()
    .toBuffer();

  const first = (await upload(png)).body;
  expect(await sharp(await tom.get(first.imageUrl)).metadata()).toMatchObject({ format: "jpeg", width: 800 });
  const second = (await upload(png)).body;
  expect(second.imageUrl).not.toBe(first.imageUrl);
  expect((await ada.patch(`/admin/items/${cap.id}`, second)).imageUrl).toBe(second.imageUrl);

  expect(
    (await upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))).body.code,
  ).toBe("not_an_image");
  expect(await upload(Buffer.alloc(16 * 2 ** 20))).toMatchObject({ status: 413, body: { megabytes: 15 } });

  await ada.patch(`/admin/items/${cap.id}`, { imageUrl: null });
  expect((await tom.request("GET", second.imageUrl)).status).toBe(404);
});
