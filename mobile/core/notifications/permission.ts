import AsyncStorage from "@react-native-async-storage/async-storage";
import { nanoid } from "@reduxjs/toolkit";
import { registerDevice } from "@/services/notifications";
import { askPermission, readPermission } from "./system-notifications";

const tokenKey = "device.pushToken";

/**
 * Asks after the first sign-in on this device, and never again unprompted. With no push vendor, the token that the
 * server's gateway is given is the device's own.
 */
export async function setUpNotifications(): Promise<void> {
  const knownToken = await AsyncStorage.getItem(tokenKey);
  const token = knownToken ?? `local:${nanoid()}`;
  if (!knownToken) await AsyncStorage.setItem(tokenKey, token);
  const permission = await readPermission();
  const answer = !knownToken && permission === "askable" ? await askPermission() : permission;
  if (answer === "granted") await registerDevice(token);
}
