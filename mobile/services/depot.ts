import type { Checkout, DepotItem, Order, OrderStatus, Page } from "@business-messaging/contract";
import { paged, serverApi, type Cursor } from "./api-queries";

const depotApi = serverApi.enhanceEndpoints({ addTagTypes: ["Item", "Order"] }).injectEndpoints({
  endpoints: (build) => ({
    items: build.infiniteQuery<Page<DepotItem>, void, Cursor>({
      ...paged(() => ({ url: "/depot/items" })),
      providesTags: ["Item"],
    }),
    item: build.query<DepotItem, string>({
      query: (id) => `/depot/items/${encodeURIComponent(id)}`,
      providesTags: ["Item"],
    }),
    orders: build.infiniteQuery<Page<Order>, void, Cursor>({
      ...paged(() => ({ url: "/orders" })),
      providesTags: ["Order"],
    }),
    checkout: build.mutation<Order, Checkout>({
      query: (data) => ({ url: "/orders", method: "POST", data }),
      invalidatesTags: ["Item", "Order"],
    }),

    allOrders: build.infiniteQuery<Page<Order>, OrderStatus, Cursor>({
      ...paged((status: OrderStatus) => ({ url: "/admin/orders", params: { status } })),
      providesTags: ["Order"],
    }),
    settleOrder: build.mutation<Order, { id: string; status: Exclude<OrderStatus, "placed"> }>({
      query: ({ id, status }) => ({ url: `/admin/orders/${id}`, method: "PATCH", data: { status } }),
      invalidatesTags: ["Item", "Order"],
    }),
  }),
});

export const {
  useItemsInfiniteQuery,
  useItemQuery,
  useOrdersInfiniteQuery,
  useCheckoutMutation,
  useAllOrdersInfiniteQuery,
  useSettleOrderMutation,
} = depotApi;
