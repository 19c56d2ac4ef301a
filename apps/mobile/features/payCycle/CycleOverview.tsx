import { summarizePeriod, type DateRange } from "@paytide/shared";
import { useMemo, type ReactElement } from "react";

import { Notice, useFormatAmount } from "@/components/ui";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import { listCycleNotices } from "./cycleNotices";
import { CycleSummaryCard } from "./CycleSummaryCard";

export function CycleOverview({ cycle }: { cycle: DateRange }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const formatAmount = useFormatAmount();

  const summary = useMemo(
    () => summarizePeriod(budgetData, { ...cycle, today }),
    [budgetData, cycle, today],
  );
  const notices = useMemo(
    () => listCycleNotices(budgetData, { summary, today, bufferAmount, formatAmount }),
    [budgetData, summary, today, bufferAmount, formatAmount],
  );

  return (
    <>
      <CycleSummaryCard summary={summary} />
      {notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
    </>
  );
}
