import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { directionOf, useDirection } from "@/core/i18n";
import { controlHeight, makeStyles, radius, space, useTheme } from "@/core/theme";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { alignToStart, Text } from "./Text";

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      <Text variant="strong" aria-hidden style={styles.label}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InputBoxProps extends TextInputProps {
  invalid?: boolean;
  round?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bare box, for where a visible label would be out of place. It needs an `aria-label`. */
export function InputBox({
  invalid,
  round,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, dark } = useTheme();
  const layout = useDirection();
  const [isFocused, setFocused] = useState(false);
  const direction = props.multiline && props.value ? directionOf(props.value) : layout;
  return (
    <View style={[styles.box, round && styles.round, isFocused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? "dark" : "light"}
        aria-invalid={invalid}
        // A browser takes an empty box, and so its placeholder, for left to right.
        {...(Platform.OS === "web" && !props.value && { dir: layout })}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        // Unlike text, an input's left and right are never mirrored.
        style={[
          styles.input,
          alignToStart(direction, "ltr"),
          props.multiline && !round && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

export interface InputProps extends FieldFrameProps, Omit<InputBoxProps, "invalid"> {}

/** A labelled text box that is not bound to a form. */
export function Input({ label, hint, error, ...props }: InputProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox aria-label={label} accessibilityHint={error ?? hint} invalid={Boolean(error)} {...props} />
    </FieldFrame>
  );
}

interface SearchBoxProps extends Pick<TextInputProps, "autoFocus" | "inputMode" | "onSubmitEditing"> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the placeholder. */
  label?: string;
}

export function SearchBox({ label, ...props }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const name = label ?? t("actions.search");
  return (
    <InputBox
      {...props}
      round
      aria-label={name}
      placeholder={name}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.searchInput}
      leading={
        <View style={styles.searchIcon}>
          <Icon name="search" size={18} />
        </View>
      }
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t("actions.clear")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
    />
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  frame: { gap: 6 },
  label: { fontSize: 13, lineHeight: 18 },
  box: {
    minHeight: controlHeight,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  round: { borderRadius: controlHeight / 2, borderColor: colors.border, backgroundColor: colors.card },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  // Under 16, Safari on a phone zooms the page when a field is focused. The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.field,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 112, textAlignVertical: "top" },
  searchIcon: { paddingStart: space.lg },
  searchInput: { paddingHorizontal: space.sm },
}));
