import { useCallback, useEffect, useRef, useState } from "react";
import { toast } from "@/components/ui";
import { i18n } from "@/core/i18n";
import { revealMessage } from "@/store/history";
import { useAppDispatch } from "@/store/hooks";
import { excerptClosed } from "@/store/messages";
import type { FirstUnread } from "./useFirstUnread";
import type { EndDistance } from "./useListEnd";

export interface ConversationPlace {
  /** Rises with each jump. The list opens afresh at `startId`, or else at its end. */
  visit: number;
  startId?: string;
  highlightedId?: string;
  distance: EndDistance;
  setDistance: (distance: EndDistance) => void;
  jumpTo: (messageId: string) => void;
  jumpToLatest: () => void;
}

const highlightMs = 2500;

/** Where the reader is in a conversation: at a message that they asked for, at the first unread one, or at the end. */
export function useConversationPlace(
  channelId: string,
  askedId: string | undefined,
  { id: firstUnreadId, stopSearch }: FirstUnread,
): ConversationPlace {
  const dispatch = useAppDispatch();
  const [start, setStart] = useState<{ visit: number; startId?: string }>({ visit: 0 });
  const [highlightedId, setHighlightedId] = useState<string>();
  const [distance, setDistance] = useState<EndDistance>("at");
  const isAtEnd = distance === "at";
  const [knownUnreadId, setKnownUnreadId] = useState<string>();
  const isAtEndNow = useRef(isAtEnd);

  if (firstUnreadId !== knownUnreadId) {
    setKnownUnreadId(firstUnreadId);

    if (firstUnreadId && isAtEnd && !(askedId && start.visit === 0))
      setStart({ visit: start.visit + 1, startId: firstUnreadId });
  }

  useEffect(() => {
    isAtEndNow.current = isAtEnd;
  }, [isAtEnd]);

  const jumpTo = useCallback(
    (messageId: string) => {
      stopSearch();
      void dispatch(revealMessage(channelId, messageId)).then((isThere) => {
        if (!isThere) return toast(i18n.t("chat:conversation.messageNotFound"), { isError: true });
        setStart(({ visit }) => ({ visit: visit + 1, startId: messageId }));
        setHighlightedId(messageId);
      });
    },
    [dispatch, channelId, stopSearch],
  );

  const jumpToLatest = useCallback(() => {
    stopSearch();
    if (isAtEndNow.current) return;
    dispatch(excerptClosed(channelId));
    setStart(({ visit }) => ({ visit: visit + 1 }));
    setDistance("at");
  }, [dispatch, channelId, stopSearch]);

  useEffect(() => {
    if (askedId) jumpTo(askedId);
  }, [askedId, jumpTo]);

  useEffect(() => {
    if (!highlightedId) return;
    const timer = setTimeout(() => setHighlightedId(undefined), highlightMs);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  return { ...start, highlightedId, distance, setDistance, jumpTo, jumpToLatest };
}
