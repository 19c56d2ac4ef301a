import type { Cents } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { spacing } from "@/theme";

import { AppText, Badge, Row, useFormatAmount } from "../ui";
import { BUFFER_STROKE, type ChartPoint } from "./BalancePlot";

const MARKER_GAP = 7;

/** The height that `LowestBalanceLabel` needs under the lowest point. */
export const LOWEST_LABEL_CLEARANCE = 28;

/** Names the dashed line from outside the plot, where the balance line cannot cross the text. */
export function BufferLegend({ amount }: { amount: Cents }): ReactElement {
  const formatAmount = useFormatAmount();
  return (
    <Row gap="xs" justify="flex-end" style={styles.legend}>
      <Svg width={17} height={2}>
        <Path d="M0 1H17" {...BUFFER_STROKE} />
      </Svg>
      <AppText variant="small" color="amber">
        Buffer {formatAmount(amount, { hideZeroCents: true })}
      </AppText>
    </Row>
  );
}

interface LowestBalanceLabelProps {
  balance: Cents;
  point: ChartPoint;
  plotWidth: number;
}

/** Sits under the lowest point, where the line never is, and stays within the plot's width. */
export function LowestBalanceLabel({
  balance,
  point,
  plotWidth,
}: LowestBalanceLabelProps): ReactElement {
  const formatAmount = useFormatAmount();
  return (
    <View style={[styles.lowestLabel, { top: point.y + MARKER_GAP }]}>
      <View style={{ flexGrow: point.x }} />
      <Badge
        label={`Lowest ${formatAmount(balance, { hideZeroCents: true })}`}
        tone={balance < 0 ? "red" : "amber"}
      />
      <View style={{ flexGrow: plotWidth - point.x }} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: -spacing.sm },
  lowestLabel: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    pointerEvents: "none",
  },
});
