import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `callback` each time the user returns to the app. */
export function useForegroundEffect(callback: () => void): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        runCallback();
      }
    });
    return () => subscription.remove();
  }, []);
}
