import type { RecordFields, RecordType } from "../model";

type FieldName<Type extends RecordType> = keyof RecordFields<Type> & string;

/** Fields that are valid only as a set. A change to one sends them all, so a merge cannot mix them. */
export const FIELD_GROUPS: { [Type in RecordType]?: FieldName<Type>[][] } = {
  budget: [["startingBalance", "balanceDate"]],
  balanceSnapshot: [["date", "balance"]],
  incomeSource: [
    [
      "frequency",
      "anchorDate",
      "dayOfMonth",
      "secondDayOfMonth",
      "businessDayAdjustment",
      "rosterOnDays",
      "rosterOffDays",
      "ratePerShift",
      "extraRosterBlocks",
      "rosterStartDate",
      "payFrequency",
      "payLagDays",
    ],
  ],
  bill: [
    ["frequency", "nextDue", "dayOfMonth", "businessDayAdjustment"],
    ["shared", "myShare"],
  ],
  payOverride: [["isReceived", "actualDate"]],
  billOverride: [["status", "actualDate"]],
  setAside: [
    ["saved", "savedInAccountAmount"],
    ["billId", "dueDate"],
  ],
  leavePeriod: [
    ["start", "end"],
    ["kind", "paidPct"],
  ],
  report: [["fromCycle", "toCycle"]],
  logbook: [
    ["startDate", "endDate"],
    ["status", "endOdo"],
  ],
  trip: [
    ["date", "endDate"],
    ["startOdo", "endOdo"],
    ["business", "purpose"],
  ],
};

/** Overrides are never deleted. A reset keeps these fields and writes the defaults of the rest. */
export const OVERRIDE_KEY_FIELDS: { [Type in RecordType]?: FieldName<Type>[] } = {
  payOverride: ["incomeSourceId", "payDate"],
  billOverride: ["billId", "dueDate"],
};

/** Types whose id derives from their fields, so that saving a deleted id creates the record anew. */
export const NATURAL_KEY_TYPES: readonly string[] = ["categoryCap", "scheduleVersion"];

/** Types that only a budget with the "logbook" feature can change. */
export const LOGBOOK_TYPES: readonly string[] = ["logbook", "trip"];
