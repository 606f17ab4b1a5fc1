import type { DepotItem } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Balance } from "@/components/coins/Balance";
import { Coins } from "@/components/coins/Coins";
import { AddToCartButton } from "@/components/depot/AddToCartButton";
import { ItemPicture } from "@/components/depot/ItemPicture";
import { Stock } from "@/components/depot/Stock";
import { Button, Card, IconButton, QueryList, Row, Text, Touchable } from "@/components/ui";
import { navigate } from "@/core/navigation";
import { breakpoints, radius, space, useLayout } from "@/core/theme";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useItemsInfiniteQuery } from "@/services/depot";
import { selectCartCount } from "@/store/cart";
import { useAppSelector } from "@/store/hooks";

/** The widths at which the grid gains a column. */
const columnSteps = [0, 0, 600, 900, 1200];

function ItemCard({ item }: { item: DepotItem }): ReactNode {
  return (
    <Card flush style={styles.card}>
      <Touchable onPress={() => navigate("DepotItem", { itemId: item.id })} style={styles.grow}>
        <ItemPicture imageUrl={item.imageUrl} style={item.stock === 0 && styles.soldOut} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {item.localName}
          </Text>
          <Coins amount={item.priceCoins} />
          <Stock item={item} />
        </View>
      </Touchable>
      <View style={styles.action}>
        <AddToCartButton item={item} variant="soft" compact />
      </View>
    </Card>
  );
}

export function DepotScreen(): ReactNode {
  const { t } = useTranslation("depot");
  const { width } = useLayout();
  const items = useItemsInfiniteQuery();
  useRefetchOnFocus(items.refetch);
  const cartCount = useAppSelector(selectCartCount);
  const columns = columnSteps.filter((step) => width >= step).length;
  const orders = {
    variant: "secondary",
    icon: "receipt-outline",
    label: t("orders.title"),
    onPress: () => navigate("Orders"),
  } as const;
  return (
    <QueryList
      key={columns}
      query={items}
      width="wide"
      gap={14}
      numColumns={columns}
      header={
        <Row wrap>
          <Balance />
          {width < breakpoints.narrow ? <IconButton {...orders} /> : <Button compact {...orders} />}
          <IconButton
            variant="soft"
            icon="cart-outline"
            label={t("cart.title")}
            count={cartCount}
            onPress={() => navigate("Cart")}
          />
        </Row>
      }
      renderItem={(item) => <ItemCard item={item} />}
      empty={{ icon: "gift-outline", title: t("empty.title"), hint: t("empty.hint") }}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.panel },
  grow: { flexGrow: 1 },
  soldOut: { opacity: 0.5 },
  words: { padding: space.md, gap: space.xs },
  action: { paddingHorizontal: space.md, paddingBottom: space.md },
});
