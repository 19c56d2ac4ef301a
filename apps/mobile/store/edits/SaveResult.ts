import { EDIT_REFUSALS, type RecordChange } from "@paytide/shared";
import { ZodError } from "zod";

import { StorageWriteError } from "../local/storedValues";
import { MESSAGES } from "../messages";

export type SaveResult<Undo = RecordChange[]> =
  { ok: true; undoChanges: Undo } | { ok: false; userMessage: string };

export function describeSaveError(error: unknown): string {
  if (error instanceof ZodError) {
    // The schemas' messages for users are full sentences. Zod's default messages have no full stop.
    const userIssue = error.issues.find(({ message }) => message.endsWith("."));
    return userIssue?.message ?? EDIT_REFUSALS.invalidRecord.userMessage;
  }
  if (error instanceof StorageWriteError) {
    return MESSAGES.saveFailedOnFullDisk;
  }
  console.error("Save failed with an unexpected error", error);
  return MESSAGES.saveFailed;
}
