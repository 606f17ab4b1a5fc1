import type { Translatable, TranslationOutcome } from "@business-messaging/contract";
import { sql } from "kysely";
import { toFlag } from "../../db/columns";
import { statement, type Slots } from "../../db/statement";
import type { Queries } from "../../db/tables";
import type { TranslationRow } from "../../db/tables/translation";
import { minute } from "../../platform/clock";
import type { SettledText, TextKind } from "../translations";
import type { Translator } from "../translator";
import { toTranslatable, type Job } from "./job";

export interface Result {
  job: Job;
  target: Job["targets"][number];
  outcome: TranslationOutcome;
}

export interface Stored {
  /** What readers have yet to hear of. */
  settled: { kind: TextKind; text: SettledText & Translatable }[];
  nextDueAt: number;
}

/** After this many, a text waits for a restart or a new model: it may be the very thing that breaks the engine. */
const maxAttempts = 12;
const retryDelay = (attempts: number): number => Math.min(1000 * 2 ** attempts, 10 * minute);

type Change = Pick<TranslationRow, "text" | "rough" | "failure" | "dueAt">;

function changeFor({ job, target, outcome }: Result, translator: Translator, now: number): Change {
  // The model may have arrived while this was under way, after the rows that wait for it were revived.
  const retryIf = (...coverages: string[]): number | null =>
    coverages.includes(translator.coverage(job.sourceLang, target.language)) ? now : null;
  if (outcome.ok) {
    const { text, rough } = outcome;
    return {
      text,
      rough: toFlag(rough),
      failure: rough ? "no_model" : null,
      dueAt: rough ? retryIf("model") : null,
    };
  }
  const failed = { text: null, rough: 0, failure: outcome.reason, dueAt: null } as const;
  if (outcome.reason === "no_model") return { ...failed, dueAt: retryIf("model", "rough") };
  const retries = outcome.reason === "engine_error" && target.attempts < maxAttempts;
  return retries ? { ...failed, dueAt: now + retryDelay(target.attempts) } : failed;
}

type Finished = Pick<TranslationRow, "textId" | "language" | "claim"> & Change;
type Updated = Pick<TranslationRow, "textId" | "language" | "text" | "rough" | "failure" | "sourceHash">;

const finishedColumns = {
  textId: "text",
  language: "text",
  claim: "text",
  text: "text",
  rough: "bigint",
  failure: "text",
  dueAt: "bigint",
} as const;

const updateClaimed = statement(
  (slots: Slots<Finished[]>) => sql<Updated>`
    update translations set
      text = coalesce(given.text, translations.text),
      rough = case when given.text is null then translations.rough else given.rough end,
      source = case when given.failure in ('no_model', 'engine_error') then source end,
      failure = given.failure, attempts = attempts + 1, claim = null, "dueAt" = given."dueAt"
    from ${slots.given((finished) => finished, finishedColumns)}
    where translations."textId" = given."textId" and translations.language = given.language
      and translations.claim = given.claim
    returning translations."textId", translations.language, translations.text, translations.rough,
      translations.failure, "sourceHash"`,
);

/** Stores results in one statement. One whose row has lost its claim (an edit, a deletion, another node) is dropped. */
export async function storeResults(
  db: Queries,
  results: Result[],
  translator: Translator,
  now: number,
): Promise<Stored> {
  const finished = results.map((result) => ({
    textId: result.job.textId,
    language: result.target.language,
    claim: result.job.claim,
    ...changeFor(result, translator, now),
  }));
  const rows = await updateClaimed(db, finished);
  const rowsByKey = new Map(rows.map((row) => [`${row.textId} ${row.language} ${row.sourceHash}`, row]));
  return {
    nextDueAt: finished.reduce((earliest, { dueAt }) => Math.min(earliest, dueAt ?? Infinity), Infinity),
    settled: results.flatMap(({ job, target, outcome }) => {
      const row = rowsByKey.get(`${job.textId} ${target.language} ${job.sourceHash}`);
      if (!row || (!outcome.ok && target.wasAnnounced)) return [];
      const { textId, orgId, kind } = job;
      return { kind, text: { textId, orgId, language: row.language, ...toTranslatable(job, row) } };
    }),
  };
}
