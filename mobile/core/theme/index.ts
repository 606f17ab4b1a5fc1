export * from "./metrics";
export type { ColorName, Theme, Tone } from "./palette";
export { makeStyles, useLayout, useTheme } from "./styles";
