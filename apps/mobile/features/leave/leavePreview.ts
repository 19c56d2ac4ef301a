import {
  addDays,
  computeForecast,
  getHorizonDate,
  getLaterDate,
  getMinBalancePoint,
  LIMITS,
  listPays,
  type BalancePoint,
  type BudgetData,
  type IncomeEvent,
  type IsoDate,
} from "@paytide/shared";

const DAY_COUNT_AFTER_LAST_PAY = 21;

interface Comparison<Value> {
  before: Value;
  after: Value;
}

export interface LeavePreview {
  /** The pays whose amounts change, in date order. Never empty. */
  pays: Comparison<IncomeEvent>[];
  /** The balance on the day of the last changed pay, or today when that day has passed. */
  balance: Comparison<BalancePoint>;
  /** Counts from the first changed pay, since leave cannot affect an earlier low. */
  lowestBalance: Comparison<BalancePoint>;
  days: Comparison<BalancePoint[]>;
}

/** Compares a budget before and after a change to its leave. Returns null when no pay changes. */
export function previewLeave(budgets: Comparison<BudgetData>, today: IsoDate): LeavePreview | null {
  const pays = listChangedPays(budgets, today);
  const [firstDate, ...laterDates] = pays.map(({ after }) => getLaterDate(after.date, today));
  if (firstDate === undefined) {
    return null;
  }
  const lastDate = laterDates.pop() ?? firstDate;
  const endDate = addDays(lastDate, DAY_COUNT_AFTER_LAST_PAY);
  const days = mapComparison(budgets, (data) => computeForecast(data, { today, endDate }).days);

  function compareLowest(predicate: (day: BalancePoint) => boolean): Comparison<BalancePoint> {
    return mapComparison(days, (points) => getMinBalancePoint(points.filter(predicate)));
  }

  return {
    pays,
    days,
    balance: compareLowest(({ date }) => date === lastDate),
    lowestBalance: compareLowest(({ date }) => date >= firstDate),
  };
}

/** Arrears and moved pay dates can put a changed pay far from the leave, so every pay is compared. */
function listChangedPays(
  budgets: Comparison<BudgetData>,
  today: IsoDate,
): Comparison<IncomeEvent>[] {
  const query = { today, startDate: LIMITS.minDate, endDate: getHorizonDate(today) };
  const paysById = new Map(listPays(budgets.before, query).map((pay) => [pay.id, pay]));
  return listPays(budgets.after, query).flatMap((after) => {
    const before = paysById.get(after.id);
    return before && before.amount !== after.amount ? [{ before, after }] : [];
  });
}

function mapComparison<Input, Output>(
  { before, after }: Comparison<Input>,
  transform: (value: Input) => Output,
): Comparison<Output> {
  return { before: transform(before), after: transform(after) };
}
