import {
  addDays,
  addMonths,
  parseBudgetData,
  type BudgetData,
  type IsoDate,
} from "@paytide/shared";

import {
  addBalanceSnapshots,
  generateTransactions,
  getFirstWeekday,
  HISTORY_DAY_COUNT,
} from "./history";
import { buildSeedBills } from "./seedBill";

/** Two weeks on and one off in the Pilbara, paid fortnightly, in a share house in Perth. */
export function buildFifoWorkerBudget(today: IsoDate): BudgetData {
  const firstPayDate = getFirstWeekday(today, "thursday");
  const regoDueDate = addDays(today, 24);

  const budgetData = parseBudgetData({
    budget: {
      id: "fifo",
      name: "My budget",
      balanceDate: addDays(today, -HISTORY_DAY_COUNT),
      timezone: "Australia/Perth",
      primaryIncomeSourceId: "mine-pay",
    },
    incomeSources: [
      {
        id: "mine-pay",
        name: "Mine site pay",
        frequency: "roster",
        anchorDate: firstPayDate,
        rosterOnDays: 14,
        rosterOffDays: 7,
        ratePerShift: 41_000,
        rosterStartDate: addDays(firstPayDate, -17),
        payFrequency: "fortnightly",
        payLagDays: 4,
      },
    ],
    payOverrides: [
      {
        incomeSourceId: "mine-pay",
        payDate: addDays(firstPayDate, 98),
        expected: 287_000,
        override: 369_000,
        note: "Two extra night shifts",
        isReceived: true,
      },
    ],
    bills: buildSeedBills([
      ["Rent", "Housing", 124_000, "weekly", getFirstWeekday(today, "friday"), 50],
      ["Ute loan", "Loans", 48_600, "fortnightly", addDays(firstPayDate, 4)],
      ["House deposit", "Transfer", 100_000, "fortnightly", addDays(firstPayDate, 1)],
      ["Gym", "Health", 1_995, "weekly", getFirstWeekday(today, "wednesday")],
      ["Phone", "Phone and internet", 5_900, "monthly", addMonths(addDays(today, 5), -4)],
      ["Internet", "Phone and internet", 8_900, "monthly", addMonths(addDays(today, 13), -4), 50],
      ["Health cover", "Insurance", 16_840, "monthly", addMonths(addDays(today, 19), -4)],
      ["Netflix", "Subscriptions", 2_099, "monthly", addMonths(addDays(today, 11), -4)],
      ["Electricity", "Utilities", 42_480, "quarterly", addMonths(addDays(today, 8), -3), 50],
      ["Car rego", "Car", 86_000, "yearly", regoDueDate],
      ["Car insurance", "Insurance", 142_000, "yearly", addDays(today, 115)],
    ]),
    setAsides: [
      {
        id: "rego",
        name: "Car rego",
        target: 86_000,
        saved: 62_000,
        savedInAccountAmount: 62_000,
        dueDate: regoDueDate,
        billId: "car-rego",
      },
      {
        id: "bali",
        name: "Bali trip",
        target: 240_000,
        saved: 40_000,
        savedInAccountAmount: 40_000,
        dueDate: addDays(today, 152),
      },
    ],
    leavePeriods: [
      { id: "wedding", start: addDays(today, 50), end: addDays(today, 54), kind: "unpaid" },
    ],
    categoryCaps: [
      { category: "Groceries", amount: 32_000 },
      { category: "Eating out", amount: 18_000 },
    ],
    transactions: generateTransactions(today, [
      {
        category: "Groceries",
        vendors: ["Coles", "Spudshed"],
        intervalDays: 5,
        averageAmount: 9_400,
      },
      {
        category: "Eating out",
        vendors: ["Dome", "Grill'd"],
        intervalDays: 3,
        averageAmount: 3_400,
      },
      { category: "Fuel", vendors: ["Ampol", "BP"], intervalDays: 10, averageAmount: 10_800 },
      {
        category: "Shopping",
        vendors: ["Bunnings", "BCF"],
        intervalDays: 9,
        averageAmount: 11_500,
      },
      { category: "Transport", vendors: ["Uber"], intervalDays: 11, averageAmount: 4_600 },
    ]),
  });
  return addBalanceSnapshots(budgetData, today, 75_000);
}
