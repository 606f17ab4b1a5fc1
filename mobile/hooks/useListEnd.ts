import type { FlashListRef } from "@shopify/flash-list";
import { useRef, type RefObject } from "react";
import type { NativeScrollEvent } from "react-native";

/** `near` no longer follows the end, but is too close to need a way back to it. */
export type EndDistance = "at" | "near" | "far";

interface ListEndOptions {
  startsAtEnd: boolean;
  followsEnd: boolean;
  onDistanceChange: (distance: EndDistance) => void;
}

interface ListEnd {
  /** For `onScroll`. */
  track: (scroll: NativeScrollEvent) => void;
  /** For `onCommitLayoutEffect`. */
  afterLayout: () => void;
  /** For `onContentSizeChange`. */
  keep: () => void;
}

const slack = 4;
const nearby = 80;

/**
 * Holds a list at its end while rows arrive or grow and while the keyboard opens, until the reader scrolls up.
 * FlashList's own option goes by the distance to the end, so it lets go when a row grows by more than that.
 */
export function useListEnd<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  options: ListEndOptions,
): ListEnd {
  const state = useRef({ isAtEnd: options.startsAtEnd && options.followsEnd, offset: 0, travel: NaN });

  function moveTo(pixelsFromEnd: number): void {
    const pixels = options.followsEnd ? pixelsFromEnd : Infinity;
    state.current.isAtEnd = pixels <= slack;
    options.onDistanceChange(pixels > nearby ? "far" : pixels > slack ? "near" : "at");
  }

  function keep(): void {
    if (state.current.isAtEnd && options.followsEnd)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function track({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    // Only a move upward lets go of the end: content that grows does not.
    if (y < state.current.offset || !state.current.isAtEnd)
      moveTo(contentSize.height - layoutMeasurement.height - y);
    state.current.offset = y;
  }

  function afterLayout(): void {
    const list = listRef.current;
    if (!list?.props.data?.length) return;
    const travel =
      list.getFirstItemOffset() + list.getChildContainerDimensions().height - list.getWindowSize().height;
    // A list that fits never scrolls, so nothing else would say that it is at its end.
    if (travel <= 0) moveTo(0);
    if (travel !== state.current.travel) keep();
    state.current.travel = travel;
  }

  return { track, afterLayout, keep };
}
