import * as Notifications from "expo-notifications";
import { i18n } from "@/core/i18n";
import type { Permission, SystemNotification } from "./system-types";

/** There is only ever one, which each newer one replaces. It also names Android's channel. */
const identifier = "messages";

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  return granted ? "granted" : canAskAgain ? "askable" : "refused";
}

export async function readPermission(): Promise<Permission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** Android shows its prompt, and any notification, only once a channel exists. Elsewhere this does nothing. */
async function createChannel(): Promise<void> {
  const channel = { name: i18n.t("notifications"), importance: Notifications.AndroidImportance.HIGH };
  await Notifications.setNotificationChannelAsync(identifier, channel);
}

export async function askPermission(): Promise<Permission> {
  await createChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

let tapListener: { remove(): void } | null = null;

/** Resolves to false where the system will not show it. */
export async function showSystemNotification({ title, body, onOpen }: SystemNotification): Promise<boolean> {
  if ((await readPermission()) !== "granted") return false;
  await createChannel();
  tapListener?.remove();
  tapListener = Notifications.addNotificationResponseReceivedListener(onOpen);
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true },
    trigger: { channelId: identifier },
  });
  return true;
}

export async function clearSystemNotification(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
}
