import {
  centsSchema,
  findBillEvent,
  formatCentsForInput,
  getOccurrenceId,
  idSchema,
  isoDateSchema,
  listNextBills,
  nameSchema,
  type BillEvent,
  type BudgetData,
  type IsoDate,
  type SetAside,
  type SetAsideState,
} from "@paytide/shared";
import { z } from "zod";

import { optionalAmountTextSchema, positiveAmountTextSchema } from "@/components/forms/formSchemas";

const savedLocationSchema = z.enum(["thisAccount", "otherAccount", "both"]);
type SavedLocation = z.infer<typeof savedLocationSchema>;

export const SAVED_LOCATION_OPTIONS: { value: SavedLocation; label: string }[] = [
  { value: "thisAccount", label: "This account" },
  { value: "otherAccount", label: "Another account" },
  { value: "both", label: "Both" },
];

export const setAsideFormSchema = z
  .object({
    name: nameSchema,
    target: positiveAmountTextSchema,
    billId: idSchema.nullable(),
    dueDate: z.string().nullable().pipe(isoDateSchema),
    saved: optionalAmountTextSchema,
    savedLocation: savedLocationSchema.nullable(),
    /** Parsed only for "both", since the field is hidden otherwise. */
    savedInAccount: z.string(),
  })
  .transform(({ savedLocation, savedInAccount, ...fields }, context) => {
    function rejectField(name: string, message: string): never {
      context.addIssue({ code: "custom", path: [name], message });
      return z.NEVER;
    }

    if (fields.saved > fields.target) {
      return rejectField("saved", "That's more than the target.");
    }
    if (fields.saved === 0 || savedLocation === "otherAccount") {
      return { ...fields, savedInAccountAmount: 0 };
    }
    if (savedLocation === "thisAccount") {
      return { ...fields, savedInAccountAmount: fields.saved };
    }
    if (savedLocation === null) {
      return rejectField("savedLocation", "Choose where this money is kept.");
    }
    const { data: savedInAccountAmount, error } =
      positiveAmountTextSchema.safeParse(savedInAccount);
    if (error) {
      return rejectField("savedInAccount", z.flattenError(error).formErrors.join(" "));
    }
    return savedInAccountAmount > fields.saved
      ? rejectField("savedInAccount", "That's more than you've saved so far.")
      : { ...fields, savedInAccountAmount };
  });

export type SetAsideFormValues = z.input<typeof setAsideFormSchema>;
export type SetAsideFormOutput = z.output<typeof setAsideFormSchema>;

/** Route parameters can come from a link, so an invalid one is ignored. */
const prefillSchema = z.object({
  name: nameSchema.optional().catch(undefined),
  target: z.coerce.number().pipe(centsSchema.min(1)).optional().catch(undefined),
  dueDate: isoDateSchema.optional().catch(undefined),
  billId: idSchema.optional().catch(undefined),
});

/** Returns the values of a new set-aside. A linked bill supplies what `params` leaves out. */
export function getNewFormValues(
  budgetData: BudgetData,
  { params, today }: { params: object; today: IsoDate },
): SetAsideFormValues {
  const prefill = prefillSchema.parse(params);
  const bill = findPrefilledBill(budgetData, prefill, today);
  const target = prefill.target ?? bill?.shareAmount;
  return {
    name: prefill.name ?? bill?.name ?? "",
    target: target === undefined ? "" : formatCentsForInput(target),
    billId: bill?.sourceId ?? null,
    dueDate: bill?.unadjustedDate ?? prefill.dueDate ?? null,
    saved: "",
    savedLocation: null,
    savedInAccount: "",
  };
}

export function getEditFormValues({ setAside, bill }: SetAsideState): SetAsideFormValues {
  return {
    name: setAside.name,
    target: formatCentsForInput(setAside.target),
    billId: bill?.sourceId ?? null,
    dueDate: setAside.dueDate,
    saved: formatCentsForInput(setAside.saved),
    savedLocation: getSavedLocation(setAside),
    savedInAccount: formatCentsForInput(setAside.savedInAccountAmount),
  };
}

/** Returns the occurrence of `billId` whose unadjusted date is `dueDate`. */
export function findBillOccurrence(
  budgetData: BudgetData,
  { billId, dueDate }: { billId?: string | null; dueDate?: IsoDate | null },
  today: IsoDate,
): BillEvent | undefined {
  if (!billId || !dueDate) {
    return undefined;
  }
  const occurrenceId = getOccurrenceId(billId, dueDate);
  return findBillEvent(budgetData, { today, occurrenceId }) ?? undefined;
}

function findPrefilledBill(
  budgetData: BudgetData,
  prefill: z.infer<typeof prefillSchema>,
  today: IsoDate,
): BillEvent | undefined {
  if (!prefill.billId) {
    return undefined;
  }
  return (
    findBillOccurrence(budgetData, prefill, today) ??
    listNextBills(budgetData, { today }).find(({ sourceId }) => sourceId === prefill.billId)
  );
}

function getSavedLocation({ saved, savedInAccountAmount }: SetAside): SavedLocation | null {
  if (saved === 0) {
    return null;
  }
  if (savedInAccountAmount === 0) {
    return "otherAccount";
  }
  return savedInAccountAmount === saved ? "thisAccount" : "both";
}
