import { sql } from "kysely";
import { mayReference, primaryKey, references, required, type SchemaChange } from "./schema-change";

export const auth: SchemaChange = async ({ schema }) => {
  await schema
    .createTable("sessions")
    .addColumn("id", "text", primaryKey)
    .addColumn("tokenHash", "text", (column) => column.notNull().unique())
    .addColumn("userId", "text", references("users"))
    .addColumn("mayChoosePassword", "integer", required)
    .addColumn("lastUsedAt", "bigint", required)
    .execute();
  await schema.createIndex("sessions_user").on("sessions").column("userId").execute();

  await schema
    .createTable("signInAttempts")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", mayReference("users"))
    .addColumn("email", "text", required)
    .addColumn("at", "bigint", required)
    .addColumn("reason", "text", required)
    .addColumn("device", "text", required)
    .execute();
  await schema.createIndex("signInAttempts_user").on("signInAttempts").columns(["userId", "at"]).execute();

  await schema
    .createTable("signInLocks")
    .addColumn("account", "text", primaryKey)
    .addColumn("failures", "text", required)
    .addColumn("lockedUntil", "bigint", required)
    .addColumn("updatedAt", "bigint", required)
    .execute();

  await schema
    .createTable("signInCodes")
    .addColumn("userId", "text", references("users"))
    .addColumn("origin", "text", required)
    .addColumn("codeHash", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .addPrimaryKeyConstraint("signInCodes_key", ["userId", "origin"])
    .execute();

  await schema
    .createTable("accountActions")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", references("users"))
    .addColumn("adminId", "text", references("users"))
    .addColumn("action", "text", required)
    .addColumn("at", "bigint", required)
    .execute();
  await schema.createIndex("accountActions_user").on("accountActions").columns(["userId", "at"]).execute();

  await schema
    .createIndex("users_newcomers")
    .on("users")
    .columns(["orgId", "locationId"])
    .where(sql.ref("lastSeenAt"), "is", null)
    .where(sql.ref("passwordHash"), "is", null)
    .where(sql.ref("deactivatedAt"), "is", null)
    .execute();

  await schema.createTable("setupTokens").addColumn("tokenHash", "text", primaryKey).execute();
};
