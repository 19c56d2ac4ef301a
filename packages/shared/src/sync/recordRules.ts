import type { RefusalDetails } from "../api";
import type { BudgetRecord, RecordType } from "../model";
import { formatInteger } from "../money";

/** Lists the live records of a type as they would be after the action. */
export type RecordLister = <Type extends RecordType>(type: Type) => BudgetRecord<Type>[];

export interface RecordRule<Type extends RecordType = RecordType> {
  /** The types that `findRefusal` lists. The server reads them in the same transaction. */
  relatedTypes: RecordType[];
  findRefusal(record: BudgetRecord<Type>, listRecords: RecordLister): RefusalDetails | null;
}

/**
 * Rules across fields or records, which a field's schema cannot express. The phone and the server
 * both run them on each live record that an action changes.
 */
export const RECORD_RULES: { [Type in RecordType]?: RecordRule<Type> } = {
  trip: { relatedTypes: [], findRefusal: findTripRefusal },
};

function findTripRefusal(trip: BudgetRecord<"trip">): RefusalDetails | null {
  if (trip.endOdo > trip.startOdo) {
    return null;
  }
  return {
    reason: "invalidTrip",
    userMessage: `The end reading needs to be higher than the start (${formatInteger(trip.startOdo)} km).`,
  };
}
