import { textFor, type Translatable } from "@business-messaging/contract";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { originalToggled, selectShowsOriginal } from "@/store/rows";
import { useMe } from "./useMe";

export interface Reading {
  words: string;
  state: "as_written" | "pending" | "unavailable" | "translated" | "original";
  isRough: boolean;
  toggle: () => void;
}

/** A text as this member reads it: their own words as written, others' in their language unless they asked for the original. */
export function useReading(id: string, text: Translatable, isOwn = false): Reading {
  const dispatch = useAppDispatch();
  const { language } = useMe();
  const showsOriginal = useAppSelector((state) => selectShowsOriginal(state, id));
  const translation = isOwn ? text.body : textFor(text, language);
  const reading = { words: text.body, isRough: false, toggle: () => void dispatch(originalToggled(id)) };

  if (translation !== text.body) {
    if (showsOriginal) return { ...reading, state: "original" };
    return { ...reading, words: translation, state: "translated", isRough: Boolean(text.rough) };
  }
  const { translationState } = text;
  const isMissing = !isOwn && (translationState === "pending" || translationState === "unavailable");
  return { ...reading, state: isMissing ? translationState : "as_written" };
}
