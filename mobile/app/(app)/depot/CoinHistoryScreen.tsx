import type { CoinReason } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Balance } from "@/components/coins/Balance";
import { Card, ListRow, QueryList, Text, type IconName } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import type { Tone } from "@/core/theme";
import { useAllowanceText } from "@/hooks/useAllowanceText";
import { useWalletInfiniteQuery } from "@/services/coins";

const looks: Record<CoinReason, { icon: IconName; tone: Tone }> = {
  award: { icon: "trophy", tone: "amber" },
  grant: { icon: "sparkles", tone: "violet" },
  purchase: { icon: "bag-handle", tone: "blue" },
  refund: { icon: "arrow-undo", tone: "green" },
};

export function CoinHistoryScreen(): ReactNode {
  const { t } = useTranslation("coins");
  const format = useFormat();
  const wallet = useWalletInfiniteQuery();
  const allowance = useAllowanceText();
  return (
    <QueryList
      query={wallet}
      width="form"
      header={
        <Card>
          <Balance />
          {allowance && <Text color="muted">{allowance}</Text>}
        </Card>
      }
      renderItem={({ reason, actorName, amount, createdAt }) => (
        <Card flush>
          <ListRow
            {...looks[reason]}
            title={t(`history.${reason}`, { name: actorName })}
            subtitle={format.dateTime(createdAt)}
            trailing={<Text variant="subtitle">{(amount > 0 ? "+" : "") + format.number(amount)}</Text>}
          />
        </Card>
      )}
      empty={{ icon: "sparkles-outline", title: t("history.empty.title"), hint: t("history.empty.hint") }}
    />
  );
}
