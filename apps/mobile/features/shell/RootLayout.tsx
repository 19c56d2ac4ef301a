import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import FontAwesome from "@expo/vector-icons/FontAwesome";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MediaSync } from "@/features/media";
import { ReminderSync } from "@/features/reminders";
import { WidgetSync } from "@/features/widget";
import { useSessionStatus } from "@/store";
import { colors } from "@/theme";

import { AppProviders } from "./AppProviders";
import { AppSwitcherCover } from "./AppSwitcherCover";
import { ToastHost } from "./ToastHost";

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...FontAwesome.font };

void SplashScreen.preventAutoHideAsync();

function RootNavigator(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const sessionStatus = useSessionStatus();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = sessionStatus !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <View style={[styles.root, { paddingTop: insets.top }]}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={sessionStatus !== "signedOut"}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={sessionStatus === "signedOut"}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </View>
  );
}

export function RootLayout(): ReactElement {
  return (
    <>
      <StatusBar style="light" />
      <AppProviders>
        <RootNavigator />
        <MediaSync />
        <ReminderSync />
        <WidgetSync />
      </AppProviders>
      <ToastHost />
      <AppSwitcherCover />
    </>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
