import { describe, expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildPayOverride,
  TODAY as today,
} from "@test/builders";

import { getCycleBadge, listForecastCycles } from "./forecastCycles";

const wages = buildIncomeSource({ anchorDate: "2027-01-08" });

function listCycles(fields: Parameters<typeof buildBudgetData>[0], endDate = "2027-01-22") {
  return listForecastCycles(buildBudgetData({ incomeSources: [wages], ...fields }), {
    today,
    endDate,
  });
}

describe("listForecastCycles", () => {
  it("selects the primary source's pay among several", () => {
    const cycles = listCycles({
      budget: { primaryIncomeSourceId: "wages" },
      incomeSources: [buildIncomeSource({ id: "board" }), wages],
    });

    expect(cycles[1].mainPay?.id).toBe("wages_2027-01-15");
  });

  it("keeps a pay that arrived early as the main pay of its own cycle", () => {
    const payOverrides = [buildPayOverride({ payDate: "2027-01-08", actualDate: "2027-01-07" })];

    const cycles = listCycles({ payOverrides });

    expect(cycles[0].mainPay?.id).toBe("wages_2027-01-08");
  });

  it("marks only the cycle whose pay was overridden", () => {
    const cycles = listCycles({ payOverrides: [buildPayOverride({ override: 120_000 })] });

    expect(cycles.map((cycle) => cycle.hasOverriddenPay)).toEqual([false, true, false]);
  });
});

describe("getCycleBadge", () => {
  it("marks the current, lowest, overdrawn and under-buffer cycles", () => {
    const balanceSnapshots = [buildBalanceSnapshot({ balance: 145_000 })];
    const cycles = listCycles(
      { balanceSnapshots, bills: [buildBill({ amount: 100_000 })] },
      "2027-02-11",
    );

    const badges = cycles.map((cycle) =>
      getCycleBadge(cycle, { today, lowestDate: "2027-02-11", bufferAmount: 10_000 }),
    );

    expect(badges.map((badge) => badge?.label)).toEqual([
      "Now",
      undefined,
      "Under buffer",
      "Overdrawn",
      "Lowest",
    ]);
  });
});
