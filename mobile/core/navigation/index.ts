export { goBack, navigate, replace } from "./navigate";
export type { Area, RouteName, ScreenProps } from "./routes";
export { useHeader } from "./useHeader";
