import type { IsoTime, Translatable } from "./common";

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

export type NotificationFrame = { type: "notification.new"; notifications: AppNotification[] };
