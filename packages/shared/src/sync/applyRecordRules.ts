import type { RefusalDetails } from "../api";
import { createEditTimestamp } from "./buildEdits";
import { isRecordType } from "./documents";
import { mergeEdit } from "./mergeRecord";
import type { RecordOverlay } from "./RecordOverlay";
import { RECORD_RULES, type RecordRule, type RuleContext } from "./recordRules";

/** Stamps a resolution just after the values that it replaces, so that any later edit still wins. */
const RESOLUTION_CLOCK = { nowMs: 0, deviceId: "server" };

/** Returns the first refusal among the changed records, and writes resolved conflicts to `overlay`. */
export function applyRecordRules(
  overlay: RecordOverlay,
  baseRevision = Infinity,
): RefusalDetails | null {
  const context: RuleContext = {
    listRecords: overlay.listRecords.bind(overlay) as RuleContext["listRecords"],
    isConcurrent: (type, id) => (overlay.getRecord(type, id)?.revision ?? 0) > baseRevision,
  };
  for (const type of Object.keys(RECORD_RULES).filter(isRecordType)) {
    const rule = RECORD_RULES[type] as RecordRule;
    for (const liveRecord of overlay.listChangedLiveRecords(type)) {
      const refusal = rule.findRefusal(liveRecord, context);
      if (refusal) {
        return refusal;
      }
      const fields = rule.resolveConflict?.(liveRecord, context);
      const record = overlay.getRecord(type, liveRecord.id);
      if (fields && record) {
        const timestamp = createEditTimestamp(fields, record, RESOLUTION_CLOCK);
        overlay.setRecord(mergeEdit(record, { fields, timestamp }));
      }
    }
  }
  return null;
}
