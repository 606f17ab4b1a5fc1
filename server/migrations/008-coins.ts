import type { SchemaChange } from "./schema-change";

export const coins: SchemaChange = async () => {};
