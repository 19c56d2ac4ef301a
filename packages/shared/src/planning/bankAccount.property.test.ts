import fc from "fast-check";
import { expect, it } from "vitest";

import { amountArbitrary } from "@test/arbitraries";
import { getBalance, getBillEvent, getIncomeEvent } from "@test/budgetQueries";
import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY,
} from "@test/builders";

import { addDays } from "../calendar";
import { applyRecordChanges, type BudgetData, type RecordChange } from "../model";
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

interface BankItem {
  id: string;
  date: string;
  amount: number;
}

/** A bank account kept without the engine, beside the budget of a user who answers truthfully. */
interface World {
  today: string;
  bankBalance: number;
  pendingItems: BankItem[];
  /** Bills that left the account and have no receipt yet. */
  clearedBills: BankItem[];
  /** Spending since the last balance update that the user did not log. */
  unloggedAmount: number;
  budgetData: BudgetData;
}

interface ActionInput {
  id: string;
  amount: number;
  index: number;
}

function listWeeklyItems(sourceId: string, firstDate: string, amount: number): BankItem[] {
  const dates = Array.from({ length: 60 }, (_, index) => addDays(firstDate, index * 7));
  return dates.map((date) => ({ id: `${sourceId}_${date}`, date, amount }));
}

function createWorld(): World {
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

function clearItem(world: World, item: BankItem) {
  world.bankBalance += item.amount;
  world.pendingItems = world.pendingItems.filter((other) => other !== item);
  if (item.amount < 0) {
    world.clearedBills.push({ ...item, date: world.today });
  }
}

function listDueItems(world: World) {
  return world.pendingItems.filter(({ date }) => date === world.today);
}

function getPendingBill(world: World, index: number) {
  return world.pendingItems.filter(({ amount }) => amount < 0)[index];
}

function getPendingPay(world: World, index: number) {
  return world.pendingItems.filter(({ amount }) => amount > 0)[index];
}

/** Saves something that has just happened, which no earlier balance can include. */
function saveChanges(world: World, changes: RecordChange[]) {
  const question = findInclusionQuestion(world.budgetData, { changes, today: world.today });
  world.budgetData = applyRecordChanges(
    world.budgetData,
    question?.changesIfNotIncluded ?? changes,
  );
}

function saveExpense(
  world: World,
  transactionId: string,
  fields: { date: string; amount: number; billOccurrenceId?: string },
) {
  saveChanges(
    world,
    planTransactionSave(world.budgetData, { transactionId, fields, today: world.today }),
  );
}

function saveBillOverride(world: World, item: BankItem, input: Partial<BillOverrideInput>) {
  const { budgetData, today } = world;
  saveChanges(
    world,
    planBillOverride(budgetData, {
      bill: getBillEvent(budgetData, item.id, today),
      today,
      ...input,
    }),
  );
}

function savePayOverride(world: World, item: BankItem, input: Partial<PayOverrideInput>) {
  const { budgetData, today } = world;
  saveChanges(
    world,
    planPayOverride(budgetData, {
      pay: getIncomeEvent(budgetData, item.id, today),
      today,
      ...input,
    }),
  );
}

const ACTIONS: Record<string, (world: World, input: ActionInput) => void> = {
  advanceDays(world, { index }) {
    for (let dayIndex = 0; dayIndex <= index; dayIndex++) {
      listDueItems(world).forEach((item) => clearItem(world, item));
      world.today = addDays(world.today, 1);
    }
  },
  updateBalance(world, { id, index }) {
    const { budgetData, today } = world;
    const clearedItems = world.pendingItems
      .filter(({ date }) => date <= addDays(today, 3))
      .slice(0, index);
    clearedItems.forEach((item) => clearItem(world, item));
    const selectedEventIds = listBalanceChecklist(budgetData, { today })
      .map(({ event }) => event.id)
      .filter((eventId) => !world.pendingItems.some((item) => item.id === eventId));
    const changes = planBalanceUpdate(budgetData, {
      balance: world.bankBalance,
      selectedEventIds,
      today,
      snapshotId: id,
      createdAt: `${today}T00:00:00Z`,
    });
    world.budgetData = applyRecordChanges(budgetData, changes);
    world.unloggedAmount = 0;
  },
  spendWithoutLogging(world, { amount }) {
    world.bankBalance -= amount;
    world.unloggedAmount += amount;
  },
  logExpense(world, { id, amount }) {
    world.bankBalance -= amount;
    saveExpense(world, id, { date: world.today, amount });
  },
  markBillPaid(world, { index }) {
    const item = getPendingBill(world, index);
    clearItem(world, item);
    saveBillOverride(world, item, { status: "paid" });
  },
  skipBill(world, { index }) {
    const item = getPendingBill(world, index);
    world.pendingItems = world.pendingItems.filter((other) => other !== item);
    saveBillOverride(world, item, { status: "skipped" });
  },
  moveBill(world, { index, amount }) {
    const item = getPendingBill(world, index);
    item.date = addDays(world.today, amount % 10);
    saveBillOverride(world, item, { date: item.date });
  },
  payBillWithReceipt(world, { id, index, amount }) {
    const item = getPendingBill(world, index);
    world.pendingItems = world.pendingItems.filter((other) => other !== item);
    world.bankBalance -= amount;
    saveExpense(world, id, { date: world.today, amount, billOccurrenceId: item.id });
  },
  linkEarlierReceipt(world, { id }) {
    const item = world.clearedBills.pop();
    if (item) {
      saveExpense(world, id, { date: item.date, amount: -item.amount, billOccurrenceId: item.id });
    }
  },
  raiseRent(world, { amount }) {
    for (const item of world.pendingItems.filter(({ id }) => id.startsWith("rent"))) {
      item.amount = -amount;
    }
    saveChanges(
      world,
      planSourceSave(world.budgetData, {
        recordType: "bill",
        sourceId: "rent",
        fields: { amount },
        today: world.today,
      }),
    );
  },
  overridePay(world, { index, amount }) {
    const item = getPendingPay(world, index);
    item.amount = amount;
    savePayOverride(world, item, { amount });
  },
  receivePay(world, { amount }) {
    const item = getPendingPay(world, 0);
    item.amount = amount;
    clearItem(world, item);
    savePayOverride(world, item, { amount, isReceived: true });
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
      const world = createWorld();
      actions.forEach(({ name, ...input }, actionIndex) => {
        ACTIONS[name](world, { ...input, id: `action-${actionIndex}` });

        const closingBalance =
          world.bankBalance + sumCents(listDueItems(world), ({ amount }) => amount);
        expect(getBalance(world.budgetData, world.today, world.today)).toBe(
          closingBalance + world.unloggedAmount,
        );
      });
    }),
  );
});
