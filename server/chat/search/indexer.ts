import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import { inLockOrder } from "../../db/lock-order";
import { everyRow, statement, type Slots } from "../../db/statement";
import type { Transaction } from "../../db/transaction";
import { byId, chunked } from "../../platform/collections";
import { repeat, type RepeatingJob } from "../../platform/repeat";
import { changeLister, type Since } from "../change-log";
import type { ChatContext } from "../context";
import { selectConversations } from "../conversations";
import { loadMessages } from "../message-rows";
import { scopesOfConversation, wordsToIndex } from "./terms";
import { textIndexes, type IndexEntry } from "./text-index";

const indexEveryMs = 2000;
const conversationsPerStep = 50;
/** Sends wait for a step on SQLite, so it is kept short. */
const messagesPerStep = 250;
const conversationsPerSweepPage = 2000;

/** Raises how far each conversation is indexed, and locks its row so that two nodes do not index it at once. */
const storeProgress = statement(
  (slots: Slots<Since[]>) => sql<Since>`
    insert into "searchProgress" ("channelId", "indexedThrough")
    select * from ${slots.given((progress) => progress, { channelId: "text", version: "bigint" })} where ${everyRow}
    on conflict ("channelId") do update set "indexedThrough" = case
      when excluded."indexedThrough" > "searchProgress"."indexedThrough" then excluded."indexedThrough"
      else "searchProgress"."indexedThrough" end
    returning "channelId", "indexedThrough" as version`,
);

const listChanges = changeLister();

/** Indexes the next changes in each conversation. Answers with those that have more. */
async function indexStep(
  context: ChatContext,
  tx: Transaction,
  channelIds: readonly string[],
): Promise<string[]> {
  const { engine, translations } = context;
  const locked = inLockOrder(channelIds, (id) => id).map((channelId) => ({ channelId, version: 0 }));
  const progress = await storeProgress(tx.db, locked);
  const changes = await listChanges(tx.db, progress, Math.ceil(messagesPerStep / channelIds.length));
  const rows = await loadMessages(
    tx.db,
    changes.flatMap(({ versions }) => [...versions.keys()]),
  );
  const conversations = byId(await selectConversations(tx.db, channelIds));

  const written = [...rows.values()].filter(({ kind }) => kind !== "system");
  // Storing a translation changes its message.
  const translated = await translations.stored(
    tx.db,
    written.filter(({ changedAt }) => changedAt).map(({ id }) => id),
  );
  const entries = written.map(({ id, channelId, createdAt, body }): IndexEntry => {
    const words = body ? wordsToIndex([body, ...(translated.get(id) ?? [])]) : [];
    const scopes = words.length > 0 ? scopesOfConversation(conversations.get(channelId)!) : [];
    return { channelId, createdAt, terms: [...words, ...scopes].join(" ") };
  });
  if (entries.length > 0) await textIndexes[engine].write(tx.db, entries);
  await storeProgress(
    tx.db,
    changes.map(({ channelId, through }) => ({ channelId, version: through })),
  );
  return changes.filter(({ isPartial }) => isPartial).map(({ channelId }) => channelId);
}

/**
 * Keeps the search index following the messages, away from the path of a send. What it holds in memory is only a hint of
 * where to look: a sweep of every conversation, at start and after missed events, finds whatever is behind.
 */
export class Indexer {
  /** Conversations heard to have changed. Each event leaves a new note, so one that came during a step is noticed. */
  private readonly changed = new Map<string, { orgId: string }>();
  private readonly backlog = new Set<string>();
  /** The last conversation that the sweep has seen, or null when there is no sweep to do. */
  private sweptThrough: string | null = "";
  private job: RepeatingJob | null = null;
  private isStopped = false;

  constructor(private readonly context: ChatContext) {
    context.bus.on("chat.messages", (event) => {
      const note = { orgId: event.orgId };
      for (const { channelId } of event.messages) this.changed.set(channelId, note);
    });
    context.bus.on("bus.gap", () => void (this.sweptThrough = ""));
  }

  start(): void {
    this.job = repeat(this.context.log, "search index", indexEveryMs, () => this.catchUp());
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.job?.stop();
  }

  /** Resolves once nothing is left to index. New messages go ahead of a backlog. */
  async catchUp(): Promise<void> {
    let changedDueAt = 0;
    while (!this.isStopped) {
      if (performance.now() >= changedDueAt) {
        await this.indexChanged();
        changedDueAt = performance.now() + indexEveryMs;
      }
      if (this.backlog.size > 0) await this.step([...this.backlog].slice(0, conversationsPerStep));
      else if (this.sweptThrough !== null) await this.sweep(this.sweptThrough);
      else return;
      await nextTurn();
    }
  }

  /** Indexes what has just changed, or just the part of it that a search is about to need. */
  async indexChanged(isWanted: (channelId: string, orgId: string) => boolean = () => true): Promise<void> {
    const wanted = [...this.changed].filter(([channelId, { orgId }]) => isWanted(channelId, orgId));
    for (const chunk of chunked(wanted, conversationsPerStep)) {
      await this.step(chunk.map(([channelId]) => channelId));
      for (const [channelId, note] of chunk)
        if (this.changed.get(channelId) === note) this.changed.delete(channelId);
      await nextTurn();
    }
  }

  private async step(channelIds: readonly string[]): Promise<void> {
    const unfinished = await this.context.transact((tx) => indexStep(this.context, tx, channelIds));
    for (const channelId of channelIds) this.backlog.delete(channelId);
    for (const channelId of unfinished) this.backlog.add(channelId);
  }

  private async sweep(after: string): Promise<void> {
    const rows = await this.context.db
      .selectFrom("conversations")
      .select((row) => [
        "id",
        "clock",
        row
          .selectFrom("searchProgress")
          .select("indexedThrough")
          .whereRef("channelId", "=", "conversations.id")
          .as("indexedThrough"),
      ])
      .where("id", ">", after)
      .orderBy("id")
      .limit(conversationsPerSweepPage)
      .execute();
    for (const { id, clock, indexedThrough } of rows) if (clock > (indexedThrough ?? 0)) this.backlog.add(id);
    if (this.sweptThrough === after) this.sweptThrough = rows.at(-1)?.id ?? null;
  }
}
