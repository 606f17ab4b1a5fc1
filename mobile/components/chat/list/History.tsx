import type { Message } from "@business-messaging/contract";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Button, EmptyState, ErrorState, IconButton, LoadingState } from "@/components/ui";
import { makeStyles, radius, space } from "@/core/theme";
import { useConversationItems } from "@/hooks/useConversationItems";
import type { ConversationPlace } from "@/hooks/useConversationPlace";
import type { FirstUnread } from "@/hooks/useFirstUnread";
import { markRead } from "@/store/channels";
import { loadLatest, loadNewer, loadOlder } from "@/store/history";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectHistory } from "@/store/messages";
import { Announcer } from "./Announcer";
import { MessageList } from "./MessageList";

interface HistoryProps {
  channelId: string;
  messages: readonly Message[];
  unreadCount: number;
  firstUnread: FirstUnread;
  isWatching: boolean;
  place: ConversationPlace;
  header?: ReactElement;
}

/** The messages of a conversation, with paging at both ends and the states in which there are none. */
export function History({
  channelId,
  messages,
  unreadCount,
  firstUnread,
  isWatching,
  place,
  header,
}: HistoryProps): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { loaded, hasOlder, hasNewer, loading, failure } = useAppSelector((state) =>
    selectHistory(state, channelId),
  );
  const items = useConversationItems(channelId, messages, hasNewer);
  const markSeen = useCallback(
    (message: Message) => void (isWatching && dispatch(markRead(message))),
    [dispatch, isWatching],
  );
  const hasFailed = Boolean(failure) && !loading;
  const older = useCallback(() => void dispatch(loadOlder(channelId)), [dispatch, channelId]);
  const newer = useCallback(() => void dispatch(loadNewer(channelId)), [dispatch, channelId]);

  const { start, end } = useMemo(() => {
    const pageEdge = (label: string, load: () => void) => (
      <View style={styles.edge}>
        {hasFailed ? (
          <Button compact variant="text" icon="refresh" label={label} onPress={load} />
        ) : (
          loading && <ActivityIndicator size={20} aria-label={label} />
        )}
      </View>
    );
    return {
      // The start keeps its height once the last page is in, so that the list does not shift.
      start: hasOlder
        ? pageEdge(t("conversation.loadOlder"), older)
        : (header ?? <View style={styles.edge} />),
      end: <>{hasNewer && pageEdge(t("conversation.loadNewer"), newer)}</>,
    };
  }, [t, styles, hasOlder, hasNewer, hasFailed, loading, header, older, newer]);

  if (firstUnread.search === "running") return <LoadingState />;
  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.grow} keyboardShouldPersistTaps="handled">
        {header}
        {loaded ? (
          !header && (
            <EmptyState
              icon="chatbubble-ellipses-outline"
              title={t("conversation.empty")}
              hint={t("conversation.emptyHint")}
            />
          )
        ) : hasFailed ? (
          <ErrorState error={failure} onRetry={() => dispatch(loadLatest(channelId))} />
        ) : (
          <LoadingState />
        )}
      </ScrollView>
    );
  }

  return (
    <View style={styles.fill}>
      <MessageList
        key={place.visit}
        items={items}
        startId={place.startId}
        firstUnreadId={firstUnread.id}
        highlightedId={place.highlightedId}
        followsEnd={!hasNewer}
        header={start}
        footer={end}
        // The list opens at its start when the search fails, and would set it off again without end.
        onStartReached={firstUnread.search === "failed" ? undefined : older}
        onEndReached={newer}
        onDistanceChange={place.setDistance}
        onSeen={markSeen}
      />
      {(place.distance === "far" || (place.distance === "near" && unreadCount > 0)) && (
        <IconButton
          icon="arrow-down"
          variant="secondary"
          label={t("conversation.jumpToLatest")}
          count={unreadCount}
          onPress={place.jumpToLatest}
          style={styles.jump}
        />
      )}
      {isWatching && <Announcer newest={messages.at(-1)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  edge: { minHeight: 44, alignItems: "center", justifyContent: "center" },
  jump: {
    position: "absolute",
    end: space.lg,
    bottom: space.md,
    borderRadius: radius.round,
    boxShadow: `0 2px 12px ${colors.pressed}`,
  },
}));
