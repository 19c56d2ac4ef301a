import { mergeEdit, mergeRecord, type UserProfile } from "@paytide/shared";

import { saveServerTime } from "../edits/editClock";
import type { SessionContext } from "../EngineDependencies";
import { DEFAULT_PROFILE, type LocalDatabase } from "../local/LocalDatabase";
import { restampActions } from "./restampActions";

/** Merges the settings, because a listener's value and a write's result can arrive in either order. */
export function saveProfile(database: LocalDatabase, profile: UserProfile): Promise<void> {
  const settings = mergeRecord(profile.settings, database.getConfirmedSettings());
  return database.saveAccount({ profile: { ...profile, settings } });
}

/** Sends all queued edits of the user's settings in one write. */
export async function pushSettings(context: SessionContext): Promise<void> {
  const { database, syncTransport } = context;
  if (database.queue.listPendingActions(null).length === 0) {
    return;
  }

  // The rules deny a timestamp that is too far ahead, but cannot report the server's time.
  const { serverTimeMs } = await syncTransport.applyEdits({
    budgetId: database.userId,
    actions: [],
  });
  const actions = await database.runUpdate(async () => {
    await saveServerTime(context, serverTimeMs);
    await restampActions(context, null, () => database.getConfirmedSettings());
    return database.queue.listPendingActions(null);
  });

  const changes = actions.flatMap(({ edits }) => edits).reduce(mergeEdit, DEFAULT_PROFILE.settings);
  const settings = await syncTransport.mergeSettings(database.userId, changes);
  await database.runUpdate(async () => {
    await saveProfile(database, { ...(database.account.profile ?? DEFAULT_PROFILE), settings });
    await database.queue.removeActions(actions);
  });
}
