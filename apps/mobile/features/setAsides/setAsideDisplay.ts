import {
  formatCount,
  formatDateFromToday,
  type Contribution,
  type FundingStatus,
  type IsoDate,
  type SetAsideProgress,
  type SetAsideState,
} from "@paytide/shared";

import type { AmountFormatter, BadgeProps } from "@/components/ui";

export const FUNDING_BADGES: Record<FundingStatus, BadgeProps> = {
  funded: { label: "Ready", tone: "green", icon: "check" },
  onTrack: { label: "On track", tone: "green" },
  dueSoon: { label: "Due soon", tone: "amber" },
  behind: { label: "Off track", tone: "red" },
  overdue: { label: "Past due", tone: "red" },
};

export function describeDueDate({ dueDate, bill }: SetAsideState, today: IsoDate): string {
  const dateText = dueDate === today ? "today" : formatDateFromToday(dueDate, today);
  return bill ? `Due ${dateText} · linked to bill` : `Due ${dateText}`;
}

export function describeContribution(
  { payCount, amountPerPay }: Contribution,
  formatAmount: AmountFormatter,
): string {
  const amountText = formatAmount(amountPerPay);
  if (amountPerPay === 0) {
    return "Nothing more to put aside";
  }
  if (payCount === 0) {
    return `${amountText} to go, with no pay before it's due`;
  }
  return payCount === 1
    ? `${amountText} from your next pay`
    : `${amountText} a pay for ${formatCount(payCount, "pay")}`;
}

/** Lists the lines under a set-aside's figure. */
export function listProgressNotes(
  progress: SetAsideProgress,
  formatAmount: AmountFormatter,
): string[] {
  const notes = [describeContribution(progress, formatAmount)];
  if (progress.fundingStatus === "behind") {
    notes.push(`Your forecast is ${formatAmount(progress.unaffordableAmount)} short`);
  }
  if (progress.savedElsewhereAmount > 0) {
    notes.push(`${formatAmount(progress.savedElsewhereAmount)} is in another account`);
  }
  return notes;
}
