import type { ReactElement } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";

import { colors, type ColorName } from "@/theme";

export const PROGRESS_BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = "accent" }: ProgressBarProps): ReactElement {
  const progress = Math.min(Math.max(fraction, 0), 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={PROGRESS_BAR_HEIGHT}
        borderWidth={0}
        borderRadius={PROGRESS_BAR_HEIGHT / 2}
        color={colors[color]}
        unfilledColor={colors.border}
      />
    </View>
  );
}
