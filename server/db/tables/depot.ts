export type DepotTables = Record<never, never>;
