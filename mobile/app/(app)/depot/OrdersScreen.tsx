import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OrderCard } from "@/components/depot/OrderCard";
import { QueryList } from "@/components/ui";
import { space } from "@/core/theme";
import { useFrame } from "@/hooks/useFrame";
import { useOrdersInfiniteQuery } from "@/services/depot";

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation("depot");
  const orders = useOrdersInfiniteQuery();
  useFrame("notification.new", ({ notifications }) => {
    if (notifications.some(({ kind }) => kind === "order.updated")) void orders.refetch();
  });
  return (
    <QueryList
      query={orders}
      gap={space.md}
      renderItem={(order) => <OrderCard order={order} />}
      empty={{ icon: "receipt-outline", title: t("orders.empty.title"), hint: t("orders.empty.hint") }}
    />
  );
}
