import { useMemo, useState, type ReactElement } from "react";

import { AppText, ChipGroup, Column, GroupedList } from "@/components/ui";
import { useEventSheet } from "@/features/events";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import { ForecastChartCard } from "./ForecastChartCard";
import { ForecastCycleRow } from "./ForecastCycleRow";
import { getCycleBadge, listForecastCycles } from "./forecastCycles";
import { buildForecastOverview } from "./forecastOverview";
import { RANGE_CHOICES, getRangeEndDate, type RangeChoice } from "./forecastRanges";
import { KeyBalancesCard } from "./KeyBalancesCard";

export function ForecastList(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const [range, setRange] = useState<RangeChoice>("fourWeeks");
  const endDate = getRangeEndDate(range, today);
  const { openEvent, eventSheet } = useEventSheet({ previewEndDate: endDate });

  const { overview, groups } = useMemo(() => {
    const items = listForecastCycles(budgetData, { today, endDate });
    return {
      overview: buildForecastOverview(budgetData, { today, endDate }),
      groups: [{ key: "cycles", heading: { title: "Pay cycles" }, items }],
    };
  }, [budgetData, today, endDate]);
  const lowestDate = overview.minBalancePoint.date;

  return (
    <>
      <GroupedList
        groups={groups}
        getItemKey={(cycle) => cycle.startDate}
        renderItem={(cycle) => (
          <ForecastCycleRow
            cycle={cycle}
            badge={getCycleBadge(cycle, { today, lowestDate, bufferAmount })}
            onOverride={openEvent}
          />
        )}
        header={
          <Column gap="md">
            <ChipGroup label="Range" options={RANGE_CHOICES} value={range} onChange={setRange} />
            <ForecastChartCard overview={overview} onOpenEvent={openEvent} />
            <KeyBalancesCard balances={overview.keyBalances} />
            <AppText variant="caption" color="muted">
              {"Everyday spending isn't in the forecast until you log it."}
            </AppText>
          </Column>
        }
      />
      {eventSheet}
    </>
  );
}
