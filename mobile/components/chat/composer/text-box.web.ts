export function fitHeight(input: HTMLTextAreaElement, mayShrink: boolean): void {
  if (mayShrink) input.style.height = "auto";
  input.style.height = `${input.scrollHeight}px`;
}

export function placeCaret(input: HTMLTextAreaElement, caret: number): void {
  input.setSelectionRange(caret, caret);
}
