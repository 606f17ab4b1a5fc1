import { sql } from "kysely";
import type { BusEvent } from "../db/bus";
import { toFlag } from "../db/columns";
import { statement, type Slots } from "../db/statement";
import type { MessageRow, RecipientRow } from "../db/tables/chat";
import type { Transaction } from "../db/transaction";
import { byId, groupBy } from "../platform/collections";
import { Refusal } from "../platform/refusal";
import type { Roster } from "../roster/roster";
import type { Posted, SystemLineDraft } from "./chat";
import { compose, newMessageRow, type Composed, type Outgoing } from "./compose";
import type { ChatContext } from "./context";
import { findConversations, takeTimes, type Conversation } from "./conversations";
import { moveSendersCursors } from "./cursors";
import { contentsAtHand } from "./events";
import { loadAudiences, loadMessages, sourceTextOf, storeDetails } from "./message-rows";
import { noticesOf } from "./notices";
import { byLanguage } from "./visibility";

export interface Send {
  userId: string;
  outgoing: Outgoing;
}

const newMessageColumns = {
  id: "text",
  channelId: "text",
  createdAt: "bigint",
  senderId: "text",
  clientId: "text",
  kind: "text",
  body: "text",
  sourceLang: "text",
  internal: "bigint",
  audienceId: "text",
  replyToId: "text",
  details: "text",
} as const;

const recipientColumns = {
  messageId: "text",
  userId: "text",
  senderId: "text",
  channelId: "text",
  createdAt: "bigint",
  unread: "bigint",
  awaiting: "bigint",
  confirmed: "bigint",
} as const;

/** Asked under the conversation's lock, since an empty channel may have been deleted after the roster was read. */
const hasConversation = sql<boolean>`coalesce(
  (select 1 from channels where channels.id = given."channelId"),
  (select 1 from conversations where conversations.id = given."channelId" and conversations.kind <> 'channel')) = 1`;

const insertNewMessages = statement((slots: Slots<MessageRow[]>, db) =>
  slots
    .insertGiven(db, "messages", (rows) => rows, newMessageColumns, hasConversation)
    .onConflict((conflict) => conflict.columns(["senderId", "clientId"]).doNothing())
    .returning("id"),
);

const insertRecipients = statement((slots: Slots<RecipientRow[]>, db) =>
  slots.insertGiven(db, "recipients", (rows) => rows, recipientColumns),
);

/** Gives each row its time, and answers with those stored: a clientId that its sender has used before is passed over. */
export async function insertMessages<Entry extends { row: MessageRow; conversation: Conversation }>(
  context: Pick<ChatContext, "clock">,
  tx: Transaction,
  entries: readonly Entry[],
): Promise<Entry[]> {
  if (entries.length === 0) return [];
  const times = await takeTimes(
    context,
    tx,
    entries.map(({ conversation }) => conversation),
  );
  const rows = entries.map(({ row }, index) => Object.assign(row, { createdAt: times[index]! }));
  const stored = byId(await insertNewMessages(tx.db, rows));
  return entries.filter(({ row }) => stored.has(row.id));
}

async function storeAudiences(tx: Transaction, stored: readonly Composed[]): Promise<void> {
  for (const { row, details, viewers, conversation } of stored) {
    if (row.audienceId !== row.id) continue;
    const { id: messageId, senderId, channelId, createdAt } = row;
    const audience = viewers.map(({ id: userId }): RecipientRow => {
      const unread = toFlag(userId !== senderId);
      const awaiting = details.asksConfirmation ? unread : 0;
      return { messageId, userId, senderId: senderId!, channelId, createdAt, unread, awaiting, confirmed: 0 };
    });
    await insertRecipients(tx.db, audience);
    const userIds = audience.filter(({ awaiting }) => awaiting).map(({ userId }) => userId);
    if (userIds.length > 0)
      tx.publish({
        type: "chat.summaries",
        change: "channel",
        orgId: conversation.orgId,
        channelId,
        userIds,
      });
  }
}

function announce(
  tx: Transaction,
  roster: Roster,
  stored: readonly Pick<Composed, "row" | "conversation">[],
  caughtUp?: ReadonlySet<string>,
): void {
  const event: BusEvent<"chat.messages"> = {
    type: "chat.messages",
    change: "posted",
    orgId: roster.organization.id,
    messages: stored.map(({ row: { id, channelId } }) => ({
      id,
      channelId,
      caughtUp: caughtUp?.has(id) || undefined,
    })),
  };
  contentsAtHand.set(event, {
    roster,
    rows: byId(stored.map(({ row }) => row)),
    conversations: byId(stored.map(({ conversation }) => conversation)),
  });
  tx.publish(event);
}

