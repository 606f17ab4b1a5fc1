import { chatLimits, type IsoTime, type Message, type ReadState } from "@business-messaging/contract";

/** What an unread count is worked out from. The count is the same whatever order its parts came in. */
export interface UnreadTally {
  counted: ReadState;
  /** When other people's messages that came by frame were written, oldest first. */
  arrivals: IsoTime[];
}

/** Times compare as text, and nothing comes before all of them. */
export const isAfter = (time: IsoTime | null, other: IsoTime | null): boolean => (time ?? "") > (other ?? "");

export function startTally({ lastReadAt, unreadCount, countedThrough }: ReadState): UnreadTally {
  return { counted: { lastReadAt, unreadCount, countedThrough }, arrivals: [] };
}

function supersedes(next: ReadState, held: ReadState): boolean {
  if (next.lastReadAt !== held.lastReadAt) return isAfter(next.lastReadAt, held.lastReadAt);
  if (next.countedThrough !== held.countedThrough) return isAfter(next.countedThrough, held.countedThrough);
  // Over one span of messages, only a deletion changes the count.
  return next.unreadCount < held.unreadCount;
}

export function tallyCount(tally: UnreadTally, next: ReadState): void {
  if (!supersedes(next, tally.counted)) return;
  tally.counted = startTally(next).counted;
  tally.arrivals = tally.arrivals.filter((time) => isAfter(time, next.lastReadAt));
}

export function tallyMessage(tally: UnreadTally, { createdAt, deletedAt }: Message): void {
  const others = tally.arrivals.filter((time) => time !== createdAt);
  tally.arrivals = deletedAt ? others : [...others, createdAt].sort().slice(-chatLimits.unreadCount);
}

/** `readHere` is how far this device has read, which the server may not know yet. */
export function countUnread({ counted, arrivals }: UnreadTally, readHere: IsoTime | null): number {
  const readAllCounted = readHere !== null && !isAfter(counted.countedThrough, readHere);
  const later = arrivals.filter((time) =>
    [counted.countedThrough, counted.lastReadAt, readHere].every((bound) => isAfter(time, bound)),
  );
  return Math.min(chatLimits.unreadCount, (readAllCounted ? 0 : counted.unreadCount) + later.length);
}
