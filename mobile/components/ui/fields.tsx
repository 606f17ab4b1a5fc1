import { useField, useFormikContext } from "formik";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "./Button";
import { Input, type InputProps } from "./Input";
import { SwitchRow } from "./ListRow";
import { Select, type SelectProps } from "./Select";

interface BoundField<Value> {
  value: Value;
  /** Only once the form was submitted, so that nothing shifts under a finger on its way to a button. */
  error: string | undefined;
  set: (value: Value) => void;
}

/** Binds a control of your own to the Form around it. */
export function useBoundField<Value>(name: string): BoundField<Value> {
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  const first: unknown = Array.isArray(error) ? error.find(Boolean) : error;
  return {
    value,
    error: submitCount > 0 && typeof first === "string" ? first : undefined,
    set: (next) => void setValue(next),
  };
}

interface TextFieldProps extends Omit<InputProps, "value" | "onChangeText" | "error"> {
  name: string;
}

function FormInput(props: InputProps): ReactNode {
  const { submitForm } = useFormikContext();
  return <Input onSubmitEditing={props.multiline ? undefined : () => void submitForm()} {...props} />;
}

export function TextField({ name, ...props }: TextFieldProps): ReactNode {
  const { value, error, set } = useBoundField<string | null | undefined>(name);
  return <FormInput {...props} value={value ?? ""} error={error} onChangeText={set} />;
}

export function EmailField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const reveal = (
    <IconButton
      icon={isShown ? "eye-off-outline" : "eye-outline"}
      color="muted"
      label={t(isShown ? "password.hide" : "password.show")}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="new-password"
      secureTextEntry={!isShown}
      trailing={reveal}
      {...props}
    />
  );
}

/** Arabic, Persian and Devanagari keypads type their own digits. */
export function withPlainDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u0966-\u096f]/g, (digit) => String(digit.charCodeAt(0) - 0x966));
}

/** Holds a whole number, undefined when blank, or else the text as typed for the schema to refuse. */
export function NumberField({ name, ...props }: TextFieldProps): ReactNode {
  const { value, error, set } = useBoundField<number | string | null | undefined>(name);
  function change(typed: string): void {
    const text = withPlainDigits(typed);
    set(/^-?\d{1,15}$/.test(text) ? Number(text) : text || undefined);
  }
  return (
    <FormInput
      inputMode="numeric"
      {...props}
      value={String(value ?? "")}
      error={error}
      onChangeText={change}
    />
  );
}

export function SwitchField({
  name,
  label,
  hint,
}: {
  name: string;
  label: string;
  hint?: string;
}): ReactNode {
  const { value, set } = useBoundField<boolean | undefined>(name);
  return (
    <SwitchRow title={label} subtitle={hint} value={Boolean(value)} onChange={set} style={styles.switch} />
  );
}

interface PickerFieldProps extends Omit<SelectProps, "values" | "onChange" | "multiple" | "error"> {
  name: string;
}

/** Holds one value, or null. */
export function PickerField({ name, ...props }: PickerFieldProps): ReactNode {
  const { value, error, set } = useBoundField<string | null | undefined>(name);
  return (
    <Select {...props} values={value ? [value] : []} error={error} onChange={([next]) => set(next ?? null)} />
  );
}

export function MultiPickerField({ name, ...props }: PickerFieldProps): ReactNode {
  const { value = [], error, set } = useBoundField<string[] | undefined>(name);
  return <Select {...props} multiple values={value} error={error} onChange={set} />;
}

const styles = StyleSheet.create({ switch: { paddingHorizontal: 0, paddingVertical: 0 } });
