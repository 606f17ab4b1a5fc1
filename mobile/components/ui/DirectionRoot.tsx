import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useDirection } from "@/core/i18n";

/** Lays out what it holds in the interface's direction. Unlike I18nManager, it needs no restart. */
export function DirectionRoot({ children }: { children: ReactNode }): ReactNode {
  const direction = useDirection();
  const props =
    Platform.OS === "web" ? { dir: direction, style: { flex: 1 } } : { style: { flex: 1, direction } };
  return <View {...props}>{children}</View>;
}
