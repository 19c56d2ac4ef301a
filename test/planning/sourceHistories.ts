import {
  addDays,
  businessDayAdjustmentSchema,
  listCashflowEvents,
  type BudgetData,
} from "@paytide/shared";
import fc from "fast-check";

import { amountArbitrary } from "../arbitraries";
import { buildBill, buildBudgetData, buildIncomeSource, buildRoster } from "../builders";
import { moveOccurrence, resetOccurrence, saveEdits, settleOccurrence } from "./sourceActions";

export interface SourceState {
  budgetData: BudgetData;
  today: string;
}

/** Business-day rules act only around a weekend, so each history starts on one. */
const SATURDAY = "2027-01-16";

const adjustmentArbitrary = fc.constantFrom(...businessDayAdjustmentSchema.options);

const singleSourceArbitrary = fc
  .record({
    date: fc.constantFrom(-14, -13, 0, 1, 15, 21).map((offset) => addDays(SATURDAY, offset)),
    frequency: fc.constantFrom("weekly", "fortnightly", "monthly", "once"),
    businessDayAdjustment: adjustmentArbitrary,
  })
  .chain(({ date, frequency, businessDayAdjustment }) => {
    const payTerms = { anchorDate: date, businessDayAdjustment };
    return fc.constantFrom<Partial<BudgetData>>(
      { bills: [buildBill({ nextDue: date, frequency, businessDayAdjustment })] },
      { incomeSources: [buildIncomeSource({ ...payTerms, frequency })] },
      { incomeSources: [buildRoster(payTerms)] },
    );
  });

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    "advanceDays",
    "togglePause",
    "changeAmount",
    "changeAdjustment",
    "changeFirstDate",
    "changeDayOfMonth",
    "move",
    "settle",
    "reset",
  ),
  amount: amountArbitrary,
  businessDayAdjustment: adjustmentArbitrary,
  dayOffset: fc.constantFrom(-5, -1, 0, 1, 2, 7, 12),
  eventIndex: fc.nat(1),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyAction({ budgetData, today }: SourceState, action: Action): BudgetData {
  const { amount, businessDayAdjustment, dayOffset, eventIndex } = action;
  const date = addDays(today, dayOffset);
  const isBill = budgetData.bills.length > 0;
  const query = { today, startDate: addDays(today, -5), endDate: addDays(today, 25) };
  const event = listCashflowEvents(budgetData, query).at(eventIndex);
  switch (action.type) {
    case "advanceDays":
      return budgetData;
    case "togglePause": {
      const [{ active }] = [...budgetData.bills, ...budgetData.incomeSources];
      return saveEdits(budgetData, today, [{ active: !active }]);
    }
    case "changeAmount":
      return saveEdits(budgetData, today, [isBill ? { amount } : { amount, ratePerShift: amount }]);
    case "changeAdjustment":
      return saveEdits(budgetData, today, [{ businessDayAdjustment }]);
    case "changeFirstDate":
      return saveEdits(budgetData, today, [isBill ? { nextDue: date } : { anchorDate: date }]);
    case "changeDayOfMonth":
      return saveEdits(budgetData, today, [{ dayOfMonth: Number(date.slice(-2)) }]);
    case "move":
      return event ? moveOccurrence(budgetData, today, event.id, date) : budgetData;
    case "settle":
      return event ? settleOccurrence(budgetData, today, event.id) : budgetData;
    case "reset":
      return event ? resetOccurrence(budgetData, today, event.id) : budgetData;
  }
}

/** One bill or income source, and the edits, overrides and days that follow its creation. */
export const sourceHistoryArbitrary = fc.record({
  records: singleSourceArbitrary,
  actions: fc.array(actionArbitrary, { maxLength: 12, size: "max" }),
});

/** Lists the state after each action of a history. */
export function listSourceStates(history: { records: Partial<BudgetData>; actions: Action[] }) {
  let state: SourceState = { budgetData: buildBudgetData(history.records), today: SATURDAY };
  return history.actions.map((action) => {
    const dayCount = action.type === "advanceDays" ? Math.abs(action.dayOffset) : 0;
    state = { budgetData: applyAction(state, action), today: addDays(state.today, dayCount) };
    return state;
  });
}
