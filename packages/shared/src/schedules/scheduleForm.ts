import { z } from "zod";

import { getMonthRange } from "../calendar";
import { listScheduleDates, type SourceTerms } from "../forecast";
import {
  businessDayAdjustmentSchema,
  isoDateSchema,
  type IncomeSource,
  type IsoDate,
} from "../model";
import { pickChangedFields } from "../planning";
import {
  getAnchorDate,
  getDayOfMonth,
  getMonthDayRule,
  getPaymentFrequency,
  hasMonthDayRule,
  LAST_DAY_OF_MONTH,
  type MonthDayRule,
  type PaymentFrequency,
} from "./scheduleTerms";

/** Enough dates to tell the 30th from the 31st, and 28 from 29 February. */
const COMPARED_DATE_COUNT = 12;

/** A record stores its first date but the form shows its next one. This maps one back to the other. */
interface SavedSchedule {
  anchorFields: Partial<SourceTerms>;
  upcomingDates: IsoDate[];
  /** The day of a "sameDate" schedule, which the next date does not show when it is clamped. */
  dayOfMonth: number | null;
}

export const scheduleValuesSchema = z.object({
  nextDate: z.string().nullable().pipe(isoDateSchema),
  endDate: isoDateSchema.nullable(),
  monthDayRule: z.custom<MonthDayRule>(),
  businessDayAdjustment: businessDayAdjustmentSchema,
  savedSchedule: z.custom<SavedSchedule | null>(),
});
export type ScheduleFormValues = z.input<typeof scheduleValuesSchema>;
type ParsedSchedule = z.output<typeof scheduleValuesSchema>;

type ScheduleFields = Pick<
  IncomeSource,
  "anchorDate" | "endDate" | "dayOfMonth" | "businessDayAdjustment"
>;

export const END_DATE_ISSUE = {
  path: ["endDate"],
  message: "Choose a date on or after the first payment.",
};

export const EMPTY_SCHEDULE_VALUES: ScheduleFormValues = {
  nextDate: null,
  endDate: null,
  monthDayRule: "sameDate",
  businessDayAdjustment: "none",
  savedSchedule: null,
};

export function buildScheduleValues(terms: SourceTerms, today: IsoDate): ScheduleFormValues {
  const startDate = terms.frequency === "once" ? getAnchorDate(terms) : today;
  const upcomingDates = listUnadjustedDates(terms, startDate);
  const monthDayRule = getMonthDayRule(terms);
  const hasFixedDay = hasMonthDayRule(getPaymentFrequency(terms)) && monthDayRule === "sameDate";
  return {
    nextDate: upcomingDates[0] ?? null,
    endDate: terms.endDate,
    monthDayRule,
    businessDayAdjustment: terms.businessDayAdjustment,
    savedSchedule: {
      anchorFields: pickAnchorFields(terms),
      upcomingDates,
      dayOfMonth: hasFixedDay ? getDayOfMonth(terms) : null,
    },
  };
}

/** Ignores the values that the form hides for `frequency`. */
export function buildScheduleFields(
  values: ParsedSchedule,
  frequency: PaymentFrequency,
): ScheduleFields {
  const { nextDate, endDate, monthDayRule, businessDayAdjustment, savedSchedule } = values;
  const fields = { anchorDate: nextDate, endDate, dayOfMonth: null, businessDayAdjustment };
  if (frequency === "once") {
    return { ...fields, endDate: null, businessDayAdjustment: "none" };
  }
  if (!hasMonthDayRule(frequency)) {
    return fields;
  }
  if (monthDayRule === "sameDate") {
    const isDateUnchanged = savedSchedule !== null && nextDate === savedSchedule.upcomingDates[0];
    return { ...fields, dayOfMonth: isDateUnchanged ? savedSchedule.dayOfMonth : null };
  }
  return {
    anchorDate: getMonthRange(nextDate).endDate,
    endDate,
    dayOfMonth: LAST_DAY_OF_MONTH,
    businessDayAdjustment: monthDayRule === "lastBusinessDay" ? "previous" : businessDayAdjustment,
  };
}

/** Returns `terms` with the saved anchor when their dates are the same, so the schedule stays unedited. */
export function restoreSavedAnchor<Terms extends SourceTerms>(
  terms: Terms,
  { savedSchedule }: ParsedSchedule,
): Terms {
  const dates = listUnadjustedDates(terms, getAnchorDate(terms));
  return savedSchedule && dates.join() === savedSchedule.upcomingDates.join()
    ? { ...terms, ...savedSchedule.anchorFields }
    : terms;
}

/**
 * Returns the fields that differ from `openedRecord`, the record as the form first showed it, so
 * that a save keeps what another device has changed since. A new record keeps every field.
 */
export function pickEditedFields<Fields extends Pick<SourceTerms, "dayOfMonth">>(
  openedRecord: NoInfer<Fields> | undefined,
  fields: Fields,
): Partial<Fields> {
  const editedFields = openedRecord ? pickChangedFields(openedRecord, fields) : fields;
  // A new anchor resets dayOfMonth unless it is given too.
  const isAnchorEdited = "nextDue" in editedFields || "anchorDate" in editedFields;
  return isAnchorEdited ? { ...editedFields, dayOfMonth: fields.dayOfMonth } : editedFields;
}

function listUnadjustedDates(terms: SourceTerms, startDate: IsoDate): IsoDate[] {
  return listScheduleDates(
    { ...terms, active: true, endDate: null, businessDayAdjustment: "none" },
    { startDate, count: COMPARED_DATE_COUNT },
  );
}

function pickAnchorFields(terms: SourceTerms): Partial<SourceTerms> {
  const { dayOfMonth } = terms;
  return "nextDue" in terms
    ? { nextDue: terms.nextDue, dayOfMonth }
    : { anchorDate: terms.anchorDate, dayOfMonth, secondDayOfMonth: terms.secondDayOfMonth };
}
