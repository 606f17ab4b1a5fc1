import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import { useState } from "react";
import { Platform } from "react-native";
import { homeRoute } from "@/core/navigation/navigate";
import { isTabName } from "@/core/navigation/routes";
import { useAppSelector } from "@/store/hooks";
import { areas, screensOf, type ListedScreen } from "./areas";

const screens = screensOf(areas);
const pathsOf = (listed: ListedScreen[]) => Object.fromEntries(listed.map(({ name, path }) => [name, path]));
const prefixes = [createURL("/")];
const basePath = "app";

export const authLinking: LinkingOptions<ParamListBase> = {
  prefixes,
  config: { path: basePath, screens: { SignIn: "sign-in", Setup: "setup" } },
};

export const appLinking: LinkingOptions<{ [homeRoute]: NavigatorScreenParams<ParamListBase> }> = {
  prefixes,
  config: {
    path: basePath,
    // A screen opened by its address still has the tabs to go back to.
    initialRouteName: homeRoute,
    screens: {
      [homeRoute]: { screens: pathsOf(screens.filter(({ name }) => isTabName(name))) },
      ...pathsOf(screens.filter(({ name }) => !isTabName(name))),
    },
  },
};

const openedAt = Platform.OS === "web" ? location.pathname + location.search : "";

/**
 * The screen that a browser was opened at, kept across the session's first change: a link in an e-mail leads there
 * after signing in, and a set-up link survives the end of a session left over from another server.
 */
export function useReturnAddress(): InitialState | undefined {
  const isSignedIn = useAppSelector((state) => state.session.status === "signedIn");
  const [seen, setSeen] = useState({ isSignedIn, changes: 0 });
  if (seen.isSignedIn !== isSignedIn) setSeen({ isSignedIn, changes: seen.changes + 1 });
  if (!openedAt || seen.changes > 1) return undefined;
  return isSignedIn
    ? getStateFromPath(openedAt, appLinking.config)
    : getStateFromPath(openedAt, authLinking.config);
}
