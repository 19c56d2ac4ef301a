import { describeLaterShortfall, planShortfallSetAside, type SafeToSpend } from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";

import { Notice, useFormatAmount } from "@/components/ui";
import { createRecordId, useBudgetData, useSaveChanges, useToday } from "@/store";

import { preventDateWrap } from "./meterDisplay";

/** Warns that part of today's amount is needed after payday, and sets it aside in one tap. */
export function LaterShortfallNotice({ safeToSpend }: { safeToSpend: SafeToSpend }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const saveChanges = useSaveChanges();
  // Planned once for each state of the budget, so that a double tap saves the same record.
  const changes = useMemo(
    () => planShortfallSetAside(budgetData, { safeToSpend, setAsideId: createRecordId(), today }),
    [budgetData, safeToSpend, today],
  );
  const successMessage = `${formatAmount(safeToSpend.laterShortfallAmount)} set aside`;

  return (
    <Notice
      tone="amber"
      message={preventDateWrap(describeLaterShortfall(safeToSpend, today, formatAmount))}
      action={
        changes.length > 0
          ? {
              label: "Set aside",
              onPress: () => saveChanges(changes, { successMessage, canUndo: true }),
            }
          : { label: "See why", onPress: () => router.navigate("/forecast") }
      }
    />
  );
}
