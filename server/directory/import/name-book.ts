import { fieldLimits, foldText, type ImportProblem } from "@business-messaging/contract";
import { groupBy } from "../../platform/collections";
import { newId } from "../../platform/ids";
import { Refusal } from "../../platform/refusal";
import { placeholder, singleSpaced } from "./entries";

interface NamedRecord {
  id: string;
  name: string;
}

/** Tried in turn, so that a role named "Cook/Prep" stays whole in "Cook/Prep; Cashier". */
const separators = [/[;|\n]/, ",", "/"];
const longestList = 2000;
const maxAdditions = 5000;

/** Finds an organization's roles, locations or departments by the names in a file. */
export class NameBook {
  /** What the file names and the organization lacks, where those are to be added. */
  readonly additions: NamedRecord[] = [];
  private readonly byName: Map<string, NamedRecord[]>;
  private readonly names: Map<string, string>;

  constructor(
    private readonly kind: "role" | "location" | "department",
    records: ReadonlyMap<string, NamedRecord>,
    private readonly addMissing: boolean,
    private readonly problems: ImportProblem[],
  ) {
    this.byName = groupBy(records.values(), ({ name }) => foldText(name));
    this.names = new Map([...records.values()].map(({ id, name }) => [id, name]));
  }

  nameOf(id: string | null): string {
    return (id && this.names.get(id)) || "";
  }

  idOf(text: string, line: number): string | null {
    const value = singleSpaced(text);
    const alike = this.byName.get(foldText(value));
    if (!alike) return placeholder.test(value) ? null : this.add(value, line);
    const [match, rival] = alike.length > 1 ? alike.filter(({ name }) => name === value) : alike;
    if (match && !rival) return match.id;
    this.problems.push({ code: "import_name_ambiguous", line, value });
    return null;
  }

  /** For a cell that may list several. */
  idsOf(text: string, line: number): string[] {
    const names = text.length > longestList ? [text] : this.split(text, 0);
    return [...new Set(names.flatMap((name) => this.idOf(name, line) ?? []))];
  }

  private split(text: string, level: number): string[] {
    const separator = separators[level];
    if (!separator || this.byName.has(foldText(text)) || placeholder.test(text.trim())) return [text];
    return text.split(separator).flatMap((part) => this.split(part, level + 1));
  }

  private add(name: string, line: number): string | null {
    if (name.length > fieldLimits.name) {
      this.problems.push({ code: "import_name_too_long", line, value: name, max: fieldLimits.name });
      return null;
    }
    if (!this.addMissing) {
      this.problems.push({ code: `import_${this.kind}_unknown`, line, value: name });
      return null;
    }
    const record = { id: newId(), name };
    if (this.additions.push(record) > maxAdditions)
      throw new Refusal("import_too_many_additions", { max: maxAdditions });
    this.byName.set(foldText(name), [record]);
    this.names.set(record.id, name);
    return record.id;
  }
}
