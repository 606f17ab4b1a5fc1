import { sql } from "kysely";
import { primaryKey, references, required, type SchemaChange } from "./schema-change";

export const chat: SchemaChange = async (db, engine) => {
  const { schema } = db;
  const keyedRows = sql.raw(engine === "sqlite" ? "without rowid" : "");

  await schema
    .createTable("conversations")
    .addColumn("id", "text", primaryKey)
    .addColumn("orgId", "text", references("organizations"))
    .addColumn("kind", "text", required)
    .addColumn("firstUserId", "text")
    .addColumn("secondUserId", "text")
    .addColumn("departmentId", "text")
    .addColumn("clock", "bigint", required)
    .modifyEnd(keyedRows)
    .execute();
  for (const column of ["firstUserId", "secondUserId"]) {
    await schema
      .createIndex(`conversations_${column}`)
      .on("conversations")
      .column(column)
      .where(sql.ref("secondUserId"), "is not", null)
      .execute();
  }

  // No foreign keys: each would cost every send a look-up, and conversations and users are never removed.
  await schema
    .createTable("messages")
    .addColumn("id", "text", primaryKey)
    .addColumn("channelId", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("changedAt", "bigint")
    .addColumn("senderId", "text")
    .addColumn("clientId", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("internal", "integer", required)
    .addColumn("audienceId", "text")
    .addColumn("replyToId", "text")
    .addColumn("editedAt", "bigint")
    .addColumn("deletedAt", "bigint")
    .addColumn("remindedAt", "bigint")
    .addColumn("sourceLang", "text", required)
    .addColumn("body", "text", required)
    .addColumn("details", "text")
    .execute();
  const indexMessages = (name: string, ...columns: string[]) =>
    schema.createIndex(`messages_${name}`).on("messages").columns(columns);
  // With these columns, unread messages are counted from the index alone.
  await indexMessages(
    "order",
    "channelId",
    "createdAt",
    "senderId",
    "internal",
    "audienceId",
    "deletedAt",
  ).execute();
  await indexMessages("retries", "senderId", "clientId").unique().execute();
  await indexMessages("changes", "channelId", "changedAt").where("changedAt", "is not", null).execute();
  await indexMessages("replies", "replyToId").where("replyToId", "is not", null).execute();

  await schema
    .createTable("recipients")
    .addColumn("messageId", "text", required)
    .addColumn("userId", "text", required)
    .addColumn("senderId", "text", required)
    .addColumn("channelId", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("unread", "integer", required)
    .addColumn("awaiting", "integer", required)
    .addColumn("confirmed", "integer", required)
    .addPrimaryKeyConstraint("recipients_key", ["messageId", "userId"])
    .modifyEnd(keyedRows)
    .execute();
  for (const flag of ["unread", "awaiting"]) {
    await schema
      .createIndex(`recipients_${flag}`)
      .on("recipients")
      .columns(["userId", "channelId", "createdAt"])
      .where(sql.ref(flag), "=", 1)
      .execute();
  }

  await schema
    .createTable("readCursors")
    .addColumn("channelId", "text", required)
    .addColumn("userId", "text", required)
    .addColumn("lastReadAt", "bigint", required)
    .addColumn("previousReadAt", "bigint", required)
    .addPrimaryKeyConstraint("readCursors_key", ["channelId", "userId"])
    .modifyEnd(keyedRows)
    .execute();

  const searchProgress = schema
    .createTable("searchProgress")
    .addColumn("channelId", "text", (column) => column.notNull().unique())
    .addColumn("indexedThrough", "bigint", required);
  if (engine === "sqlite") {
    await searchProgress.addColumn("number", "integer", primaryKey).execute();
    await sql`create virtual table "messageSearch"
      using fts5(terms, content = '', contentless_delete = 1, detail = none, prefix = '3 4 5 6 7 8', tokenize = ascii)`.execute(
      db,
    );
  } else {
    await searchProgress.execute();
    await schema
      .createTable("messageSearch")
      .addColumn("createdAt", "bigint", required)
      .addColumn("channelId", "text", required)
      .addColumn("terms", sql`tsvector`, required)
      .addPrimaryKeyConstraint("messageSearch_key", ["createdAt", "channelId"])
      .execute();
    await schema
      .createIndex("messageSearch_terms")
      .on("messageSearch")
      .using("gin")
      .column("terms")
      .execute();
  }
};
