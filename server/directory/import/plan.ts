import {
  importedFields,
  importLimits,
  type ImportChange,
  type ImportedField,
  type ImportProblem,
  type ImportReport,
} from "@business-messaging/contract";
import { rowsPerStatement } from "../../db/columns";
import type { Queries } from "../../db/tables";
import { inSlices } from "../../platform/slices";
import type { Member, Roster } from "../../roster/roster";
import { blankProfile, type Profile } from "../profiles";
import type { Entry } from "./entries";
import { NameBook } from "./name-book";
import { refuseProblems } from "./problems";

export interface StaffFile {
  entries: Entry[];
  problems: ImportProblem[];
  ignoredColumns: string[];
}

type Books = Record<keyof ImportReport["added"], NameBook>;

interface Step {
  line: number;
  profile: Profile;
  /** Missing for a new user. */
  current: Member | undefined;
}

export interface Plan {
  /** Only those that are new or differ. */
  profiles: Profile[];
  books: Books;
  report: Omit<ImportReport, "applied">;
}

function applyEntry(entry: Entry, base: Profile, books: Books): Profile {
  const { line, roles, location, department } = entry;
  return {
    ...base,
    email: entry.email,
    displayName: entry.displayName ?? base.displayName,
    language: entry.language ?? base.language,
    roleIds: roles === undefined ? base.roleIds : books.roles.idsOf(roles, line),
    locationId: location === undefined ? base.locationId : books.locations.idOf(location, line),
    departmentId: department === undefined ? base.departmentId : books.departments.idOf(department, line),
  };
}

function differs({ profile, current }: Step): boolean {
  return (
    profile.displayName !== current?.displayName ||
    profile.language !== current.language ||
    profile.locationId !== current.locationId ||
    profile.departmentId !== current.departmentId ||
    profile.roleIds.toSorted().join() !== current.roleIds.toSorted().join()
  );
}

function describeStep({ line, profile, current }: Step, books: Books): ImportChange {
  const inWords = (user: Profile): Record<ImportedField, string> => ({
    name: user.displayName,
    roles: user.roleIds
      .map((id) => books.roles.nameOf(id))
      .sort()
      .join(", "),
    location: books.locations.nameOf(user.locationId),
    department: books.departments.nameOf(user.departmentId),
    language: user.language,
  });
  const [before, after] = [current && inWords(current), inWords(profile)];
  return {
    line,
    action: current ? "update" : "create",
    displayName: profile.displayName,
    email: profile.email,
    fields: importedFields
      .map((field) => ({ field, from: before?.[field] ?? "", to: after[field] }))
      .filter(({ from, to }) => from !== to),
  };
}

async function findTakenAddresses(db: Queries, orgId: string, newcomers: Step[]): Promise<ImportProblem[]> {
  const problems: ImportProblem[] = [];
  for await (const steps of inSlices(newcomers, rowsPerStatement)) {
    const lines = new Map(steps.map(({ profile, line }) => [profile.email, line]));
    const taken = await db
      .selectFrom("users")
      .select("email")
      .where("email", "in", [...lines.keys()])
      .where("orgId", "!=", orgId)
      .execute();
    for (const { email } of taken)
      problems.push({ code: "import_email_taken", line: lines.get(email) ?? 0, value: email });
  }
  return problems;
}

/** Works out what a file would change, or refuses it with everything that is wrong. Writes nothing. */
export async function planImport(
  db: Queries,
  roster: Roster,
  file: StaffFile,
  { addMissing, now }: { addMissing: boolean; now: number },
): Promise<Plan> {
  const problems = [...file.problems];
  const books: Books = {
    roles: new NameBook("role", roster.structure.roles, addMissing, problems),
    locations: new NameBook("location", roster.structure.locations, addMissing, problems),
    departments: new NameBook("department", roster.structure.departments, addMissing, problems),
  };
  const usersByEmail = new Map([...roster.users.values()].map((user) => [user.email, user]));
  const stepOf = (entry: Entry): Step => {
    const current = usersByEmail.get(entry.email);
    if (!current && !entry.displayName) problems.push({ code: "import_name_missing", line: entry.line });
    return {
      line: entry.line,
      current,
      profile: applyEntry(entry, current ?? blankProfile(roster, now), books),
    };
  };
  const steps: Step[] = [];
  for await (const entries of inSlices(file.entries)) steps.push(...entries.map(stepOf));
  const newcomers = steps.filter(({ current }) => !current);
  refuseProblems(problems.concat(await findTakenAddresses(db, roster.organization.id, newcomers)));

  const updates = steps.filter((step) => step.current && differs(step));
  const changes = updates.concat(newcomers);
  const addedTo = ({ additions }: NameBook): string[] => additions.map(({ name }) => name);
  return {
    books,
    profiles: changes.map(({ profile }) => profile),
    report: {
      created: newcomers.length,
      updated: updates.length,
      unchanged: steps.length - changes.length,
      deactivated: steps.filter(({ current }) => current?.active === false).length,
      changes: changes.slice(0, importLimits.listed).map((step) => describeStep(step, books)),
      added: {
        roles: addedTo(books.roles),
        locations: addedTo(books.locations),
        departments: addedTo(books.departments),
      },
      ignoredColumns: file.ignoredColumns,
    },
  };
}
