import {
  formatDate,
  formatDateRange,
  getOutgoingAmount,
  type Cents,
  type ReportCycle,
} from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Row, Touchable, useFormatAmount } from "@/components/ui";
import { colors, radius, spacing } from "@/theme";

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;

interface CycleBarsProps {
  cycle: ReportCycle;
  /** The amount that a full-height bar stands for. */
  maxAmount: Cents;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export function CycleBars({
  cycle,
  maxAmount,
  width,
  isSelected,
  onPress,
}: CycleBarsProps): ReactElement {
  const formatAmount = useFormatAmount();
  const outgoingAmount = getOutgoingAmount(cycle);
  const name = `${cycle.isPartial ? "Part cycle" : "Cycle"} ${formatDateRange(cycle)}`;

  function getHeight(amount: Cents): number {
    return Math.max((amount / maxAmount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  }

  return (
    <Touchable
      aria-label={`${name}: ${formatAmount(cycle.income)} in, ${formatAmount(outgoingAmount)} out`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.column, { width }, isSelected && styles.selected]}
    >
      <Row gap="xs" align="flex-end" style={styles.bars}>
        <View style={[styles.bar, styles.incoming, { height: getHeight(cycle.income) }]} />
        <View style={[styles.bar, styles.outgoing, { height: getHeight(outgoingAmount) }]} />
      </Row>
      <AppText variant="small" color={isSelected ? "text" : "muted"} align="center">
        {formatDate(cycle.startDate, "dayMonth")}
        {cycle.isPartial && "\n(part)"}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs, paddingVertical: spacing.sm, borderRadius: radius.md },
  selected: { backgroundColor: colors.raised },
  bars: { height: MAX_BAR_HEIGHT, paddingHorizontal: spacing.sm },
  bar: { flex: 1, borderTopLeftRadius: radius.sm, borderTopRightRadius: radius.sm },
  incoming: { backgroundColor: colors.green },
  outgoing: { backgroundColor: colors.bills },
});
