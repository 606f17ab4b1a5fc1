import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import {
  Button,
  EmptyState,
  ErrorState,
  FilterChips,
  LoadingState,
  Picker,
  Row,
  Text,
  toastError,
} from "@/components/ui";
import { makeStyles, space } from "@/core/theme";
import { usePeopleSearch } from "@/hooks/usePeopleSearch";
import { selectChannels, selectChannelsLoaded } from "@/store/channels";
import { selectSyncFailure, syncRequested } from "@/store/connection";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { openDirectMessage } from "@/store/message-actions";
import { ChannelRow } from "./ChannelRow";

interface ChannelListProps {
  openId?: string;
  onOpen: (channelId: string) => void;
}

const filters = ["all", "unread", "channels", "people"] as const;
type Filter = (typeof filters)[number];
/** A list this short needs no filters. */
const shortList = 6;
/** FlashList would fill the screen two rows at a time, and lay it out after each pair. */
const firstDraw = { initialDrawBatchSize: 16 };

export function ChannelList({ openId, onOpen }: ChannelListProps): ReactNode {
  const { t } = useTranslation(["chat", "common"]);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const findPeople = usePeopleSearch({ withoutMe: true });
  // A browser hides a covered screen, where rows have no height and the list would draw them all at each message.
  const isHidden = !useIsFocused() && Platform.OS === "web";
  const channels = useAppSelector(selectChannels, (held, next) => isHidden || held === next);
  const isLoaded = useAppSelector(selectChannelsLoaded);
  const failure = useAppSelector(selectSyncFailure);
  const [isPicking, setPicking] = useState(false);
  const [filter, setFilter] = useState<Filter>("all");
  const refresh = () => void dispatch(syncRequested());

  const shown = channels.filter(({ id, kind, unreadCount }) => {
    if (filter === "unread") return unreadCount > 0 || id === openId;
    return filter === "all" || (kind === "dm") === (filter === "people");
  });

  function whenEmpty(): ReactNode {
    if (!isLoaded) return failure ? <ErrorState error={failure} onRetry={refresh} /> : <LoadingState />;
    if (filter === "all")
      return <EmptyState icon="chatbubbles-outline" title={t("list.empty")} hint={t("list.emptyHint")} />;
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t("list.noneHere")}
        action={{ label: t("list.showAll"), variant: "secondary", onPress: () => setFilter("all") }}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.top}>
        <Row style={styles.heading}>
          <Text variant="title" role="heading" aria-level={2}>
            {t("common:tabs.Chats")}
          </Text>
          <Button
            compact
            variant="soft"
            icon="create-outline"
            label={t("list.newMessage")}
            onPress={() => setPicking(true)}
          />
        </Row>
        {(channels.length > shortList || filter !== "all") && (
          <FilterChips
            label={t("list.filter")}
            options={filters.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        )}
      </View>
      {shown.length === 0 ? (
        whenEmpty()
      ) : (
        <FlashList
          data={shown}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ChannelRow channel={item} isOpen={item.id === openId} onOpen={onOpen} />}
          maintainVisibleContentPosition={{ disabled: true }}
          overrideProps={firstDraw}
          refreshing={false}
          onRefresh={refresh}
          contentContainerStyle={styles.rows}
        />
      )}
      <Picker
        visible={isPicking}
        title={t("list.newMessage")}
        search={findPeople}
        onClose={() => setPicking(false)}
        onPick={({ value }) =>
          void dispatch(openDirectMessage(value)).then(({ id }) => onOpen(id), toastError)
        }
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { flex: 1, backgroundColor: colors.card },
  top: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs, gap: space.xs },
  heading: { justifyContent: "space-between" },
  rows: { paddingBottom: space.lg },
}));
