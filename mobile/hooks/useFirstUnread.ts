import { chatLimits, type Message, type ReadState } from "@business-messaging/contract";
import { useMemo, useState } from "react";
import { useMe } from "./useMe";

/** This many at once came from a catch-up rather than live, and may not fit on the screen. */
const backlogSize = 5;

/** Where the "new messages" line goes: above what came while the reader was away. It stays put as they read. */
export function useFirstUnread(
  read: ReadState | undefined,
  messages: readonly Message[],
  isWatching: boolean,
): string | undefined {
  const myId = useMe().id;
  const [known, setKnown] = useState<{ count?: number; since?: string }>({});

  if (read && read.unreadCount !== known.count) {
    const count = read.unreadCount;
    const wasAway = known.count === undefined || !isWatching || count >= backlogSize;
    // Past the cap the first unread message may be any number of pages back, so the conversation opens at its end.
    const startsBacklog = !known.count && wasAway && count > 0 && count < chatLimits.unreadCount;
    setKnown({ count, since: startsBacklog ? (read.lastReadAt ?? "") : known.since });
  }

  const { since } = known;
  return useMemo(() => {
    if (since === undefined) return undefined;
    return messages.find(
      ({ createdAt, senderId, deletedAt }) => createdAt > since && senderId !== myId && !deletedAt,
    )?.id;
  }, [messages, since, myId]);
}
