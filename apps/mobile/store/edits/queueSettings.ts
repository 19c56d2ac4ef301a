import {
  createEditTimestamp,
  listChangedFields,
  omitUndefinedFields,
  pickFields,
  userSettingsSchema,
  type UserSettings,
} from "@paytide/shared";

import type { SessionContext } from "../EngineDependencies";
import { getEditClock } from "./editClock";
import type { SaveResult } from "./SaveResult";

/** Stores the changed user settings for sending. Throws a `ZodError` for an invalid value. */
export async function queueSettings(
  context: SessionContext,
  changes: Partial<UserSettings>,
): Promise<SaveResult<Partial<UserSettings>>> {
  const { database, createId } = context;
  const settings = database.getSettings();
  const previousValues = userSettingsSchema.parse(settings.fields);
  const nextValues = userSettingsSchema.parse({
    ...previousValues,
    ...omitUndefinedFields(changes),
  });
  const changedNames = listChangedFields(previousValues, nextValues);

  if (changedNames.length > 0) {
    const fields = pickFields(nextValues, changedNames);
    const edit = {
      id: createId(),
      budgetId: database.userId,
      recordType: "userSettings",
      recordId: database.userId,
      fields,
      timestamp: createEditTimestamp(fields, settings, getEditClock(context)),
    };
    await database.queue.addAction({ id: createId(), budgetId: null, edits: [edit] });
  }
  return { ok: true, undoChanges: pickFields(previousValues, changedNames) };
}
