import { computeSafeToSpend, formatDate } from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Card, MoneyText, Screen } from "@/components/ui";
import { useBudgetData, useToday, useUserSettings } from "@/store";

export function HomeScreen(): ReactElement {
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const { amount, statusLevel } = computeSafeToSpend(useBudgetData(), { today, bufferAmount });
  return (
    <Screen isTab title={formatDate(today, "longWeekdayDayMonth")}>
      <Card>
        <AppText variant="label">Safe to spend</AppText>
        <MoneyText variant="hero" color={statusLevel} amount={amount} />
      </Card>
    </Screen>
  );
}
