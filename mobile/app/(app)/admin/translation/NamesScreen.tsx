import { nameField, yup, type TranslatedName } from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Form,
  ListRow,
  QueryList,
  SearchBox,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  toast,
} from "@/components/ui";
import { languageName } from "@/core/i18n";
import { useDebounced } from "@/hooks/useDebounced";
import { translationApi } from "@/services/translation";

/** Names are translated as they are first read, so some arrive just after the list does. */
const refreshMs = 4000;

function NameSheet({ record, onClose }: { record: TranslatedName; onClose: () => void }): ReactNode {
  const { t } = useTranslation(["translation", "common"]);
  const [correct] = translationApi.useCorrectNameMutation();
  const { id, name, translations } = record;
  const before = Object.fromEntries(translations.map(({ language, text }) => [language, text ?? ""]));

  async function save(names: Record<string, string | undefined>): Promise<void> {
    for (const [language, corrected = ""] of Object.entries(names)) {
      if (corrected !== before[language]) await correct({ id, language, name: corrected }).unwrap();
    }
    onClose();
    toast(t("common:saved"));
  }

  return (
    <Sheet visible title={name} onClose={onClose}>
      {translations.length === 0 ? (
        <Text color="muted">{t("names.oneLanguage")}</Text>
      ) : (
        <Form
          schema={yup.object(Object.fromEntries(translations.map(({ language }) => [language, nameField])))}
          initialValues={before}
          onSubmit={save}
        >
          {translations.map(({ language, text, corrected }) => (
            <TextField
              key={language}
              name={language}
              label={languageName(language)}
              hint={t(corrected ? "names.corrected" : text ? "names.automatic" : "names.untranslated")}
            />
          ))}
          <SubmitButton label={t("common:actions.save")} />
        </Form>
      )}
    </Sheet>
  );
}

export function NamesScreen(): ReactNode {
  const { t } = useTranslation(["translation", "common"]);
  const [search, setSearch] = useState("");
  const [editing, setEditing] = useState<TranslatedName>();
  const query = translationApi.useTranslatedNamesInfiniteQuery(useDebounced(search.trim()), {
    pollingInterval: refreshMs,
  });

  const describe = ({ translations }: TranslatedName): string =>
    translations
      .map(({ language, text }) =>
        t("common:labelWithValue", { label: languageName(language), value: text ?? t("names.untranslated") }),
      )
      .join("\n");

  return (
    <>
      <QueryList
        query={query}
        header={<SearchBox value={search} onChangeText={setSearch} />}
        renderItem={(record) => (
          <Card flush>
            <ListRow
              title={record.name}
              subtitle={describe(record)}
              value={t(`names.kinds.${record.kind}`)}
              onPress={() => setEditing(record)}
            />
          </Card>
        )}
        empty={
          search
            ? {
                icon: "search-outline",
                title: t("common:picker.noMatches"),
                hint: t("common:picker.noMatchesHint"),
              }
            : { icon: "pricetags-outline", title: t("names.empty"), hint: t("names.emptyHint") }
        }
      />
      {editing && <NameSheet record={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