type PostedRow = Pick<MessageRow, "id" | "channelId" | "senderId" | "createdAt" | "internal">;

function toPosted({ id, channelId, senderId, createdAt, internal }: PostedRow, duplicate: boolean): Posted {
  return { id, channelId, senderId: senderId!, createdAt, internal: internal === 1, duplicate };
}

/** What was stored earlier under each send's clientId. */
async function findEarlier(tx: Transaction, sends: readonly Send[]): Promise<Map<Send, Posted>> {
  const earlier = new Map<Send, Posted>();
  for (const [userId, own] of groupBy(sends, (send) => send.userId)) {
    const byClientId = groupBy(own, ({ outgoing }) => outgoing.clientId.toWellFormed());
    const rows = await tx.db
      .selectFrom("messages")
      .select(["id", "channelId", "senderId", "createdAt", "internal", "clientId"])
      .where("senderId", "=", userId)
      .where("clientId", "in", [...byClientId.keys()])
      .execute();
    for (const row of rows)
      for (const send of byClientId.get(row.clientId)!) earlier.set(send, toPosted(row, true));
  }
  return earlier;
}

/** Stores any number of one organization's sends, in order. Ordinary ones cost three statements between them. */
export async function postMessages(
  context: ChatContext,
  tx: Transaction,
  roster: Roster,
  sends: readonly Send[],
): Promise<(Posted | Refusal)[]> {
  const conversations = await findConversations(
    tx.db,
    roster,
    sends.map(({ outgoing }) => outgoing.channelId),
  );
  const originals = await loadMessages(
    tx.db,
    sends.flatMap(({ outgoing }) => outgoing.replyToId ?? []),
  );
  const surroundings = {
    conversations,
    originals,
    audiences: await loadAudiences(tx.db, [...originals.values()]),
  };
  const checked = sends.map(({ userId, outgoing }): Composed | Refusal => {
    try {
      return compose(context, { user: roster.users.get(userId)!, roster }, outgoing, surroundings);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });

  const stored = await insertMessages(
    context,
    tx,
    checked.filter((each): each is Composed => !(each instanceof Refusal)),
  );
  if (stored.length > 0) {
    await storeAudiences(tx, stored);
    const owed = stored
      .filter(({ row }) => row.body)
      .map(({ row, viewers }) => ({
        ...sourceTextOf(roster.organization.id, row),
        languages: [...byLanguage(viewers).keys()],
      }));
    await context.translations.owe(tx, owed, "live");
    announce(tx, roster, stored, await moveSendersCursors(context, tx, stored));
    const notices = stored.flatMap(noticesOf);
    if (notices.length > 0) await context.push.send(tx, notices);
  }

  // A retry is answered as the first attempt was, even where the checks would refuse it now.
  const isStored = new Set<Composed | Refusal>(stored);
  const earlier = await findEarlier(
    tx,
    sends.filter((_, index) => !isStored.has(checked[index]!)),
  );
  return checked.map((each, index) => {
    if (each instanceof Refusal) return earlier.get(sends[index]!) ?? each;
    if (isStored.has(each)) return toPosted(each.row, false);
    return earlier.get(sends[index]!) ?? new Refusal("channel_not_found");
  });
}

export async function postSystemLines(
  context: ChatContext,
  tx: Transaction,
  drafts: readonly SystemLineDraft[],
): Promise<void> {
  for (const [orgId, lines] of groupBy(drafts, (draft) => draft.orgId)) {
    const roster = await context.rosters.current(orgId, tx);
    const conversations = await findConversations(
      tx.db,
      roster,
      lines.map(({ channelId }) => channelId),
    );
    const entries = lines.map(({ channelId, actorId, line, internal }) => {
      const conversation = conversations.get(channelId);
      if (!conversation) throw new Refusal("channel_not_found");
      const details = storeDetails({ system: line });
      const row = newMessageRow({
        channelId,
        senderId: actorId,
        kind: "system",
        internal: toFlag(internal),
        details,
      });
      return { row, conversation };
    });
    announce(tx, roster, await insertMessages(context, tx, entries));
  }
}
