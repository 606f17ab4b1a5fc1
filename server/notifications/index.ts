import {
  muteChannelSchema,
  notificationLimits,
  notificationQuerySchema,
  notificationSettingsSchema,
  readNotificationsSchema,
  registerDeviceSchema,
  type NotificationSummary,
} from "@business-messaging/contract";
import type { Chat } from "../chat/chat";
import type { Core } from "../core";
import { route, type Subject } from "../http/route";
import { day, minute } from "../platform/clock";
import { found } from "../platform/refusal";
import { repeat, type RepeatingJob } from "../platform/repeat";
import type { Hub } from "../realtime/hub";
import { deliverNotifications } from "./delivery";
import { sendDigests } from "./digest";
import { listNotifications, markSeen } from "./inbox";
import type { PushGateway } from "./push-gateway";
import { removeOldNotifications } from "./retention";
import { readSettings, setMuted, updateSettings } from "./settings";

export function createNotifications(
  core: Core,
  { hub, chat, push }: { hub: Hub; chat: Chat; push: PushGateway },
): Subject {
  deliverNotifications(core, { hub, chat });
  const stopping = new AbortController();
  const jobs: RepeatingJob[] = [];

  return {
    routes: [
      route("GET", "/notifications", {
        access: "member",
        query: notificationQuerySchema,
        handle: ({ caller, query }) => listNotifications(core, chat, caller, query),
      }),
      route("GET", "/notifications/summary", {
        access: "member",
        async handle({ caller }): Promise<NotificationSummary> {
          const query = { unread: true, limit: notificationLimits.unread };
          const { items: unread } = await listNotifications(core, chat, caller, query);
          return {
            unreadCount: unread.length,
            unread,
            settings: await readSettings(core.db, caller.user.id),
          };
        },
      }),
      route("POST", "/notifications/read", {
        access: "member",
        body: readNotificationsSchema,
        handle: ({ caller, body }) => markSeen(core, caller.user.id, body.ids),
      }),
      route("POST", "/notifications/register", {
        access: "member",
        body: registerDeviceSchema,
        handle: ({ caller, body }) => push.register(caller.user.id, body.token),
      }),
      route("GET", "/notifications/settings", {
        access: "member",
        handle: ({ caller }) => readSettings(core.db, caller.user.id),
      }),
      route("PATCH", "/notifications/settings", {
        access: "member",
        body: notificationSettingsSchema,
        handle: ({ caller, body }) => updateSettings(core, caller.user.id, body),
      }),
      route("PUT", "/notifications/settings/channels/:id", {
        access: "member",
        body: muteChannelSchema,
        async handle({ caller, params, body }) {
          if (body.muted) found((await chat.summarize(caller, [params.id])).get(params.id));
          return setMuted(core, caller.user.id, params.id, body.muted);
        },
      }),
    ],
    start() {
      jobs.push(
        repeat(core.log, "e-mail digest", minute, () => sendDigests(core, chat, stopping.signal)),
        repeat(core.log, "notification retention", day, () => removeOldNotifications(core, stopping.signal)),
      );
    },
    async stop() {
      stopping.abort();
      await Promise.all(jobs.map((job) => job.stop()));
    },
  };
}
