import type { Cents } from "@paytide/shared";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing, type ColorName } from "@/theme";

import { AppText } from "./AppText";
import { Badge, type BadgeProps } from "./Badge";
import { Row, SpacedRow } from "./layout";
import { MoneyText, useFormatAmount } from "./MoneyText";

interface SummaryRowProps {
  label: string;
  badge?: BadgeProps;
  isTotal?: boolean;
  /** The value, usually a `MoneyText`. */
  children: ReactNode;
}

/** One line of a sum: a label on the left and its value on the right. */
export function SummaryRow({ label, badge, isTotal, children }: SummaryRowProps): ReactElement {
  return (
    <SpacedRow accessible style={styles.row}>
      <Row style={styles.label}>
        <AppText variant={isTotal ? "bodyStrong" : "body"}>{label}</AppText>
        {badge && <Badge {...badge} />}
      </Row>
      {children}
    </SpacedRow>
  );
}

interface AmountChangeRowProps {
  label: string;
  before: Cents;
  after: Cents;
}

function getChangeColor(before: Cents, after: Cents): ColorName {
  if (after < 0) {
    return "red";
  }
  if (after === before) {
    return "text";
  }
  return after > before ? "green" : "amber";
}

/** Previews a change to a figure where more is better: "Lowest balance $632.10 → $1,452.10". */
export function AmountChangeRow({ label, before, after }: AmountChangeRowProps): ReactElement {
  const formatAmount = useFormatAmount();
  return (
    <SpacedRow accessible>
      <AppText>{label}</AppText>
      <Row>
        {after !== before && (
          <AppText variant="caption" color={before < 0 ? "red" : "muted"}>
            {formatAmount(before)} →
          </AppText>
        )}
        <MoneyText amount={after} color={getChangeColor(before, after)} />
      </Row>
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { flex: 1, flexWrap: "wrap", rowGap: 0 },
});
