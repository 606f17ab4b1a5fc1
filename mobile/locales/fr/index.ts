export { default as replies } from "@business-messaging/contract/locales/fr/replies.json";
export { fr as dateLocale } from "date-fns/locale/fr";
export const files = require.context(".", false, /\.json$/);
