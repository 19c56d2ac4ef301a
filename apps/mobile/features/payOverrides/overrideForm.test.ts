import { applyRecordChanges, listPays, type BudgetData } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import {
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildPayOverride,
  buildRoster,
  TODAY as today,
} from "@test/builders";

import {
  adjustAmountText,
  buildOverrideFormInput,
  listShiftRates,
  overrideFormSchema,
  planOverrideFromForm,
  toggleReceived,
} from "./overrideForm";

const incomeSources = [buildIncomeSource()];
const halfPayLeave = [buildLeavePeriod({ kind: "partial", paidPct: 50 })];
// 14 shifts at $650, one of them on unpaid leave: $9,100 before leave and $8,450 after it.
const rosterWithLeave = buildBudgetData({
  incomeSources: [buildRoster()],
  leavePeriods: [buildLeavePeriod()],
});

function getFirstPay(budgetData: BudgetData) {
  return listPays(budgetData, { today, startDate: "2027-01-01", endDate: "2027-01-31" })[0];
}

function toggleFirstPay(budgetData: BudgetData, typedInput = {}) {
  const pay = getFirstPay(budgetData);
  return toggleReceived({ ...buildOverrideFormInput(pay), ...typedInput }, { pay, today });
}

describe("planOverrideFromForm", () => {
  it("does not deduct leave twice when only a note is added", () => {
    const budgetData = buildBudgetData({ incomeSources, leavePeriods: halfPayLeave });
    const pay = getFirstPay(budgetData);
    const values = overrideFormSchema.parse({ ...buildOverrideFormInput(pay), note: "Away" });

    const changes = planOverrideFromForm(budgetData, { pay, today, values });

    expect(getFirstPay(applyRecordChanges(budgetData, changes))).toMatchObject({
      amount: 40_000,
      overrideAmount: null,
      note: "Away",
    });
  });
});

describe("toggleReceived", () => {
  it("offers the amount after leave as the received amount", () => {
    const input = toggleFirstPay(buildBudgetData({ incomeSources, leavePeriods: halfPayLeave }));

    expect(input.amount).toBe("400.00");
  });

  it("restores the amount before leave when a pay is no longer received", () => {
    const payOverrides = [
      buildPayOverride({ override: 40_000, isReceived: true, actualDate: today }),
    ];

    const input = toggleFirstPay(
      buildBudgetData({ incomeSources, payOverrides, leavePeriods: halfPayLeave }),
    );

    expect(input).toMatchObject({ isReceived: false, amount: "800.00", date: "2027-01-15" });
  });

  it.each([
    ["9800.00", false, "9100.00"],
    ["9100.00", true, "9800.00"],
  ])(
    "converts the adjusted amount %s when isReceived was %s",
    (amount, isReceived, expectedText) => {
      const pay = getFirstPay(rosterWithLeave);
      const adjustedInput = { ...buildOverrideFormInput(pay), amount, isReceived };

      const input = toggleReceived(adjustedInput, { pay, today, isAmountAdjusted: true });

      expect(input.amount).toBe(expectedText);
    },
  );

  it("keeps a typed amount", () => {
    const input = toggleFirstPay(buildBudgetData({ incomeSources }), { amount: "1,200" });

    expect(input.amount).toBe("1,200");
  });

  it.each([
    ["a future pay", { anchorDate: "2027-01-15" }, "2027-01-11"],
    ["a past pay", { anchorDate: "2027-01-08" }, "2027-01-08"],
    ["a late invoice", { anchorDate: "2027-01-08", frequency: "once" }, "2027-01-11"],
  ] as const)("preselects the payment date of %s", (_name, fields, expectedDate) => {
    const input = toggleFirstPay(buildBudgetData({ incomeSources: [buildIncomeSource(fields)] }));

    expect(input.date).toBe(expectedDate);
  });

  it("limits a chosen payment date to today", () => {
    const input = toggleFirstPay(buildBudgetData({ incomeSources }), { date: "2027-01-20" });

    expect(input.date).toBe("2027-01-11");
  });
});

describe("adjustAmountText", () => {
  it.each([
    ["$1,200", 41_000, "1610.00"],
    ["300", -41_000, "0.00"],
    ["", 41_000, "410.00"],
    ["1.2.3", 41_000, "1.2.3"],
  ])("changes %j by %i cents to %j", (text, difference, expectedText) => {
    const pay = getFirstPay(buildBudgetData({ incomeSources: [buildRoster()] }));

    const amount = adjustAmountText({ amount: text, isReceived: false }, { pay, difference });

    expect(amount).toBe(expectedText);
  });

  it.each([
    [65_000, 910_000],
    [-65_000, 780_000],
  ])("changes a pay that leave reduces by the whole %i cents", (difference, expectedAmount) => {
    const pay = getFirstPay(rosterWithLeave);
    const input = buildOverrideFormInput(pay);

    const amount = adjustAmountText(input, { pay, difference });

    const values = overrideFormSchema.parse({ ...input, amount });
    const changes = planOverrideFromForm(rosterWithLeave, { pay, today, values });
    expect(getFirstPay(applyRecordChanges(rosterWithLeave, changes)).amount).toBe(expectedAmount);
  });

  it("returns to the scheduled amount when an added shift is dropped", () => {
    const pay = getFirstPay(rosterWithLeave);
    const input = buildOverrideFormInput(pay);
    const raisedInput = { ...input, amount: adjustAmountText(input, { pay, difference: 65_000 }) };

    expect(adjustAmountText(raisedInput, { pay, difference: -65_000 })).toBe("9100.00");
  });

  it("does not scale the change to a received amount", () => {
    const pay = getFirstPay(rosterWithLeave);
    const input = { amount: "8450", isReceived: true };

    expect(adjustAmountText(input, { pay, difference: 65_000 })).toBe("9100.00");
  });

  it("adds a shift to a pay without shifts", () => {
    const roster = buildRoster({ payFrequency: "weekly", anchorDate: "2027-01-28" });
    const pay = getFirstPay(buildBudgetData({ incomeSources: [roster] }));

    const amount = adjustAmountText(buildOverrideFormInput(pay), { pay, difference: 65_000 });

    expect(amount).toBe("650.00");
  });
});

describe("listShiftRates", () => {
  const nightBlock = { onDays: 7, offDays: 7, ratePerShift: 78_000 };

  it.each([
    ["a fixed pay", buildIncomeSource(), []],
    [
      "days then nights",
      buildRoster({ rosterOnDays: 7, rosterOffDays: 0, extraRosterBlocks: [nightBlock] }),
      [65_000, 78_000],
    ],
    [
      "a pay without shifts",
      buildRoster({ payFrequency: "weekly", anchorDate: "2027-01-28" }),
      [65_000],
    ],
  ])("lists the rates of %s", (_name, source, expectedRates) => {
    const budgetData = buildBudgetData({ incomeSources: [source] });

    expect(listShiftRates(budgetData, getFirstPay(budgetData))).toEqual(expectedRates);
  });
});
