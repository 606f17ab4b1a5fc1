import type { IsoTime, Message } from "@business-messaging/contract";
import { useEffect, useMemo, useState } from "react";
import type { Item } from "@/components/chat/list/items";
import { useAppSelector, useAppStore } from "@/store/hooks";
import { selectOutbox, type OutboxEntry } from "@/store/outbox";
import { commandResultDismissed, selectCommandResults } from "@/store/rows";

/** Of all that can happen to an unsent message, only a refusal shows. Its acknowledgement need not draw the list again. */
function looksTheSame(held: OutboxEntry[], next: OutboxEntry[]): boolean {
  const lookOf = (entry?: OutboxEntry) => (entry?.status === "failed" ? entry : entry?.clientId);
  return held.length === next.length && held.every((entry, index) => lookOf(entry) === lookOf(next[index]));
}

/** A conversation's rows: its messages, each command's result where it was answered, and last what is still unsent. */
export function useConversationItems(
  channelId: string,
  messages: readonly Message[],
  hasNewer: boolean,
): readonly Item[] {
  const store = useAppStore();
  const outbox = useAppSelector((state) => selectOutbox(state, channelId), looksTheSame);
  const results = useAppSelector((state) => selectCommandResults(state, channelId));
  const [answeredAfter, setAnsweredAfter] = useState<Record<string, IsoTime>>({});

  const unplaced = results.find(({ clientId }) => !(clientId in answeredAfter));
  const newest = messages.at(-1)?.createdAt;
  if (unplaced && newest && !hasNewer) setAnsweredAfter({ ...answeredAfter, [unplaced.clientId]: newest });

  // Results last for one visit.
  useEffect(
    () => () =>
      selectCommandResults(store.getState(), channelId).forEach(({ clientId }) =>
        store.dispatch(commandResultDismissed(clientId)),
      ),
    [store, channelId],
  );

  return useMemo(() => {
    if (hasNewer) return messages;
    const items: Item[] = [...messages];
    results.forEach((result, earlierResults) => {
      const after = answeredAfter[result.clientId];
      const next = after ? messages.findIndex(({ createdAt }) => createdAt > after) : -1;
      items.splice(next < 0 ? items.length : next + earlierResults, 0, result);
    });
    return items.concat(outbox);
  }, [hasNewer, messages, results, answeredAfter, outbox]);
}
