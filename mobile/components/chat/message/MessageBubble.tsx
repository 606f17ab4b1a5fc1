import type { Message } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Text, toneOfName } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { useTheme, type ColorName } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { useConversationScope } from "../conversation-context";
import { AudienceLine } from "./AudienceLine";
import { Bubble, type BubbleLook } from "./Bubble";
import { Confirmation } from "./Confirmation";
import { Footnote } from "./Footnote";
import { hasReach } from "./permissions";
import { QuoteBlock } from "./QuoteBlock";
import { ReachLine } from "./ReachLine";
import { Reactions } from "./Reactions";
import { TranslatedText } from "./TranslatedText";

const avatarSize = 32;

function lookOf(message: Message, isOwn: boolean): BubbleLook {
  if (message.deletedAt) return "deleted";
  if (message.internal) return "note";
  if (isOwn) return "own";
  return message.targetRoleIds && !message.inheritsAudience ? "targeted" : "other";
}

function Stamp({ text, color }: { text: string; color: ColorName }): ReactNode {
  return (
    <Text variant="tiny" color={color} style={styles.stamp}>
      {text}
    </Text>
  );
}

export function MessageBubble({
  message,
  startsGroup,
}: {
  message: Message;
  startsGroup: boolean;
}): ReactNode {
  const { t } = useTranslation("chat");
  const { tones } = useTheme();
  const format = useFormat();
  const myId = useMe().id;
  const { kind, openSheet } = useConversationScope();
  const { senderName } = message;
  const isOwn = message.senderId === myId;
  const look = lookOf(message, isOwn);
  const isOnAccent = look === "own";
  const namesSender = !isOwn && kind !== "dm";
  const time = format.time(message.createdAt);
  const avatar = namesSender && (
    <View style={styles.avatar}>{startsGroup && <Avatar name={senderName} size={avatarSize} />}</View>
  );
  const name = namesSender && startsGroup && (
    <Text
      variant="caption"
      numberOfLines={1}
      style={[styles.name, { color: tones[toneOfName(senderName)].text }]}
    >
      {senderName}
    </Text>
  );

  if (look === "deleted") {
    return (
      <Bubble look={look} isOwn={isOwn} startsGroup={startsGroup} leading={avatar}>
        {name}
        <Footnote icon="ban-outline" text={t("message.deleted")} />
      </Bubble>
    );
  }

  return (
    <Bubble
      look={look}
      isOwn={isOwn}
      startsGroup={startsGroup}
      leading={avatar}
      actions={{
        label: t("message.actionsFor", { name: senderName, time }),
        open: () => openSheet("actions", message),
      }}
      below={
        <>
          {hasReach(message, myId) && <ReachLine message={message} />}
          {message.reactions && <Reactions message={message} />}
        </>
      }
    >
      {name}
      {message.internal && (
        <Footnote strong icon="lock-closed" color="warning" text={t("message.internal")} />
      )}
      {message.targetRoleIds && <AudienceLine target={message} isOnAccent={isOnAccent} />}
      {message.replyTo && <QuoteBlock quote={message.replyTo} isOnAccent={isOnAccent} />}
      <TranslatedText
        id={message.id}
        text={message}
        isOwn={isOwn}
        color={isOnAccent ? "onAccent" : "text"}
        trailing={
          <Stamp
            text={message.editedAt ? t("message.editedAt", { time }) : time}
            color={isOnAccent ? "onAccent" : "muted"}
          />
        }
      />
      {message.asksConfirmation && !isOwn && <Confirmation message={message} />}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  avatar: { width: avatarSize },
  name: { fontSize: 13, lineHeight: 18, fontWeight: "700", marginBottom: -2 },
  stamp: { marginStart: "auto", fontWeight: "400" },
});
