import fc from "fast-check";
import { createCompany, postgresUrl, TestServer } from "../../__tests__/support";

let nodes: TestServer[];
beforeAll(async () => {
  const first = await TestServer.start();
  nodes = postgresUrl ? [first, await TestServer.start({ beside: first })] : [first];
});
afterAll(async () => {
  for (const node of nodes.toReversed()) await node.close();
});

const person = fc.nat(2);
const step = fc.record({
  action: fc.constantFrom("award", "award", "order", "order", "cancel", "fulfil"),
  who: person,
  whom: person,
  amount: fc.nat(60),
  lines: fc.array(fc.record({ item: fc.nat(1), qty: fc.integer({ min: 1, max: 2 }) }), {
    minLength: 1,
    maxLength: 2,
  }),
  repeats: fc.integer({ min: 1, max: 3 }),
});
const waves = fc.array(fc.array(step, { minLength: 10, maxLength: 16 }), { minLength: 3, maxLength: 3 });

test("whatever runs at once, coins and stock add up, stay above zero, and keep to the cap", async () => {
  const [monthlyAwardCap, startingStock] = [100, 6];
  const seen = new Set<string>();

  await fc.assert(
    fc.asyncProperty(waves, async (run) => {
      const { ada, tom, ines, lea, channel } = await createCompany(nodes[0]);
      const people = [tom, ines, lea];
      await ada.patch("/admin/organization", { monthlyAwardCap });
      const items = await Promise.all(
        [15, 40].map((priceCoins) =>
          ada.post("/admin/items", { name: "Cap", priceCoins, stock: startingStock }),
        ),
      );
      for (const user of people) await ada.post("/admin/grants", { userId: user.id, amount: 50 });
      const awards = new Map<string, any>();

      for (const [waveIndex, wave] of run.entries()) {
        const earlierOrders = (await ada.get("/admin/orders")).items;
        const requests = wave.flatMap(({ action, who, whom, amount, lines, repeats }, index) =>
          Array.from({ length: repeats }, async (_, repeat) => {
            const node = nodes[(index + repeat) % nodes.length];
            const clientId = `${waveIndex}-${index}`;
            const user = people[who].on(node);
            const { status, body } = await (action === "award"
              ? user.request("POST", "/awards", {
                  clientId,
                  channelId: channel.id,
                  recipientId: people[whom].id,
                  amount,
                })
              : action === "order"
                ? user.request("POST", "/orders", {
                    clientId,
                    lines: lines.map(({ item, qty }) => ({ itemId: items[item].id, qty })),
                  })
                : ada
                    .on(node)
                    .request("PATCH", `/admin/orders/${earlierOrders[amount % earlierOrders.length]?.id}`, {
                      status: action === "cancel" ? "cancelled" : "fulfilled",
                    }));
            expect(status).toBeLessThan(500);
            seen.add(body.code ?? body.status ?? action);
            if (action === "award" && status === 200) awards.set(clientId, body);
          }),
        );
        await Promise.all(requests);
      }

      const sum = (records: any[], field: string) =>
        records.reduce((total, record) => total + record[field], 0);
      const kept = (await ada.get("/admin/orders")).items.filter((order) => order.status !== "cancelled");
      for (const user of people) {
        const wallet = await user.get("/coins?limit=200");
        const received = sum(
          [...awards.values()].filter((award) => award.recipientId === user.id),
          "amount",
        );
        const given = sum(
          [...awards.values()].filter((award) => award.senderId === user.id),
          "amount",
        );
        expect(wallet.balance).toBe(sum(wallet.items, "amount"));
        expect(wallet.balance).toBe(
          50 +
            received -
            sum(
              kept.filter((order) => order.userId === user.id),
              "totalCoins",
            ),
        );
        expect(wallet.balance).toBeGreaterThanOrEqual(0);
        expect(given).toBeLessThanOrEqual(monthlyAwardCap);
      }
      for (const { id, stock } of (await ada.get("/admin/items")).items) {
        expect(stock).toBe(
          startingStock -
            sum(
              kept.flatMap((order) => order.lines).filter((line) => line.itemId === id),
              "qty",
            ),
        );
        expect(stock).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 20270106, numRuns: 8, endOnFailure: true },
  );

  // The runs must have met each limit, or they show nothing.
  expect([...seen]).toEqual(
    expect.arrayContaining([
      "award_cap_reached",
      "out_of_stock",
      "insufficient_coins",
      "cancelled",
      "order_settled",
    ]),
  );
}, 120_000);
