import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Pill, Row, Text, type PillProps } from "@/components/ui";
import { space, useLayout } from "@/core/theme";

export interface Column<Item> {
  label: string;
  text: (item: Item) => string;
  /** Its share of a table's width; 1 if left out. */
  share?: number;
  /** Left out of a phone's rows. */
  wideOnly?: boolean;
  /** A phone's rows have no heading, so a value that says nothing alone, such as a number, gets its label. */
  labelled?: boolean;
}

export interface RowDescription<Item> {
  /** The first is the row's title. */
  columns: readonly [Column<Item>, ...Column<Item>[]];
  /** An avatar or a picture, 40 wide. */
  leading?: (item: Item) => ReactNode;
  status?: (item: Item) => PillProps | null;
}

export function TableHeading<Item>({ columns, leading, status }: RowDescription<Item>): ReactNode {
  return (
    <Row gap={space.md} style={styles.heading} aria-hidden>
      {leading && <View style={styles.leading} />}
      {columns.map(({ label, share = 1 }) => (
        <Text key={label} variant="label" color="muted" style={{ flex: share }}>
          {label}
        </Text>
      ))}
      {status && <View style={styles.statusCell} />}
      <View style={styles.chevron} />
    </Row>
  );
}

interface RecordRowProps<Item> extends RowDescription<Item> {
  item: Item;
  onPress?: () => void;
}

/** A table row from 768 px; on a phone, the title over the other columns. */
export function RecordRow<Item>({
  item,
  columns,
  leading,
  status,
  onPress,
}: RecordRowProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [title, ...others] = columns;
  const pill = status?.(item);
  const details = others
    .filter(({ wideOnly, text }) => !wideOnly && text(item))
    .map(({ label, labelled, text }) =>
      labelled ? t("labelWithValue", { label, value: text(item) }) : text(item),
    )
    .join(" · ");

  const cells = isWide ? (
    columns.map(({ label, text, share = 1 }, index) => (
      <Text
        key={label}
        variant={index === 0 ? "strong" : "body"}
        color={index === 0 ? "text" : "muted"}
        numberOfLines={2}
        style={{ flex: share }}
      >
        {text(item) || "–"}
      </Text>
    ))
  ) : (
    <View style={styles.stacked}>
      <Row wrap style={styles.titleLine}>
        <Text variant="subtitle" style={styles.title}>
          {title.text(item)}
        </Text>
        {pill && <Pill {...pill} />}
      </Row>
      {details ? (
        <Text color="muted" numberOfLines={3}>
          {details}
        </Text>
      ) : null}
    </View>
  );

  return (
    <Card flush onPress={onPress}>
      <Row gap={space.md} style={styles.row}>
        {leading && <View style={styles.leading}>{leading(item)}</View>}
        {cells}
        {isWide && status && <Row style={styles.statusCell}>{pill && <Pill {...pill} />}</Row>}
        <View style={styles.chevron}>{onPress && <Icon name="chevron-forward" size={18} />}</View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // One more than a row's padding, for its card's border.
  heading: { paddingHorizontal: space.lg + 1, marginTop: space.xs },
  row: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: 10 },
  leading: { minWidth: 40 },
  stacked: { flex: 1 },
  titleLine: { rowGap: 0 },
  title: { flexShrink: 1 },
  statusCell: { width: 120, justifyContent: "flex-end" },
  chevron: { width: 18 },
});
