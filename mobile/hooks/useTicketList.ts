import type { Page } from "@business-messaging/contract";
import { useMemo } from "react";
import { ticketsApi, type TicketListing } from "@/services/tickets";
import { useAppSelector } from "@/store/hooks";
import { selectKeptList } from "@/store/tickets";

export interface TicketList {
  data?: { pages: Page<{ id: string }>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  refetch: () => unknown;
  fetchNextPage: () => unknown;
}

/** A list from the server. Until it answers, or while it cannot, the first page as the device last saw it. */
export function useTicketList(listing: TicketListing): TicketList {
  const { currentData, error, isFetching, hasNextPage, refetch, fetchNextPage } =
    ticketsApi.useTicketsInfiniteQuery(listing);
  const keptIds = useAppSelector((state) => selectKeptList(state, listing));
  const data = useMemo(
    () => currentData ?? (keptIds && { pages: [{ items: keptIds.map((id) => ({ id })), nextCursor: null }] }),
    [currentData, keptIds],
  );
  // The frame already says that the device is offline.
  const isExplained = data && error && "code" in error && error.code === "unreachable";
  return {
    data,
    error: isExplained ? undefined : error,
    hasNextPage: hasNextPage && !isExplained,
    isFetching,
    refetch,
    fetchNextPage,
  };
}
