import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { confirm, Icon, ListRow, Sheet, Text, toast, toastError, type IconName } from "@/components/ui";
import { navigate } from "@/core/navigation";
import { space } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { useReading } from "@/hooks/useReading";
import { useWording } from "@/hooks/useWording";
import { draftChanged } from "@/store/drafts";
import { useAppDispatch } from "@/store/hooks";
import { deleteMessage } from "@/store/message-actions";
import { noTarget } from "../composer/DraftStrips";
import { useConversationScope, type MessageSheetProps } from "../conversation-context";
import { actionsOn, type MessageAction } from "../message/permissions";
import { ReactionPicker } from "../message/Reactions";

const icons: Record<MessageAction, IconName> = {
  reply: "arrow-undo-outline",
  copy: "copy-outline",
  request: "help-buoy-outline",
  reach: "checkmark-done-outline",
  languages: "language-outline",
  edit: "pencil-outline",
  delete: "trash-outline",
};

export function ActionsSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation("chat");
  const dispatch = useAppDispatch();
  const me = useMe();
  const { kind, isReadOnly, openSheet, focusComposer } = useConversationScope();
  const { words } = useReading(message.id, message, message.senderId === me.id);
  const sender = useWording().sender(message);

  async function run(action: MessageAction): Promise<void> {
    if (action === "edit" || action === "reach" || action === "languages") return openSheet(action, message);
    if (action === "delete") {
      const question = {
        title: t("delete.title"),
        message: t("delete.message"),
        confirmLabel: t("actions.delete"),
        destructive: true,
      };
      if (await confirm(question)) await dispatch(deleteMessage(message)).then(onClose);
      return;
    }
    if (action === "copy") {
      const isCopied = await setStringAsync(words);
      onClose();
      return toast(t(isCopied ? "message.copied" : "message.notCopied"), { isError: !isCopied });
    }
    onClose();
    if (action === "request")
      return navigate("NewRequest", { channelId: message.channelId, messageId: message.id });
    dispatch(
      draftChanged({
        channelId: message.channelId,
        replyToId: message.id,
        ...(message.targetRoleIds && noTarget),
      }),
    );
    focusComposer();
  }

  return (
    <Sheet visible layout="rows" title={sender} onClose={onClose}>
      <Text color="muted" numberOfLines={2} directionFrom={words} style={styles.excerpt}>
        {words}
      </Text>
      {!isReadOnly && <ReactionPicker message={message} onPicked={onClose} />}
      {actionsOn(message, me, kind, isReadOnly).map((action) => (
        <ListRow
          key={action}
          title={t(`actions.${action}`)}
          tone={action === "delete" ? "red" : undefined}
          leading={<Icon name={icons[action]} size={22} color={action === "delete" ? "danger" : "muted"} />}
          trailing={null}
          onPress={() => void run(action).catch(toastError)}
          style={styles.action}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  excerpt: { paddingHorizontal: space.lg, marginBottom: space.sm },
  action: { minHeight: 48 },
});
