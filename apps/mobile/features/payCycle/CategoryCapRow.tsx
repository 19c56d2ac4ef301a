import type { CategorySpending, Cents } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  Column,
  getCategoryIcon,
  IconCircle,
  ProgressBar,
  SpacedRow,
  Touchable,
  useFormatAmount,
} from "@/components/ui";
import { spacing, type ColorName } from "@/theme";

const WARNING_FRACTION = 0.8;

interface CategoryCapRowProps {
  category: string;
  spentAmount: Cents;
  cap: NonNullable<CategorySpending["cap"]>;
  onPress: () => void;
}

export function CategoryCapRow({
  category,
  spentAmount,
  cap,
  onPress,
}: CategoryCapRowProps): ReactElement {
  const formatAmount = useFormatAmount();
  const isExceeded = cap.remainingAmount < 0;
  const fraction = spentAmount > 0 ? spentAmount / cap.amount : 0;
  const spentText = `${formatAmount(spentAmount)} of ${formatAmount(cap.amount, { hideZeroCents: true })}`;
  const remainingText = `${formatAmount(Math.abs(cap.remainingAmount))} ${isExceeded ? "over" : "left"}`;

  return (
    <Touchable
      aria-label={`${category} cap: ${spentText}, ${remainingText}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconCircle name={getCategoryIcon(category)} />
      <Column fill gap="xs">
        <SpacedRow>
          <AppText variant="bodyStrong">{category}</AppText>
          <AppText variant="label" color={isExceeded ? "red" : "text"}>
            {remainingText}
          </AppText>
        </SpacedRow>
        <ProgressBar
          label={`${category} cap used`}
          fraction={fraction}
          color={getProgressColor(fraction)}
        />
        <AppText variant="caption" color="muted">
          {spentText}
        </AppText>
      </Column>
    </Touchable>
  );
}

function getProgressColor(fraction: number): ColorName {
  if (fraction > 1) {
    return "red";
  }
  return fraction >= WARNING_FRACTION ? "amber" : "accent";
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
});
