import type { Mention, NotificationKind } from "@business-messaging/contract";
import type { MessageRow } from "../db/tables/chat";
import type { Push } from "../notifications/push-gateway";
import type { Member } from "../roster/roster";
import type { Composed } from "./compose";
import type { Conversation } from "./conversations";

/** A notification about a message, for those of the users who did not send it. */
export function noticeOf(
  kind: NotificationKind,
  orgId: string,
  row: MessageRow,
  users: readonly Member[],
  at = row.createdAt,
): Push[] {
  const userIds = users.map(({ id }) => id).filter((id) => id !== row.senderId);
  const payload = {
    kind,
    orgId,
    channelId: row.channelId,
    messageId: row.id,
    actorId: row.senderId ?? undefined,
    at,
  };
  return userIds.length > 0 ? [{ userIds, payload }] : [];
}

/** Those who are mentioned and may see the message. */
export function mentionNotices(
  { orgId, kind, firstUserId }: Conversation,
  row: MessageRow,
  viewers: readonly Member[],
  mentions: readonly Mention[],
): Push[] {
  const mentioned = new Set(mentions.map(({ userId }) => userId));
  // A requester is told of every reply to their ticket as it is.
  if (kind === "ticket") mentioned.delete(firstUserId!);
  return noticeOf(
    "message.mention",
    orgId,
    row,
    viewers.filter(({ id }) => mentioned.has(id)),
  );
}

/** At most one for each person. */
export function noticesOf({ row, details, conversation, viewers }: Composed): Push[] {
  // The award sends its own.
  if (row.kind === "celebration") return [];
  if (row.audienceId === row.id) return noticeOf("message.targeted", conversation.orgId, row, viewers);
  if (conversation.kind === "dm") return noticeOf("message.direct", conversation.orgId, row, viewers);
  return details.mentions ? mentionNotices(conversation, row, viewers, details.mentions) : [];
}
