import { getAnnualBillAmount, type Bill } from "@paytide/shared";
import type { ReactElement } from "react";

import { ItemRow, RowGroup, useFormatAmount } from "@/components/ui";
import { describeAnnualAmount, ScheduleRow } from "@/features/schedules";

export function BillTermsCard({ bill }: { bill: Bill }): ReactElement {
  const formatAmount = useFormatAmount();
  return (
    <RowGroup>
      <ScheduleRow terms={bill} />
      {bill.shared && (
        <ItemRow
          icon="users"
          title={`You pay ${bill.myShare}% of ${formatAmount(bill.amount, { hideZeroCents: true })}`}
        />
      )}
      {bill.frequency !== "once" && (
        <ItemRow
          icon="bar-chart"
          title={describeAnnualAmount(getAnnualBillAmount(bill), formatAmount)}
        />
      )}
    </RowGroup>
  );
}
