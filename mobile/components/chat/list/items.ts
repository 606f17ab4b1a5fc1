import type { Message } from "@business-messaging/contract";
import { isSameDay } from "date-fns/isSameDay";
import type { OutboxEntry } from "@/store/outbox";
import type { CommandResult } from "@/store/rows";

/** One row of a conversation. */
export type Item = Message | CommandResult | OutboxEntry;

export function isMessage(item: Item): item is Message {
  return "createdAt" in item;
}

export function isOutgoing(item: Item): item is OutboxEntry {
  return "queuedAt" in item;
}

/** A message keeps the key that it had in the outbox, so that its row stays in place once it is stored. */
export function keyOf(item: Item, myId: string): string {
  if (!isMessage(item)) return isOutgoing(item) ? item.clientId : `result:${item.clientId}`;
  return item.senderId === myId && item.kind === "text" ? item.clientId : item.id;
}

export interface Placement {
  startsDay: boolean;
  /** The first of a run from one sender, which carries their name. */
  startsGroup: boolean;
}

const groupGapMs = 5 * 60_000;

export function timeOf(item: Item): number | undefined {
  if (isMessage(item)) return Date.parse(item.createdAt);
  return isOutgoing(item) ? item.queuedAt : undefined;
}

function voiceOf(item: Item, myId: string): string | null {
  if (isMessage(item)) return item.kind === "text" ? item.senderId : null;
  return isOutgoing(item) ? myId : null;
}

/** Depends on the row before and never on the one after, so that a new message leaves the others as they are. */
export function placementOf(item: Item, previous: Item | undefined, myId: string): Placement {
  const time = timeOf(item);
  const previousTime = previous && timeOf(previous);
  if (!time || !previousTime) return { startsDay: Boolean(time) && !previous, startsGroup: true };
  const gapMs = time - previousTime;
  // An unsent message carries the phone's time, which may be behind the server's.
  const startsDay = gapMs > 0 && !isSameDay(time, previousTime);
  const voice = voiceOf(item, myId);
  return {
    startsDay,
    startsGroup: startsDay || gapMs > groupGapMs || !voice || voice !== voiceOf(previous, myId),
  };
}

export interface ListEntry {
  item: Item;
  previous?: Item;
}

const entries = new WeakMap<Item, ListEntry>();

/** Pairs each item with the one before. An unchanged pair is the same object, so that the list skips its row. */
export function entriesOf(items: readonly Item[]): ListEntry[] {
  return items.map((item, index) => {
    const previous = items[index - 1];
    const known = entries.get(item);
    if (known && known.previous === previous) return known;
    const entry = { item, previous };
    entries.set(item, entry);
    return entry;
  });
}
