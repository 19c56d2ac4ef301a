import type { IncomeSource } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import { buildIncomeSource, buildRoster, TODAY } from "@test/builders";

import {
  buildIncomeFormValues,
  getDefaultIncomeType,
  incomeFormSchema,
  type IncomeFormValues,
} from "./incomeForm";
import type { RosterValues } from "./rosterForm";

const LATER_DATE = "2027-02-20";

function parseIncome(values: Partial<IncomeFormValues>) {
  return incomeFormSchema.safeParse({
    ...buildIncomeFormValues(buildIncomeSource(), TODAY),
    ...values,
  });
}

function parseRosterEdit(rosterValues: Partial<RosterValues>, source = buildRoster()) {
  const values = buildIncomeFormValues(source, LATER_DATE);
  return incomeFormSchema.safeParse({ ...values, roster: { ...values.roster, ...rosterValues } });
}

describe("the income form", () => {
  it.each<[string, IncomeSource]>([
    ["weekly pay", buildIncomeSource()],
    ["an invoice", buildIncomeSource({ frequency: "once" })],
    ["twice-monthly pay", buildIncomeSource({ frequency: "twiceMonthly", secondDayOfMonth: 31 })],
    ["a roster", buildRoster()],
    ["a new roster job", buildRoster({ firstShiftDate: "2027-01-13" })],
    ["a roster paid monthly", buildRoster({ payFrequency: "monthly", anchorDate: "2027-01-30" })],
    [
      "a roster with two rates",
      buildRoster({
        payFrequency: "perRoster",
        extraRosterBlocks: [{ onDays: 7, offDays: 7, ratePerShift: 70_000 }],
      }),
    ],
  ])("leaves %s unchanged when it is untouched", (_, source) => {
    const fields = incomeFormSchema.parse(buildIncomeFormValues(source, LATER_DATE));

    expect(source).toMatchObject(fields);
  });

  it("stores both days of a twice-monthly pay", () => {
    const { data } = parseIncome({ frequency: "twiceMonthly", firstPayDay: 1, secondPayDay: 16 });

    expect(data).toMatchObject({ frequency: "twiceMonthly", dayOfMonth: 1, secondDayOfMonth: 16 });
  });

  it("rejects the same day twice", () => {
    const { error } = parseIncome({ frequency: "twiceMonthly", firstPayDay: 1, secondPayDay: 1 });

    expect(error?.issues).toMatchObject([
      { path: ["secondPayDay"], message: "Choose two different days." },
    ]);
  });

  it("clears the roster when it becomes regular pay", () => {
    const values = buildIncomeFormValues(buildRoster(), TODAY);

    const fields = incomeFormSchema.parse({ ...values, incomeType: "regular", amount: "2,400" });

    expect(fields).toMatchObject({ frequency: "fortnightly", amount: 240_000, rosterOnDays: null });
  });
});

describe("the roster editor", () => {
  it("shows the first day of the cycle under way", () => {
    expect(buildIncomeFormValues(buildRoster(), LATER_DATE).roster.startDate).toBe("2027-02-15");
  });

  it("counts a new pattern from the dates that it shows", () => {
    const source = buildRoster({ payFrequency: "perRoster" });

    const { data } = parseRosterEdit(
      { firstBlock: { onDays: "4", offDays: "4", ratePerShift: "650" } },
      source,
    );

    expect(data).toMatchObject({ rosterStartDate: "2027-02-15", anchorDate: "2027-03-04" });
  });

  it("gives a block without a rate the first block's rate", () => {
    const { data } = parseRosterEdit({
      extraBlocks: [{ onDays: "4", offDays: "3", ratePerShift: " " }],
    });

    expect(data?.extraRosterBlocks).toEqual([{ onDays: 4, offDays: 3, ratePerShift: 65_000 }]);
  });

  it("rejects a last shift before the first shift", () => {
    const source = buildRoster({ endDate: "2027-03-14" });

    const { error } = parseRosterEdit({ firstShiftDate: "2027-03-15" }, source);

    expect(error?.issues).toMatchObject([
      { path: ["endDate"], message: "Choose a date on or after the job starts." },
    ]);
  });

  it("reports each invalid field at its own path", () => {
    const { error } = parseRosterEdit({
      extraBlocks: [{ onDays: "0", offDays: "3", ratePerShift: "" }],
      startDate: null,
    });

    expect(error?.issues).toMatchObject([
      { path: ["roster", "extraBlocks", 0, "onDays"], message: "Enter at least 1 day on." },
      { path: ["roster", "startDate"], message: "Choose a date." },
    ]);
  });
});

it.each([
  { frequencies: [], expectedType: "regular" },
  { frequencies: ["weekly", "once"], expectedType: "regular" },
  { frequencies: ["once"], expectedType: "once" },
  { frequencies: ["weekly", "once", "once"], expectedType: "once" },
] as const)(
  "starts a new income as $expectedType after $frequencies",
  ({ frequencies, expectedType }) => {
    const sources = frequencies.map((frequency) => buildIncomeSource({ frequency }));

    expect(getDefaultIncomeType(sources)).toBe(expectedType);
  },
);
