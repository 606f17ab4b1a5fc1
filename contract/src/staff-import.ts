import { yup } from "./fields";

export const importLimits = { rows: 50_000, megabytes: 10, listed: 200 } as const;

/** What can be wrong with one line of a staff file. */
const lineErrors = {
  import_broken_quotes: [422, "Line {{line}}: a quotation mark is not closed, or has text right after it."],
  import_extra_cells: [
    422,
    "Line {{line}} has more cells than the header. Put quotation marks around text that holds “{{value}}”.",
  ],
  import_email_missing: [422, "Line {{line}} has no e-mail address."],
  import_email_invalid: [422, "Line {{line}}: “{{value}}” is not an e-mail address."],
  import_email_repeated: [422, "Line {{line}} repeats {{value}} from line {{firstLine}}."],
  import_email_taken: [422, "Line {{line}}: {{value}} is used in another organization."],
  import_name_missing: [422, "Line {{line}}: a new user needs a name."],
  import_name_too_long: [422, "Line {{line}}: “{{value}}” is longer than {{max}} characters."],
  import_language_unknown: [
    422,
    "Line {{line}}: “{{value}}” is not a language. Use a name or a tag, such as Spanish or es.",
  ],
  import_role_unknown: [422, "Line {{line}}: there is no role “{{value}}”."],
  import_location_unknown: [422, "Line {{line}}: there is no location “{{value}}”."],
  import_department_unknown: [422, "Line {{line}}: there is no department “{{value}}”."],
  import_name_ambiguous: [
    422,
    "Line {{line}}: several records are named “{{value}}”. Rename one of them first.",
  ],
} as const;

export const importErrors = {
  ...lineErrors,
  /** Carries ImportProblems. */
  import_invalid: [422, "Nothing was imported. {{summary}}"],
  import_no_header: [
    422,
    "No header row was found. Send a CSV file whose columns are named, such as name, email, roles, location, department, language.",
  ],
  import_no_rows: [422, "The file lists nobody under its header."],
  import_column_repeated: [
    422,
    "Line {{line}}: the columns “{{first}}” and “{{second}}” mean the same. Remove or rename one.",
  ],
  import_workbook: [422, "This is a workbook, not a CSV file. In the spreadsheet, save it as “CSV UTF-8”."],
  import_wrong_encoding: [
    422,
    "Line {{line}} cannot be read as {{encoding}}. Save the file as “CSV UTF-8”, or choose the encoding that it has.",
  ],
  import_too_many_rows: [413, "A file may list at most {{max}} people. Split it."],
  import_too_many_additions: [
    422,
    "The file would add more than {{max}} roles, locations or departments. Check its columns.",
  ],
} as const;

/** Without a byte-order mark nothing says which of these a file is in. A wrong guess would garble names, so the admin says. */
export const importEncodings = [
  "utf-8",
  "windows-1252",
  "utf-16",
  "macintosh",
  "windows-1250",
  "windows-1251",
  "windows-1254",
  "windows-1256",
  "gb18030",
  "big5",
  "shift_jis",
  "euc-kr",
] as const;

/** POST /admin/users/import → ImportReport */
export const importQuerySchema = yup.object({
  preview: yup.boolean(),
  /** Adds the roles, locations and departments that the file names and the organization lacks. */
  addMissing: yup.boolean(),
  encoding: yup.string().lowercase().oneOf(importEncodings).default("utf-8"),
});
export type ImportOptions = yup.InferType<typeof importQuerySchema>;

export interface ImportProblem {
  code: keyof typeof lineErrors;
  line: number;
  value?: string;
  firstLine?: number;
  max?: number;
}

export interface ImportProblems {
  /** The first few, by line. */
  problems: ImportProblem[];
  problemCount: number;
}

export const importedFields = ["name", "roles", "location", "department", "language"] as const;
export type ImportedField = (typeof importedFields)[number];

export interface ImportChange {
  line: number;
  action: "create" | "update";
  displayName: string;
  email: string;
  /** The fields that get a new value, with names in place of ids. */
  fields: { field: ImportedField; from: string; to: string }[];
}

export interface ImportReport {
  /** False for a preview. */
  applied: boolean;
  created: number;
  updated: number;
  unchanged: number;
  /** How many of those listed are deactivated. They stay so. */
  deactivated: number;
  /** The first few: updates, then new users. */
  changes: ImportChange[];
  added: Record<"roles" | "locations" | "departments", string[]>;
  ignoredColumns: string[];
}
