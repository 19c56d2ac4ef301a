import {
  listSourceOccurrences,
  previewSourceSave,
  type BudgetData,
  type IsoDate,
  type Occurrence,
  type SourceFields,
} from "@paytide/shared";
import { useMemo } from "react";

import { useBudgetData, useToday } from "@/store";

/** The id under which a form previews a source that is not saved yet. */
export const DRAFT_SOURCE_ID = "draft";

const PREVIEW_COUNT = 3;

export interface PreviewOptions {
  /** The saved source that the form edits, whose history and one-off changes the preview keeps. */
  sourceId: string;
  /** When the change starts. Defaults to today. */
  effectiveDate?: IsoDate;
}

export interface SourcePreview {
  /** Holds no other bill or income source. */
  budgetData: BudgetData;
  occurrences: Occurrence[];
}

/** Returns what saving `source` would schedule. Pass null while the form is incomplete. */
export function useSourcePreview(
  source: SourceFields | null,
  effectiveDate?: IsoDate,
): SourcePreview | null {
  const savedData = useBudgetData();
  const currentDate = useToday();
  const today = effectiveDate ?? currentDate;

  return useMemo(() => {
    if (source === null) {
      return null;
    }
    const budgetData = previewSourceSave(savedData, source, today);
    const { upcoming } = listSourceOccurrences(budgetData, { sourceId: source.sourceId, today });
    return { budgetData, occurrences: upcoming.slice(0, PREVIEW_COUNT) };
  }, [savedData, source, today]);
}
