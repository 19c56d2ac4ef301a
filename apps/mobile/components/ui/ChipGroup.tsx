import { createContext, useContext, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";

import { colors, MIN_TOUCH_SIZE, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const IsInScrollerContext = createContext(false);

type ChipContainerProps = Pick<ViewProps, "children" | "role" | "aria-label">;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown by `SelectInput` only. */
  caption?: string;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  role?: "button" | "radio" | "checkbox";
  accessibilityHint?: string;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  isSelected,
  role = "button",
  accessibilityHint,
  onPress,
}: ChipProps): ReactElement {
  const isInScroller = useContext(IsInScrollerContext);
  const color = isSelected ? "accent" : "secondary";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={[styles.chip, isInScroller && styles.scrollerChip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={13} />}
      <AppText variant="captionStrong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays chips out in rows that wrap and fill the width. */
export function ChipLayout(props: ChipContainerProps): ReactElement {
  return <View style={styles.layout} {...props} />;
}

/** Lays chips out in one row that scrolls from edge to edge of the screen. */
export function ChipScroller(props: ChipContainerProps & Pick<ViewProps, "style">): ReactElement {
  return (
    <IsInScrollerContext value>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollerContent}
        {...props}
      />
    </IsInScrollerContext>
  );
}

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among a few options. */
export function ChipGroup<Value>(props: ChipGroupProps<Value>): ReactElement {
  return (
    <ChipLayout role="radiogroup" aria-label={props.label}>
      {props.options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === props.value}
          onPress={() => props.onChange(option.value)}
        />
      ))}
    </ChipLayout>
  );
}

const styles = StyleSheet.create({
  layout: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm - 2 },
  scrollerContent: { gap: spacing.sm - 2, paddingHorizontal: spacing.lg },
  chip: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.xs + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  scrollerChip: { paddingHorizontal: spacing.md },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
