import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from "@react-navigation/native";
import { isTabName, type RouteName, type Routes, type TabName } from "./routes";

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** The route that holds the tabs. Every other screen is stacked above it. */
export const homeRoute = "Home";

type Destination<Name extends RouteName> = undefined extends Routes[Name]
  ? [name: Name, params?: Routes[Name]]
  : [name: Name, params: Routes[Name]];

export function openTab(tab: TabName, params?: object): void {
  navigationRef.dispatch(CommonActions.navigate(homeRoute, { screen: tab, params }, { pop: true }));
}

/** Opens any area's screen or tab, from a component or from outside React. */
export function navigate<Name extends RouteName>(...[name, params]: Destination<Name>): void {
  if (isTabName(name)) openTab(name, params);
  else navigationRef.dispatch(CommonActions.navigate(name, params));
}

/** Opens a screen in place of this one, so that Back skips it. */
export function replace<Name extends RouteName>(...[name, params]: Destination<Name>): void {
  if (isTabName(name)) openTab(name, params);
  else navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}
