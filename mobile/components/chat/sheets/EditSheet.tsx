import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Input, Sheet } from "@/components/ui";
import { errorText } from "@/core/i18n";
import { useAppDispatch } from "@/store/hooks";
import { editMessage } from "@/store/message-actions";
import type { MessageSheetProps } from "../conversation-context";

/** Corrects the sender's own words, and leaves the composer's draft alone. */
export function EditSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation(["chat", "common"]);
  const dispatch = useAppDispatch();
  const [body, setBody] = useState(message.body);
  const [attempt, setAttempt] = useState<{ isSaving?: boolean; error?: string }>({});
  const isChanged = body.trim() !== message.body;

  function save(): void {
    if (!isChanged) return onClose();
    setAttempt({ isSaving: true });
    dispatch(editMessage(message, body)).then(onClose, (error: unknown) =>
      setAttempt({ error: errorText(error) }),
    );
  }

  return (
    <Sheet
      visible
      title={t("edit.title")}
      unsaved={isChanged}
      onClose={onClose}
      footer={<Button label={t("common:actions.save")} loading={attempt.isSaving} onPress={save} />}
    >
      <Input
        multiline
        autoFocus
        label={t("edit.label")}
        hint={t("edit.hint")}
        error={attempt.error}
        value={body}
        onChangeText={setBody}
      />
    </Sheet>
  );
}
