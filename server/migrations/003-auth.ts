import type { SchemaChange } from "./schema-change";

export const auth: SchemaChange = async () => {};
