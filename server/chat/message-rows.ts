import type { Message } from "@business-messaging/contract";
import { sql } from "kysely";
import type { Json } from "../db/columns";
import type { Queries } from "../db/tables";
import type { MessageRow } from "../db/tables/chat";
import type { Caller } from "../http/route";
import { byId, chunked } from "../platform/collections";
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

const idsPerStatement = 2000;

/** By id, with no check of who may see them. */
export async function loadMessages(db: Queries, ids: Iterable<string>): Promise<Map<string, MessageRow>> {
  const rows: MessageRow[] = [];
  for (const chunk of chunked([...new Set(ids)], idsPerStatement))
    rows.push(...(await db.selectFrom("messages").selectAll().where("id", "in", chunk).execute()));
  return byId(rows);
}

/** The user ids in each audience that these messages have, by `audienceId`. */
export async function loadAudiences(
  db: Queries,
  messages: readonly Pick<MessageRow, "audienceId">[],
): Promise<Map<string | null, Set<string>>> {
  const audiences = new Map<string | null, Set<string>>();
  const ids = new Set(messages.flatMap(({ audienceId }) => audienceId ?? []));
  for (const id of ids) audiences.set(id, new Set());
  for (const chunk of chunked([...ids], idsPerStatement)) {
    const rows = await db
      .selectFrom("recipients")
      .select(["messageId", "userId"])
      .where("messageId", "in", chunk)
      .execute();
    for (const { messageId, userId } of rows) audiences.get(messageId)!.add(userId);
  }
  return audiences;
}

export interface VisibleMessage extends OpenConversation {
  row: MessageRow;
}

/** Those of the messages that the reader may see. */
export async function findVisible(
  db: Queries,
  reader: Caller,
  ids: readonly string[],
): Promise<VisibleMessage[]> {
  const visible: VisibleMessage[] = [];
  for (const chunk of chunked(ids, idsPerStatement)) {
    const rows = await db
      .selectFrom("messages")
      .selectAll()
      .where("id", "in", chunk)
      // Whether they see internal notes depends on the conversation, which is known only afterwards.
      .where(visibleTo({ userId: reader.user.id, seesInternal: sql.lit(1) }))
      .execute();
    const open = await openConversations(
      db,
      reader,
      rows.map(({ channelId }) => channelId),
    );
    for (const row of rows) {
      const place = open.get(row.channelId);
      if (place && row.internal <= place.access.seesInternal) visible.push({ row, ...place });
    }
  }
  return visible;
}

export async function requireVisible(db: Queries, reader: Caller, id: string): Promise<VisibleMessage> {
  return found((await findVisible(db, reader, [id]))[0]);
}
