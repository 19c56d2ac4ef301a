import type { AverageAmounts } from "@paytide/shared";
import type { ReactElement } from "react";

import { StatCard, useFormatAmount } from "@/components/ui";

import { describeAnnualAmount } from "./scheduleText";

export function AverageWeekCard({ amounts }: { amounts: AverageAmounts }): ReactElement {
  const formatAmount = useFormatAmount();
  return (
    <StatCard
      label="Average week"
      value={formatAmount(amounts.weeklyAmount)}
      caption={describeAnnualAmount(amounts.annualAmount, formatAmount)}
    />
  );
}
