import type {
  AudiencePreview,
  MemberPage,
  Page,
  Person,
  Reach,
  Reminded,
  Rendition,
  SearchHit,
} from "@business-messaging/contract";
import { paged, serverApi, type Cursor } from "./api-queries";

export interface AudienceQuery {
  channelId: string;
  targetRoleIds: string[];
  targetAreaId?: string;
}

/** What the chat screens ask the server for, and need not keep offline. */
const chatQueries = serverApi.injectEndpoints({
  endpoints: (build) => ({
    messageSearch: build.infiniteQuery<Page<SearchHit>, { q: string; channelId?: string }, Cursor>({
      ...paged((params) => ({ url: "/search", params })),
      // A hit must not outlive its message's deletion.
      keepUnusedDataFor: 0,
    }),
    channelMembers: build.infiniteQuery<MemberPage, string, Cursor>(
      paged((channelId) => ({ url: `/channels/${channelId}/members` })),
    ),
    peopleSuggestions: build.query<Page<Person>, { q: string; channelId?: string; limit: number }>({
      query: (params) => ({ url: "/people", params }),
    }),
    audiencePreview: build.query<AudiencePreview, AudienceQuery>({
      query: ({ channelId, ...data }) => ({ method: "POST", url: `/channels/${channelId}/audience`, data }),
    }),
    messageReach: build.query<Reach, string>({ query: (messageId) => `/messages/${messageId}/reach` }),
    messageRenditions: build.query<Page<Rendition>, string>({
      query: (messageId) => `/messages/${messageId}/translations`,
      keepUnusedDataFor: 0,
    }),
    remindTheRest: build.mutation<Reminded, string>({
      query: (messageId) => ({ method: "POST", url: `/messages/${messageId}/remind` }),
    }),
  }),
});

export const {
  useAudiencePreviewQuery,
  useChannelMembersInfiniteQuery,
  useMessageReachQuery,
  useMessageRenditionsQuery,
  useMessageSearchInfiniteQuery,
  usePeopleSuggestionsQuery,
  useRemindTheRestMutation,
} = chatQueries;
