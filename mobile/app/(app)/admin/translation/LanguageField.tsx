import { baseLanguage } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Select, useBoundField } from "@/components/ui";
import { useTranslationStatus } from "@/hooks/useTranslationStatus";
import { ModelInstaller } from "./ModelInstaller";
import { lackingModels, languagesInUse, markedLanguageOptions } from "./support";

interface LanguageFieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** A member's language in an admin's Form. It marks the languages that have no model, and offers to install one. */
export function LanguageField({ name, ...frame }: LanguageFieldProps): ReactNode {
  const { t } = useTranslation("translation");
  const { data: status } = useTranslationStatus();
  const { value, error, set } = useBoundField<string | null | undefined>(name);
  const language = value && baseLanguage(value);
  const inUse = status ? languagesInUse(status) : [];
  // A company's second language makes its first need a model too.
  const lacking =
    status && language
      ? lackingModels(status, [language, ...inUse]).filter((each) => each === language || inUse.length === 1)
      : [];
  return (
    <>
      <Select
        {...frame}
        options={markedLanguageOptions(status, t)}
        values={language ? [language] : []}
        error={error}
        onChange={([next]) => set(next)}
      />
      {status && <ModelInstaller status={status} languages={lacking} />}
    </>
  );
}
