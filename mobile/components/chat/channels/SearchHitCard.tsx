import { textFor, type SearchHit } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text as Span, View } from "react-native";
import { Avatar, Card, Row, Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { makeStyles, space } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { selectChannel } from "@/store/channels";
import { useAppSelector } from "@/store/hooks";
import { Footnote } from "../message/Footnote";
import { snippetOf, type SnippetPart } from "./snippet";

function Snippet({ parts, isSecondary }: { parts: SnippetPart[]; isSecondary?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      color={isSecondary ? "muted" : "text"}
      numberOfLines={3}
      directionFrom={parts.map(({ text }) => text).join("")}
    >
      {parts.map(({ text, isMatch }, index) => (
        <Span key={index} style={isMatch && styles.match}>
          {text}
        </Span>
      ))}
    </Text>
  );
}

/** A message that was found, in the reader's language, and also as written where only that holds the words. */
export function SearchHitCard({
  hit,
  query,
  onOpen,
}: {
  hit: SearchHit;
  query: string;
  onOpen: () => void;
}): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const format = useFormat();
  const me = useMe();
  const channelName = useAppSelector((state) => selectChannel(state, hit.channelId)?.localName);
  const words = hit.senderId === me.id ? hit.body : textFor(hit, me.language);
  const shown = snippetOf(words, query);
  const original =
    words !== hit.body && !shown.some(({ isMatch }) => isMatch) ? snippetOf(hit.body, query) : [];
  const places = {
    ticket: t(hit.internal ? "message.internal" : "search.inTicket"),
    dm: t("conversation.direct"),
    role: channelName,
    location: channelName,
  };
  return (
    <Card testID="search-hit" onPress={onOpen} style={styles.card}>
      <Row gap={space.md}>
        <Avatar name={hit.senderName} size={36} />
        <View style={styles.fill}>
          <Text variant="strong" numberOfLines={1}>
            {hit.senderName}
          </Text>
          <Footnote text={places[hit.channelKind] ?? ""} />
        </View>
        <Footnote text={format.stamp(hit.createdAt)} />
      </Row>
      <Snippet parts={shown} />
      {original.some(({ isMatch }) => isMatch) && <Snippet isSecondary parts={original} />}
    </Card>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  card: { padding: space.md, gap: space.sm },
  fill: { flex: 1 },
  match: { fontWeight: "700", color: tones.amber.text, backgroundColor: tones.amber.fill },
}));
