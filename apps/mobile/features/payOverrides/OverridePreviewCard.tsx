import { formatDateFromToday } from "@paytide/shared";
import type { ReactElement } from "react";

import { BalanceChart } from "@/components/charts";
import { AmountChangeRow, AppText, Card, Column } from "@/components/ui";
import { useToday } from "@/store";

import { compareLowestBalances, type PayForecast } from "./overridePreview";

const CHART_HEIGHT = 84;

interface OverridePreviewCardProps {
  before: PayForecast;
  after: PayForecast;
}

/** The figure is above the chart, where an open keyboard leaves it visible. */
export function OverridePreviewCard({ before, after }: OverridePreviewCardProps): ReactElement {
  const today = useToday();
  const lowest = compareLowestBalances(before, after);
  return (
    <Card>
      <Column>
        <AmountChangeRow
          label="Lowest balance"
          before={lowest.before.balance}
          after={lowest.after.balance}
        />
        <AppText variant="caption" color="muted">
          On {formatDateFromToday(lowest.after.date, today)}, counting from this{" "}
          {after.pay.frequency === "once" ? "income" : "pay"}
        </AppText>
      </Column>
      <BalanceChart
        days={after.days}
        comparisonDays={before.days}
        today={today}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}
