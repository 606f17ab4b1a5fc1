import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { makeStyles, radius, space, touchTarget, useLayout } from "@/core/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  selected?: boolean;
}

/** Looks 34 high, inside a full-size target. */
export function Chip({ label, icon, selected, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? "onAccent" : "text";
  return (
    <Touchable {...props} style={[styles.target, props.disabled && styles.disabled, style]}>
      <View style={[styles.chip, selected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text color={ink} style={styles.chipLabel}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among many, on a line that scrolls into the screen's side padding. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const { gutter, isWide } = useLayout();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, isWide && styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          icon={option.icon}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  // A mouse cannot scroll sideways.
  if (isWide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {chips}
    </ScrollView>
  );
}

/** One choice among two or three, sharing the width. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? "accent" : "muted";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={17} color={ink} />}
            <Text variant="strong" color={ink} align="center" style={styles.segmentLabel}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: "row", columnGap: space.sm },
  wrapped: { flexWrap: "wrap" },
  target: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  chipLabel: { fontWeight: "500", flexShrink: 1 },
  disabled: { opacity: 0.45 },
  segments: {
    flexDirection: "row",
    padding: space.xs,
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Each starts from its label's width, so that a long word is not cut in large text.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: touchTarget,
    minHeight: touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    columnGap: 6,
    padding: space.xs,
    borderRadius: radius.tile,
  },
  selectedSegment: { backgroundColor: colors.accentSoft },
  segmentLabel: { flexShrink: 1 },
}));
