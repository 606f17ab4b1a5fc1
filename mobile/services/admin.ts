import type {
  AccountHistory,
  AudienceRuleInput,
  AwaitingFirstSignIn,
  IssuedCode,
  Organization,
  OrganizationCounts,
  Page,
  RulePreview,
} from "@business-messaging/contract";
import { paged, serverApi, type Cursor } from "./api-queries";

export interface AdminRecord {
  id: string;
}

/** Admin records refer to each other, so any change refetches whatever admin data is on screen. */
export const adminTags = ["Admin"] as const;

export const adminApi = serverApi.enhanceEndpoints({ addTagTypes: adminTags }).injectEndpoints({
  endpoints: (build) => ({
    adminRecords: build.infiniteQuery<Page<AdminRecord>, { url: string; params: object }, Cursor>({
      ...paged((request) => request),
      providesTags: adminTags,
    }),
    saveAdminRecord: build.mutation<AdminRecord, { url: string; id?: string; values: object }>({
      query: ({ url, id, values }) => ({
        url: id ? `${url}/${id}` : url,
        method: id ? "PATCH" : "POST",
        data: values,
      }),
      invalidatesTags: adminTags,
    }),
    deleteAdminRecord: build.mutation<void, { url: string; id: string }>({
      query: ({ url, id }) => ({ url: `${url}/${id}`, method: "DELETE" }),
      invalidatesTags: adminTags,
    }),
    organizationCounts: build.query<OrganizationCounts, void>({
      query: () => "/admin/overview",
      providesTags: adminTags,
    }),
    organization: build.query<Organization, void>({
      query: () => "/admin/organization",
      keepUnusedDataFor: 0,
    }),
    saveOrganization: build.mutation<Organization, Partial<Organization>>({
      query: (data) => ({ url: "/admin/organization", method: "PATCH", data }),
    }),
    rulePreview: build.query<RulePreview, AudienceRuleInput>({
      query: (data) => ({ url: "/admin/channels/preview", method: "POST", data }),
    }),
    accountHistory: build.query<AccountHistory, string>({
      query: (userId) => `/admin/users/${userId}/account`,
      providesTags: adminTags,
    }),
    issueCode: build.mutation<IssuedCode, string>({
      query: (userId) => ({ url: `/admin/users/${userId}/code`, method: "POST" }),
      invalidatesTags: adminTags,
    }),
    awaitingFirstSignIn: build.query<Page<AwaitingFirstSignIn>, void>({
      query: () => "/admin/first-codes",
      providesTags: adminTags,
    }),
    issueFirstCodes: build.mutation<Page<IssuedCode>, string | null>({
      query: (locationId) => ({ url: "/admin/first-codes", method: "POST", data: { locationId } }),
    }),
  }),
});
