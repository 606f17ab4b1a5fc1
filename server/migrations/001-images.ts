import { primaryKey, required, type SchemaChange } from "./schema-change";

export const images: SchemaChange = async (db, engine) => {
  await db.schema
    .createTable("images")
    .addColumn("id", "text", primaryKey)
    .addColumn("jpeg", engine === "postgres" ? "bytea" : "blob", required)
    .execute();
};
