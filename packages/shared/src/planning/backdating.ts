import {
  fromDayNumber,
  getNextRecurrenceDay,
  getPreviousRecurrenceDay,
  toDayNumber,
} from "../calendar";
import { buildSchedule, type SourceTerms } from "../forecast/schedules";
import type { BudgetData, IsoDate } from "../model";
import type { SourceFields } from "./sourceChange";

interface Anchor {
  date: IsoDate;
  dayOfMonth: number | null;
}

/**
 * A form gives a changed schedule by its next date, so a correction of the past would erase every
 * earlier occurrence. Returns `input` with its anchor moved back to when the saved schedule began.
 */
export function backdateSchedule(
  budgetData: BudgetData,
  input: SourceFields,
  today: IsoDate,
): SourceFields {
  if (input.recordType === "bill") {
    const bill = budgetData.bills.find(({ id }) => id === input.sourceId);
    const anchor = bill && findBackdatedAnchor(bill, { ...bill, ...input.fields }, today);
    const anchorFields = anchor && { nextDue: anchor.date, dayOfMonth: anchor.dayOfMonth };
    return { ...input, fields: { ...input.fields, ...anchorFields } };
  }
  const source = budgetData.incomeSources.find(({ id }) => id === input.sourceId);
  const anchor = source && findBackdatedAnchor(source, { ...source, ...input.fields }, today);
  const anchorFields = anchor && { anchorDate: anchor.date, dayOfMonth: anchor.dayOfMonth };
  return { ...input, fields: { ...input.fields, ...anchorFields } };
}

/** A new date that is in the past, or a whole interval late, corrects the start itself and stays. */
function findBackdatedAnchor(
  oldTerms: SourceTerms,
  newTerms: SourceTerms,
  today: IsoDate,
): Anchor | undefined {
  if (oldTerms.frequency === "once" || newTerms.frequency === "once") {
    return undefined;
  }
  const todayNumber = toDayNumber(today);
  const { recurrence: oldRecurrence, firstDay: oldFirstDay } = buildSchedule(oldTerms);
  const { recurrence, firstDay } = buildSchedule(newTerms);
  const isLaterStart =
    getPreviousRecurrenceDay(recurrence, firstDay) >=
    getNextRecurrenceDay(oldRecurrence, todayNumber);
  if (oldFirstDay >= todayNumber || firstDay < todayNumber || isLaterStart) {
    return undefined;
  }
  const dayBefore = getPreviousRecurrenceDay(recurrence, oldFirstDay);
  const dayAfter = getNextRecurrenceDay(recurrence, oldFirstDay);
  const nearestDay = oldFirstDay - dayBefore < dayAfter - oldFirstDay ? dayBefore : dayAfter;
  return {
    date: fromDayNumber(nearestDay),
    // The anchor's own day can be clamped by a short month.
    dayOfMonth:
      recurrence.unit === "month"
        ? (newTerms.dayOfMonth ?? recurrence.daysOfMonth[0] ?? null)
        : null,
  };
}
