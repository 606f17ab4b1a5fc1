import { chatLimits, type SendRequest } from "@business-messaging/contract";
import { toFlag } from "../db/columns";
import type { MessageRow } from "../db/tables/chat";
import type { Caller } from "../http/route";
import { newId } from "../platform/ids";
import { Refusal } from "../platform/refusal";
import type { Member } from "../roster/roster";
import type { Draft } from "./chat";
import type { ChatContext } from "./context";
import type { Conversation } from "./conversations";
import { findMentions } from "./mentions";
import { detailsOf, storeDetails, type MessageDetails } from "./message-rows";
import { resolveTarget } from "./targeting";
import { accessOf, membersOf, viewersOf, type Access } from "./visibility";

export type Outgoing = SendRequest & Draft;

/** A message that has passed every check, and lacks only its time. */
export interface Composed {
  row: MessageRow;
  details: MessageDetails;
  conversation: Conversation;
  access: Access;
  viewers: readonly Member[];
  seenThrough: Outgoing["seenThrough"];
}

/** What a batch looked up for its messages. */
export interface Surroundings {
  conversations: ReadonlyMap<string, Conversation>;
  originals: ReadonlyMap<string, MessageRow>;
  audiences: ReadonlyMap<string | null, ReadonlySet<string>>;
}

export const undeterminedLanguage = "und";
const visibleCharacter = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}]/u;

/** The text as it is stored. Half of a surrogate pair, which neither engine can keep, becomes U+FFFD. */
export function checkBody(body: string, max: number = chatLimits.messageLength): string {
  if (body.length > 2 * max || (body.length > max && [...body].length > max))
    throw new Refusal("message_too_long", { max });
  if (!visibleCharacter.test(body)) throw new Refusal("message_empty");
  return body.toWellFormed();
}

export function newMessageRow(
  fields: Pick<MessageRow, "channelId" | "senderId" | "kind"> & Partial<MessageRow>,
): MessageRow {
  const id = fields.id ?? newId();
  return {
    id,
    createdAt: 0,
    changedAt: null,
    clientId: id,
    body: "",
    sourceLang: undeterminedLanguage,
    internal: 0,
    audienceId: null,
    replyToId: null,
    details: null,
    editedAt: null,
    deletedAt: null,
    remindedAt: null,
    ...fields,
  };
}

export function mentionsIn(
  { roster }: Caller,
  conversation: Conversation,
  body: string,
): MessageDetails["mentions"] {
  return findMentions(roster, body, (user) => accessOf({ user, roster }, conversation) !== null);
}

function findOriginal(
  { user, roster }: Caller,
  conversation: Conversation,
  id: string,
  { originals, audiences }: Surroundings,
): MessageRow {
  const original = originals.get(id);
  const isVisible =
    original?.channelId === conversation.id &&
    viewersOf(roster, conversation, original, audiences.get(original.audienceId)).some(
      ({ id }) => id === user.id,
    );
  if (!isVisible) throw new Refusal("quote_not_found");
  return original;
}

/** Checks one send, and works out who will see it. Throws a Refusal. */
export function compose(
  { translations }: ChatContext,
  sender: Caller,
  outgoing: Outgoing,
  surroundings: Surroundings,
): Composed {
  const { user, roster } = sender;
  const { celebration, targetRoleIds = [], targetAreaId, replyToId } = outgoing;
  const conversation = surroundings.conversations.get(outgoing.channelId);
  const access = accessOf(sender, conversation);
  if (!conversation || !access || (celebration && conversation.kind === "ticket"))
    throw new Refusal("channel_not_found");
  const body = celebration && !visibleCharacter.test(outgoing.body) ? "" : checkBody(outgoing.body);
  if (conversation.kind === "dm" && membersOf(roster, conversation).length < 2)
    throw new Refusal("recipient_deactivated");
  if (outgoing.internal && !access.seesInternal) throw new Refusal("forbidden");
  const original = replyToId ? findOriginal(sender, conversation, replyToId, surroundings) : undefined;

  const id = newId();
  const details: MessageDetails = { celebration, mentions: mentionsIn(sender, conversation, body) };
  let audienceId = original?.audienceId ?? null;
  let audience = surroundings.audiences.get(audienceId);
  if (original && audienceId) {
    const { targetRoleIds, targetAreaId } = detailsOf(original);
    Object.assign(details, { targetRoleIds, targetAreaId });
  } else if (targetRoleIds.length > 0) {
    const { recipients, areaId } = resolveTarget(sender, conversation, { targetRoleIds, targetAreaId });
    if (recipients.length === 0) throw new Refusal("no_recipients");
    audienceId = id;
    audience = new Set([user.id, ...recipients.map((recipient) => recipient.id)]);
    details.targetRoleIds = [...new Set(targetRoleIds)];
    details.targetAreaId = areaId ?? undefined;
    details.asksConfirmation = outgoing.asksConfirmation || undefined;
  } else if (targetAreaId) throw new Refusal("required", { field: "targetRoleIds" });
  else if (outgoing.asksConfirmation) throw new Refusal("confirmation_needs_roles");

  const row = newMessageRow({
    id,
    channelId: conversation.id,
    senderId: user.id,
    clientId: outgoing.clientId.toWellFormed(),
    kind: celebration ? "celebration" : "text",
    body,
    sourceLang: body ? translations.detect(roster, body, user.language) : undeterminedLanguage,
    internal: toFlag(outgoing.internal || original?.internal === 1),
    audienceId,
    replyToId: original?.id ?? null,
    details: storeDetails(details),
  });
  const viewers = viewersOf(roster, conversation, row, audience);
  return { row, details, conversation, access, viewers, seenThrough: outgoing.seenThrough };
}
