import { expect, it } from "vitest";

import { buildBudgetData, buildIncomeSource, buildLeavePeriod, TODAY } from "@test/builders";

import {
  buildLeaveFormValues,
  buildNewLeave,
  leaveFormSchema,
  type LeaveFormValues,
} from "./leaveForm";

function parseValues(values: Partial<LeaveFormValues>) {
  return leaveFormSchema.safeParse({ ...buildLeaveFormValues(buildLeavePeriod()), ...values });
}

it("accepts a percentage typed with its sign", () => {
  expect(parseValues({ kind: "partial", paidPct: " 60% " }).data?.paidPct).toBe(60);
});

it("refuses a percentage over 100", () => {
  expect(parseValues({ kind: "partial", paidPct: "120" }).error?.issues).toMatchObject([
    { path: ["paidPct"], message: "Enter a percentage from 0 to 100." },
  ]);
});

it("ignores the hidden percentage of unpaid leave", () => {
  expect(parseValues({ kind: "unpaid", paidPct: "abc" }).data?.paidPct).toBe(0);
});

it.each([
  ["the only income by its id", [], ["wages"]],
  [
    "the current job beside an ended one",
    [buildIncomeSource({ id: "cafe", anchorDate: "2026-06-05", endDate: "2026-12-31" })],
    ["wages"],
  ],
  ["neither of two current jobs", [buildIncomeSource({ id: "cafe" })], []],
])("preselects %s for new leave", (_name, otherSources, expectedIds) => {
  const budgetData = buildBudgetData({ incomeSources: [buildIncomeSource(), ...otherSources] });

  expect(buildNewLeave(budgetData, TODAY).incomeSourceIds).toEqual(expectedIds);
});
