import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueueList, useCountLabel } from "@/components/tickets/QueueList";
import { RequestList } from "@/components/tickets/RequestList";
import { Button, IconButton, Row, Segments, Text } from "@/components/ui";
import { navigate } from "@/core/navigation";
import { space, useLayout } from "@/core/theme";
import { useAppSelector } from "@/store/hooks";
import { selectHasQueue, selectTicketCounts } from "@/store/tickets";

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation("tickets");
  const { isWide } = useLayout();
  const withCount = useCountLabel();
  const hasQueue = useAppSelector(selectHasQueue);
  const counts = useAppSelector(selectTicketCounts);
  const [view, setView] = useState<"queue" | "requests">("queue");
  const newRequest = { icon: "add", label: t("form.title"), onPress: () => navigate("NewRequest") } as const;

  const header = (
    <Row wrap gap={space.md}>
      <View style={hasQueue ? styles.grows : styles.heading}>
        {hasQueue ? (
          <Segments
            label={t("list.view")}
            value={view}
            onChange={setView}
            options={[
              { value: "queue", label: withCount(t("list.queue"), counts?.queue?.attention) },
              { value: "requests", label: withCount(t("list.requests"), counts?.requests) },
            ]}
          />
        ) : (
          <Text variant="title" role="heading" aria-level={2}>
            {t("list.requests")}
          </Text>
        )}
      </View>
      {hasQueue && !isWide ? (
        <IconButton variant="primary" {...newRequest} />
      ) : (
        <Button compact {...newRequest} />
      )}
    </Row>
  );
  return hasQueue && view === "queue" ? <QueueList header={header} /> : <RequestList header={header} />;
}

const styles = StyleSheet.create({ grows: { flex: 1 }, heading: { flexGrow: 1, maxWidth: "100%" } });
