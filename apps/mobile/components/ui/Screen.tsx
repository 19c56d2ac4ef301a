import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "@/theme";

import { navigateBack, ScreenHeader } from "./ScreenHeader";

export interface ScreenProps {
  /** Without a title, the screen has no header. */
  title?: string;
  subtitle?: string;
  /** Controls on the right of the header. */
  actions?: ReactNode;
  /** A tab has no back button, and its tab bar covers the bottom inset. */
  isTab?: boolean;
  onBack?: () => void;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. The root layout applies the top inset. */
export function Screen({
  title,
  subtitle,
  actions,
  isTab = false,
  onBack = navigateBack,
  isScrollable = true,
  footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, !isTab && { paddingBottom: insets.bottom }]}>
      {title !== undefined && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={isTab ? undefined : onBack}
        />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          // Leaves room for the focused field's error text above the footer.
          bottomOffset={footerHeight + spacing.xxl + spacing.lg}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer !== undefined && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
});
