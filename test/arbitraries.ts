import {
  addDays,
  billFrequencySchema,
  businessDayAdjustmentSchema,
  incomeFrequencySchema,
  listCashflowEvents,
  rosterPayFrequencySchema,
  type BudgetData,
} from "@paytide/shared";
import fc from "fast-check";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildPayOverride,
  buildTransaction,
  TODAY,
} from "./builders";

export function createDateArbitrary(minDayOffset: number, maxDayOffset: number) {
  return fc
    .integer({ min: minDayOffset, max: maxDayOffset })
    .map((offset) => addDays(TODAY, offset));
}

export const amountArbitrary = fc.integer({ min: 1, max: 300_000 });
const adjustmentArbitrary = fc.constantFrom(...businessDayAdjustmentSchema.options);

export const billTermsArbitrary = fc.record({
  amount: amountArbitrary,
  frequency: fc.constantFrom(...billFrequencySchema.options),
  nextDue: createDateArbitrary(-70, 25),
  endDate: fc.option(createDateArbitrary(-10, 200), { freq: 2 }),
  shared: fc.boolean(),
  myShare: fc.integer({ min: 1, max: 100 }),
  businessDayAdjustment: adjustmentArbitrary,
});

export const incomeTermsArbitrary = fc.record({
  amount: amountArbitrary,
  frequency: fc.constantFrom("roster" as const, ...incomeFrequencySchema.options),
  anchorDate: createDateArbitrary(-70, 25),
  endDate: fc.option(createDateArbitrary(-10, 200), { freq: 2 }),
  businessDayAdjustment: adjustmentArbitrary,
  rosterOnDays: fc.integer({ min: 1, max: 14 }),
  rosterOffDays: fc.integer({ min: 1, max: 7 }),
  ratePerShift: fc.integer({ min: 1, max: 70_000 }),
  payFrequency: fc.constantFrom(...rosterPayFrequencySchema.options),
  payLagDays: fc.nat(10),
});

const overrideArbitrary = fc.record({
  eventIndex: fc.nat(),
  amount: fc.option(amountArbitrary, { freq: 2 }),
  actualDate: fc.option(createDateArbitrary(-10, 10), { freq: 3 }),
  status: fc.constantFrom("due", "paid", "skipped"),
});

const scheduledBudgetArbitrary = fc
  .record({
    bills: fc.array(billTermsArbitrary, { minLength: 1, maxLength: 3 }),
    incomes: fc.array(incomeTermsArbitrary, { minLength: 1, maxLength: 2 }),
    transactions: fc.array(
      fc.record({
        date: createDateArbitrary(-40, 10),
        amount: fc.integer({ min: -5_000, max: 50_000 }),
      }),
    ),
    leave: fc.record({
      start: createDateArbitrary(-30, 10),
      end: createDateArbitrary(10, 30),
      paidPct: fc.nat(100),
    }),
  })
  .map(({ bills, incomes, transactions, leave }) =>
    buildBudgetData({
      bills: bills.map((terms, index) => buildBill({ ...terms, id: `bill-${index}` })),
      incomeSources: incomes.map((terms, index) =>
        buildIncomeSource({ ...terms, id: `income-${index}` }),
      ),
      transactions: transactions.map((fields, index) =>
        buildTransaction({ ...fields, id: `expense-${index}` }),
      ),
      leavePeriods: [buildLeavePeriod({ ...leave, kind: "partial" })],
    }),
  );

/** A budget around `TODAY` with every kind of schedule, override and snapshot. */
export const budgetDataArbitrary = fc
  .record({
    budgetData: scheduledBudgetArbitrary,
    overrides: fc.array(overrideArbitrary, { maxLength: 5 }),
    snapshots: fc.uniqueArray(
      fc.record({
        date: createDateArbitrary(-40, 0),
        balance: fc.nat(3_000_000),
        includedCount: fc.nat(3),
      }),
      { minLength: 1, maxLength: 3, selector: ({ date }) => date },
    ),
  })
  .map(({ budgetData, overrides, snapshots }) => {
    const result: BudgetData = { ...budgetData, billOverrides: [], payOverrides: [] };
    const events = listCashflowEvents(budgetData, {
      today: TODAY,
      startDate: addDays(TODAY, -14),
      endDate: addDays(TODAY, 21),
    });
    events.forEach((event, index) => {
      const override = overrides.find(({ eventIndex }) => eventIndex % events.length === index);
      if (override && event.eventType === "bill") {
        result.billOverrides.push(
          buildBillOverride({ ...override, billId: event.sourceId, dueDate: event.unadjustedDate }),
        );
      }
      if (override && event.eventType === "income") {
        result.payOverrides.push(
          buildPayOverride({
            incomeSourceId: event.sourceId,
            payDate: event.unadjustedDate,
            override: override.amount,
            actualDate: override.actualDate,
            isReceived: override.status === "paid",
          }),
        );
      }
    });
    result.balanceSnapshots = snapshots.map(({ date, balance, includedCount }) => {
      const dayEvents = listCashflowEvents(result, {
        today: TODAY,
        startDate: date,
        endDate: date,
      });
      const includedEventIds = dayEvents
        .filter((event) => event.eventType !== "bill" || event.status !== "overdue")
        .slice(0, includedCount)
        .map(({ id }) => id);
      return buildBalanceSnapshot({ date, balance, includedEventIds });
    });
    return result;
  });
