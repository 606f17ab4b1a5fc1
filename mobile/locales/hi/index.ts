export { default as replies } from "@business-messaging/contract/locales/hi/replies.json";
export { dateLocale } from "./date-locale";
export const files = require.context(".", false, /\.json$/);
