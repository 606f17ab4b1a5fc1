import {
  interfaceLanguageOf,
  interfaceLanguages,
  type InterfaceLanguage,
} from "@business-messaging/contract";
import { useLocales } from "expo-localization";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useAppSelector } from "@/store/hooks";
import { DirectionContext } from "./direction";
import { applyLanguage, i18n } from "./instance";

/** The member's language; before sign-in, the one chosen there, else the first of the device's that we have. */
function useWantedLanguage(): InterfaceLanguage {
  const chosen = useAppSelector((state) => state.session.user?.language ?? state.preferences.signInLanguage);
  const device = useLocales().find(({ languageCode }) =>
    interfaceLanguages.some((tag) => tag === languageCode),
  );
  return interfaceLanguageOf(chosen ?? device?.languageTag ?? "en");
}

/** Keeps the interface in the wanted language, and shows nothing until the first one is there. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const wanted = useWantedLanguage();
  const isRestoring = useAppSelector((state) => state.session.status === "restoring");
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const [isReady, setReady] = useState(!isRestoring && wanted === language);
  const direction = i18n.dir(language);

  useEffect(() => {
    if (isRestoring) return;
    // A browser that is offline cannot fetch a new language; the present one then stays.
    void applyLanguage(wanted)
      .catch(() => undefined)
      .then(() => setReady(true));
  }, [wanted, isRestoring]);

  useEffect(() => {
    if (Platform.OS === "web") Object.assign(document.documentElement, { lang: language, dir: direction });
  }, [language, direction]);

  return <DirectionContext value={direction}>{isReady && children}</DirectionContext>;
}
