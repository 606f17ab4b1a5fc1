import { NavigationContainer, type LinkingOptions, type ParamListBase } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDirection } from "@/core/i18n";
import { navigationRef } from "@/core/navigation/navigate";
import { useTheme } from "@/core/theme";
import { navigationThemeOf } from "@/core/theme/library-themes";
import { selectIsRestoring } from "@/store/connection";
import { useAppSelector } from "@/store/hooks";
import { AppNavigator } from "./(app)/AppNavigator";
import { AuthNavigator } from "./(auth)/AuthNavigator";
import { ChoosePasswordScreen } from "./(auth)/ChoosePasswordScreen";
import { appLinking, authLinking, useReturnAddress } from "./linking";

/** Chooses between signing in and the app. Each gets a history of its own, so one member never inherits another's. */
export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
  const direction = useDirection();
  const userId = useAppSelector((state) => state.session.user?.id);
  const needsPassword = useAppSelector(
    ({ session }) => session.method === "code" && !session.user?.hasPassword,
  );
  const isRestoring = useAppSelector(selectIsRestoring);
  const initialState = useReturnAddress();

  if (isRestoring) return null;
  if (needsPassword) return <ChoosePasswordScreen />;
  return (
    <NavigationContainer<ParamListBase>
      key={userId}
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
      linking={userId ? (appLinking as LinkingOptions<ParamListBase>) : authLinking}
      initialState={initialState}
      documentTitle={{ formatter: (options) => [options?.title, t("appName")].filter(Boolean).join(" · ") }}
    >
      {userId ? <AppNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}
