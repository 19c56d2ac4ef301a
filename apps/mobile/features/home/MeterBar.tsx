import { roundToDollars, type SafeToSpend } from "@paytide/shared";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Column, Row, SpacedRow, useFormatAmount } from "@/components/ui";
import { colors, radius } from "@/theme";

import { listDeductionSegments } from "./meterDisplay";

/** Divides the balance into what is safe to spend and what is reserved. */
export function MeterBar({ safeToSpend }: { safeToSpend: SafeToSpend }): ReactElement {
  const formatAmount = useFormatAmount();
  const segments = listDeductionSegments(safeToSpend);
  const visibleSegments = segments.filter(({ amount }) => amount > 0);
  const statusColor = colors[safeToSpend.statusLevel];
  const isEmpty = safeToSpend.amount === 0 && visibleSegments.length === 0;

  return (
    <Column gap="sm">
      <View aria-hidden style={[styles.bar, isEmpty && styles.emptyBar]}>
        {safeToSpend.amount > 0 && (
          <LinearGradient
            colors={[`${statusColor}C0`, statusColor]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={[styles.segment, { flexGrow: safeToSpend.amount }]}
          />
        )}
        {visibleSegments.map(({ label, amount, color }) => (
          <View
            key={label}
            style={[styles.segment, { flexGrow: amount, backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      <SpacedRow>
        {segments.map(({ label, amount, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <AppText variant="caption" color="muted">
              {label} {formatAmount(roundToDollars(amount), { hideZeroCents: true })}
            </AppText>
          </Row>
        ))}
      </SpacedRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: "row", gap: 2, borderRadius: radius.full, overflow: "hidden" },
  emptyBar: { backgroundColor: colors.border },
  segment: { minWidth: 4 },
  dot: { width: 7, height: 7, borderRadius: radius.full },
});
