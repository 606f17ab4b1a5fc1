import type { FlashListRef } from "@shopify/flash-list";

/** A phone's screen reader goes by where rows are on screen, so their order in the tree does not matter. */
export function restoreReadingOrder<Item>(_list: FlashListRef<Item>): void {}
