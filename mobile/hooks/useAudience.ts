import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";
import { errorText } from "@/core/i18n";
import { failureOf } from "@/services/api";
import { useAudiencePreviewQuery } from "@/services/chat-queries";
import type { Draft } from "@/store/drafts";

export type Target = Pick<Draft, "targetRoleIds" | "targetAreaId" | "asksConfirmation">;

export interface Audience {
  /** How many will receive the message, or why that cannot be said. */
  summary: string;
  /** The server would refuse the message. */
  isRefused: boolean;
  /** The area that it will be kept to, which for a leader with an area is their own. */
  targetAreaId?: string;
}

export function useAudience(channelId: string, { targetRoleIds, targetAreaId }: Target): Audience {
  const { t } = useTranslation("chat");
  const { currentData, error } = useAudiencePreviewQuery(
    targetRoleIds?.length ? { channelId, targetRoleIds, targetAreaId } : skipToken,
  );
  if (!targetRoleIds?.length) return { summary: t("target.everyone"), isRefused: false };
  if (error) {
    const isRefused = failureOf(error).code !== "unreachable";
    return { summary: isRefused ? errorText(error) : t("target.countedLater"), isRefused, targetAreaId };
  }
  if (!currentData) return { summary: t("target.counting"), isRefused: false, targetAreaId };
  const count = currentData.recipientCount;
  return {
    summary: count === 0 ? errorText({ code: "no_recipients" }) : t("target.recipients", { count }),
    isRefused: count === 0,
    targetAreaId: currentData.targetAreaId ?? undefined,
  };
}
