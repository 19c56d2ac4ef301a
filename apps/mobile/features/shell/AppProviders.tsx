import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, ThemeProvider } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ConfirmationProvider, CurrencySymbolContext } from "@/components/ui";
import { StoreProvider, useUserSettings } from "@/store";
import { colors } from "@/theme";

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    border: colors.border,
  },
};

function createQueryClient(): QueryClient {
  // Screens check the connection and offer Retry themselves. Nothing is cached past its screen, so
  // that one user's responses cannot reach the next.
  const options = { retry: false, networkMode: "always", gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

function CurrencySymbolProvider({ children }: { children: ReactNode }): ReactElement {
  const { currencySymbol } = useUserSettings();
  return <CurrencySymbolContext value={currencySymbol}>{children}</CurrencySymbolContext>;
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <QueryClientProvider client={queryClient}>
            <StoreProvider>
              <CurrencySymbolProvider>
                <ConfirmationProvider>
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                </ConfirmationProvider>
              </CurrencySymbolProvider>
            </StoreProvider>
          </QueryClientProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
