import { SETUP_STEPS } from "@paytide/shared";
import { expect, it } from "vitest";

import { buildBalanceSnapshot, buildBill, buildBudgetData } from "@test/builders";

import { findResumeIndex, listRemainingSteps } from "./setupSteps";

it("drops a skipped step once its data has been added elsewhere", () => {
  const budgetData = buildBudgetData({ bills: [buildBill()] });

  expect(listRemainingSteps(budgetData, ["reminders", "bills", "income"])).toEqual([
    "income",
    "reminders",
  ]);
});

it("resumes at the first step that was neither completed nor skipped", () => {
  const budgetData = buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()] });

  expect(findResumeIndex(budgetData, ["income"])).toBe(2);
});

it("resumes at the last step when every step was skipped", () => {
  expect(findResumeIndex(buildBudgetData(), SETUP_STEPS)).toBe(4);
});
