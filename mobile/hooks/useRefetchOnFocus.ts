import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** A tab stays mounted, so its queries would otherwise show what they fetched when it was first opened. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("focus", () => void refetch()), [navigation, refetch]);
}
