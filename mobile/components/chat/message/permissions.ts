import type { ChannelKind, Message, User } from "@business-messaging/contract";

/** Only the sender of a targeted message sees who has read it. */
export function hasReach(message: Message, myId: string): boolean {
  return message.senderId === myId && Boolean(message.targetRoleIds) && !message.inheritsAudience;
}

export type MessageAction = "reply" | "copy" | "request" | "reach" | "languages" | "edit" | "delete";

/** What to offer on a message, in order. The server checks each again. */
export function actionsOn(
  message: Message,
  me: Pick<User, "id" | "isAdmin">,
  kind: ChannelKind | undefined,
  isReadOnly: boolean,
): MessageAction[] {
  const isOwn = message.senderId === me.id;
  const isText = message.kind === "text";
  // A ticket's thread is a record of what was said.
  const isChangeable = isText && !isReadOnly && kind !== "ticket";
  const isChannel = kind === "role" || kind === "location";
  const offered: Record<MessageAction, boolean> = {
    reply: kind !== "ticket" && !isReadOnly,
    copy: message.body !== "",
    request: isText && kind !== "ticket",
    reach: hasReach(message, me.id),
    languages: isOwn && isText && kind !== "ticket",
    edit: isChangeable && isOwn,
    delete: isChangeable && (isOwn || (me.isAdmin && isChannel)),
  };
  return (Object.keys(offered) as MessageAction[]).filter((action) => offered[action]);
}
