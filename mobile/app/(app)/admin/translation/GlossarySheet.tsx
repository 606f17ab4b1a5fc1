import { baseLanguage, glossaryEntrySchema, type GlossaryEntry } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  confirm,
  Form,
  Notice,
  PickerField,
  Segments,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  toast,
  toastError,
  useBoundField,
} from "@/components/ui";
import { languageName, languageOptions } from "@/core/i18n";
import { useMe } from "@/hooks/useMe";
import { translationApi } from "@/services/translation";

interface GlossarySheetProps {
  /** Without one, the sheet adds a term. */
  entry?: GlossaryEntry;
  languages: string[];
  onClose: () => void;
}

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
          {languages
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

export function GlossarySheet({ entry, languages, onClose }: GlossarySheetProps): ReactNode {
  const { t } = useTranslation(["translation", "common"]);
  const [save] = translationApi.useSaveGlossaryEntryMutation();
  const [remove, removal] = translationApi.useDeleteGlossaryEntryMutation();
  const { term = "", language = null, translations = {} } = entry ?? {};

  async function deleteEntry(id: string): Promise<void> {
    const title = t("glossary.confirmDelete", { term });
    if (
      !(await confirm({
        title,
        message: t("glossary.appliesHint"),
        confirmLabel: t("common:actions.delete"),
        destructive: true,
      }))
    )
      return;
    await remove(id).unwrap().then(onClose, toastError);
  }

  return (
    <Sheet visible title={t(entry ? "glossary.edit" : "glossary.add")} onClose={onClose}>
      <Form
        schema={glossaryEntrySchema}
        initialValues={{ term, language, translations }}
        onSubmit={async (values) => {
          await save({
            ...values,
            id: entry?.id,
            translations: values.language ? values.translations : {},
          }).unwrap();
          onClose();
          toast(t("common:saved"));
        }}
      >
        <TextField name="term" label={t("glossary.term")} autoCapitalize="none" />
        <Treatment languages={[...new Set([...languages, ...Object.keys(translations), "en"])]} />
        <Text variant="caption" color="muted">
          {t("glossary.appliesHint")}
        </Text>
        <SubmitButton label={t("common:actions.save")} />
      </Form>
      {entry && (
        <Button
          variant="dangerOutline"
          label={t("common:actions.delete")}
          loading={removal.isLoading}
          onPress={() => deleteEntry(entry.id)}
        />
      )}
    </Sheet>
  );
}
