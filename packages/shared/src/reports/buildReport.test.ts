import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildSetAside,
  buildTransaction,
  TODAY as today,
} from "@test/builders";
import { describe, expect, it } from "vitest";

import { buildReport } from "./buildReport";
import { sumByBasis } from "./figureBasis";
import { renderReportCsv } from "./renderReportCsv";
import { getCapStatus, getEstimateNotice, getForecastNotice } from "./reportText";

const JANUARY = { today, startDate: "2027-01-01", endDate: "2027-01-31" };

describe("buildReport", () => {
  it("finds 27 fortnightly pays in a financial year that starts on a payday", () => {
    const wages = buildIncomeSource({ frequency: "fortnightly", anchorDate: "2026-07-01" });
    const budgetData = buildBudgetData({ incomeSources: [wages] });

    const report = buildReport(budgetData, {
      today,
      startDate: "2026-07-01",
      endDate: "2027-06-30",
    });

    expect(report.pays).toHaveLength(27);
  });

  it("adds a linked transaction to the total of its bill", () => {
    const payment = buildTransaction({ amount: 31_000, billOccurrenceId: "rent_2027-01-14" });
    const budgetData = buildBudgetData({ bills: [buildBill()], transactions: [payment] });

    const report = buildReport(budgetData, JANUARY);

    expect(report.billTotals).toMatchObject([
      { name: "Rent", paymentCount: 3, shareAmount: 91_000 },
    ]);
  });

  it("marks the cycles that the range cuts as partial", () => {
    const budgetData = buildBudgetData({ incomeSources: [buildIncomeSource()] });

    const report = buildReport(budgetData, {
      today,
      startDate: "2027-01-13",
      endDate: "2027-01-24",
    });

    expect(report.cycles).toMatchObject([
      { startDate: "2027-01-13", endDate: "2027-01-14", isPartial: true },
      { startDate: "2027-01-15", endDate: "2027-01-21", isPartial: false },
      { startDate: "2027-01-22", endDate: "2027-01-24", isPartial: true },
    ]);
  });

  it("counts a part cycle's cap by its days", () => {
    const budgetData = buildBudgetData({
      incomeSources: [buildIncomeSource()],
      categoryCaps: [{ id: "cap", category: "Groceries", amount: 7_000 }],
      transactions: [buildTransaction({ amount: 12_000 })],
    });

    const report = buildReport(budgetData, { today, startDate: today, endDate: "2027-01-21" });

    expect(report.categories[0].rangeCap).toEqual({ amount: 11_000, remainingAmount: -1_000 });
  });

  it("totals a shared bill from its rounded shares", () => {
    const bills = [buildBill({ amount: 10_001, shared: true, myShare: 50 })];

    const report = buildReport(buildBudgetData({ bills }), JANUARY);

    expect(report.billTotals).toMatchObject([
      { paymentCount: 3, fullAmount: 30_003, shareAmount: 15_003 },
    ]);
  });

  it("tells recorded, scheduled and forecast bills apart", () => {
    const budgetData = buildBudgetData({
      bills: [buildBill({ nextDue: "2027-01-01" })],
      billOverrides: [buildBillOverride({ dueDate: "2027-01-08", status: "paid", amount: 31_000 })],
    });

    const totals = sumByBasis(buildReport(budgetData, JANUARY));

    expect(totals.bill).toEqual({ recorded: -31_000, scheduled: -30_000, forecast: -90_000 });
  });

  it("leaves out a closed set-aside that was due outside the range", () => {
    const setAsides = [
      buildSetAside(),
      buildSetAside({ id: "old", isClosed: true, dueDate: "2026-06-01" }),
    ];

    const report = buildReport(buildBudgetData({ setAsides }), JANUARY);

    expect(report.setAsides.map(({ setAside }) => setAside.id)).toEqual(["holiday"]);
  });

  it("ends at the forecast horizon", () => {
    const report = buildReport(buildBudgetData(), { ...JANUARY, endDate: "2099-01-01" });

    expect(report.endDate).toBe("2032-01-11");
  });

  it("refuses a range that ends before it starts", () => {
    expect(() => buildReport(buildBudgetData(), { ...JANUARY, endDate: "2026-12-31" })).toThrow(
      "endDate 2026-12-31 is before startDate 2027-01-01",
    );
  });
});

describe("getEstimateNotice", () => {
  const budgetData = buildBudgetData({
    budget: { balanceDate: "2026-12-01" },
    balanceSnapshots: [buildBalanceSnapshot()],
  });

  it("names the first entered balance when the range starts before it", () => {
    const notice = getEstimateNotice(buildReport(budgetData, JANUARY));

    expect(notice).toContain("before the first recorded balance, on 11 Jan 2027");
  });

  it("is null for a range that starts on the day of the first balance", () => {
    const notice = getEstimateNotice(buildReport(budgetData, { ...JANUARY, startDate: today }));

    expect(notice).toBeNull();
  });

  it("says when no balance was ever entered", () => {
    const notice = getEstimateNotice(buildReport(buildBudgetData(), JANUARY));

    expect(notice).toContain("No account balance has been recorded");
  });
});

describe("getForecastNotice", () => {
  it("is null for a range that ends today", () => {
    const report = buildReport(buildBudgetData(), { ...JANUARY, endDate: today });

    expect(getForecastNotice(report)).toBeNull();
  });
});

describe("getCapStatus", () => {
  it.each([
    [500, "2027-01-10", "under"],
    [500, "2027-01-31", "left"],
    [-500, "2027-01-31", "over"],
  ])("of %i remaining cents in a range to %s is %s", (remainingAmount, endDate, expectedStatus) => {
    const report = buildReport(buildBudgetData(), { ...JANUARY, endDate });

    expect(getCapStatus(remainingAmount, report)).toBe(expectedStatus);
  });
});

describe("renderReportCsv", () => {
  it("lists each event as text between the opening and closing balances", () => {
    const budgetData = buildBudgetData({
      budget: { startingBalance: 10_000, balanceDate: "2027-01-01" },
      bills: [buildBill({ name: "Crèche", frequency: "once", shared: true, myShare: 50 })],
      transactions: [buildTransaction({ vendor: "=1+1" })],
    });

    const csv = renderReportCsv(buildReport(budgetData, JANUARY));

    expect(csv.split("\r\n")).toEqual([
      "\uFEFFDate,Type,Description,Category,Basis,Amount,Balance,Note",
      "2027-01-01,Balance,Opening balance,,,,100.00,",
      `2027-01-11,Spending,"'=1+1",Groceries,Recorded,-50.00,50.00,`,
      "2027-01-14,Bill,Crèche,Other,Forecast,-150.00,-100.00,50% share",
      `2027-01-31,Balance,Closing balance,,,,-100.00,"Figures after 11 Jan 2027 are a forecast of pay, bills and planned expenses. They leave out everyday spending."`,
    ]);
  });
});
