import { formatDateFromToday, negateCents, type Cents, type PeriodSummary } from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Badge, Card, Column, Divider, MoneyText, SpacedRow } from "@/components/ui";
import { useToday } from "@/store";

export function CycleSummaryCard({ summary }: { summary: PeriodSummary }): ReactElement {
  const today = useToday();
  const { closingBalance, endDate } = summary;
  return (
    <Card testID="cycle-summary">
      <Column accessible>
        <SpacedRow>
          <AppText variant="caption" color="muted">
            Left on {formatDateFromToday(endDate, today)}
          </AppText>
          {endDate >= today && <Badge label="Forecast" />}
        </SpacedRow>
        <MoneyText
          variant="figure"
          amount={closingBalance}
          color={closingBalance < 0 ? "red" : "text"}
        />
      </Column>
      <Divider />
      <SpacedRow accessible>
        <AppText color="secondary">Opening balance</AppText>
        <MoneyText amount={summary.openingBalance} />
      </SpacedRow>
      <MovementRow label="Income" amount={summary.income} />
      <MovementRow label="Bills" amount={negateCents(summary.bills)} />
      <MovementRow label="Spending" amount={negateCents(summary.spending)} />
      {summary.balanceUpdates !== 0 && (
        <MovementRow label="Balance updates" amount={summary.balanceUpdates} />
      )}
    </Card>
  );
}

function MovementRow({ label, amount }: { label: string; amount: Cents }): ReactElement {
  return (
    <SpacedRow accessible>
      <AppText color="secondary">{label}</AppText>
      <MoneyText amount={amount} showPlusSign color={amount > 0 ? "green" : "text"} />
    </SpacedRow>
  );
}
