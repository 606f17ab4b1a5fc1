import { errorMessages, importLimits, type ImportProblem } from "@business-messaging/contract";
import { Refusal } from "../../platform/refusal";
import { fillTemplate } from "../../platform/wording";

const longestQuoted = 100;
const problemsInMessage = 10;

/** Names every faulty line at once, so that a file is mended in one go. */
export function refuseProblems(found: readonly ImportProblem[]): void {
  if (found.length === 0) return;
  const problems = found
    .toSorted((one, other) => one.line - other.line)
    .slice(0, importLimits.listed)
    .map((problem) => ({ ...problem, value: problem.value?.slice(0, longestQuoted) }));
  const summary = problems
    .slice(0, problemsInMessage)
    .map((problem) => fillTemplate(errorMessages[problem.code], problem))
    .join(" ");
  throw new Refusal("import_invalid", { summary, problems, problemCount: found.length });
}
