import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export function triggerHaptic(kind: "success" | "selection"): void {
  void (kind === "success"
    ? notificationAsync(NotificationFeedbackType.Success)
    : selectionAsync());
}
