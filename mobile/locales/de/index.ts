export { default as replies } from "@business-messaging/contract/locales/de/replies.json";
export { de as dateLocale } from "date-fns/locale/de";
export const files = require.context(".", false, /\.json$/);
