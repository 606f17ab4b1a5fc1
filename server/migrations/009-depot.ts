import { mayReference, primaryKey, references, required, type SchemaChange } from "./schema-change";

export const depot: SchemaChange = async ({ schema }) => {
  await schema
    .createTable("items")
    .addColumn("id", "text", primaryKey)
    .addColumn("orgId", "text", references("organizations"))
    .addColumn("name", "text", required)
    .addColumn("nameLang", "text", required)
    .addColumn("description", "text", required)
    .addColumn("descriptionLang", "text", required)
    .addColumn("imageId", "text", mayReference("images"))
    .addColumn("imageUrl", "text")
    .addColumn("priceCoins", "integer", required)
    .addColumn("stock", "integer", required)
    .addColumn("archived", "integer", required)
    .execute();
  await schema.createIndex("items_org").on("items").columns(["orgId", "id"]).execute();

  await schema
    .createTable("orders")
    .addColumn("id", "text", primaryKey)
    .addColumn("orgId", "text", references("organizations"))
    .addColumn("number", "bigint", required)
    .addColumn("userId", "text", references("users"))
    .addColumn("clientId", "text", required)
    .addColumn("lines", "text", required)
    .addColumn("totalCoins", "bigint", required)
    .addColumn("status", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("orders_once", ["userId", "clientId"])
    .addUniqueConstraint("orders_number", ["orgId", "number"])
    .execute();
  await schema.createIndex("orders_user").on("orders").columns(["userId", "number"]).execute();
  await schema.createIndex("orders_status").on("orders").columns(["orgId", "status", "number"]).execute();

  await schema
    .createTable("orderCounters")
    .addColumn("orgId", "text", primaryKey)
    .addColumn("lastNumber", "integer", required)
    .execute();
};
