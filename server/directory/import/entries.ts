import { emailField, fieldLimits, type ImportProblem } from "@business-messaging/contract";
import { inSlices } from "../../platform/slices";
import { languageTagOf } from "./languages";
import type { SheetRow } from "./sheet";

/** One person of the file. What is undefined stays as it is; a blank role, location or department is taken away. */
export interface Entry {
  line: number;
  email: string;
  displayName?: string;
  language?: string;
  roles?: string;
  location?: string;
  department?: string;
}

/** What people write in a cell that has no value. */
export const placeholder = /^(-+|[–—]|n\/a|none|null)?$/i;

export const singleSpaced = (text: string): string => text.replace(/\s+/g, " ").trim();

/** Checks what can be checked without the organization. */
export async function readEntries(
  rows: readonly SheetRow[],
): Promise<{ entries: Entry[]; problems: ImportProblem[] }> {
  const entries: Entry[] = [];
  const problems: ImportProblem[] = [];
  const firstLines = new Map<string, number>();
  const tags = new Map<string, string | undefined>();

  function languageOf(value: string, line: number): string | undefined {
    if (placeholder.test(value)) return undefined;
    if (!tags.has(value)) tags.set(value, languageTagOf(value));
    if (!tags.get(value)) problems.push({ code: "import_language_unknown", line, value });
    return tags.get(value);
  }

  function emailProblem(email: string, line: number): ImportProblem | null {
    if (!email) return { code: "import_email_missing", line };
    if (!emailField.isValidSync(email)) return { code: "import_email_invalid", line, value: email };
    const firstLine = firstLines.get(email);
    return firstLine ? { code: "import_email_repeated", line, firstLine, value: email } : null;
  }

  function readEntry({ line, cells }: SheetRow): void {
    const { name = "", firstName = "", lastName = "", roles, location, department } = cells;
    // Beside a column of only first or only last names, "Name" is the other half.
    const isHalf = "firstName" in cells !== "lastName" in cells && !name.includes(firstName || lastName);
    const parts = name && !isHalf ? [name] : [firstName, name, lastName];
    const displayName = singleSpaced(parts.join(" ")) || undefined;
    if (displayName && displayName.length > fieldLimits.name)
      problems.push({ code: "import_name_too_long", line, value: displayName, max: fieldLimits.name });
    const language = languageOf(cells.language ?? "", line);
    const email = cells.email?.toLowerCase() ?? "";
    const problem = emailProblem(email, line);
    if (problem) problems.push(problem);
    else {
      firstLines.set(email, line);
      entries.push({ line, email, displayName, language, roles, location, department });
    }
  }

  for await (const slice of inSlices(rows)) slice.forEach(readEntry);
  return { entries, problems };
}
