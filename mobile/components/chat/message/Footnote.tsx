import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, type IconName } from "@/components/ui";
import { space, type ColorName } from "@/core/theme";

interface FootnoteProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
  strong?: boolean;
}

/** A small fact about a message: its audience, its state, how it was translated. */
export function Footnote({ text, icon, color = "muted", strong }: FootnoteProps): ReactNode {
  return (
    <View style={styles.line}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} style={[styles.text, strong && styles.strong]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: space.xs },
  text: { flexShrink: 1 },
  strong: { fontWeight: "700" },
});
