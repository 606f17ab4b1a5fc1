import {
  nameCorrectionsSchema,
  type NameCorrections,
  type TranslatedName,
} from "@business-messaging/contract";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordsPage } from "@/components/admin";
import { Text } from "@/components/ui";
import { changedFields } from "@/core/admin/changed-fields";
import { languageName } from "@/core/i18n";
import { adminApi, adminTags } from "@/services/admin";
import { useAppDispatch } from "@/store/hooks";
import { useWordingsText } from "./useWordingsText";

const url = "/admin/translation/names";

/** Names are translated as they are first read, so some arrive just after the list does. */
function useLateTranslations(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      const timers = [1500, 6000].map((delay) =>
        setTimeout(() => dispatch(adminApi.util.invalidateTags([...adminTags])), delay),
      );
      return () => timers.forEach(clearTimeout);
    }, [dispatch]),
  );
}

function namesOf(record: TranslatedName | null): Record<string, string> {
  return Object.fromEntries(record?.translations.map(({ language, text }) => [language, text ?? ""]) ?? []);
}

export function NamesScreen(): ReactNode {
  const { t } = useTranslation("translation");
  const wordingsText = useWordingsText();
  const [save] = adminApi.useSaveAdminRecordMutation();
  useLateTranslations();
  return (
    <RecordsPage<TranslatedName, NameCorrections>
      url={url}
      empty={{ icon: "pricetags-outline", title: t("names.empty"), hint: t("names.emptyHint") }}
      columns={[
        { label: t("names.name"), text: ({ name }) => name },
        {
          label: t("names.translations"),
          text: ({ translations }) =>
            wordingsText(
              translations.map(({ language, text }) => [language, text ?? t("names.untranslated")]),
            ),
          share: 3,
        },
      ]}
      status={({ kind }) => ({ label: t(`names.kinds.${kind}`) })}
      editor={{
        schema: nameCorrectionsSchema,
        valuesOf: (record) => ({ names: namesOf(record) }),
        fields: (record) =>
          record?.translations.length
            ? record.translations.map(({ language, text, corrected }) => ({
                kind: "text",
                name: `names.${language}`,
                label: languageName(language),
                hint: t(corrected ? "names.corrected" : text ? "names.automatic" : "names.untranslated"),
              }))
            : [
                {
                  kind: "custom",
                  name: "names",
                  element: <Text color="muted">{t("names.oneLanguage")}</Text>,
                },
              ],
        // What the admin left as it was stays automatic.
        save: ({ names = {} }, record) =>
          save({ url, id: record?.id, values: { names: changedFields(names, namesOf(record)) } }).unwrap(),
      }}
    />
  );
}
