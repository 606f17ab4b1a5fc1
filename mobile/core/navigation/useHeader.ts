import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, type ReactNode } from "react";

export interface HeaderOptions {
  title?: string;
  subtitle?: string;
  /** At the header's end, usually IconButtons. */
  actions?: ReactNode;
}

/** Sets the header of the screen that calls it. */
export function useHeader({ title, subtitle, actions }: HeaderOptions): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ ...(title !== undefined && { title }), subtitle, actions });
  }, [navigation, title, subtitle, actions]);
}
