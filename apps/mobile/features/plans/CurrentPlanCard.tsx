import { formatDateFromToday, getLocalDate, TIER_LABELS } from "@paytide/shared";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Badge, Button, Card, Column, Notice, SpacedRow } from "@/components/ui";
import { useBudgetData, useOwnSubscription, useToday } from "@/store";
import { colors } from "@/theme";

import { TIER_SUMMARIES } from "./planContent";

export function CurrentPlanCard({ onManage }: { onManage: () => void }): ReactElement {
  const { tier, purchasedTier, expiresAt } = useOwnSubscription();
  const { timezone } = useBudgetData().budget;
  const today = useToday();
  const expiryText =
    expiresAt && formatDateFromToday(getLocalDate(new Date(expiresAt), timezone), today);
  const isPaid = tier !== "free";

  return (
    <Card>
      <LinearGradient
        colors={[colors.accentFill, colors.surface]}
        style={StyleSheet.absoluteFill}
      />
      <Column gap="xs">
        <SpacedRow>
          <AppText variant="captionStrong" color="secondary">
            Your plan
          </AppText>
          {isPaid && (
            <Badge
              tone="green"
              icon="check"
              label={expiryText ? `Paid to ${expiryText}` : "Active"}
            />
          )}
        </SpacedRow>
        <AppText variant="figure">Paytide {TIER_LABELS[tier]}</AppText>
        <AppText variant="caption" color="secondary">
          {TIER_SUMMARIES[tier]}
        </AppText>
      </Column>
      {tier !== purchasedTier && (
        <Notice
          tone="amber"
          title={`${TIER_LABELS[purchasedTier]} ended on ${expiryText}`}
          message="Nothing was deleted. Subscribe again to pick up where you left off."
        />
      )}
      {isPaid && <Button label="Manage or cancel" variant="outline" onPress={onManage} />}
    </Card>
  );
}
