import { formatDate, type Cents, type IsoDate, type SafeToSpend } from "@paytide/shared";

import type { AmountFormatter, BadgeProps } from "@/components/ui";
import type { ColorName } from "@/theme";

export interface MeterSegment {
  label: string;
  amount: Cents;
  color: ColorName;
}

/** Lists the parts of the balance that are not safe to spend. */
export function listDeductionSegments(safeToSpend: SafeToSpend): MeterSegment[] {
  const { bills, alreadySetAside, setAsideShortfalls, bufferAmount } = safeToSpend;
  return [
    { label: "Bills", amount: bills.amount, color: "bills" },
    {
      label: "Set-asides",
      amount: alreadySetAside.amount + setAsideShortfalls.amount,
      color: "accent",
    },
    { label: "Buffer", amount: bufferAmount, color: "buffer" },
  ];
}

export function getMeterBadge({
  statusLevel,
  deficitAmount,
  bufferAmount,
}: SafeToSpend): BadgeProps {
  if (statusLevel === "green") {
    return { tone: "green", icon: "check", label: "Covered to payday" };
  }
  if (statusLevel === "amber") {
    return { tone: "amber", icon: "exclamation-circle", label: "Running low" };
  }
  if (deficitAmount === 0) {
    return { tone: "red", icon: "exclamation-circle", label: "Nothing spare" };
  }
  const label = deficitAmount <= bufferAmount ? "Into your buffer" : "Not covered";
  return { tone: "red", icon: "exclamation-triangle", label };
}

/** Returns the text beside the amount: what it allows a day, or how much is missing. */
export function describeAllowance(
  { amount, amountPerDay, deficitAmount, daysUntilPayday }: SafeToSpend,
  formatAmount: AmountFormatter,
): string {
  if (deficitAmount > 0) {
    return `${formatAmount(deficitAmount)} short`;
  }
  if (amount === 0 || amountPerDay < 100) {
    return "until payday";
  }
  const wholeDollars = formatAmount(amountPerDay - (amountPerDay % 100), { hideZeroCents: true });
  return daysUntilPayday === 1 ? "until tomorrow" : `about ${wholeDollars} a day`;
}

export function describeLaterShortfall(
  { amount, laterShortfallAmount, projectedLow }: SafeToSpend,
  today: IsoDate,
  formatAmount: AmountFormatter,
): string {
  const amountText =
    laterShortfallAmount === amount
      ? "all"
      : formatAmount(laterShortfallAmount, { hideZeroCents: true });
  const dateText =
    projectedLow.date === today ? "today" : `on ${formatDate(projectedLow.date, "dayMonth")}`;
  return `Keep ${amountText} of this for ${projectedLow.bill ? "bills" : "expenses"} ${dateText}`;
}
