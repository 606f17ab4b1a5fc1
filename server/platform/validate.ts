import { fieldLimits, yup, type FieldProblem } from "@business-messaging/contract";
import { Refusal } from "./refusal";

const maxNesting = 8;
/** Room for a channel's three lists at their longest. */
const maxValues = 4 * fieldLimits.idsInList;
/** These cost the most to check, and the longest list of them is a catch-up's 200. */
const maxObjects = 1000;

/**
 * PostgreSQL cannot store a NUL, and nothing that people send nests deeply. yup casts every item of a list before it looks
 * at the list's length, which would hold up the server for seconds, so the values are counted here first.
 */
function screen(input: unknown): void {
  let [count, objectCount] = [0, 0];
  function visit(value: unknown, field: string, depth: number): void {
    if (depth > maxNesting || (typeof value === "string" && value.includes("\0")))
      throw new Refusal("invalid", { field });
    if (typeof value !== "object" || value === null) return;
    const keys = Array.isArray(value) ? null : Object.keys(value);
    count += (keys ?? (value as unknown[])).length;
    if (count > maxValues || ++objectCount > maxObjects)
      throw new Refusal("bad_request", { field, cause: "it holds too many values" });
    Object.values(value).forEach((inner, index) => visit(inner, field || (keys?.[index] ?? ""), depth + 1));
  }
  visit(input, "", 0);
}

/** yup's casts throw on a value of the wrong shape, such as a list where text is to be trimmed, and do not say where. */
function uncastableField(schema: unknown, input: unknown): string | undefined {
  if (!(schema instanceof yup.ObjectSchema)) return undefined;
  return Object.keys(schema.fields).find((field) => {
    try {
      schema.validateSyncAt(field, input);
      return false;
    } catch (error) {
      return !(error instanceof yup.ValidationError);
    }
  });
}

/** Checks input against the schema that the app's form uses, and drops unknown fields. */
export function validate<Value>(schema: yup.Schema<Value>, input: unknown): Value {
  screen(input);
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (!(error instanceof yup.ValidationError))
      throw new Refusal("invalid", { field: uncastableField(schema, input) });
    const [problem] = error.errors as unknown as (FieldProblem | string)[];
    const { code, ...details }: FieldProblem = typeof problem === "object" ? problem : { code: "invalid" };
    throw new Refusal(code, { ...details, field: error.path || undefined });
  }
}
