import { createContext, use } from "react";

export type Direction = "ltr" | "rtl";

export const DirectionContext = createContext<Direction>("ltr");

/** The direction of the interface. */
export function useDirection(): Direction {
  return use(DirectionContext);
}

const rightToLeftLetter = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function hasRightToLeftLetter(text: string): boolean {
  return rightToLeftLetter.test(text);
}

/** The direction of a piece of text, by its first letter outside mentions and links. */
export function directionOf(text: string): Direction {
  const [firstLetter = ""] = /\p{L}/u.exec(text.replace(/(@|https?:\/\/)\S+/g, "")) ?? [];
  return hasRightToLeftLetter(firstLetter) ? "rtl" : "ltr";
}
