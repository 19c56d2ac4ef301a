import {
  findPrimaryIncomeSource,
  formatDate,
  getAnnualIncomeAmount,
  listRosterBlocks,
  type IncomeSource,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { ItemRow, RowGroup, useFormatAmount } from "@/components/ui";
import { describeAnnualAmount, describeSchedule, ScheduleRow } from "@/features/schedules";
import { useBudgetData, useToday } from "@/store";

export function IncomeTermsCard({ source }: { source: IncomeSource }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const isPrimary = findPrimaryIncomeSource(budgetData, { today })?.id === source.id;
  const rateTexts = listRosterBlocks(source).map(({ ratePerShift }) => formatAmount(ratePerShift));
  return (
    <RowGroup>
      {source.frequency === "roster" && (
        <ItemRow
          icon="refresh"
          title={describeSchedule(source)}
          caption={`${[...new Set(rateTexts)].join(" or ")} a shift`}
        />
      )}
      {source.firstShiftDate !== null && (
        <ItemRow
          icon="sign-in"
          title={`First shift on ${formatDate(source.firstShiftDate, "dayMonthYear")}`}
        />
      )}
      <ScheduleRow terms={source} />
      {source.frequency !== "once" && (
        <ItemRow
          icon="bar-chart"
          title={describeAnnualAmount(getAnnualIncomeAmount(source), formatAmount)}
          caption="Take-home, in a typical year"
        />
      )}
      {isPrimary && <ItemRow icon="flag" title="Sets your pay cycle" />}
    </RowGroup>
  );
}
