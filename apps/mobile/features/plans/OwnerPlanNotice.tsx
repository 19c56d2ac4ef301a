import { TIER_LABELS } from "@paytide/shared";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import { useBudgetAccess, useBudgetData } from "@/store";

/** What a partner sees in place of the prices. */
export function OwnerPlanNotice(): ReactElement {
  const { name } = useBudgetData().budget;
  const { tier } = useBudgetAccess();
  return (
    <Notice
      tone="accent"
      icon="users"
      title="The owner manages this plan"
      message={`“${name}” is on ${TIER_LABELS[tier]}. Only its owner can change that, and you pay nothing.`}
    />
  );
}
