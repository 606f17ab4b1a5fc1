import type { NotificationKind } from "@business-messaging/contract";
import type { Json } from "../columns";

export interface NotificationRow {
  userId: string;
  /** Shared by everyone who got the same push, so that one frame serves them all. */
  id: string;
  orgId: string;
  kind: NotificationKind;
  actorId: string | null;
  channelId: string | null;
  messageId: string | null;
  ticketId: string | null;
  /** The values for its wording. */
  details: Json;
  createdAt: number;
  readAt: number | null;
  /** When it goes out by e-mail if still unseen. Null once it is sent or seen, and for kinds that never go. */
  mailDueAt: number | null;
}

export interface NotificationsTables {
  notifications: NotificationRow;
  notificationSettings: {
    userId: string;
    mutedTopics: Json;
    quietStart: string | null;
    quietEnd: string | null;
  };
  mutedChannels: { userId: string; channelId: string };
  pushDevices: { token: string; userId: string; registeredAt: number };
}
