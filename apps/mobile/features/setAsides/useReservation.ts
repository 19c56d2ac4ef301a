import { planReservation, type Cents, type SetAside } from "@paytide/shared";
import { useCallback, useState } from "react";

import { useFormatAmount } from "@/components/ui";
import { triggerHaptic } from "@/services/haptics";
import { useSaveChanges } from "@/store";

export const STEP_AMOUNT = 2_000;

export interface Reservation {
  setAside: SetAside;
  /** The amount to display: `setAside.saved`, unless a drag or a save is in progress. */
  amount: Cents;
  addAmount: (difference: Cents) => void;
  previewDrag: (amount: Cents) => void;
  finishDrag: (amount: Cents) => void;
}

/** Returns the state and actions that a set-aside's water bar, figure and buttons share. */
export function useReservation(setAside: SetAside): Reservation {
  const saveChanges = useSaveChanges();
  const formatAmount = useFormatAmount();
  const [pendingAmount, setPendingAmount] = useState<Cents | null>(null);
  const amount = pendingAmount ?? setAside.saved;

  const previewDrag = useCallback((draggedAmount: Cents) => {
    triggerHaptic("selection");
    setPendingAmount(draggedAmount);
  }, []);

  const finishDrag = useCallback(
    async (draggedAmount: Cents) => {
      if (draggedAmount !== setAside.saved) {
        const amountText = formatAmount(draggedAmount, { hideZeroCents: true });
        await saveChanges(planReservation(setAside, draggedAmount), {
          successMessage: `${amountText} put aside for ${setAside.name}`,
          canUndo: true,
        });
      }
      setPendingAmount(null);
    },
    [setAside, saveChanges, formatAmount],
  );

  async function addAmount(difference: Cents): Promise<void> {
    const nextAmount = Math.min(Math.max(amount + difference, 0), setAside.target);
    // A second tap during the save must build on this amount, not on the stored one.
    setPendingAmount(nextAmount);
    await saveChanges(planReservation(setAside, nextAmount));
    setPendingAmount((current) => (current === nextAmount ? null : current));
  }

  return { setAside, amount, addAmount, previewDrag, finishDrag };
}
