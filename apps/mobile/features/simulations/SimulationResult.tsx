import { addMonths, compareSimulation, type Simulation } from "@paytide/shared";
import { useMemo, useState, type ReactElement } from "react";

import { ChipGroup, Notice, useFormatAmount } from "@/components/ui";
import { getRangeEndDate, RANGE_CHOICES, type RangeChoice } from "@/features/forecast";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import { ChangesSection } from "./ChangesSection";
import { getFirstEffectDate } from "./changeText";
import { ComparisonChartCard } from "./ComparisonChartCard";
import { OutcomeCard } from "./OutcomeCard";
import { buildVerdict } from "./verdict";

/** A change that starts later than this would hardly show in a 12-month verdict. */
const NEAR_TERM_MONTH_COUNT = 9;

export function SimulationResult({ simulation }: { simulation: Simulation }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const formatAmount = useFormatAmount();
  const [chosenRange, setChosenRange] = useState<RangeChoice | null>(null);
  const nearTermEndDate = addMonths(today, NEAR_TERM_MONTH_COUNT);
  const isNearTerm = simulation.changes.every(
    (change) => getFirstEffectDate(change) <= nearTermEndDate,
  );
  const range = chosenRange ?? (isNearTerm ? "twelveMonths" : "fiveYears");
  const comparison = useMemo(() => {
    const endDate = getRangeEndDate(range, today);
    return compareSimulation(budgetData, simulation, { today, endDate, bufferAmount });
  }, [budgetData, simulation, range, today, bufferAmount]);
  const verdict = buildVerdict(comparison, { today, bufferAmount, formatAmount });

  return (
    <>
      {simulation.changes.length > comparison.droppedChanges.length && (
        <>
          <ChipGroup
            label="Range"
            options={RANGE_CHOICES}
            value={range}
            onChange={setChosenRange}
          />
          <Notice {...verdict} icon={verdict.tone === "green" ? "check-circle" : "warning"} />
          <ComparisonChartCard key={range} {...comparison} />
          <OutcomeCard {...comparison} />
        </>
      )}
      <ChangesSection simulation={simulation} droppedChanges={comparison.droppedChanges} />
    </>
  );
}
