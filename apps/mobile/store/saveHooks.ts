import type { RecordChange, UserSettings } from "@paytide/shared";
import { useMemo } from "react";

import { triggerHaptic } from "@/services/haptics";
import { showToast } from "@/services/toast";

import type { SaveResult } from "./edits/SaveResult";
import { useBudgetAccess } from "./stateHooks";
import { useSyncEngine } from "./StoreProvider";

interface SaveOptions {
  successMessage?: string;
  canUndo?: boolean;
}

/** Resolves to true once the changes are stored on the device. It shows a failure itself. */
type SaveFunction<Changes> = (changes: Changes, options?: SaveOptions) => Promise<boolean>;

function addSaveFeedback<Changes extends object>(
  storeChanges: (changes: Changes) => Promise<SaveResult<Changes>>,
): SaveFunction<Changes> {
  return async function saveChanges(changes, { successMessage, canUndo } = {}) {
    const result = await storeChanges(changes);
    if (!result.ok) {
      showToast({ type: "error", message: result.userMessage });
      return false;
    }

    triggerHaptic("success");
    // The second tap of a double tap changes nothing, and must not replace the first tap's Undo.
    if (canUndo && Object.keys(result.undoChanges).length === 0) {
      return true;
    }
    if (canUndo) {
      const action = { label: "Undo", onPress: () => void saveChanges(result.undoChanges) };
      showToast({ type: "success", message: successMessage ?? "Saved", action });
    } else if (successMessage) {
      showToast({ type: "success", message: successMessage });
    }
    return true;
  };
}

/** Returns the function that saves one user action to the active budget. */
export function useSaveChanges(): SaveFunction<readonly RecordChange[]> {
  const engine = useSyncEngine();
  const { budgetId } = useBudgetAccess();
  return useMemo(
    () =>
      addSaveFeedback<readonly RecordChange[]>((changes) => engine.saveChanges(budgetId, changes)),
    [engine, budgetId],
  );
}

export function useSaveUserSettings(): SaveFunction<Partial<UserSettings>> {
  const engine = useSyncEngine();
  return useMemo(() => addSaveFeedback(engine.saveSettings), [engine]);
}
