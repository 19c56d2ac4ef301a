import { adjustToBusinessDay, fromDayNumber } from "../calendar";
import { getOccurrenceId, type IncomeFrequency, type IsoDate, type PayOverride } from "../model";
import { computeFixedEarnings, computeRosterEarnings, type PayPeriod } from "./earnings";
import { isInRecordedBalance, type Ledger } from "./ledger";
import type { PaySource } from "./sources";
import type { IncomeEvent, IncomeStatus } from "./types";

export function buildIncomeEvent(
  ledger: Ledger,
  source: PaySource,
  period: PayPeriod,
  unadjustedDay: number,
): IncomeEvent {
  const { name, frequency, businessDayAdjustment } = period.terms;
  const override = source.exceptions.get(unadjustedDay)?.override;
  const unadjustedDate = fromDayNumber(unadjustedDay);
  const id = getOccurrenceId(source.id, unadjustedDate);
  const scheduledDay = adjustToBusinessDay(unadjustedDay, businessDayAdjustment);
  const scheduledDate = fromDayNumber(scheduledDay);
  const date = override?.actualDate ?? scheduledDate;
  const status = override?.isReceived ? "received" : inferStatus(ledger, id, date, frequency);

  const { baseAmount, applyLeave, roster } =
    frequency === "roster"
      ? computeRosterEarnings(source, period, unadjustedDay)
      : computeFixedEarnings(source, period, scheduledDay);
  const overrideAmount = override?.override ?? null;
  const amountBeforeLeave = overrideAmount ?? baseAmount;
  const isBankAmount = status === "received" && overrideAmount !== null;
  const amount = isBankAmount ? overrideAmount : applyLeave(amountBeforeLeave);

  return {
    eventType: "income",
    id,
    date,
    name,
    amount: status === "late" ? 0 : amount,
    sourceId: source.id,
    unadjustedDate,
    scheduledDate,
    isOverridden: override !== undefined && hasEffect(override),
    status,
    frequency,
    baseAmount,
    expectedAmount: applyLeave(baseAmount),
    overrideAmount,
    leaveReduction: amountBeforeLeave - amount,
    roster,
    note: override?.note || null,
  };
}

function inferStatus(
  ledger: Ledger,
  occurrenceId: string,
  date: IsoDate,
  frequency: IncomeFrequency,
): IncomeStatus {
  if (date > ledger.today) {
    return "expected";
  }
  if (frequency === "once") {
    return "late";
  }
  return date < ledger.today || isInRecordedBalance(ledger, occurrenceId, date)
    ? "assumedReceived"
    : "expected";
}

function hasEffect({ override, note, actualDate, isReceived }: PayOverride): boolean {
  return override !== null || actualDate !== null || isReceived || Boolean(note);
}
