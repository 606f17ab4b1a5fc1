import { sql } from "kysely";
import { primaryKey, references, required, type SchemaChange } from "./schema-change";

export const notifications: SchemaChange = async ({ schema }) => {
  // No foreign keys: one send writes thousands of rows, and users are never deleted.
  await schema
    .createTable("notifications")
    .addColumn("userId", "text", required)
    .addColumn("id", "text", required)
    .addColumn("orgId", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("actorId", "text")
    .addColumn("channelId", "text")
    .addColumn("messageId", "text")
    .addColumn("ticketId", "text")
    .addColumn("details", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("readAt", "bigint")
    .addColumn("mailDueAt", "bigint")
    .addPrimaryKeyConstraint("notifications_key", ["userId", "createdAt", "id"])
    .execute();
  const index = (name: string, columns: string[]) =>
    schema.createIndex(`notifications_${name}`).on("notifications").columns(columns);
  await index("unread", ["userId", "createdAt", "id"]).where(sql.ref("readAt"), "is", null).execute();
  await index("message", ["messageId"]).where(sql.ref("messageId"), "is not", null).execute();
  await index("mail", ["mailDueAt"]).where(sql.ref("mailDueAt"), "is not", null).execute();

  await schema
    .createTable("notificationSettings")
    .addColumn("userId", "text", (column) => primaryKey(column).references("users.id"))
    .addColumn("mutedTopics", "text", required)
    .addColumn("quietStart", "text")
    .addColumn("quietEnd", "text")
    .execute();

  await schema
    .createTable("mutedChannels")
    .addColumn("userId", "text", references("users"))
    .addColumn("channelId", "text", required)
    .addPrimaryKeyConstraint("mutedChannels_key", ["userId", "channelId"])
    .execute();

  await schema
    .createTable("pushDevices")
    .addColumn("token", "text", primaryKey)
    .addColumn("userId", "text", references("users"))
    .addColumn("registeredAt", "bigint", required)
    .execute();
  await schema
    .createIndex("pushDevices_user")
    .on("pushDevices")
    .columns(["userId", "registeredAt"])
    .execute();
};
