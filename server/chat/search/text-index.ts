import { sql, type Expression } from "kysely";
import { everyRow, statement, type Slots, type Statement } from "../../db/statement";
import type { Engine, Queries } from "../../db/tables";
import type { SearchTerms } from "./terms";

/** A message is known to the index by its place, which also orders the results. */
export interface Position {
  createdAt: number;
  channelId: string;
}

export interface IndexEntry extends Position {
  /** Separated by spaces. Empty for a message that has no text any more. */
  terms: string;
}

export interface IndexQuery {
  terms: SearchTerms;
  before: Position | null;
  /** On `messages` and `conversations`. */
  condition: Expression<boolean>;
  limit: number;
}

export type Match = Position & { id: string };

/** The part of search that differs by engine. */
export interface TextIndex {
  /** Adds entries, or replaces those at the same positions. */
  write: Statement<readonly IndexEntry[], unknown>;
  /** Newest first. */
  find(db: Queries, query: IndexQuery): Promise<Match[]>;
}

const entryColumns = { createdAt: "bigint", channelId: "text", terms: "text" } as const;
const matchColumns = sql`messages.id, messages."createdAt", messages."channelId"`;

// An FTS5 row id holds the message's time above its conversation's number, so the index is in order of time and needs no
// table beside it. 41 bits of time reach 34 years either way from the epoch; 23 leave room for 8 million conversations.
const epoch = sql.raw(String(Date.UTC(2045, 0)));
const numberBits = sql.raw("23");

const sqliteIndex: TextIndex = {
  // FTS5 starts a new segment whenever row ids stop rising.
  write: statement(
    (slots: Slots<readonly IndexEntry[]>) => sql`
      insert or replace into "messageSearch" (rowid, terms)
      select ((given."createdAt" - ${epoch}) << ${numberBits}) + progress.number as position, given.terms
      from ${slots.given((entries) => entries, entryColumns)} cross join "searchProgress" as progress using ("channelId")
      order by position`,
  ),

  async find(db, { terms: { words, prefix, scopes }, before, condition, limit }) {
    const quoted = (term: string): string => `"${term}"`;
    const match = [
      ...words.map(quoted),
      ...(prefix ? [`${quoted(prefix)}*`] : []),
      `(${scopes.map(quoted).join(" OR ")})`,
    ];
    const isOlder = before
      ? sql`entry.rowid < ((${before.createdAt} - ${epoch}) << ${numberBits})
          + (select number from "searchProgress" where "channelId" = ${before.channelId})`
      : everyRow;
    const { rows } = await sql<Match>`
      select ${matchColumns} from "messageSearch"(${match.join(" AND ")}) as entry
      cross join "searchProgress" as progress on progress.number = entry.rowid & ((1 << ${numberBits}) - 1)
      cross join conversations on conversations.id = progress."channelId"
      cross join messages on messages."channelId" = progress."channelId"
        and messages."createdAt" = (entry.rowid >> ${numberBits}) + ${epoch}
      where ${isOlder} and ${condition}
      order by entry.rowid desc limit ${limit}`.execute(db);
    return rows;
  },
};

/** So many of the newest entries are read in order before the inverted index is asked. */
const newestEntries = 10_000;

const postgresIndex: TextIndex = {
  write: statement(
    (slots: Slots<readonly IndexEntry[]>) => sql`
      insert into "messageSearch" ("createdAt", "channelId", terms)
      select "createdAt", "channelId", array_to_tsvector(string_to_array(terms, ' '))
      from ${slots.given((entries) => entries, entryColumns)}
      on conflict ("createdAt", "channelId") do update set terms = excluded.terms`,
  ),

  async find(db, { terms: { words, prefix, scopes }, before, condition, limit }) {
    const quoted = (term: string): string => `'${term}'`;
    const match = [
      ...words.map(quoted),
      ...(prefix ? [`${quoted(prefix)}:*`] : []),
      `(${scopes.map(quoted).join(" | ")})`,
    ];
    // As separate conditions, each lets GIN skip ahead in the others. As one query, it would weigh every entry of each.
    const matches = sql.join(
      match.map((part) => sql`terms @@ ${part}::tsquery`),
      sql` and `,
    );
    const isOlder = before
      ? sql`("createdAt", "channelId") < (${before.createdAt}, ${before.channelId})`
      : everyRow;
    const newestFirst = sql`order by "createdAt" desc, "channelId" desc`;
    // `offset 0` and the lateral join keep the planner to this shape, whatever it guesses about the terms.
    const findAmong = async (entries: Expression<unknown>): Promise<Match[]> => {
      const { rows } = await sql<Match>`
        select hit.* from (${entries}) as entry, lateral (
          select ${matchColumns} from messages join conversations on conversations.id = messages."channelId"
          where messages."channelId" = entry."channelId" and messages."createdAt" = entry."createdAt" and ${condition}
          offset 0
        ) as hit
        order by entry."createdAt" desc, entry."channelId" desc limit ${limit}`.execute(db);
      return rows;
    };

    // GIN gives its matches in no order, so a common word would have to read them all. The newest entries fill its page instead.
    const recent = await findAmong(sql`
      select * from (select * from "messageSearch" where ${isOlder} ${newestFirst} limit ${newestEntries}) as newest
      where ${matches}`);
    if (recent.length === limit) return recent;
    return findAmong(sql`
      select * from (select "createdAt", "channelId" from "messageSearch" where ${matches} offset 0) as matching
      where ${isOlder} ${newestFirst} offset 0`);
  },
};

export const textIndexes: Record<Engine, TextIndex> = { sqlite: sqliteIndex, postgres: postgresIndex };
