import { formatCount, type BillOverview } from "@paytide/shared";
import type { ReactElement } from "react";

import { StatCard, StatRow, useFormatAmount } from "@/components/ui";
import { AverageWeekCard } from "@/features/schedules";

export function BillTotals({ overview }: { overview: BillOverview }): ReactElement {
  const formatAmount = useFormatAmount();
  return (
    <StatRow>
      <StatCard
        label={overview.isPaydayAssumed ? "Next 30 days" : "Before payday"}
        value={formatAmount(overview.dueAmount)}
        caption={`${formatCount(overview.dueCount, "payment")} due`}
      />
      <AverageWeekCard amounts={overview} />
    </StatRow>
  );
}
