import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Routes } from "@/core/navigation/routes";
import { SetupScreen } from "./SetupScreen";
import { SignInScreen } from "./SignInScreen";

const Stack = createNativeStackNavigator<Pick<Routes, "SignIn" | "Setup">>();

export function AuthNavigator(): ReactNode {
  const { t } = useTranslation("auth");
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t("signIn") }} />
      <Stack.Screen
        name="Setup"
        component={SetupScreen}
        initialParams={{}}
        options={{ title: t("setup.title") }}
      />
    </Stack.Navigator>
  );
}
