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

/** The screen that a browser asked for before signing in, as by a link in an e-mail. It serves the first session only. */
export function useReturnAddress(): InitialState | undefined {
  const status = useAppSelector((state) => state.session.status);
  const [asked, setAsked] = useState(() =>
    Platform.OS === "web"
      ? getStateFromPath(location.pathname + location.search, appLinking.config)
      : undefined,
  );
  const [hasSignedIn, setHasSignedIn] = useState(false);
  if (status === "signedIn" && !hasSignedIn) setHasSignedIn(true);
  if (status !== "signedIn" && hasSignedIn && asked) setAsked(undefined);
  return status === "signedIn" ? asked : undefined;
}
