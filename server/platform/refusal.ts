import { errorMessages, errorStatus, type ErrorBody, type ErrorCode } from "@business-messaging/contract";
import { fillTemplate } from "./wording";

/** A clear "no" to a request or frame. Thrown inside a transaction, it also rolls that back. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: { field?: string; [detail: string]: unknown } = {}) {
    const sentence = fillTemplate(errorMessages[code], details);
    super(details.field ? `${details.field}: ${sentence}` : sentence);
    this.status = errorStatus(code);
    this.body = { ...details, code, message: this.message };
  }
}

/** For a record that is missing, or that the caller may not see. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal("not_found");
  return value;
}
