import Ionicons from "@expo/vector-icons/Ionicons";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ComponentProps, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useAppSelector } from "@/store/hooks";
import { paperThemeOf } from "./library-themes";
import { darkTheme, lightTheme } from "./palette";
import { ThemeContext } from "./styles";

const paperSettings: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => <Ionicons name={name} size={size} color={color} aria-hidden />,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const choice = useAppSelector((state) => state.preferences.theme);
  const system = useColorScheme();
  const theme = (choice === "system" ? system : choice) === "dark" ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar style={theme.dark ? "light" : "dark"} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
