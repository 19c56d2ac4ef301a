import {
  listSourceOccurrences,
  previewSourceSave,
  type BudgetData,
  type Occurrence,
  type SourceFields,
} from "@paytide/shared";
import { useDeferredValue, useMemo } from "react";

import { useBudgetData, useToday } from "@/store";

/** The id under which a form previews a source that is not saved yet. */
export const DRAFT_SOURCE_ID = "draft";

const PREVIEW_COUNT = 3;

export interface SourcePreview {
  /** Holds no other bill or income source. */
  budgetData: BudgetData;
  occurrences: Occurrence[];
}

/** Returns what saving `draft` would schedule. Pass null while the form is incomplete. */
export function useSourcePreview(draft: SourceFields | null): SourcePreview | null {
  const savedData = useBudgetData();
  const today = useToday();
  const source = useDeferredValue(draft);

  return useMemo(() => {
    if (source === null) {
      return null;
    }
    const budgetData = previewSourceSave(savedData, source, today);
    const { upcoming } = listSourceOccurrences(budgetData, { sourceId: source.sourceId, today });
    return { budgetData, occurrences: upcoming.slice(0, PREVIEW_COUNT) };
  }, [savedData, source, today]);
}
