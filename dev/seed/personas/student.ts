import {
  addDays,
  addMonths,
  computeSafeToSpend,
  parseBudgetData,
  roundToDollars,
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

export const STUDENT_BUFFER_AMOUNT = 5_000;

/** Under a fifth of either pay, so that the meter is amber. */
const SAFE_TO_SPEND_AMOUNT = 6_400;
const USUAL_PAY = 43_000;
const PAST_PAYS = [38_450, 51_220, 29_870, 46_100, 55_640, 33_900, 41_780, 47_350];

/** A Sydney student on casual café shifts and Youth Allowance, in a three-person share house. */
export function buildStudentBudget(today: IsoDate): BudgetData {
  const firstPayDate = getFirstWeekday(today, "friday");

  const budgetData = parseBudgetData({
    budget: {
      id: "student",
      name: "My budget",
      balanceDate: addDays(today, -HISTORY_DAY_COUNT),
      timezone: "Australia/Sydney",
      primaryIncomeSourceId: "cafe-pay",
    },
    incomeSources: [
      {
        id: "cafe-pay",
        name: "Café shifts",
        amount: USUAL_PAY,
        frequency: "weekly",
        anchorDate: firstPayDate,
      },
      {
        id: "youth-allowance",
        name: "Youth Allowance",
        amount: 38_000,
        frequency: "fortnightly",
        anchorDate: getFirstWeekday(today, "monday"),
        businessDayAdjustment: "previous",
      },
      {
        id: "tutoring",
        name: "Tutoring invoice",
        amount: 24_000,
        frequency: "once",
        anchorDate: addDays(today, 30),
      },
    ],
    payOverrides: PAST_PAYS.map((override, index) => ({
      incomeSourceId: "cafe-pay",
      payDate: addDays(firstPayDate, (index + 1) * 14),
      expected: USUAL_PAY,
      override,
      isReceived: true,
    })),
    bills: buildSeedBills([
      ["Rent", "Housing", 90_000, "weekly", getFirstWeekday(today, "tuesday"), 33],
      ["Opal card", "Transport", 2_500, "weekly", getFirstWeekday(today, "monday")],
      ["Phone", "Phone and internet", 3_500, "fourWeekly", addDays(today, -106)],
      ["Spotify", "Subscriptions", 799, "monthly", addMonths(addDays(today, 2), -4)],
      ["Electricity", "Utilities", 39_000, "quarterly", addMonths(addDays(today, 16), -3), 33],
      ["Course fees", "Education", 98_000, "once", addDays(today, 44)],
    ]),
    categoryCaps: [{ category: "Eating out", amount: 5_000 }],
    transactions: generateTransactions(today, [
      {
        category: "Eating out",
        vendors: ["Sushi Hub", "Guzman y Gomez"],
        intervalDays: 2,
        averageAmount: 1_650,
      },
      { category: "Groceries", vendors: ["Aldi", "Coles"], intervalDays: 4, averageAmount: 6_300 },
      {
        category: "Entertainment",
        vendors: ["Event Cinemas"],
        intervalDays: 7,
        averageAmount: 3_600,
      },
      {
        category: "Shopping",
        vendors: ["Kmart", "Officeworks"],
        intervalDays: 8,
        averageAmount: 6_200,
      },
    ]),
  });
  return addLaptopSetAside(addBalanceSnapshots(budgetData, today, 16_000), today);
}

/** Reserves everything that is safe to spend above `SAFE_TO_SPEND_AMOUNT`. */
function addLaptopSetAside(budgetData: BudgetData, today: IsoDate): BudgetData {
  const { amount } = computeSafeToSpend(budgetData, { today, bufferAmount: STUDENT_BUFFER_AMOUNT });
  const saved = roundToDollars(amount - SAFE_TO_SPEND_AMOUNT);
  const setAside = {
    id: "laptop",
    name: "New laptop",
    target: 140_000,
    saved,
    savedInAccountAmount: saved,
    dueDate: addDays(today, 170),
  };
  return parseBudgetData({ ...budgetData, setAsides: [setAside] });
}
