import { baseLanguage } from "@business-messaging/contract";
import type { Core } from "../core";
import type { Subject } from "../http/route";
import { groupBy } from "../platform/collections";
import type { Hub } from "../realtime/hub";
import { glossaryRoutes } from "./admin/glossary";
import { Installs } from "./admin/installs";
import { languageRoutes } from "./admin/languages";
import { nameRoutes, type NameSources } from "./admin/names";
import { createApertiumEngine } from "./apertium/apertium-engine";
import { createModelEngine } from "./engine/model-engine";
import { directionName } from "./models/directions";
import { createModelInstaller } from "./models/model-installer";
import { createModelStore, type ModelStore } from "./models/model-store";
import { TranslationWorker } from "./queue/worker";
import type { SentenceEngine } from "./sentence-engine";
import { createStoredTexts } from "./stored-texts";
import { taggedTranslator } from "./tagged-translator";
import { Terminologies } from "./terminologies";
import { loadDetector, type Detector } from "./text/detect";
import { createTextTranslator } from "./text/text-translator";
import type { TextKind, Translations } from "./translations";
import type { Translator } from "./translator";

interface Uses {
  hub: Hub;
  /** For tests: takes the place of the models and Apertium under the real pipeline. */
  engine?: SentenceEngine;
  /** For tests: takes the place of the whole pipeline. */
  translator?: Translator;
}

type SettledHandler = Parameters<Translations["onSettled"]>[1];

function createTranslator(
  { config, log }: Core,
  store: ModelStore,
  engine: SentenceEngine | undefined,
): Translator {
  if (!engine && config.translator === "tagged") return taggedTranslator;
  const engines = engine
    ? { models: engine }
    : {
        models: createModelEngine({
          modelsDir: config.modelsDir,
          memoryCapMb: config.translationMemoryMb,
          store,
          log,
        }),
        apertium: createApertiumEngine(),
      };
  return createTextTranslator({
    ...engines,
    onEngineError: (error) => log.warn({ err: error }, "translation engine failed"),
  });
}

export function createTranslations(core: Core, { hub, ...uses }: Uses): Translations & Subject {
  const store = createModelStore(core.config.modelsDir);
  const installer = createModelInstaller({ store, modelsUrl: core.config.modelsUrl });
  const translator = uses.translator ?? createTranslator(core, store, uses.engine);
  const terminologies = new Terminologies(core);
  const handlers: [TextKind, SettledHandler][] = [];
  const nameSources: NameSources = new Map();
  let detector: Detector | undefined;

  const worker = new TranslationWorker(core, {
    translator,
    terminologyOf: (orgId) => terminologies.load(orgId),
    modelsVersion: () => store.directions().map(directionName).join(),
    async announce(tx, settled) {
      for (const [kind, handle] of handlers) {
        const own = settled.filter((each) => each.kind === kind).map(({ text }) => text);
        if (own.length > 0) await handle(tx, own);
      }
    },
  });
  const texts = createStoredTexts(core, worker);

  handlers.push([
    "name",
    async (tx, settled) => {
      const changed = settled.filter(
        ({ body, translations, language }) => (translations[language] ?? body) !== body,
      );
      for (const [orgId, names] of groupBy(changed, (name) => name.orgId)) {
        tx.publish({
          type: "names.translated",
          orgId,
          languages: [...new Set(names.map(({ language }) => language))],
        });
      }
    },
  ]);
  core.bus.on("names.translated", async ({ orgId, languages }) => {
    const roster = await core.rosters.atLeast(orgId, 0);
    const readers = roster
      .activeAmong([...hub.connectedUserIds(orgId)])
      .filter((user) => languages?.includes(user.readsLanguage) ?? true);
    hub.send(
      readers.map(({ id }) => id),
      { type: "directory.changed" },
    );
  });

  return {
    ...texts,
    routes: [
      ...glossaryRoutes(core),
      ...nameRoutes(core, texts, nameSources),
      ...languageRoutes(core, translator, new Installs(core, installer), terminologies),
    ],

    detect(roster, text, writerLanguage) {
      const language = baseLanguage(writerLanguage);
      if (!detector || roster.languages.every((other) => other === language)) return language;
      return detector(text, language, roster.languages, terminologies.atHand(roster));
    },
    onSettled: (kind, handle) => void handlers.push([kind, handle]),
    listNames: (kind, list) => void nameSources.set(kind, list),

    async backlog() {
      const owed = core.db.selectFrom("translations").where("dueAt", "is not", null);
      return (await owed.select((row) => row.fn.countAll<number>().as("count")).executeTakeFirstOrThrow())
        .count;
    },

    async start() {
      detector = await loadDetector();
      await worker.start();
    },
    async stop() {
      await worker.stop();
      await Promise.all([installer.close(), translator.close()]);
    },
  };
}
