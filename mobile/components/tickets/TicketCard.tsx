import { textFor, type TicketStatus } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Card, Icon, Pill, Row, Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { navigate } from "@/core/navigation";
import { radius, space, useTheme } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { useTicketWords } from "@/hooks/useTicketWords";
import { useAppSelector } from "@/store/hooks";
import { selectTicket, type HeldTicket } from "@/store/tickets";
import { Fact } from "./Fact";
import { progressSteps, statusLooks } from "./status-looks";

/** Amber's text colour is dark for the sake of contrast, and as a bar would pass for red. */
function useStatusColor(status: TicketStatus): string {
  const { colors, tones } = useTheme();
  const { tone } = statusLooks[status];
  return tone === "amber" ? colors.warning : tones[tone].text;
}

function Progress({ status }: { status: TicketStatus }): ReactNode {
  const { colors } = useTheme();
  const color = useStatusColor(status);
  const { step } = statusLooks[status];
  return (
    <Row gap={space.xs} aria-hidden>
      {Array.from({ length: progressSteps }, (_, index) => (
        <View key={index} style={[styles.step, { backgroundColor: index < step ? color : colors.border }]} />
      ))}
    </Row>
  );
}

/** The newest thing that someone wrote, unless that only repeats the subject. */
function Preview({ ticket: { lastMessage: message, subject } }: { ticket: HeldTicket }): ReactNode {
  const { t } = useTranslation(["common", "chat"]);
  const me = useMe();
  if (!message?.body || message.system || message.body === subject) return null;
  const isMine = message.senderId === me.id;
  const text = isMine ? message.body : textFor(message, me.language);
  return (
    <Row gap={space.xs}>
      {message.internal && <Icon name="lock-closed" size={13} tone="amber" />}
      <Text color="muted" numberOfLines={1} style={styles.grows}>
        {t("labelWithValue", {
          label: isMine ? t("chat:you") : message.senderName,
          value: text.replace(/\s+/g, " "),
        })}
      </Text>
    </Row>
  );
}

function HeldTicketCard({ ticket }: { ticket: HeldTicket }): ReactNode {
  const { t } = useTranslation("tickets");
  const format = useFormat();
  const color = useStatusColor(ticket.status);
  const { isOwn, subject, department, requester, assignee, status, due } = useTicketWords(ticket);
  const { id, number, unreadCount = 0 } = ticket;
  const spoken = [
    t("title", { number }),
    subject,
    status.label,
    due?.label,
    isOwn ? department : requester,
    assignee,
    unreadCount > 0 && t("list.unread", { number: unreadCount }),
  ];
  return (
    <Card
      flush
      testID={`ticket-${number}`}
      aria-label={format.list(spoken.flatMap((part) => part || []))}
      onPress={() => navigate("Ticket", { ticketId: id })}
    >
      <View style={[styles.strip, { backgroundColor: color }]} />
      <View style={styles.body}>
        <View style={styles.words}>
          <Row>
            <Text variant="caption" style={styles.number}>
              {t("number", { number })}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.grows}>
              {isOwn ? department : `${department} · ${requester}`}
            </Text>
            {ticket.photoUrl && <Icon name="image-outline" size={14} />}
            <Text variant="caption" color="muted">
              {format.stamp(ticket.createdAt)}
            </Text>
          </Row>
          <Row>
            <Text variant="subtitle" numberOfLines={2} directionFrom={subject} style={styles.grows}>
              {subject}
            </Text>
            <Badge count={unreadCount} />
          </Row>
          <Preview ticket={ticket} />
        </View>
        <Row wrap gap={10}>
          <Pill {...status} />
          {due && <Fact {...due} />}
          {(ticket.assigneeId || !isOwn) && <Fact icon="person-outline" label={assignee} />}
        </Row>
        {isOwn && <Progress status={ticket.status} />}
      </View>
    </Card>
  );
}

/** Reads its own ticket from the store, so that a change draws one card again. */
export function TicketCard({ ticketId }: { ticketId: string }): ReactNode {
  const ticket = useAppSelector((state) => selectTicket(state, ticketId));
  return ticket && <HeldTicketCard ticket={ticket} />;
}

const styles = StyleSheet.create({
  strip: { height: 4 },
  body: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: 14, gap: 10 },
  words: { gap: space.xs },
  number: { fontWeight: "700" },
  grows: { flex: 1 },
  step: { flex: 1, height: 4, borderRadius: radius.round },
});
