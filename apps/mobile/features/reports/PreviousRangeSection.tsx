import {
  formatDate,
  formatDateRange,
  getNetAmount,
  summarizePreviousRange,
  type Cents,
  type DateRange,
  type ReportSummary,
} from "@paytide/shared";
import { useMemo, type ReactElement } from "react";

import {
  AppText,
  Column,
  ItemRow,
  MoneyText,
  Notice,
  RowGroup,
  Section,
  useFormatAmount,
} from "@/components/ui";
import { useBudgetData } from "@/store";

export function PreviousRangeSection({ summary }: { summary: ReportSummary }): ReactElement {
  const budgetData = useBudgetData();
  const previous = useMemo(
    () => summarizePreviousRange(budgetData, summary),
    [budgetData, summary],
  );

  return (
    <Section title="Against the previous range">
      {previous === null ? (
        <Notice message="No money moved in the range before this one, so there's nothing to compare yet." />
      ) : (
        <>
          <RowGroup>
            <ComparisonRow
              label="Income"
              amount={summary.income}
              previousAmount={previous.income}
            />
            <ComparisonRow
              isCost
              label="Bills"
              amount={summary.bills}
              previousAmount={previous.bills}
            />
            <ComparisonRow
              isCost
              label="Spending"
              amount={summary.spending}
              previousAmount={previous.spending}
            />
            <ComparisonRow
              label="Left over"
              amount={getNetAmount(summary)}
              previousAmount={getNetAmount(previous)}
            />
          </RowGroup>
          <AppText variant="caption" color="muted">
            {formatCaption(summary, previous)}
          </AppText>
        </>
      )}
    </Section>
  );
}

function formatCaption(
  { firstBalanceDate, isClosingForecast }: ReportSummary,
  previous: DateRange,
): string {
  const sentences = [`Compared with ${formatDateRange(previous)}.`];
  if (firstBalanceDate !== null && previous.startDate < firstBalanceDate) {
    const dateText = formatDate(firstBalanceDate, "dayMonthYear");
    sentences.push(`That may be incomplete, as your first balance is from ${dateText}.`);
  }
  if (isClosingForecast) {
    sentences.push("This range isn't over, so its spending can still grow.");
  }
  return sentences.join(" ");
}

interface ComparisonRowProps {
  label: string;
  amount: Cents;
  previousAmount: Cents;
  /** True when less is better. */
  isCost?: boolean;
}

function ComparisonRow({
  label,
  amount,
  previousAmount,
  isCost,
}: ComparisonRowProps): ReactElement {
  const formatAmount = useFormatAmount();
  const difference = amount - previousAmount;
  const isBetter = isCost ? difference < 0 : difference > 0;
  const changeColor = isBetter ? "green" : "amber";
  const changeText = `${formatAmount(Math.abs(difference))} ${difference > 0 ? "more" : "less"}`;
  return (
    <ItemRow
      title={label}
      caption={`Was ${formatAmount(previousAmount)}`}
      trailing={
        <Column align="flex-end">
          <MoneyText amount={amount} />
          <AppText variant="caption" color={difference === 0 ? "muted" : changeColor}>
            {difference === 0 ? "No change" : changeText}
          </AppText>
        </Column>
      }
    />
  );
}
