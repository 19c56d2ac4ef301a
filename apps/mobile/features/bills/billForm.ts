import {
  billFrequencySchema,
  billSchema,
  buildScheduleFields,
  buildScheduleValues,
  DEFAULT_CATEGORY,
  EMPTY_SCHEDULE_VALUES,
  END_DATE_ISSUE,
  formatCentsForInput,
  nameSchema,
  percentSchema,
  restoreSavedAnchor,
  scheduleValuesSchema,
  type IsoDate,
  type RecordFields,
} from "@paytide/shared";
import { z } from "zod";

import { integerTextSchema, positiveAmountTextSchema } from "@/components/forms/formSchemas";

const DEFAULT_SHARE_TEXT = "50";

const billValuesSchema = scheduleValuesSchema.extend({
  name: nameSchema,
  amount: positiveAmountTextSchema,
  frequency: billFrequencySchema,
  category: nameSchema,
  shared: z.boolean(),
  myShare: integerTextSchema.pipe(percentSchema),
});
export type BillFormValues = z.input<typeof billValuesSchema>;
export type BillFormFields = Omit<RecordFields<"bill">, "active" | "setAsideId">;

/** Parses the form's values into the fields of a bill record. */
export const billFormSchema = z
  .custom<BillFormValues>()
  .transform((values) => (values.shared ? values : { ...values, myShare: "100" }))
  .pipe(billValuesSchema)
  .transform(buildBillFields)
  .refine(({ endDate, nextDue }) => endDate === null || endDate >= nextDue, END_DATE_ISSUE);

export function buildBillFormValues(
  bill: RecordFields<"bill"> | undefined,
  today: IsoDate,
): BillFormValues {
  return {
    ...(bill ? buildScheduleValues(bill, today) : EMPTY_SCHEDULE_VALUES),
    name: bill?.name ?? "",
    amount: bill ? formatCentsForInput(bill.amount) : "",
    frequency: bill?.frequency ?? "monthly",
    category: bill?.category ?? DEFAULT_CATEGORY,
    shared: bill?.shared ?? false,
    myShare: bill?.shared ? String(bill.myShare) : DEFAULT_SHARE_TEXT,
  };
}

/** Parses for a preview, which needs no name or amount yet. Returns null for invalid values. */
export function parseBillDraft(values: BillFormValues): BillFormFields | null {
  return (
    billFormSchema.safeParse({ ...values, name: "Draft", amount: values.amount || "1" }).data ??
    null
  );
}

function buildBillFields(values: z.output<typeof billValuesSchema>): BillFormFields {
  const { anchorDate, ...scheduleFields } = buildScheduleFields(values, values.frequency);
  const terms = billSchema.parse({ ...values, ...scheduleFields, nextDue: anchorDate });
  const { active, setAsideId, ...fields } = restoreSavedAnchor(terms, values);
  return fields;
}
