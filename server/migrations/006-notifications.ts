import type { SchemaChange } from "./schema-change";

export const notifications: SchemaChange = async () => {};
