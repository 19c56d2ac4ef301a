import { useSyncExternalStore, type ReactElement } from "react";
import { AppState, StyleSheet, View } from "react-native";

import { Wordmark } from "@/components/brand";
import { colors } from "@/theme";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function isAppInactive(): boolean {
  return AppState.currentState === "inactive" || AppState.currentState === "background";
}

/** Covers the balances in the screenshot that the system takes for its app switcher. */
export function AppSwitcherCover(): ReactElement | null {
  const isCovered = useSyncExternalStore(subscribeToAppState, isAppInactive);
  return isCovered ? (
    <View testID="app-switcher-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Wordmark />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", justifyContent: "center", backgroundColor: colors.background },
});
