import {
  formatCentsForInput,
  listBalanceChecklist,
  planBalanceUpdate,
  type BalanceChecklistItem,
} from "@paytide/shared";
import { useMemo } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useZodForm } from "@/components/forms";
import {
  createRecordId,
  useBudgetData,
  useSaveChanges,
  useSaveUserSettings,
  useToday,
  useUserSettings,
} from "@/store";

import { balanceFormSchema, type BalanceFormOutput, type BalanceFormValues } from "./balanceForm";

export interface BalanceForm {
  form: UseFormReturn<BalanceFormValues, unknown, BalanceFormOutput>;
  checklist: BalanceChecklistItem[];
  /** With a `successMessage`, the save offers Undo. */
  saveBalance: (values: BalanceFormOutput, successMessage?: string) => Promise<boolean>;
}

export function useBalanceForm(): BalanceForm {
  const budgetData = useBudgetData();
  const today = useToday();
  const settings = useUserSettings();
  const saveChanges = useSaveChanges();
  const saveUserSettings = useSaveUserSettings();
  const checklist = useMemo(() => listBalanceChecklist(budgetData, { today }), [budgetData, today]);
  const form = useZodForm(balanceFormSchema, {
    amount: "",
    isOverdrawn: false,
    selectedEventIds: checklist.filter((item) => item.isPreselected).map(({ event }) => event.id),
    bufferAmount: settings.bufferAmount === 0 ? "" : formatCentsForInput(settings.bufferAmount),
  });

  async function saveBalance(
    { bufferAmount, ...values }: BalanceFormOutput,
    successMessage?: string,
  ): Promise<boolean> {
    if (bufferAmount !== settings.bufferAmount && !(await saveUserSettings({ bufferAmount }))) {
      return false;
    }
    const changes = planBalanceUpdate(budgetData, {
      ...values,
      today,
      snapshotId: createRecordId(),
      createdAt: new Date().toISOString(),
    });
    return saveChanges(changes, { successMessage, canUndo: successMessage !== undefined });
  }

  return { form, checklist, saveBalance };
}
