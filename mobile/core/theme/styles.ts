import { createContext, use } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { breakpoints } from "./metrics";
import { lightTheme, type Theme } from "./palette";

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Declares styles that depend on the theme, and returns the hook that reads them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  // Made on first use, since a browser takes time over each rule.
  const sheets = new Map<Theme, Styles>();
  const sheetOf = (theme: Theme): Styles => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetOf(useTheme());
  };
}

export interface Layout {
  width: number;
  /** From here, lists and details sit side by side. */
  isWide: boolean;
  /** The padding at a screen's sides. */
  gutter: number;
}

function gutterFor(width: number): number {
  if (width < breakpoints.narrow) return 12;
  if (width < breakpoints.wide) return 16;
  return width < breakpoints.extraWide ? 20 : 24;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { width, isWide: width >= breakpoints.wide, gutter: gutterFor(width) };
}
