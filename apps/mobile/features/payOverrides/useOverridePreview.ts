import { computeForecast, type IncomeEvent, type IsoDate } from "@paytide/shared";
import { useMemo } from "react";

import { useBudgetData, useToday } from "@/store";

import type { OverrideFormInput } from "./overrideForm";
import { getPreviewEndDate, previewPayOverride, type PayForecast } from "./overridePreview";

/** Returns the saved forecast and the one for the form's input. A keystroke recomputes only `after`. */
export function useOverridePreview(
  pay: IncomeEvent,
  { amount, date, isReceived }: Omit<OverrideFormInput, "note">,
  minEndDate?: IsoDate,
): { before: PayForecast; after: PayForecast } {
  const budgetData = useBudgetData();
  const today = useToday();
  const endDate = getPreviewEndDate([pay.date, date], today, minEndDate);

  const before = useMemo(
    () => ({ pay, days: computeForecast(budgetData, { today, endDate }).days }),
    [budgetData, pay, today, endDate],
  );
  const after = useMemo(
    () =>
      previewPayOverride(budgetData, { pay, input: { amount, date, isReceived }, today, endDate }),
    [budgetData, pay, amount, date, isReceived, today, endDate],
  );
  return { before, after };
}
