import type { Department } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  canTakePhoto,
  Chip,
  FieldFrame,
  IconButton,
  PickerField,
  pickPhoto,
  Row,
  ServerImage,
  useBoundField,
  type Photo,
} from "@/components/ui";
import { radius, space } from "@/core/theme";

/** Up to this many are one tap away; more go in a searchable picker. */
const chipCount = 8;

export function DepartmentField({
  name,
  departments,
}: {
  name: string;
  departments: Department[];
}): ReactNode {
  const { t } = useTranslation("tickets");
  const { value, error, set } = useBoundField<string>(name);
  const label = t("form.department");
  if (departments.length > chipCount)
    return (
      <PickerField
        name={name}
        label={label}
        options={departments.map(({ id, localName }) => ({ value: id, label: localName }))}
      />
    );
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {departments.map(({ id, localName }) => (
          <Chip
            key={id}
            role="radio"
            aria-checked={id === value}
            selected={id === value}
            label={localName}
            onPress={() => set(id)}
            style={styles.chip}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function PhotoField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation("tickets");
  const { value: photo, set } = useBoundField<Photo | null>(name);
  const pickFrom = (source: "camera" | "library") => async () => set(await pickPhoto(source));
  return (
    <FieldFrame label={t("form.photo")}>
      {photo ? (
        <View>
          <ServerImage path={photo.uri} label={t("detail.photo")} style={styles.preview} />
          <IconButton
            variant="secondary"
            icon="trash-outline"
            label={t("form.removePhoto")}
            onPress={() => set(null)}
            style={styles.remove}
          />
        </View>
      ) : (
        <Row wrap>
          {canTakePhoto && (
            <Button
              variant="secondary"
              icon="camera-outline"
              label={t("form.takePhoto")}
              onPress={pickFrom("camera")}
              style={styles.source}
            />
          )}
          <Button
            variant="secondary"
            icon="image-outline"
            label={t("form.choosePhoto")}
            onPress={pickFrom("library")}
            style={styles.source}
          />
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  chip: { maxWidth: "100%" },
  preview: { height: 180, borderRadius: radius.card },
  remove: { position: "absolute", top: space.sm, end: space.sm },
  source: { flexGrow: 1 },
});
