import { describeSafeToSpendStatus, type Cents, type SafeToSpend } from "@paytide/shared";

import type { AmountFormatter, BadgeProps } from "@/components/ui";
import type { ColorName } from "@/theme";

interface MeterSegment {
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

export function getMeterBadge(safeToSpend: SafeToSpend): BadgeProps {
  const tone = safeToSpend.statusLevel;
  const icon = tone === "green" ? "check" : "exclamation-circle";
  return { tone, icon, label: describeSafeToSpendStatus(safeToSpend) };
}

/** Returns the text beside the amount: what it allows a day, or how much is missing. */
export function describeAllowance(
  { amount, amountPerDay, deficitAmount, daysUntilPayday, isPaydayAssumed }: SafeToSpend,
  formatAmount: AmountFormatter,
): string {
  if (deficitAmount > 0) {
    return `${formatAmount(deficitAmount)} short`;
  }
  if (amount === 0 || amountPerDay < 100) {
    return isPaydayAssumed ? `for ${daysUntilPayday} days` : "until payday";
  }
  const wholeDollars = formatAmount(amountPerDay - (amountPerDay % 100), { hideZeroCents: true });
  return daysUntilPayday === 1 ? "until tomorrow" : `about ${wholeDollars} a day`;
}

/** Joins the day and month of "2 Feb" in `text` with a no-break space. */
export function preventDateWrap(text: string): string {
  return text.replace(/(\d) ([A-Z][a-z]{2})\b/, "$1\u00A0$2");
}
