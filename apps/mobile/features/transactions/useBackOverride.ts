import { useNavigation } from "expo-router";
import { useEffect } from "react";

import { useCloseRequest } from "@/components/ui";

/**
 * For a step inside a route: Android's back button calls `onBack` instead of leaving the route, and
 * the iOS back swipe is off, since a drag on a photo would start it.
 */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  useCloseRequest(onBack);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
