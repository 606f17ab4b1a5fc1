import type { NotificationSettings, NotificationSettingsChange } from "@business-messaging/contract";
import type { Core } from "../core";
import { lookup } from "../db/lookup";
import type { Queries } from "../db/tables";

const selectSettings = lookup("id", (slots, db) =>
  db
    .selectFrom("users")
    .leftJoin("notificationSettings", "notificationSettings.userId", "users.id")
    .leftJoin("mutedChannels", "mutedChannels.userId", "users.id")
    .select(["users.id", "mutedTopics", "quietStart", "quietEnd", "channelId"])
    .where(slots.isAmong("users.id", (userIds) => userIds)),
);

export async function readSettings(db: Queries, userId: string): Promise<NotificationSettings> {
  const rows = await selectSettings(db, [userId]);
  const [row] = rows;
  return {
    mutedTopics: JSON.parse(row?.mutedTopics ?? "[]"),
    mutedChannelIds: rows.flatMap(({ channelId }) => channelId ?? []),
    quietHours: row?.quietStart && row.quietEnd ? { start: row.quietStart, end: row.quietEnd } : null,
  };
}

/** Makes a change, and tells the user's other devices. */
function change(
  core: Core,
  userId: string,
  write: (db: Queries) => Promise<unknown>,
): Promise<NotificationSettings> {
  return core.transact(async (tx) => {
    await write(tx.db);
    const settings = await readSettings(tx.db, userId);
    tx.publish({ type: "frame", userIds: [userId], frame: { type: "notification.settings", settings } });
    return settings;
  });
}

export function updateSettings(
  core: Core,
  userId: string,
  { mutedTopics, quietHours }: NotificationSettingsChange,
): Promise<NotificationSettings> {
  const columns = {
    userId,
    ...(mutedTopics && { mutedTopics: JSON.stringify([...new Set(mutedTopics)]) }),
    ...(quietHours !== undefined && {
      quietStart: quietHours?.start ?? null,
      quietEnd: quietHours?.end ?? null,
    }),
  };
  return change(core, userId, (db) =>
    db
      .insertInto("notificationSettings")
      .values({ mutedTopics: "[]", ...columns })
      .onConflict((conflict) => conflict.column("userId").doUpdateSet(columns))
      .execute(),
  );
}

export function setMuted(
  core: Core,
  userId: string,
  channelId: string,
  muted: boolean,
): Promise<NotificationSettings> {
  return change(core, userId, (db) =>
    muted
      ? db
          .insertInto("mutedChannels")
          .values({ userId, channelId })
          .onConflict((conflict) => conflict.doNothing())
          .execute()
      : db
          .deleteFrom("mutedChannels")
          .where("userId", "=", userId)
          .where("channelId", "=", channelId)
          .execute(),
  );
}
