import type { Order, OrderLine, OrderStatus, Page, PageQuery } from "@business-messaging/contract";
import type { Caller } from "../http/route";
import { toIso } from "../platform/clock";
import { byId } from "../platform/collections";
import { pageOf, readCursor } from "../platform/paging";
import { found } from "../platform/refusal";
import type { OrderRow } from "./checkout";
import type { DepotContext } from "./context";

async function presentOrders(
  { db, translations }: DepotContext,
  { user, roster }: Caller,
  rows: OrderRow[],
): Promise<Order[]> {
  if (rows.length === 0) return [];
  const orders = rows.map((row) => ({ ...row, lines: JSON.parse(row.lines) as OrderLine[] }));
  const itemIds = new Set(orders.flatMap(({ lines }) => lines.map((line) => line.itemId)));
  const items = await db
    .selectFrom("items")
    .select(["id", "orgId", "name", "nameLang"])
    .where("id", "in", [...itemIds])
    .execute();
  const names = byId(await translations.withLocalNames(items, user.readsLanguage));
  return orders.map(({ id, number, userId, lines, totalCoins, status, createdAt }) => ({
    id,
    number,
    userId,
    userName: roster.users.get(userId)?.displayName ?? "",
    locationId: roster.users.get(userId)?.locationId ?? null,
    lines: lines.map((line) => ({ ...line, localName: names.get(line.itemId)?.localName ?? "" })),
    totalCoins,
    status,
    createdAt: toIso(createdAt),
  }));
}

export async function presentOrder(context: DepotContext, caller: Caller, row: OrderRow): Promise<Order> {
  return found((await presentOrders(context, caller, [row]))[0]);
}

/** Newest first: the caller's own orders, or the whole organization's. */
export async function listOrders(
  context: DepotContext,
  caller: Caller,
  whose: "own" | "all",
  { cursor, limit, status }: PageQuery & { status?: OrderStatus },
): Promise<Page<Order>> {
  const [before] = readCursor(cursor, ["number"]) ?? [];
  let orders = context.db.selectFrom("orders").selectAll();
  orders =
    whose === "own"
      ? orders.where("userId", "=", caller.user.id)
      : orders.where("orgId", "=", caller.user.orgId);
  if (status) orders = orders.where("status", "=", status);
  if (before !== undefined) orders = orders.where("number", "<", before);
  const { items, nextCursor } = pageOf(
    await orders
      .orderBy("number", "desc")
      .limit(limit + 1)
      .execute(),
    limit,
    (row) => [row.number],
  );
  return { items: await presentOrders(context, caller, items), nextCursor };
}
