import type { RefusalDetails } from "../api";
import {
  findLogbookViolation,
  findOtherActiveLogbook,
  findTripFieldViolation,
  findTripOrderViolation,
  findTripPeriodViolation,
  listLogbookTrips,
  resolveDuplicateLogbook,
  type RuleViolation,
} from "../logbook";
import type { BudgetRecord, Logbook, RecordFields, RecordType, Trip } from "../model";
import { EDIT_REFUSALS } from "./refusals";

export interface RuleContext {
  /** Lists the live records of a type as they would be after the action. */
  listRecords: <Type extends RecordType>(type: Type) => BudgetRecord<Type>[];
  /** True when the record changed after the action's `baseRevision`. Always false on the phone. */
  isConcurrent: (type: RecordType, id: string) => boolean;
}

export interface RecordRule<Type extends RecordType = RecordType> {
  /** The types that the rule lists. The server reads them in the same transaction. */
  relatedTypes: RecordType[];
  findRefusal(record: BudgetRecord<Type>, context: RuleContext): RefusalDetails | null;
  /** Returns the fields of an accepted record to overwrite because of a concurrent change. */
  resolveConflict?(
    record: BudgetRecord<Type>,
    context: RuleContext,
  ): Partial<RecordFields<Type>> | null;
}

/**
 * Rules across fields or records, which a field's schema cannot express. The phone and the server
 * both run them on each live record that an action changes. A conflict with a concurrent record is
 * never refused, because that would discard what a user entered offline.
 */
export const RECORD_RULES: { [Type in RecordType]?: RecordRule<Type> } = {
  trip: { relatedTypes: ["logbook", "trip"], findRefusal: findTripRefusal },
  logbook: {
    relatedTypes: ["logbook", "trip"],
    findRefusal: findLogbookRefusal,
    resolveConflict: (logbook, { listRecords }) =>
      resolveDuplicateLogbook(logbook, listRecords("logbook")),
  },
};

/** Lists the trips of a logbook that the editing device had seen in their current state. */
function listKnownTrips(logbookId: string, { listRecords, isConcurrent }: RuleContext): Trip[] {
  const records = { logbooks: listRecords("logbook"), trips: listRecords("trip") };
  return listLogbookTrips(records, logbookId).filter(({ id }) => !isConcurrent("trip", id));
}

function findTripRefusal(trip: Trip, context: RuleContext): RefusalDetails | null {
  const violation = findTripFieldViolation(trip) ?? findKnownConflict(trip, context);
  return violation && { reason: "invalidTrip", userMessage: violation.message };
}

function findKnownConflict(trip: Trip, context: RuleContext): RuleViolation | null {
  if (context.isConcurrent("trip", trip.id) || context.isConcurrent("logbook", trip.logbookId)) {
    return null;
  }
  const logbook = context.listRecords("logbook").find(({ id }) => id === trip.logbookId);
  if (!logbook) {
    return { field: "logbookId", message: "This trip's logbook has been deleted." };
  }
  return (
    findTripPeriodViolation(trip, logbook) ??
    findTripOrderViolation(trip, listKnownTrips(logbook.id, context))
  );
}

function findLogbookRefusal(logbook: Logbook, context: RuleContext): RefusalDetails | null {
  const { listRecords, isConcurrent } = context;
  const otherLogbook = findOtherActiveLogbook(logbook, listRecords("logbook"));
  if (otherLogbook && !isConcurrent("logbook", otherLogbook.id)) {
    return EDIT_REFUSALS.logbookAlreadyActive;
  }
  const mustEncloseTrips = logbook.status !== "abandoned" && !isConcurrent("logbook", logbook.id);
  const trips = mustEncloseTrips ? listKnownTrips(logbook.id, context) : [];
  const violation = findLogbookViolation(logbook, trips);
  return violation && { reason: "invalidLogbook", userMessage: violation.message };
}
