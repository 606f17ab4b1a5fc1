import type { Message, SystemLine } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { space } from "@/core/theme";
import { useConversationScope } from "../conversation-context";

/** What the server says in a conversation, worded in the reader's language. */
export function SystemNote({ line, message }: { line: SystemLine; message: Message }): ReactNode {
  const { t } = useTranslation("chat");
  const format = useFormat();
  const { wordLine } = useConversationScope();
  const words =
    wordLine?.(line, message) ??
    t(`tickets:lines.${line.code}`, { replace: line.values, defaultValue: t("message.unknownLine") });
  return (
    <Text variant="caption" color="muted" align="center" style={styles.line}>
      {`${words} · ${format.time(message.createdAt)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: space.xl } });
