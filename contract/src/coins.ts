import type { IsoTime } from "./common";
import { idField, wholeNumberField, yup } from "./fields";

export const coinLimits = { awardAmount: 100, awardMessageLength: 500, grantAmount: 100_000 } as const;

export const coinErrors = {
  award_cap_reached: [422, "You can award {{cap}} coins a month, and have {{remaining}} left this month."],
  self_award: [422, "You cannot award yourself."],
  insufficient_coins: [409, "Insufficient coins"],
} as const;

/** POST /awards → Award */
export const awardSchema = yup.object({
  clientId: idField.required(),
  channelId: idField.required(),
  recipientId: idField.required(),
  message: yup.string().trim().max(coinLimits.awardMessageLength).default(""),
  amount: wholeNumberField(0, coinLimits.awardAmount).required(),
});
export type NewAward = yup.InferType<typeof awardSchema>;

/** POST /admin/grants → CoinTransaction */
export const grantSchema = yup.object({
  clientId: idField,
  userId: idField.required(),
  amount: wholeNumberField(1, coinLimits.grantAmount).required(),
});
export type NewGrant = yup.InferType<typeof grantSchema>;

export interface Award {
  id: string;
  senderId: string;
  recipientId: string;
  channelId: string;
  /** The celebration card. */
  messageId: string;
  amount: number;
  createdAt: IsoTime;
}

export type CoinReason = "award" | "purchase" | "refund" | "grant";

export interface CoinTransaction {
  id: string;
  userId: string;
  /** Negative for a purchase. */
  amount: number;
  reason: CoinReason;
  /** The award, the order or the grant. */
  refId: string;
  /** Who awarded, granted, bought or refunded. */
  actorName: string;
  createdAt: IsoTime;
}

/** GET /coins gives this with a page of the caller's transactions, newest first. */
export interface Wallet {
  balance: number;
  monthlyAwardCap: number;
  /** What the caller may still award this month. */
  remainingAllowance: number;
}

export type CoinFrame = { type: "coins.updated"; coinBalance: number };
