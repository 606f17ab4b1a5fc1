import { previewOf, type AppNotification, type Message } from "@business-messaging/contract";
import type { Chat } from "../chat/chat";
import type { Caller } from "../http/route";
import { toIso } from "../platform/clock";
import type { Notice } from "./push-gateway";

function distinct(ids: readonly (string | null)[]): string[] {
  return [...new Set(ids)].filter((id) => id !== null);
}

/** Those of the notices whose message or conversation the reader may see now, in the reader's language. */
export async function present(
  chat: Chat,
  reader: Caller,
  notices: readonly Notice[],
): Promise<AppNotification[]> {
  const messageIds = distinct(notices.map((notice) => notice.messageId));
  const channelIds = distinct(notices.map((notice) => (notice.messageId ? null : notice.channelId)));
  const [messages, channels] = await Promise.all([
    messageIds.length > 0 ? chat.readMessages(reader, messageIds) : null,
    channelIds.length > 0 ? chat.summarize(reader, channelIds) : null,
  ]);
  return notices.flatMap((notice) => {
    const message = notice.messageId ? messages?.get(notice.messageId) : undefined;
    const isVisible = notice.messageId
      ? message && !message.deletedAt
      : !notice.channelId || channels?.has(notice.channelId);
    return isVisible ? toNotification(reader, notice, message) : [];
  });
}

export function toNotification({ roster }: Caller, notice: Notice, message?: Message): AppNotification {
  return {
    id: notice.id,
    kind: notice.kind,
    createdAt: toIso(notice.createdAt),
    readAt: toIso(notice.readAt),
    actorName: notice.actorId ? roster.users.get(notice.actorId)?.displayName : message?.senderName,
    channelId: notice.channelId ?? message?.channelId,
    messageId: notice.messageId ?? undefined,
    ticketId: notice.ticketId ?? undefined,
    values: JSON.parse(notice.details),
    preview: message && previewOf(message),
  };
}
