import type { Channel } from "@business-messaging/contract";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import { Badge, Icon, Row, Text, Touchable } from "@/components/ui";
import { directionOf, useFormat } from "@/core/i18n";
import { makeStyles, radius, space } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { useWording } from "@/hooks/useWording";
import type { RootState } from "@/store";
import { selectDraft } from "@/store/drafts";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnScreen } from "@/store/messages";
import { selectIsChannelMuted } from "@/store/notifications";
import { selectOutbox } from "@/store/outbox";
import { ChannelAvatar } from "./ChannelAvatar";

interface ChannelRowProps {
  channel: Channel;
  /** Shown beside the list. */
  isOpen: boolean;
  onOpen: (channelId: string) => void;
}

interface Unsent {
  kind?: "refused" | "queued" | "draft";
  text?: string;
}

/** Nothing for a conversation that is on screen, so that typing and sending there leave the list alone. */
function selectUnsent(state: RootState, { id, unreadCount }: Channel): Unsent {
  if (selectIsOnScreen(state, id)) return {};
  const outbox = selectOutbox(state, id);
  const entry = outbox.find(({ status }) => status === "failed") ?? outbox.at(-1);
  if (entry) return { kind: entry.status === "failed" ? "refused" : "queued", text: entry.body };
  const text = selectDraft(state, id).body.trim();
  return text && unreadCount === 0 ? { kind: "draft", text } : {};
}

/** The line under a channel's name: what the reader still has to send comes before what was last said. */
function usePreview(channel: Channel): { text: string; words?: string; isProblem?: boolean } {
  const { t } = useTranslation("chat");
  const wording = useWording();
  const myId = useMe().id;
  const unsent = useAppSelector((state) => selectUnsent(state, channel), shallowEqual);
  const { kind, lastMessage } = channel;
  if (unsent.kind)
    return { text: t(`list.${unsent.kind}`, { text: unsent.text }), isProblem: unsent.kind === "refused" };
  if (!lastMessage) return { text: t("conversation.empty") };
  const text = wording.excerpt(lastMessage);
  const namesSender = !lastMessage.deletedAt && (kind !== "dm" || lastMessage.senderId === myId);
  return {
    text: namesSender ? t("list.preview", { name: wording.sender(lastMessage), text }) : text,
    words: text,
  };
}

export const ChannelRow = memo(function ChannelRow({ channel, isOpen, onOpen }: ChannelRowProps): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const format = useFormat();
  const { id, localName, lastMessage, unreadCount } = channel;
  const isMuted = useAppSelector((state) => selectIsChannelMuted(state, id));
  const preview = usePreview(channel);
  const isUnread = unreadCount > 0;
  const awaitsConfirmation = channel.awaitingConfirmation.length > 0;
  const stamp = lastMessage && format.stamp(lastMessage.createdAt);
  const spoken = [
    localName,
    isUnread && t("list.unread", { count: unreadCount }),
    awaitsConfirmation && t("list.awaitsConfirmation"),
    isMuted && t("list.muted"),
    preview.text,
    stamp,
  ];

  return (
    <Touchable
      testID="channel-row"
      aria-label={format.list(spoken.filter((part) => typeof part === "string"))}
      onPress={() => onOpen(id)}
      style={[styles.row, isOpen && styles.open]}
    >
      <ChannelAvatar channel={channel} size={48} />
      <View style={styles.words}>
        <Row>
          <Text
            variant="subtitle"
            numberOfLines={1}
            style={[styles.fill, isUnread ? styles.unreadName : styles.name]}
          >
            {localName}
          </Text>
          <Text variant="caption" color={isUnread ? "accent" : "muted"}>
            {stamp}
          </Text>
        </Row>
        <Row gap={6}>
          <Text
            color={preview.isProblem ? "danger" : isUnread ? "text" : "muted"}
            numberOfLines={1}
            style={[styles.fill, { writingDirection: directionOf(preview.words ?? preview.text) }]}
          >
            {preview.text}
          </Text>
          {awaitsConfirmation && <Icon name="megaphone" size={16} color="accent" />}
          {isMuted && <Icon name="notifications-off" size={15} />}
          <Badge testID="unread-count" count={unreadCount} />
        </Row>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  open: { backgroundColor: colors.accentSoft },
  words: { flex: 1, gap: 2 },
  fill: { flex: 1 },
  name: { fontWeight: "500" },
  unreadName: { fontWeight: "700" },
}));
