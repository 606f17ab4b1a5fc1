import { useTranslation } from "react-i18next";
import { languageName } from "@/core/i18n";

/** Writes "Español: equipo · Français: équipe". */
export function useWordingsText(): (wordings: [language: string, text: string][]) => string {
  const { t } = useTranslation();
  return (wordings) =>
    wordings
      .map(([language, value]) => t("labelWithValue", { label: languageName(language), value }))
      .join(" · ");
}
