import type { Reach, ReachRecipient } from "@business-messaging/contract";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  Avatar,
  Button,
  EmptyState,
  FilterChips,
  ListRow,
  Pill,
  ProgressBar,
  QueryView,
  Sheet,
  Text,
  toast,
  toastError,
} from "@/components/ui";
import { space } from "@/core/theme";
import { useDebounced } from "@/hooks/useDebounced";
import { useDirectory } from "@/hooks/useDirectory";
import { useMessageReachQuery, useRemindTheRestMutation } from "@/services/chat-queries";
import { useAppSelector } from "@/store/hooks";
import { selectReach } from "@/store/rows";
import type { MessageSheetProps } from "../conversation-context";
import { Renditions } from "./LanguagesSheet";
import { byLocation, type ReachRow } from "./reach-rows";

type Part = "waiting" | "done" | "languages";

/** Who has read or confirmed a targeted message and who has not, by location. */
export function ReachSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation("chat");
  const query = useMessageReachQuery(message.id);
  const [remind, { isLoading: isReminding }] = useRemindTheRestMutation();
  const live = useAppSelector((state) => selectReach(state, message.id));
  const settled = useDebounced(live, 400);
  const goal = message.asksConfirmation ? "confirmed" : "read";
  const { data, refetch } = query;

  // Live events carry the counts alone: the names are fetched again once those have moved.
  useEffect(() => {
    if (settled) void refetch();
  }, [settled, refetch]);

  function remindTheRest(): void {
    remind(message.id)
      .unwrap()
      .then(({ remindedCount }) => toast(t("reach.reminded", { count: remindedCount })), toastError);
  }

  const isAnyoneLeft = data?.recipients.some((person) => !person[goal]);
  const footer = isAnyoneLeft && (
    <Button
      icon="notifications-outline"
      label={t("reach.remind")}
      loading={isReminding}
      onPress={remindTheRest}
    />
  );
  return (
    <Sheet visible layout="fill" title={t("reach.title")} onClose={onClose} footer={footer}>
      <QueryView query={query}>
        {(reach) => <ReachDetails messageId={message.id} reach={reach} goal={goal} />}
      </QueryView>
    </Sheet>
  );
}

function ReachDetails({
  messageId,
  reach,
  goal,
}: {
  messageId: string;
  reach: Reach;
  goal: "read" | "confirmed";
}): ReactNode {
  const { t } = useTranslation("chat");
  const locations = useDirectory()?.locations;
  const [part, setPart] = useState<Part>("waiting");
  const { recipients, recipientCount: total } = reach;
  const rows = useMemo(
    () =>
      byLocation(
        recipients.filter((person) => person[goal] === (part === "done")),
        locations ?? [],
      ),
    [recipients, goal, part, locations],
  );

  const progress = (measure: "read" | "confirmed", number: number) => {
    const label = t(`reach.${measure}`, { number, total });
    return (
      <View style={styles.progress}>
        <Text variant="strong">{label}</Text>
        <ProgressBar label={label} value={number / total} color={number === total ? "success" : "accent"} />
      </View>
    );
  };

  const options = [
    { value: "waiting", label: t("reach.waiting") },
    { value: "done", label: t(`reach.state.${goal}`) },
    { value: "languages", label: t("reach.languages") },
  ] as const;

  return (
    <View style={styles.fill}>
      <View style={styles.summary}>
        {progress("read", reach.readCount)}
        {goal === "confirmed" && progress("confirmed", reach.confirmedCount)}
        <FilterChips<Part> label={t("reach.title")} options={options} value={part} onChange={setPart} />
      </View>
      {part === "languages" ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.languages}>
          <Renditions messageId={messageId} />
        </ScrollView>
      ) : (
        <FlashList
          key={part}
          testID="reach-people"
          tabIndex={0}
          data={rows}
          keyExtractor={(row) => ("userId" in row ? row.userId : (row.location?.id ?? "none"))}
          getItemType={(row) => ("userId" in row ? "person" : "location")}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <Line row={item} />}
          ListEmptyComponent={
            part === "waiting" ? (
              <EmptyState icon="checkmark-done" title={t(`reach.everyone.${goal}`)} />
            ) : (
              <EmptyState icon="time-outline" title={t("reach.nobodyYet")} />
            )
          }
        />
      )}
    </View>
  );
}

function stateOf({ read, confirmed }: ReachRecipient): "confirmed" | "read" | "unread" {
  if (confirmed) return "confirmed";
  return read ? "read" : "unread";
}

const stateTones = { confirmed: "green", read: "blue", unread: "neutral" } as const;

function Line({ row }: { row: ReachRow }): ReactNode {
  const { t } = useTranslation("chat");
  if (!("userId" in row)) {
    return (
      <Text variant="label" color="muted" role="heading" aria-level={3} style={styles.location}>
        {`${row.location?.name ?? t("reach.noLocation")} · ${row.count}`}
      </Text>
    );
  }
  const state = stateOf(row);
  return (
    <ListRow
      title={row.displayName}
      leading={<Avatar name={row.displayName} size={32} />}
      trailing={<Pill tone={stateTones[state]} label={t(`reach.state.${state}`)} />}
      style={styles.person}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.md },
  progress: { gap: 6 },
  languages: { padding: space.lg, paddingTop: space.sm, gap: space.md },
  location: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  person: { minHeight: 48, paddingVertical: space.sm },
});
