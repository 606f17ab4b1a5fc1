import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Icon, Text, type IconName } from "@/components/ui";
import { space, touchTarget, typeScale, type ColorName } from "@/core/theme";

interface InlineActionProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  hint?: string;
  onPress: () => void;
}

/** A small text button. It takes one line's room, and its full-size target reaches over what is around it. */
export function InlineAction({ label, icon, color = "accent", hint, onPress }: InlineActionProps): ReactNode {
  return (
    <Pressable
      role="button"
      accessibilityHint={hint}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const overhang = (touchTarget - typeScale.caption.lineHeight) / 2;

const styles = StyleSheet.create({
  target: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.xs,
    minWidth: touchTarget,
    paddingVertical: overhang,
    marginVertical: -overhang,
  },
  pressed: { opacity: 0.6 },
  label: { fontWeight: "600", flexShrink: 1 },
});
