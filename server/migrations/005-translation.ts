import { sql } from "kysely";
import { primaryKey, references, required, type SchemaChange } from "./schema-change";

export const translation: SchemaChange = async ({ schema }) => {
  await schema
    .createTable("translations")
    .addColumn("textId", "text", required)
    .addColumn("language", "text", required)
    // No foreign key: on PostgreSQL each insert would lock the organization's row.
    .addColumn("orgId", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("lane", "text", required)
    .addColumn("sourceLang", "text", required)
    .addColumn("sourceHash", "text", required)
    .addColumn("source", "text")
    .addColumn("text", "text")
    .addColumn("rough", "integer", required)
    .addColumn("corrected", "integer", required)
    .addColumn("failure", "text")
    .addColumn("attempts", "integer", required)
    .addColumn("isLive", "integer", required)
    .addColumn("claim", "text")
    .addColumn("dueAt", "bigint")
    .addColumn("owedAt", "bigint", required)
    .addPrimaryKeyConstraint("translations_key", ["textId", "language"])
    .execute();

  // Partial, so that the finished translations of messages, which are nearly all rows, are in none of them.
  await schema
    .createIndex("translations_owed")
    .on("translations")
    .columns(["isLive", "dueAt"])
    .where("dueAt", "is not", null)
    .execute();
  await schema
    .createIndex("translations_failed")
    .on("translations")
    .columns(["failure", "sourceLang", "language", "orgId", "rough"])
    .where("failure", "is not", null)
    .execute();
  await schema
    .createIndex("translations_names")
    .on("translations")
    .column("orgId")
    .where(sql.ref("kind"), "=", "name")
    .execute();

  await schema
    .createTable("glossary")
    .addColumn("id", "text", primaryKey)
    .addColumn("orgId", "text", references("organizations"))
    .addColumn("term", "text", required)
    .addColumn("foldedTerm", "text", required)
    .addColumn("language", "text", required)
    .addColumn("translations", "text", required)
    .addUniqueConstraint("glossary_term", ["orgId", "foldedTerm", "language"])
    .execute();
};
