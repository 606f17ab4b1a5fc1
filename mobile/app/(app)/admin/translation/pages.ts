import type { AdminPages } from "@/core/admin/admin-page";
import { GlossaryScreen } from "./GlossaryScreen";
import { LanguagesScreen } from "./LanguagesScreen";
import { NamesScreen } from "./NamesScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    AdminLanguages: undefined;
    AdminGlossary: undefined;
    AdminTranslatedNames: undefined;
  }
}

const words = { ns: "translation" } as const;

export const translationPages: AdminPages = {
  AdminLanguages: {
    component: LanguagesScreen,
    path: "admin/languages",
    title: (t) => t("title", words),
    menu: { group: "translation", icon: "language-outline", hint: (t) => t("summary", words) },
  },
  AdminGlossary: {
    component: GlossaryScreen,
    path: "admin/glossary",
    title: (t) => t("glossary.title", words),
    menu: { group: "translation", icon: "book-outline", hint: (t) => t("glossary.summary", words) },
  },
  AdminTranslatedNames: {
    component: NamesScreen,
    path: "admin/translated-names",
    title: (t) => t("names.title", words),
    menu: { group: "translation", icon: "pricetags-outline", hint: (t) => t("names.summary", words) },
  },
};
