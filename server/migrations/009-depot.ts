import type { SchemaChange } from "./schema-change";

export const depot: SchemaChange = async () => {};
