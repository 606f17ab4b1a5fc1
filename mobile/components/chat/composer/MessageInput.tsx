import { useLayoutEffect, useRef, useState, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from "react-native";
import { InputBox } from "@/components/ui";
import { space } from "@/core/theme";
import { useSuggestions, type Suggestion } from "@/hooks/useSuggestions";
import { selectDraft } from "@/store/drafts";
import { useAppSelector } from "@/store/hooks";
import { useConversationScope } from "../conversation-context";
import { hasMouse } from "../pointer";
import { complete, completionAt } from "./completion";
import { Suggestions } from "./Suggestions";
import { fitHeight, placeCaret } from "./text-box";

interface MessageInputProps {
  channelId: string;
  draftId: string;
  placeholder: string;
  isInvalid: boolean;
  /** False where commands would not be run. */
  takesCommands: boolean;
  inputRef: RefObject<TextInput | null>;
  leading?: ReactNode;
  trailing: ReactNode;
  onChange: (text: string) => void;
  onSubmit: () => void;
  onEscape: () => void;
}

/** The composer's text box, with its suggestions and its keys. It alone is drawn again at each key. */
export function MessageInput({
  channelId,
  draftId,
  inputRef,
  onChange,
  ...props
}: MessageInputProps): ReactNode {
  const { t } = useTranslation("chat");
  const { kind } = useConversationScope();
  const value = useAppSelector((state) => selectDraft(state, draftId).body);
  // Counted from the end, the caret stays right as text is typed, whenever the platform reports the selection.
  const [afterCaret, setAfterCaret] = useState(0);
  const [menu, setMenu] = useState({ value, index: 0, isDismissed: false });
  const wantedCaret = useRef<number>(undefined);
  const typed = useRef(value);
  const fitted = useRef(value);

  const caret = Math.max(0, value.length - afterCaret);
  const { index, isDismissed } = menu.value === value ? menu : { index: 0, isDismissed: false };
  const found = isDismissed ? null : completionAt(value, caret);
  const completion = props.takesCommands || found?.kind === "mention" ? found : null;
  const suggestions = useSuggestions(completion, channelId, kind);
  const active = hasMouse ? suggestions[index] : undefined;

  useLayoutEffect(() => {
    typed.current = value;
    const input = inputRef.current;
    if (!input) return;
    fitHeight(input, !value.startsWith(fitted.current));
    fitted.current = value;
    if (wantedCaret.current !== undefined) placeCaret(input, wantedCaret.current);
    wantedCaret.current = undefined;
  }, [inputRef, value]);

  function pick(suggestion: Suggestion): void {
    if (!completion) return;
    const next = complete(value, caret, completion, suggestion.text);
    wantedCaret.current = next.caret;
    setAfterCaret(next.text.length - next.caret);
    onChange(next.text);
    inputRef.current?.focus();
  }

  function actionFor(key: string): (() => void) | false {
    const move = (step: number) => () =>
      setMenu({ value, isDismissed, index: (index + step + suggestions.length) % suggestions.length });
    if (!active) return (key === "Enter" && props.onSubmit) || (key === "Escape" && props.onEscape);
    if (key === "ArrowDown") return move(1);
    if (key === "ArrowUp") return move(-1);
    if (key === "Escape") return () => setMenu({ value, index, isDismissed: true });
    // With the suggestion already typed in full, Enter means "send".
    if (key === "Enter" && value.slice(completion?.start) === active.text) return props.onSubmit;
    return (key === "Enter" || key === "Tab") && (() => pick(active));
  }

  function handleKey(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as Partial<KeyboardEvent> & {
      key: string;
    };
    // While an input method composes a word, Enter belongs to it. Safari says so only by this key code.
    const action = !shiftKey && !isComposing && keyCode !== 229 && actionFor(key);
    if (!action) return;
    event.preventDefault();
    action();
  }

  return (
    <>
      {suggestions.length > 0 && <Suggestions suggestions={suggestions} active={active} onPick={pick} />}
      <View style={styles.line}>
        {props.leading}
        <View style={styles.box}>
          <InputBox
            ref={inputRef}
            round
            multiline
            {...(Platform.OS === "web" && { rows: 1 })}
            aria-label={t("composer.label")}
            placeholder={props.placeholder}
            invalid={props.isInvalid}
            autoFocus={hasMouse}
            value={value}
            onChangeText={(text) => {
              typed.current = text;
              onChange(text);
            }}
            onSelectionChange={({ nativeEvent }) =>
              setAfterCaret(Math.max(0, typed.current.length - nativeEvent.selection.end))
            }
            onKeyPress={hasMouse ? handleKey : undefined}
            style={styles.input}
          />
        </View>
        {props.trailing}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-end", gap: 6, paddingTop: space.xs },
  box: { flex: 1 },
  input: { maxHeight: 156, paddingHorizontal: space.lg, lineHeight: 22 },
});
