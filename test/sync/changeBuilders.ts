import {
  formatTimestamp,
  type ApplyEditsRequest,
  type Edit,
  type RecordChange,
  type RecordFields,
} from "@paytide/shared";

import { TODAY } from "../builders";

export const RENT_FIELDS = {
  name: "Rent",
  amount: 30_000,
  frequency: "weekly",
  nextDue: "2027-01-14",
} as const;

export function buildRentChange(fields: Partial<RecordFields<"bill">>): RecordChange {
  return { recordType: "bill", recordId: "rent", fields };
}

export function buildExpenseChange(recordId: string, amount = 1_000): RecordChange {
  return { recordType: "transaction", recordId, fields: { date: TODAY, amount } };
}

export function buildTripChange(recordId = "trip", endOdo = 50_040): RecordChange {
  const fields = { logbookId: "logbook", date: TODAY, startOdo: 50_000, endOdo, business: false };
  return { recordType: "trip", recordId, fields };
}

export function buildLogbookChange(): RecordChange {
  const fields = { vehicleId: "ute", startDate: TODAY, endDate: "2027-04-04", startOdo: 50_000 };
  return { recordType: "logbook", recordId: "logbook", fields };
}

export type EditContent = Pick<Edit, "recordType" | "recordId" | "fields"> & Partial<Edit>;

/** Returns a request with one action per array in `actions`. Timestamps increase by edit. */
export function buildRequest(budgetId: string, actions: EditContent[][]): ApplyEditsRequest {
  let editCount = 0;
  function buildEdit(content: EditContent): Edit {
    editCount += 1;
    const timestamp = formatTimestamp(1_000 + editCount, "phone");
    return { id: `edit${editCount}`, budgetId, timestamp, ...content };
  }
  return {
    budgetId,
    actions: actions.map((edits, index) => ({ id: `action${index}`, edits: edits.map(buildEdit) })),
  };
}
