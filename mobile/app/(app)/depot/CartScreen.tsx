import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Coins } from "@/components/coins/Coins";
import { CartLineCard } from "@/components/depot/CartLineCard";
import { Button, Card, EmptyState, Notice, Row, Screen, Text, toast } from "@/components/ui";
import { errorText } from "@/core/i18n";
import { navigate, replace } from "@/core/navigation";
import { space, useLayout } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { useCheckoutMutation } from "@/services/depot";
import { cartOrdered } from "@/store/cart";
import { selectIsOnline } from "@/store/connection";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

function Summary(): ReactNode {
  const { t } = useTranslation("depot");
  const dispatch = useAppDispatch();
  const { coinBalance } = useMe();
  const cart = useAppSelector((state) => state.cart);
  const isOnline = useAppSelector(selectIsOnline);
  const [checkout, { isLoading, error, originalArgs }] = useCheckoutMutation();
  const total = cart.lines.reduce((sum, line) => sum + line.qty * line.priceCoins, 0);

  async function placeOrder(): Promise<void> {
    const { data: order } = await checkout(cart);
    if (!order) return;
    dispatch(cartOrdered(cart));
    toast(t("cart.placed", { number: order.number }));
    replace("Orders");
  }

  return (
    <>
      <Row wrap style={styles.apart}>
        <Text color="muted">{t("balance")}</Text>
        <Coins amount={coinBalance} variant="strong" testID="balance" />
      </Row>
      <Row wrap style={styles.apart}>
        <Text variant="subtitle">{t("cart.total")}</Text>
        <Coins amount={total} variant="title" testID="total" />
      </Row>
      {total > coinBalance && !isLoading && (
        <Text color="danger">{t("cart.shortfall", { count: total - coinBalance })}</Text>
      )}
      {error && originalArgs?.clientId === cart.clientId && <Notice tone="red" text={errorText(error)} />}
      {!isOnline && <Notice tone="amber" text={t("offline")} />}
      <Button label={t("cart.checkout")} loading={isLoading} disabled={!isOnline} onPress={placeOrder} />
    </>
  );
}

export function CartScreen(): ReactNode {
  const { t } = useTranslation("depot");
  const { isWide } = useLayout();
  const lines = useAppSelector((state) => state.cart.lines);
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="cart-outline"
        title={t("cart.empty.title")}
        hint={t("cart.empty.hint")}
        action={{ label: t("cart.empty.action"), onPress: () => navigate("Depot") }}
      />
    );
  }
  return (
    <Screen width="wide" footer={!isWide && <Summary />}>
      <Row gap={space.lg} style={styles.columns}>
        <View style={styles.lines}>
          {lines.map((line) => (
            <CartLineCard key={line.itemId} line={line} />
          ))}
        </View>
        {isWide && (
          <Card style={styles.summary}>
            <Summary />
          </Card>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: "space-between" },
  columns: { alignItems: "flex-start" },
  lines: { flex: 1, gap: space.md },
  summary: { width: 360 },
});
