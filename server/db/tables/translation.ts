export type TranslationTables = Record<never, never>;
