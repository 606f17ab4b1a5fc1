import type { SchemaChange } from "./schema-change";

export const translation: SchemaChange = async () => {};
