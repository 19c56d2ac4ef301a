import {
  formatCount,
  getCapStatus,
  sumCents,
  type Cents,
  type ReportCategory,
  type ReportSummary,
} from "@paytide/shared";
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
} from "@/components/ui";
import { spacing } from "@/theme";

const CAP_PHRASES = { over: "over", left: "left of", under: "under" };

export function CategorySpendingSection({ summary }: { summary: ReportSummary }): ReactElement {
  const { categories } = summary;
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
            <CategorySpendingRow
              key={spending.category}
              spending={spending}
              summary={summary}
              totalAmount={totalAmount}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

interface CategorySpendingRowProps {
  spending: ReportCategory;
  summary: ReportSummary;
  totalAmount: Cents;
}

function CategorySpendingRow({
  spending,
  summary,
  totalAmount,
}: CategorySpendingRowProps): ReactElement {
  const { category, spentAmount, transactionCount, rangeCap } = spending;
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
        <AppText variant="caption" color="muted">
          {Math.round(fraction * 100)}% of spending · {formatCount(transactionCount, "item")}
        </AppText>
        {rangeCap !== null && <CapCaption rangeCap={rangeCap} summary={summary} />}
      </Column>
    </Row>
  );
}

interface CapCaptionProps {
  rangeCap: NonNullable<ReportCategory["rangeCap"]>;
  summary: ReportSummary;
}

function CapCaption({ rangeCap, summary }: CapCaptionProps): ReactElement {
  const formatAmount = useFormatAmount();
  const status = getCapStatus(rangeCap.remainingAmount, summary);
  const differenceText = formatAmount(Math.abs(rangeCap.remainingAmount));
  const capText = formatAmount(rangeCap.amount, { hideZeroCents: true });
  return (
    <AppText variant="caption" color={status === "over" ? "amber" : "secondary"}>
      {differenceText} {CAP_PHRASES[status]} its {capText} cap
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
