import type { SourceFields } from "@paytide/shared";
import type { ReactElement } from "react";
import { FormProvider, useWatch, type UseFormReturn } from "react-hook-form";

import { CATEGORY_OPTIONS, SelectField, TextField } from "@/components/forms";
import {
  DRAFT_SOURCE_ID,
  ScheduleOptionFields,
  SchedulePreview,
  useSourcePreview,
  type PreviewOptions,
} from "@/features/schedules";

import { parseBillDraft, type BillFormFields, type BillFormValues } from "./billForm";
import { BillPaymentFields } from "./BillPaymentFields";

interface BillFieldsProps extends Partial<PreviewOptions> {
  form: UseFormReturn<BillFormValues, unknown, BillFormFields>;
}

/** Every field of a bill, with a preview. It saves nothing. */
export function BillFields({
  form,
  sourceId = DRAFT_SOURCE_ID,
  effectiveDate,
}: BillFieldsProps): ReactElement {
  const { control } = form;
  const frequency = useWatch({ control, name: "frequency" });
  return (
    <FormProvider {...form}>
      <TextField control={control} name="name" label="Name" placeholder="Rent, power, rego…" />
      <BillPaymentFields control={control} />
      <SelectField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      {frequency !== "once" && <ScheduleOptionFields frequency={frequency} />}
      <BillPreview form={form} sourceId={sourceId} effectiveDate={effectiveDate} />
    </FormProvider>
  );
}

function BillPreview({
  form,
  sourceId,
  effectiveDate,
}: BillFieldsProps & PreviewOptions): ReactElement | null {
  const draft = useWatch({
    control: form.control,
    compute: (values): SourceFields | null => {
      const fields = parseBillDraft(values);
      return fields && { recordType: "bill", sourceId, fields };
    },
  });
  const amountText = useWatch({ control: form.control, name: "amount" });
  const preview = useSourcePreview(draft, effectiveDate);
  return (
    preview && <SchedulePreview occurrences={preview.occurrences} showAmounts={amountText !== ""} />
  );
}
