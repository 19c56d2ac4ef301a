import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "@/theme";

import { AppText, Column, Icon, Touchable } from "../ui";

interface MoreOptionsProps {
  isInitiallyOpen?: boolean;
  /** Opens the section, so that the error of a field inside it is visible. */
  hasError?: boolean;
  children: ReactNode;
}

/** Holds a form's rarely used fields. */
export function MoreOptions({
  isInitiallyOpen = false,
  hasError = false,
  children,
}: MoreOptionsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) {
    setIsOpen(true);
  }

  return (
    <Column gap="sm">
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <AppText variant="label" color="accent">
          More options
        </AppText>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={11} />
      </Touchable>
      {isOpen && <Column gap="lg">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
});
