import { expect, it } from "vitest";

import { buildBudgetData, buildSetAside, TODAY } from "@test/builders";

import { buildReminders } from "./buildReminders";
import { planNotifications } from "./planNotifications";

function planForDates(
  dueDates: string[],
  options: Partial<Parameters<typeof planNotifications>[1]> = {},
) {
  const setAsides = dueDates.map((dueDate) => buildSetAside({ id: dueDate, dueDate }));
  const query = { today: TODAY, reminderLeadDays: 0, bufferAmount: 0 };
  return planNotifications(buildReminders(buildBudgetData({ setAsides }), query), {
    now: new Date("2027-01-11T02:00:00Z"),
    timeZone: "Australia/Sydney",
    currencySymbol: "$",
    notifiedItemIds: new Set(),
    ...options,
  });
}

it.each([
  ["Australia/Sydney", ["2027-04-03", "2027-04-04"], ["2027-04-02T22:00Z", "2027-04-03T23:00Z"]],
  ["Australia/Sydney", ["2027-10-02", "2027-10-03"], ["2027-10-01T23:00Z", "2027-10-02T22:00Z"]],
  ["Australia/Adelaide", ["2027-04-03", "2027-04-04"], ["2027-04-02T22:30Z", "2027-04-03T23:30Z"]],
  ["Australia/Lord_Howe", ["2027-04-03", "2027-04-04"], ["2027-04-02T22:00Z", "2027-04-03T22:30Z"]],
  ["Australia/Perth", ["2027-04-03", "2027-04-04"], ["2027-04-03T01:00Z", "2027-04-04T01:00Z"]],
])("fires at 9 am in %s on %j, around a daylight-saving change", (timeZone, dates, expected) => {
  const plan = planForDates(dates, { timeZone });

  expect(plan.map(({ fireTime }) => fireTime)).toEqual(expected.map(Date.parse));
});

it.each([
  ["at 9 am when it is 7 am", "2027-01-10T20:00Z", "2027-01-10T22:00Z"],
  ["in a minute when it is 1 pm", "2027-01-11T02:00Z", "2027-01-11T02:01Z"],
])("fires today's reminder %s", (_, now, expected) => {
  const plan = planForDates([TODAY], { now: new Date(now) });

  expect(plan).toMatchObject([{ fireTime: Date.parse(expected) }]);
});

it("writes amounts with the user's currency symbol", () => {
  const plan = planForDates([TODAY], { currencySymbol: "A$" });

  expect(plan).toMatchObject([{ body: "A$600.00 still to put aside, of A$600.00" }]);
});
