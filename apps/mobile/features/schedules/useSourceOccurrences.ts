import { listSourceOccurrences, type SourceOccurrences } from "@paytide/shared";
import { useMemo } from "react";

import { useBudgetData, useToday } from "@/store";

export function useSourceOccurrences(sourceId: string): SourceOccurrences {
  const budgetData = useBudgetData();
  const today = useToday();
  return useMemo(
    () => listSourceOccurrences(budgetData, { sourceId, today }),
    [budgetData, sourceId, today],
  );
}
