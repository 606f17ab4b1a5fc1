import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Coins } from "@/components/coins/Coins";
import { AddToCartButton } from "@/components/depot/AddToCartButton";
import { ItemPicture } from "@/components/depot/ItemPicture";
import { Stock } from "@/components/depot/Stock";
import { Card, Notice, QueryView, Screen, Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { navigate, type ScreenProps } from "@/core/navigation";
import { radius } from "@/core/theme";
import { useItemQuery } from "@/services/depot";
import { selectQuantityInCart } from "@/store/cart";
import { useAppSelector } from "@/store/hooks";

export function ItemScreen({ route }: ScreenProps<"DepotItem">): ReactNode {
  const { t } = useTranslation("depot");
  const { number } = useFormat();
  const { itemId } = route.params;
  const inCart = useAppSelector((state) => selectQuantityInCart(state, itemId));
  return (
    <QueryView query={useItemQuery(itemId)}>
      {(item) => (
        <Screen
          width="form"
          footer={
            <>
              {inCart > 0 && (
                <Notice
                  icon="cart-outline"
                  text={t("inCart", { number: number(inCart) })}
                  action={{ label: t("cart.open"), onPress: () => navigate("Cart") }}
                />
              )}
              <AddToCartButton item={item} />
            </>
          }
        >
          <ItemPicture
            imageUrl={item.imageUrl}
            style={{ width: "100%", maxWidth: 360, alignSelf: "center", borderRadius: radius.panel }}
          />
          <Card>
            <Text variant="title" role="heading" aria-level={2}>
              {item.localName}
            </Text>
            <Coins amount={item.priceCoins} variant="heading" />
            <Stock item={item} />
            {item.localDescription !== "" && (
              <Text variant="message" directionFrom={item.localDescription}>
                {item.localDescription}
              </Text>
            )}
          </Card>
        </Screen>
      )}
    </QueryView>
  );
}
