import { foldText, type Named } from "./common";
import { fieldLimits } from "./fields";

const punctuation = /[!-/:-@[-`{-~¡¿«»‐-‧、。，：；،؛]/g;
const wordPattern = /[^\s:,，：、،]+/g;

/** "H.R." and "hr" are the same name. */
function nameKey(name: string): string {
  return foldText(name).replace(punctuation, "").replace(/ /g, "");
}

export type DepartmentMatch<Department> =
  | { outcome: "found"; department: Department; text: string }
  | { outcome: "unknown" | "ambiguous"; choices: Department[] };

/** Splits what follows "/ticket" into a department, by its typed or its shown name, and the text. The longest name wins. */
export function matchDepartment<Department extends Named>(
  argument: string,
  departments: readonly Department[],
): DepartmentMatch<Department> {
  const keyed = departments.map((department) => ({
    department,
    keys: [nameKey(department.name), nameKey(department.localName)],
  }));
  let match: DepartmentMatch<Department> = { outcome: "unknown", choices: [...departments] };
  let typed = "";
  for (const { 0: word, index } of argument.slice(0, 4 * fieldLimits.name).matchAll(wordPattern)) {
    const key = nameKey(word);
    if (!key) continue;
    typed += key;
    const choices = keyed.filter(({ keys }) => keys.includes(typed)).map(({ department }) => department);
    const [department] = choices;
    if (!department) continue;
    const text = argument.slice(index + word.length).replace(/^[\s:,，：、،]*([-–—]\s+)?/, "");
    match =
      choices.length === 1
        ? { outcome: "found", department, text: text.trim() }
        : { outcome: "ambiguous", choices };
  }
  return match;
}

/** The departments that what has been typed after "/ticket" could still become. */
export function suggestDepartments<Department extends Named>(
  argument: string,
  departments: readonly Department[],
): Department[] {
  const typed = nameKey(argument);
  return departments.filter(({ name, localName }) =>
    [name, localName].some((each) => nameKey(each).startsWith(typed)),
  );
}
