import { textFor, type Rendition } from "@business-messaging/contract";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, EmptyState, Pill, QueryView, Row, Sheet, Text } from "@/components/ui";
import { languageName } from "@/core/i18n";
import { space } from "@/core/theme";
import { useMessageRenditionsQuery } from "@/services/chat-queries";
import type { MessageSheetProps } from "../conversation-context";
import { TranslationNote } from "../message/TranslatedText";

const pendingRetryMs = 1000;

/** How the sender's message reads in each language of its readers. */
export function Renditions({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation("chat");
  const query = useMessageRenditionsQuery(messageId);
  const { data, isFetching, refetch } = query;

  // Live events carry only the reader's own language, so the others have to be asked for again.
  useEffect(() => {
    if (isFetching || !data?.items.some(({ translationState }) => translationState === "pending")) return;
    const timer = setTimeout(refetch, pendingRetryMs);
    return () => clearTimeout(timer);
  }, [data, isFetching, refetch]);

  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon="language-outline" title={t("languages.noReaders")} />
        ) : (
          items.map((rendition) => <RenditionCard key={rendition.language} rendition={rendition} />)
        )
      }
    </QueryView>
  );
}

function RenditionCard({ rendition }: { rendition: Rendition }): ReactNode {
  const { t } = useTranslation("chat");
  const { language, readerCount, translationState, rough } = rendition;
  const words = textFor(rendition, language);
  const isMissing = translationState === "pending" || translationState === "unavailable";
  return (
    <Card testID="rendition" style={styles.card}>
      <Row style={styles.heading}>
        <Text variant="strong">{languageName(language)}</Text>
        <Pill icon="people" label={t("languages.readers", { count: readerCount })} />
      </Row>
      <Text variant="message" directionFrom={words}>
        {words}
      </Text>
      <TranslationNote state={isMissing ? translationState : "translated"} isRough={Boolean(rough)} />
    </Card>
  );
}

export function LanguagesSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation("chat");
  return (
    <Sheet visible title={t("actions.languages")} onClose={onClose}>
      <Renditions messageId={message.id} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  heading: { justifyContent: "space-between" },
});
