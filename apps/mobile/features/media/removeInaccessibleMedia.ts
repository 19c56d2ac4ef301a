import type { MediaStore } from "@/services/media/MediaStore";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import { listStoredBudgetIds } from "@/store";

/**
 * Removes the device files of each budget whose records have left the device, as after a sign-out
 * or a revocation. An expired sign-in keeps its records, and so keeps its pending uploads too.
 */
export async function removeInaccessibleMedia(
  storage: KeyValueStorage,
  mediaStore: MediaStore,
): Promise<void> {
  const localBudgetIds = mediaStore.listLocalBudgetIds();
  if (localBudgetIds.length === 0) {
    return;
  }
  const storedBudgetIds = listStoredBudgetIds(await storage.listKeys(""));
  localBudgetIds
    .filter((budgetId) => !storedBudgetIds.includes(budgetId))
    .forEach((budgetId) => mediaStore.removeLocalFiles(budgetId));
}
