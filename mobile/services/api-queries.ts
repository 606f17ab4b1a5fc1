import type { Page } from "@business-messaging/contract";
import type { UnknownAction } from "@reduxjs/toolkit";
import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import type { AxiosRequestConfig } from "axios";
import { api, failureOf, type Failure } from "./api";

const baseQuery: BaseQueryFn<string | AxiosRequestConfig, unknown, Failure> = async (request, { signal }) => {
  try {
    const { data } = await api.request({
      ...(typeof request === "string" ? { url: request } : request),
      signal,
    });
    return { data };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** Server data that screens fetch and need not keep offline. Each service module injects its endpoints. */
export const serverApi = createApi({
  reducerPath: "server",
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Fetches again whatever is on screen, keeping it there meanwhile. */
export function refetchServerData(): UnknownAction {
  return serverApi.internalActions.onOnline();
}

export type Cursor = string | null;

interface PagedDefinition<Arg> {
  infiniteQueryOptions: { initialPageParam: Cursor; getNextPageParam: (last: Page<unknown>) => Cursor };
  query: (page: { queryArg: Arg; pageParam: Cursor }) => AxiosRequestConfig;
}

/** The paging half of a `build.infiniteQuery<Page<Item>, Arg, Cursor>` over one of the server's lists. */
export function paged<Arg>(request: (arg: Arg) => { url: string; params?: object }): PagedDefinition<Arg> {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (last) => last.nextCursor },
    query: ({ queryArg, pageParam }) => {
      const { url, params } = request(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
  };
}
