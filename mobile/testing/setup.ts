import AsyncStorage from "@react-native-async-storage/async-storage";

// Hermes has none of these, so code that leans on them must fail here too.
for (const name of [
  "PluralRules",
  "RelativeTimeFormat",
  "ListFormat",
  "DisplayNames",
  "Segmenter",
  "Locale",
  "supportedValuesOf",
]) {
  delete Intl[name];
}

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The real one draws only once its font has loaded, after the test has moved on.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("expo-linking", () => ({ createURL: (path) => `businessmessaging:/${path}` }));
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));
jest.mock("expo-localization", () => ({
  useLocales: jest.fn(() => [{ languageTag: "en-US", languageCode: "en" }]),
  getCalendars: () => [{ timeZone: "America/Chicago" }],
}));

const mockKeychain = new Map();
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

jest.mock("expo-notifications", () => ({
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true, status: "undetermined" })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false, status: "denied" })),
  scheduleNotificationAsync: jest.fn(async () => "notification"),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(56),
  };
});

// Jest has neither dynamic imports nor require.context, so read the same files from disk.
jest.mock("@/locales", () => ({
  loadLanguagePack: async (language) => ({
    dateLocale: Object.values(
      jest.requireActual(`date-fns/locale/${language === "zh" ? "zh-CN" : language}`),
    )[0],
    catalogues: jest.requireActual("./catalogues").readCatalogues(language),
  }),
}));

afterEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});
