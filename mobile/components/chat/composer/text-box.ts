import type { TextInput } from "react-native";

/** A phone's multiline input grows with its text by itself. */
export function fitHeight(_input: TextInput, _mayShrink: boolean): void {}

export function placeCaret(input: TextInput, caret: number): void {
  input.setSelection(caret, caret);
}
