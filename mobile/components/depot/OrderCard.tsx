import type { Order, OrderStatus } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Coins } from "@/components/coins/Coins";
import { Card, Pill, Row, Text, type IconName } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { useTheme, type Tone } from "@/core/theme";

const looks: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  placed: { tone: "amber", icon: "time-outline" },
  fulfilled: { tone: "green", icon: "checkmark-circle-outline" },
  cancelled: { tone: "red", icon: "close-circle-outline" },
};

export function OrderCard({
  order,
  buyer,
  children,
}: {
  order: Order;
  buyer?: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation("depot");
  const format = useFormat();
  const look = looks[order.status];
  const { tones } = useTheme();
  return (
    <Card style={{ borderTopWidth: 4, borderTopColor: tones[look.tone].text }}>
      <Row wrap style={styles.apart}>
        <Text variant="subtitle">{t("orders.number", { number: order.number })}</Text>
        <Pill {...look} label={t(`orders.status.${order.status}`)} />
      </Row>
      <View>
        {buyer && <Text variant="strong">{buyer}</Text>}
        {order.lines.map(({ localName, qty }, index) => (
          <Text key={index}>{t("orders.line", { quantity: format.number(qty), name: localName })}</Text>
        ))}
      </View>
      <Row wrap style={styles.apart}>
        <Text variant="caption" color="muted">
          {format.dateTime(order.createdAt)}
        </Text>
        <Coins amount={order.totalCoins} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: "space-between" } });
