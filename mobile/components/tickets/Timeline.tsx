import type { TicketEvent, TicketMove } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Icon, QueryView, Text, type IconName } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { makeStyles, radius, space, useTheme, type Tone } from "@/core/theme";
import { useDepartmentName } from "@/hooks/useTicketWords";
import { ticketsApi } from "@/services/tickets";
import { statusLooks } from "./status-looks";

const eventLooks: Record<Exclude<TicketEvent["kind"], "status">, { icon: IconName; tone: Tone }> = {
  created: { icon: "paper-plane-outline", tone: "blue" },
  moved: { icon: "swap-horizontal", tone: "neutral" },
  assigned: { icon: "person-outline", tone: "neutral" },
  returned: { icon: "person-remove-outline", tone: "neutral" },
  reminded: { icon: "alarm-outline", tone: "amber" },
  escalated: { icon: "flame", tone: "red" },
};

/** A status that nobody chose is worded by what led to it. */
const statusSentences: Partial<Record<TicketMove, "followed" | "replied" | "closed">> = {
  assign: "followed",
  agent_reply: "replied",
  requester_reply: "replied",
  time_out: "closed",
};

function useSentence(event: TicketEvent): string {
  const { t } = useTranslation("tickets");
  const departmentName = useDepartmentName();
  const names = { name: event.actorName ?? "", assignee: event.assigneeName ?? "" };
  switch (event.kind) {
    case "created":
    case "moved":
      return t(`timeline.${event.kind}`, { ...names, department: departmentName(event.departmentId) });
    case "assigned":
      if (!event.assigneeId) return t("timeline.unassigned", names);
      return t(event.assigneeId === event.actorId ? "timeline.taken" : "timeline.assigned", names);
    case "returned":
      return t("timeline.returned", names);
    case "status":
      return t(`timeline.${statusSentences[event.move] ?? "status"}`, {
        ...names,
        status: t(`status.${event.status}`),
      });
    case "reminded":
      return event.assigneeId && event.audience !== "both_sides"
        ? t("timeline.remindedAssignee", names)
        : t(`timeline.reminded_${event.audience}`);
    case "escalated":
      return t("timeline.escalated", { number: event.missCount });
  }
}

function Entry({ event, isLast }: { event: TicketEvent; isLast: boolean }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { tones } = useTheme();
  const sentence = useSentence(event);
  const { icon, tone } = event.kind === "status" ? statusLooks[event.status] : eventLooks[event.kind];
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={14} tone={tone} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.words}>
        <Text>{sentence}</Text>
        <Text variant="caption" color="muted">
          {format.dateTime(event.createdAt)}
        </Text>
      </View>
    </View>
  );
}

/** Who did what, newest first. */
export function Timeline({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation("tickets");
  const query = ticketsApi.useTimelineInfiniteQuery(ticketId);
  return (
    <QueryView query={query}>
      {({ pages }) => (
        <>
          <View role="list">
            {pages
              .flatMap(({ items }) => items)
              .map((event, index, events) => (
                <Entry key={event.id} event={event} isLast={index === events.length - 1} />
              ))}
          </View>
          {query.hasNextPage && (
            <Button
              variant="text"
              label={t("timeline.earlier")}
              loading={query.isFetching}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  entry: { flexDirection: "row", gap: space.md, paddingHorizontal: space.xs },
  rail: { alignItems: "center" },
  dot: { width: 28, height: 28, borderRadius: radius.round, alignItems: "center", justifyContent: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1, paddingTop: space.xs, paddingBottom: space.md },
}));
