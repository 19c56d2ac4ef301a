import {
  buildDeleteChange,
  incomeSourceSchema,
  type BudgetData,
  type IncomeTerms,
  type RecordChange,
  type ScheduleVersion,
} from "../model";
import { pickChangedFields } from "./changedFields";
import { listVersions } from "./sourceHistory";

/** A correction of dates applies only to the current terms: earlier terms had dates of their own. */
const RETROACTIVE_FIELDS = ["name", "category", "amount", "shared", "myShare", "ratePerShift"];

/** Applies `change` to the earlier terms of its source. */
export function planPastCorrection(budgetData: BudgetData, change: RecordChange): RecordChange[] {
  const versions = listVersions(budgetData, change.recordId);
  if (change.fields.isDeleted) {
    return versions.map(({ id }) => buildDeleteChange("scheduleVersion", id));
  }
  const incomeSource = budgetData.incomeSources.find(({ id }) => id === change.recordId);
  const retroactiveFields = Object.fromEntries(
    Object.entries(change.fields).filter(([name]) => RETROACTIVE_FIELDS.includes(name)),
  );
  return versions.flatMap((version) => {
    const correctedFields =
      incomeSource && change.recordType === "incomeSource"
        ? { ...retroactiveFields, ...pickRosterCorrections(version, incomeSource, change.fields) }
        : retroactiveFields;
    if (Object.keys(correctedFields).length === 0) {
      return [];
    }
    const fields = { ...version.fields, ...correctedFields };
    return [{ recordType: "scheduleVersion", recordId: version.id, fields: { fields } }];
  });
}

/** A version keeps its own pattern, and a first shift date that belongs to an earlier job. */
function pickRosterCorrections(
  version: ScheduleVersion,
  currentTerms: IncomeTerms,
  { firstShiftDate, extraRosterBlocks }: Partial<IncomeTerms>,
): Partial<IncomeTerms> {
  const terms = incomeSourceSchema.safeParse(version.fields).data;
  if (terms?.frequency !== "roster") {
    return {};
  }
  return pickChangedFields(terms, {
    firstShiftDate:
      terms.firstShiftDate === currentTerms.firstShiftDate ? firstShiftDate : undefined,
    extraRosterBlocks: terms.extraRosterBlocks.map((block, index) => {
      const newRate = extraRosterBlocks?.[index]?.ratePerShift;
      const oldRate = currentTerms.extraRosterBlocks[index]?.ratePerShift;
      return newRate === undefined || newRate === oldRate
        ? block
        : { ...block, ratePerShift: newRate };
    }),
  });
}
