import { Fragment, type ComponentProps, type ReactNode } from "react";
import {
  EmailField,
  MultiPickerField,
  NumberField,
  PasswordField,
  PickerField,
  SwitchField,
  TextField,
  TimeZoneField,
} from "@/components/ui";

const controls = {
  text: TextField,
  email: EmailField,
  password: PasswordField,
  number: NumberField,
  switch: SwitchField,
  one: PickerField,
  many: MultiPickerField,
  timeZone: TimeZoneField,
};
type Controls = typeof controls;

/** A kind of control with that control's props, or anything else that belongs in the form. */
export type FieldDescription =
  | { [Kind in keyof Controls]: { kind: Kind } & ComponentProps<Controls[Kind]> }[keyof Controls]
  | { kind: "custom"; name: string; element: ReactNode };

export function DescribedFields({ fields }: { fields: readonly FieldDescription[] }): ReactNode {
  return fields.map((field) => {
    if (field.kind === "custom") return <Fragment key={field.name}>{field.element}</Fragment>;
    const { kind, ...props } = field;
    const Control = controls[kind] as (controlProps: typeof props) => ReactNode;
    return <Control key={field.name} {...props} />;
  });
}
