import { type Message, type ReadState } from "@business-messaging/contract";
import { useCallback, useEffect, useMemo, useState } from "react";
import { loadAroundTime, loadOlder } from "@/store/history";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectHistory } from "@/store/messages";
import { isAfter } from "@/store/unread";
import { useMe } from "./useMe";

/** This many at once came from a catch-up rather than live, and may not fit on the screen. */
const backlogSize = 5;
/** From this many, one excerpt is fetched instead of every page back to the first. */
const farBacklog = 100;

export interface FirstUnread {
  /** The message that the "new messages" line goes above. */
  id?: string;
  /** It lies before what is held. Showing that would mark as read all those in between. */
  search: "running" | "failed" | null;
  /** For when the reader asks to be somewhere else. */
  stopSearch: () => void;
}

interface FirstUnreadOptions {
  channelId: string;
  read: Partial<ReadState> | undefined;
  messages: readonly Message[];
  isWatching: boolean;
  /** The conversation was opened at a message of the reader's choice. */
  opensElsewhere: boolean;
}

/** Finds, and if need be fetches, the first of what came while the reader was away. It stays put as they read. */
export function useFirstUnread(options: FirstUnreadOptions): FirstUnread {
  const { channelId, read, messages, isWatching, opensElsewhere } = options;
  const dispatch = useAppDispatch();
  const myId = useMe().id;
  const { hasOlder, loading, failure } = useAppSelector((state) => selectHistory(state, channelId));
  const [known, setKnown] = useState<{ count?: number; since?: string; isSought?: boolean }>({});
  const count = read?.unreadCount;
  const lastReadAt = read?.lastReadAt ?? "";

  if (count !== undefined && count !== known.count) {
    const isOpening = known.count === undefined;
    const startsBacklog = !known.count && count > 0 && (isOpening || !isWatching || count >= backlogSize);
    // A newcomer wants today's talk, not the start of a long history.
    const isNewcomer = lastReadAt === "" && count >= farBacklog;
    const isSought = !isNewcomer && !(isOpening && opensElsewhere);
    setKnown(startsBacklog ? { count, since: lastReadAt, isSought } : { ...known, count });
  }

  const { since, isSought } = known;
  const startsAfter = (time: string) => hasOlder && isAfter(messages[0]?.createdAt ?? null, time);
  const isMissing = isSought && startsAfter(lastReadAt);
  const search = isMissing ? (failure ? "failed" : "running") : null;

  useEffect(() => {
    if (search !== "running" || loading) return;
    const isFar = (count ?? 0) >= farBacklog;
    void dispatch(isFar ? loadAroundTime(channelId, since) : loadOlder(channelId));
  }, [dispatch, channelId, search, loading, count, since]);

  // When older messages cannot be had, the first that is held stands in.
  const after = since !== undefined && (search === "failed" || !startsAfter(since)) ? since : null;
  const id = useMemo(() => {
    if (after === null) return undefined;
    return messages.find(
      ({ createdAt, senderId, deletedAt }) => createdAt > after && senderId !== myId && !deletedAt,
    )?.id;
  }, [messages, after, myId]);

  const stopSearch = useCallback(
    () => setKnown((held) => (held.isSought ? { ...held, isSought: false } : held)),
    [],
  );
  return { id, search, stopSearch };
}
