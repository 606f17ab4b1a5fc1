import type { Permission, SystemNotification } from "./system-types";

const permissions = { granted: "granted", default: "askable", denied: "refused" } as const;

export async function readPermission(): Promise<Permission> {
  // Safari on a phone has no notifications outside a home-screen app.
  return "Notification" in window ? permissions[Notification.permission] : "refused";
}

export async function askPermission(): Promise<Permission> {
  return permissions[await Notification.requestPermission()];
}

let shown: Notification | null = null;

export async function showSystemNotification({ title, body, onOpen }: SystemNotification): Promise<boolean> {
  if ((await readPermission()) !== "granted") return false;
  // One tag, so that it replaces the last one, from this tab or another.
  shown = new Notification(title, { body, tag: "messages" });
  shown.onclick = () => {
    window.focus();
    onOpen();
  };
  return true;
}

export async function clearSystemNotification(): Promise<void> {
  shown?.close();
}
