import type { Celebration, Message } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill, Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { makeStyles, radius, space, touchTarget } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { useConversationScope } from "../conversation-context";
import { WithActions } from "./Bubble";
import { Reactions } from "./Reactions";
import { TranslatedText } from "./TranslatedText";

export function CelebrationCard({
  celebration,
  message,
}: {
  celebration: Celebration;
  message: Message;
}): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const { openSheet } = useConversationScope();
  const time = useFormat().time(message.createdAt);
  const isOwn = message.senderId === useMe().id;
  const name = message.senderName;
  return (
    <View style={styles.place}>
      <WithActions
        actions={{
          label: t("message.actionsFor", { name, time }),
          open: () => openSheet("actions", message),
        }}
        style={styles.card}
      >
        <View aria-hidden style={styles.medal}>
          <Text align="center" allowFontScaling={false} style={styles.emoji}>
            🎉
          </Text>
        </View>
        <Text variant="subtitle" align="center">
          {t("celebration.title", { sender: name, recipient: celebration.recipientName })}
        </Text>
        {celebration.amount > 0 && (
          <Pill tone="amber" icon="sparkles" label={t("celebration.coins", { count: celebration.amount })} />
        )}
        <TranslatedText
          id={message.id}
          text={message}
          isOwn={isOwn}
          align="center"
          trailing={
            <Text variant="tiny" color="muted">
              {time}
            </Text>
          }
        />
      </WithActions>
      <Reactions message={message} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  place: { width: "100%", maxWidth: 460, alignSelf: "center", paddingStart: touchTarget },
  card: {
    flex: 1,
    alignItems: "center",
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderTopWidth: 4,
    borderColor: colors.border,
    borderTopColor: tones.violet.text,
    backgroundColor: colors.card,
  },
  medal: {
    width: 52,
    height: 52,
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: tones.violet.fill,
  },
  emoji: { fontSize: 26, lineHeight: 34 },
}));
