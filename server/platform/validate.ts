import { yup, type FieldProblem } from "@business-messaging/contract";
import { Refusal } from "./refusal";

const maxNesting = 8;

/** PostgreSQL cannot store a NUL, and nothing that people send nests deeply. */
function refuseUnstorable(value: unknown, field: string, depth: number): void {
  if (depth > maxNesting || (typeof value === "string" && value.includes("\0")))
    throw new Refusal("invalid", { field });
  if (typeof value !== "object" || value === null) return;
  for (const [key, inner] of Object.entries(value)) refuseUnstorable(inner, field || key, depth + 1);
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
  refuseUnstorable(input, "", 0);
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
