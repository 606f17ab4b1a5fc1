import type { ReactNode } from "react";
import type { ScrollViewProps, ViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from "react-native-keyboard-controller";
import { controlHeight } from "@/core/theme";

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Keeps the focused field, and the error under it, above the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={controlHeight} keyboardShouldPersistTaps="handled" {...props} />
  );
}

/** Shrinks so that its end stays above the keyboard. */
export function KeyboardAvoider(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
