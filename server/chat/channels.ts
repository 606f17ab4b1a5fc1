import {
  type Channel,
  type ConversationSummary,
  type MemberPage,
  type Page,
  type PageQuery,
} from "@business-messaging/contract";
import { sql } from "kysely";
import { lookup } from "../db/lookup";
import { everyoneByName, searchByName } from "../directory/name-search";
import type { Caller } from "../http/route";
import { byId, groupBy } from "../platform/collections";
import { pageOf, readCursor } from "../platform/paging";
import { found, Refusal } from "../platform/refusal";
import { toPerson, type Roster } from "../roster/roster";
import type { ChatContext } from "./context";
import { channelConversation, directConversation, type Conversation } from "./conversations";
import { placeKey } from "./cursors";
import { loadMessages } from "./message-rows";
import { presentMessages } from "./present";
import { loadReadStates } from "./read-states";
import {
  accessOf,
  membersOf,
  openConversation,
  openConversations,
  type OpenConversation,
} from "./visibility";

type Summary = ConversationSummary & Pick<Channel, "awaitingConfirmation">;

const selectAwaiting = lookup("userId", (slots, db) =>
  db
    .selectFrom("recipients")
    .select(["messageId", "userId", "channelId", "createdAt"])
    .where("awaiting", "=", sql.lit(1))
    .where(slots.isAmong("userId", (userIds) => userIds)),
);

/** For readers of one language, in order, in a fixed number of queries. */
async function loadSummaries(
  context: ChatContext,
  roster: Roster,
  places: readonly OpenConversation[],
  language: string,
): Promise<Summary[]> {
  if (places.length === 0) return [];
  const readers = places.map(({ access }) => access);
  const states = await loadReadStates(context, readers);
  const inChannels = places.flatMap(({ conversation, access }) =>
    conversation.kind === "channel" ? access.userId : [],
  );
  const awaiting = await selectAwaiting(context.db, [...new Set(inChannels)]);
  const pinned = groupBy(
    awaiting.sort((a, b) => a.createdAt - b.createdAt),
    placeKey,
  );
  const pinnedIds = readers.map(
    (reader) => pinned.get(placeKey(reader))?.map(({ messageId }) => messageId) ?? [],
  );
  const rows = await loadMessages(context.db, [
    ...states.flatMap(({ lastMessageId }) => lastMessageId ?? []),
    ...pinnedIds.flat(),
  ]);
  const messages = byId(await presentMessages(context, roster, [...rows.values()], language));
  return states.map(({ state, lastMessageId }, index) => ({
    ...state,
    lastMessage: lastMessageId === null ? null : messages.get(lastMessageId)!,
    awaitingConfirmation: pinnedIds[index]!.map((id) => messages.get(id)!),
  }));
}

export async function summarize(
  context: ChatContext,
  reader: Caller,
  channelIds: readonly string[],
): Promise<Map<string, ConversationSummary>> {
  const places = [...(await openConversations(context.db, reader, channelIds)).values()];
  const summaries = await loadSummaries(context, reader.roster, places, reader.user.readsLanguage);
  return new Map(
    summaries.map(({ awaitingConfirmation: _, ...summary }, index) => [
      places[index]!.conversation.id,
      summary,
    ]),
  );
}

/** Channels and direct messages as readers of one language get them, in order. */
export async function describeChannels(
  context: ChatContext,
  roster: Roster,
  places: readonly OpenConversation[],
  language: string,
): Promise<Channel[]> {
  const summaries = await loadSummaries(context, roster, places, language);
  const adminMade = new Set(
    places.flatMap(({ conversation }) => roster.structure.channels.get(conversation.id) ?? []),
  );
  const named = byId(await context.translations.withLocalNames([...adminMade], language));
  return places.map(({ conversation, access }, index) => {
    const { id, orgId, kind, firstUserId, secondUserId } = conversation;
    const counts = { ...summaries[index]!, memberCount: membersOf(roster, conversation).length };
    const channel = named.get(id);
    if (channel) return { ...channel, ...counts };
    const memberIds = [firstUserId, secondUserId].filter((userId) => userId !== null);
    const name =
      kind === "dm"
        ? roster.users.get(memberIds.find((userId) => userId !== access.userId)!)!.displayName
        : "";
    const audience = { audienceRoleIds: [], audienceLocationIds: [], memberIds };
    return {
      id,
      orgId,
      name,
      localName: name,
      kind: kind === "dm" ? kind : "ticket",
      ...audience,
      ...counts,
    };
  });
}

export async function readChannel(context: ChatContext, reader: Caller, channelId: string): Promise<Channel> {
  const place = await openConversation(context.db, reader, channelId);
  return (await describeChannels(context, reader.roster, [place], reader.user.readsLanguage))[0]!;
}

const selectDirectOf = lookup("userId", (slots, db) => {
  const where = (column: "firstUserId" | "secondUserId") =>
    db
      .selectFrom("conversations")
      .selectAll()
      .select(`${column} as userId`)
      .where(slots.isAmong(column, (userIds) => userIds))
      .where("secondUserId", "is not", null);
  return where("firstUserId").unionAll(where("secondUserId"));
});

/** In order of id, which new messages cannot shift between one page and the next. */
export async function listChannels(
  context: ChatContext,
  reader: Caller,
  query: PageQuery,
): Promise<Page<Channel>> {
  const { user, roster } = reader;
  const [after = ""] = readCursor(query.cursor, ["string"]) ?? [];
  const direct = await selectDirectOf(context.db, [user.id]);
  const all: Conversation[] = [
    ...roster.channelsOf(user).map(({ id }) => channelConversation(user.orgId, id)),
    ...direct,
  ];
  const rest = all.filter(({ id }) => id > after).sort((a, b) => (a.id < b.id ? -1 : 1));
  const { items, nextCursor } = pageOf(rest, query.limit, ({ id }) => [id]);
  // A direct message opened by someone newer than this request's roster waits for its own event.
  const places = items
    .filter(({ firstUserId, secondUserId }) =>
      [firstUserId, secondUserId].every((id) => !id || roster.users.has(id)),
    )
    .map((conversation) => ({ conversation, access: accessOf(reader, conversation)! }));
  return { items: await describeChannels(context, roster, places, user.readsLanguage), nextCursor };
}

export async function openDirectMessage(
  context: ChatContext,
  caller: Caller,
  otherId: string,
): Promise<Channel> {
  const { user, roster } = caller;
  const other = found(roster.users.get(otherId));
  if (other.id === user.id) throw new Refusal("dm_with_self");
  const conversation = directConversation(user.orgId, [user.id, other.id]);
  await context.transact(async (tx) => {
    const created = await tx.db
      .insertInto("conversations")
      .values({ ...conversation, clock: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!created) return;
    if (!other.active) throw new Refusal("recipient_deactivated");
    tx.publish({ type: "chat.summaries", change: "channel", orgId: user.orgId, channelId: conversation.id });
  });
  return readChannel(context, caller, conversation.id);
}

export async function listMembers(
  { db }: ChatContext,
  reader: Caller,
  channelId: string,
  query: PageQuery,
): Promise<MemberPage> {
  const { conversation } = await openConversation(db, reader, channelId);
  const members = new Set(membersOf(reader.roster, conversation));
  const { items, nextCursor } = searchByName(everyoneByName(reader.roster), query, {
    where: (user) => members.has(user),
  });
  return { items: items.map(toPerson), nextCursor, total: members.size };
}
