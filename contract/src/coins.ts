export const coinErrors = {} as const;

export type CoinFrame = { type: "coins.updated"; coinBalance: number };
