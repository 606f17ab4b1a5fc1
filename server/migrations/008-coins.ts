import { primaryKey, references, required, type SchemaChange } from "./schema-change";

export const coins: SchemaChange = async ({ schema }) => {
  await schema
    .createTable("coinTransactions")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", references("users"))
    .addColumn("amount", "bigint", required)
    .addColumn("reason", "text", required)
    .addColumn("refId", "text", required)
    .addColumn("actorId", "text", references("users"))
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("coinTransactions_once", ["userId", "reason", "refId"])
    .execute();
  await schema
    .createIndex("coinTransactions_history")
    .on("coinTransactions")
    .columns(["userId", "createdAt", "id"])
    .execute();

  await schema
    .createTable("awards")
    .addColumn("id", "text", primaryKey)
    .addColumn("senderId", "text", references("users"))
    .addColumn("clientId", "text", required)
    .addColumn("recipientId", "text", references("users"))
    .addColumn("channelId", "text", required)
    .addColumn("messageId", "text", required)
    .addColumn("amount", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("awards_once", ["senderId", "clientId"])
    .execute();
  await schema.createIndex("awards_month").on("awards").columns(["senderId", "createdAt"]).execute();
};
