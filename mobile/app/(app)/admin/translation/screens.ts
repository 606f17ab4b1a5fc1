import type { Area } from "@/core/navigation";
import { GlossaryScreen } from "./GlossaryScreen";
import { NamesScreen } from "./NamesScreen";
import { TranslationScreen } from "./TranslationScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    AdminTranslation: undefined;
    AdminGlossary: undefined;
    AdminTranslatedNames: undefined;
  }
}

export const translationScreens: Area["screens"] = {
  AdminTranslation: {
    component: TranslationScreen,
    path: "admin/translation",
    title: (t) => t("title", { ns: "translation" }),
  },
  AdminGlossary: {
    component: GlossaryScreen,
    path: "admin/translation/glossary",
    title: (t) => t("glossary.title", { ns: "translation" }),
  },
  AdminTranslatedNames: {
    component: NamesScreen,
    path: "admin/translation/names",
    title: (t) => t("names.title", { ns: "translation" }),
  },
};
