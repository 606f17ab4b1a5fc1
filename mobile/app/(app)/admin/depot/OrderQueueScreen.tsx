import { orderStatuses, type Order, type OrderStatus } from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OrderCard } from "@/components/depot/OrderCard";
import { Button, confirm, FilterChips, QueryList, Row, toastError } from "@/components/ui";
import { namesIn } from "@/core/admin/options";
import { useFormat } from "@/core/i18n";
import { space } from "@/core/theme";
import { useDirectory } from "@/hooks/useDirectory";
import { useAllOrdersInfiniteQuery, useSettleOrderMutation } from "@/services/depot";

export function OrderQueueScreen(): ReactNode {
  const { t } = useTranslation("depot");
  const format = useFormat();
  const locations = useDirectory()?.locations;
  const [status, setStatus] = useState<OrderStatus>("placed");
  const orders = useAllOrdersInfiniteQuery(status);
  const [settle, { isLoading }] = useSettleOrderMutation();

  async function cancel({ id, number, userName: name }: Order): Promise<void> {
    const question = {
      title: t("admin.cancelTitle", { number }),
      message: t("admin.cancelMessage", { name }),
    };
    if (
      !(await confirm({
        ...question,
        confirmLabel: t("admin.cancel"),
        cancelLabel: t("admin.keep"),
        destructive: true,
      }))
    )
      return;
    await settle({ id, status: "cancelled" }).unwrap().catch(toastError);
  }

  return (
    <QueryList
      query={orders}
      gap={space.md}
      header={
        <FilterChips
          label={t("admin.filter")}
          options={orderStatuses.map((value) => ({ value, label: t(`orders.status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      renderItem={(order) => (
        <OrderCard
          order={order}
          buyer={format.list([order.userName, ...namesIn(locations, [order.locationId])])}
        >
          {order.status === "placed" && (
            <Row wrap>
              <Button
                compact
                label={t("admin.fulfil")}
                disabled={isLoading}
                onPress={() => settle({ id: order.id, status: "fulfilled" }).unwrap().catch(toastError)}
              />
              <Button
                compact
                variant="dangerOutline"
                label={t("admin.cancel")}
                disabled={isLoading}
                onPress={() => cancel(order)}
              />
            </Row>
          )}
        </OrderCard>
      )}
      empty={{ icon: "receipt-outline", title: t("orders.empty.title"), hint: t("orders.empty.hint") }}
    />
  );
}
