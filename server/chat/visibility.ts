/**
 * The one rule for who may see a message: they may open its conversation, it is not an internal note hidden from them,
 * and they are in its audience if it has one. Queries ask it through `visibleTo`, and deliveries through `viewersOf`.
 */
import { sql, type Expression, type RawBuilder } from "kysely";
import { toFlag, type Flag } from "../db/columns";
import type { Queries } from "../db/tables";
import type { MessageRow } from "../db/tables/chat";
import type { Caller } from "../http/route";
import { groupBy } from "../platform/collections";
import { Refusal } from "../platform/refusal";
import type { Member, Roster } from "../roster/roster";
import { findConversations, type Conversation } from "./conversations";

/** One person's standing in a conversation that they may open. */
export interface Access {
  userId: string;
  channelId: string;
  seesInternal: Flag;
}

export function accessOf({ user, roster }: Caller, conversation: Conversation | undefined): Access | null {
  if (!conversation || !mayOpen(roster, conversation, user)) return null;
  return {
    userId: user.id,
    channelId: conversation.id,
    seesInternal: toFlag(seesInternal(conversation, user)),
  };
}

function mayOpen(roster: Roster, conversation: Conversation, user: Member): boolean {
  const channel = roster.structure.channels.get(conversation.id);
  return channel
    ? roster.isInChannel(channel, user)
    : membersOf(roster, conversation).some(({ id }) => id === user.id);
}

function seesInternal({ kind, firstUserId: requesterId }: Conversation, user: Member): boolean {
  return kind === "ticket" && user.id !== requesterId;
}

/** Everyone who may open a conversation. */
export function membersOf(roster: Roster, conversation: Conversation): readonly Member[] {
  const { id, kind, firstUserId, secondUserId, departmentId } = conversation;
  if (kind === "channel") {
    const channel = roster.structure.channels.get(id);
    return channel ? roster.membersOf(channel) : [];
  }
  if (kind === "dm") return roster.activeAmong([firstUserId!, secondUserId!]);
  return [
    ...new Set([
      ...roster.activeAmong([firstUserId!]),
      ...roster.activeAgents(departmentId!),
      ...roster.activeAdmins,
    ]),
  ];
}

/** Who may see a message. `audience` holds the user ids stored under its `audienceId`. */
export function viewersOf(
  roster: Roster,
  conversation: Conversation,
  { internal, audienceId }: Pick<MessageRow, "internal" | "audienceId">,
  audience?: ReadonlySet<string>,
): readonly Member[] {
  const members = membersOf(roster, conversation);
  if (!internal && !audienceId) return members;
  return members.filter(
    (user) => (!internal || seesInternal(conversation, user)) && (!audienceId || audience?.has(user.id)),
  );
}

type Reader = { [Field in "userId" | "seesInternal"]: Access[Field] | Expression<unknown> };

/** A condition on the `messages` of a conversation that the reader may open. */
export function visibleTo({ userId, seesInternal }: Reader): RawBuilder<boolean> {
  // A scalar subquery, because PostgreSQL may answer an `exists` by reading all of the reader's rows first.
  // A difference, because it may answer a plain comparison of `internal` by reading a whole index.
  return sql`(messages.internal - ${seesInternal} <= 0 and (messages."audienceId" is null or (
    select 1 from recipients where recipients."messageId" = messages."audienceId" and recipients."userId" = ${userId}
  ) = 1))`;
}

/** `visibleTo` across conversations, for a query that joins `conversations` and has only ones that the reader may be in. */
export function visibleAnywhereTo({ user, roster }: Caller): RawBuilder<boolean> {
  const isOthersThread = sql`(conversations.kind = 'ticket' and conversations."firstUserId" <> ${user.id})`;
  const departmentIds = roster.departmentsOf(user);
  const worksOnIt = user.isAdmin
    ? sql`true`
    : sql`conversations."departmentId" in (${sql.join(["", ...departmentIds])})`;
  const seesInternal = sql`case when ${isOthersThread} then 1 else 0 end`;
  return sql`((not ${isOthersThread} or ${worksOnIt}) and ${visibleTo({ userId: user.id, seesInternal })})`;
}

/** `visibleTo` for the reader on each row of `given`. */
export const visibleToGiven = visibleTo({
  userId: sql.ref("given.userId"),
  seesInternal: sql.ref("given.seesInternal"),
});

export const accessColumns = { userId: "text", channelId: "text", seesInternal: "bigint" } as const;

export interface OpenConversation {
  conversation: Conversation;
  access: Access;
}

/** Those of the conversations that the reader may open, by id. */
export async function openConversations(
  db: Queries,
  reader: Caller,
  ids: Iterable<string>,
): Promise<Map<string, OpenConversation>> {
  const open = new Map<string, OpenConversation>();
  for (const [id, conversation] of await findConversations(db, reader.roster, ids)) {
    const access = accessOf(reader, conversation);
    if (access) open.set(id, { conversation, access });
  }
  return open;
}

export async function openConversation(db: Queries, reader: Caller, id: string): Promise<OpenConversation> {
  const open = (await openConversations(db, reader, [id])).get(id);
  if (!open) throw new Refusal("channel_not_found");
  return open;
}

const languageGroups = new WeakMap<readonly Member[], Map<string, string[]>>();

/** User ids by the language they read. A channel's list is the same object until the roster changes, so it is grouped once. */
export function byLanguage(users: readonly Member[]): ReadonlyMap<string, readonly string[]> {
  let groups = languageGroups.get(users);
  if (!groups) {
    groups = new Map();
    for (const [language, readers] of groupBy(users, (user) => user.readsLanguage))
      groups.set(
        language,
        readers.map(({ id }) => id),
      );
    languageGroups.set(users, groups);
  }
  return groups;
}
