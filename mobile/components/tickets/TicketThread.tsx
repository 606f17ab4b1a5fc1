import type { Ticket } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Conversation } from "@/components/chat";
import { Card, Notice, Screen, Text } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { useTicketComposer } from "@/hooks/useTicketComposer";
import { selectIsOnline } from "@/store/connection";
import { useAppSelector } from "@/store/hooks";
import { selectHistory } from "@/store/messages";
import type { HeldTicket } from "@/store/tickets";
import { ClosedFooter } from "./ComposerAccessories";

/** Offline, for a ticket whose thread was never opened on this device. */
function RequestOnly({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation("tickets");
  return (
    <Screen>
      <Card>
        <Text variant="strong">{ticket.requesterName}</Text>
        <Text variant="message" selectable directionFrom={ticket.description}>
          {ticket.description}
        </Text>
      </Card>
      <Notice tone="neutral" icon="cloud-offline-outline" text={t("detail.threadOffline")} />
    </Screen>
  );
}

export function TicketThread({ ticket, messageId }: { ticket: HeldTicket; messageId?: string }): ReactNode {
  const { id, channelId, status } = ticket;
  const isOwn = ticket.requesterId === useMe().id;
  const composer = useTicketComposer(ticket);
  const isOutOfReach = useAppSelector(
    (state) => !selectIsOnline(state) && !selectHistory(state, channelId).loaded,
  );
  if (isOutOfReach) return <RequestOnly ticket={ticket} />;
  return (
    <Conversation
      channelId={channelId}
      messageId={messageId}
      read={ticket}
      composer={composer}
      footer={status === "closed" && <ClosedFooter ticketId={id} isOwn={isOwn} />}
    />
  );
}
