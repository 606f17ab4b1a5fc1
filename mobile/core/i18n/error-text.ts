import { errorMessages } from "@business-messaging/contract";
import { failureOf } from "@/services/api";
import { currentFormats } from "./format";
import { i18n } from "./instance";

const isoTime = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

function wordDetail(value: unknown): unknown {
  const formats = currentFormats();
  if (typeof value === "number") return formats.number(value);
  return typeof value === "string" && isoTime.test(value) ? formats.stamp(value) : value;
}

/** Words a failed call, a socket refusal or a schema's problem in the interface's language. */
export function errorText(error: unknown): string {
  const { code, ...details } = failureOf(error);
  if (code === "unreachable") return i18n.t("unreachable");
  const replace = Object.fromEntries(
    Object.entries(details).map(([name, value]) => [name, wordDetail(value)]),
  );
  // A newer server may send a code that this app has no words for.
  return i18n.t(code in errorMessages ? code : "server_error", { ns: "errors", replace });
}
