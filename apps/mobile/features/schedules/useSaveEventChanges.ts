import { findInclusionQuestion } from "@paytide/shared";

import { useChoiceDialog, useFormatAmount } from "@/components/ui";
import { useBudgetData, useSaveChanges, useToday } from "@/store";

import { buildInclusionDialog } from "./dialogs";

/**
 * `useSaveChanges` for changes that can add, move or settle an event. When one lands on the date of
 * an entered balance, it first asks whether that balance includes it. Cancelling resolves to false.
 */
export function useSaveEventChanges(): ReturnType<typeof useSaveChanges> {
  const budgetData = useBudgetData();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const requestChoice = useChoiceDialog();
  const formatAmount = useFormatAmount();

  return async (changes, options) => {
    const question = findInclusionQuestion(budgetData, { changes, today });
    const answeredChanges = question
      ? await requestChoice(buildInclusionDialog(question, today, formatAmount))
      : changes;
    return answeredChanges !== null && saveChanges(answeredChanges, options);
  };
}
