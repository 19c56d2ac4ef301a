import {
  formatDateFromToday,
  type EditScope,
  type InclusionQuestion,
  type IsoDate,
  type OrphanedOccurrence,
  type OrphanedOverrideAction,
  type RecordChange,
} from "@paytide/shared";

import type { AmountFormatter, ChoiceRequest } from "@/components/ui";

const MAX_LISTED_ORPHANS = 4;

export function buildInclusionDialog(
  question: InclusionQuestion,
  today: IsoDate,
  formatAmount: AmountFormatter,
): ChoiceRequest<RecordChange[]> {
  const dateText =
    question.date === today ? "today" : `on ${formatDateFromToday(question.date, today)}`;
  const eventsText = question.events
    .map(({ name, amount }) =>
      amount === 0 ? name : `${name} (${formatAmount(Math.abs(amount))})`,
    )
    .join(" and ");
  return {
    title: "Already in your balance?",
    message: `You entered a balance of ${formatAmount(question.balance)} ${dateText}. Had ${eventsText} gone through by then?`,
    choices: [
      { label: "Yes, it's included", value: question.changesIfIncluded, variant: "secondary" },
      {
        label: "No, it's not included",
        value: question.changesIfNotIncluded,
        variant: "secondary",
      },
    ],
  };
}

export const EDIT_SCOPE_DIALOG: ChoiceRequest<EditScope> = {
  title: "When does this change start?",
  message:
    "From today leaves your past balances and reports as they are. If it was wrong all along, correct the past too.",
  choices: [
    { label: "From today", value: "fromToday" },
    { label: "Correct the past too", value: "correctPast", variant: "secondary" },
  ],
};

export function buildDeletionDialog(name: string, hasHistory: boolean): ChoiceRequest<EditScope> {
  const title = `Delete ${name}?`;
  if (!hasHistory) {
    return {
      title,
      message: "It comes out of your forecast.",
      choices: [{ label: "Delete", value: "fromToday", variant: "destructive" }],
    };
  }
  return {
    title,
    message:
      "It comes out of your forecast from today. Past payments stay in your balances and reports, unless you delete them too.",
    choices: [
      { label: "Delete from today", value: "fromToday", variant: "destructive" },
      { label: "Delete past payments too", value: "correctPast", variant: "secondary" },
    ],
  };
}

export function buildOrphanDialog(
  orphans: readonly OrphanedOccurrence[],
  today: IsoDate,
): ChoiceRequest<OrphanedOverrideAction> {
  const lines = orphans.slice(0, MAX_LISTED_ORPHANS).map(({ occurrence, replacement }) => {
    const oldDateText = formatDateFromToday(occurrence.scheduledDate, today);
    return replacement
      ? `${oldDateText} → ${formatDateFromToday(replacement.scheduledDate, today)}`
      : `${oldDateText} (no date to move to)`;
  });
  if (orphans.length > MAX_LISTED_ORPHANS) {
    lines.push(`and ${orphans.length - MAX_LISTED_ORPHANS} more`);
  }
  const dropChoice = { label: "Drop those changes", value: "drop", variant: "secondary" } as const;
  return {
    title: "What about your one-off changes?",
    message: `You changed payments on dates that the new schedule doesn't have.\n\n${lines.join("\n")}`,
    choices: orphans.some(({ replacement }) => replacement !== null)
      ? [{ label: "Move to the new dates", value: "move" }, dropChoice]
      : [dropChoice],
  };
}
