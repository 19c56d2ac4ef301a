import {
  formatDateFromToday,
  listSettledSetAsides,
  planSetAsideRestart,
  type SettledSetAside,
} from "@paytide/shared";
import { useMemo, type ReactElement } from "react";

import { Button, useFormatAmount, usePagedItems } from "@/components/ui";
import { useBudgetData, useSaveChanges, useToday } from "@/store";

import { PromptCard } from "./PromptCard";
import { useSetClosed } from "./useSetClosed";

const INITIAL_PROMPT_COUNT = 3;

function RestartPrompt({ settled }: { settled: SettledSetAside }): ReactElement {
  const { setAside, bill, nextBill } = settled;
  const today = useToday();
  const formatAmount = useFormatAmount();
  const saveChanges = useSaveChanges();
  const setClosed = useSetClosed();
  const message = nextBill
    ? `The next one is ${formatAmount(nextBill.shareAmount)} on ${formatDateFromToday(nextBill.date, today)}. Start saving for it?`
    : "There isn't another one to save for.";

  return (
    <PromptCard
      icon="refresh"
      title={`${bill.status === "skipped" ? "Skipped" : "Paid"}: ${bill.name}`}
      message={message}
    >
      <Button
        fill
        variant="secondary"
        label="Close"
        accessibilityLabel={`Close ${setAside.name}`}
        onPress={() => setClosed(setAside, true)}
      />
      {nextBill && (
        <Button
          fill
          label="Restart"
          accessibilityLabel={`Restart ${setAside.name}`}
          onPress={() =>
            saveChanges(planSetAsideRestart(settled, nextBill), {
              successMessage: `${setAside.name} restarted`,
              canUndo: true,
            })
          }
        />
      )}
    </PromptCard>
  );
}

/** Offers to restart each set-aside whose bill has been paid or skipped. */
export function RestartPrompts(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const items = useMemo(() => listSettledSetAsides(budgetData, { today }), [budgetData, today]);
  const { visibleItems, showMoreButton } = usePagedItems(items, INITIAL_PROMPT_COUNT);
  return (
    <>
      {visibleItems.map((settled) => (
        <RestartPrompt key={settled.setAside.id} settled={settled} />
      ))}
      {showMoreButton}
    </>
  );
}
