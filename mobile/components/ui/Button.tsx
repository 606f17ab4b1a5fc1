import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useTranslation } from "react-i18next";
import {
  controlHeight,
  makeStyles,
  radius,
  space,
  touchTarget,
  useTheme,
  type ColorName,
} from "@/core/theme";
import { Icon, type IconName } from "./Icon";
import { Badge } from "./Pill";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const inks = {
  primary: "onAccent",
  secondary: "text",
  soft: "accent",
  text: "accent",
  danger: "onDanger",
  dangerOutline: "danger",
} as const satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof inks;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  /** A pill as wide as its label, for use inside rows and cards. */
  compact?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  loading,
  compact,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = inks[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[variant], compact && styles.compact, disabled && styles.disabled, style]}
    >
      {loading ? (
        <ActivityIndicator size={16} color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="strong" color={ink} align="center" style={[styles.label, !compact && styles.largeLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: ButtonVariant | "plain";
  color?: ColorName;
  /** Shown in a badge and added to the label. */
  count?: number;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = "plain",
  color,
  count = 0,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={style}>
      <Touchable
        aria-label={count > 0 ? t("labelWithCount", { label, number: count }) : label}
        {...props}
        style={[styles.round, variant !== "plain" && styles[variant], props.disabled && styles.disabled]}
      >
        <Icon name={icon} size={22} color={color ?? (variant === "plain" ? "text" : inks[variant])} />
      </Touchable>
      <Badge count={count} max={9} style={styles.badge} />
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: controlHeight,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  compact: { minHeight: touchTarget, borderRadius: touchTarget / 2, flexShrink: 1 },
  round: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 15 },
  badge: { position: "absolute", top: 1, end: 0 },
  disabled: { opacity: 0.45 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldBorder },
  soft: { backgroundColor: colors.accentSoft },
  text: {},
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.danger },
}));
