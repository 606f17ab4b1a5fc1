import type { Page } from "@business-messaging/contract";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { contentWidths, space, useLayout } from "@/core/theme";
import { useBottomInset, type ContentWidth } from "./Screen";
import { EmptyState, ErrorState, LoadingState, type EmptyStateProps } from "./States";

/** What these components need of an RTK Query hook's result. */
interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

function Pending({ query }: { query: QueryResult<unknown> }): ReactNode {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

/** Shows loading or the error until the data is there. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined ? <Pending query={query} /> : children(query.data);
}

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  "numColumns" | "extraData" | "onEndReached" | "onRefresh" | "testID"
> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Needed for items with no `id`. */
  keyOf?: (item: Item) => string;
  /** Scrolls with the list: a search box, filters, a summary. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactElement;
  /** Between rows. */
  gap?: number;
  width?: ContentWidth;
}

/** A whole screen's recycling list, in a centred column. */
export function List<Item>({
  items,
  renderItem,
  keyOf = idOf,
  header,
  footer,
  empty,
  gap = space.sm,
  width = "page",
  ...props
}: ListProps<Item>): ReactNode {
  const layout = useLayout();
  const bottomInset = useBottomInset();
  // Each cell carries half the gap on every side, so that grids and plain lists are spaced alike.
  const half = gap / 2;
  const side = Math.max(layout.gutter, (layout.width - contentWidths[width]) / 2) - half;
  return (
    <FlashList
      {...props}
      data={items}
      keyExtractor={keyOf}
      refreshing={false}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: side,
        paddingTop: space.lg - half,
        paddingBottom: space.xl + bottomInset,
      }}
      renderItem={({ item }) => <View style={[styles.cell, { padding: half }]}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={[styles.header, { padding: half }]}>{header}</View> : null}
      ListFooterComponent={<>{footer}</>}
      ListEmptyComponent={empty}
    />
  );
}

function idOf(item: unknown): string {
  return (item as { id: string }).id;
}

interface QueryListProps<Item> extends Omit<ListProps<Item>, "items" | "empty" | "footer"> {
  query: QueryResult<{ pages: Page<Item>[] }> & { hasNextPage: boolean; fetchNextPage: () => unknown };
  empty: EmptyStateProps;
}

/** A List over an infinite query: it pages, refreshes, and shows loading, error and empty states. */
export function QueryList<Item>({ query, empty, ...props }: QueryListProps<Item>): ReactNode {
  const { data, error, hasNextPage, isFetching } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const isIncomplete = hasNextPage || Boolean(error);
  return (
    <List
      {...props}
      items={items}
      empty={data && !error ? <EmptyState {...empty} /> : <Pending query={query} />}
      footer={items.length > 0 && isIncomplete && <Pending query={query} />}
      onRefresh={query.refetch}
      onEndReached={() => hasNextPage && !isFetching && !error && query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  header: { gap: space.md, marginBottom: space.xs },
});
