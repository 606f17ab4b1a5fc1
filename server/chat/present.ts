import type { Message, Quote, Translatable } from "@business-messaging/contract";
import type { MessageRow } from "../db/tables/chat";
import type { Caller } from "../http/route";
import { byId } from "../platform/collections";
import { toIso } from "../platform/clock";
import type { Roster } from "../roster/roster";
import type { ChatContext } from "./context";
import { detailsOf, loadMessages, sourceTextOf } from "./message-rows";

/**
 * Messages as the readers of one language get them. The caller has settled that they may see these. That covers the quotes
 * too, since a reply is never seen by more people than what it quotes.
 */
export async function presentMessages(
  { db, translations }: ChatContext,
  roster: Roster,
  rows: readonly MessageRow[],
  language: string,
  { justPosted = false } = {},
): Promise<Message[]> {
  const orgId = roster.organization.id;
  const originals = await loadMessages(
    db,
    rows.flatMap(({ replyToId }) => replyToId ?? []),
  );
  const toRead = [...byId([...originals.values(), ...(justPosted ? [] : rows)]).values()].filter(
    ({ body }) => body,
  );
  const read =
    toRead.length > 0
      ? await translations.read(
          toRead.map((row) => sourceTextOf(orgId, row)),
          language,
        )
      : [];
  const texts = new Map(toRead.map(({ id }, index) => [id, read[index]!]));

  const textOf = (row: MessageRow): Translatable =>
    row.body === ""
      ? { body: "", sourceLang: row.sourceLang, translations: {}, translationState: "not_needed" }
      : (texts.get(row.id) ?? translations.untranslated(sourceTextOf(orgId, row), language));
  const nameOf = ({ senderId }: MessageRow): string => roster.users.get(senderId ?? "")?.displayName ?? "";
  const quote = (row: MessageRow): Quote => ({
    id: row.id,
    senderId: row.senderId,
    senderName: nameOf(row),
    ...textOf(row),
    ...(row.deletedAt !== null && { deleted: true }),
  });

  return rows.map((row) => {
    const message: Message = {
      id: row.id,
      channelId: row.channelId,
      senderId: row.senderId,
      senderName: nameOf(row),
      clientId: row.clientId,
      kind: row.kind,
      status: "sent",
      createdAt: toIso(row.createdAt),
      version: row.changedAt ?? row.createdAt,
      ...textOf(row),
      ...detailsOf(row),
    };
    if (row.internal) message.internal = true;
    if (row.audienceId !== null && row.audienceId !== row.id) message.inheritsAudience = true;
    if (row.replyToId !== null) message.replyTo = quote(originals.get(row.replyToId)!);
    if (row.editedAt !== null) message.editedAt = toIso(row.editedAt);
    if (row.deletedAt !== null) message.deletedAt = toIso(row.deletedAt);
    return message;
  });
}

export function presentTo(
  context: ChatContext,
  { roster, user }: Caller,
  rows: readonly MessageRow[],
): Promise<Message[]> {
  return presentMessages(context, roster, rows, user.readsLanguage);
}
