import type { IncomeSource, LeavePeriod } from "@paytide/shared";
import { expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildRoster,
  TODAY,
} from "@test/builders";

import { previewLeave } from "./leavePreview";

function previewNewLeave(incomeSources: IncomeSource[], leave: Partial<LeavePeriod>) {
  const before = buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()], incomeSources });
  return previewLeave(
    { before, after: { ...before, leavePeriods: [buildLeavePeriod(leave)] } },
    TODAY,
  );
}

it("finds the roster pay that covers the missed shifts in arrears", () => {
  const preview = previewNewLeave([buildRoster()], { start: "2027-02-15", end: "2027-02-28" });

  expect(preview?.pays).toMatchObject([
    { before: { amount: 910_000 }, after: { date: "2027-03-04", amount: 0 } },
  ]);
});

it("changes only the chosen income", () => {
  const incomes = [buildIncomeSource(), buildIncomeSource({ id: "cafe" })];

  const preview = previewNewLeave(incomes, { incomeSourceIds: ["cafe"] });

  expect(preview?.pays).toMatchObject([{ after: { sourceId: "cafe" } }]);
});

it("compares the balances on the day of the last changed pay", () => {
  const preview = previewNewLeave([buildIncomeSource()], {
    end: "2027-01-22",
    kind: "partial",
    paidPct: 25,
  });

  expect(preview?.balance).toEqual({
    before: { date: "2027-01-22", balance: 260_000 },
    after: { date: "2027-01-22", balance: 140_000 },
  });
});

it("compares today's balances for leave that is over", () => {
  const wages = buildIncomeSource({ anchorDate: "2027-01-01" });

  const preview = previewNewLeave([wages], { start: "2027-01-08", end: "2027-01-08" });

  expect(preview?.balance.after).toEqual({ date: TODAY, balance: 100_000 });
});

it("has no preview for paid leave", () => {
  expect(previewNewLeave([buildIncomeSource()], { kind: "paid" })).toBeNull();
});
