import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui";
import { spacing } from "@/theme";

/** Holds a tab's `<Button fill>` actions under its list, within reach of the thumb. */
export function TabFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="stretch" style={styles.footer}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
