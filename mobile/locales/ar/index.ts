export { default as replies } from "@business-messaging/contract/locales/ar/replies.json";
export { ar as dateLocale } from "date-fns/locale/ar";
export const files = require.context(".", false, /\.json$/);
