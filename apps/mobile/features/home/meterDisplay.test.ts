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
])("labels %i cents, before a $300 bill and a $100 buffer, as %s", (balance, label, allowance) => {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot({ balance })],
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
  });

  const safeToSpend = computeSafeToSpend(budgetData, { today: TODAY, bufferAmount: 10_000 });

  expect(getMeterBadge(safeToSpend).label).toBe(label);
  expect(describeAllowance(safeToSpend, formatCents)).toBe(allowance);
});
