import type { Message, ReadState } from "@business-messaging/contract";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { EmptyState } from "@/components/ui";
import { useConversationPlace } from "@/hooks/useConversationPlace";
import { useFirstUnread } from "@/hooks/useFirstUnread";
import { useIsWatching } from "@/hooks/useIsWatching";
import { selectChannel, selectChannelsLoaded } from "@/store/channels";
import { openConversation } from "@/store/history";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectHistory, selectMessages } from "@/store/messages";
import { Composer, type ComposerOptions } from "./composer/Composer";
import { ConversationContext, type ConversationScope, type MessageSheet } from "./conversation-context";
import { History } from "./list/History";
import { PinnedBar } from "./PinnedBar";
import { MessageSheets, type OpenSheet } from "./sheets/MessageSheets";

interface ConversationProps extends Pick<ConversationScope, "wordLine"> {
  channelId: string;
  /** Opens at this message. */
  messageId?: string;
  /** How far a ticket's thread has been read. A channel's is in the store. */
  read?: Partial<ReadState>;
  /** Scrolls above the first message. */
  header?: ReactElement;
  /** Replaces the composer, and makes the conversation read-only. */
  footer?: ReactNode;
  composer?: ComposerOptions;
}

/** A channel, a direct message or a ticket's thread, with its composer. It fills its parent. */
export function Conversation(props: ConversationProps): ReactNode {
  return <OneConversation key={props.channelId} {...props} />;
}

function OneConversation({
  channelId,
  messageId,
  read,
  header,
  footer,
  composer,
  wordLine,
}: ConversationProps): ReactNode {
  const { t } = useTranslation("chat");
  const dispatch = useAppDispatch();
  const channel = useAppSelector((state) => selectChannel(state, channelId));
  const messages = useAppSelector((state) => selectMessages(state, channelId));
  const isGone = useAppSelector((state) => selectHistory(state, channelId).gone);
  const isWatching = useIsWatching();
  const firstUnread = useFirstUnread({
    channelId,
    read: read ?? channel,
    messages,
    isWatching,
    opensElsewhere: Boolean(messageId),
  });
  const place = useConversationPlace(channelId, messageId, firstUnread);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const inputRef = useRef<TextInput>(null);

  useFocusEffect(useCallback(() => dispatch(openConversation(channelId)), [dispatch, channelId]));

  // Only tickets' threads are missing from the list of channels.
  const kind = useAppSelector(
    (state) => channel?.kind ?? (selectChannelsLoaded(state) ? "ticket" : undefined),
  );
  const isReadOnly = Boolean(footer);
  const { jumpTo } = place;
  const scope = useMemo<ConversationScope>(
    () => ({
      kind,
      isReadOnly,
      jumpTo,
      wordLine,
      openSheet: (name: MessageSheet, message: Message) => setSheet({ name, message }),
      // A sheet that is closing holds the focus until it has gone.
      focusComposer: () => void setTimeout(() => inputRef.current?.focus()),
    }),
    [kind, isReadOnly, jumpTo, wordLine],
  );

  if (isGone)
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t("conversation.gone")}
        hint={t("conversation.goneHint")}
      />
    );

  return (
    <ConversationContext value={scope}>
      <View style={styles.fill}>
        {channel && <PinnedBar messages={channel.awaitingConfirmation} />}
        <History
          channelId={channelId}
          messages={messages}
          unreadCount={channel?.unreadCount ?? 0}
          firstUnread={firstUnread}
          // Nothing counts as read before the channels have come, which say where the unread messages begin.
          isWatching={isWatching && kind !== undefined}
          place={place}
          header={header}
        />
        {footer || (
          <Composer {...composer} channelId={channelId} inputRef={inputRef} onSent={place.jumpToLatest} />
        )}
      </View>
      {sheet && <MessageSheets {...sheet} onClose={() => setSheet(null)} />}
    </ConversationContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
