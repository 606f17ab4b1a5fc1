import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, useTheme, type Tone } from "@/core/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A status or a short fact. */
export function Pill({ label, tone = "neutral", icon, style }: PillProps): ReactNode {
  const { text, fill } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" style={[styles.pillLabel, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

interface BadgeProps {
  count: number;
  max?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A count, or nothing at zero. Screen readers skip it: put the count in the label of what it marks. */
export function Badge({ count, max = 99, style, testID }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View aria-hidden testID={testID} style={[styles.badge, { backgroundColor: colors.accent }, style]}>
      <Text variant="tiny" color="onAccent" align="center" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > max ? `${max}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  pillLabel: { fontWeight: "600", flexShrink: 1 },
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    justifyContent: "center",
    pointerEvents: "none",
  },
  count: { fontWeight: "700" },
});
