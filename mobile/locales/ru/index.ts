export { default as replies } from "@business-messaging/contract/locales/ru/replies.json";
export { ru as dateLocale } from "date-fns/locale/ru";
export const files = require.context(".", false, /\.json$/);
