import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme, type Tone } from "@/core/theme";
import { Icon, IconTile, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ListRowProps extends Omit<TouchableProps, "children"> {
  title: string;
  subtitle?: string;
  /** Drawn on a tile at the start, unless `leading` is given. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Muted text at the end. */
  value?: string;
  /** Replaces the chevron of a pressable row; null leaves it out. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  style,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View style={styles.words}>
        <Text variant="message" color={tone === "red" ? "danger" : "text"} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="muted" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" align="end" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && props.onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  const rowStyle = [styles.row, props.disabled && styles.disabled, style];
  return props.onPress ? (
    <Touchable {...props} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={rowStyle}>
      {content}
    </View>
  );
}

export interface SwitchRowProps extends Omit<ListRowProps, "value" | "trailing" | "onPress"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const track = {
    backgroundColor: value ? colors.accent : colors.muted,
    alignItems: value ? "flex-end" : "flex-start",
  } as const;
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: colors.card }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  title: { fontWeight: "500" },
  subtitle: { fontSize: 13, lineHeight: 18 },
  value: { maxWidth: "45%" },
  track: { width: 46, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
  disabled: { opacity: 0.5 },
});
