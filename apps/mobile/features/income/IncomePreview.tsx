import { getAnnualIncomeAmount, type SourceFields } from "@paytide/shared";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { useFormatAmount } from "@/components/ui";
import { describeAnnualAmount, SchedulePreview, useSourcePreview } from "@/features/schedules";

import { parseIncomeDraft, type IncomeFormValues } from "./incomeForm";
import { RosterCalendar } from "./RosterCalendar";

/** The shifts and pays that saving the form would give, with leave and changed pays applied. */
export function IncomePreview({ sourceId }: { sourceId: string }): ReactElement | null {
  const formatAmount = useFormatAmount();
  const { control } = useFormContext<IncomeFormValues>();
  const draft = useWatch({
    control,
    compute: (values): SourceFields | null => {
      const fields = parseIncomeDraft(values);
      return fields && { recordType: "incomeSource", sourceId, fields };
    },
  });
  const preview = useSourcePreview(draft);
  const source = preview?.budgetData.incomeSources[0];
  if (!preview || !source) {
    return null;
  }

  const annualText = describeAnnualAmount(getAnnualIncomeAmount(source), formatAmount);
  return (
    <>
      {source.frequency === "roster" && <RosterCalendar budgetData={preview.budgetData} />}
      <SchedulePreview
        label="Coming up"
        hint={source.frequency === "once" ? undefined : `About ${annualText}, take-home.`}
        occurrences={preview.occurrences}
      />
    </>
  );
}
