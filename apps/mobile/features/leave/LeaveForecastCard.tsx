import { formatDateFromToday } from "@paytide/shared";
import type { ReactElement } from "react";

import { BalanceChart } from "@/components/charts";
import { AmountChangeRow, AppText, Badge, Card, Column, SpacedRow } from "@/components/ui";
import { getBalanceWarning } from "@/features/calendar";
import { useToday, useUserSettings } from "@/store";

import type { LeavePreview } from "./leavePreview";

const CHART_HEIGHT = 110;

export function LeaveForecastCard({ preview }: { preview: LeavePreview }): ReactElement {
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const { before, after } = preview.lowestBalance;
  const warning = getBalanceWarning(after.balance, bufferAmount);
  return (
    <Card>
      <Column gap="xs">
        <AmountChangeRow label="Lowest balance" before={before.balance} after={after.balance} />
        <SpacedRow>
          <AppText variant="caption" color="muted">
            On {formatDateFromToday(after.date, today)}, after your pay drops
          </AppText>
          {warning && <Badge {...warning} />}
        </SpacedRow>
      </Column>
      <BalanceChart
        days={preview.days.after}
        comparisonDays={preview.days.before}
        today={today}
        bufferAmount={bufferAmount}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}
