import type { yup } from "@business-messaging/contract";
import type { FormikValues } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, confirm, Form, Sheet, SubmitButton, toast, toastError } from "@/components/ui";
import { changedFields } from "@/core/admin/changed-fields";
import { refreshAccount } from "@/core/auth/session-actions";
import { adminApi, type AdminRecord } from "@/services/admin";
import { useAppDispatch } from "@/store/hooks";
import { DescribedFields, type FieldDescription } from "./DescribedFields";

/** `item` is null while a record is being added. */
export interface EditorDescription<Item, Valid> {
  schema: yup.Schema<Valid>;
  valuesOf: (item: Item | null) => FormikValues;
  fields: (item: Item | null) => readonly FieldDescription[];
  /** In place of a POST of every field, or a PATCH of the changed ones. */
  save?: (values: Valid, item: Item | null) => Promise<unknown>;
  /** Under the fields of a stored record. */
  actions?: (item: Item, close: () => void) => ReactNode;
  canDelete?: boolean;
}

interface RecordEditorProps<Item, Valid> extends EditorDescription<Item, Valid> {
  url: string;
  title: string;
  item: Item | null;
  onClose: () => void;
}

export function RecordEditor<Item extends AdminRecord, Valid extends object>({
  url,
  title,
  item,
  onClose,
  schema,
  valuesOf,
  fields,
  save,
  actions,
  canDelete,
}: RecordEditorProps<Item, Valid>): ReactNode {
  const { t } = useTranslation(["admin", "common"]);
  const dispatch = useAppDispatch();
  const [saveRecord] = adminApi.useSaveAdminRecordMutation();
  const [deleteRecord, deletion] = adminApi.useDeleteAdminRecordMutation();
  const initialValues = valuesOf(item);

  function finish(message: string): void {
    void dispatch(refreshAccount());
    onClose();
    toast(message);
  }

  async function submit(values: Valid): Promise<void> {
    if (save) {
      await save(values, item);
      dispatch(adminApi.util.invalidateTags(["Admin"]));
    } else {
      await saveRecord({
        url,
        id: item?.id,
        values: item ? changedFields(values, initialValues) : values,
      }).unwrap();
    }
    finish(t("common:saved"));
  }

  async function remove({ id }: Item): Promise<void> {
    const question = {
      title: t("records.deleteQuestion", { name: title }),
      message: t("records.deleteWarning"),
    };
    if (!(await confirm({ ...question, confirmLabel: t("common:actions.delete"), destructive: true })))
      return;
    await deleteRecord({ url, id })
      .unwrap()
      .then(() => finish(t("records.deleted")), toastError);
  }

  return (
    <Form schema={schema} initialValues={initialValues} onSubmit={submit} guard={false}>
      {({ dirty }) => (
        <Sheet
          visible
          title={title}
          onClose={onClose}
          unsaved={dirty}
          footer={<SubmitButton label={t("common:actions.save")} />}
        >
          <DescribedFields fields={fields(item)} />
          {item && actions?.(item, onClose)}
          {item && canDelete && (
            <Button
              variant="dangerOutline"
              icon="trash-outline"
              label={t("common:actions.delete")}
              loading={deletion.isLoading}
              onPress={() => remove(item)}
            />
          )}
        </Sheet>
      )}
    </Form>
  );
}
