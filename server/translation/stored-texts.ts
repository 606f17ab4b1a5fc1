import { baseLanguage, type Translatable } from "@business-messaging/contract";
import type { Core } from "../core";
import { statement, type Slots } from "../db/statement";
import { groupBy } from "../platform/collections";
import type { TypedName } from "../roster/roster";
import { hashSource, toTranslatable } from "./queue/job";
import type { TranslationWorker } from "./queue/worker";
import { hasWords } from "./text/protect";
import type { OwedText, SourceText, Translations } from "./translations";

export type StoredTexts = Pick<
  Translations,
  "untranslated" | "owe" | "forget" | "read" | "stored" | "withLocalNames"
>;

export function nameText({ id, orgId, name, nameLang }: TypedName): SourceText {
  return { kind: "name", textId: id, orgId, body: name, sourceLang: nameLang };
}

const selectInLanguage = statement((slots: Slots<{ textIds: string[]; language: string }>, db) =>
  db
    .selectFrom("translations")
    .select(["textId", "language", "sourceHash", "text", "rough", "failure"])
    .where(slots.isAmong("textId", ({ textIds }) => textIds))
    .where(
      "language",
      "=",
      slots.value(({ language }) => language),
    ),
);

const selectFinished = statement((slots: Slots<readonly string[]>, db) =>
  db
    .selectFrom("translations")
    .select(["textId", "text"])
    .where(slots.isAmong("textId", (textIds) => textIds))
    .where("text", "is not", null),
);

const deleteTranslations = statement((slots: Slots<readonly string[]>, db) =>
  db.deleteFrom("translations").where(slots.isAmong("textId", (textIds) => textIds)),
);

export function createStoredTexts({ db, transact }: Core, worker: TranslationWorker): StoredTexts {
  // A message is asked about once for each of its readers' languages.
  let lastChecked = { body: "", hasWords: false };
  const isTranslatable = (body: string): boolean => {
    if (lastChecked.body !== body) lastChecked = { body, hasWords: hasWords(body) };
    return lastChecked.hasWords;
  };

  const untranslated: StoredTexts["untranslated"] = ({ body, sourceLang }, language) => ({
    body,
    sourceLang,
    translations: {},
    translationState:
      baseLanguage(language) !== sourceLang && isTranslatable(body) ? "pending" : "not_needed",
  });

  const owe: StoredTexts["owe"] = async (tx, texts, priority) => {
    const owed = texts
      .map((text) => ({
        ...text,
        languages: text.languages.filter((language) => language !== text.sourceLang),
      }))
      .filter(({ body, languages }) => languages.length > 0 && isTranslatable(body));
    if (owed.length > 0) await worker.owe(tx, owed, priority);
  };

  async function read(texts: readonly SourceText[], readerLanguage: string): Promise<Translatable[]> {
    const language = baseLanguage(readerLanguage);
    const textIds = texts.filter(({ sourceLang }) => sourceLang !== language).map(({ textId }) => textId);
    const stored = textIds.length > 0 ? await selectInLanguage(db, { textIds, language }) : [];
    const rows = new Map(stored.map((row) => [row.textId, row]));

    const missing: OwedText[] = [];
    const results = texts.map((text) => {
      const row = rows.get(text.textId);
      if (row && row.sourceHash === hashSource(text)) return toTranslatable(text, row);
      const result = untranslated(text, language);
      if (result.translationState === "pending") missing.push({ ...text, languages: [language] });
      return result;
    });
    if (missing.length > 0) await transact((tx) => worker.owe(tx, missing, "backlog"));
    return results;
  }

  return {
    untranslated,
    owe,
    read,

    async stored(queries, textIds) {
      if (textIds.length === 0) return new Map();
      const rows = await selectFinished(queries, textIds);
      return new Map(
        [...groupBy(rows, (row) => row.textId)].map(([textId, own]) => [
          textId,
          own.map(({ text }) => text!),
        ]),
      );
    },

    async forget(tx, textIds) {
      if (textIds.length > 0) await deleteTranslations(tx.db, textIds);
    },

    async withLocalNames(records, language) {
      const names = await read(records.map(nameText), language);
      return records.map(({ nameLang: _nameLang, ...record }, position) => ({
        ...record,
        localName: names[position]!.translations[baseLanguage(language)] ?? names[position]!.body,
      }));
    },
  };
}
