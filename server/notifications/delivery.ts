import type { AppNotification } from "@business-messaging/contract";
import type { Chat } from "../chat/chat";
import type { Core } from "../core";
import { groupBy } from "../platform/collections";
import type { Hub } from "../realtime/hub";
import type { Member, Roster } from "../roster/roster";
import { present, toNotification } from "./present";
import type { Notice, RecordedPush } from "./push-gateway";

/** Hands new notifications to the readers who are connected to this node: one frame a reader for each transaction. */
export function deliverNotifications(core: Core, { hub, chat }: { hub: Hub; chat: Chat }): void {
  /** Recipients were chosen a moment ago by the rule that reads the message, so one of each language reads it for the rest. */
  async function wordFor(
    roster: Roster,
    readers: Member[],
    notice: Notice,
  ): Promise<[Member[], AppNotification?]> {
    for (const [index, user] of readers.entries()) {
      const reader = { user, roster };
      const [notification] = notice.messageId
        ? await present(chat, reader, [notice])
        : [toNotification(reader, notice)];
      if (notification) return [readers.slice(index), notification];
    }
    return [[]];
  }

  async function deliver(orgId: string, pushes: RecordedPush[]): Promise<void> {
    const roster = await core.rosters.current(orgId);
    const owed: { userId: string; notification: AppNotification }[] = [];
    for (const { userIds, notice } of pushes) {
      for (const alike of groupBy(roster.activeAmong(userIds), (user) => user.readsLanguage).values()) {
        const [readers, notification] = await wordFor(roster, alike, notice);
        if (notification) for (const { id } of readers) owed.push({ userId: id, notification });
      }
    }
    const frames = [...groupBy(owed, ({ userId }) => userId)].map(([userId, own]) => ({
      userId,
      notifications: own.map(({ notification }) => notification),
    }));
    const sameFrame = ({ userId, notifications }: (typeof frames)[number]): string =>
      [roster.users.get(userId)?.readsLanguage, ...notifications.map(({ id }) => id)].join();
    for (const alike of groupBy(frames, sameFrame).values()) {
      const notifications = alike[0]?.notifications ?? [];
      hub.send(
        alike.map(({ userId }) => userId),
        { type: "notification.new", notifications },
      );
    }
  }

  core.bus.on("notifications.recorded", async ({ pushes }) => {
    const forHere = pushes
      .map(({ userIds, notice }) => ({ notice, userIds: userIds.filter((id) => hub.isConnected(id)) }))
      .filter(({ userIds }) => userIds.length > 0);
    for (const [orgId, own] of groupBy(forHere, ({ notice }) => notice.orgId)) await deliver(orgId, own);
  });
}
