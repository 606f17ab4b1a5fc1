import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "@/core/i18n";
import { space } from "@/core/theme";
import { Icon } from "./Icon";
import { FieldFrame, useFieldStyles, type FieldFrameProps } from "./Input";
import { Picker, type Option, type OptionSource } from "./Picker";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface SelectProps extends FieldFrameProps, OptionSource {
  values: readonly string[];
  onChange: (values: string[]) => void;
  multiple?: boolean;
  /** Offers "None" in a single select. */
  optional?: boolean;
  placeholder?: string;
  disabled?: boolean;
}

const noValue = "";

/** A field that opens a Picker, not bound to a form. */
export function Select({
  label,
  hint,
  error,
  values,
  onChange,
  multiple,
  optional,
  placeholder,
  disabled,
  options = [],
  search,
}: SelectProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fieldStyles = useFieldStyles();
  const [isOpen, setOpen] = useState(false);
  // A server search may never return these again, so their names are kept.
  const [picked, setPicked] = useState<Option[]>([]);

  const labels = new Map([...picked, ...options].map((option) => [option.value, option.label]));
  const chosen = format.list(values.flatMap((value) => labels.get(value) ?? []));
  const shown = chosen || (placeholder ?? t(optional ? "picker.none" : "picker.choose"));
  const none = optional && !multiple ? [{ value: noValue, label: t("picker.none") }] : [];
  // What is already chosen stays listed while nothing is typed, so that it can be taken out again.
  const standing = [
    ...none,
    ...values.flatMap((value) => [...options, ...picked].find((option) => option.value === value) ?? []),
  ];

  async function searchWithStanding(text: string): Promise<Option[]> {
    const found = (await search?.(text)) ?? [];
    return text ? found : [...standing, ...found.filter(({ value }) => !values.includes(value))];
  }

  function pick(option: Option): void {
    setPicked([...picked, option]);
    if (!multiple) onChange(option.value === noValue ? [] : [option.value]);
    else if (values.includes(option.value)) onChange(values.filter((value) => value !== option.value));
    else onChange([...values, option.value]);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={t("labelWithValue", { label, value: shown })}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, styles.box, Boolean(error) && fieldStyles.invalid]}
      >
        <Text color={chosen && !disabled ? "text" : "muted"} numberOfLines={3} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Picker
        visible={isOpen}
        title={label}
        options={[...none, ...options]}
        search={search && searchWithStanding}
        selected={values.length > 0 ? values : [noValue]}
        multiple={multiple}
        onPick={pick}
        onClose={() => setOpen(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, paddingVertical: space.sm, gap: space.sm },
  value: { flex: 1, fontSize: 16, lineHeight: 22 },
});
