import {
  audienceSchema,
  catchUpSchema,
  cursorSchema,
  editMessageSchema,
  historyQuerySchema,
  openDirectMessageSchema,
  pageQuerySchema,
  reactionSchema,
  type AudiencePreview,
  type Message,
} from "@business-messaging/contract";
import type { MessageRow } from "../db/tables/chat";
import { route, type Caller, type Route } from "../http/route";
import { catchUp } from "./catch-up";
import { deleteMessage, editMessage, react } from "./changes";
import { listChannels, listMembers, openDirectMessage, readChannel } from "./channels";
import type { ChatContext } from "./context";
import type { createMarkRead } from "./cursors";
import { readHistory } from "./history";
import { requireVisible } from "./message-rows";
import { presentTo } from "./present";
import { confirm, readReach, readRenditions, remindTheRest } from "./reach";
import { loadReadStates } from "./read-states";
import { resolveTarget } from "./targeting";
import { openConversation } from "./visibility";

export function chatRoutes(context: ChatContext, markRead: ReturnType<typeof createMarkRead>): Route[] {
  const access = "member";
  const present = async (caller: Caller, row: MessageRow): Promise<Message> =>
    (await presentTo(context, caller, [row]))[0]!;

  return [
    route("GET", "/channels", {
      access,
      query: pageQuerySchema,
      handle: ({ caller, query }) => listChannels(context, caller, query),
    }),
    route("POST", "/channels/dm", {
      access,
      body: openDirectMessageSchema,
      handle: ({ caller, body }) => openDirectMessage(context, caller, body.userId),
    }),
    route("GET", "/channels/:id", {
      access,
      handle: ({ caller, params }) => readChannel(context, caller, params.id),
    }),
    route("GET", "/channels/:id/members", {
      access,
      query: pageQuerySchema,
      handle: ({ caller, params, query }) => listMembers(context, caller, params.id, query),
    }),
    route("POST", "/channels/:id/audience", {
      access,
      body: audienceSchema,
      async handle({ caller, params, body }): Promise<AudiencePreview> {
        const { conversation } = await openConversation(context.db, caller, params.id);
        const { recipients, areaId } = resolveTarget(caller, conversation, body);
        return { recipientCount: recipients.length, targetAreaId: areaId };
      },
    }),
    route("GET", "/channels/:id/messages", {
      access,
      query: historyQuerySchema,
      handle: ({ caller, params, query }) => readHistory(context, caller, params.id, query),
    }),
    route("PUT", "/channels/:id/cursor", {
      access,
      body: cursorSchema,
      async handle({ caller: { user }, params, body }) {
        const reader = await markRead({ orgId: user.orgId, userId: user.id }, params.id, body.messageId);
        const [read] = await loadReadStates(context, [reader]);
        return { userId: user.id, channelId: params.id, ...read!.state };
      },
    }),
    route("POST", "/catch-up", {
      access,
      body: catchUpSchema,
      handle: ({ caller, body }) => catchUp(context, caller, body.channels),
    }),
    route("GET", "/messages/:id", {
      access,
      handle: async ({ caller, params }) =>
        present(caller, (await requireVisible(context.db, caller, params.id)).row),
    }),
    route("PATCH", "/messages/:id", {
      access,
      body: editMessageSchema,
      handle: async ({ caller, params, body }) =>
        present(caller, await editMessage(context, caller, params.id, body.body)),
    }),
    route("DELETE", "/messages/:id", {
      access,
      handle: async ({ caller, params }) => present(caller, await deleteMessage(context, caller, params.id)),
    }),
    route("POST", "/messages/:id/reactions", {
      access,
      body: reactionSchema,
      handle: async ({ caller, params, body }) =>
        present(caller, await react(context, caller, params.id, body)),
    }),
    route("POST", "/messages/:id/confirm", {
      access,
      handle: ({ caller, params }) => confirm(context, caller, params.id),
    }),
    route("GET", "/messages/:id/reach", {
      access,
      handle: ({ caller, params }) => readReach(context, caller, params.id),
    }),
    route("POST", "/messages/:id/remind", {
      access,
      handle: ({ caller, params }) => remindTheRest(context, caller, params.id),
    }),
    route("GET", "/messages/:id/translations", {
      access,
      handle: ({ caller, params }) => readRenditions(context, caller, params.id),
    }),
  ];
}
