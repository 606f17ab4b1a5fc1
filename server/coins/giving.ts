import type { Award, CoinTransaction, NewAward, NewGrant } from "@business-messaging/contract";
import type { Chat } from "../chat/chat";
import type { Core } from "../core";
import type { Caller } from "../http/route";
import type { PushGateway } from "../notifications/push-gateway";
import { toIso } from "../platform/clock";
import { newId } from "../platform/ids";
import { found, Refusal } from "../platform/refusal";
import { remainingAllowance } from "./allowance";
import { ledger, toCoinTransaction } from "./ledger";

export interface GivingContext extends Core {
  chat: Chat;
  push: PushGateway;
}

/** Posts the celebration card and credits the recipient, from the sender's monthly allowance. */
export async function award(
  { transact, clock, chat, push }: GivingContext,
  sender: Caller,
  request: NewAward,
): Promise<Award> {
  const { clientId, channelId, recipientId, amount } = request;
  const { id: senderId, orgId } = sender.user;
  if (recipientId === senderId) throw new Refusal("self_award");
  const recipient = found(sender.roster.users.get(recipientId));

  const {
    clientId: _,
    createdAt,
    ...stored
  } = await transact(async (tx) => {
    await ledger.hold(tx, senderId, recipientId);
    const earlier = await tx.db
      .selectFrom("awards")
      .selectAll()
      .where("senderId", "=", senderId)
      .where("clientId", "=", clientId)
      .executeTakeFirst();
    if (earlier) return earlier;
    if (!recipient.active) throw new Refusal("not_found");

    const now = clock.now();
    const remaining = await remainingAllowance(tx.db, sender, now);
    if (amount > remaining)
      throw new Refusal("award_cap_reached", { cap: sender.roster.organization.monthlyAwardCap, remaining });

    const id = newId();
    const celebration = { recipientId, recipientName: recipient.displayName, amount };
    const card = await chat.post(tx, sender, { clientId: id, channelId, body: request.message, celebration });
    const row = {
      id,
      senderId,
      clientId,
      recipientId,
      channelId,
      messageId: card.id,
      amount,
      createdAt: now,
    };
    await tx.db.insertInto("awards").values(row).execute();
    if (amount > 0)
      await ledger.move(tx, {
        userId: recipientId,
        amount,
        reason: "award",
        refId: id,
        actorId: senderId,
        createdAt: now,
      });
    await push.send(tx, [
      {
        userIds: [recipientId],
        payload: { orgId, kind: "coins.awarded", actorId: senderId, values: { amount } },
      },
    ]);
    return row;
  });
  return { ...stored, createdAt: toIso(createdAt) };
}

export async function grant(
  { transact, clock, push }: GivingContext,
  admin: Caller,
  request: NewGrant,
): Promise<CoinTransaction> {
  const { userId, amount } = request;
  const { id: actorId, orgId } = admin.user;
  const refId = request.clientId || newId();
  found(admin.roster.users.get(userId));

  const row = await transact(async (tx) => {
    await ledger.hold(tx, userId);
    const earlier = await tx.db
      .selectFrom("coinTransactions")
      .selectAll()
      .where("userId", "=", userId)
      .where("reason", "=", "grant")
      .where("refId", "=", refId)
      .executeTakeFirst();
    if (earlier) return earlier;
    await push.send(tx, [
      { userIds: [userId], payload: { orgId, kind: "coins.granted", actorId, values: { amount } } },
    ]);
    return ledger.move(tx, { userId, amount, reason: "grant", refId, actorId, createdAt: clock.now() });
  });
  return toCoinTransaction(admin.roster, row);
}
