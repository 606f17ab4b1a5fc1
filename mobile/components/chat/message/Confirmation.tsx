import type { Message } from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, toastError } from "@/components/ui";
import { space } from "@/core/theme";
import { selectChannel } from "@/store/channels";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { confirmMessage } from "@/store/message-actions";
import { Footnote } from "./Footnote";

export function ConfirmButton({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation("chat");
  const dispatch = useAppDispatch();
  // By id, since a recycled row may show another message before the answer comes.
  const [sendingId, setSendingId] = useState<string>();

  async function send(): Promise<void> {
    setSendingId(message.id);
    await dispatch(confirmMessage(message)).catch(toastError);
    setSendingId(undefined);
  }

  return (
    <Button
      compact
      icon="checkmark"
      label={t("confirmation.gotIt")}
      loading={sendingId === message.id}
      onPress={send}
    />
  );
}

/** On a message that asks the reader to confirm: the button, then word that they did. */
export function Confirmation({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation("chat");
  const isAwaited = useAppSelector((state) =>
    selectChannel(state, message.channelId)?.awaitingConfirmation.some(({ id }) => id === message.id),
  );
  return (
    <View style={styles.block}>
      {isAwaited ? (
        <ConfirmButton message={message} />
      ) : (
        <Footnote strong icon="checkmark-circle" color="success" text={t("confirmation.done")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { marginVertical: space.xs } });
