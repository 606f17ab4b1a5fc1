export { default as replies } from "@business-messaging/contract/locales/zh/replies.json";
export { zhCN as dateLocale } from "date-fns/locale/zh-CN";
export const files = require.context(".", false, /\.json$/);
