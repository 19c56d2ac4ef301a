import {
  computeForecast,
  findFirstDayBelowBuffer,
  type BalancePoint,
  type Forecast,
} from "../forecast";
import type { BudgetData, Cents, IsoDate, SimulatedSourceChange, Simulation } from "../model";
import { applySimulation } from "./applySimulation";
import { postponeChanges } from "./postponeChanges";

interface ComparisonQuery {
  today: IsoDate;
  endDate: IsoDate;
  bufferAmount: Cents;
}

interface ForecastOutcome extends Forecast {
  firstDayBelowBuffer: BalancePoint | null;
  lastDay: BalancePoint;
}

export interface SimulationComparison {
  real: ForecastOutcome;
  simulated: ForecastOutcome;
  /** The simulated balance less the real one on the last day. */
  endDifference: Cents;
  droppedChanges: SimulatedSourceChange[];
}

/** Forecasts the plan with and without `simulation`. A change whose date has passed starts today. */
export function compareSimulation(
  budgetData: BudgetData,
  simulation: Pick<Simulation, "changes">,
  query: ComparisonQuery,
): SimulationComparison {
  const changes = postponeChanges(simulation.changes, query.today);
  const { budgetData: simulatedData, droppedChanges } = applySimulation(budgetData, { changes });
  const real = computeOutcome(budgetData, query);
  const simulated = computeOutcome(simulatedData, query);
  const endDifference = simulated.lastDay.balance - real.lastDay.balance;
  return { real, simulated, endDifference, droppedChanges };
}

/** Returns `endDifference` alone. Unchanged bills cancel out, so it does not forecast them. */
export function computeEndDifference(
  budgetData: BudgetData,
  simulation: Pick<Simulation, "changes">,
  query: Omit<ComparisonQuery, "bufferAmount">,
): Cents {
  const changedBillIds = new Set(
    simulation.changes.flatMap((change) => (change.type === "bill" ? [change.sourceId] : [])),
  );
  const bills = budgetData.bills.filter(({ id }) => changedBillIds.has(id));
  return compareSimulation({ ...budgetData, bills }, simulation, { ...query, bufferAmount: 0 })
    .endDifference;
}

function computeOutcome(budgetData: BudgetData, query: ComparisonQuery): ForecastOutcome {
  const { days, minBalancePoint } = computeForecast(budgetData, query);
  return {
    days,
    minBalancePoint,
    firstDayBelowBuffer: findFirstDayBelowBuffer(days, query.bufferAmount),
    lastDay: days[days.length - 1] ?? minBalancePoint,
  };
}
