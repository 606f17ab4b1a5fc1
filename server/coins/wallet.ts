import type { CoinTransaction, Page, PageQuery, Wallet } from "@business-messaging/contract";
import type { Core } from "../core";
import type { Caller } from "../http/route";
import { pageOf, readCursor } from "../platform/paging";
import { remainingAllowance } from "./allowance";
import { toCoinTransaction } from "./ledger";

export async function readWallet(
  { db, clock }: Core,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Wallet & Page<CoinTransaction>> {
  const { user, roster } = caller;
  const after = readCursor(cursor, ["number", "string"]);
  let history = db.selectFrom("coinTransactions").selectAll().where("userId", "=", user.id);
  if (after) history = history.where((row) => row(row.refTuple("createdAt", "id"), "<", row.tuple(...after)));
  const rows = await history
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(rows, limit, (row) => [row.createdAt, row.id]);
  const { coinBalance } = await db
    .selectFrom("users")
    .select("coinBalance")
    .where("id", "=", user.id)
    .executeTakeFirstOrThrow();
  return {
    balance: coinBalance,
    monthlyAwardCap: roster.organization.monthlyAwardCap,
    remainingAllowance: await remainingAllowance(db, caller, clock.now()),
    items: items.map((row) => toCoinTransaction(roster, row)),
    nextCursor,
  };
}
