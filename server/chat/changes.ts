import { coinLimits, type ReactionEmoji } from "@business-messaging/contract";
import { statement, type Slots } from "../db/statement";
import type { MessageRow } from "../db/tables/chat";
import type { Transaction } from "../db/transaction";
import type { Caller } from "../http/route";
import { byId, groupBy } from "../platform/collections";
import { Refusal } from "../platform/refusal";
import type { SettledText } from "../translation/translations";
import { checkBody, mentionsIn, undeterminedLanguage } from "./compose";
import type { ChatContext } from "./context";
import { channelConversation, takeTimes, type Conversation } from "./conversations";
import type { MessageChange } from "./events";
import {
  detailsOf,
  loadAudiences,
  loadMessages,
  requireVisible,
  sourceTextOf,
  storeDetails,
} from "./message-rows";
import { mentionNotices } from "./notices";
import { byLanguage, viewersOf } from "./visibility";

const setVersions = statement((slots: Slots<{ id: string; version: number }[]>, db) =>
  db
    .updateTable("messages")
    .from(slots.given((versions) => versions, { id: "text", version: "bigint" }))
    .set((row) => ({ changedAt: row.ref("given.version") }))
    .whereRef("messages.id", "=", "given.id"),
);

/** Gives messages a new version, so that catch-up brings them, and tells their readers. */
async function touch(
  context: ChatContext,
  tx: Transaction,
  orgId: string,
  messages: MessageChange[],
): Promise<void> {
  if (messages.length === 0) return;
  // Their conversations' rows exist, so only the ids matter.
  const times = await takeTimes(
    context,
    tx,
    messages.map(({ channelId }) => channelConversation(orgId, channelId)),
  );
  await setVersions(
    tx.db,
    messages.map(({ id }, index) => ({ id, version: times[index]! })),
  );
  tx.publish({ type: "chat.messages", change: "changed", orgId, messages });
}

const selectWithReplies = statement((slots: Slots<string[]>, db) => {
  const among = (column: string) =>
    db
      .selectFrom("messages")
      .select(["id", "channelId", "replyToId", "body"])
      .where(slots.isAmong(column, (ids) => ids));
  return among("id").union(among("replyToId"));
});

/** What to store in a message, or null to leave it as it is. */
type Revise = (
  tx: Transaction,
  row: MessageRow,
  conversation: Conversation,
) => Promise<Partial<MessageRow> | null>;

/** Changes one message under its conversation's lock, so that `revise` sees the latest row and no change is lost. */
function reviseMessage(
  context: ChatContext,
  caller: Caller,
  messageId: string,
  revise: Revise,
): Promise<MessageRow> {
  return context.transact(async (tx) => {
    const { conversation } = await requireVisible(tx.db, caller, messageId);
    const [changedAt] = await takeTimes(context, tx, [conversation]);
    const row = (await loadMessages(tx.db, [messageId])).get(messageId)!;
    const changes = await revise(tx, row, conversation);
    if (!changes) return row;
    await tx.db
      .updateTable("messages")
      .set({ ...changes, changedAt })
      .where("id", "=", messageId)
      .execute();
    const { orgId, id: channelId } = conversation;
    tx.publish({ type: "chat.messages", change: "changed", orgId, messages: [{ id: messageId, channelId }] });
    if ("body" in changes) {
      const replies = (await selectWithReplies(tx.db, [messageId])).filter(({ id }) => id !== messageId);
      await touch(
        context,
        tx,
        orgId,
        replies.map(({ id }) => ({ id, channelId })),
      );
    }
    return { ...row, ...changes, changedAt: changedAt! };
  });
}

/** A ticket's thread is a record, and so is what the server said. */
function refuseIfRecord(row: MessageRow, conversation: Conversation): void {
  if (row.kind === "system" || conversation.kind === "ticket") throw new Refusal("message_not_editable");
}

