import {
  baseLanguage,
  foldText,
  glossaryChangeSchema,
  glossaryEntrySchema,
  pageQuerySchema,
  translationLimits,
  nameField,
  type GlossaryChange,
  type GlossaryEntry,
} from "@business-messaging/contract";
import { sql } from "kysely";
import type { Core } from "../../core";
import type { TranslationTables } from "../../db/tables/translation";
import type { Transaction } from "../../db/transaction";
import { route, type Route } from "../../http/route";
import { newId } from "../../platform/ids";
import { pageOf, readCursor } from "../../platform/paging";
import { found, Refusal } from "../../platform/refusal";
import { toGlossaryEntry } from "../terminologies";

type GlossaryRow = TranslationTables["glossary"];

function toRow(
  id: string,
  orgId: string,
  { term = "", language, translations = {} }: GlossaryChange,
): GlossaryRow {
  if (!/[\p{L}\p{N}]/u.test(term)) throw new Refusal("term_needs_letters", { field: "term" });
  const own = language ? baseLanguage(language) : "";
  const wordings = Object.entries(translations)
    .map(([tag, wording]) => [baseLanguage(tag), wording] as const)
    .filter(([tag, wording]) => own && wording && tag !== own);
  if (own && wordings.length === 0) throw new Refusal("term_needs_translation", { field: "translations" });

  return {
    id,
    orgId,
    term,
    foldedTerm: foldText(term),
    language: own,
    translations: JSON.stringify(Object.fromEntries(wordings)),
  };
}

/** Messages keep the translations that people have read, but names are made again with the new glossary. */
async function announceChange(tx: Transaction, orgId: string): Promise<void> {
  await tx.db
    .deleteFrom("translations")
    .where("orgId", "=", orgId)
    .where("kind", "=", sql.lit("name" as const))
    .where("corrected", "=", 0)
    .execute();
  tx.publish({ type: "glossary.changed", orgId });
  tx.publish({ type: "names.translated", orgId, languages: null });
}

async function insertEntry(tx: Transaction, row: GlossaryRow): Promise<GlossaryEntry> {
  const inserted = await tx.db
    .insertInto("glossary")
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!inserted) throw new Refusal("term_exists", { field: "term" });
  await announceChange(tx, row.orgId);
  return toGlossaryEntry(row);
}

async function removeEntry(tx: Transaction, orgId: string, id: string): Promise<GlossaryRow> {
  return found(
    await tx.db
      .deleteFrom("glossary")
      .where("orgId", "=", orgId)
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirst(),
  );
}

export function glossaryRoutes({ db, transact }: Core): Route[] {
  return [
    route("GET", "/admin/glossary", {
      access: "admin",
      query: pageQuerySchema.shape({ q: nameField }),
      async handle({ caller, query: { cursor, limit, q = "" } }) {
        const after = readCursor(cursor, ["string", "string"]);
        const rows = await db
          .selectFrom("glossary")
          .selectAll()
          .where("orgId", "=", caller.user.orgId)
          .$if(after !== null, (list) =>
            list.where(sql<boolean>`("foldedTerm", language) > (${after![0]}, ${after![1]})`),
          )
          .orderBy("foldedTerm")
          .orderBy("language")
          .execute();
        const wanted = foldText(q);
        const matching = rows.filter((row) =>
          foldText([row.term, ...Object.values(toGlossaryEntry(row).translations)].join("\n")).includes(
            wanted,
          ),
        );
        const page = pageOf(matching, limit, (row) => [row.foldedTerm, row.language]);
        return { ...page, items: page.items.map(toGlossaryEntry) };
      },
    }),

    route("POST", "/admin/glossary", {
      access: "admin",
      body: glossaryEntrySchema,
      handle: ({ caller: { user }, body }) =>
        transact(async (tx) => {
          if (body.language === undefined && Object.values(body.translations ?? {}).some(Boolean))
            throw new Refusal("required", { field: "language" });
          const { count } = await tx.db
            .selectFrom("glossary")
            .select((row) => row.fn.countAll<number>().as("count"))
            .where("orgId", "=", user.orgId)
            .executeTakeFirstOrThrow();
          const max = translationLimits.glossaryEntries;
          if (count >= max) throw new Refusal("glossary_full", { max });
          return insertEntry(tx, toRow(newId(), user.orgId, body));
        }),
    }),

    route("PATCH", "/admin/glossary/:id", {
      access: "admin",
      body: glossaryChangeSchema,
      handle: ({ caller: { user }, params: { id }, body }) =>
        transact(async (tx) => {
          const before = toGlossaryEntry(await removeEntry(tx, user.orgId, id));

          return insertEntry(tx, toRow(id, user.orgId, { ...before, ...body }));
        }),
    }),

    route("DELETE", "/admin/glossary/:id", {
      access: "admin",
      handle: ({ caller: { user }, params: { id } }) =>
        transact(async (tx) => {
          await removeEntry(tx, user.orgId, id);
          await announceChange(tx, user.orgId);
        }),
    }),
  ];
}
