import { sql } from "kysely";
import { rowsPerStatement, toFlag } from "../../db/columns";
import { statement, type Slots } from "../../db/statement";
import type { Queries } from "../../db/tables";
import type { TranslationRow } from "../../db/tables/translation";
import { chunked, groupBy } from "../../platform/collections";
import { newId } from "../../platform/ids";
import type { OwedText } from "../translations";
import type { Translator } from "../translator";
import { claimMs, hashSource, type Job } from "./job";

/** A reader who fetched a text just before its edit must not bring the old words back. */
const editGraceMs = 5000;

export function owedRow(text: Omit<OwedText, "languages">, language: string, now: number): TranslationRow {
  return {
    textId: text.textId,
    language,
    orgId: text.orgId,
    kind: text.kind,
    lane: text.lane ?? text.orgId,
    sourceLang: text.sourceLang,
    sourceHash: hashSource(text),
    source: text.body,
    text: null,
    rough: 0,
    corrected: 0,
    failure: null,
    attempts: 0,
    isLive: 0,
    claim: null,
    dueAt: now,
    owedAt: now,
  };
}

const replacedColumns = [
  "sourceLang",
  "sourceHash",
  "source",
  "text",
  "rough",
  "corrected",
  "failure",
  "attempts",
  "isLive",
  "claim",
  "dueAt",
  "owedAt",
] as const;

/** For `doUpdateSet`: the row being inserted takes the place of the one that is there. */
export const replaceRow = Object.fromEntries(
  replacedColumns.map((column) => [column, sql.ref(`excluded.${column}`)]),
);

function toJobs(rows: TranslationRow[]): Job[] {
  return [...groupBy(rows, (row) => `${row.textId} ${row.sourceHash}`).values()].map((group) => {
    const { textId, orgId, kind, lane, sourceLang, sourceHash, source, claim, isLive } = group[0]!;
    const targets = group.map(({ language, attempts, failure }) => ({
      language,
      attempts,
      wasAnnounced: failure !== null,
    }));
    return {
      textId,
      orgId,
      kind,
      lane,
      sourceLang,
      sourceHash,
      body: source!,
      claim: claim!,
      isLive: isLive === 1,
      targets,
    };
  });
}

const owedColumns = {
  textId: "text",
  language: "text",
  orgId: "text",
  kind: "text",
  lane: "text",
  sourceLang: "text",
  sourceHash: "text",
  source: "text",
  rough: "bigint",
  corrected: "bigint",
  attempts: "bigint",
  isLive: "bigint",
  claim: "text",
  dueAt: "bigint",
  owedAt: "bigint",
} as const;

const upsertOwed = statement((slots: Slots<TranslationRow[]>, db) =>
  slots
    .insertGiven(db, "translations", (rows) => rows, owedColumns)
    .onConflict((conflict) =>
      conflict
        .columns(["textId", "language"])
        .doUpdateSet(replaceRow)
        .whereRef("translations.sourceHash", "!=", "excluded.sourceHash")
        .where(
          sql<boolean>`(excluded."isLive" = 1 or translations."isLive" = 0 or translations.kind = 'name' or translations."owedAt" < excluded."owedAt" - ${editGraceMs})`,
        ),
    )
    .returning(["textId", "language"]),
);

/**
 * Stores owed translations, already claimed if this node has room for them: a message then costs one insert here
 * and one update when it is done. A row made from the same words is left as it is.
 */
export async function insertOwed(
  db: Queries,
  texts: readonly OwedText[],
  { isLive, claims, now }: { isLive: boolean; claims: boolean; now: number },
): Promise<Job[]> {
  const state = {
    isLive: toFlag(isLive),
    claim: claims ? newId() : null,
    dueAt: claims ? now + claimMs : now,
  };
  const rows = new Map<string, TranslationRow>();
  for (const text of texts) {
    for (const language of text.languages)
      rows.set(`${text.textId} ${language}`, { ...owedRow(text, language, now), ...state });
  }
  const keys = await upsertOwed(db, [...rows.values()]);
  return claims ? toJobs(keys.map(({ textId, language }) => rows.get(`${textId} ${language}`)!)) : [];
}

/** Claims rows that nobody is working on, newest first, since those are the ones being read. */
export async function claimDue(db: Queries, isLive: boolean, limit: number, now: number): Promise<Job[]> {
  const due = await db
    .selectFrom("translations")
    .select(["textId", "language"])
    .where("isLive", "=", toFlag(isLive))
    .where("dueAt", "<=", now)
    .orderBy("dueAt", "desc")
    .limit(limit)
    .execute();
  if (due.length === 0) return [];
  // Of two nodes that found the same row, only one still finds it due here.
  const rows = await db
    .updateTable("translations")
    .set({ claim: newId(), dueAt: now + claimMs })
    .where("textId", "in", [...new Set(due.map(({ textId }) => textId))])
    .where("dueAt", "<=", now)
    .returningAll()
    .execute();
  return toJobs(rows.sort((a, b) => a.owedAt - b.owedAt));
}

export async function nextDueAt(db: Queries): Promise<number> {
  const earliest = await Promise.all(
    ([0, 1] as const).map((isLive) =>
      db
        .selectFrom("translations")
        .select("dueAt")
        .where("isLive", "=", isLive)
        .where("dueAt", "is not", null)
        .orderBy("dueAt")
        .limit(1)
        .executeTakeFirst(),
    ),
  );
  return Math.min(...earliest.map((row) => row?.dueAt ?? Infinity));
}

/** Renews claims, or with a time that has come, gives them up. */
export async function holdUntil(db: Queries, jobs: Job[], dueAt: number): Promise<void> {
  for (const chunk of chunked(jobs, rowsPerStatement)) {
    await db
      .updateTable("translations")
      .set({ dueAt })
      .where(
        "textId",
        "in",
        chunk.map(({ textId }) => textId),
      )
      .where("claim", "in", [...new Set(chunk.map(({ claim }) => claim))])
      .execute();
  }
}

/** For a database that only one server can have open: any claim in it at start-up is a dead server's. */
export async function releaseAllClaims(db: Queries, now: number): Promise<void> {
  await db.updateTable("translations").set({ claim: null, dueAt: now }).where("dueAt", ">", now).execute();
}

/** Owes again what waited for a model that is now there, and what the engine had given up on. */
export async function reviveFailed(db: Queries, translator: Translator): Promise<void> {
  const groups = await db
    .selectFrom("translations")
    .select(["failure", "sourceLang", "language", "rough"])
    .distinct()
    .where("failure", "in", ["no_model", "engine_error"])
    .execute();
  for (const { failure, sourceLang, language, rough } of groups) {
    const coverage = translator.coverage(sourceLang, language);
    if (coverage === "none" || (rough && coverage === "rough")) continue;
    await db
      .updateTable("translations")
      .set((row) => ({ dueAt: row.ref("owedAt"), isLive: 0, attempts: 0 }))
      .where("failure", "=", failure)
      .where("sourceLang", "=", sourceLang)
      .where("language", "=", language)
      .where("rough", "=", rough)
      .where("claim", "is", null)
      .execute();
  }
}
