import {
  baseLanguage,
  glossaryEntrySchema,
  type GlossaryChange,
  type GlossaryEntry,
} from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordsPage } from "@/components/admin";
import { Button, Notice, PickerField, Segments, Sheet, TextField, useBoundField } from "@/components/ui";
import { languageName, languageOptions } from "@/core/i18n";
import { useMe } from "@/hooks/useMe";
import { useTranslationStatus } from "@/hooks/useTranslationStatus";
import { languagesInUse } from "./support";
import { TrialForm } from "./TrialForm";
import { useWordingsText } from "./useWordingsText";

function Treatment({ languages }: { languages: string[] }): ReactNode {
  const { t } = useTranslation("translation");
  const ownLanguage = baseLanguage(useMe().language);
  const language = useBoundField<string | null>("language");
  const { error } = useBoundField("translations");
  return (
    <>
      <Segments
        label={t("glossary.treatment")}
        options={(["leaveAlone", "fixed"] as const).map((value) => ({
          value,
          label: t(`glossary.${value}`),
        }))}
        value={language.value ? "fixed" : "leaveAlone"}
        onChange={(treatment) => language.set(treatment === "fixed" ? (language.value ?? ownLanguage) : null)}
      />
      {language.value && (
        <>
          <PickerField
            name="language"
            label={t("glossary.termLanguage")}
            hint={t("glossary.wordingsHint")}
            options={languageOptions}
          />
          {[...new Set(languages)]
            .filter((other) => other !== language.value)
            .map((other) => (
              <TextField
                key={other}
                name={`translations.${other}`}
                label={t("glossary.wordingIn", { language: languageName(other) })}
                autoCapitalize="none"
              />
            ))}
          {error && <Notice tone="red" text={error} />}
        </>
      )}
    </>
  );
}

export function GlossaryScreen(): ReactNode {
  const { t } = useTranslation("translation");
  const { data: status } = useTranslationStatus();
  const wordingsText = useWordingsText();
  const [isTrying, setTrying] = useState(false);
  const inUse = status ? languagesInUse(status) : [];
  return (
    <>
      <RecordsPage<GlossaryEntry, GlossaryChange>
        url="/admin/glossary"
        addLabel={t("glossary.add")}
        empty={{ icon: "book-outline", title: t("glossary.empty"), hint: t("glossary.emptyHint") }}
        header={
          <Button
            variant="secondary"
            icon="flask-outline"
            label={t("trial.title")}
            onPress={() => setTrying(true)}
          />
        }
        columns={[
          { label: t("glossary.term"), text: ({ term }) => term },
          {
            label: t("glossary.termLanguage"),
            text: ({ language }) => (language ? languageName(language) : ""),
            wideOnly: true,
          },
          {
            label: t("glossary.treatment"),
            text: ({ language, translations }) =>
              language ? wordingsText(Object.entries(translations)) : t("glossary.leaveAlone"),
            share: 3,
          },
        ]}
        editor={{
          schema: glossaryEntrySchema,
          canDelete: true,
          valuesOf: (entry) => ({
            term: entry?.term ?? "",
            language: entry?.language ?? null,
            translations: entry?.translations ?? {},
          }),
          fields: (entry) => [
            {
              kind: "text",
              name: "term",
              label: t("glossary.term"),
              hint: t("glossary.appliesHint"),
              autoCapitalize: "none",
            },
            {
              kind: "custom",
              name: "language",
              element: <Treatment languages={[...inUse, ...Object.keys(entry?.translations ?? {}), "en"]} />,
            },
          ],
        }}
      />
      <Sheet visible={isTrying} title={t("trial.title")} onClose={() => setTrying(false)}>
        <TrialForm languages={inUse} />
      </Sheet>
    </>
  );
}
