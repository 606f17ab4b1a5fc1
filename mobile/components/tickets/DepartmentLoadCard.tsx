import type { DepartmentLoad } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Card, Icon, ListRow, Pill, Row, Text, Touchable } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { navigate } from "@/core/navigation";
import { radius, space, useTheme, type Tone } from "@/core/theme";
import { useDepartmentName } from "@/hooks/useTicketWords";

/** Coloured only when there is something to count. */
function Figure({ label, count, tone }: { label: string; count: number; tone: Tone }): ReactNode {
  const format = useFormat();
  const { colors, tones } = useTheme();
  const { text, fill } = count > 0 ? tones[tone] : { text: colors.muted, fill: colors.page };
  return (
    <View style={[styles.figure, { backgroundColor: fill }]}>
      <Text variant="title" style={{ color: text }}>
        {format.number(count)}
      </Text>
      <Text variant="caption" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

export function DepartmentLoadCard({ load }: { load: DepartmentLoad }): ReactNode {
  const { t } = useTranslation("tickets");
  const format = useFormat();
  const { departmentId, oldestUnanswered: oldest } = load;
  const name = useDepartmentName()(departmentId);
  return (
    <Card flush>
      <Touchable onPress={() => navigate("DepartmentQueue", { departmentId })} style={styles.top}>
        <Row>
          <Text variant="subtitle" style={styles.name}>
            {name}
          </Text>
          {load.activeAgents === 0 && <Pill tone="amber" icon="warning" label={t("followUp.noAgents")} />}
          <Icon name="chevron-forward" size={18} />
        </Row>
        <Row wrap style={styles.figures}>
          <Figure label={t("followUp.open")} count={load.open} tone="blue" />
          <Figure label={t("due.overdue")} count={load.overdue} tone="amber" />
          <Figure label={t("due.escalated")} count={load.escalated} tone="red" />
        </Row>
      </Touchable>
      {oldest && (
        <>
          <Divider />
          <ListRow
            title={t("followUp.oldest", { number: oldest.number })}
            value={format.relative(oldest.since)}
            onPress={() => navigate("Ticket", { ticketId: oldest.ticketId })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.lg, gap: space.md },
  name: { flex: 1 },
  figures: { alignItems: "stretch" },
  figure: {
    flexGrow: 1,
    flexBasis: 88,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
});
