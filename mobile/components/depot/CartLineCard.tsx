import { depotLimits } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Coins } from "@/components/coins/Coins";
import { Card, IconButton, Notice, Row, Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { makeStyles, radius, space } from "@/core/theme";
import { useItemQuery } from "@/services/depot";
import { lineChanged, type CartLine } from "@/store/cart";
import { useAppDispatch } from "@/store/hooks";
import { ItemPicture } from "./ItemPicture";
import { Stock } from "./Stock";

/** A line as it was put in the cart, with whatever has changed about its item since. */
export function CartLineCard({ line }: { line: CartLine }): ReactNode {
  const { t } = useTranslation("depot");
  const { number } = useFormat();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { itemId, qty, priceCoins } = line;
  const item = useItemQuery(itemId).data;
  const name = item?.localName ?? line.name;
  const cannotBeHad = item && (item.archived || item.stock < qty);

  return (
    <Card style={cannotBeHad && styles.short}>
      <Row gap={space.md}>
        <ItemPicture imageUrl={item?.imageUrl} style={styles.picture} />
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          {item && <Stock item={item} wanted={qty} />}
          <Row wrap style={styles.amounts}>
            <Row gap={0}>
              <IconButton
                variant="soft"
                icon={qty === 1 ? "trash-outline" : "remove"}
                label={t(qty === 1 ? "cart.remove" : "cart.fewer", { name })}
                onPress={() => dispatch(lineChanged({ itemId, qty: qty - 1 }))}
              />
              <Text
                variant="subtitle"
                align="center"
                role="status"
                aria-label={t("cart.quantity", { number: number(qty) })}
                style={styles.quantity}
              >
                {number(qty)}
              </Text>
              <IconButton
                variant="soft"
                icon="add"
                label={t("cart.more", { name })}
                disabled={qty >= Math.min(item?.stock ?? Infinity, depotLimits.quantity)}
                onPress={() => dispatch(lineChanged({ itemId, qty: qty + 1 }))}
              />
            </Row>
            <Coins amount={qty * priceCoins} variant="strong" />
          </Row>
        </View>
      </Row>
      {item && item.priceCoins !== priceCoins && (
        <Notice
          tone="amber"
          text={t("cart.priceChanged", { before: number(priceCoins), now: number(item.priceCoins) })}
          action={{
            label: t("cart.acceptPrice"),
            onPress: () => dispatch(lineChanged({ itemId, priceCoins: item.priceCoins })),
          }}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  short: { borderColor: colors.danger },
  picture: { width: 80, borderRadius: radius.tile },
  words: { flex: 1, gap: space.xs },
  amounts: { justifyContent: "space-between" },
  quantity: { minWidth: 36 },
}));
