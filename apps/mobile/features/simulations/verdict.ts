import {
  findFirstDayBelowBuffer,
  formatDateFromToday,
  type BalancePoint,
  type Cents,
  type IsoDate,
  type SimulationComparison,
} from "@paytide/shared";

import type { AmountFormatter } from "@/components/ui";

interface Verdict {
  tone: "green" | "amber" | "red";
  title: string;
  message: string;
}

interface VerdictOptions {
  today: IsoDate;
  bufferAmount: Cents;
  formatAmount: AmountFormatter;
}

export function buildVerdict(
  { real, simulated }: SimulationComparison,
  { today, bufferAmount, formatAmount }: VerdictOptions,
): Verdict {
  function describeDay({ date }: BalancePoint): string {
    return date === today ? "today" : `on ${formatDateFromToday(date, today)}`;
  }

  const lowest = simulated.minBalancePoint;
  const isSameLow = lowest.balance === real.minBalancePoint.balance;
  // A line can break after a minus sign, which would leave the amount looking positive.
  const lowestText =
    lowest.balance < 0
      ? `At worst you'd be ${formatAmount(-lowest.balance)} overdrawn`
      : `Your lowest balance would be ${formatAmount(lowest.balance)}`;
  const message = `${lowestText} ${describeDay(lowest)}${isSameLow ? ", as in your real plan" : ""}.`;

  const firstOverdrawnDay = findFirstDayBelowBuffer(simulated.days, 0);
  if (firstOverdrawnDay) {
    return {
      tone: "red",
      title: `You'd run out of money ${describeDay(firstOverdrawnDay)}`,
      message,
    };
  }
  if (simulated.firstDayBelowBuffer) {
    const title = `You'd dip under your buffer ${describeDay(simulated.firstDayBelowBuffer)}`;
    return { tone: "amber", title, message };
  }
  const title = bufferAmount > 0 ? "You'd stay above your buffer" : "You wouldn't run out of money";
  return { tone: "green", title, message };
}
