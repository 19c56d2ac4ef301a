import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastContent {
  type: "success" | "error" | "info";
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;

export function hideToast(): void {
  Toast.hide();
}

export function showToast(content: ToastContent): void {
  const needsReadingTime = content.type !== "success" || content.action !== undefined;
  Toast.show({
    type: "message",
    props: content,
    visibilityTime: needsReadingTime ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
