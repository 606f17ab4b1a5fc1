import { searchQuerySchema, type Page, type SearchHit, type yup } from "@business-messaging/contract";
import { sql } from "kysely";
import { route, type Caller, type Subject } from "../../http/route";
import { pageOf, readCursor } from "../../platform/paging";
import type { ChatContext } from "../context";
import { findVisible } from "../message-rows";
import { presentTo } from "../present";
import { openConversation, visibleAnywhereTo } from "../visibility";
import { Indexer } from "./indexer";
import { scopesOfSearcher, wordsToFind } from "./terms";
import { textIndexes } from "./text-index";

export interface Search extends Subject {
  /** Resolves once every message is in the search index. A running server gets there by itself. */
  indexMessages(): Promise<void>;
}

export function createSearch(context: ChatContext): Search {
  const { db, engine } = context;
  const indexer = new Indexer(context);

  async function search(
    searcher: Caller,
    query: yup.InferType<typeof searchQuerySchema>,
  ): Promise<Page<SearchHit>> {
    const { user, roster } = searcher;
    const { channels } = roster.structure;
    const after = readCursor(query.cursor, ["number", "string"]);
    if (query.channelId) await openConversation(db, searcher, query.channelId);
    const wanted = wordsToFind(query.q);
    if (wanted.words.length === 0 && !wanted.prefix) return { items: [], nextCursor: null };

    await indexer.indexChanged((channelId, orgId) => {
      const channel = channels.get(channelId);
      return orgId === user.orgId && (!channel || roster.isInChannel(channel, user));
    });
    const matches = await textIndexes[engine].find(db, {
      terms: { ...wanted, scopes: scopesOfSearcher(searcher, query.channelId) },
      before: after && { createdAt: after[0], channelId: after[1] },
      condition: sql<boolean>`messages."deletedAt" is null and ${visibleAnywhereTo(searcher)}`,
      limit: query.limit + 1,
    });
    const { items, nextCursor } = pageOf(matches, query.limit, ({ createdAt, channelId }) => [
      createdAt,
      channelId,
    ]);

    const visible = await findVisible(
      db,
      searcher,
      items.map(({ id }) => id),
    );
    visible.sort((a, b) => b.row.createdAt - a.row.createdAt);
    const messages = await presentTo(
      context,
      searcher,
      visible.map(({ row }) => row),
    );
    const hits = messages.map((message, index): SearchHit => {
      const { id, kind } = visible[index]!.conversation;
      return { ...message, channelKind: kind === "channel" ? channels.get(id)!.kind : kind };
    });
    return { items: hits, nextCursor };
  }

  return {
    routes: [
      route("GET", "/search", {
        access: "member",
        query: searchQuerySchema,
        handle: ({ caller, query }) => search(caller, query),
      }),
    ],
    start: () => indexer.start(),
    stop: () => indexer.stop(),
    indexMessages: () => indexer.catchUp(),
  };
}
