import type {
  FollowUpOverview,
  NewNote,
  Page,
  Person,
  TicketChange,
  TicketCounts,
  TicketEvent,
  TicketListQuery,
  TicketNote,
  TicketWithThread,
  NewTicket,
} from "@business-messaging/contract";
import { paged, serverApi, type Cursor } from "./api-queries";

export type TicketListing = Partial<Omit<TicketListQuery, "cursor" | "limit">>;

export const ownRequests: TicketListing = { view: "mine" };
export const wholeQueue: TicketListing = { view: "queue", filter: "all", sort: "due" };

export const ticketsApi = serverApi
  .enhanceEndpoints({ addTagTypes: ["TicketLists", "Ticket", "Timeline"] })
  .injectEndpoints({
    endpoints: (build) => ({
      tickets: build.infiniteQuery<Page<TicketWithThread>, TicketListing, Cursor>({
        ...paged((params: TicketListing) => ({ url: "/tickets", params })),
        providesTags: ["TicketLists"],
      }),
      ticketCounts: build.query<TicketCounts, void>({
        query: () => "/tickets/counts",
        providesTags: ["TicketLists"],
      }),
      ticket: build.query<TicketWithThread, string>({
        query: (id) => `/tickets/${encodeURIComponent(id)}`,
        providesTags: ["Ticket"],
      }),
      ticketOfThread: build.query<TicketWithThread, string>({
        query: (channelId) => `/channels/${encodeURIComponent(channelId)}/ticket`,
      }),
      timeline: build.infiniteQuery<Page<TicketEvent>, string, Cursor>({
        ...paged((id: string) => ({ url: `/tickets/${id}/timeline` })),
        providesTags: (_page, _error, id) => [{ type: "Timeline", id }],
      }),
      assignees: build.query<Page<Person>, string>({ query: (id) => `/tickets/${id}/assignees` }),
      followUpOverview: build.query<FollowUpOverview, void>({
        query: () => "/admin/follow-up",
        providesTags: ["TicketLists"],
      }),
      raiseTicket: build.mutation<TicketWithThread, NewTicket | FormData>({
        query: (data) => ({ url: "/tickets", method: "POST", data }),
        invalidatesTags: ["TicketLists"],
      }),
      changeTicket: build.mutation<TicketWithThread, TicketChange & { id: string }>({
        query: ({ id, ...data }) => ({ url: `/tickets/${id}`, method: "PATCH", data }),
        invalidatesTags: ["TicketLists"],
      }),
      addNote: build.mutation<TicketNote, NewNote & { ticketId: string }>({
        query: ({ ticketId, ...data }) => ({ url: `/tickets/${ticketId}/notes`, method: "POST", data }),
      }),
    }),
  });
