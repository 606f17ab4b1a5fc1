import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureApi } from "@/services/api";
import { fetchMe } from "@/services/auth";
import type { AppStore } from "@/store";
import { preferencesChanged, type Preferences } from "@/store/preferences";
import { noSessionFound, signedIn, type Session } from "@/store/session";
import { defaultServerUrl } from "./server-address";
import { endSession } from "./session-actions";
import { readToken } from "./token-storage";

const preferencesKey = "device.preferences";
const sessionKey = "device.session";

/** Something unreadable counts as absent, so that damaged storage cannot keep the app from starting. */
function read<Value>(key: string): Promise<Value | null> {
  return AsyncStorage.getItem(key)
    .then((json) => JSON.parse(json ?? "null") as Value | null)
    .catch(() => null);
}

function pointAtServer({ serverUrl }: Preferences): void {
  configureApi({ serverUrl: serverUrl ?? defaultServerUrl() ?? "" });
}

function keepSaved(store: AppStore): void {
  let saved = store.getState();
  store.subscribe(() => {
    const { preferences, session } = store.getState();
    if (preferences !== saved.preferences) {
      pointAtServer(preferences);
      void AsyncStorage.setItem(preferencesKey, JSON.stringify(preferences));
    }
    if (session !== saved.session) {
      const { user, method } = session;
      void (user
        ? AsyncStorage.setItem(sessionKey, JSON.stringify({ user, method }))
        : AsyncStorage.removeItem(sessionKey));
    }
    saved = store.getState();
  });
}

function askServerForSession(): Promise<Session | null> {
  return fetchMe().then(
    (user) => ({ user, method: "password" }),
    () => null,
  );
}

/** Brings back the device's preferences and session without waiting for the server, and keeps both saved. */
export async function restoreDevice(store: AppStore): Promise<void> {
  const [preferences, savedSession, token] = await Promise.all([
    read<Preferences>(preferencesKey),
    read<Session>(sessionKey),
    readToken().catch(() => null),
  ]);
  store.dispatch(preferencesChanged(preferences ?? {}));
  pointAtServer(store.getState().preferences);
  configureApi({ token, onSessionEnded: () => void store.dispatch(endSession()) });
  keepSaved(store);

  const session = token ? (savedSession ?? (await askServerForSession())) : null;
  if (!session) {
    configureApi({ token: null });
    store.dispatch(noSessionFound());
    return;
  }
  store.dispatch(signedIn(session));
}
