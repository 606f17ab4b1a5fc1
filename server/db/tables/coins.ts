import type { CoinReason } from "@business-messaging/contract";

export interface CoinsTables {
  coinTransactions: {
    id: string;
    userId: string;
    amount: number;
    reason: CoinReason;
    refId: string;
    actorId: string;
    createdAt: number;
  };
  awards: {
    id: string;
    senderId: string;
    clientId: string;
    recipientId: string;
    channelId: string;
    messageId: string;
    amount: number;
    createdAt: number;
  };
}
