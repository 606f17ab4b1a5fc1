import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { Stop } from "./platform";

export function watchNetwork(serverUrl: string, onChange: (hasNetwork: boolean) => void): Stop {
  // Left to itself, NetInfo would probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async ({ ok }) => ok,
    reachabilityLongTimeout: 10 * 60_000,
    reachabilityShortTimeout: 15_000,
  });
  // A company's own network may not reach the internet, so only the link itself counts.
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

export function watchForeground(onChange: (inForeground: boolean) => void): Stop {
  onChange(AppState.currentState !== "background");
  const subscription = AppState.addEventListener("change", (state) => onChange(state !== "background"));
  return () => subscription.remove();
}
