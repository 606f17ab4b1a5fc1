/** SQLite has no booleans. */
export type Flag = 0 | 1;

/** JSON text. */
export type Json = string;

export function toFlag(value: boolean | undefined): Flag {
  return value ? 1 : 0;
}

/** Rows in one multi-row statement; with up to 60 columns this stays under both engines' limits on parameters. */
export const rowsPerStatement = 500;
