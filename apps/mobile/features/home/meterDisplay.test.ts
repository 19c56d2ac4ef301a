import { computeSafeToSpend, formatCents } from "@paytide/shared";
import { expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY,
} from "@test/builders";

import { describeAllowance, getMeterBadge } from "./meterDisplay";

it.each([
  [100_000, "Covered to payday", "about $150 a day"],
  [55_900, "Running low", "about $39 a day"],
  [40_000, "Nothing spare", "until payday"],
  [35_000, "Into your buffer", "$50.00 short"],
  [25_000, "Not covered", "$150.00 short"],
])(
  "labels %i cents, before 40,000 for a bill and the buffer, as %s",
  (balance, label, allowance) => {
    const budgetData = buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot({ balance })],
      incomeSources: [buildIncomeSource()],
      bills: [buildBill()],
    });

    const safeToSpend = computeSafeToSpend(budgetData, { today: TODAY, bufferAmount: 10_000 });

    expect(getMeterBadge(safeToSpend).label).toBe(label);
    expect(describeAllowance(safeToSpend, formatCents)).toBe(allowance);
  },
);

it("names no payday when there is no recurring pay", () => {
  const budgetData = buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()] });

  const safeToSpend = computeSafeToSpend(budgetData, { today: TODAY, bufferAmount: 0 });

  expect(getMeterBadge(safeToSpend).label).toBe("Covered for 30 days");
});
