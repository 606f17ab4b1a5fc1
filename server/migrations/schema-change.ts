import type { ColumnDefinitionBuilder, Kysely } from "kysely";
import type { Engine } from "../db/tables";

/** Runs in the transaction that records it. Once released it never changes: add another. */
export type SchemaChange = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const primaryKey: Column = (column) => column.primaryKey().notNull();
export const required: Column = (column) => column.notNull();
export const defaultsTo =
  (value: number | string): Column =>
  (column) =>
    column.notNull().defaultTo(value);
export const references =
  (table: string): Column =>
  (column) =>
    column.notNull().references(`${table}.id`);
export const mayReference =
  (table: string): Column =>
  (column) =>
    column.references(`${table}.id`);
