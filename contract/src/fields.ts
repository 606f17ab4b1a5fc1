import * as yup from "yup";
import { languageTagPattern } from "./language";

export const fieldErrors = {
  required: [400, "This is required."],
  invalid: [400, "This is not a valid value."],
  too_short: [400, "Use at least {{min}} characters."],
  too_long: [400, "Use at most {{max}} characters."],
  too_small: [400, "Use {{min}} or more."],
  too_large: [400, "Use {{max}} or less."],
  too_few: [400, "Choose at least {{min}}."],
  too_many: [400, "Choose at most {{max}}."],
  not_a_whole_number: [400, "Use a whole number."],
  not_an_email: [400, "Enter an e-mail address, such as name@example.com."],
  not_a_language: [400, "Use a language tag, such as es or pt-BR."],
  not_a_time_zone: [400, "Use a time zone, such as America/Chicago."],
} as const;

/** What a schema reports in place of a sentence, so that each side can word it in the reader's language. */
export interface FieldProblem {
  code: keyof typeof fieldErrors;
  min?: number;
  max?: number;
}

const problem = (code: FieldProblem["code"]) => (): FieldProblem => ({ code });

// yup reads these when a schema is built, so schemas must take `yup` from this module.
yup.setLocale({
  mixed: {
    default: problem("invalid"),
    required: problem("required"),
    defined: problem("required"),
    notNull: problem("required"),
    oneOf: problem("invalid"),
    notType: ({ type }) => ({ code: type === "number" ? "not_a_whole_number" : "invalid" }),
  },
  string: {
    min: ({ min }) => ({ code: "too_short", min }),
    max: ({ max }) => ({ code: "too_long", max }),
    email: problem("not_an_email"),
    matches: problem("invalid"),
  },
  number: {
    min: ({ min }) => ({ code: "too_small", min }),
    max: ({ max }) => ({ code: "too_large", max }),
    integer: problem("not_a_whole_number"),
  },
  array: {
    min: ({ min }) => ({ code: "too_few", min }),
    max: ({ max }) => ({ code: "too_many", max }),
  },
});

export { yup };

export const fieldLimits = {
  id: 100,
  name: 80,
  idsInList: 10_000,
  pageSize: 200,
  defaultPageSize: 50,
} as const;

function isTimeZone(name: string | undefined): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const idField = yup.string().max(fieldLimits.id);
export const idListField = yup.array(idField.required()).max(fieldLimits.idsInList);
export const nameField = yup.string().trim().max(fieldLimits.name);
export const emailField = yup.string().trim().lowercase().max(254).email();
export const languageField = yup.string().trim().matches(languageTagPattern, problem("not_a_language"));
export const timeZoneField = yup
  .string()
  .trim()
  .max(64)
  .test("time-zone", problem("not_a_time_zone"), isTimeZone);

export function wholeNumberField(min: number, max: number): yup.NumberSchema<number | undefined> {
  return yup.number().integer().min(min).max(max);
}

export const pageQuerySchema = yup.object({
  cursor: yup.string().max(1000),
  /** A larger limit gets the largest page. */
  limit: yup
    .number()
    .integer()
    .min(1)
    .default(fieldLimits.defaultPageSize)
    .transform((limit: number) => Math.min(limit, fieldLimits.pageSize)),
});
export type PageQuery = yup.InferType<typeof pageQuerySchema>;
