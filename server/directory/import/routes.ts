import { importLimits, importQuerySchema, type ImportReport } from "@business-messaging/contract";
import type { Core } from "../../core";
import { rowsPerStatement } from "../../db/columns";
import type { Queries } from "../../db/tables";
import { route, type Caller, type Route } from "../../http/route";
import { chunked } from "../../platform/collections";
import type { Translations } from "../../translation/translations";
import { saveProfiles } from "../profiles";
import { defaultRank } from "../structure";
import { readEntries } from "./entries";
import { planImport, type Plan, type StaffFile } from "./plan";
import { readSheet } from "./sheet";

async function readStaffFile(bytes: Buffer, encoding: string): Promise<StaffFile> {
  const sheet = readSheet(bytes, encoding);
  const { entries, problems } = await readEntries(sheet.rows);
  return { entries, problems: sheet.problems.concat(problems), ignoredColumns: sheet.ignoredColumns };
}

export function importRoutes(core: Core, translations: Translations): Route[] {
  async function addMissingRecords(db: Queries, { user, roster }: Caller, { books }: Plan): Promise<void> {
    const { orgId } = user;
    const typed = (record: { id: string; name: string }) => ({
      ...record,
      orgId,
      nameLang: translations.detect(roster, record.name, user.language),
    });
    const ranks = [...roster.structure.roles.values()].map((role) => role.rank);
    // The lowest rank, so that a name in a file never makes anyone a leader.
    const rank = ranks.reduce((lowest, each) => Math.min(lowest, each), ranks[0] ?? defaultRank);
    for (const roles of chunked(books.roles.additions, rowsPerStatement)) {
      const rows = roles.map((role) => ({ ...typed(role), rank }));
      await db.insertInto("roles").values(rows).execute();
    }
    for (const locations of chunked(books.locations.additions, rowsPerStatement)) {
      const rows = locations.map((location) => ({ ...location, orgId }));
      await db.insertInto("locations").values(rows).execute();
    }
    for (const departments of chunked(books.departments.additions, rowsPerStatement)) {
      const rows = departments.map((each) => ({
        ...typed(each),
        acceptsTickets: 0 as const,
        agentIds: "[]",
      }));
      await db.insertInto("departments").values(rows).execute();
    }
  }

  return [
    route("POST", "/admin/users/import", {
      access: "admin",
      query: importQuerySchema,
      upload: { megabytes: importLimits.megabytes },
      async handle({ caller: { user, roster }, query, file = Buffer.alloc(0) }): Promise<ImportReport> {
        const staff = await readStaffFile(file, query.encoding);
        const options = { addMissing: query.addMissing ?? false, now: core.clock.now() };
        if (query.preview)
          return { applied: false, ...(await planImport(core.db, roster, staff, options)).report };
        const { result } = await core.transact((tx) =>
          core.rosters.change(tx, user.orgId, async (before, version) => {
            const plan = await planImport(tx.db, before, staff, options);
            await addMissingRecords(tx.db, { user, roster: before }, plan);
            await saveProfiles(tx.db, before, version, plan.profiles);
            return plan.report;
          }),
        );
        return { applied: true, ...result };
      },
    }),
  ];
}
