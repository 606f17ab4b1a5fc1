export { directionOf, hasRightToLeftLetter, useDirection, type Direction } from "./direction";
export { errorText } from "./error-text";
export { currentFormats, useFormat, type Formats } from "./format";
export { i18n } from "./instance";
export { interfaceLanguageOptions, languageName, languageOptions } from "./languages";
