import { getAnnualIncomeAmount, type SourceFields } from "@paytide/shared";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { useFormatAmount } from "@/components/ui";
import {
  describeAnnualAmount,
  SchedulePreview,
  useSourcePreview,
  type PreviewOptions,
  type SourcePreview,
} from "@/features/schedules";

import { hasPayAmount, parseIncomeDraft, type IncomeFormValues } from "./incomeForm";
import { RosterCalendar } from "./RosterCalendar";

export function ShiftPreview(options: PreviewOptions): ReactElement | null {
  const preview = useIncomePreview(options);
  return (
    preview && <RosterCalendar budgetData={preview.budgetData} startDate={options.effectiveDate} />
  );
}

/** The pays that saving the form would give, with leave and changed pays applied. */
export function PayPreview(options: PreviewOptions): ReactElement | null {
  const formatAmount = useFormatAmount();
  const { control } = useFormContext<IncomeFormValues>();
  const hasAmount = useWatch({ control, compute: hasPayAmount });
  const nextDate = useWatch({ control, name: "nextDate" });
  const preview = useIncomePreview(options);
  const source = preview?.budgetData.incomeSources[0];
  if (!preview || !source || nextDate === null) {
    return null;
  }

  const annualText = describeAnnualAmount(getAnnualIncomeAmount(source), formatAmount);
  return (
    <SchedulePreview
      hint={
        hasAmount && source.frequency !== "once" ? `About ${annualText}, take-home.` : undefined
      }
      occurrences={preview.occurrences}
      showAmounts={hasAmount}
    />
  );
}

function useIncomePreview({ sourceId, effectiveDate }: PreviewOptions): SourcePreview | null {
  const { control } = useFormContext<IncomeFormValues>();
  const draft = useWatch({
    control,
    compute: (values): SourceFields | null => {
      const fields = parseIncomeDraft(values);
      return fields && { recordType: "incomeSource", sourceId, fields };
    },
  });
  return useSourcePreview(draft, effectiveDate);
}
