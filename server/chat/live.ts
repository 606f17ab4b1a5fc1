import { setImmediate as nextTurn } from "node:timers/promises";
import type { MessageRow } from "../db/tables/chat";
import { rowsPerStatement } from "../db/columns";
import { toIso } from "../platform/clock";
import { chunked, groupBy } from "../platform/collections";
import { describeChannels } from "./channels";
import type { ChatContext } from "./context";
import { findConversations } from "./conversations";
import { contentsAtHand, type EventContents, type MessagesEvent, type SummariesChanged } from "./events";
import { loadAudiences, loadMessages } from "./message-rows";
import { presentMessages } from "./present";
import { countReach } from "./reach";
import { loadReadStates } from "./read-states";
import { accessOf, byLanguage, membersOf, viewersOf, type Access } from "./visibility";

/** Turns committed changes, from any node, into frames for this node's sockets. */
export function deliverLive(context: ChatContext): void {
  const { bus, db, hub, rosters } = context;
  const isConnected = (userId: string): boolean => hub.isConnected(userId);

  async function loadContents({ orgId, messages }: MessagesEvent): Promise<EventContents> {
    const rows = await loadMessages(
      db,
      messages.map(({ id }) => id),
    );
    const roster = await rosters.current(orgId);
    return {
      rows,
      roster,
      conversations: await findConversations(
        db,
        roster,
        messages.map(({ channelId }) => channelId),
      ),
    };
  }

  /** One frame a message and language, whatever the number of readers. */
  async function deliverMessages(event: MessagesEvent): Promise<void> {
    const atHand = contentsAtHand.get(event);
    const { rows, conversations, roster: checked } = atHand ?? (await loadContents(event));
    const audiences = await loadAudiences(db, [...rows.values()]);
    const roster = await rosters.atLeast(event.orgId, checked.version);
    const deliveries: { row: MessageRow; language: string; userIds: readonly string[] }[] = [];
    for (const { id, channelId, languages } of event.messages) {
      const row = rows.get(id)!;
      const viewers = viewersOf(roster, conversations.get(channelId)!, row, audiences.get(row.audienceId));
      for (const [language, userIds] of byLanguage(viewers))
        if ((languages?.includes(language) ?? true) && userIds.some(isConnected))
          deliveries.push({ row, language, userIds });
    }

    const type = event.change === "posted" ? "message.new" : "message.updated";
    for (const [language, own] of groupBy(deliveries, (delivery) => delivery.language)) {
      const presented = await presentMessages(
        context,
        roster,
        own.map(({ row }) => row),
        language,
        { justPosted: atHand !== undefined },
      );
      presented.forEach((message, index) => hub.send(own[index]!.userIds, { type, message }));
    }
    for (const { id, channelId, caughtUp } of event.messages) {
      if (!caughtUp) continue;
      const { senderId, createdAt } = rows.get(id)!;
      const time = toIso(createdAt);
      hub.send([senderId!], {
        type: "cursor.updated",
        channelId,
        lastReadAt: time,
        unreadCount: 0,
        countedThrough: time,
      });
    }
  }

  async function recount(readers: readonly Access[]): Promise<void> {
    for (const chunk of chunked(
      readers.filter(({ userId }) => isConnected(userId)),
      rowsPerStatement,
    )) {
      await nextTurn();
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
        await nextTurn();
        const channels = await describeChannels(context, roster, chunk, language);
        channels.forEach((channel, index) =>
          hub.send([chunk[index]!.access.userId], { type: "channel.updated", channel }),
        );
      }
    }
  }

  bus.on("chat.messages", async (event) => {
    if (hub.socketCount > 0) await deliverMessages(event);
  });
  bus.on("chat.summaries", async (event) => {
    if (hub.socketCount > 0) await deliverSummaries(event);
  });
  bus.on("chat.reach", async ({ messages }) => {
    for (const { messageId, senderId } of messages)
      if (isConnected(senderId))
        hub.send([senderId], { type: "reach.updated", messageId, ...(await countReach(db, messageId)) });
  });
}
