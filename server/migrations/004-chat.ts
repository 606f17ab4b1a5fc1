import type { SchemaChange } from "./schema-change";

export const chat: SchemaChange = async () => {};
