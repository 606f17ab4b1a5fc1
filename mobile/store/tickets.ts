import type {
  ConversationSummary,
  ServerFrame,
  Ticket,
  TicketCounts,
  TicketWithThread,
} from "@business-messaging/contract";
import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { ownRequests, ticketsApi, wholeQueue, type TicketListing } from "@/services/tickets";
import type { RootState, StartListening } from ".";
import { caughtUp, channelLost, frameReceived } from "./events";

/** A frame brings a ticket without its thread's summary. */
export type HeldTicket = Ticket & Partial<ConversationSummary>;

export interface TicketsState {
  byId: Record<string, HeldTicket>;
  /** The first page of each list as it was last fetched, for reading offline. */
  keptLists: Record<string, string[]>;
  counts: TicketCounts | null;
}

/** Several hundred ordinary tickets, and well inside what a device stores under one key. */
const keptCharacters = 500_000;
/** A busy queue is fetched again at most this often. */
const refreshDelayMs = 500;

const initialState: TicketsState = { byId: {}, keptLists: {}, counts: null };

/** Searches and single departments are not kept, so the number of lists is bounded. */
function keyOf({ view, status, filter, sort, number, departmentId }: TicketListing): string | null {
  return number || departmentId ? null : [view, status, filter, sort].join();
}

function hold(state: TicketsState, ticket: HeldTicket): void {
  const held = state.byId[ticket.id];
  if (held && held.version > ticket.version) return;
  // A translation changes no version, so an answer made before it can arrive after it.
  const isLate =
    ticket.localSubject.translationState === "pending" && held?.localSubject.translationState === "done";
  state.byId[ticket.id] = { ...held, ...ticket, ...(isLate && { localSubject: held.localSubject }) };
}

function drop(state: TicketsState, ticketId: string): void {
  delete state.byId[ticketId];
  for (const [key, ids] of Object.entries(state.keptLists))
    state.keptLists[key] = ids.filter((id) => id !== ticketId);
}

function ofThread(state: TicketsState, channelId: string): HeldTicket | undefined {
  return Object.values(state.byId).find((ticket) => ticket.channelId === channelId);
}

const { tickets, ticket, ticketOfThread, ticketCounts, raiseTicket, changeTicket } = ticketsApi.endpoints;

export const ticketsSlice = createSlice({
  name: "tickets",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(frameReceived, (state, { payload: frame }) => {
        if (frame.type === "ticket.updated") hold(state, frame.ticket);
        if (frame.type === "ticket.removed") drop(state, frame.ticketId);
        if (frame.type !== "cursor.updated") return;
        const held = ofThread(state, frame.channelId);
        if (held) Object.assign(held, { unreadCount: frame.unreadCount, lastReadAt: frame.lastReadAt });
      })
      .addCase(channelLost, (state, { payload: channelId }) => {
        const held = ofThread(state, channelId);
        if (held) drop(state, held.id);
      })
      .addMatcher(tickets.matchFulfilled, (state, { payload: { pages }, meta }) => {
        // Fetching a further page gives the earlier ones again, as they were then.
        const isFurtherPage = "direction" in meta.arg && Boolean(meta.arg.direction);
        for (const page of isFurtherPage ? pages.slice(-1) : pages)
          for (const each of page.items) hold(state, each);
        const key = keyOf(meta.arg.originalArgs);
        if (key && !isFurtherPage) state.keptLists[key] = pages[0]?.items.map(({ id }) => id) ?? [];
      })
      .addMatcher(ticketCounts.matchFulfilled, (state, { payload }) => void (state.counts = payload))
      .addMatcher(ticket.matchRejected, (state, { payload, meta }) => {
        if (payload?.code === "not_found") drop(state, meta.arg.originalArgs);
      })
      .addMatcher(
        isAnyOf(
          ticket.matchFulfilled,
          ticketOfThread.matchFulfilled,
          raiseTicket.matchFulfilled,
          changeTicket.matchFulfilled,
        ),
        (state, { payload }: { payload: TicketWithThread }) => hold(state, payload),
      ),
});

/** What is kept on the device: the tickets in the kept lists first, then the newest. */
export function storedTickets(state: TicketsState): TicketsState {
  const listed = new Set(Object.values(state.keptLists).flat());
  const rank = ({ id }: HeldTicket): number => Number(listed.has(id));
  const byId: TicketsState["byId"] = {};
  let characters = 0;
  for (const each of Object.values(state.byId).sort((a, b) => rank(b) - rank(a) || b.number - a.number)) {
    characters += JSON.stringify(each).length;
    if (characters > keptCharacters) break;
    byId[each.id] = each;
  }
  return { ...state, byId };
}

export const selectTicket = (state: RootState, id: string): HeldTicket | undefined => state.tickets.byId[id];
export const selectTicketCounts = (state: RootState): TicketCounts | null => state.tickets.counts;

export function selectKeptList(state: RootState, listing: TicketListing): string[] | undefined {
  const key = keyOf(listing);
  return key ? state.tickets.keptLists[key] : undefined;
}

export function selectHasQueue({ session: { user }, directory }: RootState): boolean {
  return Boolean(
    user && (user.isAdmin || directory?.departments.some(({ agentIds }) => agentIds.includes(user.id))),
  );
}

function changesLists(state: TicketsState, frame: ServerFrame): boolean {
  if (frame.type === "cursor.updated") return Boolean(ofThread(state, frame.channelId));
  if (frame.type === "message.new" || frame.type === "message.updated")
    return Boolean(ofThread(state, frame.message.channelId));
  return ["ticket.updated", "ticket.removed", "tickets.changed"].includes(frame.type);
}

/** Keeps what is on screen live, and the usual lists on the device whether or not the tab is ever opened. */
export function listenForTickets(listen: StartListening): void {
  const once = { subscribe: false, forceRefetch: true };
  listen({
    actionCreator: caughtUp,
    effect(_action, { dispatch, getState }) {
      void dispatch(tickets.initiate(ownRequests, once));
      if (selectHasQueue(getState())) void dispatch(tickets.initiate(wholeQueue, once));
    },
  });
  listen({
    actionCreator: frameReceived,
    effect({ payload: frame }, { dispatch }) {
      if (frame.type === "tickets.changed") dispatch(ticketsApi.util.invalidateTags(["Ticket", "Timeline"]));
      if (frame.type === "ticket.updated")
        dispatch(ticketsApi.util.invalidateTags([{ type: "Timeline", id: frame.ticket.id }]));
    },
  });
  listen({
    predicate: (action, state) => frameReceived.match(action) && changesLists(state.tickets, action.payload),
    async effect(_action, { dispatch, delay, subscribe, unsubscribe }) {
      unsubscribe();
      await delay(refreshDelayMs);
      subscribe();
      dispatch(ticketsApi.util.invalidateTags(["TicketLists"]));
    },
  });
}
