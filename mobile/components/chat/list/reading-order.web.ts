import type { FlashListRef } from "@shopify/flash-list";

/**
 * Tab and screen readers follow the document, where recycled rows stand in any order. This sorts them. Each is
 * positioned absolutely, so nothing moves on screen; the one in use stays put, since moving it would lose its focus.
 */
export function restoreReadingOrder<Item>(list: FlashListRef<Item>): void {
  const scroller: HTMLElement = list.getScrollableNode();
  const cells = [...scroller.querySelectorAll("article")].flatMap(({ parentElement }) => parentElement ?? []);
  cells.sort((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
  const inUse = [":active", ":focus-within", ":hover"].map((state) =>
    cells.findIndex((cell) => cell.matches(state)),
  );
  const fixed = inUse.find((index) => index >= 0) ?? Math.floor(cells.length / 2);

  cells.slice(fixed).reduce<HTMLElement | null>((previous, cell) => {
    if (previous && previous.nextSibling !== cell) previous.after(cell);
    return cell;
  }, null);
  cells.slice(0, fixed + 1).reduceRight<HTMLElement | null>((next, cell) => {
    if (next && next.previousSibling !== cell) next.before(cell);
    return cell;
  }, null);
}
