import type {
  AppNotification,
  NotificationSettings,
  NotificationSettingsChange,
  NotificationSummary,
  Page,
} from "@business-messaging/contract";
import { api } from "./api";
import { paged, serverApi, type Cursor } from "./api-queries";

export const notificationsApi = serverApi
  .enhanceEndpoints({ addTagTypes: ["Notification"] })
  .injectEndpoints({
    endpoints: (build) => ({
      notifications: build.infiniteQuery<Page<AppNotification>, void, Cursor>({
        ...paged(() => ({ url: "/notifications" })),
        providesTags: ["Notification"],
        // Previews must not outlive the screen, since their messages may be deleted meanwhile.
        keepUnusedDataFor: 0,
      }),
    }),
  });

export async function fetchNotificationSummary(): Promise<NotificationSummary> {
  return (await api.get<NotificationSummary>("/notifications/summary")).data;
}

/** Without `ids`, all of them. */
export async function postNotificationsRead(ids?: string[]): Promise<void> {
  await api.post("/notifications/read", { ids });
}

export async function patchNotificationSettings(
  change: NotificationSettingsChange,
): Promise<NotificationSettings> {
  return (await api.patch<NotificationSettings>("/notifications/settings", change)).data;
}

export async function putChannelMuted(channelId: string, muted: boolean): Promise<NotificationSettings> {
  return (await api.put<NotificationSettings>(`/notifications/settings/channels/${channelId}`, { muted }))
    .data;
}

export async function registerDevice(token: string): Promise<void> {
  await api.post("/notifications/register", { token });
}
