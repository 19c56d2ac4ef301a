import { TIER_LABELS, type PaidTier } from "@paytide/shared";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText, Badge, Column, Icon, Row, Touchable } from "@/components/ui";
import { useOwnSubscription } from "@/store";
import { colors, radius, spacing } from "@/theme";

import { TIER_SUMMARIES } from "./planContent";
import type { Checkout } from "./useCheckout";

interface TierOptionsProps {
  checkout: Checkout;
  tiers: readonly PaidTier[];
  selectedTier: PaidTier;
  onSelect: (tier: PaidTier) => void;
}

export function TierOptions({
  checkout,
  tiers,
  selectedTier,
  onSelect,
}: TierOptionsProps): ReactElement {
  const { tier: currentTier } = useOwnSubscription();
  return (
    <Column gap="sm" role="radiogroup" aria-label="Plan">
      {tiers.map((tier) => {
        const isSelected = tier === selectedTier;
        return (
          <Touchable
            key={tier}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(tier)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon
              name={isSelected ? "check-circle" : "circle-thin"}
              size={22}
              color={isSelected ? "accent" : "muted"}
            />
            <Column fill>
              <Row>
                <AppText variant="heading">{TIER_LABELS[tier]}</AppText>
                {tier === currentTier && <Badge label="Current" tone="green" />}
              </Row>
              <AppText variant="caption" color="secondary">
                {TIER_SUMMARIES[tier]}
              </AppText>
            </Column>
            {checkout.isLoadingPrices && <ActivityIndicator color={colors.accent} />}
            {checkout.prices && (
              <Column align="flex-end">
                <AppText variant="subtitle">{checkout.prices[tier]}</AppText>
                <AppText variant="caption" color="secondary">
                  a month
                </AppText>
              </Column>
            )}
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
