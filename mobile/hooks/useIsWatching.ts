import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Whether this screen is in front, in an app or browser tab that is itself in front. */
export function useIsWatching(): boolean {
  const isInBackground = useSyncExternalStore(subscribe, () => AppState.currentState === "background");
  return useIsFocused() && !isInBackground;
}
