import { expect, it } from "vitest";

import { countRemainingMessages } from "./chatUsage";
import { getUsageDay } from "./usageDay";

const SYDNEY_DAY = { timeZone: "Australia/Sydney", endsAt: "2027-01-11T13:00:00.000Z" };

it("ends a first day at midnight in the budget's zone", () => {
  const day = getUsageDay(null, "Australia/Perth", new Date("2027-01-11T02:00Z"));

  expect(day.endsAt).toBe("2027-01-11T16:00:00.000Z");
});

it("keeps the current day when the new zone is already on the next date", () => {
  const day = getUsageDay(SYDNEY_DAY, "Pacific/Auckland", new Date("2027-01-11T12:00Z"));

  expect(day).toEqual(SYDNEY_DAY);
});

it("skips a new zone's midnight that is under 24 hours after the last reset", () => {
  const day = getUsageDay(SYDNEY_DAY, "Australia/Perth", new Date("2027-01-11T13:30Z"));

  expect(day.endsAt).toBe("2027-01-12T16:00:00.000Z");
});

it("allows the 23-hour day on which daylight saving starts", () => {
  const storedDay = { ...SYDNEY_DAY, endsAt: "2027-10-02T14:00:00.000Z" };

  const day = getUsageDay(storedDay, "Australia/Sydney", new Date("2027-10-02T14:00Z"));

  expect(day.endsAt).toBe("2027-10-03T13:00:00.000Z");
});

it.each([
  { tier: "free", now: "2027-01-11T12:59Z", expected: 0 },
  { tier: "free", now: "2027-01-11T13:00Z", expected: 10 },
  { tier: "plus", now: "2027-01-11T12:59Z", expected: 188 },
] as const)("leaves $expected after 12 messages on $tier at $now", ({ tier, now, expected }) => {
  const usage = { messageCount: 12, resetsAt: SYDNEY_DAY.endsAt };

  expect(countRemainingMessages(usage, tier, new Date(now))).toBe(expected);
});
