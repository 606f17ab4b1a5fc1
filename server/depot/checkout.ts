import type { Checkout, OrderLine } from "@business-messaging/contract";
import type { Queries } from "../db/tables";
import type { DepotTables } from "../db/tables/depot";
import type { Caller } from "../http/route";
import { newId } from "../platform/ids";
import { found, Refusal } from "../platform/refusal";
import type { DepotContext } from "./context";

export type OrderRow = DepotTables["orders"];

/** Takes a line out of stock. The item's row stays locked, so its price and stock are checked as they will be committed. */
async function takeStock(
  db: Queries,
  orgId: string,
  { itemId, qty, priceCoins }: Checkout["lines"][number],
): Promise<OrderLine> {
  const item = await db
    .updateTable("items")
    .set((row) => ({ stock: row("stock", "-", qty) }))
    .where("id", "=", itemId)
    .where("orgId", "=", orgId)
    .returning(["stock", "priceCoins", "archived"])
    .executeTakeFirst();
  if (!item) throw new Refusal("not_found", { itemId });
  if (item.archived) throw new Refusal("item_unavailable", { itemId });
  if (item.stock < 0) throw new Refusal("out_of_stock", { itemId, stock: item.stock + qty });
  if (priceCoins !== undefined && priceCoins !== item.priceCoins)
    throw new Refusal("price_changed", { itemId, priceCoins: item.priceCoins });
  return { itemId, qty, priceCoins: item.priceCoins };
}

async function nextOrderNumber(db: Queries, orgId: string): Promise<number> {
  const { lastNumber } = await db
    .insertInto("orderCounters")
    .values({ orgId, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict
        .column("orgId")
        .doUpdateSet((row) => ({ lastNumber: row("orderCounters.lastNumber", "+", 1) })),
    )
    .returning("lastNumber")
    .executeTakeFirstOrThrow();
  return lastNumber;
}

/** All or nothing: stock, the order and the debit. */
export function placeOrder(
  { transact, clock, ledger }: DepotContext,
  { user }: Caller,
  checkout: Checkout,
): Promise<OrderRow> {
  const { id: userId, orgId } = user;
  const { clientId } = checkout;
  return transact(async (tx) => {
    await ledger.hold(tx, userId);
    const earlier = await tx.db
      .selectFrom("orders")
      .selectAll()
      .where("userId", "=", userId)
      .where("clientId", "=", clientId)
      .executeTakeFirst();
    if (earlier) return earlier;

    // Lines are kept in one order, so that two orders never deadlock over their items.
    const lines: OrderLine[] = [];
    for (const line of checkout.lines.toSorted((a, b) => a.itemId.localeCompare(b.itemId)))
      lines.push(await takeStock(tx.db, orgId, line));

    const id = newId();
    const createdAt = clock.now();
    const totalCoins = lines.reduce((sum, line) => sum + line.qty * line.priceCoins, 0);
    if (totalCoins > 0)
      await ledger.move(tx, {
        userId,
        amount: -totalCoins,
        reason: "purchase",
        refId: id,
        actorId: userId,
        createdAt,
      });
    const number = await nextOrderNumber(tx.db, orgId);
    const order: OrderRow = {
      id,
      orgId,
      number,
      userId,
      clientId,
      lines: JSON.stringify(lines),
      totalCoins,
      status: "placed",
      createdAt,
    };
    await tx.db.insertInto("orders").values(order).execute();
    return order;
  });
}

/** Fulfils or cancels a placed order. Doing the same again changes nothing, so a cancellation refunds once. */
export function settleOrder(
  { transact, clock, ledger, push }: DepotContext,
  { user: admin }: Caller,
  id: string,
  status: "fulfilled" | "cancelled",
): Promise<OrderRow> {
  return transact(async (tx) => {
    const order = await tx.db
      .updateTable("orders")
      .set({ status })
      .where("id", "=", id)
      .where("orgId", "=", admin.orgId)
      .where("status", "=", "placed")
      .returningAll()
      .executeTakeFirst();
    if (!order) {
      const settled = found(
        await tx.db
          .selectFrom("orders")
          .selectAll()
          .where("id", "=", id)
          .where("orgId", "=", admin.orgId)
          .executeTakeFirst(),
      );
      if (settled.status !== status) throw new Refusal("order_settled");
      return settled;
    }

    const { userId, orgId, number, totalCoins } = order;
    if (status === "cancelled") {
      if (totalCoins > 0)
        await ledger.move(tx, {
          userId,
          amount: totalCoins,
          reason: "refund",
          refId: id,
          actorId: admin.id,
          createdAt: clock.now(),
        });
      for (const { itemId, qty } of JSON.parse(order.lines) as OrderLine[]) {
        await tx.db
          .updateTable("items")
          .set((item) => ({ stock: item("stock", "+", qty) }))
          .where("id", "=", itemId)
          .execute();
      }
    }
    await push.send(tx, [
      {
        userIds: [userId],
        payload: { orgId, kind: "order.updated", actorId: admin.id, values: { number, status } },
      },
    ]);
    return order;
  });
}
