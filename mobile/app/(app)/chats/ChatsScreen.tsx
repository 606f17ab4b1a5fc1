import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Conversation } from "@/components/chat";
import { ChannelActions, useChannelSubtitle } from "@/components/chat/channels/ChannelActions";
import { ChannelAvatar } from "@/components/chat/channels/ChannelAvatar";
import { ChannelList } from "@/components/chat/channels/ChannelList";
import { EmptyState, FixedScreen, Row, Text } from "@/components/ui";
import { navigate, type ScreenProps } from "@/core/navigation";
import { breakpoints, makeStyles, space, useLayout } from "@/core/theme";
import { selectChannel } from "@/store/channels";
import { useAppSelector } from "@/store/hooks";

export function ChatsScreen({ route }: ScreenProps<"Chats">): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const { isWide, width } = useLayout();
  const isFocused = useIsFocused();
  const { channelId, messageId } = route.params ?? {};
  const open = useCallback(
    (id: string) => navigate(isWide ? "Chats" : "Conversation", { channelId: id }),
    [isWide],
  );

  // When the window narrows, the open conversation gets a screen of its own.
  useEffect(() => {
    if (isWide || !channelId || !isFocused) return;
    const timer = setTimeout(() => {
      navigate("Chats", {});
      navigate("Conversation", { channelId, messageId });
    });
    return () => clearTimeout(timer);
  }, [isWide, isFocused, channelId, messageId]);

  if (!isWide) return <ChannelList onOpen={open} />;
  return (
    <View style={styles.panes}>
      <View style={[styles.list, { width: width < breakpoints.extraWide ? 320 : 380 }]}>
        <ChannelList openId={channelId} onOpen={open} />
      </View>
      {channelId ? (
        <FixedScreen>
          <PaneHeader channelId={channelId} />
          <Conversation channelId={channelId} messageId={messageId} />
        </FixedScreen>
      ) : (
        <EmptyState icon="chatbubbles-outline" title={t("list.choose")} hint={t("list.chooseHint")} />
      )}
    </View>
  );
}

function PaneHeader({ channelId }: { channelId: string }): ReactNode {
  const styles = useStyles();
  const channel = useAppSelector((state) => selectChannel(state, channelId));
  const subtitle = useChannelSubtitle(channel);
  if (!channel) return null;
  return (
    <Row gap={0} style={styles.header}>
      <ChannelAvatar channel={channel} size={40} />
      <View style={styles.titles}>
        <Text variant="subtitle" role="heading" aria-level={2} numberOfLines={1}>
          {channel.localName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <ChannelActions channelId={channelId} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  list: { borderEndWidth: 1, borderColor: colors.border },
  header: {
    minHeight: 64,
    paddingStart: space.lg,
    paddingEnd: space.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titles: { flex: 1, paddingHorizontal: space.md },
}));
