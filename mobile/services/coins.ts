import type { Award, CoinTransaction, NewAward, NewGrant, Page, Wallet } from "@business-messaging/contract";
import { paged, serverApi, type Cursor } from "./api-queries";

export const coinsApi = serverApi.enhanceEndpoints({ addTagTypes: ["Wallet"] }).injectEndpoints({
  endpoints: (build) => ({
    wallet: build.infiniteQuery<Wallet & Page<CoinTransaction>, void, Cursor>({
      ...paged(() => ({ url: "/coins" })),
      providesTags: ["Wallet"],
    }),
    award: build.mutation<Award, NewAward>({
      query: (data) => ({ url: "/awards", method: "POST", data }),
      invalidatesTags: ["Wallet"],
    }),
    grant: build.mutation<CoinTransaction, NewGrant>({
      query: (data) => ({ url: "/admin/grants", method: "POST", data }),
    }),
  }),
});

export const { useWalletInfiniteQuery, useAwardMutation, useGrantMutation } = coinsApi;
