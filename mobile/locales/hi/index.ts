export { default as replies } from "@business-messaging/contract/locales/hi/replies.json";
export { hi as dateLocale } from "date-fns/locale/hi";
export const files = require.context(".", false, /\.json$/);
