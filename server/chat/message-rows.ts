import type { Message } from "@business-messaging/contract";
import { sql } from "kysely";
import type { Json } from "../db/columns";
import { lookup } from "../db/lookup";
import { statement, type Slots } from "../db/statement";
import type { Queries } from "../db/tables";
import type { MessageRow } from "../db/tables/chat";
import type { Caller } from "../http/route";
import { byId } from "../platform/collections";
import { found } from "../platform/refusal";
import type { SourceText } from "../translation/translations";
import { openConversations, visibleTo, type OpenConversation } from "./visibility";

export type MessageDetails = Pick<
  Message,
  "targetRoleIds" | "targetAreaId" | "asksConfirmation" | "system" | "celebration" | "mentions" | "reactions"
>;

export function detailsOf({ details }: MessageRow): MessageDetails {
  return details === null ? {} : JSON.parse(details);
}

export function storeDetails(details: MessageDetails): Json | null {
  const json = JSON.stringify(details);
  return json === "{}" ? null : json;
}

export function sourceTextOf(orgId: string, { id, body, sourceLang, channelId }: MessageRow): SourceText {
  return { kind: "message", textId: id, orgId, body, sourceLang, lane: channelId };
}

const selectMessages = lookup("id", (slots, db) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where(slots.isAmong("id", (ids) => ids)),
);

/** By id, with no check of who may see them. */
export async function loadMessages(db: Queries, ids: Iterable<string>): Promise<Map<string, MessageRow>> {
  return byId(await selectMessages(db, [...ids]));
}

const selectAudiences = lookup("messageId", (slots, db) =>
  db
    .selectFrom("recipients")
    .select(["messageId", "userId"])
    .where(slots.isAmong("messageId", (ids) => ids)),
);

/** The user ids in each audience that these messages have, by `audienceId`. */
export async function loadAudiences(
  db: Queries,
  messages: readonly Pick<MessageRow, "audienceId">[],
): Promise<Map<string | null, Set<string>>> {
  const ids = messages.flatMap(({ audienceId }) => audienceId ?? []);
  const audiences = new Map<string | null, Set<string>>(ids.map((id) => [id, new Set()]));
  for (const { messageId, userId } of await selectAudiences(db, ids)) audiences.get(messageId)!.add(userId);
  return audiences;
}

export interface VisibleMessage extends OpenConversation {
  row: MessageRow;
}

const selectAddressedTo = statement((slots: Slots<{ ids: readonly string[]; userId: string }>, db) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where(slots.isAmong("id", ({ ids }) => ids))
    // Whether they see internal notes depends on the conversation, which is known only afterwards.
    .where(visibleTo({ userId: slots.value(({ userId }) => userId), seesInternal: sql.lit(1) })),
);

/** Those of the messages that the reader may see. */
export async function findVisible(
  db: Queries,
  reader: Caller,
  ids: readonly string[],
): Promise<VisibleMessage[]> {
  const rows = ids.length > 0 ? await selectAddressedTo(db, { ids, userId: reader.user.id }) : [];
  const open = await openConversations(
    db,
    reader,
    rows.map(({ channelId }) => channelId),
  );
  return rows.flatMap((row) => {
    const place = open.get(row.channelId);
    return place && row.internal <= place.access.seesInternal ? { row, ...place } : [];
  });
}

export async function requireVisible(db: Queries, reader: Caller, id: string): Promise<VisibleMessage> {
  return found((await findVisible(db, reader, [id]))[0]);
}
