import Constants from "expo-constants";
import { Platform } from "react-native";

const defaultPort = 4000;

/** A phone has to be told its company's server; the web app uses the one that served it. */
export const canChooseServer = Platform.OS !== "web";

export function defaultServerUrl(): string | null {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  if (!canChooseServer) return window.location.origin;
  // In development, the server usually runs on the computer that serves the bundle.
  const bundlerHost = __DEV__ && Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return bundlerHost ? `http://${bundlerHost}:${defaultPort}` : null;
}

/** The origin in whatever was typed or pasted, or null if it names none that this build may use. */
export function parseServerUrl(typed: string, allowPlainHttp: boolean = __DEV__): string | null {
  const text = typed.trim();
  try {
    const { protocol, origin, username } = new URL(text.includes("://") ? text : `https://${text}`);
    const allowed = protocol === "https:" || (allowPlainHttp && protocol === "http:");
    return allowed && !username ? origin : null;
  } catch {
    return null;
  }
}
