import type { Ticket } from "@business-messaging/contract";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ComposerOptions } from "@/components/chat";
import { ComposerModes, RequesterPrompt, type ComposerMode } from "@/components/tickets/ComposerAccessories";
import { ticketsApi } from "@/services/tickets";
import { draftChanged, selectDraft } from "@/store/drafts";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useMe } from "./useMe";

/** A plain reply goes through the outbox like any message. A question or an internal note is sent at once, or not at all. */
export function useTicketComposer(ticket: Ticket): ComposerOptions {
  const { t } = useTranslation("tickets");
  const { id: ticketId, channelId, requesterName: name } = ticket;
  const me = useMe();
  const dispatch = useAppDispatch();
  const [addNote] = ticketsApi.useAddNoteMutation();
  // A note has a draft of its own, so that one left unfinished can never be sent as a reply.
  const noteDraftId = `${channelId}:note`;
  const hasNoteDraft = useAppSelector((state) => selectDraft(state, noteDraftId).body !== "");
  const [mode, setMode] = useState<ComposerMode>(hasNoteDraft ? "note" : "reply");
  const attempt = useRef({ of: "", clientId: "" });

  if (ticket.requesterId === me.id) return { accessory: <RequesterPrompt ticket={ticket} /> };

  function switchTo(next: ComposerMode): void {
    setMode(next);
    if (next !== "note" || hasNoteDraft) return;
    // What was being typed comes along, which is safe in this direction only.
    dispatch((_, getState) => {
      dispatch(draftChanged({ channelId: noteDraftId, body: selectDraft(getState(), channelId).body }));
      dispatch(draftChanged({ channelId, body: "" }));
    });
  }

  async function send(body: string): Promise<void> {
    // Trying the same text again keeps its clientId, in case only the answer was lost.
    if (attempt.current.of !== mode + body) attempt.current = { of: mode + body, clientId: randomUUID() };
    const { clientId } = attempt.current;
    await addNote({
      ticketId,
      clientId,
      body,
      internal: mode === "note",
      asksForAnswer: mode === "ask",
    }).unwrap();
    attempt.current = { of: "", clientId: "" };
    setMode((current) => (current === "ask" ? "reply" : current));
  }

  return {
    accessory: <ComposerModes mode={mode} onChange={switchTo} />,
    placeholder: t(`compose.${mode}Placeholder`, { name }),
    ...(mode !== "reply" && { onSend: send }),
    ...(mode === "note" && { tone: "note", draftId: noteDraftId }),
  };
}
