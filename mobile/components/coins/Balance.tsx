import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { Coins } from "./Coins";

export function Balance(): ReactNode {
  const { t } = useTranslation("depot");
  return (
    <View style={{ flexGrow: 1 }}>
      <Text variant="label" color="muted">
        {t("balance")}
      </Text>
      <Coins amount={useMe().coinBalance} variant="title" testID="balance" />
    </View>
  );
}
