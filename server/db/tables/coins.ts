export type CoinsTables = Record<never, never>;
