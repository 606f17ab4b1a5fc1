import type { Channel } from "@business-messaging/contract";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, Icon, Row, Text, Touchable } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { makeStyles, radius, space } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { useWording } from "@/hooks/useWording";
import { selectDraft } from "@/store/drafts";
import { useAppSelector } from "@/store/hooks";
import { selectIsChannelMuted } from "@/store/notifications";
import { selectOutbox } from "@/store/outbox";
import { ChannelAvatar } from "./ChannelAvatar";

interface ChannelRowProps {
  channel: Channel;
  /** Shown beside the list. */
  isOpen: boolean;
  onOpen: (channelId: string) => void;
}

/** The line under a channel's name: what the reader still has to send comes before what was last said. */
function usePreview(
  { id, kind, lastMessage, unreadCount }: Channel,
  isOpen: boolean,
): { text: string; isProblem?: boolean } {
  const { t } = useTranslation("chat");
  const wording = useWording();
  const myId = useMe().id;
  const draft = useAppSelector((state) => (isOpen ? "" : selectDraft(state, id).body.trim()));
  const outbox = useAppSelector((state) => selectOutbox(state, id));
  const refused = outbox.find(({ status }) => status === "failed");
  const queued = outbox.at(-1);
  if (refused) return { text: t("list.refused", { text: refused.body }), isProblem: true };
  if (queued) return { text: t("list.queued", { text: queued.body }) };
  if (draft && unreadCount === 0) return { text: t("list.draft", { text: draft }) };
  if (!lastMessage) return { text: t("conversation.empty") };
  const text = wording.excerpt(lastMessage);
  const namesSender = !lastMessage.deletedAt && (kind !== "dm" || lastMessage.senderId === myId);
  return { text: namesSender ? t("list.preview", { name: wording.sender(lastMessage), text }) : text };
}

export const ChannelRow = memo(function ChannelRow({ channel, isOpen, onOpen }: ChannelRowProps): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const format = useFormat();
  const { id, localName, lastMessage, unreadCount } = channel;
  const isMuted = useAppSelector((state) => selectIsChannelMuted(state, id));
  const preview = usePreview(channel, isOpen);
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
            style={styles.fill}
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
