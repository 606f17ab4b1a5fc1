import type { Message } from "@business-messaging/contract";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  memo,
  startTransition,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Platform, StyleSheet } from "react-native";
import { space } from "@/core/theme";
import { useListEnd, type EndDistance } from "@/hooks/useListEnd";
import { useMe } from "@/hooks/useMe";
import { useSettledCall } from "@/hooks/useSettledCall";
import { ItemRow } from "./ItemRow";
import { entriesOf, isMessage, keyOf, placementOf, type Item, type ListEntry } from "./items";
import { restoreReadingOrder } from "./reading-order";

interface MessageListProps {
  items: readonly Item[];
  /** The message to open at, instead of the end. It is read once: give the list a new key to move. */
  startId?: string;
  firstUnreadId?: string;
  highlightedId?: string;
  header: ReactElement;
  footer: ReactElement;
  /** False in an excerpt of older history, whose end is not the newest message. */
  followsEnd: boolean;
  onStartReached?: () => void;
  onEndReached: () => void;
  onDistanceChange: (distance: EndDistance) => void;
  /** The newest message that has stayed on screen for a moment. */
  onSeen: (message: Message) => void;
}

const fromBottom = { startRenderingFromBottom: true };
/** How far beyond the screen rows are kept drawn. These are FlashList's own figures, which it does not export. */
const drawDistance = Platform.OS === "web" ? 500 : 250;
const seenAfterMs = 250;
/** This much of a row must show, which is enough for its first line. */
const seenHeight = 40;

export const MessageList = memo(function MessageList(props: MessageListProps): ReactNode {
  const { items, startId, firstUnreadId, highlightedId, followsEnd, onDistanceChange, onSeen } = props;
  const myId = useMe().id;
  const listRef = useRef<FlashListRef<ListEntry>>(null);

  // FlashList first draws only from the starting row on. A second pass adds those above, which a list too short to scroll would never get.
  const [isLaidOut, setLaidOut] = useState(false);
  const keyExtractor = useCallback(({ item }: ListEntry) => keyOf(item, myId), [myId]);
  const entries = useMemo(() => entriesOf(items), [items]);
  const [startIndex] = useState(() => items.findIndex((item) => isMessage(item) && item.id === startId));
  const startsAtEnd = startIndex < 0;
  // Rows beyond the screen wait for the first paint, where holding the end hides the shift of measuring them.
  const [drawsAhead, setDrawsAhead] = useState(!startsAtEnd);
  const end = useListEnd(listRef, { startsAtEnd, followsEnd, onDistanceChange });

  const onSettled = useSettledCall(
    () => {
      const list = listRef.current;
      if (!list) return;
      restoreReadingOrder(list);
      const bottom =
        list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() + list.getWindowSize().height;
      for (let index = list.computeVisibleIndices().endIndex; index >= 0; index--) {
        const item = items[index];
        const row = list.getLayout(index);
        if (item && row && isMessage(item) && row.y + Math.min(row.height, seenHeight) <= bottom)
          return onSeen(item);
      }
    },
    seenAfterMs,
    onSeen,
  );

  const renderItem = useCallback(
    ({ item: { item, previous } }: { item: ListEntry }): ReactElement => {
      const id = isMessage(item) ? item.id : null;
      return (
        <ItemRow
          item={item}
          {...placementOf(item, previous, myId)}
          isFirstUnread={id === firstUnreadId}
          isHighlighted={id === highlightedId}
        />
      );
    },
    [myId, firstUnreadId, highlightedId],
  );

  return (
    <FlashList
      ref={listRef}
      testID="message-list"
      data={entries}
      extraData={isLaidOut}
      keyExtractor={keyExtractor}
      renderItem={renderItem}
      initialScrollIndex={startsAtEnd ? undefined : startIndex}
      drawDistance={drawsAhead ? drawDistance : 0}
      onLoad={() => startTransition(() => setDrawsAhead(true))}
      maintainVisibleContentPosition={fromBottom}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      // A browser would take any scroll for a drag, the list's own too, and leave the composer.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      onStartReached={props.onStartReached}
      onStartReachedThreshold={0.5}
      onEndReached={props.onEndReached}
      onContentSizeChange={end.keep}
      onCommitLayoutEffect={() => {
        setLaidOut(true);
        end.afterLayout();
        onSettled();
      }}
      onScroll={(event) => {
        end.track(event.nativeEvent);
        onSettled();
      }}
    />
  );
});

const styles = StyleSheet.create({ footer: { minHeight: space.md } });
