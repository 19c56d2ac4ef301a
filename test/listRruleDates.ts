import type { Bill } from "@paytide/shared";
import { RRule } from "rrule";

const RRULE_OPTIONS = {
  once: { freq: RRule.DAILY, count: 1 },
  weekly: { freq: RRule.WEEKLY },
  fortnightly: { freq: RRule.WEEKLY, interval: 2 },
  fourWeekly: { freq: RRule.WEEKLY, interval: 4 },
  monthly: { freq: RRule.MONTHLY },
  quarterly: { freq: RRule.MONTHLY, interval: 3 },
  halfYearly: { freq: RRule.MONTHLY, interval: 6 },
  yearly: { freq: RRule.YEARLY },
};

/** Expands `bill` up to `endDate` with the rrule package, as an independent reference. */
export function listRruleDates(bill: Bill, endDate: string): Date[] {
  const options = {
    ...RRULE_OPTIONS[bill.frequency],
    dtstart: new Date(bill.nextDue),
    until: new Date(endDate),
  };
  return new RRule(options, true).all();
}
