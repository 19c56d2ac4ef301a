import { expect, it } from "vitest";

import { buildLeavePeriod } from "@test/builders";

import { buildLeaveFormValues, leaveFormSchema, type LeaveFormValues } from "./leaveForm";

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
