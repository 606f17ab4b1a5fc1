export { default as replies } from "@business-messaging/contract/locales/pt/replies.json";
export { ptBR as dateLocale } from "date-fns/locale/pt-BR";
export const files = require.context(".", false, /\.json$/);
