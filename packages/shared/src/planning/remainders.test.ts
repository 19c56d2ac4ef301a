import { expect, it } from "vitest";

import { getBillEvent, listDatedAmounts } from "@test/budgetQueries";
import { buildBill, buildBudgetData, TODAY as today } from "@test/builders";

import { applyRecordChanges, type BudgetData, type Transaction } from "../model";
import { planBillOverride, planTransactionDeletion, planTransactionSave } from ".";

const DUE_DATE = "2027-01-14";
const PART_PAYMENT = { date: today, amount: 50_000, billOccurrenceId: `power_${DUE_DATE}` };

function savePayment(
  budgetData: BudgetData,
  fields: Partial<Transaction>,
  remainderBillId?: string,
) {
  const input = { transactionId: "payment", fields: { ...PART_PAYMENT, ...fields }, today };
  return applyRecordChanges(
    budgetData,
    planTransactionSave(budgetData, { ...input, remainderBillId }),
  );
}

function deletePayment(budgetData: BudgetData, date = today) {
  const [transaction] = budgetData.transactions;
  return applyRecordChanges(
    budgetData,
    planTransactionDeletion(budgetData, { transaction, today: date }),
  );
}

function listJanuaryAmounts(budgetData: BudgetData) {
  return listDatedAmounts(budgetData, "2027-01-31");
}

const bills = [buildBill({ id: "power", amount: 90_000, frequency: "quarterly" })];
const partPaidData = savePayment(buildBudgetData({ bills }), {}, "remainder");

it("keeps a remainder due on the bill's date", () => {
  expect(listJanuaryAmounts(partPaidData)).toEqual([
    [today, -50_000],
    [DUE_DATE, -40_000],
  ]);
});

it("follows each correction of the part payment", () => {
  const raisedData = savePayment(partPaidData, { amount: 60_000, remainderBillId: null });

  const loweredData = savePayment(raisedData, { amount: 20_000 });

  expect(listJanuaryAmounts(loweredData)).toEqual([
    [today, -20_000],
    [DUE_DATE, -70_000],
  ]);
});

it("removes the remainder when the payment is raised to the whole bill", () => {
  const paidData = savePayment(partPaidData, { amount: 90_000 });

  expect(listJanuaryAmounts(paidData)).toEqual([[today, -90_000]]);
});

it("removes the remainder when the payment is unlinked", () => {
  const unlinkedData = savePayment(partPaidData, { billOccurrenceId: null });

  expect(listJanuaryAmounts(unlinkedData)).toEqual([
    [today, -50_000],
    [DUE_DATE, -90_000],
  ]);
});

it.each([today, "2027-01-20"])(
  "removes the remainder when the payment is deleted on %s",
  (date) => {
    expect(listJanuaryAmounts(deletePayment(partPaidData, date))).toEqual([[DUE_DATE, -90_000]]);
  },
);

it("keeps a remainder that has been paid", () => {
  const bill = getBillEvent(partPaidData, `remainder_${DUE_DATE}`);
  const changes = planBillOverride(partPaidData, { bill, status: "paid", today });

  const correctedData = savePayment(applyRecordChanges(partPaidData, changes), { amount: 51_000 });

  expect(listJanuaryAmounts(correctedData)).toEqual([
    [today, -40_000],
    [today, -51_000],
  ]);
});
