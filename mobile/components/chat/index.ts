export type { ComposerOptions } from "./composer/Composer";
export { Conversation } from "./Conversation";
export { TranslatedText } from "./message/TranslatedText";
