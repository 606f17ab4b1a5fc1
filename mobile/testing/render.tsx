import type { Directory, User } from "@business-messaging/contract";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Providers } from "@/core/frame/Providers";
import { navigationRef } from "@/core/navigation/navigate";
import { serverApi } from "@/services/api-queries";
import { createStore, type AppStore } from "@/store";
import { directoryLoaded } from "@/store/directory";
import { noSessionFound, signedIn } from "@/store/session";

import "./answers";

export const sampleUser: User = {
  id: "user-tom",
  orgId: "org",
  displayName: "Tom Reed",
  email: "tom@example.com",
  roleIds: [],
  locationId: null,
  departmentId: null,
  language: "en",
  status: "active",
  coinBalance: 0,
  isAdmin: false,
  hasPassword: true,
  createdAt: "2027-01-01T00:00:00.000Z",
};

export const sampleDirectory: Directory = {
  organization: {
    id: "org",
    name: "Sample Diner",
    defaultLanguage: "en",
    timeZone: "UTC",
    followUpHours: 24,
    monthlyAwardCap: 300,
    isSample: false,
  },
  roles: [],
  areas: [],
  locations: [],
  departments: [],
  version: "",
};

const stores: AppStore[] = [];

// Cached queries hold timers, which would keep Jest running.
afterEach(() => stores.splice(0).forEach((store) => store.dispatch(serverApi.util.resetApiState())));

/** Renders under the app's providers, and waits for the language to load. */
export async function renderWithStore(element: ReactElement, store: AppStore): Promise<void> {
  stores.push(store);
  render(<Providers store={store}>{element}</Providers>);
  await act(async () => undefined);
}

interface RenderOptions {
  /** Null for nobody signed in. */
  user?: Partial<User> | null;
  directory?: Partial<Directory>;
  /** Dispatched after signing in, before the first render. */
  actions?: Parameters<AppStore["dispatch"]>[0][];
}

const Stack = createNativeStackNavigator();

/** Renders an element as the one screen of a signed-in member. */
export async function renderScreen(
  element: ReactElement,
  { user = {}, directory, actions = [] }: RenderOptions = {},
): Promise<{ store: AppStore }> {
  const store = createStore();
  if (user) {
    store.dispatch(signedIn({ user: { ...sampleUser, ...user }, method: "password" }));
    store.dispatch(directoryLoaded({ ...sampleDirectory, ...directory }));
  } else {
    store.dispatch(noSessionFound());
  }
  actions.forEach((action) => store.dispatch(action));
  await renderWithStore(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Test">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    store,
  );
  return { store };
}
