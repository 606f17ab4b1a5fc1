import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDirection } from "@/core/i18n";
import { radius, useTheme, type ColorName, type Tone } from "@/core/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes the text colour of a status tone instead. */
  tone?: Tone;
}

const pointsAlongText = /back$|back-|forward|^send|^log-|undo|redo/;

/** Decoration only: whatever holds it carries the label. Arrows turn round in right-to-left layouts. */
export const Icon = memo(function Icon({ name, size = 20, color = "muted", tone }: IconProps): ReactNode {
  const { colors, tones } = useTheme();
  const isMirrored = useDirection() === "rtl" && pointsAlongText.test(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
      style={isMirrored && styles.mirrored}
      aria-hidden
    />
  );
});

/** An icon on a soft square, as at the start of a row. */
export function IconTile({ name, tone = "blue", size = 40 }: Omit<IconProps, "color">): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { borderRadius: radius.field, alignItems: "center", justifyContent: "center" },
});
