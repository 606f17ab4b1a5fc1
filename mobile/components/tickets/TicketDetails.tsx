import type { Ticket } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, Row, Section, Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { space } from "@/core/theme";
import { useTicketWords } from "@/hooks/useTicketWords";
import { Timeline } from "./Timeline";

/** The facts and the timeline: beside the thread on a wide screen, in a sheet on a phone. */
export function TicketDetails({ ticket, onMove }: { ticket: Ticket; onMove?: () => void }): ReactNode {
  const { t } = useTranslation("tickets");
  const format = useFormat();
  const { requester, department, assignee } = useTicketWords(ticket);
  const facts = [
    [t("detail.requester"), requester],
    [t("detail.department"), department],
    [t("detail.assignee"), assignee],
    [t("detail.opened"), format.dateTime(ticket.createdAt)],
    [t("detail.followUp"), ticket.dueAt && format.dateTime(ticket.dueAt)],
    [t("detail.closes"), ticket.closesAt && format.dateTime(ticket.closesAt)],
  ];
  return (
    <>
      <Card>
        {facts.map(
          ([label, value]) =>
            Boolean(value) && (
              <Row key={label} gap={space.md} style={styles.fact}>
                <Text color="muted" style={styles.label}>
                  {label}
                </Text>
                <Text variant="strong" align="end" style={styles.value}>
                  {value}
                </Text>
              </Row>
            ),
        )}
        {onMove && (
          <Button variant="soft" icon="swap-horizontal" label={t("move.department")} onPress={onMove} />
        )}
      </Card>
      <Section title={t("timeline.title")}>
        <Timeline ticketId={ticket.id} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: "flex-start" },
  label: { maxWidth: "50%" },
  value: { flex: 1 },
});
