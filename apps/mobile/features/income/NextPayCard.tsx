import { planPayOverride, type IncomeEvent } from "@paytide/shared";
import type { ReactElement } from "react";

import { Button, Notice } from "@/components/ui";
import { NextOccurrenceCard, useSaveEventChanges } from "@/features/schedules";
import { useBudgetData, useToday } from "@/store";

export function NextPayCard({
  pay,
  onChange,
}: {
  pay: IncomeEvent;
  onChange: () => void;
}): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const saveChanges = useSaveEventChanges();
  const isOneOff = pay.frequency === "once";

  async function markReceived(): Promise<void> {
    const changes = planPayOverride(budgetData, { pay, today, isReceived: true, date: today });
    await saveChanges(changes, { successMessage: `${pay.name} received`, canUndo: true });
  }

  return (
    <NextOccurrenceCard label={isOneOff ? "Expected" : "Next pay"} occurrence={pay}>
      {pay.status === "late" && (
        <Notice
          tone="amber"
          message="This isn't counted until you mark it received or give it a later date."
        />
      )}
      {isOneOff && <Button icon="check" label="Received today" onPress={markReceived} />}
      <Button
        variant="outline"
        label={isOneOff ? "Change date or amount" : "Change this pay"}
        onPress={onChange}
      />
    </NextOccurrenceCard>
  );
}
