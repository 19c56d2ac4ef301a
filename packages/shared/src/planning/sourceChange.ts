import { toDayOfMonth } from "../calendar";
import type { BudgetData, RecordChange, RecordFields } from "../model";
import { pickChangedFields } from "./changedFields";

type BillFields = RecordFields<"bill">;
type IncomeFields = RecordFields<"incomeSource">;

export type SourceFields = { sourceId: string } & (
  | { recordType: "bill"; fields: Partial<BillFields> }
  | { recordType: "incomeSource"; fields: Partial<IncomeFields> }
);

/** Returns the change to the source's own record, with only the fields that differ. */
export function buildSourceChange(budgetData: BudgetData, input: SourceFields): RecordChange {
  const recordId = input.sourceId;
  if (input.recordType === "bill") {
    const bill = budgetData.bills.find(({ id }) => id === recordId);
    return {
      recordType: "bill",
      recordId,
      fields: bill ? diffBill(bill, input.fields) : input.fields,
    };
  }
  const source = budgetData.incomeSources.find(({ id }) => id === recordId);
  return {
    recordType: "incomeSource",
    recordId,
    fields: source ? diffIncomeSource(source, input.fields) : input.fields,
  };
}

export function isPauseChange({ fields }: RecordChange): boolean {
  return "active" in fields && fields.active === false;
}

function diffBill(bill: BillFields, fields: Partial<BillFields>): Partial<BillFields> {
  const isAnchorChanged = fields.nextDue !== undefined && fields.nextDue !== bill.nextDue;
  // The previous day of the month would overrule the new date.
  return pickChangedFields(bill, isAnchorChanged ? { dayOfMonth: null, ...fields } : fields);
}

function diffIncomeSource(
  source: IncomeFields,
  fields: Partial<IncomeFields>,
): Partial<IncomeFields> {
  if (fields.anchorDate === undefined || fields.anchorDate === source.anchorDate) {
    return pickChangedFields(source, fields);
  }
  const completedFields: Partial<IncomeFields> = { dayOfMonth: null, ...fields };
  // These two default to the anchor, but a new pay date must not move them.
  if (source.frequency === "roster") {
    completedFields.rosterStartDate ??= source.rosterStartDate ?? source.anchorDate;
  }
  if (
    (fields.frequency ?? source.frequency) === "twiceMonthly" &&
    fields.dayOfMonth === undefined
  ) {
    completedFields.dayOfMonth = source.dayOfMonth ?? toDayOfMonth(source.anchorDate);
  }
  return pickChangedFields(source, completedFields);
}
