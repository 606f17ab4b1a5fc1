import { Children, type ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { directionOf, hasRightToLeftLetter, useDirection, type Direction } from "@/core/i18n";
import { makeStyles, typeScale, type ColorName, type TextVariant } from "@/core/theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "start" | "center" | "end";
  /** Someone's own words: they are aligned by their direction, not the interface's. */
  directionFrom?: string;
}

/** Aligns text to where `direction` starts. Phones mirror left and right in a right-to-left layout; browsers do not. */
export function alignToStart(direction: Direction, layout: Direction): TextStyle {
  const startsAtLeft = Platform.OS === "web" ? direction === "ltr" : direction === layout;
  return startsAtLeft ? styles.left : styles.right;
}

const opposite = { ltr: "rtl", rtl: "ltr" } as const;

export function Text({
  variant = "body",
  color = "text",
  align = "start",
  directionFrom,
  style,
  ...props
}: TextProps): ReactNode {
  const inks = useInks();
  const layout = useDirection();
  const direction = directionFrom === undefined ? layout : directionOf(directionFrom);
  // Left to itself, an Arabic line that opens with a Latin name would be ordered left to right.
  const statesDirection =
    directionFrom !== undefined ||
    (layout === "rtl" && hasRightToLeftLetter(Children.toArray(props.children).join()));
  const alignment: TextStyle =
    align === "center"
      ? styles.center
      : alignToStart(align === "start" ? direction : opposite[direction], layout);
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        inks[color],
        alignment,
        statesDirection && styles[direction],
        // Spacing letters apart breaks the joins of Arabic script.
        layout === "rtl" && styles.joined,
        style,
      ]}
    />
  );
}

// In a browser, a sheet's styles are worked out once, and any others again for each piece of text.
const styles = StyleSheet.create({
  ...typeScale,
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  ltr: { writingDirection: "ltr" },
  rtl: { writingDirection: "rtl" },
  joined: { letterSpacing: 0 },
});

const useInks = makeStyles(
  ({ colors }) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);
