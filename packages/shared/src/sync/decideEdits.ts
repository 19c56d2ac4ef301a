import { RECORD_SCHEMAS, type RecordType } from "../model";
import type {
  ActionResult,
  ApplyEditsRequest,
  ApplyEditsResponse,
  Edit,
} from "./applyEditsContract";
import { getBudgetAccess } from "./budgetAccess";
import { isRecordType, type BudgetHeader, type SyncRecord } from "./documents";
import { evaluateAction } from "./evaluateAction";
import { RecordOverlay, type RecordSource } from "./RecordOverlay";
import { RECORD_RULES } from "./recordRules";
import { EDIT_REFUSALS } from "./refusals";
import { isTimestampAhead } from "./timestamps";

interface ServerState {
  userId: string;
  header: BudgetHeader;
  /** Must hold the records that the edits name, and all records of `listRelatedTypes(edits)`. */
  records: RecordSource;
  now: Date;
}

interface EditDecision {
  response: ApplyEditsResponse;
  /** To be committed together with `header`. When it is empty, nothing is written. */
  changedRecords: SyncRecord[];
  header: BudgetHeader;
}

/** Returns the record types that the record rules list in order to judge `edits`. */
export function listRelatedTypes(edits: readonly Edit[]): RecordType[] {
  const editedTypes = edits.map(({ recordType }) => recordType).filter(isRecordType);
  return [...new Set(editedTypes.flatMap((type) => RECORD_RULES[type]?.relatedTypes ?? []))];
}

/** Decides an `applyEdits` request without any I/O. */
export function decideEdits(request: ApplyEditsRequest, state: ServerState): EditDecision {
  if (!state.header.memberIds.includes(state.userId)) {
    return refuseNonMember(request, state);
  }

  const serverTimeMs = state.now.getTime();
  const access = getBudgetAccess(state.header, state.userId, state.now);
  const records = new RecordOverlay(state.records);
  const results: ActionResult[] = [];
  const acceptedEdits: Edit[] = [];
  let header = state.header;
  let needsRestamp = false;

  for (const { id: actionId, edits } of request.actions) {
    // A later action can depend on a returned one, so it is returned too.
    needsRestamp ||= edits.some(({ timestamp }) => isTimestampAhead(timestamp, serverTimeMs));
    if (needsRestamp) {
      results.push({ actionId, status: "needsRestamp" });
      continue;
    }
    const baseRevision = edits[0]?.baseRevision;
    const evaluation = evaluateAction(edits, { access, records, counts: header, baseRevision });
    if (evaluation.ok) {
      header = assignRevisions(
        evaluation.changedRecords,
        { ...header, ...evaluation.counts },
        records,
      );
      acceptedEdits.push(...edits);
      results.push({ actionId, status: "accepted" });
    } else {
      results.push({ actionId, status: "refused", refusal: evaluation.refusal });
    }
  }

  const acceptedRecords = acceptedEdits.flatMap(
    ({ recordType, recordId }) => records.getRecord(recordType, recordId) ?? [],
  );
  const response = {
    results,
    records: [...new Set(acceptedRecords)],
    previousRevision: state.header.revision,
    revision: header.revision,
    serverTimeMs,
  };
  return { response, header, changedRecords: records.listChangedRecords() };
}

/**
 * Writes `changedRecords` to `overlay` and returns the updated header. Each record gets a revision
 * of its own, so that a page boundary cannot skip one.
 */
function assignRevisions(
  changedRecords: SyncRecord[],
  header: BudgetHeader,
  overlay: RecordOverlay,
): BudgetHeader {
  let { revision, name } = header;
  for (const record of changedRecords) {
    revision += 1;
    overlay.setRecord({ ...record, revision, createdRevision: record.createdRevision || revision });
    if (record.type === "budget") {
      name = RECORD_SCHEMAS.budget.shape.name.parse(record.fields.name);
    }
  }
  return { ...header, revision, name };
}

/** The response holds nothing of the budget, not even its revision. */
function refuseNonMember(request: ApplyEditsRequest, { header, now }: ServerState): EditDecision {
  const results = request.actions.map(({ id }): ActionResult => ({
    actionId: id,
    status: "refused",
    refusal: EDIT_REFUSALS.notMember,
  }));
  const response = {
    results,
    records: [],
    previousRevision: 0,
    revision: 0,
    serverTimeMs: now.getTime(),
  };
  return { response, header, changedRecords: [] };
}
