import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "@/theme";

import { AppText } from "./AppText";
import type { ButtonAction } from "./Button";
import { Row } from "./layout";
import { TextButton } from "./TextButton";

export interface SectionTitleProps {
  title: string;
  /** Muted text on the right, such as a total. */
  detail?: string;
  action?: ButtonAction;
}

export function SectionTitle({ title, detail, action }: SectionTitleProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.titleRow}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="muted" align="right">
          {detail}
        </AppText>
      )}
      {action && <TextButton {...action} />}
    </Row>
  );
}

export function Section({
  children,
  ...titleProps
}: SectionTitleProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle {...titleProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The title row's touch height already provides most of the space above a section.
  section: { marginTop: -spacing.sm },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  title: { paddingVertical: spacing.sm },
  content: { gap: spacing.md },
});
