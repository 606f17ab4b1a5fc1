const fitsItself = CSS.supports("field-sizing", "content");

/** Measuring lays the page out at once, so it is left to browsers that cannot size the box themselves. */
export function fitHeight(input: HTMLTextAreaElement, mayShrink: boolean): void {
  if (fitsItself) return input.style.setProperty("field-sizing", "content");
  if (mayShrink) input.style.height = "auto";
  input.style.height = `${input.scrollHeight}px`;
}

export function placeCaret(input: HTMLTextAreaElement, caret: number): void {
  input.setSelectionRange(caret, caret);
}
