import { router } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/services/ServicesProvider";

/** Opens a tapped notification's screen. It must mount with the signed-in navigator. */
export function ReminderTapObserver(): null {
  const { push } = useServices();
  useEffect(() => push.observeTaps((route) => router.navigate(route)), [push]);
  return null;
}
