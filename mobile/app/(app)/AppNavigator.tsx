import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { AboveBottomBarContext } from "@/components/ui/Screen";
import { BottomBar } from "@/core/frame/BottomBar";
import { CrashBoundary } from "@/core/frame/CrashBoundary";
import { BackHeader, HomeHeader } from "@/core/frame/Header";
import { homeRoute } from "@/core/navigation/navigate";
import { isTabName, type Area } from "@/core/navigation/routes";
import type { HeaderOptions } from "@/core/navigation/useHeader";
import { useLayout } from "@/core/theme";
import { useAppSelector } from "@/store/hooks";
import { areas, screensOf } from "../areas";
import { notificationsArea } from "./notifications/area";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function useMyAreas(): Area[] {
  return useAppSelector(
    ({ session: { user } }) => areas.filter(({ isFor }) => !isFor || (user && isFor(user))),
    shallowEqual,
  );
}

function Content({ aboveBar, children }: { aboveBar: boolean; children: ReactNode }): ReactNode {
  return (
    <AboveBottomBarContext value={aboveBar}>
      <View role="main" style={styles.fill}>
        <CrashBoundary>{children}</CrashBoundary>
      </View>
    </AboveBottomBarContext>
  );
}

/** A phone gives a stacked screen all its height; a wide screen keeps the bottom bar. */
function StackedScreen({ area, children }: { area: Area; children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  const myAreas = useMyAreas();
  return (
    <>
      <Content aboveBar={isWide}>{children}</Content>
      {isWide && <BottomBar areas={myAreas} active={area.tab} />}
    </>
  );
}

function Home(): ReactNode {
  const { t } = useTranslation();
  const myAreas = useMyAreas();
  const isNewOrganization = useAppSelector(
    ({ session }) => session.method === "setup" && session.user?.isAdmin,
  );
  return (
    <Tabs.Navigator
      initialRouteName={isNewOrganization ? "Admin" : "Chats"}
      backBehavior="history"
      tabBar={({ state }) => <BottomBar areas={myAreas} active={state.routes[state.index]?.name} />}
      screenLayout={({ children }) => <Content aboveBar>{children}</Content>}
      screenOptions={{
        header: ({ options }) => (
          <HomeHeader
            actions={(options as HeaderOptions).actions}
            useBellCount={notificationsArea.useBadge}
          />
        ),
      }}
    >
      {screensOf(myAreas).map(
        ({ name, component }) =>
          isTabName(name) && (
            <Tabs.Screen
              key={name}
              name={name}
              component={component}
              options={{ title: t(`tabs.${name}`) }}
            />
          ),
      )}
    </Tabs.Navigator>
  );
}

export function AppNavigator(): ReactNode {
  const { t } = useTranslation();
  const myAreas = useMyAreas();
  const stacked = useMemo(() => screensOf(myAreas).filter(({ name }) => !isTabName(name)), [myAreas]);
  return (
    <>
      <Stack.Navigator
        screenOptions={{ header: ({ options }) => <BackHeader {...(options as HeaderOptions)} /> }}
      >
        <Stack.Screen name={homeRoute} component={Home} options={{ headerShown: false }} />
        {stacked.map(({ name, component, title, area }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: title?.(t) ?? "" }}
            layout={({ children }) => <StackedScreen area={area}>{children}</StackedScreen>}
          />
        ))}
      </Stack.Navigator>
      {myAreas.map(({ Resident, tab = "" }) => Resident && <Resident key={tab} />)}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
