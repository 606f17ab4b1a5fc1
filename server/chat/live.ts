import type { MessageRow } from "../db/tables/chat";
import { rowsPerStatement } from "../db/columns";
import { toIso } from "../platform/clock";
import { byId, chunked, groupBy } from "../platform/collections";
import type { Roster } from "../roster/roster";
import { describeChannels } from "./channels";
import type { ChatContext } from "./context";
import { findConversations, type Conversation } from "./conversations";
import type { MessagesChanged, MessagesPosted, SummariesChanged } from "./events";
import { loadAudiences, loadMessages } from "./message-rows";
import { presentMessages } from "./present";
import { countReach } from "./reach";
import { loadReadStates } from "./read-states";
import { accessOf, byLanguage, membersOf, viewersOf, type Access } from "./visibility";

/** Turns committed changes, from any node, into frames for this node's sockets. */
export function deliverLive(context: ChatContext): void {
  const { bus, db, hub, rosters } = context;
  const isConnected = (userId: string): boolean => hub.isConnected(userId);

  /** One frame a message and language, whatever the number of readers. */
  async function fanOut(
    type: "message.new" | "message.updated",
    roster: Roster,
    conversations: ReadonlyMap<string, Conversation>,
    messages: readonly { row: MessageRow; languages?: string[] }[],
  ): Promise<void> {
    const audiences = await loadAudiences(db, messages.map(({ row }) => row));
    const deliveries: { row: MessageRow; language: string; userIds: readonly string[] }[] = [];
    for (const { row, languages } of messages) {
      const viewers = viewersOf(roster, conversations.get(row.channelId)!, row, audiences.get(row.audienceId));
      for (const [language, userIds] of byLanguage(viewers))
        if ((languages?.includes(language) ?? true) && userIds.some(isConnected)) deliveries.push({ row, language, userIds });
    }
    for (const [language, own] of groupBy(deliveries, (delivery) => delivery.language)) {
      const rows = own.map(({ row }) => row);
      const presented = await presentMessages(context, roster, rows, language, { justPosted: type === "message.new" });
      presented.forEach((message, index) => hub.send(own[index]!.userIds, { type, message }));
    }
  }

  async function deliverPosted({ orgId, rosterVersion, conversations, rows, caughtUp }: MessagesPosted): Promise<void> {
    const roster = await rosters.atLeast(orgId, rosterVersion);
    await fanOut("message.new", roster, byId(conversations), rows.map((row) => ({ row })));
    for (const { userId, channelId, lastReadAt } of caughtUp) {
      const time = toIso(lastReadAt);
      hub.send([userId], { type: "cursor.updated", channelId, lastReadAt: time, unreadCount: 0, countedThrough: time });
    }
  }

  async function deliverChanged({ orgId, messages }: MessagesChanged): Promise<void> {
    const rows = await loadMessages(db, messages.map(({ id }) => id));
    const roster = await rosters.current(orgId);
    const conversations = await findConversations(db, roster, messages.map(({ channelId }) => channelId));
    await fanOut("message.updated", roster, conversations, messages.map(({ id, languages }) => ({ row: rows.get(id)!, languages })));
  }

  async function recount(readers: readonly Access[]): Promise<void> {
    for (const chunk of chunked(readers.filter(({ userId }) => isConnected(userId)), rowsPerStatement)) {
      const states = await loadReadStates(context, chunk);
      chunk.forEach(({ userId, channelId }, index) =>
        hub.send([userId], { type: "cursor.updated", channelId, ...states[index]!.state }),
      );
    }
  }

  async function deliverSummaries(event: SummariesChanged): Promise<void> {
    if (event.change === "cursors") return recount(event.readers);
    const roster = await rosters.current(event.orgId);
    const conversation = (await findConversations(db, roster, [event.channelId])).get(event.channelId)!;
    const users = event.userIds ? roster.activeAmong(event.userIds) : membersOf(roster, conversation);
    const places = users.flatMap((user) => {
      const access = isConnected(user.id) && accessOf({ user, roster }, conversation);
      return access ? [{ conversation, access, language: user.readsLanguage }] : [];
    });
    if (event.change === "unread") return recount(places.map(({ access }) => access));
    for (const [language, own] of groupBy(places, (place) => place.language)) {
      for (const chunk of chunked(own, rowsPerStatement)) {
        const channels = await describeChannels(context, roster, chunk, language);
        channels.forEach((channel, index) => hub.send([chunk[index]!.access.userId], { type: "channel.updated", channel }));
      }
    }
  }

  bus.on("chat.messages", async (event) => {
    if (hub.socketCount > 0) await (event.change === "posted" ? deliverPosted(event) : deliverChanged(event));
  });
  bus.on("chat.summaries", async (event) => {
    if (hub.socketCount > 0) await deliverSummaries(event);
  });
  bus.on("chat.reach", async ({ messages }) => {
    for (const { messageId, senderId } of messages)
      if (isConnected(senderId)) hub.send([senderId], { type: "reach.updated", messageId, ...(await countReach(db, messageId)) });
  });
}
