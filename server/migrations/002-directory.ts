import type { CreateTableBuilder } from "kysely";
import {
  defaultsTo,
  mayReference,
  primaryKey,
  references,
  required,
  type SchemaChange,
} from "./schema-change";

export const directory: SchemaChange = async ({ schema }) => {
  await schema
    .createTable("organizations")
    .addColumn("id", "text", primaryKey)
    .addColumn("name", "text", required)
    .addColumn("defaultLanguage", "text", required)
    .addColumn("timeZone", "text", required)
    .addColumn("followUpHours", "integer", defaultsTo(24))
    .addColumn("monthlyAwardCap", "integer", defaultsTo(300))
    .addColumn("isSample", "integer", defaultsTo(0))
    .addColumn("rosterVersion", "bigint", defaultsTo(0))
    .addColumn("createdAt", "bigint", required)
    .execute();

  type Table = CreateTableBuilder<string, string>;
  const createNamed = async (table: string, addColumns: (builder: Table) => Table): Promise<void> => {
    const named = schema
      .createTable(table)
      .addColumn("id", "text", primaryKey)
      .addColumn("orgId", "text", references("organizations"))
      .addColumn("name", "text", required);
    await addColumns(named).execute();
    await schema.createIndex(`${table}_org`).on(table).column("orgId").execute();
  };
  await createNamed("roles", (table) =>
    table.addColumn("nameLang", "text", required).addColumn("rank", "integer", required),
  );
  await createNamed("areas", (table) => table);
  await createNamed("locations", (table) => table.addColumn("areaId", "text", mayReference("areas")));
  await createNamed("departments", (table) =>
    table
      .addColumn("nameLang", "text", required)
      .addColumn("acceptsTickets", "integer", required)
      .addColumn("agentIds", "text", required),
  );
  await createNamed("channels", (table) =>
    table
      .addColumn("nameLang", "text", required)
      .addColumn("kind", "text", required)
      .addColumn("audienceRoleIds", "text", required)
      .addColumn("audienceLocationIds", "text", required)
      .addColumn("memberIds", "text", required),
  );

  await schema
    .createTable("users")
    .addColumn("id", "text", primaryKey)
    .addColumn("orgId", "text", references("organizations"))
    .addColumn("displayName", "text", required)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("roleIds", "text", required)
    .addColumn("locationId", "text", mayReference("locations"))
    .addColumn("departmentId", "text", mayReference("departments"))
    .addColumn("language", "text", required)
    .addColumn("isAdmin", "integer", required)
    .addColumn("deactivatedAt", "bigint")
    .addColumn("createdAt", "bigint", required)
    .addColumn("rosterVersion", "bigint", required)
    .addColumn("passwordHash", "text")
    .addColumn("lastSeenAt", "bigint")
    .addColumn("coinBalance", "bigint", defaultsTo(0))
    .execute();
  await schema.createIndex("users_changed").on("users").columns(["orgId", "rosterVersion"]).execute();
};
