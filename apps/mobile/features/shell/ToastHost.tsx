import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { AppText, Icon, Row, TextButton, type IconName } from "@/components/ui";
import { hideToast, type ToastContent } from "@/services/toast";
import { colors, radius, spacing, type ColorName } from "@/theme";

/** Clears a tab bar or a form's Save button. */
const BOTTOM_CLEARANCE = 80;

const ICONS_BY_TYPE: Record<ToastContent["type"], { name: IconName; color: ColorName }> = {
  success: { name: "check-circle", color: "green" },
  error: { name: "exclamation-circle", color: "red" },
  info: { name: "info-circle", color: "accent" },
};

function ToastCard({ type, message, action }: ToastContent): ReactElement {
  return (
    <Row gap="md" role="status" style={styles.card}>
      <Icon {...ICONS_BY_TYPE[type]} size={18} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const toastConfig: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: "stretch",
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.buffer,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  message: { flex: 1, paddingVertical: spacing.lg - 2 },
});
