import { describe, expect, it } from "vitest";

import { getBalance } from "@test/budgetQueries";
import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY,
} from "@test/builders";

import { applyRecordChanges, type RecordChange } from "../model";
import { findInclusionQuestion, planSourceSave, planTransactionSave } from ".";

const today = TODAY;
const budgetData = buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()] });

/** Returns the next day's balance after answering yes, then after answering no. */
function listAnswerBalances(changes: RecordChange[]) {
  const question = findInclusionQuestion(budgetData, { changes, today });
  const answers = question ? [question.changesIfIncluded, question.changesIfNotIncluded] : [];
  return answers.map((answer) =>
    getBalance(applyRecordChanges(budgetData, answer), "2027-01-12", "2027-01-12"),
  );
}

describe("findInclusionQuestion", () => {
  it("asks about an expense on the date of the balance", () => {
    const changes = planTransactionSave(budgetData, {
      transactionId: "coffee",
      fields: { date: today, amount: 550 },
      today,
    });

    expect(listAnswerBalances(changes)).toEqual([100_000, 99_450]);
  });

  it("asks about a new income that pays today", () => {
    const fields = buildIncomeSource({ anchorDate: today });

    const changes = planSourceSave(budgetData, {
      recordType: "incomeSource",
      sourceId: "wages",
      fields,
      today,
    });

    expect(listAnswerBalances(changes)).toEqual([100_000, 180_000]);
  });

  it("settles an overdue bill that the balance includes", () => {
    const fields = buildBill({ frequency: "once", nextDue: "2027-01-05" });

    const changes = planSourceSave(budgetData, {
      recordType: "bill",
      sourceId: "rent",
      fields,
      today,
    });

    expect(listAnswerBalances(changes)).toEqual([100_000, 70_000]);
  });

  it("asks about an expense on the date of an earlier balance", () => {
    const earlierSnapshot = buildBalanceSnapshot({
      id: "earlier",
      date: "2027-01-04",
      balance: 70_000,
    });
    const historyData = buildBudgetData({
      balanceSnapshots: [earlierSnapshot, buildBalanceSnapshot()],
    });
    const changes = planTransactionSave(historyData, {
      transactionId: "coffee",
      fields: { date: "2027-01-04", amount: 550 },
      today,
    });

    const question = findInclusionQuestion(historyData, { changes, today });

    expect(question).toMatchObject({
      date: "2027-01-04",
      balance: 70_000,
      events: [{ id: "coffee" }],
    });
  });

  it("asks nothing about another date", () => {
    const changes = planTransactionSave(budgetData, {
      transactionId: "coffee",
      fields: { date: "2027-01-10", amount: 550 },
      today,
    });

    expect(findInclusionQuestion(budgetData, { changes, today })).toBeNull();
  });
});
