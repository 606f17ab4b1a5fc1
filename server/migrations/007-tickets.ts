import type { SchemaChange } from "./schema-change";

export const tickets: SchemaChange = async () => {};
