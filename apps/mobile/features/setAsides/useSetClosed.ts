import { planSetAsideSave, type SetAside } from "@paytide/shared";

import { useBudgetData, useSaveChanges } from "@/store";

/** Returns a function that closes or reopens a set-aside, with Undo. */
export function useSetClosed(): (setAside: SetAside, isClosed: boolean) => Promise<boolean> {
  const budgetData = useBudgetData();
  const saveChanges = useSaveChanges();
  return ({ id, name }, isClosed) =>
    saveChanges(planSetAsideSave(budgetData, { setAsideId: id, fields: { isClosed } }), {
      successMessage: `${name} ${isClosed ? "closed" : "reopened"}`,
      canUndo: true,
    });
}
