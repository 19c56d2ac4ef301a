import {
  findChangedSource,
  formatCount,
  formatDateFromToday,
  getAnchorDate,
  getBillShareAmount,
  getLaterDate,
  getSimulatedTerms,
  joinCaptionParts,
  type BudgetData,
  type Cents,
  type IsoDate,
  type SimulatedSourceChange,
  type Simulation,
  type SimulationChange,
  type SourceTerms,
} from "@paytide/shared";

import { getCategoryIcon, type BadgeProps, type IconName } from "@/components/ui";
import { describeSchedule } from "@/features/schedules";

interface ChangeDescription {
  icon: IconName;
  caption: string;
  badge?: BadgeProps;
  amount: Cents;
  /** The amount in the real plan. It equals `amount` when that is unchanged or new. */
  realAmount: Cents;
}

const ACTION_BADGES: Record<SimulatedSourceChange["action"], BadgeProps | undefined> = {
  add: { label: "New" },
  edit: undefined,
  stop: { label: "Stops", tone: "amber" },
};

export function getChangeName(change: SimulationChange): string {
  return change.type === "purchase" ? change.name : change.terms.name;
}

export function describeChange(
  budgetData: BudgetData,
  change: SimulationChange,
  today: IsoDate,
): ChangeDescription {
  if (change.type === "purchase") {
    const { amount, date } = change;
    const caption = `Purchase · ${formatDateFromToday(date, today)}`;
    return { icon: "shopping-bag", caption, amount, realAmount: amount };
  }
  const realTerms = findChangedSource(budgetData, change) ?? change.terms;
  const terms = getSimulatedTerms(realTerms, change);
  return {
    icon: getSourceIcon(terms),
    caption: describeTiming(change, terms, today),
    badge: ACTION_BADGES[change.action],
    amount: terms.active ? getUnitAmount(terms) : 0,
    realAmount: getUnitAmount(realTerms),
  };
}

/** Returns "Rent and 2 more changes". */
export function summarizeChanges({ changes }: Simulation): string {
  const [firstChange, ...otherChanges] = changes;
  if (!firstChange) {
    return "No changes yet";
  }
  if (otherChanges.length > 0) {
    return `${getChangeName(firstChange)} and ${formatCount(otherChanges.length, "more change")}`;
  }
  return firstChange.type === "purchase" ? "One purchase" : getChangeName(firstChange);
}

/** A new or one-off source has no effect before its own first date. */
export function getFirstEffectDate(change: SimulationChange): IsoDate {
  if (
    change.type === "purchase" ||
    (change.action !== "add" && change.terms.frequency !== "once")
  ) {
    return change.date;
  }
  const anchorDate = getAnchorDate(change.terms);
  return getLaterDate(anchorDate, change.date);
}

function describeTiming(change: SimulatedSourceChange, terms: SourceTerms, today: IsoDate): string {
  const dateText = formatDateFromToday(getFirstEffectDate(change), today);
  if (terms.frequency === "once") {
    return `One-off · ${dateText}`;
  }
  return terms.active ? `From ${dateText}\n${describeUnit(terms)}` : `From ${dateText}`;
}

export function getSourceIcon(terms: SourceTerms): IconName {
  return "category" in terms ? getCategoryIcon(terms.category) : "briefcase";
}

/** Says what `getUnitAmount` is the amount of: "Weekly · your share". */
export function describeUnit(terms: SourceTerms): string {
  const isShared = "shared" in terms && terms.shared;
  return joinCaptionParts([
    describeSchedule(terms),
    terms.frequency === "roster" && "per shift",
    isShared && "your share",
  ]);
}

/** Returns this account's share of a bill, the rate of a roster's shift or the amount of a pay. */
export function getUnitAmount(terms: SourceTerms): Cents {
  if ("nextDue" in terms) {
    return getBillShareAmount(terms);
  }
  return terms.frequency === "roster" ? (terms.ratePerShift ?? 0) : terms.amount;
}
