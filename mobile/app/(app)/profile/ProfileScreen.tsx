import { baseLanguage } from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ListRow,
  Picker,
  RowGroup,
  Screen,
  Section,
  Segments,
  toastError,
  type IconName,
} from "@/components/ui";
import { changeMyLanguage, refreshAccount } from "@/core/auth/session-actions";
import { interfaceLanguageOptions, languageName, languageOptions, useFormat } from "@/core/i18n";
import { navigate } from "@/core/navigation";
import { useMe } from "@/hooks/useMe";
import { useSignOut } from "@/hooks/useSignOut";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { preferencesChanged, themeChoices, type Preferences } from "@/store/preferences";
import { ChangePasswordSheet } from "./ChangePasswordSheet";
import { Identity } from "./Identity";

const themeIcons: Record<Preferences["theme"], IconName> = {
  system: "contrast-outline",
  light: "sunny-outline",
  dark: "moon-outline",
};

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation("profile");
  const format = useFormat();
  const dispatch = useAppDispatch();
  const me = useMe();
  const theme = useAppSelector((state) => state.preferences.theme);
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<"language" | "password" | null>(null);
  const closeSheet = () => setSheet(null);

  const languages = languageOptions.map((option, index) =>
    index < interfaceLanguageOptions.length ? option : { ...option, description: t("messagesOnly") },
  );

  return (
    <Screen width="form" onRefresh={() => void dispatch(refreshAccount())}>
      <Identity />
      <RowGroup>
        <ListRow
          icon="language"
          title={t("language")}
          value={languageName(me.language)}
          onPress={() => setSheet("language")}
        />
        <ListRow
          icon="sparkles"
          tone="amber"
          title={t("coins")}
          value={format.number(me.coinBalance)}
          onPress={() => navigate("CoinHistory")}
        />
        <ListRow
          icon="notifications"
          tone="violet"
          title={t("notificationSettings")}
          onPress={() => navigate("NotificationSettings")}
        />
      </RowGroup>
      <Section title={t("appearance")}>
        <Segments
          label={t("appearance")}
          options={themeChoices.map((value) => ({
            value,
            label: t(`theme.${value}`),
            icon: themeIcons[value],
          }))}
          value={theme}
          onChange={(choice) => dispatch(preferencesChanged({ theme: choice }))}
        />
      </Section>
      <Section title={t("account")}>
        <RowGroup>
          <ListRow
            icon="key"
            tone="neutral"
            title={t("changePassword")}
            onPress={() => setSheet("password")}
          />
          <ListRow icon="log-out-outline" tone="red" title={t("signOut")} trailing={null} onPress={signOut} />
        </RowGroup>
      </Section>
      <Picker
        visible={sheet === "language"}
        title={t("language")}
        options={languages}
        selected={[baseLanguage(me.language)]}
        onPick={({ value }) => dispatch(changeMyLanguage(value)).catch(toastError)}
        onClose={closeSheet}
      />
      <ChangePasswordSheet visible={sheet === "password"} onClose={closeSheet} />
    </Screen>
  );
}
