import AsyncStorage from "@react-native-async-storage/async-storage";
import { watchForeground, watchNetwork } from "./device-signals";
import type { Platform } from "./platform";

export const device: Platform = {
  storage: AsyncStorage,
  openSocket: (url) => new WebSocket(url),
  watchNetwork,
  watchForeground,
};
