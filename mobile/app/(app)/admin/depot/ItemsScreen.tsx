import { itemSchema, yup, type DepotItem, type NewItem } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RecordsPage } from "@/components/admin";
import { ItemPicture } from "@/components/depot/ItemPicture";
import {
  Button,
  photoFormData,
  pickPhoto,
  Row,
  ServerImage,
  useBoundField,
  type Photo,
} from "@/components/ui";
import { changedFields } from "@/core/admin/changed-fields";
import { useFormat } from "@/core/i18n";
import { radius, space } from "@/core/theme";
import { adminApi } from "@/services/admin";

const url = "/admin/items";
const formSchema = itemSchema.shape({ photo: yup.mixed<Photo>() });

function valuesOf(item: DepotItem | null): Partial<NewItem> {
  const { name = "", description = "", priceCoins, stock, archived = false } = item ?? {};
  return { name, description, priceCoins, stock, archived };
}

function PictureField({ item }: { item: DepotItem | null }): ReactNode {
  const { t } = useTranslation("depot");
  const { value: photo, set } = useBoundField<Photo | undefined>("photo");
  return (
    <Row gap={space.lg}>
      {photo ? (
        <ServerImage path={photo.uri} label={t("admin.picture")} style={styles.preview} />
      ) : (
        <ItemPicture imageUrl={item?.imageUrl} style={styles.preview} />
      )}
      <Button
        compact
        variant="secondary"
        icon="image-outline"
        label={t("admin.choosePicture")}
        onPress={async () => set((await pickPhoto("library")) ?? photo)}
      />
    </Row>
  );
}

export function ItemsScreen(): ReactNode {
  const { t } = useTranslation("depot");
  const { number } = useFormat();
  const [saveRecord] = adminApi.useSaveAdminRecordMutation();

  async function save(
    { photo, ...fields }: yup.InferType<typeof formSchema>,
    item: DepotItem | null,
  ): Promise<unknown> {
    const changes = item ? changedFields(fields, valuesOf(item)) : fields;
    const form = photo && (await photoFormData(photo));
    for (const [name, value] of Object.entries(changes)) form?.append(name, String(value));
    return saveRecord({ url, id: item?.id, values: form ?? changes }).unwrap();
  }

  return (
    <RecordsPage<DepotItem, yup.InferType<typeof formSchema>>
      url={url}
      searchable={false}
      addLabel={t("admin.newItem")}
      empty={{ icon: "gift-outline", title: t("admin.empty.title"), hint: t("admin.empty.hint") }}
      leading={(item) => <ItemPicture imageUrl={item.imageUrl} style={styles.thumbnail} />}
      status={(item) => (item.archived ? { label: t("admin.archived") } : null)}
      columns={[
        { label: t("admin.name"), text: (item) => item.name },
        { label: t("admin.price"), text: (item) => number(item.priceCoins), labelled: true },
        { label: t("admin.stock"), text: (item) => number(item.stock), labelled: true },
      ]}
      editor={{
        schema: formSchema,
        valuesOf,
        save,
        fields: (item) => [
          { kind: "custom", name: "photo", element: <PictureField item={item} /> },
          { kind: "text", name: "name", label: t("admin.name") },
          { kind: "text", name: "description", label: t("admin.description"), multiline: true },
          { kind: "number", name: "priceCoins", label: t("admin.price") },
          { kind: "number", name: "stock", label: t("admin.stock") },
          { kind: "switch", name: "archived", label: t("admin.archived"), hint: t("admin.archivedHint") },
        ],
      }}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, borderRadius: radius.tile },
  preview: { width: 80, height: 80, borderRadius: radius.tile },
});
