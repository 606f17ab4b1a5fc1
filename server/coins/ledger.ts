import type { CoinTransaction } from "@business-messaging/contract";
import type { CoinsTables } from "../db/tables/coins";
import type { Transaction } from "../db/transaction";
import { toIso } from "../platform/clock";
import { newId } from "../platform/ids";
import { Refusal } from "../platform/refusal";
import type { Roster } from "../roster/roster";

export type LedgerRow = CoinsTables["coinTransactions"];

/** The only way that a balance changes, which keeps it equal to the sum of its transactions. */
export interface Ledger {
  /** Makes other transactions on these people's coins wait. Taken first and in one order, so that two never deadlock. */
  hold(tx: Transaction, ...userIds: string[]): Promise<void>;
  move(tx: Transaction, movement: Omit<LedgerRow, "id">): Promise<LedgerRow>;
}

export const ledger: Ledger = {
  async hold(tx, ...userIds) {
    for (const id of userIds.toSorted()) {
      await tx.db
        .updateTable("users")
        .set((user) => ({ coinBalance: user.ref("coinBalance") }))
        .where("id", "=", id)
        .execute();
    }
  },

  async move(tx, movement) {
    const { userId, amount } = movement;
    const moved = await tx.db
      .updateTable("users")
      .set((user) => ({ coinBalance: user("coinBalance", "+", amount) }))
      .where("id", "=", userId)
      .where("coinBalance", ">=", -amount)
      .returning("coinBalance")
      .executeTakeFirst();
    if (!moved) throw new Refusal("insufficient_coins");
    const row = { ...movement, id: newId() };
    await tx.db.insertInto("coinTransactions").values(row).execute();
    tx.publish({
      type: "frame",
      userIds: [userId],
      frame: { type: "coins.updated", coinBalance: moved.coinBalance },
    });
    return row;
  },
};

export function toCoinTransaction(
  roster: Roster,
  { actorId, createdAt, ...row }: LedgerRow,
): CoinTransaction {
  return { ...row, actorName: roster.users.get(actorId)?.displayName ?? "", createdAt: toIso(createdAt) };
}
