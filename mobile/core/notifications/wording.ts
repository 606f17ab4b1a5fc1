import { textFor, type AnnouncementKind } from "@business-messaging/contract";
import type { IconName } from "@/components/ui";
import { i18n } from "@/core/i18n";
import { navigate } from "@/core/navigation";
import type { Tone } from "@/core/theme";
import type english from "@/locales/en/notifications.json";
import type { RootState } from "@/store";
import type { Announcement } from "@/store/banner";

type Line = keyof typeof english.lines;

interface Look {
  icon: IconName;
  tone: Tone;
}

export interface Worded extends Look {
  title: string;
  body?: string;
}

const kinds: Record<AnnouncementKind, Look & { line: Line }> = {
  "message.channel": { icon: "chatbubbles", tone: "blue", line: "channel" },
  "message.targeted": { icon: "megaphone", tone: "violet", line: "targeted" },
  "message.reminder": { icon: "megaphone", tone: "amber", line: "reminder" },
  "message.mention": { icon: "at", tone: "blue", line: "mention" },
  "message.direct": { icon: "chatbubble", tone: "blue", line: "direct" },
  "ticket.created": { icon: "help-buoy", tone: "blue", line: "ticketCreated" },
  "ticket.assigned": { icon: "person-add", tone: "blue", line: "ticketAssigned" },
  "ticket.reply": { icon: "help-buoy", tone: "blue", line: "ticketReply" },
  "ticket.status": { icon: "checkmark-done", tone: "green", line: "ticketChanged" },
  "ticket.follow_up": { icon: "alarm", tone: "amber", line: "followUp" },
  "ticket.escalated": { icon: "alert-circle", tone: "red", line: "escalated" },
  "coins.awarded": { icon: "sparkles", tone: "amber", line: "celebrated" },
  "coins.granted": { icon: "sparkles", tone: "amber", line: "granted" },
  "order.updated": { icon: "bag-check", tone: "green", line: "orderChanged" },
  "account.code_issued": { icon: "key", tone: "neutral", line: "codeIssued" },
  "account.password_set": { icon: "key", tone: "neutral", line: "passwordSet" },
  "account.email_changed": { icon: "mail", tone: "neutral", line: "emailChanged" },
};

/** For a kind that only a newer server knows. */
const unknownKind: Look & { line: Line } = { icon: "notifications", tone: "neutral", line: "unknown" };

/** Lines that say more than their kind's own, by kind and one of its values. */
const exactLines: Record<string, Line> = {
  "ticket.reply 1": "ticketNote",
  "ticket.status open": "ticketOpen",
  "ticket.status in_progress": "ticketInProgress",
  "ticket.status waiting_requester": "ticketWaitsForYou",
  "ticket.status resolved": "ticketResolved",
  "ticket.status closed": "ticketClosed",
  "ticket.follow_up you": "ticketWaitsForYou",
  "ticket.follow_up requester": "followUpRequester",
  "order.updated fulfilled": "orderFulfilled",
  "order.updated cancelled": "orderCancelled",
};

export function wordAnnouncement(state: RootState, announcement: Announcement): Worded {
  const { kind, values, actorName = "", channelId = "", preview } = announcement;
  const { line, ...look } = kinds[kind] ?? unknownKind;
  const exactLine = exactLines[`${kind} ${values.waitingOn ?? values.status ?? values.internal}`];
  const replace = { ...values, name: actorName, channel: state.channels.byId[channelId]?.localName };
  // A mention can also be in a direct message or a ticket's thread, which have no name to give.
  const isUnplaced = kind === "message.mention" && (state.channels.byId[channelId]?.kind ?? "dm") === "dm";
  const title = i18n.t(`lines.${exactLine ?? (isUnplaced ? "mentionElsewhere" : line)}`, {
    ns: "notifications",
    replace,
  });
  const count = Number(values.amount ?? 0);
  const coins = count > 0 ? i18n.t("coinsAdded", { ns: "notifications", count }) : undefined;
  return { ...look, title, body: preview ? textFor(preview, state.session.user?.language ?? "") : coins };
}

/** Several at once are counted, with the newest as their sample. */
export function wordBanner(state: RootState, announcements: readonly Announcement[]): Worded | null {
  const newest = announcements.at(-1);
  if (!newest) return null;
  const worded = wordAnnouncement(state, newest);
  if (announcements.length === 1) return worded;
  const areMessages = announcements.every(({ kind }) => kind.startsWith("message."));
  const { title: label, body: value } = worded;
  return {
    ...worded,
    title: i18n.t(areMessages ? "severalMessages" : "several", {
      ns: "notifications",
      count: announcements.length,
    }),
    body: value ? i18n.t("labelWithValue", { label, value }) : label,
  };
}

export function openAnnouncement({ kind, ticketId, channelId, messageId }: Announcement): void {
  if (ticketId) navigate("Ticket", { ticketId });
  else if (kind.startsWith("coins.")) navigate("CoinHistory");
  else if (kind === "order.updated") navigate("Orders");
  else if (channelId) navigate("Conversation", { channelId, messageId });
  else navigate("Profile");
}

/** Opens their one place if they have one, and otherwise the list that holds them all. */
export function openBanner(announcements: readonly Announcement[]): void {
  const [first] = announcements;
  const places = new Set(announcements.map(({ ticketId, channelId, kind }) => ticketId ?? channelId ?? kind));
  if (first && places.size === 1) openAnnouncement(first);
  else navigate(announcements.every(({ kind }) => kind === "message.channel") ? "Chats" : "Notifications");
}
