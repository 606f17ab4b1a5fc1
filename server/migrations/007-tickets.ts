import { sql } from "kysely";
import { mayReference, references, required, primaryKey, type SchemaChange } from "./schema-change";

export const tickets: SchemaChange = async ({ schema }) => {
  await schema
    .createTable("ticketDesks")
    .addColumn("orgId", "text", (column) => references("organizations")(column).primaryKey())
    .addColumn("lastNumber", "integer", required)
    .addColumn("lastRunAt", "bigint")
    .execute();

  await schema
    .createTable("tickets")
    .addColumn("id", "text", primaryKey)
    .addColumn("orgId", "text", references("organizations"))
    .addColumn("number", "integer", required)
    .addColumn("requesterId", "text", references("users"))
    .addColumn("channelId", "text", (column) => column.notNull().unique())
    .addColumn("departmentId", "text", references("departments"))
    .addColumn("assigneeId", "text", mayReference("users"))
    .addColumn("status", "text", required)
    .addColumn("activityAt", "bigint", required)
    .addColumn("dueFrom", "bigint")
    .addColumn("unansweredSince", "bigint")
    .addColumn("missCount", "integer", required)
    .addColumn("closesAt", "bigint")
    .addColumn("resolvedAt", "bigint")
    .addColumn("shownToAdmins", "integer", required)
    .addColumn("version", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("clientId", "text", required)
    .addColumn("photoId", "text", mayReference("images"))
    .addColumn("subjectLang", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("description", "text", required)
    .addUniqueConstraint("tickets_number", ["orgId", "number"])
    .addUniqueConstraint("tickets_client", ["requesterId", "clientId"])
    .execute();

  const unresolved = `"dueFrom" is not null`;
  const forAdmins = `"shownToAdmins" = 1`;
  // With these in the index, a queue's filters are answered without reading any ticket.
  const filtered = ["assigneeId", "requesterId", "status", "missCount", "unansweredSince"];
  const indexes: [name: string, columns: string[], only?: string][] = [
    ["requester", ["requesterId", "number"]],
    ["assignee", ["assigneeId"], `"status" <> 'closed'`],
    ["department_due", ["departmentId", "dueFrom", "number", ...filtered], unresolved],
    ["department_age", ["departmentId", "number", "dueFrom", ...filtered], unresolved],
    ["department_status", ["departmentId", "status", "number"]],
    ["admins_due", ["orgId", "dueFrom", "number", ...filtered], `${forAdmins} and ${unresolved}`],
    ["admins_age", ["orgId", "number", "dueFrom", ...filtered], `${forAdmins} and ${unresolved}`],
    ["admins_status", ["orgId", "status", "number"], forAdmins],
    ["unanswered", ["departmentId", "unansweredSince"], `"unansweredSince" is not null`],
    ["due", ["orgId", "dueFrom"], unresolved],
    ["closing", ["orgId", "closesAt"], `"closesAt" is not null`],
  ];
  for (const [name, columns, only] of indexes) {
    const index = schema.createIndex(`tickets_${name}`).on("tickets").columns(columns);
    await (only ? index.where(sql.raw<boolean>(only)) : index).execute();
  }

  await schema
    .createTable("ticketEvents")
    .addColumn("ticketId", "text", references("tickets"))
    .addColumn("version", "integer", required)
    .addColumn("step", "integer", required)
    .addColumn("actorId", "text")
    .addColumn("happening", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("ticketEvents_order", ["ticketId", "version", "step"])
    .execute();
};
