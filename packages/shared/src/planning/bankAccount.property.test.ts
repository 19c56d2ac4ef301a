import fc from "fast-check";
import { expect, it } from "vitest";

import { amountArbitrary } from "@test/arbitraries";
import {
  clearItem,
  createScenario,
  getPendingBill,
  getPendingPay,
  listDueItems,
  type BankItem,
  type Scenario,
} from "@test/bankScenario";
import { getBalance, getBillEvent, getIncomeEvent } from "@test/budgetQueries";

import { addDays } from "../calendar";
import { applyRecordChanges, type RecordChange } from "../model";
import { sumCents } from "../money";
import {
  findInclusionQuestion,
  listBalanceChecklist,
  planBalanceUpdate,
  planBillOverride,
  planPayOverride,
  planSourceSave,
  planTransactionSave,
  type BillOverrideInput,
  type PayOverrideInput,
} from ".";

interface ActionInput {
  id: string;
  amount: number;
  index: number;
}

/** Saves something that has just happened, which no earlier balance can include. */
function saveChanges(scenario: Scenario, changes: RecordChange[]) {
  const question = findInclusionQuestion(scenario.budgetData, { changes, today: scenario.today });
  scenario.budgetData = applyRecordChanges(
    scenario.budgetData,
    question?.changesIfNotIncluded ?? changes,
  );
}

function saveExpense(
  scenario: Scenario,
  transactionId: string,
  fields: { date: string; amount: number; billOccurrenceId?: string },
) {
  saveChanges(
    scenario,
    planTransactionSave(scenario.budgetData, { transactionId, fields, today: scenario.today }),
  );
}

function saveBillOverride(scenario: Scenario, item: BankItem, input: Partial<BillOverrideInput>) {
  const { budgetData, today } = scenario;
  saveChanges(
    scenario,
    planBillOverride(budgetData, {
      bill: getBillEvent(budgetData, item.id, today),
      today,
      ...input,
    }),
  );
}

function savePayOverride(scenario: Scenario, item: BankItem, input: Partial<PayOverrideInput>) {
  const { budgetData, today } = scenario;
  saveChanges(
    scenario,
    planPayOverride(budgetData, {
      pay: getIncomeEvent(budgetData, item.id, today),
      today,
      ...input,
    }),
  );
}

const ACTIONS: Record<string, (scenario: Scenario, input: ActionInput) => void> = {
  advanceDays(scenario, { index }) {
    for (let dayIndex = 0; dayIndex <= index; dayIndex++) {
      listDueItems(scenario).forEach((item) => clearItem(scenario, item));
      scenario.today = addDays(scenario.today, 1);
    }
  },
  updateBalance(scenario, { id, index }) {
    const { budgetData, today } = scenario;
    const clearedItems = scenario.pendingItems
      .filter(({ date }) => date <= addDays(today, 3))
      .slice(0, index);
    clearedItems.forEach((item) => clearItem(scenario, item));
    const selectedEventIds = listBalanceChecklist(budgetData, { today })
      .map(({ event }) => event.id)
      .filter((eventId) => !scenario.pendingItems.some((item) => item.id === eventId));
    const changes = planBalanceUpdate(budgetData, {
      balance: scenario.bankBalance,
      selectedEventIds,
      today,
      snapshotId: id,
      createdAt: `${today}T00:00:00Z`,
    });
    scenario.budgetData = applyRecordChanges(budgetData, changes);
    scenario.unloggedAmount = 0;
  },
  spendWithoutLogging(scenario, { amount }) {
    scenario.bankBalance -= amount;
    scenario.unloggedAmount += amount;
  },
  logExpense(scenario, { id, amount }) {
    scenario.bankBalance -= amount;
    saveExpense(scenario, id, { date: scenario.today, amount });
  },
  markBillPaid(scenario, { index }) {
    const item = getPendingBill(scenario, index);
    clearItem(scenario, item);
    saveBillOverride(scenario, item, { status: "paid" });
  },
  skipBill(scenario, { index }) {
    const item = getPendingBill(scenario, index);
    scenario.pendingItems = scenario.pendingItems.filter((other) => other !== item);
    saveBillOverride(scenario, item, { status: "skipped" });
  },
  moveBill(scenario, { index, amount }) {
    const item = getPendingBill(scenario, index);
    item.date = addDays(scenario.today, amount % 10);
    saveBillOverride(scenario, item, { date: item.date });
  },
  payBillWithReceipt(scenario, { id, index, amount }) {
    const item = getPendingBill(scenario, index);
    scenario.pendingItems = scenario.pendingItems.filter((other) => other !== item);
    scenario.bankBalance -= amount;
    saveExpense(scenario, id, { date: scenario.today, amount, billOccurrenceId: item.id });
  },
  linkEarlierReceipt(scenario, { id }) {
    const item = scenario.clearedBills.pop();
    if (item) {
      saveExpense(scenario, id, {
        date: item.date,
        amount: -item.amount,
        billOccurrenceId: item.id,
      });
    }
  },
  raiseRent(scenario, { amount }) {
    for (const item of scenario.pendingItems.filter(({ id }) => id.startsWith("rent"))) {
      item.amount = -amount;
    }
    saveChanges(
      scenario,
      planSourceSave(scenario.budgetData, {
        recordType: "bill",
        sourceId: "rent",
        fields: { amount },
        today: scenario.today,
      }),
    );
  },
  overridePay(scenario, { index, amount }) {
    const item = getPendingPay(scenario, index);
    item.amount = amount;
    savePayOverride(scenario, item, { amount });
  },
  receivePay(scenario, { amount }) {
    const item = getPendingPay(scenario, 0);
    item.amount = amount;
    clearItem(scenario, item);
    savePayOverride(scenario, item, { amount, isReceived: true });
  },
};

it("matches a simulated bank account after every action of a random sequence", () => {
  const actionArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(ACTIONS)),
    amount: amountArbitrary,
    index: fc.nat(2),
  });

  fc.assert(
    fc.property(fc.array(actionArbitrary, { maxLength: 50, size: "max" }), (actions) => {
      const scenario = createScenario();
      actions.forEach(({ name, ...input }, actionIndex) => {
        ACTIONS[name](scenario, { ...input, id: `action-${actionIndex}` });

        const closingBalance =
          scenario.bankBalance + sumCents(listDueItems(scenario), ({ amount }) => amount);
        expect(getBalance(scenario.budgetData, scenario.today, scenario.today)).toBe(
          closingBalance + scenario.unloggedAmount,
        );
      });
    }),
  );
});
