import type { Message } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { makeStyles, space } from "@/core/theme";
import { useWording } from "@/hooks/useWording";
import { useConversationScope } from "./conversation-context";
import { ConfirmButton } from "./message/Confirmation";

/** Holds the first message that still waits for the reader's "Got it" above the conversation. */
export function PinnedBar({ messages }: { messages: readonly Message[] }): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const wording = useWording();
  const { jumpTo } = useConversationScope();
  const [message] = messages;
  if (!message) return null;
  const excerpt = wording.excerpt(message);
  return (
    <View testID="pinned" style={styles.bar}>
      <Touchable accessibilityHint={t("message.goTo")} onPress={() => jumpTo(message.id)} style={styles.link}>
        <Icon name="megaphone" color="accent" />
        <View style={styles.words}>
          <Text variant="caption" color="accent" numberOfLines={2} style={styles.title}>
            {messages.length > 1
              ? t("confirmation.waiting", { count: messages.length })
              : t("confirmation.askedBy", { name: message.senderName })}
          </Text>
          <Text numberOfLines={2} directionFrom={excerpt}>
            {excerpt}
          </Text>
        </View>
      </Touchable>
      <ConfirmButton message={message} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: space.md,
    backgroundColor: colors.accentSoft,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  title: { fontWeight: "600" },
}));
