import { useTranslation } from "react-i18next";
import { useFormat } from "@/core/i18n";
import { useWalletInfiniteQuery } from "@/services/coins";

/** What the member may still award this month, in words, once it is known. */
export function useAllowanceText(): string | undefined {
  const { t } = useTranslation("coins");
  const { number } = useFormat();
  const wallet = useWalletInfiniteQuery().data?.pages[0];
  return (
    wallet &&
    t("allowance", { remaining: number(wallet.remainingAllowance), cap: number(wallet.monthlyAwardCap) })
  );
}
