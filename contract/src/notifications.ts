import type { IsoTime, Translatable } from "./common";
import { idField, pageQuerySchema, yup } from "./fields";

export const notificationLimits = {
  /** The unread count stops here. */
  unread: 100,
  keptDays: 90,
  /** What stays unseen this long goes out by e-mail. */
  digestAfterMinutes: 15,
  devices: 20,
} as const;

export const notificationErrors = {} as const;

export const notificationKinds = [
  "message.targeted",
  "message.reminder",
  "message.mention",
  "message.direct",
  "ticket.created",
  "ticket.assigned",
  "ticket.reply",
  "ticket.status",
  "ticket.follow_up",
  "ticket.escalated",
  "coins.awarded",
  "coins.granted",
  "order.updated",
  "account.code_issued",
  "account.password_set",
  "account.email_changed",
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** GET /notifications → Page<AppNotification> */
export interface AppNotification {
  id: string;
  kind: NotificationKind;
  createdAt: IsoTime;
  readAt: IsoTime | null;
  actorName?: string;
  channelId?: string;
  messageId?: string;
  ticketId?: string;
  /** Numbers and codes for the wording, such as `number`, `status` or `amount`. Never what someone wrote. */
  values: Record<string, string | number>;
  /** The message's text, looked up as the notification is read. */
  preview?: Translatable;
}

/** A message's own words and nothing else of it. A celebration may have none. */
export function previewOf({
  body,
  sourceLang,
  translations,
  translationState,
  rough,
}: Translatable): Translatable | undefined {
  return body ? { body, sourceLang, translations, translationState, rough } : undefined;
}

/** What a member can switch off. `channels` is the ordinary messages, which are announced but never recorded. */
export const notificationTopics = [
  "targeted",
  "mentions",
  "direct",
  "channels",
  "tickets",
  "followUps",
  "coins",
  "orders",
] as const;
export type NotificationTopic = (typeof notificationTopics)[number];

export type AnnouncementKind = NotificationKind | "message.channel";

/** Word that an admin changed how someone signs in has no switch. */
const topicOfKind: Record<AnnouncementKind, NotificationTopic | null> = {
  "message.channel": "channels",
  "message.targeted": "targeted",
  "message.reminder": "targeted",
  "message.mention": "mentions",
  "message.direct": "direct",
  "ticket.created": "tickets",
  "ticket.assigned": "tickets",
  "ticket.reply": "tickets",
  "ticket.status": "tickets",
  "ticket.follow_up": "followUps",
  "ticket.escalated": "followUps",
  "coins.awarded": "coins",
  "coins.granted": "coins",
  "order.updated": "orders",
  "account.code_issued": null,
  "account.password_set": null,
  "account.email_changed": null,
};

/** Times of day as `HH:mm`, in the organization's time zone. From `start` until just before `end`, which may be the next day. */
export interface QuietHours {
  start: string;
  end: string;
}

/** GET /notifications/settings */
export interface NotificationSettings {
  mutedTopics: NotificationTopic[];
  mutedChannelIds: string[];
  quietHours: QuietHours | null;
}

export const defaultNotificationSettings: NotificationSettings = {
  mutedTopics: [],
  mutedChannelIds: [],
  quietHours: null,
};

const timeOfDayField = yup
  .string()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
  .required();

/** PATCH /notifications/settings → NotificationSettings */
export const notificationSettingsSchema = yup.object({
  mutedTopics: yup.array(yup.string().oneOf(notificationTopics).required()).max(notificationTopics.length),
  quietHours: yup
    .object({
      start: timeOfDayField,
      end: timeOfDayField.notOneOf([yup.ref("start")], () => ({ code: "invalid" })),
    })
    .nullable()
    .default(undefined),
});
export type NotificationSettingsChange = Partial<Omit<NotificationSettings, "mutedChannelIds">>;

/** PUT /notifications/settings/channels/:id → NotificationSettings */
export const muteChannelSchema = yup.object({ muted: yup.boolean().required() });

export const notificationQuerySchema = pageQuerySchema.shape({ unread: yup.boolean().default(false) });

/** POST /notifications/read. Without `ids`, all of them. */
export const readNotificationsSchema = yup.object({
  ids: yup.array(idField.required()).max(notificationLimits.unread),
});

/** POST /notifications/register */
export const registerDeviceSchema = yup.object({ token: yup.string().trim().max(500).required() });

/** GET /notifications/summary: what the app needs when it connects. */
export interface NotificationSummary {
  unreadCount: number;
  /** Newest first. */
  unread: AppNotification[];
  settings: NotificationSettings;
}

export type NotificationFrame =
  | { type: "notification.new"; notifications: AppNotification[] }
  /** They were seen on one of the reader's devices, or their message was deleted. */
  | { type: "notification.cleared"; ids: string[] }
  | { type: "notification.settings"; settings: NotificationSettings };

const clockFaces = new Map<string, Intl.DateTimeFormat>();

function timeOfDay(time: number, timeZone: string): string {
  const face =
    clockFaces.get(timeZone) ??
    new Intl.DateTimeFormat("en-GB", { timeZone, hour: "2-digit", minute: "2-digit", hourCycle: "h23" });
  clockFaces.set(timeZone, face);
  return face.format(time);
}

export function isQuietTime({ quietHours }: NotificationSettings, time: number, timeZone: string): boolean {
  if (!quietHours) return false;
  const { start, end } = quietHours;
  const now = timeOfDay(time, timeZone);
  return start <= end ? start <= now && now < end : start <= now || now < end;
}

/** Whether the member may be disturbed with this now, by a banner or an e-mail. The list and the counts hold it either way. */
export function mayAnnounce(
  settings: NotificationSettings,
  { kind, channelId }: { kind: AnnouncementKind; channelId?: string | null },
  time: number,
  timeZone: string,
): boolean {
  const topic = topicOfKind[kind];
  if (topic && settings.mutedTopics.includes(topic)) return false;
  if (channelId && settings.mutedChannelIds.includes(channelId)) return false;
  return !isQuietTime(settings, time, timeZone);
}
