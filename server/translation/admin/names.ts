import {
  baseLanguage,
  foldText,
  nameCorrectionsSchema,
  nameField,
  pageQuerySchema,
  type NameKind,
  type TranslatedName,
} from "@business-messaging/contract";
import type { Core } from "../../core";
import type { Queries } from "../../db/tables";
import { route, type Route } from "../../http/route";
import { pageOf, readCursor } from "../../platform/paging";
import { found, Refusal } from "../../platform/refusal";
import type { Roster, TypedName } from "../../roster/roster";
import { owedRow, replaceRow } from "../queue/claims";
import { nameText, type StoredTexts } from "../stored-texts";

declare module "../../db/bus" {
  interface BusEvents {
    /** Names read differently now in these languages, or with null in any. */
    "names.translated": { orgId: string; languages: string[] | null };
  }
}

export type NameSources = Map<NameKind, (orgId: string) => Promise<TypedName[]>>;

type ListedName = TypedName & { kind: NameKind; sortKey: string };

async function correctName(
  db: Queries,
  record: TypedName,
  language: string,
  name: string | undefined,
  now: number,
): Promise<void> {
  if (!name) {
    await db
      .deleteFrom("translations")
      .where("textId", "=", record.id)
      .where("language", "=", language)
      .execute();
    return;
  }
  await db
    .insertInto("translations")
    .values({
      ...owedRow(nameText(record), language, now),
      text: name,
      corrected: 1,
      source: null,
      dueAt: null,
    })
    .onConflict((conflict) => conflict.columns(["textId", "language"]).doUpdateSet(replaceRow))
    .execute();
}

export function nameRoutes({ db, transact, clock }: Core, texts: StoredTexts, sources: NameSources): Route[] {
  async function allNames({ structure, organization }: Roster): Promise<ListedName[]> {
    const lists: [NameKind, Iterable<TypedName>][] = [
      ["channel", structure.channels.values()],
      ["role", structure.roles.values()],
      ["department", structure.departments.values()],
    ];
    for (const [kind, list] of sources) lists.push([kind, await list(organization.id)]);
    return lists.flatMap(([kind, records]) =>
      [...records].map(({ id, orgId, name, nameLang }) => ({
        id,
        orgId,
        name,
        nameLang,
        kind,
        sortKey: `${foldText(name)} ${id}`,
      })),
    );
  }

  async function withTranslations(roster: Roster, names: ListedName[]): Promise<TranslatedName[]> {
    if (names.length === 0) return [];
    const readings = await Promise.all(
      roster.languages.map((language) => texts.read(names.map(nameText), language)),
    );
    const corrections = await db
      .selectFrom("translations")
      .select(["textId", "language"])
      .where(
        "textId",
        "in",
        names.map(({ id }) => id),
      )
      .where("corrected", "=", 1)
      .execute();
    const corrected = new Set(corrections.map(({ textId, language }) => `${textId} ${language}`));
    return names.map(({ id, kind, name, nameLang }, position) => ({
      id,
      kind,
      name,
      nameLang,
      translations: roster.languages
        .map((language, column) => ({
          language,
          text: readings[column]![position]!.translations[language] ?? null,
          corrected: corrected.has(`${id} ${language}`),
        }))
        .filter(({ language }) => language !== nameLang),
    }));
  }

  return [
    route("GET", "/admin/translation/names", {
      access: "admin",
      query: pageQuerySchema.shape({ q: nameField }),
      async handle({ caller: { roster }, query: { cursor, limit, q = "" } }) {
        const [after] = readCursor(cursor, ["string"]) ?? [""];
        const wanted = foldText(q);
        const names = (await allNames(roster))
          .filter(({ name, sortKey }) => sortKey > after && foldText(name).includes(wanted))
          .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
        const page = pageOf(names, limit, ({ sortKey }) => [sortKey]);
        return { ...page, items: await withTranslations(roster, page.items) };
      },
    }),

    route("PATCH", "/admin/translation/names/:id", {
      access: "admin",
      body: nameCorrectionsSchema,
      async handle({ caller: { roster }, params, body }) {
        const record = found((await allNames(roster)).find(({ id }) => id === params.id));
        const corrections = Object.entries(body.names ?? {}).map(
          ([tag, name]) => [baseLanguage(tag), name] as const,
        );
        const languages = corrections.map(([language]) => language);
        if (languages.includes(record.nameLang)) throw new Refusal("invalid", { field: "names" });
        await transact(async (tx) => {
          for (const [language, name] of corrections)
            await correctName(tx.db, record, language, name, clock.now());
          tx.publish({ type: "names.translated", orgId: record.orgId, languages });
        });
        return (await withTranslations(roster, [record]))[0];
      },
    }),
  ];
}
