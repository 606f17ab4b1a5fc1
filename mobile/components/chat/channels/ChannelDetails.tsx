import type { Channel, Person } from "@business-messaging/contract";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Avatar,
  ErrorState,
  ListRow,
  LoadingState,
  Pill,
  Sheet,
  SwitchRow,
  Text,
  toastError,
} from "@/components/ui";
import { languageName } from "@/core/i18n";
import { navigate } from "@/core/navigation";
import { space } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { useWording } from "@/hooks/useWording";
import { useChannelMembersInfiniteQuery } from "@/services/chat-queries";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { openDirectMessage } from "@/store/message-actions";
import { selectIsChannelMuted, setChannelMuted } from "@/store/notifications";

/** Who is in a conversation and why, and whether it may disturb the reader. */
export function ChannelDetails({ channel, onClose }: { channel: Channel; onClose: () => void }): ReactNode {
  const { t } = useTranslation("chat");
  const dispatch = useAppDispatch();
  const myId = useMe().id;
  const wording = useWording();
  const isMuted = useAppSelector((state) => selectIsChannelMuted(state, channel.id));
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useChannelMembersInfiniteQuery(
    channel.id,
  );
  const isDirect = channel.kind === "dm";

  function writeTo({ id }: Person): void {
    dispatch(openDirectMessage(id)).then((direct) => {
      onClose();
      navigate("Conversation", { channelId: direct.id });
    }, toastError);
  }

  const header = (
    <View>
      <ListRow
        icon={isDirect ? "lock-closed" : "people"}
        title={t("details.who")}
        subtitle={isDirect ? t("details.rule.direct") : wording.rule(channel)}
      />
      <SwitchRow
        icon="notifications-off"
        tone="neutral"
        title={t("details.mute")}
        subtitle={t("details.muteHint")}
        value={isMuted}
        onChange={(muted) => void dispatch(setChannelMuted(channel.id, muted)).catch(toastError)}
      />
      <Text variant="label" color="muted" role="heading" aria-level={3} style={styles.heading}>
        {t("details.members", { count: data?.pages[0]?.total ?? channel.memberCount })}
      </Text>
    </View>
  );

  return (
    <Sheet visible layout="fill" title={channel.localName} onClose={onClose}>
      <FlashList
        data={data?.pages.flatMap(({ items }) => items)}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={
          error && !isFetching ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : !data || hasNextPage ? (
            <LoadingState />
          ) : null
        }
        onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
        renderItem={({ item: person }) => (
          <ListRow
            testID="member"
            title={person.displayName}
            subtitle={wording.position(person)}
            leading={<Avatar name={person.displayName} />}
            trailing={<Pill icon="language" label={languageName(person.language)} />}
            accessibilityHint={t("details.writeTo")}
            onPress={isDirect || person.id === myId ? undefined : () => writeTo(person)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
