import { describe, expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildPayOverride,
  TODAY,
} from "@test/builders";
import { buildAddition, buildEdit, buildPurchase, buildStop } from "@test/simulationBuilders";

import { compareSimulation } from "./compareSimulation";

const wages = buildIncomeSource();
const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [wages],
  bills: [buildBill()],
});
const query = { today: TODAY, endDate: "2027-02-08", bufferAmount: 50_000 };

it("adds up a raise over the range", () => {
  const changes = [buildEdit(wages, { amount: 85_000 })];

  const { endDifference } = compareSimulation(budgetData, { changes }, query);

  expect(endDifference).toBe(20_000);
});

it("finds the first day under the buffer in each forecast", () => {
  const { real, simulated } = compareSimulation(budgetData, { changes: [buildStop(wages)] }, query);

  expect(real.firstDayBelowBuffer).toBeNull();
  expect(simulated.firstDayBelowBuffer).toEqual({ date: "2027-01-21", balance: 40_000 });
});

it("gives no back pay for a raise whose date has passed", () => {
  const changes = [buildEdit(wages, { amount: 85_000 })];

  const { endDifference } = compareSimulation(
    budgetData,
    { changes },
    { ...query, today: "2027-02-01" },
  );

  expect(endDifference).toBe(5_000);
});

it("counts today's purchase although a balance was entered today", () => {
  const { simulated } = compareSimulation(budgetData, { changes: [buildPurchase(500_000)] }, query);

  expect(simulated.days[0]).toEqual({ date: TODAY, balance: -400_000 });
});

it.each(["2027-01-19", "2027-01-20", "2027-02-01"])(
  "counts a simulated bonus dated 20 January when today is %s",
  (today) => {
    const bonus = buildIncomeSource({ id: "bonus", frequency: "once", anchorDate: "2027-01-20" });
    const changes = [buildAddition(bonus)];

    const { endDifference } = compareSimulation(budgetData, { changes }, { ...query, today });

    expect(endDifference).toBe(80_000);
  },
);

it.each(["2027-01-19", "2027-01-20", "2027-02-01"])(
  "counts a simulated one-off bill dated 20 January when today is %s",
  (today) => {
    const repair = buildBill({ id: "repair", frequency: "once", nextDue: "2027-01-20" });
    const changes = [buildAddition(repair)];

    const { endDifference } = compareSimulation(budgetData, { changes }, { ...query, today });

    expect(endDifference).toBe(-30_000);
  },
);

describe("a real one-off whose simulated date has passed", () => {
  const laterQuery = { ...query, today: "2027-01-25" };
  const invoice = buildIncomeSource({ id: "invoice", frequency: "once", anchorDate: "2027-02-01" });
  const repair = buildBill({ id: "repair", frequency: "once", nextDue: "2027-02-01" });
  const changes = [
    buildEdit(invoice, { anchorDate: "2027-01-20" }),
    buildEdit(repair, { nextDue: "2027-01-20" }),
  ];
  const realData = { ...budgetData, incomeSources: [invoice], bills: [repair] };

  it("counts today", () => {
    const { simulated } = compareSimulation(realData, { changes }, laterQuery);

    expect([simulated.days[0]?.balance, simulated.lastDay.balance]).toEqual([150_000, 150_000]);
  });

  it("counts nothing for an invoice that a later change stops", () => {
    const simulation = { changes: [...changes, buildStop(invoice, "2027-01-12")] };

    expect(compareSimulation(realData, simulation, laterQuery).endDifference).toBe(-80_000);
  });

  it("does not count again once it is paid in the real plan", () => {
    const actualDate = "2027-01-22";
    const paidData = {
      ...realData,
      payOverrides: [
        buildPayOverride({
          incomeSourceId: "invoice",
          payDate: "2027-02-01",
          isReceived: true,
          actualDate,
        }),
      ],
      billOverrides: [
        buildBillOverride({ billId: "repair", dueDate: "2027-02-01", status: "paid", actualDate }),
      ],
    };

    expect(compareSimulation(paidData, { changes }, laterQuery).endDifference).toBe(0);
  });
});
