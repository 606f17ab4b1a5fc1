import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useTheme, type ColorName } from "@/core/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = "accent" }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
