import { DAY_MS, FUNCTIONS_REGION, isLiveRecord, syncRecordSchema } from "@paytide/shared";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { BackendDependencies } from "../BackendDependencies";
import { getBudgetReference, getRecordsCollection } from "../database/references";

const SCHEDULE_OPTIONS = {
  // Monthly, because a run reads every transaction of each budget that has files.
  schedule: "0 3 1 * *",
  timeZone: "Australia/Sydney",
  region: FUNCTIONS_REGION,
  timeoutSeconds: 1800,
};

/** Lets an offline phone send the record of a file that it uploaded, or an Undo of a deletion. */
const RETENTION_MS = 60 * DAY_MS;

type MediaDependencies = Pick<BackendDependencies, "firestore" | "getNow">;

/** Removes each file of `budgetId` that is older than the retention period and has no record. */
export async function removeUnusedBudgetMedia(
  { firestore, getNow }: MediaDependencies,
  budgetId: string,
): Promise<void> {
  function isRecent({ updateTime }: QueryDocumentSnapshot): boolean {
    return getNow().getTime() - updateTime.toMillis() < RETENTION_MS;
  }

  const files = await getBudgetReference(firestore, budgetId).collection("media").select().get();
  const oldFiles = files.docs.filter((file) => !isRecent(file));
  if (oldFiles.length === 0) {
    return;
  }

  const records = await getRecordsCollection(firestore, budgetId)
    .where("type", "in", ["transaction", "report"])
    .get();
  const usedPaths = new Set<unknown>();
  for (const snapshot of records.docs) {
    const record = syncRecordSchema.parse(snapshot.data());
    if (isLiveRecord(record) || isRecent(snapshot)) {
      usedPaths.add(record.fields.receiptPath ?? record.fields.pdfPath);
    }
  }

  const unusedFiles = oldFiles.filter((file) => !usedPaths.has(file.ref.path));
  await Promise.all(unusedFiles.map((file) => file.ref.delete()));
}

/** A phone can remove only its user's own uploads, so a record that a partner deletes can leave a file. */
export function createRemoveUnusedMedia(dependencies: MediaDependencies): ScheduleFunction {
  return onSchedule(SCHEDULE_OPTIONS, async () => {
    for (const { id } of await dependencies.firestore.collection("budgets").listDocuments()) {
      await removeUnusedBudgetMedia(dependencies, id).catch((error: unknown) =>
        logger.error(`Media removal for budgetId ${id} failed`, error),
      );
    }
  });
}
