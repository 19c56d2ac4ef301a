import type { ReactElement, ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import { colors, radius, spacing } from "@/theme";

import { AppText, Column } from "../ui";

/** Binds a field component to one value of a form. */
export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts the label above a control, and its error or else its hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldLabels & { children: ReactNode }): ReactElement {
  return (
    <Column style={styles.frame}>
      <AppText variant="captionStrong" color="secondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText variant="caption" color="red" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm - 2 },
});

export const inputBoxStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
});
