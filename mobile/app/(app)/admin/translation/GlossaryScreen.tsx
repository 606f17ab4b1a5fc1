import type { GlossaryEntry } from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ListRow, QueryList, SearchBox } from "@/components/ui";
import { languageName } from "@/core/i18n";
import { useDebounced } from "@/hooks/useDebounced";
import { useTranslationStatus } from "@/hooks/useTranslationStatus";
import { translationApi } from "@/services/translation";
import { GlossarySheet } from "./GlossarySheet";
import { languagesInUse } from "./support";

export function GlossaryScreen(): ReactNode {
  const { t } = useTranslation(["translation", "common"]);
  const [search, setSearch] = useState("");
  const [editing, setEditing] = useState<{ entry?: GlossaryEntry }>();
  const query = translationApi.useGlossaryInfiniteQuery(useDebounced(search.trim()));
  const { data: status } = useTranslationStatus();

  const describe = ({ language, translations }: GlossaryEntry): string =>
    language
      ? Object.entries(translations)
          .map(([tag, value]) => t("common:labelWithValue", { label: languageName(tag), value }))
          .join("\n")
      : t("glossary.leaveAlone");

  return (
    <>
      <QueryList
        query={query}
        header={
          <>
            <SearchBox value={search} onChangeText={setSearch} />
            <Button variant="soft" icon="add" label={t("glossary.add")} onPress={() => setEditing({})} />
          </>
        }
        renderItem={(entry) => (
          <Card flush>
            <ListRow
              title={entry.term}
              subtitle={describe(entry)}
              value={entry.language ? languageName(entry.language) : undefined}
              onPress={() => setEditing({ entry })}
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
            : { icon: "book-outline", title: t("glossary.empty"), hint: t("glossary.emptyHint") }
        }
      />
      {editing && (
        <GlossarySheet
          entry={editing.entry}
          languages={status ? languagesInUse(status) : []}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
