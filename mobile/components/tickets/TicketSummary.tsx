import type { Ticket } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TranslatedText } from "@/components/chat";
import { conversationWidth } from "@/components/chat/list/ItemRow";
import { Icon, Pill, Row, Text, Touchable, type PillProps } from "@/components/ui";
import { makeStyles, radius, space, touchTarget, useTheme } from "@/core/theme";
import { useTicketWords } from "@/hooks/useTicketWords";
import { Fact } from "./Fact";
import { TicketPhoto } from "./TicketPhoto";

interface ControlProps extends PillProps {
  /** What it sets. */
  name: string;
  onPress: () => void;
}

function Control({ name, label, icon, tone = "neutral", onPress }: ControlProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, fill } = useTheme().tones[tone];
  return (
    <Touchable
      aria-label={t("labelWithValue", { label: name, value: label })}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap={6} style={[styles.control, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="strong" style={[styles.controlLabel, { color: text }]}>
          {label}
        </Text>
        <Icon name="chevron-down" size={14} tone={tone} />
      </Row>
    </Touchable>
  );
}

interface TicketSummaryProps {
  ticket: Ticket;
  /** Makes the status and the assignee open a choice. */
  onChange?: (what: "status" | "assignee") => void;
}

/** Stays above the thread: what the ticket is about, where it stands, who has it and when it is due. */
export function TicketSummary({ ticket, onChange }: TicketSummaryProps): ReactNode {
  const { t } = useTranslation("tickets");
  const styles = useStyles();
  const { isOwn, status, assignee, due } = useTicketWords(ticket);
  return (
    <View testID="ticket-summary" style={styles.band}>
      <View style={styles.column}>
        <Row gap={space.md} style={styles.top}>
          <View style={styles.subject}>
            <TranslatedText
              id={ticket.id}
              text={ticket.localSubject}
              isOwn={isOwn}
              variant="subtitle"
              trailing={due && !due.tone && <Fact {...due} />}
            />
          </View>
          {ticket.photoUrl && <TicketPhoto path={ticket.photoUrl} />}
        </Row>
        <View style={[styles.facts, !onChange && styles.plainFacts]}>
          {onChange ? (
            <>
              <Control {...status} name={t("detail.status")} onPress={() => onChange("status")} />
              <Control
                icon="person-outline"
                label={assignee}
                name={t("detail.assignee")}
                onPress={() => onChange("assignee")}
              />
            </>
          ) : (
            <>
              <Pill {...status} />
              <Fact icon="person-outline" label={assignee} />
            </>
          )}
          {due?.tone && <Pill {...due} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  column: { width: "100%", maxWidth: conversationWidth, alignSelf: "center", paddingHorizontal: space.lg },
  top: { alignItems: "flex-start" },
  subject: { flex: 1 },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  plainFacts: { columnGap: space.md, rowGap: space.xs, paddingVertical: space.sm },
  target: { minHeight: touchTarget, maxWidth: "100%", justifyContent: "center", borderRadius: radius.round },
  control: { minHeight: 32, paddingHorizontal: 10, borderRadius: radius.round },
  controlLabel: { flexShrink: 1, fontSize: 13 },
}));