export function editMessage(
  context: ChatContext,
  caller: Caller,
  messageId: string,
  typed: string,
): Promise<MessageRow> {
  const { translations, push, clock } = context;
  const { user, roster } = caller;
  return reviseMessage(context, caller, messageId, async (tx, row, conversation) => {
    if (row.senderId !== user.id) throw new Refusal("not_your_message");
    refuseIfRecord(row, conversation);
    if (row.deletedAt !== null) throw new Refusal("message_deleted");
    const body = checkBody(typed, row.kind === "celebration" ? coinLimits.awardMessageLength : undefined);
    if (body === row.body) return null;

    const before = detailsOf(row);
    const mentions = mentionsIn(caller, conversation, body);
    const text = { body, sourceLang: translations.detect(roster, body, user.language) };
    const viewers = viewersOf(
      roster,
      conversation,
      row,
      (await loadAudiences(tx.db, [row])).get(row.audienceId),
    );
    const owed = {
      ...sourceTextOf(user.orgId, { ...row, ...text }),
      languages: [...byLanguage(viewers).keys()],
    };
    await translations.forget(tx, [row.id]);
    await translations.owe(tx, [owed], "live");

    const everyoneWasTold = row.audienceId === row.id || conversation.kind === "dm";
    const added =
      mentions?.filter(({ userId }) => !before.mentions?.some((old) => old.userId === userId)) ?? [];
    if (!everyoneWasTold && added.length > 0)
      await push.send(tx, mentionNotices(conversation, row, viewers, added));
    return { ...text, details: storeDetails({ ...before, mentions }), editedAt: clock.now() };
  });
}

export function deleteMessage(context: ChatContext, caller: Caller, messageId: string): Promise<MessageRow> {
  const { user } = caller;
  return reviseMessage(context, caller, messageId, async (tx, row, conversation) => {
    if (row.senderId !== user.id && !(user.isAdmin && conversation.kind === "channel"))
      throw new Refusal("not_your_message");
    refuseIfRecord(row, conversation);
    if (row.deletedAt !== null) return null;

    await context.translations.forget(tx, [row.id]);
    await context.push.withdraw(tx, row.id);
    const place = { type: "chat.summaries", orgId: user.orgId, channelId: row.channelId } as const;
    const audience = (await loadAudiences(tx.db, [row])).get(row.audienceId);
    tx.publish({ ...place, change: "unread", userIds: audience && [...audience] });
    const { targetRoleIds, targetAreaId, asksConfirmation } = detailsOf(row);
    if (asksConfirmation) {
      const unpinned = await tx.db
        .updateTable("recipients")
        .set({ awaiting: 0 })
        .where("messageId", "=", row.id)
        .where("awaiting", "=", 1)
        .returning("userId")
        .execute();
      tx.publish({ ...place, change: "channel", userIds: unpinned.map(({ userId }) => userId) });
    }
    return {
      body: "",
      sourceLang: undeterminedLanguage,
      replyToId: null,
      details: storeDetails({ targetRoleIds, targetAreaId }),
      editedAt: null,
      deletedAt: context.clock.now(),
    };
  });
}

export function react(
  context: ChatContext,
  caller: Caller,
  messageId: string,
  { emoji, reacted }: { emoji: ReactionEmoji; reacted: boolean },
): Promise<MessageRow> {
  const userId = caller.user.id;
  return reviseMessage(context, caller, messageId, async (_tx, row) => {
    if (row.kind === "system") throw new Refusal("message_not_editable");
    if (row.deletedAt !== null) throw new Refusal("message_deleted");
    const { reactions = {}, ...details } = detailsOf(row);
    const before = reactions[emoji] ?? [];
    if (before.includes(userId) === reacted) return null;
    reactions[emoji] = reacted ? [...before, userId] : before.filter((id) => id !== userId);
    if (reactions[emoji].length === 0) delete reactions[emoji];
    return { details: storeDetails(Object.keys(reactions).length > 0 ? { ...details, reactions } : details) };
  });
}

/** A finished translation is a change to its message, and to every reply that quotes it. */
export async function followTranslations(
  context: ChatContext,
  tx: Transaction,
  settled: readonly (SettledText & { body: string })[],
): Promise<void> {
  for (const [orgId, texts] of groupBy(settled, (text) => text.orgId)) {
    const byMessage = groupBy(texts, ({ textId }) => textId);
    const rows = await selectWithReplies(tx.db, [...byMessage.keys()]);

    // A reader who loaded a message just before its edit or deletion can have asked for the old words again.
    const outdated = byId(
      rows.filter(({ id, body }) => byMessage.get(id)?.some((text) => text.body !== body)),
    );
    if (outdated.size > 0) await context.translations.forget(tx, [...outdated.keys()]);

    const touched = new Map<string, MessageChange>();
    const add = ({ id, channelId }: MessageChange, translatedId: string): void => {
      const earlier = touched.get(id);
      const forAll = outdated.has(translatedId) || (earlier && !earlier.languages);
      const languages = [
        ...(earlier?.languages ?? []),
        ...byMessage.get(translatedId)!.map(({ language }) => language),
      ];
      touched.set(id, { id, channelId, languages: forAll ? undefined : languages });
    };
    for (const row of rows)
      for (const id of [row.id, row.replyToId]) if (id && byMessage.has(id)) add(row, id);
    await touch(context, tx, orgId, [...touched.values()]);
  }
}
