import { authErrors } from "./auth";
import { chatErrors } from "./chat";
import { coinErrors } from "./coins";
import { depotErrors } from "./depot";
import { directoryErrors } from "./directory";
import { fieldErrors } from "./fields";
import { notificationErrors } from "./notifications";
import { ticketErrors } from "./tickets";
import { translationErrors } from "./translation";

const generalErrors = {
  bad_request: [400, "The request could not be read: {{cause}}"],
  not_an_image: [400, "This file is not a JPEG, PNG, WebP or GIF picture."],
  signed_out: [401, "Sign in to continue."],
  admins_only: [403, "Only admins can do this."],
  forbidden: [403, "You may not do this."],
  not_found: [404, "This does not exist, or you may not see it."],
  request_too_large: [413, "This is too large. The limit is {{megabytes}} MB."],
  image_too_large: [413, "This picture has more than {{megapixels}} megapixels."],
  rate_limited: [429, "Too much at once. Try again in a moment."],
  server_error: [500, "Something went wrong on the server. Try again."],
} as const;

/** Every refusal, with its HTTP status and English wording. */
const errors = {
  ...generalErrors,
  ...fieldErrors,
  ...authErrors,
  ...directoryErrors,
  ...chatErrors,
  ...notificationErrors,
  ...ticketErrors,
  ...coinErrors,
  ...depotErrors,
  ...translationErrors,
} satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof errors;

export interface ErrorBody {
  code: ErrorCode;
  /** In English. The app words `code` and the details in the reader's language instead. */
  message: string;
  /** The request field at fault, where there is one. */
  field?: string;
  [detail: string]: unknown;
}

export const errorMessages = Object.fromEntries(
  Object.entries(errors).map(([code, [, message]]) => [code, message]),
) as Record<ErrorCode, string>;

export function errorStatus(code: ErrorCode): number {
  return errors[code][0];
}
