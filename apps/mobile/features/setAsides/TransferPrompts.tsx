import {
  formatDate,
  listDueTransfers,
  planSetAsideTransfer,
  type SetAsideState,
} from "@paytide/shared";
import { useMemo, useState, type ReactElement } from "react";

import { Button, useFormatAmount, usePagedItems } from "@/components/ui";
import { useSaveEventChanges } from "@/features/schedules";
import { createRecordId, useBudgetData, useToday } from "@/store";

import { PromptCard } from "./PromptCard";

const INITIAL_PROMPT_COUNT = 3;

function TransferPrompt({ state }: { state: SetAsideState }): ReactElement {
  const today = useToday();
  const formatAmount = useFormatAmount();
  const saveEventChanges = useSaveEventChanges();
  // One id for the prompt's lifetime, so that a double tap records one transfer.
  const [transactionId] = useState(createRecordId);
  const amountText = formatAmount(state.savedElsewhereAmount, { hideZeroCents: true });
  const dueText = state.dueDate === today ? "today" : `on ${formatDate(state.dueDate)}`;

  return (
    <PromptCard
      icon="exchange"
      title={`Move ${amountText} into this account`}
      message={`${state.setAside.name} is due ${dueText}, and that money is still in your other account.`}
    >
      <Button
        fill
        label="I've moved it"
        onPress={() =>
          saveEventChanges(planSetAsideTransfer(state, { transactionId, today }), {
            successMessage: `${amountText} transfer recorded`,
            canUndo: true,
          })
        }
      />
    </PromptCard>
  );
}

/** Asks for the money that is kept in another account, shortly before its bill is due. */
export function TransferPrompts(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const states = useMemo(() => listDueTransfers(budgetData, { today }), [budgetData, today]);
  const { visibleItems, showMoreButton } = usePagedItems(states, INITIAL_PROMPT_COUNT);
  return (
    <>
      {visibleItems.map((state) => (
        <TransferPrompt key={state.setAside.id} state={state} />
      ))}
      {showMoreButton}
    </>
  );
}
