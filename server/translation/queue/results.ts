import type { Translatable, TranslationOutcome } from "@business-messaging/contract";
import { sql } from "kysely";
import { rowsPerStatement, toFlag } from "../../db/columns";
import type { Queries } from "../../db/tables";
import type { TranslationRow } from "../../db/tables/translation";
import { minute } from "../../platform/clock";
import { chunked } from "../../platform/collections";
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

/** Stores results in one statement. One whose row has lost its claim (an edit, a deletion, another node) is dropped. */
export async function storeResults(
  db: Queries,
  results: Result[],
  translator: Translator,
  now: number,
): Promise<Stored> {
  const stored: Stored = { settled: [], nextDueAt: Infinity };
  for (const chunk of chunked(results, rowsPerStatement)) {
    const values = chunk.map((result) => {
      const { text, rough, failure, dueAt } = changeFor(result, translator, now);
      stored.nextDueAt = Math.min(stored.nextDueAt, dueAt ?? Infinity);
      const { job, target } = result;
      return sql`(${job.textId}, ${target.language}, ${job.claim}, ${text}, cast(${rough} as integer), ${failure}, cast(${dueAt} as bigint))`;
    });
    const { rows } = await sql<
      Pick<TranslationRow, "textId" | "language" | "text" | "rough" | "failure" | "sourceHash">
    >`
      with result (id, lang, token, words, is_rough, fault, due) as (values ${sql.join(values)})
      update translations set
        text = coalesce(words, text),
        rough = case when words is null then rough else is_rough end,
        source = case when fault in ('no_model', 'engine_error') then source end,
        failure = fault, attempts = attempts + 1, claim = null, "dueAt" = due
      from result where "textId" = id and language = lang and claim = token
      returning "textId", language, text, rough, failure, "sourceHash"`.execute(db);

    const rowsByKey = new Map(rows.map((row) => [`${row.textId} ${row.language} ${row.sourceHash}`, row]));
    for (const { job, target, outcome } of chunk) {
      const row = rowsByKey.get(`${job.textId} ${target.language} ${job.sourceHash}`);
      if (!row || (!outcome.ok && target.wasAnnounced)) continue;
      const { textId, orgId, kind } = job;
      stored.settled.push({
        kind,
        text: { textId, orgId, language: row.language, ...toTranslatable(job, row) },
      });
    }
  }
  return stored;
}
