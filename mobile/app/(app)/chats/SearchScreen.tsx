import { chatLimits, type SearchHit } from "@business-messaging/contract";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SearchHitCard } from "@/components/chat/channels/SearchHitCard";
import { EmptyState, FixedScreen, QueryList, SearchBox, useColumnStyle } from "@/components/ui";
import { navigate, useHeader, type ScreenProps } from "@/core/navigation";
import { space } from "@/core/theme";
import { useDebounced } from "@/hooks/useDebounced";
import { useFrame } from "@/hooks/useFrame";
import { useMessageSearchInfiniteQuery } from "@/services/chat-queries";
import { selectChannel } from "@/store/channels";
import { useAppSelector } from "@/store/hooks";

function open({ id: messageId, channelId, channelKind }: SearchHit): void {
  navigate(channelKind === "ticket" ? "TicketThread" : "Conversation", { channelId, messageId });
}

export function SearchScreen({ route }: ScreenProps<"Search">): ReactNode {
  const { t } = useTranslation("chat");
  const column = useColumnStyle();
  const channelId = route.params?.channelId;
  const channelName = useAppSelector((state) =>
    channelId ? selectChannel(state, channelId)?.localName : undefined,
  );
  const [text, setText] = useState("");
  const q = useDebounced(text.trim().slice(0, chatLimits.searchLength));
  const query = useMessageSearchInfiniteQuery(q ? { q, channelId } : skipToken);
  useHeader({ subtitle: channelName });

  // Text that is edited or deleted must not linger among the hits.
  useFrame("message.updated", ({ message }) => {
    if (q && query.data?.pages.some(({ items }) => items.some(({ id }) => id === message.id)))
      void query.refetch();
  });

  return (
    <FixedScreen>
      <View style={[column, styles.box]}>
        <SearchBox autoFocus label={t("search.label")} value={text} onChangeText={setText} />
      </View>
      {q ? (
        <QueryList
          query={query}
          renderItem={(hit) => <SearchHitCard hit={hit} query={q} onOpen={() => open(hit)} />}
          empty={{ icon: "search-outline", title: t("search.nothing"), hint: t("search.nothingHint") }}
        />
      ) : (
        <EmptyState icon="language-outline" title={t("search.start")} hint={t("search.startHint")} />
      )}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ box: { paddingTop: space.lg } });
