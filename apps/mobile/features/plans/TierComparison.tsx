import { hasPaidFeature, LIMITS, TIER_LABELS, tierSchema, type Tier } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Column, Icon, Row, RowGroup } from "@/components/ui";
import { spacing } from "@/theme";

interface ComparisonItem {
  label: string;
  getValue: (tier: Tier) => boolean | number;
}

const TIERS = tierSchema.options;

const COMPARISON_ITEMS: ComparisonItem[] = [
  { label: "Every budgeting tool", getValue: () => true },
  {
    label: "Assistant messages a day",
    getValue: (tier) =>
      hasPaidFeature(tier, "fullAssistant")
        ? LIMITS.paidAssistantMessagesPerDay
        : LIMITS.freeAssistantMessagesPerDay,
  },
  { label: "12-week tax logbook", getValue: (tier) => hasPaidFeature(tier, "logbook") },
  { label: "Share with a partner", getValue: (tier) => hasPaidFeature(tier, "sharing") },
];

function describeItem({ label, getValue }: ComparisonItem): string {
  const tierTexts = TIERS.filter(getValue).map((tier) => {
    const value = getValue(tier);
    return value === true ? TIER_LABELS[tier] : `${value} on ${TIER_LABELS[tier]}`;
  });
  return `${label}: ${tierTexts.join(", ")}`;
}

function ValueCell({ value }: { value: boolean | number }): ReactElement {
  return (
    <Column align="center" style={styles.cell}>
      {typeof value === "number" ? (
        <AppText variant="captionStrong">{value}</AppText>
      ) : (
        <Icon name={value ? "check" : "minus"} size={13} color={value ? "green" : "muted"} />
      )}
    </Column>
  );
}

export function TierComparison({ highlightedTier }: { highlightedTier: Tier }): ReactElement {
  return (
    <RowGroup>
      <Row gap="xs" aria-hidden style={styles.row}>
        <AppText variant="label" style={styles.label}>
          What you get
        </AppText>
        {TIERS.map((tier) => (
          <AppText
            key={tier}
            variant="captionStrong"
            color={tier === highlightedTier ? "accent" : "muted"}
            align="center"
            style={styles.cell}
          >
            {TIER_LABELS[tier]}
          </AppText>
        ))}
      </Row>
      {COMPARISON_ITEMS.map((item) => (
        <Row
          key={item.label}
          gap="xs"
          accessible
          aria-label={describeItem(item)}
          style={styles.row}
        >
          <AppText variant="caption" color="secondary" style={styles.label}>
            {item.label}
          </AppText>
          {TIERS.map((tier) => (
            <ValueCell key={tier} value={item.getValue(tier)} />
          ))}
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { flex: 1 },
  cell: { width: 44 },
});
