import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice, QueryView, Select } from "@/components/ui";
import { languageName, useFormat } from "@/core/i18n";
import { useTranslationStatus } from "@/hooks/useTranslationStatus";
import { ModelInstaller } from "./ModelInstaller";
import { lackingModels, languagesInUse, markedLanguageOptions } from "./support";

/** Asks which languages the staff speak, and installs their models. Put it in a Card or a Sheet. */
export function StaffLanguages(): ReactNode {
  const { t } = useTranslation("translation");
  const format = useFormat();
  const query = useTranslationStatus();
  const [chosen, setChosen] = useState<string[]>();
  return (
    <QueryView query={query}>
      {(status) => {
        // A download that was started earlier is still shown after coming back.
        const languages = chosen ?? [
          ...new Set([...languagesInUse(status), ...Object.keys(status.installs)]),
        ];
        const lacking = lackingModels(status, languages);
        return (
          <>
            <Select
              multiple
              label={t("staffLanguages.label")}
              hint={t("staffLanguages.hint")}
              options={markedLanguageOptions(status, t)}
              values={languages}
              onChange={setChosen}
            />
            <ModelInstaller status={status} languages={lacking} />
            {languages.length > 1 && lacking.length === 0 && (
              <Notice
                tone="green"
                text={t("staffLanguages.ready", { languages: format.list(languages.map(languageName)) })}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
