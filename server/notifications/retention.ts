import { setImmediate as yieldToOthers } from "node:timers/promises";
import { notificationLimits } from "@business-messaging/contract";
import type { Core } from "../core";
import { day } from "../platform/clock";
import { chunked } from "../platform/collections";

const usersPerStatement = 20;

/** Goes a few people at a time along the table's key, which keeps each statement short and needs no index by age. */
export async function removeOldNotifications({ db, clock }: Core, signal?: AbortSignal): Promise<void> {
  const oldest = clock.now() - notificationLimits.keptDays * day;
  const userIds = (await db.selectFrom("users").select("id").execute()).map(({ id }) => id);
  for (const chunk of chunked(userIds, usersPerStatement)) {
    if (signal?.aborted) return;
    await db
      .deleteFrom("notifications")
      .where("userId", "in", chunk)
      .where("createdAt", "<", oldest)
      .execute();
    await yieldToOthers();
  }
}
