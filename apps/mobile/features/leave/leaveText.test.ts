import { expect, it } from "vitest";

import { buildBudgetData, buildIncomeSource, buildLeavePeriod, buildRoster } from "@test/builders";

import { describeLeaveExtent, explainUnchangedPays } from "./leaveText";

it("counts only the rostered days as shifts", () => {
  const leave = buildLeavePeriod({ start: "2027-01-15", end: "2027-01-21" });

  const text = describeLeaveExtent(buildBudgetData({ incomeSources: [buildRoster()] }), leave);

  expect(text).toBe("7 days · 3 shifts of Mine roster");
});

it("explains that leave between paydays leaves a regular pay alone", () => {
  const leave = buildLeavePeriod({ start: "2027-01-18", end: "2027-01-19" });

  const text = explainUnchangedPays(
    buildBudgetData({ incomeSources: [buildIncomeSource()] }),
    leave,
  );

  expect(text).toContain("only when it covers payday");
});
