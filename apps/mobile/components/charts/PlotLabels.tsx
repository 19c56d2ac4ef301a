import type { Cents } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText, Badge, useFormatAmount } from "../ui";
import type { ChartPoint } from "./BalancePlot";

const BADGE_HEIGHT = 22;
const MARKER_GAP = 10;

export function BufferLabel({ y, isOnLeft }: { y: number; isOnLeft: boolean }): ReactElement {
  const side = isOnLeft ? { left: spacing.xs } : { right: spacing.xs };
  return (
    <View style={[styles.label, side, { top: y - spacing.lg }]}>
      <AppText variant="small" color="amber">
        Buffer
      </AppText>
    </View>
  );
}

interface LowestBalanceLabelProps {
  balance: Cents;
  point: ChartPoint;
  plotWidth: number;
  plotHeight: number;
}

/** Sits on the wider side of the marker and, where it fits, below it, where the line never is. */
export function LowestBalanceLabel(props: LowestBalanceLabelProps): ReactElement {
  const { balance, point, plotWidth, plotHeight } = props;
  const formatAmount = useFormatAmount();
  const side =
    point.x > plotWidth / 2
      ? { right: plotWidth - point.x + MARKER_GAP }
      : { left: point.x + MARKER_GAP };
  const top = Math.min(point.y + spacing.xs, plotHeight - BADGE_HEIGHT + spacing.xs);

  return (
    <View style={[styles.label, side, { top }]}>
      <Badge
        label={`Lowest ${formatAmount(balance, { hideZeroCents: true })}`}
        tone={balance < 0 ? "red" : "amber"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", pointerEvents: "none" },
});
