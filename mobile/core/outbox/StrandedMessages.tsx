import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Row, Sheet, Text, toast, toastError } from "@/components/ui";
import { errorText } from "@/core/i18n";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { discardMessage, selectStrandedEntries } from "@/store/outbox";

/** Gives back the text of messages that were written for a conversation that the member has since lost. */
export function StrandedMessages({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation(["notifications", "common"]);
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectStrandedEntries);

  function discard(clientId: string): void {
    if (entries.length === 1) onClose();
    dispatch(discardMessage(clientId));
  }

  return (
    <Sheet visible={visible} title={t("stranded.title")} onClose={onClose}>
      {entries.map(({ clientId, body, failure }) => (
        <Card key={clientId}>
          <Text variant="message" selectable directionFrom={body}>
            {body}
          </Text>
          <Text variant="caption" color="danger">
            {errorText(failure)}
          </Text>
          <Row wrap>
            <Button
              compact
              variant="soft"
              icon="copy-outline"
              label={t("stranded.copy")}
              onPress={() => setStringAsync(body).then(() => toast(t("stranded.copied")), toastError)}
            />
            <Button
              compact
              variant="dangerOutline"
              label={t("common:actions.delete")}
              onPress={() => discard(clientId)}
            />
          </Row>
        </Card>
      ))}
    </Sheet>
  );
}
