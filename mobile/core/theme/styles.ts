import { createContext, use } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { breakpoints } from "./metrics";
import { darkTheme, lightTheme, type Theme } from "./palette";

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Declares styles that depend on the theme, and returns the hook that reads them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(lightTheme));
  const dark = StyleSheet.create(describe(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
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
