import {
  baseLanguage,
  languageListSchema,
  languageNames,
  translationTrialSchema,
  type LanguageSupport,
  type LanguageUse,
  type TranslationOutcome,
  type TranslationStatus,
} from "@business-messaging/contract";
import type { Core } from "../../core";
import { route, type Route } from "../../http/route";
import { groupBy } from "../../platform/collections";
import { createRateLimit } from "../../platform/rate-limit";
import type { Roster } from "../../roster/roster";
import type { Terminologies } from "../terminologies";
import type { Translator } from "../translator";
import type { Installs } from "./installs";

function supportOf(language: string, inUse: readonly string[], translator: Translator): LanguageSupport {
  if (language === "en") return "ready";
  const directions = [translator.coverage(language, "en"), translator.coverage("en", language)];
  if (directions.includes("model"))
    return directions.every((coverage) => coverage === "model") ? "ready" : "one_way";
  return inUse.some((other) => other !== language && translator.coverage(other, language) === "rough")
    ? "rough"
    : "none";
}

async function languagesInUse({ db }: Core, roster: Roster): Promise<LanguageUse[]> {
  const counted = db
    .selectFrom("translations")
    .select((row) => ["language" as const, row.fn.countAll<number>().as("count")])
    .where("orgId", "=", roster.organization.id);
  const [owed, failed] = await Promise.all([
    counted.where("isLive", "in", [0, 1]).where("dueAt", "is not", null).groupBy("language").execute(),
    counted
      .select("failure")
      .where("failure", "in", ["no_model", "engine_error", "failed_checks"])
      .where("rough", "=", 0)
      .groupBy(["failure", "language"])
      .execute(),
  ]);
  const readers = groupBy(roster.activeUsers, (user) => user.readsLanguage);
  return roster.languages
    .map((language) => {
      const failures = { no_model: 0, engine_error: 0, failed_checks: 0 };
      for (const row of failed) if (row.language === language) failures[row.failure!] = row.count;
      const backlog = owed.find((row) => row.language === language)?.count ?? 0;
      return { language, memberCount: readers.get(language)?.length ?? 0, backlog, failures };
    })
    .sort((a, b) => b.memberCount - a.memberCount);
}

const baseLanguages = (tags: string[]): string[] => [...new Set(tags.map(baseLanguage))];

export function languageRoutes(
  core: Core,
  translator: Translator,
  installs: Installs,
  terminologies: Terminologies,
): Route[] {
  const limitRegistryCalls = createRateLimit(core.config, { count: 30, seconds: 60 });
  const limitTrials = createRateLimit(core.config, { count: 120, seconds: 60 });

  async function status(roster: Roster): Promise<TranslationStatus> {
    const inUse = await languagesInUse(core, roster);
    const support = [...Object.keys(languageNames), ...roster.languages]
      .map((language) => [language, supportOf(language, roster.languages, translator)] as const)
      .filter(([, level]) => level !== "none");
    return {
      source: installs.source,
      inUse,
      support: Object.fromEntries(support),
      installs: Object.fromEntries(installs.byLanguage),
    };
  }

  return [
    route("GET", "/admin/translation/status", {
      access: "admin",
      handle: ({ caller }) => status(caller.roster),
    }),

    route("POST", "/admin/translation/offers", {
      access: "admin",
      body: languageListSchema,
      async handle({ caller, body }) {
        await limitRegistryCalls(caller.user.orgId);
        return installs.offers(baseLanguages(body.languages));
      },
    }),

    route("POST", "/admin/translation/installs", {
      access: "admin",
      body: languageListSchema,
      async handle({ caller, body }) {
        await limitRegistryCalls(caller.user.orgId);
        await core.transact(async (tx) =>
          tx.publish({ type: "models.wanted", languages: baseLanguages(body.languages) }),
        );
        return status(caller.roster);
      },
    }),

    route("POST", "/admin/translation/trials", {
      access: "admin",
      body: translationTrialSchema,
      async handle({ caller, body: { text, ...tags } }): Promise<TranslationOutcome> {
        await limitTrials(caller.user.id);
        const [from, to] = [baseLanguage(tags.from), baseLanguage(tags.to)];
        if (from === to) return { ok: true, text, rough: false };
        const terminology = await terminologies.load(caller.user.orgId);
        return (await translator.translate({ text, from, to: [to], terminology, priority: "live" })).get(to)!;
      },
    }),
  ];
}
