export interface Measurements {
  /** All that can be read or heard. */
  texts: string[];
  clipped: string[];
  smallTargets: string[];
  scrollsSideways: boolean;
  direction: string;
}

/** Runs in the browser, on the top sheet or else the whole screen. */
export function measure(): Measurements {
  const root =
    [...document.querySelectorAll('[role="dialog"], [role="alertdialog"]')].at(-1) ?? document.body;
  const shown = [root, ...root.querySelectorAll("*")].filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"]:has([role="main"])'),
  );
  const texts = [document.title];
  const clipped: string[] = [];
  const smallTargets: string[] = [];
  const range = document.createRange();
  const ruler = document.createElement("canvas").getContext("2d")!;

  function isCutOff(node: Node): boolean {
    range.selectNodeContents(node);
    const text = range.getBoundingClientRect();
    for (let holder = node.parentElement; holder; holder = holder.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(holder);
      const box = holder.getBoundingClientRect();
      // What is a pixel wide is there for screen readers alone.
      if (overflowX === "auto" || (overflowX === "hidden" && box.width <= 1)) return false;
      if (overflowX === "visible") continue;
      if (text.left < box.left - 1 || text.right > box.right + 1) return true;
      if (overflowY === "auto") return false;
      if (text.top < box.top - 4 || text.bottom > box.bottom + 4) return true;
    }
    return false;
  }

  function breaksAWord(node: Text): boolean {
    return [...node.data.matchAll(/\p{L}{2,}/gu)].some(({ index, 0: word }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  for (const element of shown) {
    for (const name of ["aria-label", "aria-valuetext", "placeholder", "title", "alt"]) {
      texts.push(element.getAttribute(name) ?? "");
    }
    for (const node of element.childNodes) {
      if (!(node instanceof Text) || !/[\p{L}\d]/u.test(node.data)) continue;
      texts.push(node.data);
      if (isCutOff(node) || breaksAWord(node)) clipped.push(node.data);
    }
    if (element.matches(":placeholder-shown")) {
      const { font, paddingLeft, paddingRight } = getComputedStyle(element);
      const placeholder = element.getAttribute("placeholder")!;
      ruler.font = font;
      const room = element.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      const hasOneLine = element.matches("input") || element.clientHeight < 60;
      if (hasOneLine && ruler.measureText(placeholder).width > room) clipped.push(placeholder);
    }
    if (
      element.matches("button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]")
    ) {
      const { width, height } = element.getBoundingClientRect();
      const name = element.getAttribute("aria-label") ?? element.textContent;
      if (Math.min(width, height) < 43.5) smallTargets.push(`${name} (${width} × ${height})`);
    }
  }

  return {
    texts,
    clipped,
    smallTargets,
    scrollsSideways: document.documentElement.scrollWidth > innerWidth,
    direction: getComputedStyle(shown.findLast((element) => element.matches("button"))!).direction,
  };
}
