import { baseLanguage } from "@business-messaging/contract";
import type { Core } from "../core";
import type { Subject } from "../http/route";
import type { Hub } from "../realtime/hub";
import type { Translations } from "./translations";

export function createTranslations(_core: Core, _uses: { hub: Hub }): Translations & Subject {
  const untranslated: Translations["untranslated"] = ({ body, sourceLang }) => ({
    body,
    sourceLang,
    translations: {},
    translationState: "not_needed",
  });
  return {
    routes: [],
    detect: (_roster, _text, writerLanguage) => baseLanguage(writerLanguage),
    untranslated,
    owe: async () => {},
    forget: async () => {},
    read: async (texts, language) => texts.map((text) => untranslated(text, language)),
    withLocalNames: async (records) =>
      records.map(({ nameLang: _, ...record }) => ({ ...record, localName: record.name })),
    onSettled: () => {},
  };
}
