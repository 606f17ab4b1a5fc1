import type { DepotItem } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, toast, type ButtonProps } from "@/components/ui";
import { itemAdded, selectQuantityInCart } from "@/store/cart";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export function AddToCartButton({
  item,
  ...look
}: { item: DepotItem } & Pick<ButtonProps, "variant" | "compact">): ReactNode {
  const { t } = useTranslation("depot");
  const dispatch = useAppDispatch();
  const inCart = useAppSelector((state) => selectQuantityInCart(state, item.id));
  return (
    <Button
      {...look}
      label={t("addToCart")}
      aria-label={t("addItemToCart", { name: item.localName })}
      disabled={item.archived || inCart >= item.stock}
      onPress={() => {
        dispatch(itemAdded(item));
        // The item's own screen shows the count instead.
        if (look.compact) toast(t("added"));
      }}
    />
  );
}
