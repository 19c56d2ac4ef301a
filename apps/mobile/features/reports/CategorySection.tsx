import { formatCount, sumCents, type Cents, type ReportCategory } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  Column,
  getCategoryIcon,
  IconCircle,
  MoneyText,
  Notice,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  SpacedRow,
  useFormatAmount,
  type AmountFormatter,
} from "@/components/ui";
import { spacing } from "@/theme";

export function CategorySection({ categories }: { categories: ReportCategory[] }): ReactElement {
  // A category of net refunds has no share of the spending.
  const totalAmount = sumCents(categories, ({ spentAmount }) => Math.max(spentAmount, 0));
  return (
    <Section title="Spending by category">
      {categories.length === 0 ? (
        <Notice
          message="No spending is logged in this range."
          action={{ label: "Log some", onPress: () => router.navigate("/transactions") }}
        />
      ) : (
        <RowGroup>
          {categories.map((spending) => (
            <CategoryRow key={spending.category} spending={spending} totalAmount={totalAmount} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

function CategoryRow({
  spending,
  totalAmount,
}: {
  spending: ReportCategory;
  totalAmount: Cents;
}): ReactElement {
  const formatAmount = useFormatAmount();
  const { category, spentAmount, rangeCap } = spending;
  const fraction = spentAmount > 0 ? spentAmount / totalAmount : 0;
  const isOverCap = rangeCap !== null && rangeCap.remainingAmount < 0;
  return (
    <Row gap="md" style={styles.row}>
      <IconCircle name={getCategoryIcon(category)} />
      <Column fill gap="xs">
        <SpacedRow>
          <AppText variant="bodyStrong">{category}</AppText>
          <MoneyText amount={spentAmount} />
        </SpacedRow>
        <ProgressBar
          label={`${category} as a share of spending`}
          fraction={fraction}
          color={isOverCap ? "amber" : "accent"}
        />
        <AppText variant="caption" color={isOverCap ? "amber" : "muted"}>
          {Math.round(fraction * 100)}% · {formatCaption(spending, formatAmount)}
        </AppText>
      </Column>
    </Row>
  );
}

function formatCaption(
  { rangeCap, transactionCount }: ReportCategory,
  formatAmount: AmountFormatter,
): string {
  if (rangeCap === null) {
    return formatCount(transactionCount, "transaction");
  }
  const { amount, remainingAmount } = rangeCap;
  const direction = remainingAmount < 0 ? "over" : "under";
  const capText = formatAmount(amount, { hideZeroCents: true });
  return `${formatAmount(Math.abs(remainingAmount))} ${direction} its ${capText} cap`;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
