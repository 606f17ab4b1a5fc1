export { default as replies } from "@business-messaging/contract/locales/vi/replies.json";
export { vi as dateLocale } from "date-fns/locale/vi";
export const files = require.context(".", false, /\.json$/);
