import type { DepotItem } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";

export function Stock({ item, wanted = 1 }: { item: DepotItem; wanted?: number }): ReactNode {
  const { t } = useTranslation("depot");
  const { number } = useFormat();
  const stock = item.stock > 0 ? t("inStock", { number: number(item.stock) }) : t("outOfStock");
  return (
    <Text variant="caption" color={item.archived || item.stock < wanted ? "danger" : "muted"}>
      {item.archived ? t("noLongerOffered") : stock}
    </Text>
  );
}
