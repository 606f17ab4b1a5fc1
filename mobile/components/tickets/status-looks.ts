import type { TicketStatus } from "@business-messaging/contract";
import type { IconName } from "@/components/ui";
import type { Tone } from "@/core/theme";

export const progressSteps = 3;

/** `step` is how far along the progress bar is. */
export const statusLooks: Record<TicketStatus, { tone: Tone; icon: IconName; step: number }> = {
  open: { tone: "blue", icon: "radio-button-on", step: 1 },
  in_progress: { tone: "violet", icon: "construct-outline", step: 2 },
  waiting_requester: { tone: "amber", icon: "chatbubble-ellipses-outline", step: 2 },
  resolved: { tone: "green", icon: "checkmark-circle-outline", step: 3 },
  closed: { tone: "neutral", icon: "archive-outline", step: 3 },
};
