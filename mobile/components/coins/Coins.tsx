import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "@/components/ui";
import type { TextVariant } from "@/core/theme/metrics";

/** An amount of coins, with the coin mark. */
export function Coins({
  amount,
  variant = "subtitle",
  testID,
}: {
  amount: number;
  variant?: TextVariant;
  testID?: string;
}): ReactNode {
  const { t } = useTranslation("coins");
  return (
    <Row gap={6}>
      <Icon name="sparkles" tone="amber" size={16} />
      <Text variant={variant} testID={testID} style={{ fontWeight: "800", flexShrink: 1 }}>
        {t("amount", { count: amount })}
      </Text>
    </Row>
  );
}
