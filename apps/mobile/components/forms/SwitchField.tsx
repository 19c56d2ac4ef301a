import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Switch } from "react-native-switch";

import { colors, MIN_TOUCH_SIZE, spacing } from "@/theme";

import { AppText, Column, Touchable } from "../ui";
import type { FieldBinding } from "./FieldFrame";

interface SwitchLabels {
  label: string;
  caption?: string;
}

interface SwitchInputProps extends SwitchLabels {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since react-native-switch has no role, state or 44-point target. */
export function SwitchInput({ label, caption, value, onChange }: SwitchInputProps): ReactElement {
  // The switch always animates a change, but a remounted one starts at its final position.
  const switchKey = useReducedMotion() ? String(value) : undefined;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={caption}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fill>
        <AppText variant="bodyStrong">{label}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          key={switchKey}
          value={value}
          circleSize={24}
          barHeight={30}
          switchWidthMultiplier={2.2}
          switchLeftPx={2.2}
          switchRightPx={2.2}
          circleBorderWidth={0}
          renderActiveText={false}
          renderInActiveText={false}
          backgroundActive={colors.accent}
          backgroundInactive={colors.border}
          circleActiveColor={colors.text}
          circleInActiveColor={colors.muted}
          {...CIRCLE_BORDER_COLORS}
        />
      </View>
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...labels
}: FieldBinding<Values> & SwitchLabels): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchInput {...labels} value={field.value} onChange={field.onChange} />;
}

// The switch interpolates these two props, which have no defaults and are misnamed in its types.
const CIRCLE_BORDER_COLORS = {
  circleActiveBorderColor: colors.text,
  circleInactiveBorderColor: colors.muted,
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  indicator: { pointerEvents: "none" },
});
