import {
  queueFilters,
  queueSorts,
  ticketLimits,
  type QueueFilter,
  type QueueSort,
} from "@business-messaging/contract";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Chip,
  FilterChips,
  Picker,
  QueryList,
  Row,
  SearchBox,
  withPlainDigits,
  type EmptyState,
} from "@/components/ui";
import { space } from "@/core/theme";
import { useDebounced } from "@/hooks/useDebounced";
import { useTicketList } from "@/hooks/useTicketList";
import { wholeQueue, type TicketListing } from "@/services/tickets";
import { useAppSelector } from "@/store/hooks";
import { selectTicketCounts } from "@/store/tickets";
import { TicketCard } from "./TicketCard";

const finished = ["resolved", "closed"] as const;
type Shown = QueueFilter | (typeof finished)[number];

export function useCountLabel(): (label: string, count?: number) => string {
  const { t } = useTranslation("tickets");
  return (label, count) =>
    count
      ? t("list.withCount", {
          label,
          number: count < ticketLimits.count ? count : `${ticketLimits.count - 1}+`,
        })
      : label;
}

function listingOf(shown: Shown, sort: QueueSort, number: number): TicketListing {
  if (number) return { view: "queue", number };
  if (shown === "resolved" || shown === "closed") return { view: "queue", status: shown, sort };
  return { ...wholeQueue, filter: shown, sort };
}

/** What the member works on: their departments' tickets and, for an admin, the admins' queue. Or one department's. */
export function QueueList({
  header,
  departmentId,
}: {
  header?: ReactNode;
  departmentId?: string;
}): ReactNode {
  const { t } = useTranslation(["tickets", "common"]);
  const withCount = useCountLabel();
  const counts = useAppSelector((state) => (departmentId ? null : selectTicketCounts(state)?.queue));
  const [shown, setShown] = useState<Shown>("all");
  const [sort, setSort] = useState<QueueSort>("due");
  const [isSorting, setSorting] = useState(false);
  const [typed, setTyped] = useState("");
  const number = Number(useDebounced(typed));
  const list = useTicketList({ ...listingOf(shown, sort, number), departmentId });

  const filters = [
    ...queueFilters.map((value) => ({
      value,
      label: withCount(t(`list.filters.${value}`), counts?.[value]),
    })),
    ...finished.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  const empty: ComponentProps<typeof EmptyState> =
    number || shown !== "all"
      ? {
          icon: "filter-outline",
          title: t("list.noMatches"),
          hint: t(number ? "list.noSuchNumber" : "list.noMatchesHint"),
        }
      : { icon: "checkmark-done-outline", title: t("list.queueEmpty"), hint: t("list.queueEmptyHint") };

  return (
    <>
      <QueryList
        query={list}
        gap={space.md}
        empty={empty}
        renderItem={({ id }) => <TicketCard ticketId={id} />}
        header={
          <>
            {header}
            <View style={styles.tools}>
              <Row wrap>
                <View style={styles.find}>
                  <SearchBox
                    label={t("list.find")}
                    inputMode="numeric"
                    value={typed}
                    onChangeText={(text) => setTyped(withPlainDigits(text).replace(/\D/g, "").slice(0, 9))}
                  />
                </View>
                <Chip
                  icon="swap-vertical"
                  label={t(`list.sorts.${sort}`)}
                  aria-label={t("common:labelWithValue", {
                    label: t("list.sort"),
                    value: t(`list.sorts.${sort}`),
                  })}
                  onPress={() => setSorting(true)}
                />
              </Row>
              {!number && (
                <FilterChips label={t("list.filter")} options={filters} value={shown} onChange={setShown} />
              )}
            </View>
          </>
        }
      />
      <Picker
        visible={isSorting}
        title={t("list.sort")}
        options={queueSorts.map((value) => ({ value, label: t(`list.sorts.${value}`) }))}
        selected={[sort]}
        onPick={({ value }) => setSort(value as QueueSort)}
        onClose={() => setSorting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ tools: { gap: space.sm }, find: { flex: 1, minWidth: 190 } });
