import { addDays, type BudgetData } from "@paytide/shared";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY,
} from "./builders";

export interface BankItem {
  id: string;
  date: string;
  amount: number;
}

/** A bank account kept without the engine, beside the budget of a user who answers truthfully. */
export interface Scenario {
  today: string;
  bankBalance: number;
  pendingItems: BankItem[];
  /** Bills that left the account and have no receipt yet. */
  clearedBills: BankItem[];
  /** Spending since the last balance update that the user did not log. */
  unloggedAmount: number;
  budgetData: BudgetData;
}

function listWeeklyItems(sourceId: string, firstDate: string, amount: number): BankItem[] {
  const dates = Array.from({ length: 60 }, (_, index) => addDays(firstDate, index * 7));
  return dates.map((date) => ({ id: `${sourceId}_${date}`, date, amount }));
}

export function createScenario(): Scenario {
  return {
    today: TODAY,
    bankBalance: 100_000,
    pendingItems: [
      ...listWeeklyItems("wages", "2027-01-15", 80_000),
      ...listWeeklyItems("rent", "2027-01-14", -30_000),
      ...listWeeklyItems("internet", "2027-01-15", -5_001),
    ].sort((first, second) => first.date.localeCompare(second.date)),
    clearedBills: [],
    unloggedAmount: 0,
    budgetData: buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot()],
      incomeSources: [buildIncomeSource()],
      bills: [
        buildBill(),
        buildBill({
          id: "internet",
          nextDue: "2027-01-15",
          amount: 10_001,
          shared: true,
          myShare: 50,
        }),
      ],
    }),
  };
}

export function clearItem(scenario: Scenario, item: BankItem) {
  scenario.bankBalance += item.amount;
  scenario.pendingItems = scenario.pendingItems.filter((other) => other !== item);
  if (item.amount < 0) {
    scenario.clearedBills.push({ ...item, date: scenario.today });
  }
}

export function listDueItems(scenario: Scenario) {
  return scenario.pendingItems.filter(({ date }) => date === scenario.today);
}

export function getPendingBill(scenario: Scenario, index: number) {
  return scenario.pendingItems.filter(({ amount }) => amount < 0)[index];
}

export function getPendingPay(scenario: Scenario, index: number) {
  return scenario.pendingItems.filter(({ amount }) => amount > 0)[index];
}
