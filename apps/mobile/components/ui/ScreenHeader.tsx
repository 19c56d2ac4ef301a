import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Column, Row } from "./layout";

/** Returns to the previous screen, or to Home when a deep link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

/** The header does not scroll, so a longer title, such as a bill's name, is set smaller. */
const MAX_LARGE_TITLE_LENGTH = 32;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const largeVariant = onBack ? "subtitle" : "title";
  return (
    <Row gap="xs" style={styles.header}>
      {onBack && (
        <View style={styles.backButton}>
          <IconButton icon="chevron-left" label="Back" hasCircle={false} onPress={onBack} />
        </View>
      )}
      <Column fill>
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? "bodyStrong" : largeVariant}
          role="heading"
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  // Aligns the chevron, not its touch area, with the content's left edge.
  backButton: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
});
