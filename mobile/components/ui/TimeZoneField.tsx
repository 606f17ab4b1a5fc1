import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { PickerField, TextField, useBoundField } from "./fields";

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

/** A picker where the engine can list time zones. Hermes cannot, so a phone takes the name as text. */
export function TimeZoneField(props: { name: string; label: string; hint?: string }): ReactNode {
  const { value } = useBoundField<string>(props.name);
  if (!("supportedValuesOf" in Intl))
    return <TextField {...props} autoCapitalize="none" autoCorrect={false} />;
  const zones = new Set([value, "UTC", ...Intl.supportedValuesOf("timeZone")]);
  return (
    <PickerField
      {...props}
      options={[...zones].map((zone) => ({ value: zone, label: zone.replaceAll("_", " ") }))}
    />
  );
}
