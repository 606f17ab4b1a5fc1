import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import type { Theme } from "./palette";

export function paperThemeOf({ dark, colors }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentSoft,
      onPrimaryContainer: colors.accent,
      secondaryContainer: colors.accentSoft,
      onSecondaryContainer: colors.accent,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      outline: colors.fieldBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      onError: colors.onDanger,
      backdrop: colors.backdrop,
    },
  };
}

export function navigationThemeOf({ dark, colors }: Theme): NavigationTheme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
