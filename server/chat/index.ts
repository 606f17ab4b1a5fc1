import type { Core } from "../core";
import { byId } from "../platform/collections";
import { followTranslations } from "./changes";
import { summarize } from "./channels";
import type { Chat, ChatInbox } from "./chat";
import type { ChatContext, ChatUses } from "./context";
import { newThread } from "./conversations";
import { createMarkRead } from "./cursors";
import { readHistory } from "./history";
import { deliverLive } from "./live";
import { findVisible } from "./message-rows";
import { postSystemLines } from "./posting";
import { presentTo } from "./present";
import { chatRoutes } from "./routes";
import { createSearch, type Search } from "./search";
import { createSending } from "./sending";

export function createChat(core: Core, uses: ChatUses): Chat & ChatInbox & Search {
  const context: ChatContext = { ...core, ...uses };
  const markRead = createMarkRead(context);
  const search = createSearch(context);
  deliverLive(context);
  uses.translations.onSettled("message", (tx, settled) => followTranslations(context, tx, settled));

  return {
    ...search,
    routes: [...chatRoutes(context, markRead), ...search.routes],
    ...createSending(context),
    markRead,
    postSystemLines: (tx, drafts) => postSystemLines(context, tx, drafts),
    history: (reader, channelId, query) => readHistory(context, reader, channelId, query),
    summarize: (reader, channelIds) => summarize(context, reader, channelIds),
    async readMessages(reader, messageIds) {
      const visible = await findVisible(core.db, reader, messageIds);
      return byId(
        await presentTo(
          context,
          reader,
          visible.map(({ row }) => row),
        ),
      );
    },
    async openThread(tx, { orgId, requesterId, departmentId }) {
      const thread = newThread(orgId, requesterId, departmentId);
      await tx.db
        .insertInto("conversations")
        .values({ ...thread, clock: 0 })
        .execute();
      return thread.id;
    },
    async moveThread(tx, channelId, departmentId) {
      await tx.db.updateTable("conversations").set({ departmentId }).where("id", "=", channelId).execute();
    },
  };
}
