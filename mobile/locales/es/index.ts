export { default as replies } from "@business-messaging/contract/locales/es/replies.json";
export { es as dateLocale } from "date-fns/locale/es";
export const files = require.context(".", false, /\.json$/);
