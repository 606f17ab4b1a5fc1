import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { DirectionRoot } from "@/components/ui/DirectionRoot";
import { KeyboardRoot } from "@/components/ui/keyboard";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { LanguageProvider } from "@/core/i18n/LanguageProvider";
import { ThemeProvider } from "@/core/theme/ThemeProvider";
import type { AppStore } from "@/store";

export function Providers({ store, children }: { store: AppStore; children: ReactNode }): ReactNode {
  return (
    <StoreProvider store={store}>
      <SafeAreaProvider>
        <KeyboardRoot>
          <LanguageProvider>
            <DirectionRoot>
              <ThemeProvider>
                {children}
                <OverlayHost />
              </ThemeProvider>
            </DirectionRoot>
          </LanguageProvider>
        </KeyboardRoot>
      </SafeAreaProvider>
    </StoreProvider>
  );
}
