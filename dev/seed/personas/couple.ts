import {
  addDays,
  addMonths,
  buildPurchaseSimulation,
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

/** A Melbourne household with a mortgage, one fortnightly pay and one monthly pay. */
export function buildCoupleBudget(today: IsoDate): BudgetData {
  const balanceDate = addDays(today, -HISTORY_DAY_COUNT);
  const firstPayDate = addDays(getFirstWeekday(today, "wednesday"), 7);
  const mortgageDate = addDays(firstPayDate, 2);
  const createdAt = `${addDays(today, -3)}T00:00:00.000Z`;

  const budgetData = parseBudgetData({
    budget: {
      id: "couple",
      name: "Our household",
      balanceDate,
      timezone: "Australia/Melbourne",
      primaryIncomeSourceId: "hospital-pay",
    },
    incomeSources: [
      {
        id: "hospital-pay",
        name: "Hospital pay",
        amount: 248_000,
        frequency: "fortnightly",
        anchorDate: firstPayDate,
      },
      {
        id: "council-salary",
        name: "Council salary",
        amount: 515_000,
        frequency: "monthly",
        // Just paid, so that part of the balance is needed for bills after the next payday.
        anchorDate: addMonths(addDays(today, -4), -4),
        businessDayAdjustment: "previous",
      },
    ],
    bills: buildSeedBills([
      ["Mortgage", "Housing", 178_000, "fortnightly", mortgageDate],
      ["Childcare", "Kids", 23_600, "weekly", getFirstWeekday(today, "tuesday")],
      ["Savings", "Transfer", 50_000, "fortnightly", addDays(firstPayDate, 1)],
      ["Car loan", "Loans", 52_000, "monthly", addMonths(addDays(today, 17), -4)],
      ["Health cover", "Insurance", 34_015, "monthly", addMonths(addDays(today, 21), -4)],
      ["Internet", "Phone and internet", 9_500, "monthly", addMonths(addDays(today, 3), -4)],
      ["Phones", "Phone and internet", 11_000, "monthly", addMonths(addDays(today, 9), -4)],
      ["Swimming lessons", "Kids", 8_800, "monthly", addMonths(addDays(today, 25), -4)],
      ["Electricity", "Utilities", 56_230, "quarterly", addMonths(addDays(today, 16), -3)],
      ["Water", "Utilities", 29_075, "quarterly", addMonths(addDays(today, 33), -3)],
      ["Council rates", "Housing", 52_000, "quarterly", addMonths(addDays(today, 48), -3)],
      ["Home insurance", "Insurance", 198_000, "yearly", addDays(today, 75)],
      ["Car rego", "Car", 91_000, "yearly", addDays(today, 190)],
    ]),
    setAsides: [
      {
        id: "insurance",
        name: "Home insurance",
        target: 198_000,
        saved: 120_000,
        savedInAccountAmount: 120_000,
        dueDate: addDays(today, 75),
        billId: "home-insurance",
      },
      {
        id: "holiday",
        name: "Gold Coast",
        target: 420_000,
        saved: 135_000,
        dueDate: addDays(today, 240),
      },
    ],
    simulations: [
      {
        id: "solar",
        ...buildPurchaseSimulation(
          { name: "Solar panels", amount: 640_000, date: addDays(today, 45) },
          createdAt,
        ),
      },
      {
        id: "rate-rise",
        name: "Rates go up again",
        createdAt,
        notes: "We could manage it. Ring the bank about fixing half.",
        changes: [
          {
            type: "bill",
            action: "edit",
            sourceId: "mortgage",
            date: addDays(today, 30),
            editedFields: ["amount"],
            terms: {
              name: "Mortgage",
              amount: 189_000,
              frequency: "fortnightly",
              nextDue: mortgageDate,
            },
          },
        ],
      },
    ],
    categoryCaps: [{ category: "Groceries", amount: 65_000 }],
    transactions: generateTransactions(today, [
      {
        category: "Groceries",
        vendors: ["Woolworths", "Aldi"],
        intervalDays: 3,
        averageAmount: 13_200,
      },
      {
        category: "Eating out",
        vendors: ["Bakers Delight", "Nando's"],
        intervalDays: 4,
        averageAmount: 4_100,
      },
      { category: "Fuel", vendors: ["7-Eleven"], intervalDays: 7, averageAmount: 7_900 },
      {
        category: "Shopping",
        vendors: ["Kmart", "Bunnings"],
        intervalDays: 6,
        averageAmount: 7_400,
      },
      {
        category: "Health",
        vendors: ["Chemist Warehouse"],
        intervalDays: 12,
        averageAmount: 4_300,
      },
    ]),
  });
  return addBalanceSnapshots(budgetData, today, 60_000);
}
